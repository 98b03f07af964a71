"""Shoe analysis with the network, and the fit of the result on a person."""

from dataclasses import replace

import cv2
import numpy as np
import pytest

from vision.body.posing import pose_body
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.analysis import GarmentAnalysis, analyze_garment
from vision.garment.cutout import compute_mean_colour, convert_to_layer, rotate_layer, scale_layer
from vision.garment.shoe_network import MIRROR, ShoeStyle, ShoeView, predict_shoe
from vision.garment.shoe_photo import SHOE_SIZE, extract_shoe_photo
from vision.layer import CANVAS, Box, Layer, composite_layers
from vision.presets import Pose
from vision.raster import resize_image
from vision.tests.sample_analyses import load_avatar, load_cutout, load_garment
from vision.warp.ankle import measure_leg_on_rows
from vision.warp.shoe import raise_soles_to_shoe, warp_shoes

BROWN = (90, 50, 30, 255)
TAN = (215, 175, 135, 255)
SAMPLE_NAMES = ["trainers_white", "boots_tan", "heels_red", "sandals_tan"]


def draw_laced_shoe_from_above():
    image = np.zeros((460, 170, 4), np.uint8)
    cv2.ellipse(image, (85, 140), (62, 135), 0, 0, 360, BROWN, cv2.FILLED)
    cv2.ellipse(image, (85, 290), (80, 165), 0, 0, 360, BROWN, cv2.FILLED)
    cv2.ellipse(image, (85, 90), (42, 68), 0, 0, 360, TAN, cv2.FILLED)
    for row in range(190, 290, 24):
        cv2.line(image, (58, row), (112, row + 12), (240, 240, 240, 255), 6)
    return convert_to_layer(image)


def move_layer(layer, columns, rows):
    box = layer.box
    return Layer(layer.pixels, Box(box.left + columns, box.top + rows, box.right + columns, box.bottom + rows))


def measure_outline_overlap(*photos):
    """Return the intersection over union of two shoes, each stretched to a square."""
    crops = (photo.cutout.alpha[photo.cutout.bounds.get_slices(photo.cutout.box)] for photo in photos)
    first, second = (resize_image(crop, (100, 100)) > 0.5 for crop in crops)
    return (first & second).sum() / (first | second).sum()


@pytest.fixture(scope="module")
def body():
    return pose_body(load_avatar("figure_1").body, Pose.STANDING, seed=0)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("boots_tan", ShoeStyle.BOOT),
        ("heels_red", ShoeStyle.OPEN),
        ("sandals_tan", ShoeStyle.SANDAL),
        ("trainers_running", ShoeStyle.CLOSED),
    ],
)
def test_style_is_detected(name, expected):
    assert extract_shoe_photo(convert_to_layer(load_cutout(name))).style == expected


