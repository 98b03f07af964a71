"""The junction of a leg and the shoe that is drawn over it."""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray
from vision.body.shape import LIMB_POSITIONS, Limb
from vision.geometry import compute_distance


def measure_leg_on_rows(leg: Limb, rows: FloatArray | float) -> tuple[FloatArray, FloatArray]:
    """Return the x of the leg's centre line and its radius on `rows`. Both are constant below the ankle."""
    columns, leg_rows = leg.compute_centres(LIMB_POSITIONS).T
    leg_rows = np.maximum.accumulate(leg_rows)
    return np.asarray(np.interp(rows, leg_rows, columns)), np.asarray(np.interp(rows, leg_rows, leg.radii))


def extend_leg(leg: Limb, ankle_y: float) -> Limb:
    """Lengthen the shin to reach `ankle_y`, as when a person photographed in high heels tries flat shoes."""
    hip, knee, ankle = leg.joints
    stretch = max(ankle_y - ankle[1], 0) / compute_distance(knee, ankle)
    return replace(leg, joints=np.array([hip, knee, ankle + stretch * (ankle - knee)]))
