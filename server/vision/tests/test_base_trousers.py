from dataclasses import replace

import numpy as np
import pytest

from benchmarks.tryon_quality.metrics import expand_material_map
from vision.avatar.bottom_substitution import select_substitute_colour
from vision.avatar.cloth_outline import select_body_width, select_rows
from vision.avatar.regions import Region
from vision.layer import CANVAS
from vision.presets import RenderOptions
from vision.render.figure import Material
from vision.render.pipeline import render_figure
from vision.tests.sample_analyses import load_avatar, load_garment
from vision.tests.sample_subjects import load_subject, paint_subject

NAVY = (40, 55, 100)


@pytest.fixture
def subject():
    subject = load_subject("figure_2")
    return paint_subject(subject, subject.label_map == Region.LOWER, NAVY)


def cover_thighs(subject, region, mask=True):
    shape = subject.measurement.shape
    cover = select_body_width(shape, 30) & select_rows(shape.waist_y, shape.legs[0].joints[1, 1]) & mask
    label_map = np.where(cover, region, subject.label_map).astype(np.uint8)
    return replace(paint_subject(subject, cover, (210, 40, 30)), label_map=label_map)


def render_with_substitute(garment):
    avatar = load_avatar("figure_2")
    clothes = replace(avatar.body.clothes, substitute_colour=np.divide(NAVY, 255))
    avatar = replace(avatar, body=replace(avatar.body, clothes=clothes))
    return render_figure(avatar, [load_garment(*garment)], RenderOptions())


def test_trousers_in_full_view_need_no_substitute(subject):
    assert select_substitute_colour(subject) is None


@pytest.mark.parametrize("region", [Region.UPPER, Region.BAG])
def test_trousers_with_both_thighs_hidden_get_a_substitute_in_their_colour(subject, region):
    assert select_substitute_colour(cover_thighs(subject, region)) * 255 == pytest.approx(NAVY)


def test_trousers_with_one_thigh_under_a_coat_get_a_substitute(subject):
    is_left = np.arange(CANVAS.right) < subject.measurement.shape.crotch[0]

    assert select_substitute_colour(cover_thighs(subject, Region.UPPER, is_left)) is not None


def test_bag_on_the_edge_of_a_thigh_needs_no_substitute(subject):
    edges = ~select_body_width(subject.measurement.shape, -10)

    assert select_substitute_colour(cover_thighs(subject, Region.BAG, edges)) is None


def test_trousers_between_the_fronts_of_a_long_coat_get_a_substitute(subject):
    coated = cover_thighs(subject, Region.UPPER, ~select_body_width(subject.measurement.shape))

    assert select_substitute_colour(coated) is not None


@pytest.mark.parametrize(("depth", "needs_substitute"), [(0, False), (45, True)])
def test_trousers_get_a_substitute_if_a_jacket_ends_well_below_the_crotch(subject, depth, needs_substitute):
    jacket = (subject.label_map == Region.LOWER) & select_rows(bottom=subject.measurement.shape.crotch[1] + depth)
    label_map = np.where(jacket, Region.UPPER, subject.label_map).astype(np.uint8)

    assert (select_substitute_colour(replace(subject, label_map=label_map)) is not None) == needs_substitute


def test_new_top_is_worn_with_the_substitute():
    figure = render_with_substitute(("tshirt_white", "top"))

    colours = figure.layer.crop_to(CANVAS).colour[expand_material_map(figure) == Material.BOTTOM]
    assert np.median(colours, axis=0) * 255 == pytest.approx(NAVY, rel=0.12)


def test_new_shoes_alone_keep_the_photographed_bottom():
    assert Material.BOTTOM not in render_with_substitute(("trainers_white", "shoes")).material_map
