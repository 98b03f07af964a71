from dataclasses import replace

import numpy as np
import pytest

from dev.sample_files import load_sample_array
from vision.avatar.landmarks import Joint
from vision.avatar.long_legs import recover_feet
from vision.avatar.networks import PersonEstimate, estimate_person
from vision.layer import Box


@pytest.fixture(scope="module")
def photo():
    return load_sample_array("people/figure_2.svg")


@pytest.fixture(scope="module")
def estimate(photo):
    return estimate_person(photo)


def set_visibility(estimate, visibility):
    landmarks = estimate.landmarks
    return replace(estimate, landmarks=replace(landmarks, visibility=np.full_like(landmarks.visibility, visibility)))


def cut_mask_at_knees(estimate):
    rows = np.arange(len(estimate.mask))[:, None]
    return PersonEstimate(estimate.landmarks, estimate.mask * (rows < estimate.landmarks.get_centre(Joint.KNEE)[1]))


def test_feet_below_the_detectors_crop_are_recovered(photo, estimate):
    recovered = recover_feet(photo, set_visibility(cut_mask_at_knees(estimate), 0.5))

    expected_sole_y = Box.from_mask(estimate.mask > 0.5).bottom
    assert Box.from_mask(recovered.mask > 0.5).bottom == pytest.approx(expected_sole_y, abs=0.02 * len(photo))


def test_estimate_with_doubtful_toes_is_kept_if_its_mask_reaches_the_soles(photo, estimate):
    doubtful = set_visibility(estimate, 0.5)

    assert recover_feet(photo, doubtful) is doubtful


def test_estimate_with_visible_toes_is_kept(photo, estimate):
    confident = set_visibility(cut_mask_at_knees(estimate), 1)

    assert recover_feet(photo, confident) is confident
