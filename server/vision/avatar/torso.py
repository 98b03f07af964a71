"""Builds the bare neck, shoulders and chest."""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.long_hair import select_moved_strands
from vision.avatar.neck_outline import trace_bare_torso
from vision.avatar.regions import Region
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_synthesis import paint_skin
from vision.avatar.skin_tone import SkinTone, compute_mean_shading
from vision.avatar.subject import Subject
from vision.body.parts import SkinPart
from vision.geometry import EPSILON
from vision.layer import CANVAS, Layer
from vision.raster import blur_image, dilate_mask, erode_mask, keep_seeded_components

# In pixels.
RIM_SIGMA = 5.0
STRAP_SIGMA = 7.0
STRAND_REACH = 25.0
HEAD_SHADOW_SIGMA = 7.0
# How much darker the outline is, in log luminance: the skin turns away from the camera there.
RIM_DEPTH = 0.17
HEAD_SHADOW_DEPTH = 0.4
# In CIELAB lightness.
MAX_SKIN_DETAIL = 13.0
# In texture coordinates: the distance from the middle, and v.
SHOULDER_START = (0.2, 0.3)
THROAT_END = 0.45
# Gaussians: distance from the middle, v, width and length in texture coordinates, and height in log luminance.
CHEST_FEATURES = {
    "upper chest": (0.15, 0.66, 0.17, 0.13, 0.05),
    "sternal notch": (0.0, 0.43, 0.04, 0.03, -0.06),
    "breastbone": (0.0, 0.83, 0.06, 0.13, -0.08),
    "below the collarbone": (0.33, 0.53, 0.06, 0.07, -0.06),
    "side of the chest": (0.38, 0.76, 0.08, 0.18, -0.09),
}


def build_torso(subject: Subject, surface: SkinSurface, tone: SkinTone, head: Layer) -> SkinPart:
    crop = surface.box.get_slices(CANVAS)
    skin, label_map = subject.measurement.skin.torso.copy(), subject.label_map[crop]
    alpha = trace_bare_torso(subject, surface, head)
    shading = compute_mean_shading(surface) + _shade_chest(surface) - 2 * RIM_DEPTH * (1 - blur_image(alpha, RIM_SIGMA))
    strands = select_moved_strands(subject, head, alpha, surface.box)
    casts_shadow = np.isin(label_map, (Region.FACE, Region.HAIR)) & (surface.texture_points[..., 1] < SHOULDER_START[1])
    shading -= HEAD_SHADOW_DEPTH * blur_image(casts_shadow & ~strands, HEAD_SHADOW_SIGMA)
    # Skin colour that the throat does not lead to is a scarf, a collar or a print.
    skin[crop] = keep_seeded_components(skin[crop], dilate_mask(casts_shadow, 2))
    skin[crop] &= ~_select_marks(subject, skin[crop], surface) & ~strands
    return paint_skin(subject, skin, replace(surface, alpha=alpha), shading, tone)


def _shade_chest(surface: SkinSurface) -> FloatArray:
    """Return the form of the chest in log luminance, which the limb model's training photos do not show."""
    from_middle, rows = np.abs(surface.texture_points[..., 0] - 0.5), surface.texture_points[..., 1]
    return np.sum(
        [
            height * np.exp(-np.square((from_middle - column) / width) - np.square((rows - row) / length))
            for column, row, width, length, height in CHEST_FEATURES.values()
        ],
        axis=0,
    )


def _select_marks(subject: Subject, skin: np.ndarray, surface: SkinSurface) -> np.ndarray:
    """Return the straps, chains, strands of hair and patches of sunlight that were parsed as skin."""
    crop = surface.box.get_slices(CANVAS)
    lightness = subject.figure.lab_image[crop][..., 0]
    from_middle, rows = np.abs(surface.texture_points[..., 0] - 0.5), surface.texture_points[..., 1]
    long_hair = (subject.label_map[crop] == Region.HAIR) & (rows > SHOULDER_START[1])
    is_exposed = (from_middle > SHOULDER_START[0]) | (rows > THROAT_END) | dilate_mask(long_hair, STRAND_REACH)
    is_exposed &= erode_mask(skin, 2) & (rows > SHOULDER_START[1])
    local_mean = blur_image(lightness * skin, STRAP_SIGMA) / (blur_image(skin, STRAP_SIGMA) + EPSILON)
    return dilate_mask(is_exposed & (np.abs(lightness - local_mean) > MAX_SKIN_DETAIL), STRAP_SIGMA)
