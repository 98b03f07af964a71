"""Builds the mesh that takes a bodice's front from its photo to the body. Lengths are in torso lengths."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import BodyShape
from vision.garment.parts import Bodice
from vision.raster import smoothstep
from vision.warp.fit import OUTWARD, compute_level_y, drape_edges
from vision.warp.mesh import Mesh
from vision.warp.tube import (
    COLUMN_OFFSETS,
    compute_cylinder_gains,
    compute_sag,
    compute_wrap_offsets,
    extend_mesh,
    span_edges,
)

COLLAR_ROW_COUNT = 4
YOKE_ROW_COUNT = 8
# Fabric rests on the shoulders, so it keeps only this share of its ease there.
SHOULDER_EASE_SHARE = 0.5
MAX_COLLAR_HEIGHT = 0.105
MAX_ARMHOLE_DROP = 0.05
MAX_ARMHOLE_RISE = 0.05
SLEEVE_SEAM_TIP_SHARE = 0.75
# The chest continues this far behind the arm.
ARMHOLE_EASE = 0.012
# The front of a neckline is at most this far above the sternal notch.
MAX_NECKLINE_RISE = 0.015
MAX_NECKLINE_PULL = 0.045
# Range of the ratio of horizontal to vertical scale that is left to the wrap round the body.
MIN_PREFERRED_WRAP = 0.85
MAX_PREFERRED_WRAP = 1.1
# Range of the chest's vertical scale, per mean vertical scale.
MIN_CHEST_SCALE = 0.84
MAX_CHEST_SCALE = 1.25
TOP_STIFFNESS = 0.6
SKIRT_STIFFNESS = 0.8
MIN_SKIRT_LEVEL = 1.4
HEM_SAG = 0.11


@dataclass(frozen=True)
class TorsoFit:
    mesh: Mesh
    shoulder_points: Points  # (2, 2)
    armpits: Points  # (2, 2)
    neck_points: Points  # (2, 2)
    hem_y: float
    horizontal_scale: float

    @property
    def side_end_y(self) -> float:
        """The last row on which the outline is still the side of the garment, not the curve of its hem."""
        return self.hem_y - 0.12 * float(np.ptp(self.armpits[:, 0]))


def fit_torso(bodice: Bodice, shape: BodyShape, ease: float) -> TorsoFit:
    """`ease` is the distance between body and fabric in pixels."""
    neck_y = shape.neck_points[:, 1].mean() - SHOULDER_EASE_SHARE * ease
    hem_y = compute_level_y(shape, bodice.hem_level)
    chest_edges = shape.compute_edges(shape.armpits[:, 1].mean() + MAX_ARMHOLE_DROP * shape.torso_length)
    horizontal_scale = float(np.ptp(chest_edges) + 2 * (ease + ARMHOLE_EASE * shape.torso_length)) / bodice.chest_width
    length_scale = (hem_y - neck_y) / (bodice.hem_y - bodice.neck_y)
    # The chest takes more or less than its share of the length, so that a print there keeps its proportions.
    scale = np.clip(length_scale, horizontal_scale / MAX_PREFERRED_WRAP, horizontal_scale / MIN_PREFERRED_WRAP)
    scale = float(np.clip(scale, MIN_CHEST_SCALE * length_scale, MAX_CHEST_SCALE * length_scale))
    source_offsets = compute_wrap_offsets(horizontal_scale / scale)

    body_source = span_edges(bodice.side_edges, source_offsets)
    depths = bodice.side_edges[0, :, 1] - bodice.neck_y
    rows = neck_y + depths * (scale + (length_scale - scale) * (depths / depths[-1]) ** 2.5)
    highest_armpit_y = shape.armpits[:, 1].min() - MAX_ARMHOLE_RISE * shape.torso_length
    rows += max(highest_armpit_y - rows[0], 0) * np.linspace(1, 0, len(rows)) ** 2
    body_target = _fit_body_rows(bodice, shape, rows, ease)
    shoulder_source, shoulder_target, neck_points = _fit_shoulder_row(bodice, shape, source_offsets, ease)
    yoke_shares = np.linspace(0, 1, YOKE_ROW_COUNT, endpoint=False)[:, None, None]
    collar_source, collar_target = _fit_collar_rows(bodice, shape, shoulder_source, shoulder_target, scale)
    source = np.vstack([collar_source, shoulder_source + yoke_shares * (body_source[0] - shoulder_source), body_source])
    target = np.vstack([collar_target, shoulder_target + yoke_shares * (body_target[0] - shoulder_target), body_target])
    target[..., 1] += _compute_neckline_pull(bodice, shape, source, neck_y, scale)

    armpit_row = COLLAR_ROW_COUNT + YOKE_ROW_COUNT
    roundness = smoothstep(COLLAR_ROW_COUNT + 1, armpit_row, np.arange(len(source)))
    mesh = Mesh(source, target, compute_cylinder_gains(roundness[:, None] * COLUMN_OFFSETS))
    mesh = extend_mesh(extend_mesh(mesh, scale, axis=0), horizontal_scale / 2, axis=1)
    return TorsoFit(mesh, shoulder_target[[0, -1]], body_target[0, [0, -1]], neck_points, hem_y, horizontal_scale)


def _fit_body_rows(bodice: Bodice, shape: BodyShape, rows: FloatArray, ease: float) -> Points:
    """Return the target grid from the armpits to the hem. `rows` is the y of each row's centre."""
    lowest_armpits = shape.armpits[:, 1] + MAX_ARMHOLE_DROP * shape.torso_length
    armpit_shifts = np.clip(rows[0], shape.armpits[:, 1] if bodice.sleeves else 0, lowest_armpits) - rows[0]
    shifts = armpit_shifts * smoothstep(rows[0] + 0.6 * shape.torso_length, rows[0], rows)[:, None]
    side_rows = rows[:, None] + shifts
    armhole_ease = ARMHOLE_EASE * shape.torso_length if bodice.sleeves else 0
    eases = ease + armhole_ease * smoothstep(rows[0] + 0.2 * shape.torso_length, rows[0], rows)
    body_edges = np.diagonal(shape.compute_edges(side_rows), axis1=1, axis2=2) + eases[:, None] * OUTWARD

    source_widths = bodice.side_edges[1, :, 0] - bodice.side_edges[0, :, 0]
    scales = (body_edges[:, 1] - body_edges[:, 0]) / source_widths
    chest_scale, hip_scale = scales[:3].mean(), np.interp(shape.hip_centre[1], rows, scales)
    has_skirt = bodice.hem_level >= MIN_SKIRT_LEVEL
    lower_scale = hip_scale if has_skirt else chest_scale
    row_scales = np.interp(rows, [rows[0], shape.hip_centre[1]], [chest_scale, max(lower_scale, 0.85 * chest_scale)])
    columns = drape_edges(body_edges, source_widths * row_scales, SKIRT_STIFFNESS if has_skirt else TOP_STIFFNESS)

    edges = np.stack([np.column_stack([side_columns, rows]) for side_columns in columns.T])
    target = span_edges(edges, COLUMN_OFFSETS) + compute_sag(edges, HEM_SAG * np.linspace(0, 1, len(rows)) ** 2)
    target[..., 1] += shifts[:, (COLUMN_OFFSETS > 0).astype(int)] * COLUMN_OFFSETS**4
    return target


