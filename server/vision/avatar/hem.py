"""Finds the level at which the upper garment ends."""

import numpy as np
from scipy.ndimage import gaussian_filter1d

from vision.arrays import FloatArray
from vision.avatar.figure import Figure

# Lengths and levels are in torso lengths.
HEM_LEVELS = (0.48, 1.4)
THIGH_LEVELS = (1.28, 1.6)
MIN_THIGH_BAND = 0.08
MAX_BELT_HEIGHT = 0.15
CONTRAST_BAND = 0.25
MAX_LOG_ODDS = 3.0
# Difference in log odds for the upper garment between both sides of the hem, below which there is no hem.
MIN_HEM_CONTRAST = 2.2
# A step in CIELAB lightness across a whole row is evidence of a hem, up to this size.
MAX_EDGE_STRENGTH = 4.0
EDGE_WEIGHT = 3.0
# Added to one garment's likelihood, this gives it the colours that neither garment's samples have.
UNKNOWN_COLOUR_LIKELIHOOD = 2e-5
# The odds that such a colour belongs to the upper garment, as a print or a stripe.
UNKNOWN_COLOUR_ODDS = 1.3


def find_hem_level(figure: Figure, chest: np.ndarray, cloth: np.ndarray) -> float | None:
    """Return where the colours of `chest` give way to the thighs' within `cloth`, or None if they are alike."""
    # Short shorts end above THIGH_LEVELS.
    last_level = min(figure.levels[cloth.any(axis=1)].max(initial=0), THIGH_LEVELS[1])
    thighs = cloth & figure.select_levels(min(THIGH_LEVELS[0], last_level - MIN_THIGH_BAND), last_level)
    upper = figure.colours.compute_likelihood(chest, includes_shadows=True)
    lower = figure.colours.compute_likelihood(thighs) + UNKNOWN_COLOUR_LIKELIHOOD
    log_odds = _average_rows(_compute_log_odds(upper + UNKNOWN_COLOUR_ODDS * UNKNOWN_COLOUR_LIKELIHOOD, lower), cloth)
    edge_strength = np.abs(gaussian_filter1d(_average_rows(np.gradient(figure.lab_image[..., 0], axis=0), cloth), 1))
    edge_bonus = EDGE_WEIGHT * np.minimum(edge_strength, MAX_EDGE_STRENGTH)

    rows = np.flatnonzero((figure.levels > HEM_LEVELS[0]) & (figure.levels < HEM_LEVELS[1]))
    hem_row = rows[np.argmax(np.cumsum(log_odds[rows]) + edge_bonus[rows])]
    band = round(CONTRAST_BAND * figure.landmarks.torso_length)
    if log_odds[hem_row - band : hem_row].mean() - log_odds[hem_row : hem_row + band].mean() < MIN_HEM_CONTRAST:
        return None

    # A narrow stripe of a third colour above that row is a belt, which belongs to the lower garment.
    belt_rows = np.arange(hem_row - round(MAX_BELT_HEIGHT * figure.landmarks.torso_length), hem_row + 1)
    belt_index = np.argmax(np.cumsum(_average_rows(_compute_log_odds(upper, lower), cloth)[belt_rows]))
    return float(figure.levels[belt_rows[belt_index] if belt_index else hem_row, 0])


def _compute_log_odds(likelihood: FloatArray, other_likelihood: FloatArray) -> FloatArray:
    return np.clip(np.log(likelihood / other_likelihood), -MAX_LOG_ODDS, MAX_LOG_ODDS)


def _average_rows(values: FloatArray, mask: np.ndarray) -> FloatArray:
    return (values * mask).sum(axis=1) / np.maximum(mask.sum(axis=1), 1)
