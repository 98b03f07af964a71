"""Draws a foot in a dark slip-on, for a photo whose floor-length hem hides the feet."""

import numpy as np

from vision.avatar.matte import smooth_outline
from vision.avatar.skin_tone import SkinTone, convert_from_log
from vision.body.shape import Foot
from vision.layer import Box, Layer
from vision.raster import blur_image, fill_polygon, smoothstep

LEATHER_COLOUR = np.array([0.15, 0.14, 0.14], np.float32)
ROUNDING_PIXELS = 3.5
# Positions run from 0 at the ankle to 1 at the toes.
ANKLE_FADE = (0.0, 0.3)
OPENING_AT_MIDDLE = 0.66
OPENING_CURVATURE = 0.55
OPENING_SOFTNESS = 0.015
GLOSS_POSITION = 0.8
GLOSS_RADII = (0.4, 0.07)
GLOSS_STRENGTH = 0.14


def draw_plain_shoe(foot: Foot, tone: SkinTone) -> Layer:
    box = Box.from_points(foot.outline, 2 * ROUNDING_PIXELS)
    mask = fill_polygon(foot.outline - box.origin, box.shape)
    relief = blur_image(mask, ROUNDING_PIXELS)
    across, along = np.moveaxis((box.create_grid() - foot.outline.min(axis=0)) / np.ptp(foot.outline, axis=0), -1, 0)
    facing = 2 * across - 1

    skin = convert_from_log(tone.compute_log_colour(relief - 1, facing))
    gloss = GLOSS_STRENGTH * np.exp(
        -((facing / GLOSS_RADII[0]) ** 2) - ((along - GLOSS_POSITION) / GLOSS_RADII[1]) ** 2
    )
    leather = LEATHER_COLOUR * relief[..., None] ** 2 + gloss[..., None]
    on_shoe = smoothstep(-OPENING_SOFTNESS, OPENING_SOFTNESS, along - OPENING_AT_MIDDLE + OPENING_CURVATURE * facing**2)
    alpha = smooth_outline(mask, ROUNDING_PIXELS) * smoothstep(*ANKLE_FADE, along)
    return Layer.from_colour(skin + on_shoe[..., None] * (leather - skin), alpha, box)
