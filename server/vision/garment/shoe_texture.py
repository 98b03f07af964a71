"""Unwraps a shoe's photo into a texture, without the lining and the reflections that a worn shoe would not show."""

import cv2
import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.cutout import Cutout
from vision.garment.lengths import evaluate_curve
from vision.garment.shoe_model import TEXEL_POSITIONS, TEXEL_RISES, TEXTURE_BOX, interpolate_texels
from vision.layer import Layer
from vision.raster import (
    blur_image,
    dilate_mask,
    erode_mask,
    fill_unknown,
    keep_seeded_components,
    sample_image,
    smoothstep,
)

OUTLINE_INSET_PIXELS = 2
# Zones of the texture. Every view shows the inside of the shoe at the top of IS_OPENING.
IS_OPENING = (TEXEL_POSITIONS > 0.2) & (TEXEL_POSITIONS < 0.36)
IS_CROWN = TEXEL_RISES > 0.99
OPENING_DEPTH_TEXELS = 6
IS_SOLE = TEXEL_RISES < 0.1
IS_ANKLE = (TEXEL_POSITIONS < 0.46) & (TEXEL_RISES > 0.8)
IS_INSTEP = (TEXEL_POSITIONS > 0.42) & (TEXEL_POSITIONS < 0.6) & (TEXEL_RISES > 0.75)
IS_UPPER = (TEXEL_POSITIONS > 0.36) & (TEXEL_POSITIONS < 0.96) & (TEXEL_RISES > 0.45)
# Shadows change the lightness of a lining more than its hue.
LAB_WEIGHTS = np.array([0.6, 1, 1], np.float32)
MAX_LINING_DISTANCE = 13
MIN_UPPER_DISTANCE = 27
MIN_LINING_LIGHTNESS = 42
MAX_LINING_SHARE = 0.7
# Share of the instep that has the lining's colour in an open shoe. White laces can cover half of it, but laces
# are rarely of the tan in which leather is lined.
MIN_OPEN_INSTEP_SHARE = 0.62
MIN_TAN_INSTEP_SHARE = 0.14
TAN_HUE_DEGREES = (45, 95)
TAN_CHROMAS = (9, 45)
SOLE_RISE = 0.16
# Where the side of a shoe is stretched over its top, so that a highlight would become a band.
HIGHLIGHT_ZONE = smoothstep(0.5, 0.66, TEXEL_POSITIONS) * smoothstep(0.25, 0.4, TEXEL_RISES)
# Lightness above that of the leather, from a soft sheen to a full highlight.
HIGHLIGHT_RANGE = (0.02, 0.14)
LEATHER_PERCENTILE = 35
PRINT_KERNEL_TEXELS = 5
# White reflections raise all channels alike. A patch that differs more than this between channels is a panel.
PANEL_CHROMA_RANGE = (0.3, 0.18)
GLOSS_BY_HIGHLIGHT = {0.03: 0.04, 0.25: 0.42}


def unwrap_texture(cutout: Cutout, source: Points, has_gaps: bool) -> tuple[Layer, float]:
    """Return the texture and the gloss. `source` holds each vertex's point in `cutout`."""
    points = interpolate_texels(source)
    colour = sample_image(cutout.colour, points)
    is_solid = (sample_image(cutout.alpha, points) > 0.5) & ~IS_ANKLE | IS_SOLE | (not has_gaps)
    is_solid = keep_seeded_components(is_solid & ~_find_lining(colour, is_solid), IS_SOLE)
    colour, gloss = _remove_highlights(fill_unknown(colour, erode_mask(is_solid, 1)))
    return Layer.from_colour(colour, smoothstep(0.25, 0.75, blur_image(is_solid, 0.8)), TEXTURE_BOX), gloss


def has_holes(texture: Layer) -> bool:
    return bool(texture.alpha.min() < 0.5)


def _find_lining(colour: FloatArray, is_solid: np.ndarray) -> np.ndarray:
    """Return the texels that show the inside of an open shoe; none for a closed shoe or one lined in its own colour."""
    no_lining = np.zeros_like(is_solid)
    is_sample = IS_OPENING & is_solid & dilate_mask(IS_CROWN | ~is_solid, OPENING_DEPTH_TEXELS)
    if not is_sample.any():
        return no_lining
    lab_image = cv2.cvtColor(colour.astype(np.float32), cv2.COLOR_RGB2Lab)
    samples = lab_image[is_sample]
    lining_colour = np.median(samples[samples[:, 0] >= np.median(samples[:, 0])], axis=0)
    distances = np.linalg.norm((lab_image - lining_colour) * LAB_WEIGHTS, axis=2)
    is_like_lining = (distances < MAX_LINING_DISTANCE) | ~is_solid
    min_instep_share = MIN_TAN_INSTEP_SHARE if _is_tan(lining_colour) else MIN_OPEN_INSTEP_SHARE
    if (
        lining_colour[0] < MIN_LINING_LIGHTNESS
        or is_like_lining[IS_INSTEP].mean() < min_instep_share
        or (distances < MIN_UPPER_DISTANCE)[IS_UPPER].mean() > MAX_LINING_SHARE
    ):
        return no_lining
    upper_colour = np.median(lab_image[IS_UPPER & (distances >= MIN_UPPER_DISTANCE)], axis=0)
    if upper_colour[0] > lining_colour[0]:
        return no_lining
    is_nearer = distances < np.linalg.norm((lab_image - upper_colour) * LAB_WEIGHTS, axis=2)
    return keep_seeded_components(is_nearer & (TEXEL_RISES > SOLE_RISE), is_like_lining)


def _is_tan(lab_colour: FloatArray) -> bool:
    _, red, yellow = lab_colour
    hue, chroma = np.degrees(np.arctan2(yellow, red)), np.hypot(red, yellow)
    return bool(TAN_HUE_DEGREES[0] < hue < TAN_HUE_DEGREES[1] and TAN_CHROMAS[0] < chroma < TAN_CHROMAS[1])


def _remove_highlights(colour: FloatArray) -> tuple[FloatArray, float]:
    """Return `colour` without the reflections on its toe, and the gloss that they indicate."""
    crown = colour[:, TEXEL_RISES[0] > 0.5]
    leather = blur_image(np.percentile(crown, LEATHER_PERCENTILE, axis=1, keepdims=True), 2)
    excess = cv2.medianBlur(colour.astype(np.float32), PRINT_KERNEL_TEXELS) - leather
    whiteness = excess.min(axis=2) * smoothstep(*PANEL_CHROMA_RANGE, np.ptp(excess, axis=2) - excess.min(axis=2))
    # A pale sole is as bright as a reflection, but it continues down to the floor.
    is_sole = keep_seeded_components(whiteness > HIGHLIGHT_RANGE[1], TEXEL_RISES < SOLE_RISE)
    whiteness *= HIGHLIGHT_ZONE * (blur_image(is_sole, 2) < 0.05)
    shares = blur_image(smoothstep(*HIGHLIGHT_RANGE, whiteness), 1)[..., None]
    gloss = evaluate_curve(GLOSS_BY_HIGHLIGHT, float(np.percentile(whiteness[HIGHLIGHT_ZONE > 0.5], 96)))
    return np.clip(colour - 0.85 * shares * np.maximum(excess, 0), 0, 1), gloss
