"""Renders a point cloud as a single shoe or as a pair, with exact labels."""

from collections.abc import Sequence

import cv2
import numpy as np

from training.shoes.arrangements import sample_poses
from training.shoes.labels import CUTOUT_SIZE, LabelledShoe
from training.shoes.materials import recolour_points, sample_noise, shade_points
from training.shoes.point_cloud import POINT_SPACING, PointCloud
from vision.arrays import FloatArray
from vision.garment.shoe_network import ShoeStyle, ShoeView
from vision.geometry import normalize_vectors
from vision.raster import blur_image, smoothstep

MAX_PIXELS_PER_LENGTH = 1.1 / POINT_SPACING
# A point that faces away from the camera by more than this is not drawn.
MAX_NORMAL_Z = 0.35
# The key of a pixel is its depth in these units, times INDEX_RANGE, plus the index of its point.
DEPTH_UNIT = 0.002
INDEX_RANGE = 2**19
EMPTY_KEY = np.iinfo(np.int32).max
# A pixel this far behind most of its neighbours is a gap between the points of a nearer surface.
MIN_GAP_DEPTH = 0.03
# Components of the line of sight along a shoe's axes.
MIN_SIDE_COMPONENT = 0.4
MAX_SIDE_DOWNWARD_COMPONENT = 0.72
MAX_UPWARD_COMPONENT = 0.4
MAX_FORWARD_COMPONENT = 0.8
# The better shoe of a pair is the more visible one. Within this share, either will do.
VISIBILITY_TOLERANCE = 0.05