def test_shoe_that_points_left_is_turned_to_the_right():
    cutout = extract_shoe_photo(convert_to_layer(load_cutout("boots_tan")[:, ::-1])).cutout

    assert cutout.column_tops[cutout.width // 4] < cutout.column_tops[3 * cutout.width // 4]


@pytest.mark.parametrize("degrees", [0, 40, 180])
def test_top_view_is_turned_with_its_opening_up(degrees):
    photo = extract_shoe_photo(rotate_layer(draw_laced_shoe_from_above(), degrees))

    assert photo.view == ShoeView.TOP
    assert np.argwhere(photo.opening > 0.5)[:, 0].mean() < 0.35 * len(photo.opening)


@pytest.mark.parametrize("degrees", [-30, 30])
def test_floating_shoe_is_levelled(degrees):
    shoe = convert_to_layer(load_cutout("trainers_white"))

    photo = extract_shoe_photo(rotate_layer(shoe, degrees))

    assert measure_outline_overlap(photo, extract_shoe_photo(shoe)) > 0.8


def test_uncertain_side_view_is_retried_rotated(monkeypatch):
    shoe = scale_layer(convert_to_layer(load_cutout("boots_tan")), SHOE_SIZE)

    def predict_uncertain_unless_rotated(layer, matrix):
        prediction, is_rotated = predict_shoe(layer, matrix), matrix[0, 1] != 0
        return replace(prediction, shoe_mask=np.full(layer.box.shape, 1 if is_rotated else 0.7))

    monkeypatch.setattr("vision.garment.shoe_selection.predict_shoe", predict_uncertain_unless_rotated)

    assert extract_shoe_photo(shoe).style == ShoeStyle.BOOT


def test_one_shoe_is_taken_from_a_touching_pair_seen_from_above():
    shoe = draw_laced_shoe_from_above()

    photo = extract_shoe_photo(composite_layers([shoe, move_layer(shoe, 152, 10)]))

    assert measure_outline_overlap(photo, extract_shoe_photo(shoe)) > 0.9


@pytest.mark.parametrize("name", ["trainers_running", "boots_tan"])
def test_nearer_shoe_is_taken_from_an_overlapping_pair(name):
    shoe = convert_to_layer(load_cutout(name))
    length = shoe.box.shape[1]

    photo = extract_shoe_photo(composite_layers([move_layer(shoe, length // 4, -length // 8), shoe]))

    assert measure_outline_overlap(photo, extract_shoe_photo(shoe)) > 0.9


def test_heel_of_a_mostly_hidden_shoe_is_removed():
    shoe = convert_to_layer(load_cutout("trainers_running"))
    length = shoe.box.shape[1]

    photo = extract_shoe_photo(composite_layers([move_layer(shoe, -length // 6, -length // 12), shoe]))

    assert measure_outline_overlap(photo, extract_shoe_photo(shoe)) > 0.9


def test_nearer_shoe_is_taken_from_an_opposed_pair():
    shoe, opposed = (convert_to_layer(load_cutout("trainers_running")[:, ::step]) for step in (1, -1))
    length = shoe.box.shape[1]

    photo = extract_shoe_photo(composite_layers([move_layer(opposed, length // 3, -length // 6), shoe]))

    assert measure_outline_overlap(photo, extract_shoe_photo(shoe)) > 0.9


def test_box_under_a_shoe_is_removed():
    shoe = convert_to_layer(load_cutout("trainers_running")).trim_margins()
    length = shoe.box.shape[1]
    box = Box(shoe.box.left, shoe.box.bottom - length // 10, shoe.box.right, shoe.box.bottom + length // 4)
    prop = Layer.from_colour(np.array([0.2, 0.15, 0.1], np.float32), np.ones(box.shape, np.float32), box)

    photo = extract_shoe_photo(composite_layers([prop, shoe]))

    assert measure_outline_overlap(photo, extract_shoe_photo(shoe)) > 0.9


def test_direction_is_in_the_axes_of_the_layer_under_a_mirror():
    shoe = scale_layer(convert_to_layer(load_cutout("boots_tan")), SHOE_SIZE)

    assert predict_shoe(shoe, MIRROR).direction @ predict_shoe(shoe).direction > 0.7


@pytest.mark.parametrize("name", ["tshirt_white", "jeans_blue"])
def test_garment_that_is_no_shoe_is_refused(name):
    with pytest.raises(UnusablePhotoError) as error:
        analyze_garment(load_cutout(name), "shoes")

    assert error.value.reason == RejectionReason.SHOE_NOT_CLEAR


def test_shoe_whose_mask_is_uncertain_is_refused(monkeypatch):
    def predict_uncertain_shoe(layer, matrix):
        return replace(predict_shoe(layer, matrix), shoe_mask=np.full(layer.box.shape, 0.7))

    monkeypatch.setattr("vision.garment.shoe_selection.predict_shoe", predict_uncertain_shoe)

    with pytest.raises(UnusablePhotoError, match="MAX_MASK_UNCERTAINTY"):
        extract_shoe_photo(convert_to_layer(load_cutout("boots_tan")))


def test_shoe_survives_storage():
    garment = load_garment("heels_red", "shoes")

    restored = GarmentAnalysis.from_bytes(garment.to_bytes()).shoe

    assert restored.layer.box == garment.shoe.layer.box
    np.testing.assert_allclose(restored.foot.pixels, garment.shoe.foot.pixels, atol=1 / 255)


@pytest.mark.parametrize("name", SAMPLE_NAMES)
def test_shoe_stands_where_the_photographed_sole_does(name, body):
    layer, _ = warp_shoes(load_garment(name, "shoes").shoe, body)

    sole_y = np.flatnonzero((layer.crop_to(CANVAS).alpha > 0.5).any(axis=1))[-1]
    assert sole_y == pytest.approx(body.shape.feet[0].outline[:, 1].max(), abs=2)


def test_shoe_reaches_an_ankle_that_is_high_above_the_floor(body):
    shoe = load_garment("trainers_white", "shoes").shoe
    lowered_feet = tuple(replace(foot, outline=foot.outline + np.array([0, 60])) for foot in body.shape.feet)
    raised_body = replace(body, shape=replace(body.shape, feet=lowered_feet))

    layer, _ = warp_shoes(shoe, raise_soles_to_shoe(raised_body, shoe))

    column, row = body.shape.legs[0].joints[2].round().astype(int)
    assert layer.crop_to(CANVAS).alpha[row + 8, column] > 0.95


def test_soles_stay_on_the_floor_in_high_heels(body):
    actual = raise_soles_to_shoe(body, load_garment("heels_red", "shoes").shoe)

    np.testing.assert_array_equal(actual.shape.feet[0].outline, body.shape.feet[0].outline)


def test_toes_point_away_from_each_other(body):
    left, right = sorted(warp_shoes(load_garment("trainers_white", "shoes").shoe, body), key=lambda each: each.box.left)

    left_ankle_x, right_ankle_x = sorted(leg.joints[2, 0] for leg in body.shape.legs)
    assert left_ankle_x - left.box.left > 2 * (left.box.right - left_ankle_x)
    assert right.box.right - right_ankle_x > 2 * (right_ankle_x - right.box.left)


def test_boot_shaft_encloses_the_leg(body):
    layer, _ = warp_shoes(load_garment("boots_tan", "shoes").shoe, body)

    row = layer.box.top + layer.box.shape[0] // 3
    centre, radius = measure_leg_on_rows(body.shape.legs[0], row)
    assert layer.crop_to(CANVAS).alpha[row, round(float(centre - radius)) : round(float(centre + radius))].min() > 0.9


def test_foot_takes_the_colour_of_the_leg(body):
    shoe = load_garment("heels_red", "shoes").shoe

    foot, _ = warp_shoes(replace(shoe, layer=Layer.create_empty()), body)

    actual, expected = compute_mean_colour(foot), compute_mean_colour(body.render_leg(0))
    np.testing.assert_allclose(actual / actual.sum(), expected / expected.sum(), atol=0.02)
