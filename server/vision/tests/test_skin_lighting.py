from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.skin_lighting import light_skin
from vision.avatar.skin_surfaces import build_limb_surface
from vision.avatar.skin_tone import (
    AVERAGE_SHADING_RESPONSE,
    SkinTone,
    convert_from_log,
    convert_to_log,
    measure_skin_tone,
)
from vision.body.limb_model import Surface
from vision.tests.sample_subjects import load_subject, paint_subject

DARK = (0.28, 0.17, 0.13)
PALE = (0.88, 0.72, 0.62)


def light_leg(colour, position_range, side_light=0.0, arm_scale=1.0):
    """Return the colours and the facing of the leg's pixels in `position_range`, without the limb model's shading."""
    shape = load_subject("figure_1").measurement.shape
    shape = replace(shape, arms=tuple(replace(arm, radii=arm_scale * arm.radii) for arm in shape.arms))
    surface = build_limb_surface(Surface.LEG, shape.legs[0], 0, shape.torso_length)
    tone = SkinTone(convert_to_log(np.array(colour)), AVERAGE_SHADING_RESPONSE, side_light, contrast=1, grain=0.01)
    colours = convert_from_log(light_skin(surface, np.zeros_like(surface.alpha), tone, shape))
    is_selected = (
        (surface.alpha > 0.9) & (surface.positions > position_range[0]) & (surface.positions < position_range[1])
    )
    return colours[is_selected], surface.facing[is_selected]


@pytest.mark.parametrize("colour", [DARK, PALE])
def test_lighting_keeps_the_median_tone(colour):
    assert np.median(light_leg(colour, (0.1, 0.9))[0], axis=0) == pytest.approx(colour, abs=0.03)


def test_dark_skin_has_a_highlight():
    blues = light_leg(DARK, (0.6, 0.9))[0][:, 2]

    assert np.percentile(blues, 95) > 1.3 * np.median(blues)


@pytest.mark.parametrize("side_light", [-0.2, 0.2])
def test_highlight_lies_on_the_side_of_the_light(side_light):
    colours, facing = light_leg(DARK, (0.1, 0.4), side_light)

    assert np.sign(facing[colours[:, 2] > np.percentile(colours[:, 2], 90)].mean()) == np.sign(side_light)


def test_knee_of_a_heavy_body_has_less_relief():
    slim, heavy = (light_leg(PALE, (0.45, 0.55), arm_scale=scale)[0][:, 1].std() for scale in (0.7, 1.6))

    assert heavy < 0.9 * slim


def test_tone_of_a_heavily_made_up_face_is_desaturated():
    subject = load_subject("figure_1")
    face = subject.figure.face

    tone = measure_skin_tone(paint_subject(subject, face, (210, 120, 55)).person, face, [], [])

    assert np.ptp(tone.log_colour) == pytest.approx(1.0, abs=0.03)  # 1.28 in the photo
