"""Recognises a sleeved garment that is worn below the shoulders. Lengths are in chest widths.

It is analysed with shoulders drawn in, so that its sleeves fit the arms like any others. The front loses them
here, and the sleeves once they are warped.
"""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS
from vision.garment.attributes import COLLARLESS_NECKLINES, GarmentAttributes, Neckline
from vision.garment.bodice import analyze_bodice
from vision.garment.cutout import Cutout
from vision.garment.finishing import compute_edge_gains
from vision.garment.interior import detect_interior
from vision.garment.landmarks import Landmarks
from vision.garment.parts import Bodice
from vision.labels import Category
from vision.layer import Layer
from vision.raster import fill_polygon, smoothstep

# From the centre: where a shoulder line would start, and above the armpits.
NECK_SIDE_OFFSET = 0.35
ARMPIT_OFFSET = 0.5
# The top edge is this near to the armpits, and does not slope down like a shoulder.
MAX_EDGE_HEIGHT = 0.57
MAX_EDGE_DROP = 0.012
# The drawn shoulders, from the neck outwards: offset from the centre, and height above the top edge.
DRAWN_SHOULDER = np.array([(0.2, 0.3), (0.5, 0.19), (0.6, 0.11)])
DRAWN_NECK_DEPTH = 0.24
# They join each sleeve this far below the top edge.
SLEEVE_JOIN_DEPTH = 0.08
MIN_LINING_PROBABILITY = 0.6
MAX_LINING_DEPTH = 0.2
# Of the curve that is fitted to the edge: 1 is a V and 2 a parabola.
EDGE_EXPONENT = 1.4
# The curve passes below this percentage of the traced points.
EDGE_PERCENTILE = 90
EDGE_CLEARANCE_PIXELS = 2


def is_off_shoulder(cutout: Cutout, landmarks: Landmarks) -> bool:
    if not landmarks.has_sleeves or landmarks.has_certain_shoulders or landmarks.neckline not in COLLARLESS_NECKLINES:
        return False
    neck_side, side = (
        (landmarks.armpits[:, 1].mean() - _sample_top_edge(cutout, landmarks, offset)[:, 1].mean())
        / (2 * landmarks.half_width)
        for offset in (NECK_SIDE_OFFSET, ARMPIT_OFFSET)
    )
    return bool(neck_side - side < MAX_EDGE_DROP and side < MAX_EDGE_HEIGHT)


def analyze_off_shoulder_bodice(
    cutout: Cutout, landmarks: Landmarks, category: Category, overrides: GarmentAttributes
) -> Bodice:
    unit = 2 * landmarks.half_width
    cutout, landmarks = _add_top_rows(cutout, landmarks, int(DRAWN_SHOULDER[0, 1] * unit))
    ends = _sample_top_edge(cutout, landmarks, ARMPIT_OFFSET)
    edge_rows = _trace_front_edge(cutout, landmarks, ends)
    bodice = analyze_bodice(*_draw_shoulders(cutout, landmarks, ends), category, overrides)
    centre_x = ends[:, 0].mean()
    return replace(
        bodice,
        front=_cut_above(bodice.front, edge_rows, landmarks.half_width),
        back_collar=Layer.create_empty(),
        neckline=Neckline.SCOOP,
        neckline_bottom=np.array([centre_x, edge_rows[int(centre_x)]]),
        is_off_shoulder=True,
    )


def _sample_top_edge(cutout: Cutout, landmarks: Landmarks, offset: float) -> Points:
    """Return the outline at `offset` to the left and to the right of the centre."""
    columns = landmarks.armpits[:, 0].mean() + 2 * landmarks.half_width * offset * np.array(OUTWARD_SIGNS)
    return np.column_stack([columns, cutout.column_tops.take(columns.astype(int), mode="clip")])


def _add_top_rows(cutout: Cutout, landmarks: Landmarks, row_count: int) -> tuple[Cutout, Landmarks]:
    colour = np.pad(cutout.colour, ((row_count, 0), (0, 0), (0, 0)), mode="edge")
    return Cutout(colour, np.pad(cutout.alpha, ((row_count, 0), (0, 0)))), landmarks.shift_down(row_count)


def _trace_front_edge(cutout: Cutout, landmarks: Landmarks, ends: Points) -> FloatArray:
    """Return the y of the front's top edge in each column, below the back that shows between `ends`."""
    unit = 2 * landmarks.half_width
    lining = detect_interior(cutout, replace(landmarks, neck=np.insert(ends, 1, landmarks.neck[1], axis=0))).lining
    is_near_top = np.arange(len(lining))[:, None] < cutout.column_tops + MAX_LINING_DEPTH * unit
    lining_depths = ((lining > MIN_LINING_PROBABILITY) & cutout.mask & is_near_top).sum(axis=0)
    offsets = np.abs(np.interp(np.arange(cutout.width), ends[:, 0], [-1, 1])) ** EDGE_EXPONENT
    rows, is_inside = cutout.column_tops + lining_depths, offsets < 1
    curve = np.polyval(np.polyfit(offsets[is_inside], rows[is_inside], 1), offsets)
    return curve + np.percentile((rows - curve)[is_inside], EDGE_PERCENTILE) + EDGE_CLEARANCE_PIXELS


def _draw_shoulders(cutout: Cutout, landmarks: Landmarks, ends: Points) -> tuple[Cutout, Landmarks]:
    """Return the garment with shoulders and a V-neck above `ends`, and its landmarks."""
    unit, centre = 2 * landmarks.half_width, ends.mean(axis=0)
    join_y = int(ends[:, 1].max() + SLEEVE_JOIN_DEPTH * unit)
    joins = np.column_stack([cutout.row_extents[join_y], [join_y, join_y]])
    left, right = (centre + unit * DRAWN_SHOULDER * (sign, -1) for sign in OUTWARD_SIGNS)
    neck = np.array([left[0], (centre[0], left[0, 1] + DRAWN_NECK_DEPTH * unit), right[0]])
    outline = np.vstack([joins[0], left[::-1], neck[1], right, joins[1], landmarks.armpits.mean(axis=0)])
    outline[:, 0] = np.clip(outline[:, 0], *joins[:, 0])
    alpha = np.maximum(cutout.alpha, fill_polygon(outline, cutout.alpha.shape))
    return Cutout(cutout.colour, alpha), replace(landmarks, neck=neck, neckline=Neckline.V_NECK)


def _cut_above(layer: Layer, edge_rows: FloatArray, half_width: float) -> Layer:
    """Remove what is above `edge_rows`, and roll the new edge."""
    box = layer.box
    depths = np.arange(box.top, box.bottom)[:, None] - edge_rows[box.left : box.right]
    colour = layer.colour * compute_edge_gains(depths / half_width)[..., None]
    return Layer.from_colour(np.clip(colour, 0, 1), layer.alpha * smoothstep(-1, 1, depths), box)
