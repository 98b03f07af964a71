"""Warps a framed photo so that the torso is upright and the shoulders are level. Lengths are in torso lengths.

A garment that is fitted to a leaning torso looks skewed, because its print and hem lack the folds of that pose.
"""

from dataclasses import dataclass, replace

import cv2
import numpy as np

from vision.arrays import Points
from vision.avatar.framing import FramedPerson
from vision.avatar.landmarks import Joint, Landmarks
from vision.layer import CANVAS
from vision.raster import sample_image, smoothstep

# How much stays, and the most that is removed: of the hips' offset from the shoulders, and of the shoulders' slope.
LEAN_LIMITS = (0.025, 0.32)
TILT_LIMITS = (0.04, 0.22)
# The warp reaches its full strength this far from the circle that encloses the face.
FACE_CLEARANCE = 0.14


@dataclass(frozen=True)
class _Posture:
    landmarks: Landmarks
    hip_shift: float  # in pixels, towards the image's right
    shoulder_slope: float

    def find_sources(self, points: Points) -> Points:
        """Return where `points` of the upright figure are in the photo."""
        shoulders, hips, ankles = (self.landmarks.get_centre(each) for each in (Joint.SHOULDER, Joint.HIP, Joint.ANKLE))
        columns, rows = points[..., 0], points[..., 1]
        # The feet follow the hips only as far as the legs would otherwise slant more.
        ankle_shift = round(np.median([0, self.hip_shift, ankles[0] - shoulders[0]]))
        shift_x = np.interp(rows, [shoulders[1], hips[1], ankles[1]], [0, self.hip_shift, ankle_shift])
        tilt_rows = [self.landmarks.nose[1], (self.landmarks.nose[1] + shoulders[1]) / 2, shoulders[1], hips[1]]
        shift_y = self.shoulder_slope * (columns - shoulders[0]) * np.interp(rows, tilt_rows, [0, 1, 1, 0])
        face_centre, face_radius = cv2.minEnclosingCircle(self.landmarks.face_outline.astype(np.float32))
        face_distances = (np.linalg.norm(points - face_centre, axis=-1) - face_radius) / self.landmarks.torso_length
        return points + np.stack([shift_x, shift_y], axis=-1) * smoothstep(0, FACE_CLEARANCE, face_distances)[..., None]

    def move_points(self, points: Points) -> Points:
        """Invert `find_sources` by fixed-point iteration."""
        estimates = 2 * points - self.find_sources(points)
        return estimates + points - self.find_sources(estimates)


def straighten_posture(framed: FramedPerson) -> FramedPerson:
    """The face keeps its pixels. Return `framed` itself if the person stands upright."""
    landmarks = framed.landmarks
    lean = (landmarks.get_centre(Joint.HIP) - landmarks.get_centre(Joint.SHOULDER))[0] / landmarks.torso_length
    ((span, drop),) = np.diff(landmarks.get_pair(Joint.SHOULDER), axis=0)
    hip_shift = landmarks.torso_length * _compute_excess(lean, *LEAN_LIMITS)
    posture = _Posture(landmarks, hip_shift, _compute_excess(drop / span, *TILT_LIMITS))
    if not posture.hip_shift and not posture.shoulder_slope:
        return framed
    sources = posture.find_sources(CANVAS.create_grid()).astype(np.float32)
    source_x, source_y = cv2.split(sources)
    photo = cv2.remap(framed.photo, source_x, source_y, cv2.INTER_LANCZOS4, borderMode=cv2.BORDER_REPLICATE)
    hands = tuple(None if hand is None else posture.move_points(hand) for hand in landmarks.hands)
    return replace(
        framed,
        photo=np.asarray(photo, np.uint8),
        landmarks=replace(landmarks, points=posture.move_points(landmarks.points), hands=hands),
        coarse_mask=sample_image(framed.coarse_mask, sources),
    )


def _compute_excess(value: float, tolerance: float, max_excess: float) -> float:
    return float(np.sign(value) * np.clip(abs(value) - tolerance, 0, max_excess))
