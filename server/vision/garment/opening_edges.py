"""Image evidence for the front edge of a neck or waist opening. `unit` is half of the chest width in pixels."""

import cv2
import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.creases import find_cheapest_path
from vision.garment.cutout import LUMINANCE_OFFSET, Cutout
from vision.garment.outline import smooth_sequence
from vision.geometry import compute_normals, interpolate_points
from vision.layer import Box
from vision.raster import blur_image, sample_image

HALF_STRENGTH_GRADIENT = 0.008
# Score bonus for an edge that is darker inside the opening, which lies in the shadow of the front.
SHADOW_WEIGHT = 0.3
SNAP_RANGE = 0.05
SNAP_SAMPLE_COUNT = 81
SNAP_DISTANCE_COST = 0.25
NECKBAND_WIDTHS = np.arange(0.055, 0.15, 0.008)
MIN_NECKBAND_SCORE_SHARE = 0.68
MIN_LABEL_CONTRAST = 0.3
MIN_LABEL_SIZE = (0.035, 0.1)
MAX_LABEL_SIZE = (0.22, 0.48)
MAX_LABEL_DEPTH = 0.36


def find_label(cutout: Cutout, centre: Points, unit: float) -> Box | None:
    """Return the box of a brand label near `centre`, the top of the opening: a patch unlike the fabric round it."""
    box = Box.from_points(centre + unit * np.array([[-0.33, -0.12], [0.33, MAX_LABEL_DEPTH]])).intersect(cutout.box)
    if box.is_empty:
        return None
    log_colour = np.log(cutout.colour[box.get_slices(cutout.box)] + LUMINANCE_OFFSET)
    contrast = np.abs(log_colour - np.median(log_colour, axis=(0, 1))).max(axis=2)
    is_distinct = ((contrast > MIN_LABEL_CONTRAST) & cutout.mask[box.get_slices(cutout.box)]).astype(np.uint8)
    kernel = np.ones([round(unit * size) for size in MIN_LABEL_SIZE], np.uint8)
    closed = cv2.morphologyEx(is_distinct, cv2.MORPH_CLOSE, np.ones((3, 3), np.uint8))
    _, _, stats, _ = cv2.connectedComponentsWithStats(cv2.morphologyEx(closed, cv2.MORPH_OPEN, kernel))
    for left, top, width, height, area in stats[1:].tolist():
        label = Box(box.left + left, box.top + top, box.left + left + width, box.top + top + height)
        is_compact = height < unit * MAX_LABEL_SIZE[0] and width < unit * MAX_LABEL_SIZE[1]
        if (
            is_compact
            and area > 0.65 * width * height
            and label.left < centre[0] < label.right
            and label.bottom < box.bottom
        ):
            return label
    return None


def compute_gradients(cutout: Cutout, label: Box | None) -> FloatArray:
    """Return the gradient of log luminance, (height, width, 2), compressed to 0..1 against the local texture."""
    luminance = blur_image(cutout.log_luminance, 1.5)
    gradient = np.dstack([cv2.Sobel(luminance, -1, *order, scale=1 / 8) * cutout.alpha for order in ((1, 0), (0, 1))])
    if label:
        gradient[max(label.top - 4, 0) : label.bottom + 3, max(label.left - 4, 0) : label.right + 4] *= 0.03
    magnitude = np.linalg.norm(gradient, axis=-1)
    return gradient / (magnitude + HALF_STRENGTH_GRADIENT + blur_image(magnitude, 20) / 2)[..., None]


def score_curves(curves: Points, gradients: FloatArray) -> FloatArray:
    """Return the mean edge strength along each of `curves`, (count, n, 2), weighted towards its weaker half."""
    strengths = _sample_strengths(curves, compute_normals(np.gradient(curves, axis=1)), gradients)
    halves = np.stack([half.mean(axis=1) for half in np.array_split(strengths, 2, axis=1)])
    return (halves.min(axis=0) + halves.mean(axis=0)) / 2


def move_inside_neckband(curve: Points, gradients: FloatArray, unit: float, min_bottom_y: float) -> Points:
    """Return the parallel edge inside `curve` if there is one: `curve` is then the seam of a neckband."""
    normals = compute_normals(np.gradient(curve, axis=0))
    curves = curve + unit * NECKBAND_WIDTHS[:, None, None] * normals
    scores = score_curves(curves, gradients) * (curves[..., 1].max(axis=1) >= min_bottom_y)
    has_neckband = scores.max() >= MIN_NECKBAND_SCORE_SHARE * score_curves(curve[None], gradients)[0]
    return curves[scores.argmax()] if has_neckband and scores.any() else curve


def snap_to_edges(curve: Points, gradients: FloatArray, unit: float) -> Points:
    """Move each point of `curve` along its normal onto the strongest continuous edge nearby."""
    curve = interpolate_points(np.linspace(0, 1, SNAP_SAMPLE_COUNT), np.linspace(0, 1, len(curve)), curve)
    normals = compute_normals(np.gradient(smooth_sequence(curve, 2), axis=0))[:, None]
    shares = np.linspace(-1, 1, 13)
    candidates = curve[:, None] + SNAP_RANGE * unit * shares[:, None] * normals
    path = find_cheapest_path(SNAP_DISTANCE_COST * shares**2 - _sample_strengths(candidates, normals, gradients))
    return curve + SNAP_RANGE * unit * smooth_sequence(shares[path], 2)[:, None] * normals[:, 0]


def _sample_strengths(points: Points, inward_normals: Points, gradients: FloatArray) -> FloatArray:
    responses = (sample_image(gradients, points) * inward_normals).sum(axis=-1)
    return np.abs(responses) - SHADOW_WEIGHT * responses
