from dataclasses import replace

import numpy as np
import pytest

from dev.sample_files import load_sample_array
from vision.avatar.analysis import analyze_avatar
from vision.avatar.landmarks import Joint
from vision.avatar.networks import estimate_person
from vision.avatar.validation import find_subject
from vision.errors import RejectionReason, UnusablePhotoError
from vision.raster import resize_image


@pytest.fixture(scope="module")
def photo():
    return resize_image(load_sample_array("people/figure_1.svg"), (1024, 768))


@pytest.fixture(scope="module")
def other_photo():
    return resize_image(load_sample_array("people/figure_2.svg"), (1024, 768))


def stub_estimates(monkeypatch, *estimates):
    remaining = iter([*estimates, None])
    monkeypatch.setattr("vision.avatar.validation.estimate_person", lambda image: next(remaining))


def get_rejection_reason(image):
    with pytest.raises(UnusablePhotoError) as error:
        analyze_avatar(image)
    return error.value.reason


def test_photo_under_512_pixels_tall_is_too_small(photo):
    assert get_rejection_reason(resize_image(photo, (511, 384))) == RejectionReason.TOO_SMALL


def test_photo_512_pixels_tall_is_framed_on_the_canvas(photo):
    assert analyze_avatar(resize_image(photo, (512, 384))).framed_photo.shape == (1024, 768, 3)


@pytest.mark.parametrize("shape", [(1024, 768, 3), (600, 1, 3)])
def test_blank_image_has_no_person(shape):
    assert get_rejection_reason(np.full(shape, 200, np.uint8)) == RejectionReason.NO_PERSON


def test_two_people_are_rejected(photo, other_photo):
    pair = np.hstack([photo[:, 170:600], other_photo[:, 170:600]])

    assert get_rejection_reason(pair) == RejectionReason.MULTIPLE_PEOPLE


def test_distant_passer_by_is_ignored(photo, other_photo):
    street = photo.copy()
    street[100:340, :180] = resize_image(other_photo, (240, 180))

    assert find_subject(street).landmarks.nose[0] == pytest.approx(384, abs=15)


@pytest.mark.parametrize("row_count", [520, 700, 840], ids=["hips", "knees", "shins"])
def test_photo_that_ends_above_the_feet_is_not_full_body(photo, row_count):
    assert get_rejection_reason(photo[:row_count]) == RejectionReason.NOT_FULL_BODY


def test_person_seen_from_behind_is_not_facing_the_camera(photo, monkeypatch):
    estimate = estimate_person(photo)
    estimate.landmarks.points[list(Joint.SHOULDER.value)] = estimate.landmarks.get_pair(Joint.SHOULDER)[::-1]
    stub_estimates(monkeypatch, estimate)

    assert get_rejection_reason(photo) == RejectionReason.NOT_FACING_CAMERA


def test_person_whose_knees_are_level_with_the_hips_is_seated(photo, monkeypatch):
    estimate = estimate_person(photo)
    estimate.landmarks.points[list(Joint.KNEE.value)] = estimate.landmarks.get_pair(Joint.HIP)
    stub_estimates(monkeypatch, estimate)

    assert get_rejection_reason(photo) == RejectionReason.SEATED


def stub_pose(monkeypatch, photo, *, has_face_mesh, is_hand_raised):
    estimate = estimate_person(photo)
    landmarks = replace(estimate.landmarks, hands=(None, None))
    if is_hand_raised:
        landmarks.points[[Joint.LITTLE_KNUCKLE.value[0], Joint.INDEX_KNUCKLE.value[0]]] = landmarks.chin
    if not has_face_mesh:
        landmarks = replace(landmarks, face_mesh_outline=None)
    stub_estimates(monkeypatch, replace(estimate, landmarks=landmarks))
    return landmarks


def test_face_behind_a_raised_hand_is_covered(photo, monkeypatch):
    stub_pose(monkeypatch, photo, has_face_mesh=False, is_hand_raised=True)

    assert get_rejection_reason(photo) == RejectionReason.FACE_COVERED


def test_visible_face_beside_a_raised_hand_is_accepted(photo, monkeypatch):
    expected = stub_pose(monkeypatch, photo, has_face_mesh=True, is_hand_raised=True)

    assert find_subject(photo).landmarks is expected


def test_face_without_a_mesh_is_accepted_when_both_hands_hang(photo, monkeypatch):
    expected = stub_pose(monkeypatch, photo, has_face_mesh=False, is_hand_raised=False)

    assert find_subject(photo).landmarks is expected


def test_same_body_found_again_without_its_face_is_not_a_second_person(photo, monkeypatch):
    estimate = estimate_person(photo)
    repeat = replace(estimate, landmarks=replace(estimate.landmarks, points=estimate.landmarks.points.copy()))
    repeat.landmarks.points[0] += (0, estimate.landmarks.face_width * 0.6)
    stub_estimates(monkeypatch, estimate, repeat)

    assert find_subject(photo) is estimate
