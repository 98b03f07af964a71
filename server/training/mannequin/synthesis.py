"""Draws a mannequin in a garment. An image has the channels red, green, blue, alpha and mannequin, in 0..1."""

import cv2
import numpy as np
from numpy.random import Generator

from training.garments.augmentation import create_smooth_noise, sample_colour
from training.mannequin.sources import Garment
from vision.arrays import FloatArray, Mask, Points
from vision.garment.outline import fill_above, find_row_extents
from vision.labels import Category
from vision.raster import blur_image, compute_inner_distance, dilate_mask, fill_polygon

ALPHA, MANNEQUIN = 3, 4
RIGHT, DOWN = np.eye(2)
# Above and below the garment, and beside it, in pixels.
MARGINS = (64, 24)
# White, linen, skin, black, grey and wood, with their shares.
MATERIAL_COLOURS = np.array(
    [(0.9, 0.9, 0.89), (0.85, 0.79, 0.68), (0.85, 0.68, 0.56), (0.11, 0.11, 0.12), (0.5, 0.5, 0.5), (0.55, 0.38, 0.24)]
)
MATERIAL_SHARES = (0.33, 0.2, 0.12, 0.2, 0.1, 0.05)
HEAD_SHARE = 0.1
KNOB_SHARE = 0.35
ARM_SHARE = 0.4
HIP_SHARE = 0.5
LEG_SHARE = 0.5
STAND_SHARE = 0.45
# Per chest width. A wider outline above the armpits has sleeves.
MAX_SLEEVELESS_WIDTH = 1.12


def sample_material_colour(rng: Generator) -> FloatArray:
    colour = rng.choice(MATERIAL_COLOURS, p=MATERIAL_SHARES) * rng.normal(1, 0.07) * rng.normal(1, 0.02, 3)
    return colour.astype(np.float32)


