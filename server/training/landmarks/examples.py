"""Random views of the labelled garments, with their targets."""

import cv2
import numpy as np

from training.landmarks.labels import LabelledGarment
from vision.arrays import FloatArray, Points
from vision.garment.attributes import Neckline
from vision.garment.landmark_input import (
    ARMPITS,
    CUFFS,
    INPUT_SIZE,
    MIRRORED_ORDER,
    compute_cell_centres,
    encode_view,
    frame_close_up,
    frame_overview,
    render_view,
    transform_points,
)
from vision.geometry import compute_angle, rotate_vectors
from vision.raster import sample_image

CLOSE_UP_SHARE = 0.42
TURNED_SHARE = 0.08
TILT_RADIANS = 0.1
# Deviation of each entry of the linear map, which stretches and shears.
STRETCH = 0.07
ZOOM_RANGE = (0.88, 1.08)
SHIFT_PIXELS = 4
BEND_GRID_SIZE = 4
BEND_PIXELS = 3.0
CONTRAST_RANGE = (0.5, 1.3)
BRIGHTNESS_DEVIATION = 0.06
TARGET_SIGMA_PIXELS = 2.6
# The class label that cross_entropy ignores.
NO_LABEL = -100
CELL_CENTRES = compute_cell_centres()
PIXEL_GRID = np.dstack(np.meshgrid(*2 * [np.arange(INPUT_SIZE, dtype=np.float32)]))


def sample_example(garment: LabelledGarment, generator: np.random.Generator) -> dict[str, np.ndarray]:
    """Return `images`, and the targets. A view that is turned has only the target `turn_count`."""
    is_close_up = generator.random() < CLOSE_UP_SHARE
    view, points = _bend_view(*_sample_view(garment, is_close_up, generator), generator)
    if generator.random() < 0.5:
        view, points = view[:, ::-1], (points * (-1, 1) + (INPUT_SIZE - 1, 0))[MIRRORED_ORDER]
    is_turned = not is_close_up and generator.random() < TURNED_SHARE / (1 - CLOSE_UP_SHARE)
    turn_count = int(generator.integers(1, 4)) if is_turned else 0
    has_sleeves = not np.isnan(garment.points[CUFFS]).any()
    return {
        "images": encode_view(_recolour_view(np.rot90(view, -turn_count), generator)),
        "heat_maps": _create_heat_maps(points) * (not is_turned),
        "neckline": np.array(NO_LABEL if is_turned else list(Neckline).index(garment.neckline)),
        "has_sleeves": np.array(NO_LABEL if is_turned else int(has_sleeves)),
        "turn_count": np.array(turn_count),
    }


def _sample_view(
    garment: LabelledGarment, is_close_up: bool, generator: np.random.Generator
) -> tuple[FloatArray, Points]:
    left_armpit, right_armpit = garment.points[ARMPITS]
    angle = generator.normal(np.pi / 2, TILT_RADIANS) - compute_angle(right_armpit - left_armpit)
    linear = (np.eye(2) + generator.normal(0, STRETCH, (2, 2))) @ rotate_vectors(np.eye(2), angle).T
    if is_close_up:
        frame = frame_close_up(garment.points @ linear.T)
    else:
        frame = frame_overview(4 * np.argwhere(garment.source[::4, ::4, 3] > 0.5)[:, ::-1] @ linear.T)
    zoom = generator.uniform(*ZOOM_RANGE)
    offset = zoom * frame[:, 2] + (1 - zoom) * INPUT_SIZE / 2 + generator.normal(0, SHIFT_PIXELS, 2)
    matrix = np.column_stack([zoom * frame[:, :2] @ linear, offset])
    return render_view(garment.source, matrix), transform_points(garment.points, matrix)


def _bend_view(view: FloatArray, points: Points, generator: np.random.Generator) -> tuple[FloatArray, Points]:
    """Displace the view smoothly, as a garment that is laid out carelessly."""
    knots = generator.normal(0, BEND_PIXELS, (BEND_GRID_SIZE, BEND_GRID_SIZE, 2)).astype(np.float32)
    shifts = cv2.resize(knots, (INPUT_SIZE, INPUT_SIZE), interpolation=cv2.INTER_CUBIC)
    point_shifts = sample_image(shifts, np.nan_to_num(points)[None], cv2.BORDER_REPLICATE)[0]
    return sample_image(view, PIXEL_GRID + shifts), points - point_shifts


def _recolour_view(view: FloatArray, generator: np.random.Generator) -> FloatArray:
    contrast = generator.uniform(*CONTRAST_RANGE)
    colour = view[..., generator.permutation(3)] * contrast + generator.normal((1 - contrast) / 2, BRIGHTNESS_DEVIATION)
    return np.dstack([np.clip(colour, 0, 1), view[..., 3]])


def _create_heat_maps(points: Points) -> FloatArray:
    """Return a distribution over the cells for each point, or zeros for a point that is missing or out of view."""
    is_visible = ((points >= 0) & (points < INPUT_SIZE)).all(axis=1)
    squared_distances = ((CELL_CENTRES - points[is_visible, None]) ** 2).sum(axis=2)
    densities = np.exp(-squared_distances / (2 * TARGET_SIGMA_PIXELS**2))
    heat_maps = np.zeros((len(points), len(CELL_CENTRES)), np.float32)
    heat_maps[is_visible] = densities / densities.sum(axis=1, keepdims=True)
    return heat_maps