def render_scene(cloud: PointCloud, generator: np.random.Generator) -> LabelledShoe:
    points = _reshape_points(cloud, generator)
    poses = sample_poses(points[::40], generator)
    point_indices = [np.flatnonzero(cloud.normals @ rotation[2] < MAX_NORMAL_Z) for rotation, _ in poses]
    posed = [
        rotation @ points.take(indices, axis=0).T + offset[:, None]
        for (rotation, offset), indices in zip(poses, point_indices, strict=True)
    ]
    shoe_keys = _rasterize_points(posed, generator.uniform(2.2, 7))
    keys = shoe_keys.min(axis=0)
    is_visible = keys < EMPTY_KEY
    is_shoe = (shoe_keys == keys) & is_visible
    visible_indices = keys[is_visible] % INDEX_RANGE
    indices = np.concatenate(point_indices)[visible_indices]
    normals = cloud.normals.take(indices, axis=0)
    normals = np.where(is_shoe[0][is_visible, None], normals @ poses[0][0].T, normals @ poses[-1][0].T)
    # Creases break up the highlights, which must not be taken for a second shoe.
    creases = [sample_noise(keys.shape, generator.integers(4, 22), generator)[is_visible] for _ in range(3)]
    normals = normalize_vectors(normals + generator.uniform(0, 0.25) * np.column_stack(creases))
    depths = np.where(is_visible, keys // INDEX_RANGE * DEPTH_UNIT, 0).astype(np.float32)
    occlusions = (depths - cv2.blur(depths, (15, 15)) / (cv2.blur(is_visible * np.float32(1), (15, 15)) + 1e-6))[
        is_visible
    ]
    is_lining = cloud.is_lining[indices]
    colours = recolour_points(cloud.colours.take(indices, axis=0), cloud.points[indices], is_lining, generator)
    pixels, lining = np.zeros((*keys.shape, 4), np.float32), np.zeros(keys.shape, np.float32)
    pixels[is_visible] = np.column_stack([shade_points(colours, normals, occlusions, generator), np.ones(len(colours))])
    lining[is_visible] = is_lining

    is_usable = np.array([_is_usable(rotation) for rotation, _ in poses])
    scores = is_shoe.sum(axis=(1, 2)) / (shoe_keys < EMPTY_KEY).sum(axis=(1, 2)) + 0.3 * is_usable
    best, other = np.argsort(-scores - generator.uniform(0, 0.001, len(poses)))[[0, -1]]
    has_alternative = best != other and scores[other] > scores[best] - VISIBILITY_TOLERANCE
    sigma = generator.uniform(0.35, 0.65)
    pixels = blur_image(pixels, sigma)
    masks = np.dstack([is_shoe[best], cv2.medianBlur(lining, 3), is_shoe[other] & has_alternative])
    masks = blur_image(masks, sigma) / np.maximum(pixels[..., 3:], 0.01)
    rotation = poses[best][0]
    direction = normalize_vectors(rotation[:2] @ (0, 1, -0.15))
    style = cloud.style if is_usable[best] else ShoeStyle.UNUSABLE
    return LabelledShoe(pixels, masks.clip(0, 1), direction, style, _classify_view(rotation, cloud), is_product=True)


def _reshape_points(cloud: PointCloud, generator: np.random.Generator) -> FloatArray:
    """Vary the width, the height, the toe and a boot's shaft, and move the middle of the sole to the origin."""
    x, y, z = cloud.points.T
    x = x * generator.uniform(0.85, 1.1) * (1 - generator.uniform(-0.1, 0.35) * smoothstep(0.7, 1, y))
    if cloud.style == ShoeStyle.BOOT:
        z = z + generator.uniform(-0.3, 0.7) * np.maximum(z - 0.4, 0)
    return np.column_stack([x, y - 0.5, z * generator.uniform(0.85, 1.12)]).astype(np.float32)


def _rasterize_points(shoes: Sequence[FloatArray], camera_distance: float) -> np.ndarray:
    """Return an image of keys for each of the `shoes`, (3, n). The indices run through all shoes."""
    x, y, z = np.hstack(shoes)
    x, y = (each / (1 + z / camera_distance) for each in (x, y))
    x, y, z = (each - each.min() for each in (x, y, z))
    scale = min((CUTOUT_SIZE - 6) / max(x.max(), y.max()), MAX_PIXELS_PER_LENGTH)
    columns, rows = (2 + scale * x).astype(int), (2 + scale * y).astype(int)
    keys = np.full((len(shoes), rows.max() + 4, columns.max() + 4), EMPTY_KEY, np.int32)
    shoe_indices = np.repeat(np.arange(len(shoes)), [shoe.shape[1] for shoe in shoes])
    point_keys = (z / DEPTH_UNIT).astype(np.int32) * INDEX_RANGE + np.arange(len(z), dtype=np.int32)
    np.minimum.at(keys.ravel(), (shoe_indices * keys.shape[1] + rows) * keys.shape[2] + columns, point_keys)
    return np.array([_fill_gaps(each.astype(float)) for each in keys]).astype(np.int32)


def _fill_gaps(keys: np.ndarray) -> np.ndarray:
    kernel = np.ones((3, 3), np.uint8)
    nearest = cv2.erode(keys, kernel)
    is_gap = keys > cv2.dilate(nearest, kernel) + MIN_GAP_DEPTH / DEPTH_UNIT * INDEX_RANGE
    return np.where(is_gap, nearest, keys)


def _is_usable(rotation: FloatArray) -> bool:
    """A shoe that shows mostly its sole or its back cannot be fitted."""
    return bool(rotation[2, 2] < MAX_UPWARD_COMPONENT and rotation[2, 1] < MAX_FORWARD_COMPONENT)


def _classify_view(rotation: FloatArray, cloud: PointCloud) -> ShoeView:
    """A top view would draw a high heel flat, so a tall shoe is a side view from higher up."""
    max_downward = MAX_SIDE_DOWNWARD_COMPONENT + 0.25 * np.clip(cloud.points[::40, 2].max() - 0.4, 0, 0.4)
    is_side = abs(rotation[2, 0]) > MIN_SIDE_COMPONENT and -rotation[2, 2] < max_downward
    return ShoeView.SIDE if is_side else ShoeView.TOP
