"""Builds the mesh that takes a bodice's front from its photo to the body. Lengths are in torso lengths."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import BodyShape
from vision.garment.outline import create_edges
from vision.garment.parts import Bodice
from vision.geometry import interpolate_points
from vision.raster import smoothstep
from vision.warp.fit import OUTWARD, drape_edges
from vision.warp.mesh import Mesh
from vision.warp.print_area import straighten_print_area
from vision.warp.trunk_rows import (
    MAX_ARMPIT_OFFSET,
    MIN_SKIRT_LEVEL,
    SHOULDER_EASE_SHARE,
    place_trunk_rows,
    subdivide_trunk,
)
from vision.warp.tube import (
    COLUMN_OFFSETS,
    EDGE_FORESHORTENING,
    compute_cylinder_gains,
    compute_sag,
    compute_wrap_offsets,
    extend_mesh,
    span_edges,
)
from vision.warp.yoke import COLLAR_ROW_HEIGHTS, compute_neckline_pull, fit_collar_rows, fit_shoulder_row

CHEST_ROW_SHARES = np.linspace(0, 1, 8, endpoint=False)[:, None, None]
SHOULDER_ROW = len(COLLAR_ROW_HEIGHTS)
ARMPIT_ROW = SHOULDER_ROW + len(CHEST_ROW_SHARES)
# Moving the armpit affects the side seam this far down, but never the hem.
ARMPIT_SHIFT_LENGTH = 0.6
# The chest continues this far behind the arm, over this length.
ARMHOLE_EASE = 0.012
ARMHOLE_EASE_LENGTH = 0.2
TOP_STIFFNESS = 0.6
SKIRT_STIFFNESS = 0.9
MIN_SKIRT_SCALE_PER_CHEST_SCALE = 0.85
# A top hangs straight from the chest, however its hem spreads on a bed or in perspective.
MAX_TOP_FLARE = 1.1
# Seen from above, a hem is the front of an ellipse with this depth per radius.
HEM_SAG = 0.16
# The ellipse opens between these body levels, as the hem drops below the camera.
HEM_SAG_LEVELS = (0.55, 0.95)
HEM_CURVE_DEPTH_PER_CHEST_WIDTH = 0.12
# The hem of a spread skirt is an arc round the point where its sides would meet.
FLARE_SAG_PER_SLOPE = 0.7
MAX_CORNER_SAG_RATIO = 1.3
WIDTH_SAMPLE_STEP = 4
MAX_PLACKET_OFFSET_PER_CHEST_WIDTH = 0.035


@dataclass(frozen=True)
class TorsoFit:
    mesh: Mesh
    shoulder_points: Points  # (2, 2)
    neck_points: Points  # (2, 2)
    side_edges: Points  # (2, n, 2), from the armpits to the hem
    hem_y: float
    horizontal_scale: float

    @property
    def armpits(self) -> Points:
        return self.side_edges[:, 0]

    @property
    def side_end_y(self) -> float:
        """The last row on which the outline is still the side of the garment, not the curve of its hem."""
        return self.hem_y - HEM_CURVE_DEPTH_PER_CHEST_WIDTH * float(np.ptp(self.armpits[:, 0]))


def fit_torso(bodice: Bodice, shape: BodyShape, ease: float, max_neckline_y: float) -> TorsoFit:
    """`ease` is the distance between body and fabric in pixels."""
    bodice = subdivide_trunk(bodice)
    chest_edges = shape.compute_edges(shape.armpits[:, 1].mean() + MAX_ARMPIT_OFFSET * shape.torso_length)
    horizontal_scale = float(np.ptp(chest_edges) + 2 * (ease + ARMHOLE_EASE * shape.torso_length)) / bodice.chest_width
    rows, vertical_scale = place_trunk_rows(bodice, shape, horizontal_scale, ease)
    source_offsets = compute_wrap_offsets(horizontal_scale / vertical_scale)

    shoulders = fit_shoulder_row(bodice, shape, source_offsets, SHOULDER_EASE_SHARE * ease)
    collar_source, collar_target = fit_collar_rows(bodice, shape, shoulders, vertical_scale)
    trunk_target = _fit_trunk_rows(bodice, shape, rows, ease)
    source = _stack_rows(collar_source, shoulders.source, _span_trunk(bodice, source_offsets))
    target = _stack_rows(collar_target, shoulders.target, trunk_target)
    target[..., 1] += compute_neckline_pull(bodice, shape, source, target, max_neckline_y)
    if bodice.hem_level < MIN_SKIRT_LEVEL and bodice.front_edges is None:
        source = straighten_print_area(bodice, source, target)

    roundness = smoothstep(SHOULDER_ROW + 1, ARMPIT_ROW, np.arange(len(source)))
    mesh = Mesh(source, target, compute_cylinder_gains(roundness[:, None] * COLUMN_OFFSETS))
    return TorsoFit(
        mesh=extend_mesh(extend_mesh(mesh, vertical_scale, axis=0), EDGE_FORESHORTENING * horizontal_scale, axis=1),
        shoulder_points=shoulders.target[[0, -1]],
        neck_points=shoulders.neck_points,
        side_edges=np.stack([trunk_target[:, 0], trunk_target[:, -1]]),
        hem_y=float(rows[-1]),
        horizontal_scale=horizontal_scale,
    )


def _span_trunk(bodice: Bodice, offsets: FloatArray) -> Points:
    """Return the source grid below the armpits. It follows the hem, and the fastening of a turned garment."""
    rows, hem_half_width = bodice.side_edges[0, :, 1], np.ptp(bodice.side_edges[:, -1, 0]) / 2
    rises = _measure_flare_sag(bodice) * hem_half_width * np.outer(np.linspace(0, 1, len(rows)) ** 2, offsets**2)
    left, right = (interpolate_points(rows[:, None] - rises, rows, edge) for edge in bodice.side_edges)
    grid = left + (offsets[:, None] + 1) / 2 * (right - left)
    grid[..., 1] += bodice.hem_tilt * np.outer(np.linspace(0, 1, len(grid)), offsets)
    if bodice.front_edges is not None:
        centres, fastening = bodice.side_edges.mean(axis=0), bodice.front_edges.mean(axis=0)
        shifts = np.interp(centres[:, 1], fastening[:, 1], fastening[:, 0]) - centres[:, 0]
        tolerance = MAX_PLACKET_OFFSET_PER_CHEST_WIDTH * bodice.chest_width
        grid[..., 0] += np.outer(shifts - np.clip(shifts, -tolerance, tolerance), 1 - offsets**2)
    return grid


def _measure_flare_sag(bodice: Bodice) -> float:
    """Return the part of `hem_sag` that is due to a flared skirt being spread out. Such a hem is level when worn."""
    if bodice.hem_level < MIN_SKIRT_LEVEL:
        return 0
    left_edge, right_edge = bodice.side_edges[:, bodice.side_edges.shape[1] // 3 :]
    slope = np.polyfit(left_edge[:, 1], (right_edge[:, 0] - left_edge[:, 0]) / 2, 1)[0]
    # An arc is steepest at its ends, which `hem_sag` leaves out.
    widths = bodice.front.alpha[:, ::WIDTH_SAMPLE_STEP].sum(axis=1) * WIDTH_SAMPLE_STEP
    corner_sag = (bodice.hem_y - bodice.front.box.top - widths.argmax()) / (widths.max() / 2)
    sag = np.clip(corner_sag, bodice.hem_sag, MAX_CORNER_SAG_RATIO * bodice.hem_sag)
    return float(max(min(sag, FLARE_SAG_PER_SLOPE * slope), 0))


def _stack_rows(collar_rows: Points, shoulder_row: Points, trunk_rows: Points) -> Points:
    return np.vstack([collar_rows, shoulder_row + CHEST_ROW_SHARES * (trunk_rows[0] - shoulder_row), trunk_rows])


def _fit_trunk_rows(bodice: Bodice, shape: BodyShape, rows: FloatArray, ease: float) -> Points:
    """Return the target grid from the armpits to the hem. `rows` is the y of each row's centre."""
    depths = (rows - rows[0]) / shape.torso_length
    armpit_rows = shape.armpits[:, 1]
    lowest_rows = armpit_rows + MAX_ARMPIT_OFFSET * shape.torso_length
    armpit_shifts = np.clip(rows[0], armpit_rows if bodice.sleeves else 0, lowest_rows) - rows[0]
    side_shifts = armpit_shifts * smoothstep(min(ARMPIT_SHIFT_LENGTH, depths[-1]), 0, depths)[:, None]
    side_rows = np.maximum(rows[:, None] + side_shifts, armpit_rows)

    armhole_ease = ARMHOLE_EASE * shape.torso_length if bodice.sleeves else -ease
    eases = ease + armhole_ease * smoothstep(ARMHOLE_EASE_LENGTH, 0, depths)
    body_edges = np.diagonal(shape.compute_edges(side_rows), axis1=1, axis2=2) + eases[:, None] * OUTWARD
    edges = create_edges(_drape_trunk(bodice, shape, rows, body_edges), rows)
    kept_sag = bodice.hem_sag - min(_measure_flare_sag(bodice), max(bodice.hem_sag, 0))
    missing_sag = np.clip(HEM_SAG - kept_sag, 0, 2 * HEM_SAG) * smoothstep(*HEM_SAG_LEVELS, bodice.hem_level)
    target = span_edges(edges, COLUMN_OFFSETS) + compute_sag(edges, missing_sag * np.linspace(0, 1, len(rows)) ** 2)
    target[..., 1] += side_shifts[:, (COLUMN_OFFSETS > 0).astype(int)] * COLUMN_OFFSETS**4
    return target


def _drape_trunk(bodice: Bodice, shape: BodyShape, rows: FloatArray, body_edges: FloatArray) -> FloatArray:
    """A top is sized to the chest; the skirt of a dress or coat is sized to the hips."""
    source_widths = bodice.side_edges[1, :, 0] - bodice.side_edges[0, :, 0]
    fitting_scales = np.ptp(body_edges, axis=1) / np.maximum(source_widths, 1)
    chest_scale, hip_y = fitting_scales[:3].mean(), shape.hip_centre[1]
    if bodice.hem_level < MIN_SKIRT_LEVEL:
        source_widths = np.minimum(source_widths, MAX_TOP_FLARE * bodice.chest_width)
        return drape_edges(rows, body_edges, chest_scale * source_widths, TOP_STIFFNESS)
    skirt_scale = max(np.interp(hip_y, rows, fitting_scales), MIN_SKIRT_SCALE_PER_CHEST_SCALE * chest_scale)
    scales = np.interp(rows, [rows[0], hip_y], [chest_scale, skirt_scale])
    return drape_edges(rows, body_edges, scales * source_widths, SKIRT_STIFFNESS)
