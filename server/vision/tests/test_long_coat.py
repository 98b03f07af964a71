from dataclasses import replace

import numpy as np
import pytest

from benchmarks.tryon_quality.metrics import expand_material_map
from vision.avatar.analysis import AvatarAnalysis
from vision.avatar.assembly import assemble_body
from vision.avatar.cloth_outline import select_body_width, select_rows
from vision.avatar.regions import Region
from vision.presets import RenderOptions
from vision.render.figure import Material
from vision.render.pipeline import render_figure
from vision.tests.sample_analyses import load_garment
from vision.tests.sample_subjects import load_subject, relabel_subject


@pytest.fixture(scope="module")
def coated():
    """A figure in trousers and a knee-length coat."""
    subject = load_subject("figure_1")
    shape = subject.measurement.shape
    skirt = select_body_width(shape, 8) & select_rows(shape.waist_y, shape.legs[0].joints[1, 1])
    skirt &= subject.label_map != Region.SKIN
    label_map = np.where(skirt, np.uint8(Region.UPPER), subject.label_map)
    return relabel_subject(subject, label_map)


@pytest.fixture(scope="module")
def avatar(coated):
    return AvatarAnalysis(coated.photo, coated.label_map, assemble_body(coated))


def render_leg_materials(avatar, bottom):
    """Return the materials on the thigh and on the shin."""
    materials = expand_material_map(render_figure(avatar, [bottom], RenderOptions()))
    columns, rows = avatar.body.shape.legs[0].compute_centres([0.15, 0.75]).astype(int).T
    return materials[rows, columns].tolist()


def test_coat_hangs_over_new_trousers(avatar):
    assert render_leg_materials(avatar, load_garment("jeans_black", "bottom")) == [
        Material.KEPT_FABRIC,
        Material.BOTTOM,
    ]


def test_coat_is_tucked_into_shorts_that_it_would_hide(avatar):
    jeans = load_garment("jeans_black", "bottom")
    shorts = replace(jeans, bottom=replace(jeans.bottom, hem_level=1.6))

    assert render_leg_materials(avatar, shorts)[0] == Material.BOTTOM


def test_coat_is_tucked_into_shorts_that_would_only_show_as_a_strip(avatar):
    jeans = load_garment("jeans_black", "bottom")
    shorts = replace(jeans, bottom=replace(jeans.bottom, hem_level=2.05))

    assert render_leg_materials(avatar, shorts)[0] == Material.BOTTOM
