"""Draws hair: loose strands along an outline that was cut out without them. Distances are in pixels."""

import numpy as np
from scipy.ndimage import gaussian_filter

from vision.arrays import FloatArray, Mask, Points
from vision.geometry import EPSILON, normalize_vectors
from vision.layer import Layer, composite_layers
from vision.raster import (
    blur_image,
    compute_inner_distance,
    erode_mask,
    fill_unknown,
    resize_image,
    sample_image,
    smoothstep,
)

# Strands start between these depths inside the outline, at this number per pixel.
ROOT_DEPTHS = (1.5, 9.0)
STRAND_DENSITY = 0.28
# Nearer to the outline, the hair's colour is mixed with that of the old top.
PURE_DEPTH = 6.0
STEP_LENGTH = 0.5
STEP_COUNT = 56
MIN_LENGTH_SHARE = 0.3
# Neighbouring strands have similar lengths over this distance, and so form locks.
LOCK_SIGMA = 2.0
# Standard deviations of a strand's angle from the flow, in radians: at its root, and added by its tip.
ROOT_SPREAD = 0.09
TIP_SPREAD = 0.2
# Log brightness, which varies between strands.
BRIGHTNESS_SPREAD = 0.18
STRAND_OPACITY = 0.75
SUPERSAMPLING = 2
# The solid hair gives way to the strands over this depth, at its sides and at its ends.
SIDE_FADE = 2.5
END_FADE = 9
# Painted hair: the length and width of its streaks, and its brightness beside the photographed hair.
STREAK_SIGMAS = (12, 0.7)
SHADOW_GAIN = 0.85
FLOW_SIGMA = 5.0
# The pull of gravity on the flow, beside a photographed direction of weight 1.
GRAVITY_WEIGHT = 0.5


def fray_hair(hair: Layer, share: Mask) -> Layer:
    """Replace the outline of `hair` by strands where `share`, which covers `hair.box`, is 1."""
    depths = compute_inner_distance(hair.alpha)
    generator = np.random.default_rng(0)
    is_root = (depths > ROOT_DEPTHS[0]) & (depths < ROOT_DEPTHS[1])
    is_root &= generator.random(depths.shape) < STRAND_DENSITY * share
    if not is_root.any():
        return hair
    is_inner = depths > SIDE_FADE
    colour = fill_unknown(hair.colour, depths > min(PURE_DEPTH, depths.max() / 2))
    locks = blur_image(generator.standard_normal(depths.shape), LOCK_SIGMA)
    lengths = smoothstep(-2, 2, locks[is_root] / locks.std()) * generator.uniform(MIN_LENGTH_SHARE, 1, is_root.sum())
    paths = _trace_strands(np.argwhere(is_root)[:, ::-1].astype(float), _estimate_flow(colour, is_inner), generator)
    colours = colour[is_root] * np.exp(generator.normal(0, BRIGHTNESS_SPREAD, (len(paths), 1)))
    strands = _draw_strands(paths, np.maximum(lengths, MIN_LENGTH_SHARE), np.minimum(colours, 1), depths.shape)

    below = np.mean([np.roll(hair.alpha, -step, axis=0) for step in range(END_FADE)], axis=0)
    solid = smoothstep(0, SIDE_FADE + 1, depths) * smoothstep(0.2, 1, below)
    return composite_layers([Layer(strands, hair.box), hair.apply_mask(1 - share * (1 - solid))])


def paint_hair(source: Layer, samples: np.ndarray, alpha: Mask) -> Layer:
    """Return hanging hair in shadow, in the colours of `source` at `samples`. All arguments cover its box."""
    noise = gaussian_filter(np.random.default_rng(0).standard_normal(alpha.shape), STREAK_SIGMAS)
    gains = SHADOW_GAIN * np.exp(BRIGHTNESS_SPREAD * noise / noise.std())
    colour = blur_image(fill_unknown(source.colour, erode_mask(samples, SIDE_FADE)), 1)
    return Layer.from_colour(np.minimum(colour * gains[..., None], 1), alpha, source.box)


def _estimate_flow(colour: FloatArray, is_inner: np.ndarray) -> Points:
    """Return the downward unit direction of the hair at each pixel, from the structure tensor."""
    row_slopes, column_slopes = np.gradient(blur_image(colour.mean(axis=2), 0.7))
    tensor = np.dstack([column_slopes**2 - row_slopes**2, -2 * column_slopes * row_slopes])
    energy = blur_image((column_slopes**2 + row_slopes**2) * is_inner, FLOW_SIGMA)[..., None]
    doubled = blur_image(tensor * is_inner[..., None], FLOW_SIGMA) / (energy + EPSILON**1.5)
    angles = np.arctan2(doubled[..., 1], doubled[..., 0] + GRAVITY_WEIGHT) / 2
    return normalize_vectors(blur_image(np.dstack([np.sin(angles), np.cos(angles)]), FLOW_SIGMA / 2))


def _trace_strands(roots: Points, flow: Points, generator: np.random.Generator) -> Points:
    """Return the points of each strand, (strands, STEP_COUNT, 2)."""
    root_turns, tip_turns = generator.normal(0, (ROOT_SPREAD, TIP_SPREAD), (len(roots), 2)).T
    points = [roots + generator.uniform(-0.5, 0.5, roots.shape)]
    for progress in np.linspace(0, 1, STEP_COUNT - 1):
        angles = np.arctan2(*sample_image(flow, points[-1][None])[0].T) + root_turns + progress * tip_turns
        points.append(points[-1] + STEP_LENGTH * np.column_stack([np.sin(angles), np.cos(angles)]))
    return np.stack(points, axis=1)


def _draw_strands(paths: Points, lengths: FloatArray, colours: FloatArray, shape: tuple[int, ...]) -> FloatArray:
    """Return premultiplied pixels. `lengths` is the share of each path over which its strand fades out."""
    opacities = STRAND_OPACITY * smoothstep(1, 0.4, np.linspace(0, 1, STEP_COUNT) / lengths[:, None])
    totals = np.zeros((SUPERSAMPLING * shape[0], SUPERSAMPLING * shape[1], 4), np.float32)
    texels = np.clip(((paths + 0.5) * SUPERSAMPLING).astype(int), 0, np.array(totals.shape[1::-1]) - 1)
    rgba = np.column_stack([colours, np.ones(len(colours))])
    np.add.at(totals, (texels[..., 1], texels[..., 0]), opacities[..., None] * rgba[:, None])
    totals = blur_image(totals, 0.6)
    density = np.maximum(totals[..., 3:], EPSILON)
    return resize_image(totals / density * (1 - np.exp(-2 * density)), shape)
