"""Builds the bare neck, shoulders and chest."""

from dataclasses import replace

import numpy as np

from vision.avatar.matte import smooth_outline
from vision.avatar.regions import Region
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_synthesis import paint_skin
from vision.avatar.skin_tone import SkinTone, compute_mean_shading
from vision.avatar.subject import Subject
from vision.body.parts import SkinPart
from vision.layer import CANVAS
from vision.raster import blur_image, dilate_mask

# In pixels.
REAL_OUTLINE_REACH = 6.0
OUTLINE_SIGMA = 3.9
RIM_SIGMA = 5.0
# How much darker the outline is, in log luminance: the skin turns away from the camera there.
RIM_DEPTH = 0.22


def build_torso(subject: Subject, surface: SkinSurface, tone: SkinTone) -> SkinPart:
    """The photo's outline replaces the modelled one wherever the neck is bare."""
    skin = subject.measurement.skin.torso
    crop = surface.box.get_slices(CANVAS)
    is_beside_neck = dilate_mask(skin[crop], REAL_OUTLINE_REACH) & (subject.label_map[crop] == Region.BACKGROUND)
    extent = np.maximum(surface.alpha, skin[crop] & dilate_mask(surface.alpha, REAL_OUTLINE_REACH)) * ~is_beside_neck
    alpha = smooth_outline(extent, OUTLINE_SIGMA)
    shading = compute_mean_shading(surface) - 2 * RIM_DEPTH * (1 - blur_image(alpha, RIM_SIGMA))
    return paint_skin(subject, skin, replace(surface, alpha=alpha), shading, tone)
