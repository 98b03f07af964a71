import cv2
import numpy as np
import pytest

from vision.body.posing import pose_body
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.analysis import GarmentAnalysis, analyze_garment
from vision.garment.shoe_model import TEXEL_POSITIONS, TEXEL_RISES
from vision.layer import CANVAS
from vision.presets import Pose
from vision.tests.sample_analyses import load_avatar, load_cutout, load_garment
from vision.warp.shoe import warp_shoes

BROWN = (70, 40, 25, 255)
TAN = (215, 175, 135, 255)
GLARE = (190, 170, 160, 255)
LOW_SHOE_OUTLINE = np.array([(0, 0), (0, -130), (170, -140), (300, -90), (385, -60), (400, -25), (385, 0)])
BOOT_OUTLINE = np.array([(0, 0), (15, -300), (180, -300), (200, -150), (300, -90), (385, -60), (400, -25), (385, 0)])
IS_INSTEP = (np.abs(TEXEL_POSITIONS - 0.5) < 0.03) & (TEXEL_RISES > 0.97)


def create_canvas():
    return np.zeros((640, 640, 4), np.uint8)


def draw_side_views(outline, *heel_points):
    image = create_canvas()
    for heel_point in heel_points:
        cv2.fillPoly(image, [outline + heel_point], BROWN)
    return image


def draw_top_views(*columns):
    image = create_canvas()
    for column in columns:
        cv2.ellipse(image, (column, 320), (80, 220), 0, 0, 360, BROWN, cv2.FILLED)
    return image


def analyze_shoe(image):
    return analyze_garment(image, "shoes").shoe


def test_shoe_that_points_left_gives_the_same_solid():
    actual = analyze_shoe(load_cutout("loafers_black")[:, ::-1])

    np.testing.assert_allclose(actual.heights, load_garment("loafers_black", "shoes").shoe.heights, atol=0.02)


def test_one_shoe_is_taken_from_a_pair_that_lies_apart():
    actual = analyze_shoe(draw_side_views(LOW_SHOE_OUTLINE, (50, 250), (50, 500)))

    assert actual.heights.max() == pytest.approx(0.34, abs=0.03)


def test_one_shoe_is_taken_from_a_touching_pair_seen_from_above():
    image = draw_top_views(245, 395)
    image[:, 320:, 2] = 200

    is_blue = analyze_shoe(image).texture.colour[TEXEL_RISES > 0.5, 2] > 0.4

    assert is_blue.mean() in (0, 1)


def test_boot_from_an_overlapping_pair_keeps_its_shaft():
    shoe = analyze_shoe(draw_side_views(BOOT_OUTLINE, (40, 500), (170, 440)))

    assert shoe.shaft.top_height == pytest.approx(0.75, abs=0.06)


@pytest.mark.parametrize(
    ("name", "expected"), [("boots_tan", True), ("trainers_running", False), ("sandals_tan", False)]
)
def test_only_a_boot_has_a_shaft(name, expected):
    assert (load_garment(name, "shoes").shoe.shaft is not None) == expected


@pytest.mark.parametrize(("name", "expected"), [("heels_red", 0.33), ("trainers_white", 0.0)])
def test_heel_height_is_measured(name, expected):
    assert load_garment(name, "shoes").shoe.heel_height == pytest.approx(expected, abs=0.06)


def test_lining_is_cut_out_of_an_open_shoe():
    image = cv2.ellipse(draw_top_views(320), (320, 265), (58, 145), 0, 0, 360, TAN, cv2.FILLED)

    assert analyze_shoe(image).texture.alpha[IS_INSTEP].max() == 0


def test_shoe_whose_lining_shows_only_at_the_ankle_is_closed():
    image = cv2.ellipse(draw_top_views(320), (320, 190), (45, 70), 0, 0, 360, TAN, cv2.FILLED)

    assert not analyze_shoe(image).is_open


def test_highlight_on_the_toe_becomes_gloss():
    image = cv2.line(draw_side_views(LOW_SHOE_OUTLINE, (50, 300)), (335, 245), (410, 258), GLARE, 10)

    shoe = analyze_shoe(image)

    assert shoe.gloss > 0.3
    assert np.percentile(shoe.texture.colour[TEXEL_POSITIONS > 0.7, 1], 99) < 0.35


def test_outline_that_is_no_shoe_is_refused():
    with pytest.raises(UnusablePhotoError) as error:
        analyze_shoe(cv2.rectangle(create_canvas(), (20, 200), (620, 500), BROWN, cv2.FILLED))

    assert error.value.reason == RejectionReason.SHOE_NOT_CLEAR


def test_boot_survives_storage():
    garment = load_garment("boots_tan", "shoes")

    restored = GarmentAnalysis.from_bytes(garment.to_bytes()).shoe

    assert restored.shaft.top_height == garment.shoe.shaft.top_height
    np.testing.assert_allclose(restored.heel.pixels, garment.shoe.heel.pixels, atol=1 / 255)


@pytest.mark.parametrize("name", ["trainers_white", "boots_tan", "heels_red", "sandals_tan"])
def test_shoe_stands_where_the_photographed_sole_does(name):
    body = pose_body(load_avatar("figure_1").body, Pose.STANDING, seed=0)

    layer, _ = warp_shoes(load_garment(name, "shoes").shoe, body)

    sole_y = np.flatnonzero((layer.crop_to(CANVAS).alpha > 0.5).any(axis=1))[-1]
    assert sole_y == pytest.approx(body.shape.feet[0].outline[:, 1].max(), abs=2)
