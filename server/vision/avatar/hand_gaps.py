"""Finds the old bottom where it shows between the fingers and was parsed as skin. Colours are in CIELAB."""

import numpy as np

from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.layer import CANVAS, Box
from vision.raster import blur_image

# In torso lengths, from the knuckles.
HAND_REACH = 0.22
MIN_SAMPLE_COUNT = 100
# A greyer colour has no reliable hue.
MIN_CHROMA = 8.0
MIN_HUE_DIFFERENCE_RADIANS = np.radians(30)
# Of the way from the hue of the skin to that of the bottom. A finger also reflects the bottom's colour.
MIN_HUE_SHARE = 0.5
# A pixel with less than this share of the skin's lightness needs less of the bottom's hue.
MAX_SHADOW_LIGHTNESS_SHARE = 0.5
MIN_SHADOW_HUE_SHARE = 0.3
NOISE_SIGMA_PIXELS = 1.0


def select_hand_gaps(subject: Subject, side: int) -> np.ndarray:
    """A gap is darker than the rest of the bottom, but has its hue."""
    figure, gaps = subject.figure, np.zeros(CANVAS.shape, bool)
    knuckles = figure.landmarks.get_hand_axis(side)[1]
    crop = Box.from_points(knuckles, HAND_REACH * figure.landmarks.torso_length).intersect(CANVAS).get_slices(CANVAS)
    skin, bottom = subject.measurement.skin.arms[side][crop], subject.label_map[crop] == Region.LOWER
    if min(skin.sum(), bottom.sum()) < MIN_SAMPLE_COUNT:
        return gaps
    chromas = blur_image(figure.lab_image[crop], NOISE_SIGMA_PIXELS)[..., 1:] @ np.array([1, 1j])
    skin_chroma, bottom_chroma = (
        np.median(chromas[mask].real) + 1j * np.median(chromas[mask].imag) for mask in (skin, bottom)
    )
    hue_difference = np.angle(bottom_chroma * np.conj(skin_chroma))
    if abs(bottom_chroma) < MIN_CHROMA or abs(hue_difference) < MIN_HUE_DIFFERENCE_RADIANS:
        return gaps
    hue_shares = 1 - np.abs(np.angle(chromas / bottom_chroma) / hue_difference)
    lightness = figure.lab_image[crop][..., 0]
    is_dark = lightness < MAX_SHADOW_LIGHTNESS_SHARE * np.median(lightness[skin])
    has_bottom_hue = hue_shares > np.where(is_dark, MIN_SHADOW_HUE_SHARE, MIN_HUE_SHARE)
    gaps[crop] = skin & has_bottom_hue & (np.abs(chromas) > MIN_CHROMA)
    return gaps
