"""Replaces a trouser leg to which the cut-out has joined a piece of the background by the other leg, mirrored."""

import numpy as np

from vision.garment.outline import mirror_points
from vision.garment.parts import Tube
from vision.layer import Box, Layer

# Both limits have to be exceeded below the knee: a flare widens on both legs, and a leg can lie folded.
MAX_WIDTH_PER_OTHER_LEG = 1.3
MAX_WIDTH_PER_KNEE_WIDTH = 1.3


def replace_widened_leg(legs: tuple[Tube, ...]) -> tuple[Tube, ...]:
    """`legs` and the result are (left, right)."""
    widths = np.stack([_measure_lower_widths(leg) for leg in legs])
    is_widened = (widths > MAX_WIDTH_PER_OTHER_LEG * widths[::-1]) & (
        widths > MAX_WIDTH_PER_KNEE_WIDTH * np.minimum.accumulate(widths, axis=1)
    )
    left, right = legs
    fly_x = round(left.side_edges[1, 0, 0])
    match is_widened.any(axis=1).tolist():
        case [True, False]:
            return _mirror_leg(right, fly_x), right
        case [False, True]:
            return left, _mirror_leg(left, fly_x)
    return legs


def _measure_lower_widths(leg: Tube) -> np.ndarray:
    edges = leg.side_edges[:, leg.side_edges.shape[1] // 2 :]
    return np.linalg.norm(edges[1] - edges[0], axis=1)


def _mirror_leg(leg: Tube, axis_x: int) -> Tube:
    box, width = leg.layer.box, 2 * axis_x
    layer = Layer(leg.layer.pixels[:, ::-1].copy(), Box(width - box.right, box.top, width - box.left, box.bottom))
    return Tube(layer, mirror_points(leg.side_edges[::-1], width))
