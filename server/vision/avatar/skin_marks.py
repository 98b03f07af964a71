"""Finds the straps, collars, chains, strands of hair and patches of sunlight on the neck that were parsed as skin."""

import numpy as np

from vision.arrays import FloatArray, RgbImage
from vision.avatar.regions import Region
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_tone import SkinTone, convert_to_log
from vision.avatar.subject import Subject
from vision.geometry import EPSILON
from vision.layer import CANVAS
from vision.raster import blur_image, dilate_mask, erode_mask, open_mask

# In torso lengths.
CHIN_RADIUS = 0.03
# A highlight keeps this share of the tone's log(red / green). A white or cream collar has less.
MIN_HIGHLIGHT_REDNESS = 0.35
# In pixels.
STRAP_SIGMA = 7.0
STRAND_REACH = 25.0
TEXTURE_SIGMA = 1.5
JAW_WIDTH = 8.0
MIN_PATCH_RADIUS = 4.0
# In CIELAB lightness: a pixel's difference from the skin around it, and the mean strength of fine detail.
MAX_SKIN_DETAIL = 13.0
MAX_SKIN_TEXTURE = 4.5
# Difference from the tone at equal luminance, in sRGB values of 0..1.
MAX_SKIN_CAST = 0.11
MAX_CHEST_CAST = 0.07
# With more than this share of marks, all the skin below the jaw is a high collar.
MAX_MARKED_SHARE = 0.6
# In texture coordinates: the distance from the middle, and v.
SHOULDER_START = (0.2, 0.3)
THROAT_END = 0.45
CHEST_START = 0.35


def select_skin_marks(subject: Subject, skin: np.ndarray, surface: SkinSurface, tone: SkinTone) -> np.ndarray:
    """`skin` and the result cover `surface.box`."""
    crop = surface.box.get_slices(CANVAS)
    inner_skin = erode_mask(skin, 2)
    casts = _measure_casts(subject.photo[crop], tone) * inner_skin
    marks = dilate_mask(casts > MAX_SKIN_CAST, STRAP_SIGMA)
    # The jaw has an edge of its own, and a short beard may be parsed as skin.
    chin = subject.figure.select_stroke(subject.measurement.shape.chin, CHIN_RADIUS)
    is_jaw = dilate_mask((subject.figure.face | chin)[crop], JAW_WIDTH)
    marks |= dilate_mask(inner_skin & ~is_jaw & _select_detail(subject, skin, surface), STRAP_SIGMA) & ~is_jaw
    if marks[skin].sum() > MAX_MARKED_SHARE * skin.sum():
        return marks | ~is_jaw
    # The chest is lit more evenly than the throat, so a weaker cast there is a pink or beige top.
    is_shoulder = np.abs(surface.texture_points[..., 0] - 0.5) > SHOULDER_START[0]
    is_tinted = (casts > MAX_CHEST_CAST) & (is_shoulder | (surface.texture_points[..., 1] > CHEST_START)) & ~is_jaw
    marks |= dilate_mask(open_mask(is_tinted, MIN_PATCH_RADIUS), STRAP_SIGMA)
    # What is left between several marks is rarely skin.
    return marks | dilate_mask(marks, STRAP_SIGMA) & ~open_mask(skin & ~marks, MIN_PATCH_RADIUS) & ~is_jaw


def _measure_casts(photo: RgbImage, tone: SkinTone) -> FloatArray:
    colours = blur_image(photo / np.float32(255), 1)
    log_colours = convert_to_log(colours)
    casts = np.linalg.norm(tone.measure_cast(log_colours - tone.log_colour), axis=2)
    redness, tone_redness = log_colours[..., 0] - log_colours[..., 1], tone.log_colour[0] - tone.log_colour[1]
    is_highlight = (redness > MIN_HIGHLIGHT_REDNESS * tone_redness) & (redness < tone_redness)
    is_highlight &= (log_colours > tone.log_colour).all(axis=2)
    return casts * colours.max(axis=2) * ~is_highlight


def _select_detail(subject: Subject, skin: np.ndarray, surface: SkinSurface) -> np.ndarray:
    crop = surface.box.get_slices(CANVAS)
    lightness = subject.figure.lab_image[crop][..., 0]
    local_mean = blur_image(lightness * skin, STRAP_SIGMA) / (blur_image(skin, STRAP_SIGMA) + EPSILON)
    texture = blur_image(np.abs(lightness - blur_image(lightness, TEXTURE_SIGMA)) * erode_mask(skin, 3), 2)
    # The throat has the shadows of the jaw and of its own muscles.
    from_middle, rows = np.abs(surface.texture_points[..., 0] - 0.5), surface.texture_points[..., 1]
    long_hair = (subject.label_map[crop] == Region.HAIR) & (rows > SHOULDER_START[1])
    is_exposed = (from_middle > SHOULDER_START[0]) | (rows > THROAT_END) | dilate_mask(long_hair, STRAND_REACH)
    is_exposed &= rows > SHOULDER_START[1]
    return is_exposed & (np.abs(lightness - local_mean) > MAX_SKIN_DETAIL) | (texture > MAX_SKIN_TEXTURE)
