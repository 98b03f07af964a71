"""Builds the bare neck, shoulders and chest."""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.long_hair import select_moved_strands
from vision.avatar.neck_outline import trace_bare_torso
from vision.avatar.neck_shading import match_neck_to_head
from vision.avatar.regions import Region
from vision.avatar.skin_marks import select_skin_marks
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_synthesis import paint_skin
from vision.avatar.skin_tone import SkinTone, compute_mean_shading
from vision.avatar.subject import Subject
from vision.body.parts import SkinPart
from vision.layer import CANVAS, Layer
from vision.raster import blur_image, dilate_mask, keep_seeded_components

# In pixels.
RIM_SIGMA = 5.0
HEAD_SHADOW_SIGMA = 7.0
# How much darker the outline is, in log luminance: the skin turns away from the camera there.
RIM_DEPTH = 0.17
HEAD_SHADOW_DEPTH = 0.35
# The shadows of the jaw, the hair and the outline add up to at most this.
MAX_SHADOW_DEPTH = 0.36
# In texture v.
HEAD_SHADOW_END = 0.3
# Gaussians: distance from the middle, v, width and length in texture coordinates, and height in log luminance.
CHEST_FEATURES = {
    "shoulders": (0.2, 0.45, 0.3, 0.25, -0.025),
    "upper chest": (0.15, 0.66, 0.17, 0.13, 0.04),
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
    casts_shadow = np.isin(label_map, (Region.FACE, Region.HAIR)) & (surface.texture_points[..., 1] < HEAD_SHADOW_END)
    shading -= HEAD_SHADOW_DEPTH * blur_image(casts_shadow & ~strands, HEAD_SHADOW_SIGMA)
    shading = np.where(shading < 0, MAX_SHADOW_DEPTH * np.tanh(shading / MAX_SHADOW_DEPTH), shading)
    skin[crop] &= ~select_skin_marks(subject, skin[crop], surface, tone) & ~strands
    # Skin colour that the throat does not lead to is a scarf, a collar or a print.
    skin[crop] = keep_seeded_components(skin[crop], dilate_mask(casts_shadow, 2))
    part = paint_skin(subject, skin, replace(surface, alpha=alpha), shading, tone)
    return replace(part, layer=match_neck_to_head(subject, part.layer, head, tone))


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