def add_mannequin(image: FloatArray, garment: Garment, rng: Generator) -> FloatArray:
    """`image` shows `garment`, which is a bottom or has its neck labelled."""
    margin_y, margin_x = MARGINS
    image = np.pad(image, ((margin_y, margin_y), (margin_x, margin_x), (0, 0)))
    front, origin = image[..., ALPHA].copy(), np.array([margin_x, margin_y])
    body, fittings = np.zeros((2, *front.shape), np.uint8)
    rows, extents = np.flatnonzero((front > 0.5).any(axis=1)), find_row_extents(front > 0.5)
    if garment.armpits is None or garment.neck_edge is None:
        left_x, right_x = extents[rows[len(rows) // 15]]
        width, waist = right_x - left_x, np.array([(left_x + right_x) / 2, rows[0]])
        _draw_block(body, waist + 0.2 * width * DOWN, rng.uniform(0.4, 0.48) * width, -rng.uniform(0.25, 0.9) * width)
    else:
        armpits, edge = garment.armpits + origin, garment.neck_edge + origin
        width = np.linalg.norm(armpits[1] - armpits[0])
        outline_width = np.ptp(extents[rows[0] : max(int(armpits[:, 1].min()), rows[0] + 1)], axis=1).max()
        _draw_bust(body, fittings, armpits, edge, outline_width < MAX_SLEEVELESS_WIDTH * width, rng)
        front *= 1 - fill_above(edge, front.shape)
    hem = np.array([extents[rows[-len(rows) // 8]].mean(), rows[-1]])
    if garment.category in (Category.TOP, Category.OUTERWEAR) and rng.random() < HIP_SHARE:
        _draw_block(body, hem - 0.3 * width * DOWN, rng.uniform(0.36, 0.46) * width, rng.uniform(0.35, 0.8) * width)
    if garment.category in (Category.DRESS, Category.BOTTOM) and rng.random() < LEG_SHARE:
        for offset in np.array([-1, 1]) * rng.uniform(0.15, 0.35) * width:
            knee = hem + offset * RIGHT - 0.3 * width * DOWN
            _draw_limb(body, knee, knee + width * rng.normal((0, 0.9), (0.06, 0.25)), rng.uniform(0.1, 0.17) * width)
    elif rng.random() < STAND_SHARE:
        foot = hem + rng.uniform(0.1, 1) * margin_y * DOWN
        _draw_limb(fittings, hem - 0.3 * width * DOWN, foot, rng.uniform(0.02, 0.06) * width)
        _draw_ellipse(fittings, foot, rng.integers(2) * width * rng.uniform((0.2, 0.04), (0.45, 0.1)))
    mask = blur_image(body | fittings, 0.6)
    colours = np.array([sample_colour(rng) * rng.random(), sample_material_colour(rng)])
    shading, highlights = _shade_surface(mask, rng)
    shading *= 1 - rng.uniform(0, 0.6) * blur_image(front, rng.uniform(0.8, 3))
    shaded = colours[dilate_mask(body, 1).astype(np.intp)] * shading[..., None] + highlights[..., None]
    weights = mask * (1 - front)
    colour_weights = np.maximum(weights, (image[..., ALPHA] < 0.5) & (mask > 0))
    colour = cv2.blendLinear(shaded, image[..., :3], colour_weights, 1 - colour_weights)
    return np.dstack([colour, np.maximum(image[..., ALPHA], mask), weights])


def _draw_bust(
    body: np.ndarray, fittings: np.ndarray, armpits: Points, edge: Points, is_sleeveless: bool, rng: Generator
) -> None:
    width, half_opening = np.linalg.norm(armpits[1] - armpits[0]), np.linalg.norm(edge[-1] - edge[0]) / 2
    radius = np.clip(0.95 * half_opening, 0.08 * width, rng.uniform(0.11, 0.18) * width)
    slope = rng.uniform(0.25, 0.55)
    base = edge[[0, -1]].mean(axis=0) - slope * max(half_opening - radius, 0) * DOWN
    half_span = rng.uniform(0.44, 0.6) * width if is_sleeveless else max(half_opening, radius)
    shoulders = base + np.outer([-1, 1], (half_span, 0)) + slope * (half_span - radius) * DOWN
    chest = armpits.mean(axis=0) + 0.85 * (armpits - armpits.mean(axis=0))
    torso = [chest[0], shoulders[0], base - radius * RIGHT, base + radius * RIGHT, shoulders[1], chest[1]]
    body[fill_polygon(np.array(torso), body.shape) + fill_polygon(edge, body.shape) > 0.5] = 1
    height = rng.uniform(0.06, 0.42) * width
    top = base - height * DOWN
    _draw_block(body, base + radius * DOWN, radius, -height - radius)
    if rng.random() < HEAD_SHARE:
        _draw_ellipse(body, top - radius * DOWN, radius * rng.normal((1.5, 2), 0.1))
    elif rng.random() < KNOB_SHARE:
        _draw_ellipse(fittings, top - 0.2 * radius * DOWN, radius * np.array([1, 0.35]))
        _draw_ellipse(fittings, top - 0.7 * radius * DOWN, radius * rng.uniform(0.2, 0.7, 2))
    if rng.random() < ARM_SHARE:
        radius, length = width * rng.uniform((0.08, 0.4), (0.13, 1.9))
        for sign, shoulder, armpit in zip((-1, 1), shoulders, armpits, strict=True):
            joint = shoulder + radius * DOWN if is_sleeveless else armpit + sign * radius * RIGHT
            _draw_limb(body, joint, joint + length * np.array([sign * rng.uniform(0.03, 0.25), 1]), radius)
    body[:] = blur_image(body, max(0.03 * width, 1)) > 0.5


def _draw_ellipse(mask: np.ndarray, centre: Points, radii: Points) -> None:
    cv2.ellipse(mask, (centre.tolist(), (2 * radii).tolist(), 0), (1,), cv2.FILLED)


def _draw_block(mask: np.ndarray, start: Points, radius: float, length: float) -> None:
    """Draw an upright cylinder that extends by `length` downwards from `start`, and has a rounded end."""
    end = start + length * DOWN
    first, last = np.array([start - radius * RIGHT, end + radius * RIGHT], int).tolist()
    cv2.rectangle(mask, first, last, (1,), cv2.FILLED)
    _draw_ellipse(mask, end, np.array([radius, 0.2 * radius]))


def _draw_limb(mask: np.ndarray, start: Points, end: Points, radius: float) -> None:
    for fraction in np.linspace(0, 1, 24):
        _draw_ellipse(mask, start + fraction * (end - start), np.full(2, radius * (1 - 0.4 * fraction)))


def _shade_surface(mask: Mask, rng: Generator) -> tuple[FloatArray, FloatArray]:
    """Return the diffuse light and the highlights on the inflated `mask`: matte or glossy plastic, or cloth."""
    heights = blur_image(np.sqrt(compute_inner_distance(mask)), 2) * rng.uniform(2, 5)
    slope_y, slope_x = np.gradient(heights + 2 * create_smooth_noise(rng, mask.shape, (12, 8))[..., 0])
    light_x, light_y = map(float, rng.normal((0, 0.3), (0.6, 0.3)))
    cosines = (1 + light_x * slope_x + light_y * slope_y) / np.sqrt(1 + slope_x**2 + slope_y**2)
    cosines = np.clip(cosines / (1 + light_x**2 + light_y**2) ** 0.5, 1e-3, 1)
    grain = max(rng.uniform(-0.03, 0.03), 0) * create_smooth_noise(rng, mask.shape, (200, 150))[..., 0]
    highlights = max(rng.uniform(-0.3, 0.4), 0) * cosines ** rng.uniform(6, 60)
    return 1 - rng.uniform(0.1, 0.6) * (1 - cosines) + grain, highlights
