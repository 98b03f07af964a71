"""Narrows down a garment's neckline by its type and outline. Lengths are in half chest widths."""

import numpy as np

from vision.detection.garment_types import GarmentType
from vision.garment.attributes import Neckline
from vision.garment.cutout import Cutout
from vision.garment.shoulders import TYPICAL_NECK_HALF_WIDTH, Shoulders

COLLARLESS_NECKLINES = [Neckline.CREW, Neckline.SCOOP, Neckline.V_NECK]
FASTENED_TYPES = (GarmentType.SHIRT, GarmentType.POLO, GarmentType.JACKET, GarmentType.BLAZER)
# Heights of the outline above the shoulders. A blouse is classified as a shirt even without a collar.
MIN_SHIRT_COLLAR_HEIGHT = -0.04
MIN_COLLAR_HEIGHT = 0.02
CERTAIN_COLLAR_HEIGHT = 0.06
CERTAIN_HIGH_NECK_HEIGHT = 0.2
MIN_HOOD_HEIGHT = 0.46
# The side of a standing collar rises this much more over COLLAR_SIDE_WIDTH than the shoulder beside it does.
MIN_COLLAR_STEP = 0.055
COLLAR_SIDE_WIDTH = 0.12
COLLAR_SIDE_OFFSETS = np.linspace(0.3, 0.6, 16)
MAX_PULLOVER_FASTENED_PROBABILITY = 0.15


def list_plausible_necklines(cutout: Cutout, shoulders: Shoulders, is_outerwear: bool) -> list[Neckline]:
    """Return the necklines that agree with the garment's type and with how it rises above its shoulders."""
    height = measure_outline_height(cutout, shoulders, width_share=0.7)
    if cutout.is_classified_as(GarmentType.SHIRT, GarmentType.POLO) and height > MIN_SHIRT_COLLAR_HEIGHT:
        return [Neckline.COLLAR]
    if height >= MIN_HOOD_HEIGHT:
        return [Neckline.HOOD]
    # What rises above the shoulders of a T-shirt is a hanger.
    if height < MIN_COLLAR_HEIGHT or cutout.is_classified_as(GarmentType.T_SHIRT):
        return COLLARLESS_NECKLINES
    fastened_probability = 1 if is_outerwear else cutout.compute_probability(*FASTENED_TYPES)
    if fastened_probability > 0.5:
        return [Neckline.COLLAR] if height >= CERTAIN_COLLAR_HEIGHT else [Neckline.COLLAR, *COLLARLESS_NECKLINES]
    if height < CERTAIN_HIGH_NECK_HEIGHT and _measure_collar_step(cutout, shoulders) < MIN_COLLAR_STEP:
        return [Neckline.COLLAR, *COLLARLESS_NECKLINES]
    is_pullover = fastened_probability < MAX_PULLOVER_FASTENED_PROBABILITY
    return [Neckline.HIGH_NECK] if is_pullover else [Neckline.COLLAR, Neckline.HIGH_NECK]


def measure_outline_height(cutout: Cutout, shoulders: Shoulders, width_share: float) -> float:
    """Return the median height of the outline above the shoulders, over `width_share` of a neck's width."""
    offset = width_share * TYPICAL_NECK_HALF_WIDTH * shoulders.half_width
    tops = cutout.column_tops[int(shoulders.centre_x - offset) : int(shoulders.centre_x + offset)]
    return float(shoulders.neck_y - np.median(tops)) / shoulders.half_width


def _measure_collar_step(cutout: Cutout, shoulders: Shoulders) -> float:
    """Return how sharply the outline turns upwards beside the neck, on the side where it turns less."""
    offsets = COLLAR_SIDE_OFFSETS + COLLAR_SIDE_WIDTH * np.array([[-1], [0], [1]])
    columns = shoulders.centre_x + shoulders.half_width * np.multiply.outer([-1, 1], offsets)
    steps = -np.diff(cutout.column_tops[columns.astype(int)], n=2, axis=1)
    return float(steps.max(axis=2).min()) / shoulders.half_width
