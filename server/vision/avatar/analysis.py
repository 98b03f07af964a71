"""The entry point of avatar analysis, and its stored result."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import RgbImage
from vision.avatar.assembly import assemble_body
from vision.avatar.framing import frame_person
from vision.avatar.posture import straighten_posture
from vision.avatar.subject import describe_subject
from vision.avatar.validation import find_subject, validate_size
from vision.body.parts import Body
from vision.serialization import deserialize_dataclass, serialize_dataclass

# Increase when the stored fields or their meaning change; older analyses are then recomputed.
ANALYSIS_VERSION = 10


@dataclass(frozen=True)
class AvatarAnalysis:
    framed_photo: RgbImage  # the photo on the canvas, aligned with every render
    label_map: np.ndarray  # uint8 `Region` of each pixel of `framed_photo`
    body: Body

    def to_bytes(self) -> bytes:
        return serialize_dataclass(self)

    @classmethod
    def from_bytes(cls, data: bytes) -> "AvatarAnalysis":
        return deserialize_dataclass(cls, data)


def analyze_avatar(image: RgbImage) -> AvatarAnalysis:
    """Raises UnusablePhotoError unless `image` shows one person from head to feet, facing the camera."""
    validate_size(image)
    framed = straighten_posture(frame_person(image, find_subject(image)))
    subject = describe_subject(framed)
    return AvatarAnalysis(framed.photo, subject.label_map, assemble_body(subject))
