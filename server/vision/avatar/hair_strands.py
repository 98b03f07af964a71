"""Draws hair: loose strands along an outline that was cut out without them. Distances are in pixels."""

import cv2
import numpy as np
from scipy.ndimage import gaussian_filter

from vision.arrays import FloatArray, Mask, Points
from vision.geometry import EPSILON, normalize_vectors
from vision.layer import Box, Layer
from vision.raster import blur_image, erode_mask, fill_unknown, sample_image, smoothstep

# The ends of the hair spread this far along its flow. They thin out over a shorter distance, so it keeps its length.
STRAND_REACH = 22
THINNING_REACH = 14
STRAND_STEPS = np.arange(-STRAND_REACH, THINNING_REACH, 1.5, dtype=np.float32)
# The outline that the print of an old top left ragged is rounded first.
OUTLINE_SIGMA = 3.5
OUTLINE_RAMP = (0.3, 0.7)
SOLID_RAMP = (0.85, 1.0)
# The width of single strands, and of the locks that they form.
STRAND_SIGMA = 0.55
LOCK_SIGMA = 1.6
# The standard deviation that the strands add to an opacity of 0.5.
OPACITY_SPREAD = 0.2
OPACITY_RAMP = (0.12, 1.0)
# Nearer to the outline, the hair's colour is mixed with that of the old top.
SAMPLE_MARGIN = 2.5
# Log brightness, which varies between strands.
BRIGHTNESS_SPREAD = 0.18
# Painted hair: the length and width of its streaks, and its brightness beside the photographed hair.
STREAK_SIGMAS = (12, 0.7)
SHADOW_GAIN = 0.85
FLOW_SIGMA = 5.0
# The pull of gravity on the flow, beside a photographed direction of weight 1.
GRAVITY_WEIGHT = 0.6


def fray_hair(hair: Layer, share: Mask) -> Layer:
    """Replace the outline of `hair` by strands where `share`, which covers `hair.box`, is 1."""
    is_inner = erode_mask(hair.alpha, SAMPLE_MARGIN)
    if not (share.any() and is_inner.any()):
        return hair
    flow = _estimate_flow(hair.colour, is_inner)
    noise = np.random.default_rng(0).standard_normal(share.shape)
    strands = _blur_along_flow(blur_image(noise, STRAND_SIGMA) + blur_image(noise, LOCK_SIGMA), flow)
    strands /= strands.std()

    density = blur_image(_blur_along_flow(smoothstep(*OUTLINE_RAMP, blur_image(hair.alpha, OUTLINE_SIGMA)), flow), 1)
    alpha = smoothstep(*OPACITY_RAMP, density + OPACITY_SPREAD * strands * 4 * density * (1 - density))
    # Only the ends thin out: a pixel keeps its opacity if the hair goes on below it.
    below = _blur_along_flow(hair.alpha, flow, np.arange(STRAND_REACH, dtype=np.float32))
    alpha = np.maximum(alpha, hair.alpha * smoothstep(*SOLID_RAMP, below))

    drawn = _blur_along_flow(fill_unknown(hair.colour, is_inner), flow) * np.exp(BRIGHTNESS_SPREAD * strands[..., None])
    colour = drawn + smoothstep(0.5, 1, hair.alpha * density)[..., None] * (hair.colour - drawn)
    frayed = Layer.from_colour(np.minimum(colour, 1), alpha, hair.box)
    return Layer(hair.pixels + share[..., None] * (frayed.pixels - hair.pixels), hair.box)


def paint_hair(source: Layer, samples: np.ndarray, alpha: Mask) -> Layer:
    """Return hanging hair in shadow, in the colours of `source` at `samples`. All arguments cover its box."""
    noise = gaussian_filter(np.random.default_rng(0).standard_normal(alpha.shape), STREAK_SIGMAS)
    gains = SHADOW_GAIN * np.exp(BRIGHTNESS_SPREAD * noise / noise.std())
    colour = blur_image(fill_unknown(source.colour, erode_mask(samples, SAMPLE_MARGIN)), 1)
    return Layer.from_colour(np.minimum(colour * gains[..., None], 1), alpha, source.box)


def _estimate_flow(colour: FloatArray, is_inner: np.ndarray) -> Points:
    """Return the unit direction of the hair at each pixel, from the structure tensor. It continues outside the hair."""
    row_slopes, column_slopes = np.gradient(blur_image(colour.mean(axis=2), 0.7))
    tensor = np.dstack([column_slopes**2 - row_slopes**2, -2 * column_slopes * row_slopes])
    energy = blur_image((column_slopes**2 + row_slopes**2) * is_inner, FLOW_SIGMA)[..., None]
    doubled = fill_unknown(blur_image(tensor * is_inner[..., None], FLOW_SIGMA) / (energy + EPSILON**1.5), is_inner)
    angles = np.arctan2(doubled[..., 1], doubled[..., 0] + GRAVITY_WEIGHT) / 2
    return normalize_vectors(np.dstack([np.sin(angles), np.cos(angles)])).astype(np.float32)


def _blur_along_flow(image: FloatArray, flow: Points, steps: np.ndarray = STRAND_STEPS) -> FloatArray:
    grid = Box(0, 0, flow.shape[1], flow.shape[0]).create_grid()
    return np.mean([sample_image(image, grid + step * flow, cv2.BORDER_REPLICATE) for step in steps], axis=0)
