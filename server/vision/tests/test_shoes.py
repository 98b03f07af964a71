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


def draw_turned_boots(*offsets):
    image, boot = create_canvas(), load_cutout("boots_tan")
    matrix = np.array([[0.75, 0], [0.25, 1]]) * 360 / boot.shape[1]
    for offset in offsets:
        copy = cv2.warpAffine(boot, np.column_stack([matrix, np.add(offset, 60)]), image.shape[:2])
        image = np.where(copy[..., 3:] > 127, copy, image)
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


@pytest.mark.parametrize("far_offset", [(90, -25), (130, -30)])
def test_boot_from_a_turned_pair_matches_the_single_boot(far_offset):
    expected = analyze_shoe(draw_turned_boots((0, 0)))

    actual = analyze_shoe(draw_turned_boots(far_offset, (0, 0)))

    assert actual.shaft.top_height == pytest.approx(expected.shaft.top_height, abs=0.05)
    assert np.abs(actual.texture.pixels - expected.texture.pixels).mean() < 0.03


def test_one_shoe_is_taken_from_a_pair_that_a_lace_joins():
    image = np.maximum(draw_top_views(210), np.roll(draw_top_views(430), 70, axis=0))
    cv2.line(image, (250, 180), (400, 330), BROWN, 14)

    assert analyze_shoe(image).heights.max() == pytest.approx(0.34, abs=0.03)


def test_sandal_seen_from_above_is_refused():
    image = cv2.ellipse(create_canvas(), (320, 320), (100, 220), 0, 0, 360, TAN, cv2.FILLED)
    image[300:410, :, :3] = BROWN[:3]

    with pytest.raises(UnusablePhotoError, match="footbed"):
        analyze_shoe(image)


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
