"""Moves a measured skin colour towards the hue and saturation of a limb in white light."""

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.skin_tone import LUMINANCE_WEIGHTS

# Log(red / green) of a limb in white light, per log(red / blue), and the share of any excess that is removed.
LIMB_REDNESS_RANGE = (0.45, 0.55)
HUE_CORRECTION = 0.65
# Pale skin is pink by this much more.
REDNESS_TOLERANCE = 0.025
# Log(red / green) of a pale limb at these log luminances, and its log(green / blue). Less looks grey.
PALLOR_LUMINANCES = (-0.8, -0.5, -0.25)
PALE_REDNESSES = (0.33, 0.25, 0.16)
PALE_YELLOWNESS = 0.14
# Relative to the measured saturation, so that the skin of a monochrome photo stays monochrome.
MAX_SATURATION_GAIN = 0.2
# Log(red / blue), and the share of the excess over it that is removed.
MAX_NATURAL_SATURATION = 0.8
DESATURATION = 0.65


def correct_chroma(log_colour: FloatArray) -> FloatArray:
    """The result has the luminance of `log_colour`."""
    return _limit_saturation(_correct_pallor(_correct_hue(log_colour)))


def _correct_hue(log_colour: FloatArray) -> FloatArray:
    """Cheeks and knuckles are redder than a limb, and clothes, walls and leaves colour the light."""
    red, green, blue = log_colour
    min_redness, max_redness = np.multiply(LIMB_REDNESS_RANGE, max(red - blue, 0))
    natural = np.clip(red - green, min_redness, max_redness + REDNESS_TOLERANCE)
    shift = HUE_CORRECTION * (natural - (red - green)) * np.array([0.5, -0.5, 0])
    return log_colour + shift - shift @ LUMINANCE_WEIGHTS


def _correct_pallor(log_colour: FloatArray) -> FloatArray:
    """A face in blue shade or in a muted photo looks natural, but a whole limb of its median colour does not."""
    red, green, blue = log_colour
    pale_redness = np.interp(log_colour @ LUMINANCE_WEIGHTS, PALLOR_LUMINANCES, PALE_REDNESSES)
    deficits = np.array([pale_redness - (red - green), 0, PALE_YELLOWNESS - (green - blue)])
    shift = np.clip(deficits * 2 / 3, 0, MAX_SATURATION_GAIN * max(red - blue, 0)) * (1, 0, -1)
    return log_colour + shift - shift @ LUMINANCE_WEIGHTS


def _limit_saturation(log_colour: FloatArray) -> FloatArray:
    """Make-up and warm light look natural on a face, but a whole limb of that colour looks painted."""
    saturation = float(np.ptp(log_colour))
    excess_share = max(saturation - MAX_NATURAL_SATURATION, 0) / max(saturation, MAX_NATURAL_SATURATION)
    return log_colour - DESATURATION * excess_share * (log_colour - log_colour @ LUMINANCE_WEIGHTS)
