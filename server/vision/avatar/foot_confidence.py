"""Decides whether a photographed foot can stand without the old clothes. Lengths are in torso lengths."""

from dataclasses import dataclass

import cv2
import numpy as np

from vision.arrays import Points
from vision.avatar.figure import Figure
from vision.avatar.landmarks import Joint
from vision.avatar.regions import Region
from vision.garment.outline import smooth_sequence, trace_contour
from vision.geometry import compute_normals
from vision.raster import dilate_mask, sample_image

# In squared torso lengths, below the ankle.
MIN_VISIBLE_AREA = 0.012
MAX_VISIBLE_AREA = 0.14
MIN_ANKLE_VISIBILITY = 0.5
MAX_HEM_CONTACT_SHARE = 0.3
# Colours are compared this far inside and outside the outline.
EDGE_REACH_PIXELS = 3
MIN_EDGE_CONTRAST = 3.0  # in CIELAB
# A foot with less of its outline on the backdrop was divided from its neighbour by estimate, and must be nearly convex.
MIN_BACKDROP_SHARE = 0.9
MIN_DIVIDED_SOLIDITY = 0.88


@dataclass(frozen=True)
class _FootMeasures:
    height: float  # from the opening to the sole
    width: float
    opening_width: float
    toe_distance: float  # of the toe landmark outside the outline
    solidity: float
    backdrop_share: float  # of the outline below the opening
    # Shares of the outline below the opening: that borders on no occluder, and that follows an edge of the photo
    # or the other foot.
    free_share: float
    edge_share: float


INTACT_RANGES = {
    "height": (0.14, 1.0),
    "width": (0.14, 0.6),
    "opening_width": (0.07, 0.28),
    "toe_distance": (0.0, 0.09),
    "solidity": (0.7, 1.0),
    "free_share": (0.88, 1.0),
    "edge_share": (0.7, 1.0),
}
FRAGMENT_RANGES = {
    "height": (0.11, 0.7),
    "width": (0.12, 0.55),
    "opening_width": (0.05, 0.4),
    "toe_distance": (0.0, 0.09),
    "solidity": (0.7, 1.0),
    "free_share": (0.8, 1.0),
    "edge_share": (0.6, 1.0),
}


def is_foot_hidden(figure: Figure, label_map: np.ndarray, mask: np.ndarray, side: int) -> bool:
    """Return whether `mask` is too small for a foot, or is itself part of a floor-length hem."""
    landmarks = figure.landmarks
    foot = mask & (figure.levels > figure.convert_to_level(landmarks.get_pair(Joint.ANKLE)[side, 1]))
    if landmarks.get_visibility(Joint.ANKLE).max() < MIN_ANKLE_VISIBILITY:
        return True
    if not MIN_VISIBLE_AREA < foot.sum() / landmarks.torso_length**2 < MAX_VISIBLE_AREA:
        return True
    surround = dilate_mask(foot, EDGE_REACH_PIXELS) & ~foot
    return bool((label_map[surround] == Region.LOWER).mean() > MAX_HEM_CONTACT_SHARE)


def is_foot_intact(figure: Figure, mask: np.ndarray, occluders: np.ndarray, opening: Points, toe: Points) -> bool:
    """Return whether `mask` has the shape of one whole foot below `opening`."""
    measures = _measure_foot(figure, mask, occluders, opening, toe)
    return _is_within_ranges(measures, INTACT_RANGES)


def is_foot_fragment(
    figure: Figure, label_map: np.ndarray, mask: np.ndarray, occluders: np.ndarray, opening: Points, toe: Points
) -> bool:
    """Return whether `mask` is the front of one foot, of which only the lower garment hides the rest."""
    measures = _measure_foot(figure, mask, occluders & (label_map != Region.LOWER), opening, toe)
    return _is_within_ranges(measures, FRAGMENT_RANGES)


def _is_within_ranges(measures: _FootMeasures, ranges: dict[str, tuple[float, float]]) -> bool:
    if measures.backdrop_share < MIN_BACKDROP_SHARE and measures.solidity < MIN_DIVIDED_SOLIDITY:
        return False
    return all(low <= getattr(measures, name) <= high for name, (low, high) in ranges.items())


def _measure_foot(
    figure: Figure, mask: np.ndarray, occluders: np.ndarray, opening: Points, toe: Points
) -> _FootMeasures:
    torso_length, top = figure.landmarks.torso_length, opening[0, 1]
    contour = trace_contour(mask & (np.arange(len(mask)) >= top)[:, None]).astype(np.float32)
    width, height = np.ptp(contour, axis=0)
    is_low = contour[:, 1] >= top + height / 4
    inward = EDGE_REACH_PIXELS * compute_normals(np.gradient(smooth_sequence(contour, 2), axis=0))
    inside, outside = (contour + inward)[None, is_low], (contour - inward)[None, is_low]
    contrasts = np.linalg.norm(sample_image(figure.lab_image, inside) - sample_image(figure.lab_image, outside), axis=2)
    is_on_person, is_occluded = (
        sample_image(each.view(np.uint8), outside) > 0 for each in (figure.silhouette, occluders)
    )
    return _FootMeasures(
        height=height / torso_length,
        width=width / torso_length,
        opening_width=float(np.ptp(opening[:, 0])) / torso_length,
        toe_distance=max(-cv2.pointPolygonTest(contour, toe.tolist(), True), 0) / torso_length,
        solidity=cv2.contourArea(contour) / max(cv2.contourArea(cv2.convexHull(contour)), 1),
        backdrop_share=1 - float(is_on_person.mean()),
        free_share=1 - float(is_occluded.mean()),
        edge_share=float(((contrasts > MIN_EDGE_CONTRAST) | is_on_person & ~is_occluded).mean()),
    )
