"""Finds the one person of an avatar photo, or the reason why the photo cannot be used."""

import cv2
import numpy as np

from vision.arrays import RgbImage
from vision.avatar.landmarks import LEG_JOINTS, Joint, Landmarks
from vision.avatar.long_legs import recover_feet
from vision.avatar.networks import PersonEstimate, estimate_person
from vision.body.shape import SIDES
from vision.errors import RejectionReason, UnusablePhotoError
from vision.geometry import compute_angle, compute_distance
from vision.raster import dilate_mask, fill_polygon, sample_image

MIN_AVATAR_HEIGHT = 512
MAX_CANDIDATE_COUNT = 3
# A person with a smaller face than this share of the subject's is a passer-by.
MIN_COMPANION_FACE_RATIO = 0.5
MIN_SHOULDER_VISIBILITY = 0.8
MAX_TORSO_TILT_RADIANS = 0.5
# Lengths are in torso lengths.
MIN_SHOULDER_WIDTH = 0.36
MIN_LEG_HEIGHT = 0.95
MIN_THIGH_HEIGHT = 0.4
MAX_CROPPED_TOE = 0.04
MAX_SHOULDER_ERROR = 0.1
# A phone reaches this far from the knuckles that hold it.
PHONE_REACH = 0.45


def validate_size(image: RgbImage) -> None:
    height = image.shape[0]
    if height < MIN_AVATAR_HEIGHT:
        detail = f"image height {height} is below MIN_AVATAR_HEIGHT={MIN_AVATAR_HEIGHT}"
        raise UnusablePhotoError(RejectionReason.TOO_SMALL, detail)


def find_subject(image: RgbImage) -> PersonEstimate:
    """Return the only person in `image`, who stands facing the camera and is visible from head to feet."""
    estimates = _find_candidates(image)
    candidates = [estimate for estimate in estimates if not any(_is_printed_on(estimate, other) for other in estimates)]
    if not candidates:
        raise UnusablePhotoError(RejectionReason.NO_PERSON, "the pose detector found no person")
    full_bodies = [candidate for candidate in candidates if _is_full_body(candidate.landmarks, image.shape)]
    subject = (full_bodies or candidates)[0]
    if any(_is_companion(candidate.landmarks, subject.landmarks) for candidate in candidates):
        raise UnusablePhotoError(RejectionReason.MULTIPLE_PEOPLE, "a second face is not part of the subject")
    if not full_bodies:
        raise UnusablePhotoError(RejectionReason.NOT_FULL_BODY, "no upright person has head and feet in the image")
    _validate_orientation(subject.landmarks)
    _validate_standing(subject.landmarks)
    _validate_face(subject.landmarks)
    return recover_feet(image, subject)


def _find_candidates(image: RgbImage) -> list[PersonEstimate]:
    """The model returns one person, located by the face, so each face found is painted over before the next pass."""
    remaining = image.copy()
    candidates: list[PersonEstimate] = []
    while len(candidates) < MAX_CANDIDATE_COUNT and (candidate := estimate_person(remaining)):
        candidates.append(candidate)
        face = fill_polygon(candidate.landmarks.face_outline, image.shape)
        head = dilate_mask(face, candidate.landmarks.face_width / 2)
        remaining[head] = cv2.mean(image, (candidate.mask < 0.5).astype(np.uint8))[:3]
    # The model can find the same body again, without its face and with worse landmarks.
    return [
        candidate
        for index, candidate in enumerate(candidates)
        if not any(_has_same_shoulders(candidate.landmarks, earlier.landmarks) for earlier in candidates[:index])
    ]


def _has_same_shoulders(landmarks: Landmarks, reference: Landmarks) -> bool:
    distances = np.linalg.norm(landmarks.get_pair(Joint.SHOULDER) - reference.get_pair(Joint.SHOULDER), axis=1)
    return bool(distances.max() < MAX_SHOULDER_ERROR * reference.torso_length)


def _is_printed_on(candidate: PersonEstimate, wearer: PersonEstimate) -> bool:
    """A face on someone's torso, or within their silhouette below the hips, is a print on their clothes."""
    nose = candidate.landmarks.nose
    if nose[1] > wearer.landmarks.get_centre(Joint.HIP)[1]:
        return candidate is not wearer and sample_image(wearer.mask, nose[None, None]).item() > 0.5
    return (
        candidate is not wearer
        and cv2.pointPolygonTest(wearer.landmarks.torso_corners.astype(np.float32), nose.tolist(), False) > 0
    )


def _is_companion(candidate: Landmarks, subject: Landmarks) -> bool:
    return bool(
        candidate.face_mesh_outline is not None
        and candidate.face_width >= MIN_COMPANION_FACE_RATIO * subject.face_width
        and candidate.get_visibility(Joint.SHOULDER).max() >= MIN_SHOULDER_VISIBILITY
        and compute_distance(candidate.nose, subject.nose) > subject.face_width / 2
    )


def _is_full_body(landmarks: Landmarks, image_shape: tuple[int, ...]) -> bool:
    points = np.vstack([landmarks.face_outline, *(landmarks.get_pair(joint) for joint in LEG_JOINTS)])
    torso = landmarks.get_centre(Joint.HIP) - landmarks.get_centre(Joint.SHOULDER)
    leg_height = (landmarks.get_pair(Joint.ANKLE) - landmarks.get_pair(Joint.HIP))[:, 1].max()
    return bool(
        ((points >= 0) & (points < image_shape[1::-1])).all()
        and landmarks.get_centre(Joint.TOE)[1] < image_shape[0] + MAX_CROPPED_TOE * landmarks.torso_length
        and abs(compute_angle(torso)) <= MAX_TORSO_TILT_RADIANS
        and leg_height >= MIN_LEG_HEIGHT * landmarks.torso_length
    )


def _validate_orientation(landmarks: Landmarks) -> None:
    # Negative for a person seen from behind.
    shoulder_width = np.diff(landmarks.get_pair(Joint.SHOULDER)[:, 0]).item() / landmarks.torso_length
    if shoulder_width < MIN_SHOULDER_WIDTH:
        detail = f"shoulder width {shoulder_width:.2f} is below MIN_SHOULDER_WIDTH={MIN_SHOULDER_WIDTH}"
        raise UnusablePhotoError(RejectionReason.NOT_FACING_CAMERA, detail)


def _validate_standing(landmarks: Landmarks) -> None:
    height = (landmarks.get_pair(Joint.KNEE) - landmarks.get_pair(Joint.HIP))[:, 1].max() / landmarks.torso_length
    if height < MIN_THIGH_HEIGHT:
        detail = f"thigh height {height:.2f} is below MIN_THIGH_HEIGHT={MIN_THIGH_HEIGHT}"
        raise UnusablePhotoError(RejectionReason.SEATED, detail)


def _validate_face(landmarks: Landmarks) -> None:
    """The face mesh also misses small and veiled faces, so only a raised hand makes that a covered face."""
    distance = min(compute_distance(landmarks.get_hand_axis(side)[1], landmarks.nose) for side in SIDES)
    if landmarks.face_mesh_outline is None and distance < PHONE_REACH * landmarks.torso_length:
        detail = f"the face mesh found no face, and a hand is within PHONE_REACH={PHONE_REACH} of the nose"
        raise UnusablePhotoError(RejectionReason.FACE_COVERED, detail)
