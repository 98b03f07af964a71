"""Evens out light that falls on a garment from one side, which would contradict the light on the person."""

import numpy as np

from vision.garment.cutout import Cutout

# Offsets from the centre, per half width, at which mirrored columns are compared.
INNER_OFFSETS = np.linspace(0.08, 0.2, 4)
OUTER_OFFSETS = np.linspace(0.45, 0.75, 8)
# Light changes gradually. Halves that differ this much already near the centre have different colours.
MAX_INNER_DIFFERENCE_SHARE = 0.75
CORRECTED_SHARE = 0.8
MAX_LOG_GAMMA = 0.4
BRIGHTNESS_RANGE = (0.05, 0.8)


def even_out_side_light(cutout: Cutout) -> Cutout:
    half_width = np.median(np.ptp(cutout.row_extents, axis=1)) / 2
    inner_difference, outer_difference = (
        _measure_mirror_difference(cutout, half_width * offsets) for offsets in (INNER_OFFSETS, OUTER_OFFSETS)
    )
    if abs(inner_difference) >= MAX_INNER_DIFFERENCE_SHARE * abs(outer_difference):
        return cutout
    offsets = (np.arange(cutout.width) - cutout.centre_x) / (OUTER_OFFSETS.mean() * half_width)
    # Unlike a gain, a gamma curve does not turn pale highlights grey.
    log_brightness = np.log(np.clip(cutout.colour[cutout.mask][::16].mean(), *BRIGHTNESS_RANGE))
    log_gamma = np.clip(-CORRECTED_SHARE * outer_difference / 2 / log_brightness, -MAX_LOG_GAMMA, MAX_LOG_GAMMA)
    gammas = np.exp(log_gamma * np.clip(offsets, -1, 1), dtype=np.float32)
    return Cutout(cutout.colour ** gammas[:, None], cutout.alpha)


def _measure_mirror_difference(cutout: Cutout, distances: np.ndarray) -> float:
    """Return the median by which the log luminance `distances` right of the centre exceeds that left of it."""
    left, right = (np.clip(cutout.centre_x + sign * distances, 0, cutout.width - 1).astype(int) for sign in (-1, 1))
    differences = cutout.log_luminance[:, right] - cutout.log_luminance[:, left]
    is_fabric = cutout.mask[:, right] & cutout.mask[:, left]
    return float(np.median(differences[is_fabric])) if is_fabric.any() else 0
