"""Narrows down a garment's neckline by its type and outline. Lengths are in half chest widths."""

import numpy as np

from vision.detection.garment_types import GarmentType
from vision.garment.attributes import Neckline
from vision.garment.cutout import Cutout
from vision.garment.shoulders import TYPICAL_NECK_HALF_WIDTH, Shoulders

COLLARLESS_NECKLINES = [Neckline.CREW, Neckline.SCOOP, Neckline.V_NECK]
# The back of a scoop neck dips, so it is not among these.
HIGH_BACKED_NECKLINES = [Neckline.CREW, Neckline.V_NECK]
FASTENED_TYPES = (GarmentType.SHIRT, GarmentType.POLO, GarmentType.JACKET, GarmentType.BLAZER)
# Heights of the outline above the shoulders. A blouse is classified as a shirt even without a collar.
MIN_SHIRT_COLLAR_HEIGHT = -0.04
MIN_COLLAR_HEIGHT = 0.02
CERTAIN_COLLAR_HEIGHT = 0.06
MIN_HANGER_HEIGHT = 0.1
CERTAIN_HIGH_NECK_HEIGHT = 0.2
MIN_HOOD_HEIGHT = 0.46
MIN_SHIRT_HOOD_HEIGHT = 0.62
# An unfolded roll neck is as tall as a hood, but narrower at this height.
ROLL_NECK_PROBE_HEIGHT = 0.35
MAX_ROLL_NECK_WIDTH = 1.0
# The side of a standing collar rises this much more over COLLAR_SIDE_WIDTH than the shoulder beside it does.
MIN_COLLAR_STEP = 0.055
COLLAR_SIDE_WIDTH = 0.12
COLLAR_SIDE_OFFSETS = np.linspace(0.3, 0.6, 16)
MIN_SHIRT_PROBABILITY = 0.35
MAX_PULLOVER_FASTENED_PROBABILITY = 0.15
# Background shows between a hanger and the back of the neck, down to this depth below the shoulders.
MAX_HANGER_GAP_DEPTH = 0.3
MIN_HANGER_GAP_HEIGHT = 0.03


def list_plausible_necklines(cutout: Cutout, shoulders: Shoulders, is_outerwear: bool) -> list[Neckline]:
    """Return the necklines that agree with the garment's type and with how it rises above its shoulders."""
    height = measure_outline_height(cutout, shoulders, width_share=0.7)
    is_shirt = cutout.compute_probability(GarmentType.SHIRT, GarmentType.POLO) > MIN_SHIRT_PROBABILITY
    if height >= (MIN_SHIRT_HOOD_HEIGHT if is_shirt else MIN_HOOD_HEIGHT):
        return [Neckline.HIGH_NECK if not is_outerwear and _is_roll_neck(cutout, shoulders) else Neckline.HOOD]
    if is_shirt and height > MIN_SHIRT_COLLAR_HEIGHT:
        return [Neckline.COLLAR]
    if height < MIN_COLLAR_HEIGHT:
        return COLLARLESS_NECKLINES
    fastened_probability = 1 if is_outerwear else cutout.compute_probability(*FASTENED_TYPES)
    if fastened_probability > 0.5:
        return [Neckline.COLLAR] if height >= CERTAIN_COLLAR_HEIGHT else [Neckline.COLLAR, *COLLARLESS_NECKLINES]
    if _has_hanger_gap(cutout, shoulders):
        return COLLARLESS_NECKLINES
    if cutout.is_classified_as(GarmentType.T_SHIRT):
        # What rises far above the shoulders of a T-shirt is a hanger, which hides how the back dips.
        return HIGH_BACKED_NECKLINES if height < MIN_HANGER_HEIGHT else COLLARLESS_NECKLINES
    if height < CERTAIN_HIGH_NECK_HEIGHT and _measure_collar_step(cutout, shoulders) < MIN_COLLAR_STEP:
        return [Neckline.COLLAR, *HIGH_BACKED_NECKLINES]
    is_pullover = fastened_probability < MAX_PULLOVER_FASTENED_PROBABILITY
    return [Neckline.HIGH_NECK] if is_pullover else [Neckline.COLLAR, Neckline.HIGH_NECK]


def measure_outline_height(cutout: Cutout, shoulders: Shoulders, width_share: float) -> float:
    """Return the median height of the outline above the shoulders, over `width_share` of a neck's width."""
    tops = cutout.column_tops[_select_neck_columns(shoulders, width_share)]
    return float(shoulders.neck_y - np.median(tops)) / shoulders.half_width


def _select_neck_columns(shoulders: Shoulders, width_share: float) -> slice:
    offset = width_share * TYPICAL_NECK_HALF_WIDTH * shoulders.half_width
    return slice(int(shoulders.centre_x - offset), int(shoulders.centre_x + offset))


def _is_roll_neck(cutout: Cutout, shoulders: Shoulders) -> bool:
    unit = shoulders.half_width
    width = cutout.mask[int(shoulders.neck_y - ROLL_NECK_PROBE_HEIGHT * unit)].sum()
    return cutout.is_classified_as(GarmentType.LONG_SLEEVE) and bool(width < MAX_ROLL_NECK_WIDTH * unit)


def _has_hanger_gap(cutout: Cutout, shoulders: Shoulders) -> bool:
    unit = shoulders.half_width
    mask = cutout.mask[: int(shoulders.neck_y + MAX_HANGER_GAP_DEPTH * unit), _select_neck_columns(shoulders, 1)]
    is_gap = np.logical_or.accumulate(mask) & ~mask
    return bool(is_gap.sum(axis=0).mean() > MIN_HANGER_GAP_HEIGHT * unit)


def _measure_collar_step(cutout: Cutout, shoulders: Shoulders) -> float:
    """Return how sharply the outline turns upwards beside the neck, on the side where it turns less."""
    offsets = COLLAR_SIDE_OFFSETS + COLLAR_SIDE_WIDTH * np.array([[-1], [0], [1]])
    columns = shoulders.centre_x + shoulders.half_width * np.multiply.outer([-1, 1], offsets)
    steps = -np.diff(cutout.column_tops[columns.astype(int)], n=2, axis=1)
    return float(steps.max(axis=2).min()) / shoulders.half_width
