"""Image evidence for the front edge of a neck or waist opening. `unit` is half of the chest width in pixels."""

from collections.abc import Callable

import cv2
import numpy as np
from scipy.ndimage import uniform_filter1d

from vision.arrays import FloatArray, Points
from vision.garment.creases import find_cheapest_path
from vision.garment.cutout import Cutout
from vision.garment.outline import smooth_sequence
from vision.geometry import EPSILON, compute_normals, interpolate_points
from vision.raster import blur_image, sample_image

HALF_STRENGTH_GRADIENT = 0.008
# Score bonus for an edge that is darker inside the opening, which lies in the shadow of the front.
SHADOW_WEIGHT = 0.3
SECTION_POINT_COUNT = 5
SNAP_SMOOTHING_SAMPLES = 6
SNAP_RANGE = 0.05
SNAP_SAMPLE_COUNT = 81
SNAP_DISTANCE_COST = 0.25
# The cut lies this far inside the front, so that no pixel of the lining remains on it.
EDGE_CLEARANCE_PIXELS = 1.5
TIP_SAMPLE_COUNT = 7
MAX_TIP_EXTENSION = 2.0
MIN_TIP_SCORE_SHARE = 0.75
NECKBAND_WIDTHS = np.arange(0.06, 0.17, 0.008)
MIN_NECKBAND_SCORE_SHARE = 0.45
MIN_NECKBAND_SCORE = 0.25


def compute_gradients(cutout: Cutout) -> FloatArray:
    """Return the gradient of log luminance, (height, width, 2), compressed to 0..1 against the local texture."""
    luminance = blur_image(cutout.log_luminance, 1.5)
    gradient = np.dstack([cv2.Sobel(luminance, -1, *order, scale=1 / 8) * cutout.alpha for order in ((1, 0), (0, 1))])
    magnitude = np.linalg.norm(gradient, axis=-1)
    return gradient / (magnitude + HALF_STRENGTH_GRADIENT + blur_image(magnitude, 20) / 2)[..., None]


def score_curves(curves: Points, gradients: FloatArray) -> FloatArray:
    """Return the mean edge strength along each of `curves`, (count, n, 2), weighted towards its weaker half."""
    strengths = _sample_strengths(curves, compute_normals(np.gradient(curves, axis=1)), gradients)
    halves = np.stack([half.mean(axis=1) for half in np.array_split(strengths, 2, axis=1)])
    return (halves.min(axis=0) + halves.mean(axis=0)) / 2


def score_neck_curves(curves: Points, gradients: FloatArray) -> FloatArray:
    """Like `score_curves`, but an edge has to keep its polarity over a section, which that of a pattern does not."""
    tangents = np.gradient(curves, axis=1)
    responses = (sample_image(gradients, curves) * compute_normals(tangents)).sum(axis=-1)
    strengths = np.abs(uniform_filter1d(responses, SECTION_POINT_COUNT, axis=1)) - SHADOW_WEIGHT * responses
    # Steep sections count by their length, or a stripe would pass for the bottom of a square neckline.
    lengths = np.hypot(tangents[..., 0], tangents[..., 1])
    starts = [0, curves.shape[1] // 2]
    halves = np.add.reduceat(strengths * lengths, starts, axis=1) / np.add.reduceat(lengths, starts, axis=1)
    return (halves.min(axis=1) + halves.mean(axis=1)) / 2


def find_parallel_edge(curve: Points, unit: float, score_candidates: Callable[[Points], FloatArray]) -> Points | None:
    """Return the other edge of a neckband, if there is one: inside `curve`, or outside it for a negative `unit`."""
    normals = compute_normals(np.gradient(curve, axis=0))
    # The band looks narrower or wider at the sides of the neck.
    offsets = np.stack([normals * (share, 1) for share in (0.6, 0.8, 1, 1.2)])
    curves = curve + unit * np.concatenate([width * offsets for width in NECKBAND_WIDTHS])
    scores = score_candidates(curves)
    min_score = max(MIN_NECKBAND_SCORE_SHARE * score_candidates(curve[None])[0], MIN_NECKBAND_SCORE)
    return curves[scores.argmax()] if scores.max() >= min_score else None


def snap_to_edges(curve: Points, gradients: FloatArray, unit: float) -> Points:
    """Move each point of `curve` along its normal onto the strongest continuous edge nearby."""
    curve = interpolate_points(np.linspace(0, 1, SNAP_SAMPLE_COUNT), np.linspace(0, 1, len(curve)), curve)
    normals = compute_normals(np.gradient(smooth_sequence(curve, 2), axis=0))[:, None]
    shares = np.linspace(-1, 1, 13)
    candidates = curve[:, None] + SNAP_RANGE * unit * shares[:, None] * normals
    path = find_cheapest_path(SNAP_DISTANCE_COST * shares**2 - _sample_strengths(candidates, normals, gradients))
    shifts = SNAP_RANGE * unit * smooth_sequence(shares[path], SNAP_SMOOTHING_SAMPLES) - EDGE_CLEARANCE_PIXELS
    return smooth_sequence(curve + shifts[:, None] * normals[:, 0], 1)


def sharpen_tip(curve: Points, gradients: FloatArray) -> Points:
    """Continue the sides of a snapped V until they meet, unless the photo shows that its tip is round."""
    middle = len(curve) // 2
    starts = curve[[middle - TIP_SAMPLE_COUNT, middle + TIP_SAMPLE_COUNT]]
    directions = starts - curve[[middle - 2 * TIP_SAMPLE_COUNT, middle + 2 * TIP_SAMPLE_COUNT]]
    step = np.diff(starts[:, 0])[0] / max(-np.diff(directions[:, 0])[0], EPSILON)
    tip = (starts + min(step, MAX_TIP_EXTENSION) * directions).mean(axis=0)
    indices = np.arange(-TIP_SAMPLE_COUNT, TIP_SAMPLE_COUNT + 1)
    pointed = curve.copy()
    pointed[middle + indices] = interpolate_points(
        indices, indices[::TIP_SAMPLE_COUNT], np.insert(starts, 1, tip, axis=0)
    )
    round_score, pointed_score = score_curves(np.stack([curve, pointed])[:, middle + indices], gradients)
    return pointed if pointed_score > MIN_TIP_SCORE_SHARE * round_score else curve


def _sample_strengths(points: Points, inward_normals: Points, gradients: FloatArray) -> FloatArray:
    responses = (sample_image(gradients, points) * inward_normals).sum(axis=-1)
    return np.abs(responses) - SHADOW_WEIGHT * responses
