import numpy as np
import pytest

from vision.avatar.analysis import AvatarAnalysis, analyze_avatar
from vision.avatar.drawing import draw_stroke
from vision.avatar.regions import Region
from vision.body.posing import pose_body
from vision.layer import CANVAS
from vision.presets import Pose
from vision.raster import fill_polygon
from vision.tests.sample_analyses import load_avatar
from vision.tests.sample_subjects import get_pixel

BACKDROP_COLOUR = (236, 235, 232)
GREEN = (40, 120, 70)


def get_width(shape, row):
    return np.ptp(shape.compute_edges(row))


@pytest.fixture(scope="module")
def avatar():
    return load_avatar("figure_1")


@pytest.fixture(scope="module")
def body_with_hidden_hands(avatar):
    photo = avatar.framed_photo.copy()
    for arm in avatar.body.shape.arms:
        photo[draw_stroke(arm.compute_centres([1.1, 1.4]), 30, CANVAS.shape)] = BACKDROP_COLOUR
    return analyze_avatar(photo).body


def test_person_fills_the_height_of_the_canvas(avatar):
    rows = np.flatnonzero(avatar.label_map.any(axis=1))

    assert (rows[0], rows[-1]) == pytest.approx((50, 975), abs=15)


@pytest.mark.parametrize(
    ("locate_point", "expected"),
    [
        (lambda shape: shape.face_outline.mean(axis=0), Region.FACE),
        (lambda shape: (shape.chin[0] + 10, 65), Region.HAIR),
        (lambda shape: shape.arms[0].compute_centres(0.75), Region.SKIN),
        (lambda shape: (shape.crotch[0], shape.waist_y), Region.UPPER),
        (lambda shape: shape.legs[1].compute_centres(0.5), Region.LOWER),
        (lambda shape: shape.feet[0].outline.mean(axis=0), Region.SHOES),
    ],
)
def test_each_region_is_labelled(avatar, locate_point, expected):
    assert get_pixel(avatar.label_map, locate_point(avatar.body.shape)) == expected


def test_t_shirt_and_jeans_are_two_pieces(avatar):
    assert not avatar.body.outfit.is_one_piece


@pytest.mark.parametrize(("name", "expected_alpha"), [("figure_4", 1), ("figure_1", 0), ("figure_2", 0)])
def test_headscarf_covers_the_throat_but_long_hair_and_a_beard_do_not(name, expected_alpha):
    body = load_avatar(name).body

    assert get_pixel(body.head.crop_to(CANVAS).alpha, body.shape.sternal_notch) == pytest.approx(expected_alpha)


def test_plus_size_hips_are_as_wide_as_in_the_photo():
    avatar = load_avatar("figure_3")
    row = round(avatar.body.shape.hip_centre[1]) + 20
    expected = np.isin(avatar.label_map[row], (Region.UPPER, Region.LOWER)).sum()

    assert get_width(avatar.body.shape, row) == pytest.approx(expected, rel=0.03)


def test_flared_skirt_does_not_widen_the_hips(avatar):
    shape = avatar.body.shape
    left, right = shape.compute_edges(shape.waist_y)
    skirt = np.array([(left, shape.waist_y), (right, shape.waist_y), (right + 220, 800), (left - 220, 800)])
    photo = avatar.framed_photo.copy()
    photo[(fill_polygon(skirt, CANVAS.shape) > 0.5) & (avatar.label_map != Region.SKIN)] = GREEN

    actual = analyze_avatar(photo).body.shape

    assert get_width(actual, actual.crotch[1]) < 1.2 * get_width(shape, shape.crotch[1])


@pytest.mark.parametrize("pose", [Pose.STANDING, Pose.RELAXED])
def test_hidden_hands_are_synthesised(body_with_hidden_hands, pose):
    posed = pose_body(body_with_hidden_hands, pose, seed=0)

    assert posed.render_hand(1).box.bottom > posed.shape.arms[1].joints[2, 1] + 60


@pytest.mark.parametrize("name", ["figure_1", "figure_3"])
def test_leg_under_trousers_has_the_skin_tone_of_the_arm(name):
    avatar = load_avatar(name)
    shape = avatar.body.shape
    expected = get_pixel(avatar.framed_photo, shape.arms[0].compute_centres(0.7)) / 255

    actual = get_pixel(avatar.body.legs[0].layer.crop_to(CANVAS).colour, shape.legs[0].compute_centres(0.3))

    assert actual == pytest.approx(expected, abs=0.08)


def test_bare_forearm_keeps_the_pixels_of_the_photo(avatar):
    forearm = draw_stroke(avatar.body.shape.arms[1].compute_centres([0.6, 0.9]), 4, CANVAS.shape)

    actual = avatar.body.arms[1].bare.layer.crop_to(CANVAS).colour[forearm] * 255

    assert np.abs(actual - avatar.framed_photo[forearm]).max() < 1


def test_bare_skin_has_nothing_of_the_blue_t_shirt(avatar):
    for part in (avatar.body.torso, avatar.body.arms[0].bare, avatar.body.arms[1].bare):
        red, _, blue = part.layer.colour[part.layer.alpha > 0.5].T

        assert (red > blue).all()


def test_stored_analysis_restores_the_same_body(avatar):
    restored = AvatarAnalysis.from_bytes(avatar.to_bytes())

    assert restored.body.outfit == avatar.body.outfit
    assert np.array_equal(restored.body.shape.row_edges, avatar.body.shape.row_edges)
    assert np.allclose(restored.body.head.pixels, avatar.body.head.pixels, atol=1 / 255)