def _fit_shoulder_row(
    bodice: Bodice, shape: BodyShape, source_offsets: FloatArray, ease: float
) -> tuple[Points, Points, Points]:
    """Return the source and target of the row that rests on the shoulders, and the target neck points."""
    source_knots = np.array([bodice.shoulder_points[0], *bodice.neck_points, bodice.shoulder_points[1]])
    source_columns = np.interp(source_offsets, [-1, 1], bodice.shoulder_points[:, 0])
    source = np.column_stack([source_columns, np.interp(source_columns, *source_knots.T)])

    # The seam that is cut straight above the armpit lies between the body's armpit and the tip of its shoulder.
    tip_share = SLEEVE_SEAM_TIP_SHARE if bodice.sleeves else 0.15
    shoulder_columns = tip_share * shape.shoulder_tips[:, 0] + (1 - tip_share) * shape.armpits[:, 0]
    neck_half_width = np.ptp(shape.neck_points[:, 0]) / 2
    opening_share = np.ptp(bodice.neck_points[:, 0]) / np.ptp(bodice.shoulder_points[:, 0])
    opening_half_width = opening_share * np.ptp(shoulder_columns) / 2
    # An opening that is about as wide as the neck lies against it.
    gap = max(opening_half_width - neck_half_width, 0) * smoothstep(0.4, 0.55, opening_share)
    neck_columns = shape.neck_points[:, 0] + gap * OUTWARD
    target_knots = [shoulder_columns[0], *neck_columns, shoulder_columns[1]]
    target_columns = np.interp(source_columns, source_knots[:, 0], target_knots)

    outline = np.vstack([shape.shoulder_lines[0, ::-1], shape.shoulder_lines[1]]) - (0, SHOULDER_EASE_SHARE * ease)
    target = np.column_stack([target_columns, np.interp(target_columns, *outline.T)])
    return source, target, np.column_stack([neck_columns, np.interp(neck_columns, *outline.T)])


def _fit_collar_rows(
    bodice: Bodice, shape: BodyShape, shoulder_source: Points, shoulder_target: Points, scale: float
) -> tuple[Points, Points]:
    """Return the rows above the shoulders. A hood that is spread out in the photo is folded down behind the neck."""
    top = min(bodice.front.box.top, bodice.back_collar.box.top)
    heights = max(bodice.neck_y - top, 1) * np.linspace(1, 0, COLLAR_ROW_COUNT, endpoint=False) ** 1.5
    max_height = MAX_COLLAR_HEIGHT * shape.torso_length
    target_heights = max_height * np.tanh(heights * scale / max_height)
    upward = np.array([0, -1])
    return shoulder_source + heights[:, None, None] * upward, shoulder_target + target_heights[:, None, None] * upward


def _compute_neckline_pull(bodice: Bodice, shape: BodyShape, source: Points, neck_y: float, scale: float) -> FloatArray:
    """Return how far the neck pushes each vertex down: a neckline is shallower when the garment lies flat."""
    depth = bodice.neckline_bottom[1] - bodice.neck_y
    highest_y = shape.sternal_notch[1] - MAX_NECKLINE_RISE * shape.torso_length
    pull = np.clip(highest_y - neck_y - depth * scale, 0, MAX_NECKLINE_PULL * shape.torso_length)
    offsets = source - bodice.neckline_bottom
    opening_width = np.ptp(bodice.neck_points[:, 0])
    reach = 0.7 * opening_width + np.maximum(offsets[..., 1], 0)
    return pull * smoothstep(reach, 0, np.abs(offsets[..., 0])) * smoothstep(bodice.chest_width, 0, offsets[..., 1])
