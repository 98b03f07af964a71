"""Builds the bare leg and the photographed foot."""

from dataclasses import replace

import numpy as np

from vision.arrays import Points
from vision.avatar.extraction import extract_part
from vision.avatar.matte import smooth_outline
from vision.avatar.plain_shoe import draw_plain_shoe
from vision.avatar.regions import Region
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_synthesis import paint_skin
from vision.avatar.skin_tone import SkinTone, compute_mean_shading
from vision.avatar.subject import Subject
from vision.body.parts import SkinPart
from vision.layer import CANVAS, Box, Layer
from vision.raster import blur_image, compute_inner_distance, dilate_mask, smoothstep

# Positions along the leg.
ANKLE_START = 0.94
LEG_END_FADE = (1.1, 1.07)
INSTEP_FADE = (1.01, 1.06)
# The shadow of a shoe's collar on the ankle: its depth in log luminance, and its reach in pixels.
COLLAR_SHADOW_DEPTH = 0.22
COLLAR_SHADOW_REACH = 5.0
OPENING_ROW_COUNT = 12
ANKLE_SMOOTHING_PIXELS = 2.5


def build_leg(subject: Subject, surface: SkinSurface, tone: SkinTone, side: int) -> SkinPart:
    measurement, positions = subject.measurement, surface.positions
    crop = surface.box.get_slices(CANVAS)
    skin, foot = measurement.skin.legs[side], measurement.feet[side].mask[crop]
    # From the shoe's opening down, the photographed foot gives the outline.
    is_below_opening = (np.cumsum(foot.any(axis=1)) > OPENING_ROW_COUNT)[:, None] & (positions > ANKLE_START)
    foot_extent = np.maximum(surface.alpha, skin[crop] & foot) * subject.person.alpha[crop]
    alpha = smooth_outline(np.where(is_below_opening, foot_extent, surface.alpha), ANKLE_SMOOTHING_PIXELS)
    alpha *= (positions > 0) * smoothstep(*LEG_END_FADE, positions)
    shadow = COLLAR_SHADOW_DEPTH * np.exp(-compute_inner_distance(~foot | skin[crop]) / COLLAR_SHADOW_REACH)
    return paint_skin(subject, skin, replace(surface, alpha=alpha), compute_mean_shading(surface) - shadow, tone)


def build_foot(subject: Subject, tone: SkinTone, side: int) -> Layer:
    """Return the shoe and the instep. The skin fades out upwards, into the leg's layer."""
    region, other_region = subject.measurement.feet[side], subject.measurement.feet[1 - side]
    if not region.mask.any() and other_region.mask.any():
        return _mirror_foot(build_foot(subject, tone, 1 - side), other_region.ankle, region.ankle)
    if not region.mask.any():
        return draw_plain_shoe(region.foot, tone)
    layer = extract_part(subject.person, region.mask, dilate_mask(region.mask, 2) & subject.figure.silhouette)
    if not region.has_bare_ankle:
        return layer
    positions, _ = subject.measurement.shape.legs[side].locate_points(layer.box.create_grid())
    shoe = dilate_mask(subject.label_map[layer.box.get_slices(CANVAS)] == Region.SHOES, 1)
    return layer.apply_mask(np.maximum(blur_image(shoe, 1), smoothstep(*INSTEP_FADE, positions))).trim_margins()


def _mirror_foot(layer: Layer, source_ankle: Points, target_ankle: Points) -> Layer:
    height, width = layer.box.shape
    left = round(target_ankle[0] + source_ankle[0] - layer.box.right)
    top = round(target_ankle[1] - source_ankle[1] + layer.box.top)
    return Layer(layer.pixels[:, ::-1].copy(), Box(left, top, left + width, top + height))
