from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.arm_checks import is_arm_intact
from vision.avatar.arm_proportions import correct_covered_arms, create_average_arm
from vision.avatar.arm_substitution import select_arm_source
from vision.tests.sample_subjects import load_subject


def create_measurement(arm_scales, is_bare):
    subject = load_subject("figure_1")
    measurement, figure = subject.measurement, subject.figure
    arms = tuple(
        replace(arm, radii=scale * arm.radii) for arm, scale in zip(measurement.shape.arms, arm_scales, strict=True)
    )
    skins = tuple(figure.select_stroke(arm.joints, 0.08) & is_bare for arm in arms)
    return replace(measurement, shape=replace(measurement.shape, arms=arms), skin=replace(measurement.skin, arms=skins))


def test_width_of_a_bulky_sleeve_does_not_thicken_the_arm():
    wide, wider = (correct_covered_arms(create_measurement((scale, scale), is_bare=False)) for scale in (1.3, 1.6))

    assert wider.shape.arms[0].compute_radii(0.3) == pytest.approx(wide.shape.arms[0].compute_radii(0.3))


def test_covered_arm_keeps_the_wrist_that_fits_its_hand():
    measurement = create_measurement((1.5, 1.5), is_bare=False)

    assert correct_covered_arms(measurement).shape.arms[0].radii[-1] == measurement.shape.arms[0].radii[-1]


def test_bare_arm_keeps_its_measured_girth():
    measurement = create_measurement((1.5, 1.5), is_bare=True)

    assert correct_covered_arms(measurement) is measurement


def test_partly_hidden_arm_does_not_thin_the_average_arm():
    whole, hidden = (create_average_arm(create_measurement((1.1, scale), is_bare=True), 0) for scale in (1, 0.6))

    assert hidden.radii == pytest.approx(whole.radii)


def test_forearm_that_is_far_too_thick_for_the_trunk_is_not_intact():
    subject = load_subject("figure_1")
    shape = create_measurement((2, 1), is_bare=True).shape

    assert not is_arm_intact(replace(subject, measurement=replace(subject.measurement, shape=shape)), 0)


def test_forearm_in_front_of_the_thigh_comes_to_rest_beside_a_substitute_arm(monkeypatch):
    monkeypatch.setattr("vision.avatar.arm_substitution.is_arm_intact", lambda _, side: side == 0)
    subject = load_subject("figure_1")
    shape = subject.measurement.shape
    inward = replace(shape.arms[0], joints=shape.arms[0].joints[0] + np.array([(0, 0), (-35, 135), (10, 250)]))
    measurement = replace(subject.measurement, shape=replace(shape, arms=(inward, shape.arms[1])))

    source = select_arm_source(replace(subject, measurement=measurement), 0)

    assert source.subject.measurement.shape.arms[0].end_direction[0] < 0
