"""Finds the armpit on the image's left side, and the line below it along which a sleeve touches the body."""

from dataclasses import dataclass

import cv2
import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.creases import compute_crease_strength, trace_crease
from vision.garment.cutout import Cutout
from vision.garment.outline import find_row_extents, smooth_sequence, trace_contour
from vision.geometry import normalize_vectors

# Armpit depth below the middle of the shoulder line, per half width with and without the sleeve.
ARMPIT_DEPTH_PER_OUTER_HALF_WIDTH = 0.86
ARMPIT_DEPTH_PER_BODY_HALF_WIDTH = 1.15
# Share of the outer half width that the body takes where a sleeve hangs against it.
BODY_SHARE_AT_ARMPIT = 0.7
BODY_SHARE_AT_HEM = 0.7
# A row that is narrower than this share of the typical width belongs to a collar or hood.
MIN_SHOULDER_WIDTH_SHARE = 0.58
MAX_HOOD_WIDTH_SHARE = 0.8
MAX_HOOD_HEIGHT_PER_HALF_WIDTH = 1.1
NOTCH_SCALES_PIXELS = (10, 24, 48)
MIN_NOTCH_SCORE = 0.27
MIN_HIDDEN_SLEEVE_CREASE_STRENGTH = 0.2
# Depth of the hollow between strap and armpit, per half width, above which a garment is sleeveless.
MIN_ARMHOLE_DEPTH = 0.07


@dataclass(frozen=True)
class Underarm:
    # (n, 2), from the armpit down to where sleeve and body part; only the armpit if they do not touch.
    contact_line: Points
    has_sleeve: bool

    @property
    def armpit(self) -> Points:
        return self.contact_line[0]

    def transfer_to(self, cutout: Cutout, offset_x: float) -> "Underarm":
        """Return this underarm in the mirror image `cutout`, with the contact line continued to its outline."""
        line = self.contact_line + np.array([offset_x, 0])
        outline_x = find_row_extents(cutout.mask)[int(line[-1, 1]), 0]
        return Underarm(np.vstack([line, [min(outline_x, line[-1, 0]), line[-1, 1]]]), self.has_sleeve)


def find_underarm(cutout: Cutout, centre_x: float, may_hide_sleeves: bool) -> Underarm:
    """`may_hide_sleeves` allows long sleeves that lie so close to the body that the outline does not show them."""
    half_widths = centre_x - find_row_extents(cutout.mask)[:, 0]
    shoulder_y, armpit_y = _estimate_armhole_rows(cutout)
    notch = _find_notch(cutout, centre_x, half_widths, shoulder_y, armpit_y)
    if notch is not None:
        armpit_y = min(armpit_y, int(shoulder_y + ARMPIT_DEPTH_PER_BODY_HALF_WIDTH * (centre_x - notch[0])))
        if notch[1] <= armpit_y + NOTCH_SCALES_PIXELS[0]:
            return Underarm(notch[None], has_sleeve=True)
        line, _ = _trace_contact_line(cutout, centre_x, half_widths[armpit_y], armpit_y, notch, end_tolerance=0.01)
        return Underarm(np.vstack([line, notch + np.array([0, 3])]), has_sleeve=True)
    if may_hide_sleeves and not _has_armhole(cutout, half_widths, shoulder_y, armpit_y):
        hem_y = cutout.bounds.bottom
        end = np.array([centre_x - BODY_SHARE_AT_HEM * half_widths[armpit_y:].max(), hem_y])
        line, strength = _trace_contact_line(cutout, centre_x, half_widths[armpit_y], armpit_y, end, end_tolerance=0.15)
        if strength >= MIN_HIDDEN_SLEEVE_CREASE_STRENGTH:
            return Underarm(line, has_sleeve=True)
    return find_sleeveless_underarm(cutout, centre_x)


