"""Moves a measured skin colour towards the hue and saturation of a limb in white light."""

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.skin_tone import LUMINANCE_WEIGHTS

# Log(red / green) of a limb in white light, per log(red / blue), and the share of any deviation that is removed.
LIMB_REDNESS = 0.55
HUE_CORRECTION = 0.65
# Pale skin is pink by this much more.
REDNESS_TOLERANCE = 0.025
# Log(red / green) of a pale limb at these log luminances, and its log(green / blue). Less looks grey.
PALLOR_LUMINANCES = (-0.8, -0.5, -0.25)
PALE_REDNESSES = (0.34, 0.28, 0.16)
PALE_YELLOWNESSES = (0.2, 0.19, 0.13)
PALLOR_CORRECTION = 0.4
# In log luminance: per unit of missing log(red / green), and at most.
SHADE_PER_PALLOR = 2.0
MAX_SHADE = 0.16
# Relative to the measured saturation, so that the skin of a monochrome photo stays monochrome.
MAX_SATURATION_GAIN = 0.4
# The highest log(red / blue) of a limb at these log luminances, and the share of the excess that is removed.
# Pigment darkens skin as it saturates it, so skin that is both light and saturated looks orange.
SATURATION_LUMINANCES = (-0.7, -0.3)
MAX_NATURAL_SATURATIONS = (0.8, 0.44)
DESATURATION = 0.65


def correct_chroma(log_colour: FloatArray) -> FloatArray:
    """The result has the luminance of `log_colour`."""
    return _limit_saturation(_correct_pallor(_correct_hue(log_colour)))


def estimate_shade(log_colour: FloatArray) -> float:
    """Return the log luminance that shade took from skin of this colour. Pigment would also have saturated it."""
    red, green, blue = log_colour
    deficit = np.interp(log_colour @ LUMINANCE_WEIGHTS, PALLOR_LUMINANCES, PALE_REDNESSES) - (red - green)
    return float(np.clip(SHADE_PER_PALLOR * deficit, 0, min(MAX_SHADE, abs(red - blue))))


def _correct_hue(log_colour: FloatArray) -> FloatArray:
    """Cheeks and knuckles are redder than a limb, and clothes, walls and leaves colour the light."""
    red, green, blue = log_colour
    redness = LIMB_REDNESS * max(red - blue, 0)
    natural = np.clip(red - green, redness, redness + REDNESS_TOLERANCE)
    shift = HUE_CORRECTION * (natural - (red - green)) * np.array([0.5, -0.5, 0])
    return log_colour + shift - shift @ LUMINANCE_WEIGHTS


def _correct_pallor(log_colour: FloatArray) -> FloatArray:
    """A face in blue shade or in a muted photo looks natural, but a whole limb of its median colour does not."""
    red, green, blue = log_colour
    pale_redness, pale_yellowness = (
        np.interp(log_colour @ LUMINANCE_WEIGHTS, PALLOR_LUMINANCES, values)
        for values in (PALE_REDNESSES, PALE_YELLOWNESSES)
    )
    deficits = np.array([pale_redness - (red - green), 0, pale_yellowness - (green - blue)])
    shift = np.clip(PALLOR_CORRECTION * deficits, 0, MAX_SATURATION_GAIN * max(red - blue, 0)) * (1, 0, -1)
    return log_colour + shift - shift @ LUMINANCE_WEIGHTS


def _limit_saturation(log_colour: FloatArray) -> FloatArray:
    """Make-up and warm light look natural on a face, but a whole limb of that colour looks painted."""
    saturation = float(np.ptp(log_colour))
    limit = float(np.interp(log_colour @ LUMINANCE_WEIGHTS, SATURATION_LUMINANCES, MAX_NATURAL_SATURATIONS))
    excess_share = max(saturation - limit, 0) / max(saturation, limit)
    return log_colour - DESATURATION * excess_share * (log_colour - log_colour @ LUMINANCE_WEIGHTS)
