"""The input and the outputs of the landmark network, which training and inference share."""

import cv2
import numpy as np

from vision.arrays import FloatArray, Points
from vision.layer import Box
from vision.raster import resize_image

INPUT_SIZE = 160
HEAT_MAP_STRIDE = 4
# Left and right are those of the upright image.
LANDMARK_NAMES = (
    "neck_left",
    "neck_bottom",
    "neck_right",
    "armpit_left",
    "armpit_right",
    "cuff_outer_left",
    "cuff_inner_left",
    "cuff_inner_right",
    "cuff_outer_right",
)
NECK, ARMPITS, CUFFS = slice(0, 3), slice(3, 5), slice(5, 9)
MIRRORED_ORDER = [2, 1, 0, 4, 3, 8, 7, 6, 5]
# The longer side of the image from which views are sampled, which limits aliasing.
SOURCE_SIZE = 288
OVERVIEW_MARGIN = 1.08
CLOSE_UP_SIZE_PER_CHEST_WIDTH = 1.6
# The garment is shown in mid-tones on white, so that black and white fabrics have visible seams and outlines.
MEDIAN_BRIGHTNESS = 0.45
TYPICAL_DEVIATION = 0.14
MAX_CONTRAST_GAIN = 3.0


def create_source(colour: FloatArray, alpha: FloatArray) -> tuple[FloatArray, float]:
    """Return the garment as RGBA with normalised tones, SOURCE_SIZE long, and its scale."""
    scale = SOURCE_SIZE / max(alpha.shape)
    source = resize_image(np.dstack([colour, alpha]), tuple(max(round(scale * size), 1) for size in alpha.shape))
    brightness = source[source[..., 3] >= source[..., 3].max() / 2, :3].mean(axis=1)
    gain = np.clip(TYPICAL_DEVIATION / max(brightness.std(), 1e-3), 1, MAX_CONTRAST_GAIN)
    grey = source[..., :3].mean(axis=2, keepdims=True)
    source[..., :3] += MEDIAN_BRIGHTNESS + gain * (grey - np.median(brightness)) - grey
    return np.clip(source, 0, 1), scale


def frame_overview(outline: Points) -> FloatArray:
    """Return the affine matrix, (2, 3), that fits all of `outline` into the input."""
    centre = (outline.min(axis=0) + outline.max(axis=0)) / 2
    return _frame_square(centre, OVERVIEW_MARGIN * np.ptp(outline, axis=0).max())


def frame_source(source: FloatArray) -> FloatArray:
    """Return the affine matrix that fits the whole garment of `source` into the input."""
    box = Box.from_mask(source[..., 3] > 0.5)
    return frame_overview(np.array([[box.left, box.top], [box.right, box.bottom]]))


def frame_close_up(points: Points) -> FloatArray:
    """Return the affine matrix that shows the neck and the armpits among `points`, which follow LANDMARK_NAMES."""
    chest = points[: ARMPITS.stop]
    centre = (chest.min(axis=0) + chest.max(axis=0)) / 2
    return _frame_square(centre, CLOSE_UP_SIZE_PER_CHEST_WIDTH * max(np.ptp(chest, axis=0).max(), 1))


def render_view(source: FloatArray, matrix: FloatArray) -> FloatArray:
    return np.asarray(cv2.warpAffine(source, matrix, (INPUT_SIZE, INPUT_SIZE)), np.float32)


def encode_view(view: FloatArray) -> FloatArray:
    """Return an RGBA `view` as (3, INPUT_SIZE, INPUT_SIZE) in 0..255, on white."""
    channels = view.transpose(2, 0, 1)
    return 255 * (1 + channels[3] * (channels[:3] - 1))


def transform_points(points: Points, matrix: FloatArray) -> Points:
    return points @ matrix[:, :2].T + matrix[:, 2]


def compute_cell_centres() -> Points:
    """Return the input coordinates of the cells of a flattened heat map."""
    positions = np.arange(0, INPUT_SIZE, HEAT_MAP_STRIDE) + (HEAT_MAP_STRIDE - 1) / 2
    return np.dstack(np.meshgrid(positions, positions)).reshape(-1, 2)


def _frame_square(centre: Points, size: float) -> FloatArray:
    scale = INPUT_SIZE / size
    return np.column_stack([scale * np.eye(2), (INPUT_SIZE - 1) / 2 - scale * centre])