def find_sleeveless_underarm(cutout: Cutout, centre_x: float) -> Underarm:
    """The armpit of a sleeveless garment is the corner at which its outline stops widening quickly."""
    half_widths = centre_x - find_row_extents(cutout.mask)[:, 0]
    shoulder_y, armpit_y = _estimate_armhole_rows(cutout)
    depth = armpit_y - shoulder_y
    last_row = min(shoulder_y + 2 * depth, (armpit_y + cutout.bounds.bottom) // 2)
    rows = np.arange(min(cutout.bounds.top + depth // 2, last_row), last_row + 1)
    row = rows[np.argmax(half_widths[rows] - 0.36 * rows)]
    return Underarm(np.array([[centre_x - half_widths[row], row]]), has_sleeve=False)


def _estimate_armhole_rows(cutout: Cutout) -> tuple[int, int]:
    """Return the rows of the middle of the shoulder line and of the armpit, from proportions alone."""
    top, bottom = cutout.bounds.top, cutout.bounds.bottom
    height = bottom - top
    half_widths = np.ptp(find_row_extents(cutout.mask), axis=1) / 2
    typical_half_width = np.percentile(half_widths[top + height // 8 : top + height // 2], 70)
    first_wide_row = top + int(np.argmax(half_widths[top:] > MAX_HOOD_WIDTH_SHARE * typical_half_width))
    is_collar = half_widths[top:first_wide_row] < MIN_SHOULDER_WIDTH_SHARE * typical_half_width
    is_collar[int(MAX_HOOD_HEIGHT_PER_HALF_WIDTH * typical_half_width) :] = False
    shoulder_y = top + int(np.flatnonzero(is_collar).max(initial=0))
    rows = np.arange(shoulder_y, shoulder_y + int(0.65 * (bottom - shoulder_y)) + 1)
    reference_widths = np.maximum(half_widths[rows], typical_half_width)
    is_below_armpit = rows - shoulder_y >= ARMPIT_DEPTH_PER_OUTER_HALF_WIDTH * reference_widths
    return shoulder_y, int(rows[is_below_armpit.argmax()] if is_below_armpit.any() else rows[-1])


def _find_notch(
    cutout: Cutout, centre_x: float, half_widths: FloatArray, shoulder_y: int, armpit_y: int
) -> Points | None:
    """Return the apex of the sharpest wedge of background that opens downwards, if there is one."""
    contour = trace_contour(cutout.mask)
    scores = np.zeros(len(contour))
    for scale in NOTCH_SCALES_PIXELS:
        backward = normalize_vectors(np.roll(contour, scale, axis=0) - contour)
        forward = normalize_vectors(np.roll(contour, -scale, axis=0) - contour)
        opening = (backward + forward) / 2
        is_concave = backward[:, 0] * forward[:, 1] - backward[:, 1] * forward[:, 0] <= 0
        scores += is_concave * np.maximum(opening[:, 1] - 0.35 * opening[:, 0], 0) / len(NOTCH_SCALES_PIXELS)
    offsets, rows = centre_x - contour[:, 0], contour[:, 1].astype(int)
    depth = armpit_y - shoulder_y
    scores *= (offsets > 0.3 * half_widths[rows]) & (offsets > 0.3 * depth)
    scores *= (rows > shoulder_y + 0.4 * depth) & (rows < shoulder_y + 4.2 * depth)
    # The wedge under a hood differs from one under a sleeve in that the garment is much wider below it.
    widths_below = half_widths[np.minimum(rows + depth // 3, len(half_widths) - 1)]
    scores *= widths_below < 1.25 * np.maximum.accumulate(half_widths)[rows]
    return contour[scores.argmax()] if scores.max() >= MIN_NOTCH_SCORE else None


def _has_armhole(cutout: Cutout, half_widths: FloatArray, shoulder_y: int, armpit_y: int) -> bool:
    rows = np.arange(shoulder_y, min(2 * armpit_y - shoulder_y, cutout.bounds.bottom))
    profile = np.column_stack([half_widths[rows], rows]).astype(np.float32)
    hull = cv2.convexHull(np.vstack([profile, np.array([[0, rows[0]], [0, rows[-1]]], np.float32)]))
    armhole = profile[len(rows) // 6 : len(rows) // 2 + 1]
    depth = max(cv2.pointPolygonTest(hull, point.tolist(), True) for point in armhole)
    return bool(depth > MIN_ARMHOLE_DEPTH * half_widths[armpit_y])


def _trace_contact_line(
    cutout: Cutout, centre_x: float, half_width: float, armpit_y: int, end: Points, end_tolerance: float
) -> tuple[Points, float]:
    max_shift = 0.2 * (end[1] - armpit_y)
    armpit_x = np.clip(centre_x - BODY_SHARE_AT_ARMPIT * half_width, end[0] - max_shift, end[0] + max_shift)
    tolerances = half_width * np.array([0.09, 0.12, 0.14, 0.14, 0.14, 0.12, end_tolerance])
    line, strength = trace_crease(compute_crease_strength(cutout), np.array([armpit_x, armpit_y]), end, tolerances)
    return smooth_sequence(line, 4), strength
