"""Finds the edges along which an outer layer opens. Lengths are in half chest widths."""

from itertools import product

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS
from vision.garment.creases import compute_crease_strength
from vision.garment.cutout import Cutout
from vision.garment.lengths import evaluate_curve
from vision.garment.neckline import NeckOpening
from vision.garment.outline import create_edges, smooth_sequence
from vision.garment.shoulders import Shoulders
from vision.raster import sample_image

ROW_COUNT = 96
# Offsets of a zip, or the edge of a placket, from the line between neckline and mid-hem: at the top, the change
# towards the hem, and the bulge in between.
FASTENING_SHIFTS = np.linspace(-0.15, 0.15, 21)
FASTENING_TILTS = np.linspace(-0.24, 0.24, 25)
FASTENING_BULGES = np.linspace(-0.09, 0.09, 7)
FASTENING_FRACTIONS = np.linspace(0.02, 0.85, 96)
DEVIATION_COST = 0.5
# Per unit of mean change in log luminance along the line, which is high where it crosses buttons.
BUTTON_COST = 2.5
MIN_FASTENING_SCORE = 0.05
# Without a visible fastening the cut runs this far beside the centre line, so that it halves no button.
BUTTON_CLEARANCE = 0.056
# Both fronts keep this much of the fastening, as each has half of a zip.
SHARED_WIDTH = 0.014
OVERLAP_SLOPE = 0.6
CORNER_RADIUS = 0.26
MAX_CORNER_SLOPE = 0.3
# Rounds the corner at which the fronts of a blazer start to curve apart.
CUTAWAY_SMOOTHING_ROWS = 7
# The zip of a turned jacket, as offsets from the neck's centre. A lapel or a biker jacket's zip tilts further.
ZIP_SHIFTS = np.linspace(-0.5, 0.5, 51)
ZIP_TILTS = np.linspace(-0.16, 0.16, 17)
# The search for the neck opening reaches a zip that is nearer to the centre.
MIN_ZIP_SHIFT = 0.07
# A line that starts further from the bottom of the neck opening is a cable, a pleat or a seam.
MAX_ZIP_DISTANCE = 0.42
# A line's strength is that of its weakest section.
ZIP_SECTION_COUNT = 4
# Panel seams, stripes and open fronts come in pairs, so a zip has to exceed the strongest separate line.
MIN_SECOND_LINE_DISTANCE = 0.14
MIN_ZIP_STRENGTH_BY_SECOND_STRENGTH = {0: 0.3, 0.3: 0.45, 0.55: 0.63, 1: 1.08}


def find_off_centre_zip(cutout: Cutout, shoulders: Shoulders, neckline_bottom_x: float) -> Points | None:
    """Return the ends, (2, 2), of the one dark or bright line from the neck to the hem, if it is off the centre."""
    unit = shoulders.half_width
    ends = np.array([[shoulders.centre_x, shoulders.neck_y], [shoulders.centre_x, cutout.bounds.bottom]])
    parameters = np.array(list(product(ZIP_SHIFTS, ZIP_TILTS, FASTENING_BULGES)))
    lines = _create_lines(ends[0], ends[1], parameters, unit)
    negative = Cutout(1 - cutout.colour, cutout.alpha)
    line_map = cutout.mask * np.maximum(compute_crease_strength(cutout), compute_crease_strength(negative))
    strengths = sample_image(line_map, lines).reshape(len(lines), ZIP_SECTION_COUNT, -1).mean(axis=2).min(axis=1)
    index = strengths.argmax()
    is_separate = np.abs(lines[..., 0] - lines[index, :, 0]).min(axis=1) > MIN_SECOND_LINE_DISTANCE * unit
    min_strength = evaluate_curve(MIN_ZIP_STRENGTH_BY_SECOND_STRENGTH, strengths[is_separate].max())
    shift, tilt, _ = parameters[index]
    is_beside_neck = abs(lines[index, 0, 0] - neckline_bottom_x) > MAX_ZIP_DISTANCE * unit
    if strengths[index] < min_strength or abs(shift) < MIN_ZIP_SHIFT or is_beside_neck:
        return None
    return ends + np.outer([shift, shift + tilt], (unit, 0))


def trace_front_edges(
    opening: NeckOpening, fastening: Points, cutaway: Points | None, hem_y: float, unit: float
) -> Points:
    """Return the edge of the left and of the right front, (2, n, 2), from the neck to the hem."""
    rows = np.linspace(opening.edge[:, 1].min(), hem_y, ROW_COUNT)
    # A hyperbola rounds the corner between the neck opening and the fastening.
    depths = (rows - opening.bottom[1]) / unit
    slope = min(0.4 * np.ptp(opening.edge[:, 0]) / opening.depth, MAX_CORNER_SLOPE)
    insets = slope * (np.hypot(depths, CORNER_RADIUS) - depths) / 2 - SHARED_WIDTH
    columns = np.interp(rows, fastening[:, 1], fastening[:, 0])
    reaches = np.outer(columns - opening.bottom[0], OUTWARD_SIGNS)
    # The front that overlaps the other crosses the centre only below the neck opening.
    reaches = np.maximum(reaches, -OVERLAP_SLOPE * unit * np.maximum(depths[:, None], 0)) + unit * insets[:, None]
    if cutaway is not None:
        columns = np.column_stack([np.interp(rows, edge[:, 1], edge[:, 0]) for edge in cutaway])
        gains = ((columns - opening.bottom[0]) * OUTWARD_SIGNS - reaches) * (rows > cutaway[0, 0, 1])[:, None]
        reaches += np.maximum(gains, smooth_sequence(gains, CUTAWAY_SMOOTHING_ROWS))
    return create_edges(opening.bottom[0] + reaches * OUTWARD_SIGNS, rows)


def _create_lines(start: Points, end: Points, parameters: FloatArray, unit: float) -> Points:
    """Return a line per row of `parameters`: its shift, tilt and bulge from the line between `start` and `end`."""
    fractions = FASTENING_FRACTIONS
    offsets = parameters @ np.array([np.ones_like(fractions), fractions, 4 * fractions * (1 - fractions)])
    return start + np.outer(fractions, end - start) + offsets[..., None] * (unit, 0)


def trace_fastening(
    cutout: Cutout, opening: NeckOpening, zip_ends: Points | None, hem_centre: Points, unit: float
) -> Points:
    """Return the zip, or the edge of the placket, of a closed outer layer, (n, 2)."""
    ends = np.array([opening.bottom, hem_centre])
    if zip_ends is not None:
        ends[:, 0] = np.interp(ends[:, 1], zip_ends[:, 1], zip_ends[:, 0])
    parameters = np.array(list(product(FASTENING_SHIFTS, FASTENING_TILTS, FASTENING_BULGES)))
    lines = _create_lines(ends[0], ends[1], parameters, unit)
    strengths = sample_image(compute_crease_strength(cutout), lines)
    changes = np.abs(np.gradient(sample_image(cutout.log_colour[..., 1], lines), axis=1))
    scores = (strengths - BUTTON_COST * changes).mean(axis=1) - DEVIATION_COST * np.abs(parameters).sum(axis=1)
    if scores.max() < MIN_FASTENING_SCORE:
        return ends + np.array([BUTTON_CLEARANCE * unit, 0])
    return lines[scores.argmax()]
