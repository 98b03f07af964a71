"""Body, face and hand landmarks. Pairs are ordered (image left, image right) for a person who faces the camera."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum
from functools import cached_property

import numpy as np

from vision.arrays import FloatArray, Points
from vision.geometry import compute_distance, compute_normals, normalize_vectors

FACE_OUTLINE_POINT_COUNT = 36
CHIN_INDEX = FACE_OUTLINE_POINT_COUNT // 2
# Half width and half height of an average face, in torso lengths.
FACE_RADII = (0.14, 0.175)
# Hand landmark indices from the wrist to each fingertip, thumb first.
FINGER_CHAINS = [[0, *range(first, first + 4)] for first in range(1, 21, 4)]
# Across the web of the thumb and along the knuckles.
PALM_CHAIN = [4, 6, 3, 5, 2, 9, 13, 17]
KNUCKLE_INDICES = [5, 9, 13, 17]
THUMB_JOINT_INDEX = 3


class Joint(Enum):
    """MediaPipe's indices of each pair of body landmarks."""

    EYE = (5, 2)
    EAR = (8, 7)
    MOUTH = (10, 9)
    SHOULDER = (12, 11)
    ELBOW = (14, 13)
    WRIST = (16, 15)
    LITTLE_KNUCKLE = (18, 17)
    INDEX_KNUCKLE = (20, 19)
    HIP = (24, 23)
    KNEE = (26, 25)
    ANKLE = (28, 27)
    HEEL = (30, 29)
    TOE = (32, 31)


ARM_JOINTS = (Joint.SHOULDER, Joint.ELBOW, Joint.WRIST)
KNUCKLE_JOINTS = (Joint.LITTLE_KNUCKLE, Joint.INDEX_KNUCKLE)
LEG_JOINTS = (Joint.HIP, Joint.KNEE, Joint.ANKLE)
FOOT_JOINTS = (Joint.ANKLE, Joint.HEEL, Joint.TOE)
SHIN_JOINTS = (Joint.KNEE, *FOOT_JOINTS)


@dataclass(frozen=True)
class Landmarks:
    points: Points  # (33, 2)
    visibility: FloatArray  # (33,) in 0..1
    face_mesh_outline: Points | None  # (FACE_OUTLINE_POINT_COUNT, 2)
    hands: tuple[Points | None, ...]  # (21, 2) each

    def get_pair(self, joint: Joint) -> Points:
        return self.points[list(joint.value)]

    def get_centre(self, joint: Joint) -> Points:
        return self.get_pair(joint).mean(axis=0)

    def get_chain(self, joints: tuple[Joint, ...], side: int) -> Points:
        return self.points[[joint.value[side] for joint in joints]]

    def get_visibility(self, joint: Joint) -> FloatArray:
        return self.visibility[list(joint.value)]

    def get_arm(self, side: int) -> Points:
        """Return shoulder, elbow and wrist. The hand model, where it found the hand, locates the wrist better."""
        joints = self.get_chain(ARM_JOINTS, side)
        hand = self.hands[side]
        return joints if hand is None else np.vstack([joints[:2], (2 * hand[0] + joints[2]) / 3])

    def get_hand_axis(self, side: int) -> Points:
        """Return the wrist and the middle of the knuckles."""
        hand = self.hands[side]
        knuckles = self.get_chain(KNUCKLE_JOINTS, side) if hand is None else hand[KNUCKLE_INDICES]
        return np.array([self.get_arm(side)[2], knuckles.mean(axis=0)])

    @property
    def nose(self) -> Points:
        return self.points[0]

    @cached_property
    def torso_length(self) -> float:
        return compute_distance(self.get_centre(Joint.SHOULDER), self.get_centre(Joint.HIP))

    @property
    def torso_corners(self) -> Points:
        return np.vstack([self.get_pair(Joint.SHOULDER), self.get_pair(Joint.HIP)[::-1]])

    @cached_property
    def face_outline(self) -> Points:
        """The face mesh's outline, or an average oval where the mesh found no face."""
        if self.face_mesh_outline is not None:
            return self.face_mesh_outline
        downward = normalize_vectors(self.get_centre(Joint.MOUTH) - self.get_centre(Joint.EYE))
        angles = np.linspace(0, 2 * np.pi, FACE_OUTLINE_POINT_COUNT, endpoint=False)[:, None]
        offsets = FACE_RADII[0] * np.sin(angles) * compute_normals(downward) - FACE_RADII[1] * np.cos(angles) * downward
        return (2 * self.nose + self.get_centre(Joint.EAR)) / 3 + offsets * self.torso_length

    @property
    def chin(self) -> Points:
        return self.face_outline[CHIN_INDEX]

    @property
    def face_width(self) -> float:
        return compute_distance(*self.face_outline[CHIN_INDEX // 2 :: CHIN_INDEX])

    def transform(self, scale: float | FloatArray, offset: Points) -> "Landmarks":
        def move_points(points: Points | None) -> Points | None:
            return None if points is None else points * scale + offset

        hands = tuple(move_points(hand) for hand in self.hands)
        return Landmarks(self.points * scale + offset, self.visibility, move_points(self.face_mesh_outline), hands)

    def mirror(self, image_width: int) -> "Landmarks":
        """Return the landmarks of the horizontally flipped image."""
        flipped = self.transform(np.array([-1.0, 1.0]), np.array([image_width - 1.0, 0.0]))
        order = np.arange(len(self.points))
        for joint in Joint:
            order[list(joint.value)] = joint.value[::-1]
        outline = flipped.face_mesh_outline
        outline = None if outline is None else np.roll(outline[::-1], 1, axis=0)
        return Landmarks(flipped.points[order], self.visibility[order], outline, flipped.hands[::-1])


def average_landmarks(estimates: Sequence[Landmarks]) -> Landmarks:
    def compute_median(candidates: Sequence[Points | None]) -> Points | None:
        found = [points for points in candidates if points is not None]
        return np.median(found, axis=0) if found else None

    return Landmarks(
        points=np.mean([estimate.points for estimate in estimates], axis=0),
        visibility=np.mean([estimate.visibility for estimate in estimates], axis=0),
        face_mesh_outline=compute_median([estimate.face_mesh_outline for estimate in estimates]),
        hands=tuple(compute_median(hand) for hand in zip(*(estimate.hands for estimate in estimates), strict=True)),
    )


def is_same_person(landmarks: Landmarks, reference: Landmarks) -> bool:
    return bool(np.linalg.norm(landmarks.nose - reference.nose) < reference.face_width / 2)
