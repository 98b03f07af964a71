"""Finds jacket tails and bags that were parsed as the lower garment. Distances are in pixels."""

import numpy as np

from vision.body.shape import OUTWARD_SIGNS, SIDES, BodyShape
from vision.layer import CANVAS_HEIGHT, CANVAS_WIDTH
from vision.raster import erode_mask

# An overhang ends in a step: within STEP_HEIGHT rows, the outline leaves the line of the thigh by MIN_STEP_WIDTH.
STEP_HEIGHT = 12
MIN_STEP_WIDTH = 9
# The line is fitted to this many rows below the step. Its slope is in outward columns per upward row.
THIGH_ROW_COUNT = 40
THIGH_SLOPE_RANGE = (-0.15, 0.15)
# A lower step, measured from the crotch, may be the hem of a skirt or of shorts.
MAX_STEP_DEPTH = 40
OUTLINE_TOLERANCE = 3
# In thigh radii, from the line of the thigh inwards.
TAIL_WIDTH = 1.4
TAIL_SHADOW_HEIGHT = 14


def select_overhangs(cloth: np.ndarray, silhouette: np.ndarray, shape: BodyShape) -> tuple[np.ndarray, np.ndarray]:
    """Return what lies above a step in the outline of `cloth`: outside the line of the thigh, and on the thigh."""
    interior = erode_mask(silhouette, OUTLINE_TOLERANCE)
    outside, inside = np.any([_select_side_overhang(cloth, interior, shape, side) for side in SIDES], axis=0)
    return outside, inside


def _select_side_overhang(cloth: np.ndarray, interior: np.ndarray, shape: BodyShape, side: int) -> np.ndarray:
    rows, outward_columns = np.arange(CANVAS_HEIGHT), OUTWARD_SIGNS[side] * np.arange(CANVAS_WIDTH)
    edge_columns = np.where(cloth, outward_columns, -CANVAS_WIDTH).argmax(axis=1)
    edges, is_visible = outward_columns[edge_columns], (cloth & ~interior)[rows, edge_columns]
    hip_y = round(shape.hip_centre[1])
    for step_y in range(round(shape.crotch[1]) + MAX_STEP_DEPTH, hip_y, -1):
        thigh_rows = rows[step_y : step_y + THIGH_ROW_COUNT]
        if not (is_visible[thigh_rows].all() and cloth[step_y - STEP_HEIGHT].any()):
            continue
        slope = np.clip(np.polyfit(-thigh_rows, edges[thigh_rows], 1)[0], *THIGH_SLOPE_RANGE)
        limits = edges[step_y] + slope * (step_y - np.maximum(rows, hip_y))
        if (edges - limits)[step_y - STEP_HEIGHT] > MIN_STEP_WIDTH:
            offsets, depths = outward_columns - limits[:, None], (rows - step_y)[:, None]
            is_on_thigh = (offsets > -TAIL_WIDTH * shape.legs[side].radii[0]) & (depths < TAIL_SHADOW_HEIGHT)
            return np.array([(offsets > 0) & (depths < 0), is_on_thigh & (rows >= hip_y)[:, None]])
    return np.zeros((2, *cloth.shape), bool)
