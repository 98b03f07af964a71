"""Hem levels of dresses, skirts and trousers, and their outline when worn."""

from dataclasses import replace

import cv2
import numpy as np
import pytest

from vision.detection.garment_types import GarmentType
from vision.garment.analysis import analyze_garment
from vision.garment.attributes import GarmentAttributes, LegStyle
from vision.garment.bottom import analyze_bottom, detect_leg_style
from vision.garment.cutout import Cutout, convert_to_layer, create_cutout
from vision.garment.lengths import estimate_bodice_lengths
from vision.labels import Category
from vision.layer import CANVAS
from vision.tests import garment_drawings as drawings
from vision.tests.sample_analyses import load_avatar
from vision.warp.bodice import warp_bodice
from vision.warp.bottom import warp_bottom

RED = (220, 20, 20, 255)
GOWN_OUTLINE = [(325, 20), (300, 24), (290, 100), (308, 165), (280, 250), (250, 680)]
CROPPED_LEGS_OUTLINE = [(250, 100), (225, 250), (200, 470), (305, 475), (350, 280)]
CULOTTES_OUTLINE = [(250, 100), (225, 250), (185, 470), (335, 475), (350, 280)]


@pytest.fixture(scope="module")
def shape():
    return load_avatar("figure_2").body.shape


def estimate_dress_level(length, armpit_depth, waist_width, hem_width):
    """Lengths are in chest widths. The waist is 1.15 below the neck."""
    rows = np.linspace(armpit_depth, length, 32)
    half_widths = np.interp(rows, [armpit_depth, 1.15, length], [1, waist_width, hem_width]) / 2
    side_edges = np.stack([np.column_stack([sign * half_widths, rows]) for sign in (-1, 1)])
    return estimate_bodice_lengths(Category.DRESS, 1, None, length, None, GarmentAttributes(), side_edges)[0]


@pytest.mark.parametrize(
    ("proportions", "expected"),
    [
        pytest.param((3.6, 0.8, 0.85, 1.0), 2.0, id="knee length on a mannequin"),
        pytest.param((3.6, 0.44, 1.0, 1.9), 2.8, id="maxi on a table"),
        pytest.param((3.9, 0.65, 0.85, 1.9), 2.5, id="flared midi"),
        pytest.param((3.9, 0.65, 0.85, 3.0), 3.1, id="ball gown"),
        pytest.param((2.1, 0.5, 0.85, 3.0), 1.8, id="full mini"),
    ],
)
def test_dress_length_follows_the_proportions(proportions, expected):
    assert estimate_dress_level(*proportions) == pytest.approx(expected, abs=0.1)


def test_gown_ends_between_the_ankles_and_the_toes(shape):
    bodice = analyze_garment(drawings.draw_symmetric_polygon(GOWN_OUTLINE), "dress").bodice

    hem_y = warp_bodice(bodice, shape, ease=0.01).torso.hem_y

    assert shape.legs[0].joints[2, 1] + 10 < hem_y < shape.feet[0].outline[:, 1].max() - 10


def test_train_on_the_floor_is_cut_off():
    image = drawings.draw_symmetric_polygon([*GOWN_OUTLINE[:-1], (252, 630), (150, 655), (150, 680)])

    side_edges = analyze_garment(image, "dress").bodice.side_edges

    widths = np.ptp(side_edges[..., 0], axis=0)
    assert widths[-1] < 1.3 * widths[-5]


def test_long_fitted_dress_is_as_narrow_at_the_waist_as_a_short_one(shape):
    bodice = analyze_garment(drawings.draw_symmetric_polygon(GOWN_OUTLINE), "dress").bodice

    short, long = (warp_bodice(replace(bodice, hem_level=level), shape, ease=0.01).front for level in (2, 3.2))

    widths = [front.crop_to(CANVAS).alpha[round(shape.waist_y)].sum() for front in (short, long)]
    assert widths[1] == pytest.approx(widths[0], abs=3)


def test_border_along_the_arc_of_a_spread_skirt_is_kept(shape):
    image = np.zeros((700, 700, 4), np.uint8)
    for radius, colour in ((520, RED), (490, drawings.GREY)):
        cv2.ellipse(image, (350, 40), (radius, radius), 0, 55, 125, colour, cv2.FILLED)
    image[:220] = 0
    bottom = analyze_garment(image, "bottom", {"leg_style": "skirt"}).bottom

    skirt = warp_bottom(bottom, shape, shape.waist_y).layer

    middle = skirt.pixels[:, skirt.box.shape[1] // 2]
    assert np.count_nonzero(middle[:, 0] - middle[:, 1] > 0.4) >= 10


@pytest.mark.parametrize(("trousers_probability", "is_full_length"), [(0.95, True), (0.3, False)])
def test_legs_that_measure_short_are_full_length_only_on_certain_trousers(
    monkeypatch, trousers_probability, is_full_length
):
    probabilities = dict.fromkeys(GarmentType, 0) | {GarmentType.TROUSERS: trousers_probability}
    monkeypatch.setattr(Cutout, "type_probabilities", probabilities)
    image = drawings.draw_polygon(CROPPED_LEGS_OUTLINE + [(700 - x, y) for x, y in reversed(CROPPED_LEGS_OUTLINE)])

    bottom = analyze_bottom(create_cutout(convert_to_layer(image)), LegStyle.TROUSERS, GarmentAttributes())

    assert (bottom.hem_level == 3) == is_full_length


def test_culottes_end_at_the_calf_although_they_are_classified_as_trousers(monkeypatch):
    monkeypatch.setattr(Cutout, "type_probabilities", dict.fromkeys(GarmentType, 0) | {GarmentType.TROUSERS: 0.95})
    image = drawings.draw_symmetric_polygon(CULOTTES_OUTLINE)

    bottom = analyze_bottom(create_cutout(convert_to_layer(image)), LegStyle.TROUSERS, GarmentAttributes())

    assert 2.2 < bottom.hem_level < 2.6


def test_gap_in_a_probable_dress_is_a_slit(monkeypatch):
    monkeypatch.setattr(Cutout, "type_probabilities", dict.fromkeys(GarmentType, 0) | {GarmentType.DRESS: 0.75})
    image = drawings.draw_symmetric_polygon(CULOTTES_OUTLINE)

    assert detect_leg_style(create_cutout(convert_to_layer(image))) == LegStyle.SKIRT


@pytest.mark.parametrize(("sleeve_length", "expected"), [(1.25, 1.8), (1.75, 1.1)], ids=["flat coat", "blazer"])
def test_long_sleeves_tell_a_coat_from_a_jacket_of_the_same_shape(sleeve_length, expected):
    sleeve_lengths = sleeve_length * np.array([1, 0.7])

    level, _ = estimate_bodice_lengths(Category.OUTERWEAR, 1, None, 1.9, sleeve_lengths, GarmentAttributes())

    assert level == pytest.approx(expected, abs=0.1)


def test_lowest_tier_keeps_its_share_of_a_dress_on_a_broad_body(shape):
    image = drawings.draw_symmetric_polygon(GOWN_OUTLINE)
    image[580:, :, :3] = RED[:3]
    bodice = replace(analyze_garment(image, "dress").bodice, hem_level=2.2)

    front = warp_bodice(bodice, shape, ease=0.01).front

    middle = front.pixels[:, front.box.shape[1] // 2]
    assert np.count_nonzero(middle[:, 0] - middle[:, 1] > 0.4) > 0.12 * np.count_nonzero(middle[:, 3] > 0.5)
