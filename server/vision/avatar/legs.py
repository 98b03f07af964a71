"""Builds the bare leg and the photographed foot."""

from dataclasses import replace

import numpy as np

from vision.avatar.extraction import extract_part
from vision.avatar.regions import Region
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_synthesis import paint_skin
from vision.avatar.skin_tone import SkinTone, compute_mean_shading, convert_from_log
from vision.avatar.subject import Subject
from vision.body.parts import SkinPart
from vision.body.shape import Foot
from vision.layer import CANVAS, Box, Layer
from vision.raster import blur_image, compute_inner_distance, dilate_mask, fill_polygon, smoothstep

# Positions along the leg.
LEG_END_FADE = (1.1, 1.07)
INSTEP_FADE = (1.01, 1.06)
# The shadow of a shoe's collar on the ankle: its depth in log luminance, and its reach in pixels.
COLLAR_SHADOW_DEPTH = 0.22
COLLAR_SHADOW_REACH = 5.0
OPENING_ROW_COUNT = 12
ANKLE_SMOOTHING_PIXELS = 2.5
PLAIN_SHOE_COLOUR = np.array([0.16, 0.15, 0.15], np.float32)
# Shares of the foot's height at which a plain shoe starts, at its sides and in its middle.
PLAIN_SHOE_OPENING = (0.3, 0.68)


def build_leg(subject: Subject, surface: SkinSurface, tone: SkinTone, side: int) -> SkinPart:
    measurement, positions = subject.measurement, surface.positions
    crop = surface.box.get_slices(CANVAS)
    skin, foot = measurement.skin.legs[side], measurement.feet[side].mask[crop]
    # From the shoe's opening down, the photographed foot gives the outline.
    is_below_opening = (np.cumsum(foot.any(axis=1)) > OPENING_ROW_COUNT)[:, None] & (positions > 0.94)
    extent = np.where(
        is_below_opening, np.maximum(surface.alpha, skin[crop] & foot) * subject.person.alpha[crop], surface.alpha
    )
    rounded = smoothstep(0.36, 0.64, blur_image(extent, ANKLE_SMOOTHING_PIXELS))
    alpha = np.where(positions > 0.88, rounded, surface.alpha) * (positions > 0) * smoothstep(*LEG_END_FADE, positions)
    shadow = COLLAR_SHADOW_DEPTH * np.exp(-compute_inner_distance(~foot | skin[crop]) / COLLAR_SHADOW_REACH)
    return paint_skin(subject, skin, replace(surface, alpha=alpha), compute_mean_shading(surface) - shadow, tone)


def build_foot(subject: Subject, tone: SkinTone, side: int) -> Layer:
    """Return the shoe and the instep. The skin fades out upwards, into the leg's layer."""
    region = subject.measurement.feet[side]
    if not region.mask.any():
        return _draw_plain_shoe(region.foot, tone)
    layer = extract_part(subject.person, region.mask, dilate_mask(region.mask, 2) & subject.figure.silhouette)
    if not region.has_bare_ankle:
        return layer
    positions, _ = subject.measurement.shape.legs[side].locate_points(layer.box.create_grid())
    shoe = dilate_mask(subject.label_map[layer.box.get_slices(CANVAS)] == Region.SHOES, 1)
    return layer.apply_mask(np.maximum(blur_image(shoe, 1), smoothstep(*INSTEP_FADE, positions))).trim_margins()


def _draw_plain_shoe(foot: Foot, tone: SkinTone) -> Layer:
    """Draw a foot in a dark slip-on, for a photo whose floor-length hem hides the feet."""
    box = Box.from_points(foot.outline, 8)
    relief = blur_image(fill_polygon(foot.outline - box.origin, box.shape), 4)
    across, along = np.moveaxis((box.create_grid() - foot.outline.min(axis=0)) / np.ptp(foot.outline, axis=0), -1, 0)
    facing = 2 * across - 1
    opening = np.interp(facing**2, [0, 0.6], PLAIN_SHOE_OPENING[::-1])
    on_shoe = smoothstep(-0.015, 0.015, along - opening)[..., None]
    skin = convert_from_log(tone.compute_log_colour(relief - 1, facing))
    colour = skin + on_shoe * (PLAIN_SHOE_COLOUR * relief[..., None] ** 2 - skin)
    return Layer.from_colour(colour, smoothstep(0.42, 0.58, relief) * smoothstep(0, 0.25, along), box)
