"""MediaPipe's models, with their results in pixels. Each loads once per process."""

import threading
import warnings
from dataclasses import dataclass
from functools import cache
from typing import Any

import numpy as np

from vision.arrays import Mask, Points, RgbImage
from vision.avatar.landmarks import Landmarks

# Face mesh vertices around the face, clockwise in the image from the top of the forehead.
FACE_OUTLINE_VERTICES = [
    *(10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377),
    *(152, 148, 176, 149, 150, 136, 172, 58, 132, 93, 234, 127, 162, 21, 54, 103, 67, 109),
]

# A MediaPipe graph processes one image at a time.
_graph_lock = threading.Lock()


@dataclass(frozen=True)
class PersonEstimate:
    landmarks: Landmarks
    mask: Mask


def estimate_person(image: RgbImage) -> PersonEstimate | None:
    """Return the most prominent person, or None if the detector finds nobody."""
    result = _run_graph(_load_holistic_graph(), image)
    if result.pose_landmarks is None:
        return None

    def convert_to_pixels(landmark_list: Any) -> Points:
        return np.array([(point.x, point.y) for point in landmark_list.landmark]) * image.shape[1::-1]

    hands = (result.right_hand_landmarks, result.left_hand_landmarks)
    landmarks = Landmarks(
        points=convert_to_pixels(result.pose_landmarks),
        visibility=np.array([point.visibility for point in result.pose_landmarks.landmark]),
        face_mesh_outline=result.face_landmarks and convert_to_pixels(result.face_landmarks)[FACE_OUTLINE_VERTICES],
        hands=tuple(hand and convert_to_pixels(hand) for hand in hands),
    )
    return PersonEstimate(landmarks, result.segmentation_mask.copy())


def segment_portrait(image: RgbImage) -> Mask:
    """Return the person's mask from the model for head-and-shoulders views, which is better at hair."""
    return _run_graph(_load_portrait_graph(), image).segmentation_mask.copy()


def _run_graph(graph: Any, image: RgbImage) -> Any:
    with _graph_lock, warnings.catch_warnings():
        # MediaPipe calls a deprecated protobuf method.
        warnings.filterwarnings("ignore", message="SymbolDatabase.GetPrototype")
        return graph.process(np.ascontiguousarray(image))


@cache
def _load_holistic_graph() -> Any:
    # Imported on first use, so that the API process never loads MediaPipe.
    from mediapipe.python.solutions.holistic import Holistic

    return Holistic(static_image_mode=True, enable_segmentation=True)


@cache
def _load_portrait_graph() -> Any:
    from mediapipe.python.solutions.selfie_segmentation import SelfieSegmentation

    return SelfieSegmentation(model_selection=0)
