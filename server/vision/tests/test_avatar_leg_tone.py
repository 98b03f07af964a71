from dataclasses import replace

import numpy as np

from vision.avatar.leg_tone import compute_leg_tone
from vision.avatar.skin_tone import AVERAGE_SHADING_RESPONSE, SkinTone, convert_to_log
from vision.tests.sample_subjects import load_subject, paint_subject

TONE = SkinTone(convert_to_log(np.array([0.7, 0.5, 0.4])), AVERAGE_SHADING_RESPONSE, 0, contrast=1, grain=0.01)
LIT = (215, 165, 135)
SHADED = (130, 92, 70)


def create_subject(arm_colour, has_bare_legs):
    """Return a subject with bare arms in `arm_colour`."""
    subject = load_subject("figure_1")
    figure = subject.figure
    arms = tuple(figure.select_stroke(figure.landmarks.get_arm(side), 0.08) for side in (0, 1))
    legs = figure.select_levels(1.5, 2.5) & has_bare_legs
    skin = replace(subject.measurement.skin, arms=arms, legs=(legs, legs))
    subject = replace(subject, measurement=replace(subject.measurement, skin=skin))
    return paint_subject(subject, arms[0] | arms[1], arm_colour)


def test_covered_legs_are_lightened_beside_light_arms():
    tone = compute_leg_tone(create_subject(LIT, has_bare_legs=False), TONE)
    assert (tone.log_colour > TONE.log_colour + 0.1).all()


def test_arms_in_shade_do_not_darken_the_legs():
    tone = compute_leg_tone(create_subject(SHADED, has_bare_legs=False), TONE)
    assert np.array_equal(tone.log_colour, TONE.log_colour)


def test_photographed_legs_keep_the_tone():
    assert compute_leg_tone(create_subject(LIT, has_bare_legs=True), TONE) is TONE


def test_covered_legs_are_lightened_beside_covered_arms():
    subject = create_subject(LIT, has_bare_legs=False)
    skin = replace(subject.measurement.skin, arms=subject.measurement.skin.legs)
    covered = replace(subject, measurement=replace(subject.measurement, skin=skin))
    assert (compute_leg_tone(covered, TONE).log_colour > TONE.log_colour + 0.05).all()
