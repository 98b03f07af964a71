"""The inputs that the parsing stages share."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np

from vision.arrays import FloatArray, Mask, Points
from vision.avatar.colour_model import ColourIndex
from vision.avatar.drawing import draw_fingers, draw_stroke
from vision.avatar.landmarks import Joint, Landmarks
from vision.raster import compute_inner_distance, fill_polygon

BONE_RADIUS = 0.01
LIGHTNESS_OFFSET = 16.0


@dataclass(frozen=True)
class Figure:
    """A person in an image. Lengths in this class are in torso lengths."""

    lab_image: FloatArray
    silhouette: np.ndarray
    landmarks: Landmarks

    @cached_property
    def colours(self) -> ColourIndex:
        return ColourIndex.from_lab(self.lab_image)

    @cached_property
    def relative_chroma(self) -> FloatArray:
        """CIELAB a and b per lightness, (height, width, 2), which is nearly independent of shading."""
        return self.lab_image[..., 1:] / (self.lab_image[..., :1] + LIGHTNESS_OFFSET)

    @cached_property
    def face(self) -> np.ndarray:
        return fill_polygon(self.landmarks.face_outline, self.silhouette.shape) > 0.5

    @cached_property
    def finger_bones(self) -> np.ndarray:
        return self.select_hand(0) | self.select_hand(1)

    @cached_property
    def levels(self) -> Mask:
        """The level of each row, (height, 1)."""
        return self.convert_to_level(np.arange(len(self.silhouette)))[:, None].astype(np.float32)

    def convert_to_level(self, rows: np.ndarray) -> FloatArray:
        """Return the distance below the shoulders, which is about 1 at the hips."""
        return (rows - self.landmarks.get_centre(Joint.SHOULDER)[1]) / self.landmarks.torso_length

    def select_levels(self, top: float, bottom: float) -> np.ndarray:
        return self.silhouette & (self.levels >= top) & (self.levels < bottom)

    def select_stroke(self, points: Points, radius: float = BONE_RADIUS) -> np.ndarray:
        return self.silhouette & draw_stroke(points, radius * self.landmarks.torso_length, self.silhouette.shape)

    def select_hand(self, side: int, radius: float = BONE_RADIUS) -> np.ndarray:
        hand = self.landmarks.hands[side]
        if hand is None:
            return self.select_stroke(self.landmarks.get_hand_axis(side), 3 * radius)
        return self.silhouette & draw_fingers(hand, radius * self.landmarks.torso_length, self.silhouette.shape)

    def select_spine(self, radius: float = BONE_RADIUS) -> np.ndarray:
        """Return a band along the torso's axis, from the neck to the knees."""
        shoulders, hips = self.landmarks.get_centre(Joint.SHOULDER), self.landmarks.get_centre(Joint.HIP)
        return self.select_stroke(np.array([shoulders, hips, self.landmarks.get_centre(Joint.KNEE)]), radius)

    def compute_distance_to(self, mask: np.ndarray) -> FloatArray:
        return np.minimum(compute_inner_distance(~mask), len(mask)) / np.float32(self.landmarks.torso_length)
