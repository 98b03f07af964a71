from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.arm_checks import is_arm_intact
from vision.avatar.arm_marks import remove_arm_marks
from vision.avatar.arm_proportions import create_average_arm
from vision.avatar.arm_substitution import select_arm_source
from vision.avatar.cloth_outline import select_rows
from vision.avatar.drawing import draw_stroke
from vision.avatar.skin_surfaces import build_limb_surface
from vision.avatar.skin_synthesis import paint_skin
from vision.avatar.skin_tone import AVERAGE_SHADING_RESPONSE, SkinTone, convert_to_log
from vision.body.limb_model import Surface
from vision.layer import CANVAS
from vision.tests.sample_subjects import get_pixel, load_subject, paint_subject

SKIN_COLOUR = (205, 160, 135)


@pytest.fixture
def subject():
    """The left arm is bare and has SKIN_COLOUR."""
    subject = load_subject("figure_1")
    measurement = subject.measurement
    arm = measurement.shape.arms[0]
    skin = measurement.skin.arms[0] | draw_stroke(arm.compute_centres([0.2, 0.5, 0.95]), arm.radii[-1], CANVAS.shape)
    return paint_subject(replace_left_skin(subject, skin), skin, SKIN_COLOUR)


def replace_left_skin(subject, left_skin):
    skin = replace(subject.measurement.skin, arms=(left_skin, subject.measurement.skin.arms[1]))
    return replace(subject, measurement=replace(subject.measurement, skin=skin))


def get_left_point(subject, position):
    return subject.measurement.shape.arms[0].compute_centres(position)


def build_left_surface(subject):
    shape = subject.measurement.shape
    return build_limb_surface(Surface.ARM, shape.arms[0], 0, shape.torso_length)


def remove_left_marks(subject):
    return remove_arm_marks(subject.person, subject.measurement.skin.arms[0], build_left_surface(subject), 0)


def test_plain_arm_keeps_its_skin(subject):
    assert np.array_equal(remove_left_marks(subject), subject.measurement.skin.arms[0])


def test_bracelet_is_removed_from_the_skin(subject):
    centre = get_left_point(subject, 0.92)
    bracelet = subject.measurement.skin.arms[0] & select_rows(centre[1] - 2, centre[1] + 2)

    assert not remove_left_marks(paint_subject(subject, bracelet, (40, 35, 35)))[bracelet].any()


def test_mole_on_the_wrist_stays(subject):
    centre = get_left_point(subject, 0.92)
    mole = draw_stroke(centre, 1, CANVAS.shape)

    assert get_pixel(remove_left_marks(paint_subject(subject, mole, (90, 60, 45))), centre)


@pytest.mark.parametrize(
    ("colour", "expected"), [((235, 150, 165), False), ((160, 115, 90), True)], ids=["pink cloth", "shadow"]
)
def test_strip_on_the_inner_arm_is_skin_only_in_the_hue_of_skin(subject, colour, expected):
    axis = get_left_point(subject, [0.25, 0.45]) + np.array([6, 0])
    strip = draw_stroke(axis, 6, CANVAS.shape)

    assert get_pixel(remove_left_marks(paint_subject(subject, strip, colour)), axis.mean(axis=0)) == expected


@pytest.mark.parametrize(
    ("colour", "expected"), [((220, 130, 210), False), ((210, 150, 135), True)], ids=["magenta cloth", "red knuckles"]
)
def test_hand_is_intact_only_without_a_patch_of_another_hue(subject, colour, expected):
    patch = draw_stroke(subject.figure.landmarks.hands[0][5], 8, CANVAS.shape) & subject.measurement.skin.arms[0]

    assert is_arm_intact(paint_subject(subject, patch, colour), 0) == expected


def test_hand_that_is_split_into_slivers_is_not_intact(subject):
    centre = get_left_point(subject, 1.05)
    slits = [draw_stroke(centre + np.array([(offset, 0), (offset, 14)]), 1, CANVAS.shape) for offset in (-3, 3)]

    assert not is_arm_intact(replace_left_skin(subject, subject.measurement.skin.arms[0] & ~np.any(slits, axis=0)), 0)


def test_thin_wrist_is_widened(subject):
    shape = subject.measurement.shape
    thin = replace(shape.arms[0], radii=shape.arms[0].radii * np.linspace(1, 0.6, len(shape.arms[0].radii)))
    measurement = replace(subject.measurement, shape=replace(shape, arms=(thin, shape.arms[1])))

    source = select_arm_source(replace(subject, measurement=measurement), 0)

    assert source.subject.measurement.shape.arms[0].radii[-1] > 0.9 * create_average_arm(measurement, 0).radii[-1]


def test_pink_hand_below_a_long_sleeve_takes_the_tone_of_the_arm(subject):
    hand = subject.measurement.skin.arms[0] & select_rows(get_left_point(subject, 0.85)[1])
    surface = build_left_surface(subject)
    tone = SkinTone(convert_to_log(np.float32(SKIN_COLOUR) / 255), AVERAGE_SHADING_RESPONSE, 0, 1, 0.01)

    part = paint_skin(paint_subject(subject, hand, (235, 175, 170)), hand, surface, np.zeros_like(surface.alpha), tone)

    colour = get_pixel(part.layer.crop_to(CANVAS).colour, get_left_point(subject, 0.98))
    assert colour * 255 == pytest.approx(SKIN_COLOUR, abs=15)
