"""Traces the sides of a skirt or a trouser leg, and cuts it out between them."""

import numpy as np
from scipy.ndimage import median_filter

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.cutout import Cutout
from vision.garment.outline import (
    fill_between,
    find_row_extents,
    sample_polyline,
    smooth_sequence,
    trace_contour,
)
from vision.garment.parts import Tube
from vision.garment.side_trim import trim_edge
from vision.garment.waistband import WAIST_CORNER_DIRECTIONS
from vision.geometry import compute_normals, normalize_vectors
from vision.layer import Layer
from vision.raster import blur_image, dilate_mask, open_mask, smoothstep

EDGE_FRACTIONS = np.linspace(0, 1, 48)
# Shares of the length between which a leg points towards its hem.
LOWER_LEG_SHARES = (0.55, 0.8)
BENT_LOWER_LEG_SHARES = (0.75, 0.9)
# A centre line that leans further inwards follows the slanted hem of very short shorts.
MAX_INWARD_SINE = 0.2
SEAM_OVERLAP_PIXELS = 3
# Below the crotch, the overlap at the fly fades out over this distance.
OVERLAP_RAMP_PIXELS = 40
CROTCH_RAMP_SHARE = 0.08
# Whatever is narrower is a drawstring, a tag or a piece of the background.
TAG_RADIUS_PIXELS = 12
NICK_SAMPLE_COUNT = 7
EDGE_SMOOTHING_SAMPLES = 1.2


def create_skirt_tube(cutout: Cutout) -> Tube:
    region = _remove_tags(cutout.mask)
    axis = _measure_axis(region, LOWER_LEG_SHARES)
    side_edges = _trace_sides(region, axis)
    return _extract_tube(cutout, region, side_edges, axis, np.full(side_edges.shape[:2], SEAM_OVERLAP_PIXELS))


def create_leg_tube(cutout: Cutout, region: np.ndarray, side: int, crotch_y: float, is_bent: bool) -> Tube:
    """The inseam is trimmed, because a cut-out often keeps the shadow between the legs."""
    region = _remove_tags(region)
    axis = _measure_axis(region, BENT_LOWER_LEG_SHARES if is_bent else LOWER_LEG_SHARES)
    if not is_bent and -OUTWARD_SIGNS[side] * axis[0] > MAX_INWARD_SINE:
        axis = np.array([0.0, 1.0])
    side_edges = _trace_sides(region, axis)
    is_inseam = side_edges[1 - side, :, 1] > crotch_y
    if np.count_nonzero(is_inseam) > 1:
        inseam, outseam = side_edges[1 - side, is_inseam], side_edges[side, is_inseam]
        side_edges[1 - side, is_inseam] = trim_edge(cutout, inseam, outseam, CROTCH_RAMP_SHARE)
    # The inseam has no margin, which would be fabric where the legs touch and transparent where they part.
    margins = np.full(side_edges.shape[:2], float(SEAM_OVERLAP_PIXELS))
    margins[1 - side] *= smoothstep(crotch_y + OVERLAP_RAMP_PIXELS, crotch_y, side_edges[1 - side, :, 1])
    return _extract_tube(cutout, region, side_edges, axis, margins)


def _remove_tags(region: np.ndarray) -> np.ndarray:
    fabric = open_mask(region, TAG_RADIUS_PIXELS)
    if not fabric.any():
        detail = f"no part of the leg or skirt is wider than twice TAG_RADIUS_PIXELS={TAG_RADIUS_PIXELS}"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)
    return region & dilate_mask(fabric, TAG_RADIUS_PIXELS / 3)


def _measure_axis(region: np.ndarray, shares: tuple[float, float]) -> Points:
    """Return the direction of the centre line of `region` between two `shares` of its height."""
    rows, centres = np.flatnonzero(region.any(axis=1)), find_row_extents(region).mean(axis=1)
    upper_row, lower_row = (int(rows[0] + share * (rows[-1] - rows[0])) for share in shares)
    return normalize_vectors(np.array([centres[lower_row] - centres[upper_row], lower_row - upper_row]))


def _trace_sides(region: np.ndarray, axis: Points) -> Points:
    """Return the two sides between the four corners of `region`. `axis` points towards its hem."""
    contour = trace_contour(region)
    rightward = compute_normals(axis)
    contour = np.roll(contour, -np.argmax(contour @ WAIST_CORNER_DIRECTIONS[0]), axis=0)
    left_hem, right_hem, right_waist = (
        int(np.argmax(contour @ direction))
        for direction in (axis - rightward, axis + rightward, WAIST_CORNER_DIRECTIONS[1])
    )
    edges = (contour[: left_hem + 1], contour[right_hem : max(right_waist or len(contour), right_hem) + 1][::-1])
    return np.stack([_smooth_edge(edge) for edge in edges])


def _smooth_edge(edge: Points) -> Points:
    """Resample `edge` without its nicks and bumps."""
    points = median_filter(sample_polyline(edge, EDGE_FRACTIONS), (NICK_SAMPLE_COUNT, 1), mode="nearest")
    return smooth_sequence(sample_polyline(points, EDGE_FRACTIONS), EDGE_SMOOTHING_SAMPLES)


def _extract_tube(cutout: Cutout, region: np.ndarray, side_edges: Points, axis: Points, margins: FloatArray) -> Tube:
    """`side_edges` form the sides, and the photo's outline the waist and the hem. `axis` points towards the hem.

    `margins`, (2, n), is how many pixels of fabric are kept beyond each point of `side_edges`.
    """
    shape = cutout.alpha.shape
    band = np.hstack([side_edges[:, :1] - (0, shape[0]), side_edges, side_edges[:, -1:] + shape[0] * axis])
    band[..., 0] += np.pad(margins, [(0, 0), (1, 1)], "edge") * np.array(OUTWARD_SIGNS)[:, None]
    extent = dilate_mask(region, SEAM_OVERLAP_PIXELS) * fill_between(band, shape)
    alpha = np.maximum(cutout.alpha * blur_image(extent, 1), fill_between(side_edges[:, 2:-2], shape))
    return Tube(Layer.from_colour(cutout.colour, alpha, cutout.box).trim_margins(), side_edges)
