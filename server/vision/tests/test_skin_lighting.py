from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.landmarks import Joint
from vision.avatar.skin_lighting import light_skin
from vision.avatar.skin_samples import select_cheeks
from vision.avatar.skin_surfaces import build_limb_surface
from vision.avatar.skin_synthesis import paint_skin
from vision.avatar.skin_tone import (
    AVERAGE_SHADING_RESPONSE,
    LUMINANCE_WEIGHTS,
    SkinTone,
    convert_from_log,
    convert_to_log,
)
from vision.avatar.tone_estimation import measure_skin_tone
from vision.body.limb_model import Surface
from vision.layer import CANVAS
from vision.tests.sample_subjects import get_pixel, load_subject, paint_subject

DARK = (0.28, 0.17, 0.13)
PALE = (0.88, 0.72, 0.62)
LIT = (200, 150, 120)
SHADED = (130, 92, 70)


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


def paint_limb(kind, face_colour, limb_colour):
    """Return a subject whose left limb of `kind` is bare, the limb's surface and its mask."""
    subject = load_subject("figure_1")
    shape = subject.measurement.shape
    surface = build_limb_surface(kind, (shape.arms if kind is Surface.ARM else shape.legs)[0], 0, shape.torso_length)
    mask = np.zeros(CANVAS.shape, bool)
    mask[surface.box.get_slices(CANVAS)] = surface.alpha > 0.1
    mask &= subject.figure.silhouette & ~subject.figure.face
    return paint_subject(paint_subject(subject, mask, limb_colour), subject.figure.face, face_colour), surface, mask


def measure_tone_gain(subject, surface, mask):
    """Return the change in the tone's log luminance when the limb is sampled as well as the face."""
    face_tone = measure_skin_tone(subject.person, subject.figure.face, [], [])
    tone = measure_skin_tone(subject.person, subject.figure.face, [surface], [mask])
    return (tone.log_colour - face_tone.log_colour) @ LUMINANCE_WEIGHTS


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


def test_sunlit_leg_lightens_the_tone_of_a_face_in_shade():
    assert measure_tone_gain(*paint_limb(Surface.LEG, SHADED, (240, 185, 150))) > 0.08


def test_leg_in_shade_does_not_darken_the_tone():
    assert measure_tone_gain(*paint_limb(Surface.LEG, LIT, SHADED)) == 0


def test_arm_in_shade_darkens_the_tone_by_less_than_its_shade():
    assert measure_tone_gain(*paint_limb(Surface.ARM, LIT, SHADED)) > -0.3  # the arm is 0.45 darker


def test_highlights_do_not_lighten_the_tone_of_dark_skin():
    subject, surface, mask = paint_limb(Surface.ARM, SHADED, SHADED)
    face = subject.figure.face
    shiny = paint_subject(subject, face & (np.arange(CANVAS.right) % 20 < 10), LIT)

    matte_tone, shiny_tone = (measure_skin_tone(each.person, face, [surface], [mask]) for each in (subject, shiny))

    assert shiny_tone.log_colour == pytest.approx(matte_tone.log_colour, abs=0.05)


def test_arm_in_shade_is_lightened_towards_the_tone():
    subject, surface, mask = paint_limb(Surface.ARM, LIT, SHADED)
    tone = SkinTone(convert_to_log(np.array(LIT) / 255), AVERAGE_SHADING_RESPONSE, 0, contrast=1, grain=0.01)

    layer = paint_skin(subject, mask, surface, np.zeros_like(surface.alpha), tone).layer

    forearm = subject.measurement.shape.arms[0].compute_centres(0.7)
    assert 255 * get_pixel(layer.crop_to(CANVAS).pixels, forearm)[0] == pytest.approx(175, abs=12)


def test_highlight_on_pale_skin_does_not_clip_its_red_channel():
    tone = SkinTone(convert_to_log(np.array(PALE)), AVERAGE_SHADING_RESPONSE, 0, contrast=1, grain=0.01)
    highlight = tone.compute_log_colour(np.full((8, 8), 0.3), np.zeros((8, 8)))

    assert convert_from_log(tone.compress_highlights(highlight))[..., 0].max() < 0.99


def test_tone_of_a_face_in_red_light_is_less_red():
    subject = load_subject("figure_1")
    face = subject.figure.face

    red, green, _ = measure_skin_tone(paint_subject(subject, face, (150, 90, 85)).person, face, [], []).log_colour

    assert red - green == pytest.approx(0.38, abs=0.02)  # 0.49 in the photo


def test_green_light_on_an_arm_is_removed():
    subject, surface, mask = paint_limb(Surface.ARM, LIT, (170, 165, 110))
    tone = SkinTone(convert_to_log(np.array(LIT) / 255), AVERAGE_SHADING_RESPONSE, 0, contrast=1, grain=0.01)

    layer = paint_skin(subject, mask, surface, np.zeros_like(surface.alpha), tone).layer

    red, green, _, _ = get_pixel(layer.crop_to(CANVAS).pixels, subject.measurement.shape.arms[0].compute_centres(0.7))
    assert red > 1.15 * green


def test_sunlit_arm_lightens_the_tone_by_less_than_its_light():
    assert measure_tone_gain(*paint_limb(Surface.ARM, SHADED, LIT)) < 0.3  # the arm is 0.55 above the face's tone


def test_white_sleeve_that_was_parsed_as_skin_does_not_change_the_tone():
    assert measure_tone_gain(*paint_limb(Surface.ARM, LIT, (225, 230, 240))) == 0


def test_fringe_over_the_forehead_is_not_sampled_as_cheeks():
    subject = load_subject("figure_1")
    eye_y = subject.figure.landmarks.get_centre(Joint.EYE)[1]
    fringe = subject.figure.face & (np.arange(CANVAS.bottom)[:, None] < eye_y)

    assert not (select_cheeks(paint_subject(subject, fringe, (70, 40, 30)).figure) & fringe).any()
