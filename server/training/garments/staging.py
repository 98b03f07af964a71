"""What surrounds a garment in a composite: backdrops, props and shadows. Images are float32 sRGB in 0..1."""

import cv2
import numpy as np
from numpy.random import Generator

from training.garments.alterations import blend_images, draw_line, shift_image
from training.garments.augmentation import create_smooth_noise, sample_colour
from vision.arrays import FloatArray, Mask
from vision.layer import Box
from vision.raster import blur_image, fill_polygon, sample_image

WOOD_COLOUR = np.array([0.8, 0.62, 0.42])
SKIN_COLOUR = np.array([0.9, 0.7, 0.6])
HOOK_OUTLINE = np.array([(0, 0), (0, -0.22), (0.11, -0.32), (0.1, -0.44), (0, -0.5), (-0.1, -0.45), (-0.12, -0.36)])


def scale_brightness(image: FloatArray, gains: FloatArray) -> FloatArray:
    return image * cv2.merge(3 * [gains.astype(np.float32, copy=False)])


def create_studio_backdrop(rng: Generator, shape: tuple[int, int]) -> FloatArray:
    """Return white, pale, cream, grey or coloured paper, with a vignette and sometimes a floor."""
    cream = rng.uniform(0.88, 0.99) - rng.uniform(0, 0.12) * np.array([0, 0.45, 1])
    colours = (1.0, rng.uniform(0.85, 0.99) + rng.normal(0, 0.005, 3), cream, rng.uniform(0.02, 0.85))
    index = rng.choice(5, p=(0.22, 0.33, 0.17, 0.16, 0.12))
    backdrop = np.full((*shape, 3), (*colours, sample_colour(rng))[index], np.float32)
    if index == 0:
        return backdrop
    y, x = np.indices(shape, np.float32) / max(shape) - 0.45
    gains = 1 + rng.exponential(0.018) * create_smooth_noise(rng, shape, (3, 2))[..., 0]
    gains -= max(rng.uniform(-0.8, 0.7), 0) * (x * x + y * y)
    if rng.random() < 0.25:
        horizon = (y - rng.uniform(-0.2, 0.4) + rng.normal(0, 0.1) * x) / rng.uniform(0.003, 0.08)
        gains += rng.normal(0, 0.1) * horizon.clip(0, 1)
    if rng.random() < 0.25:
        gains += rng.uniform(0, 0.025) * create_smooth_noise(rng, shape, (shape[0] // 3, shape[1] // 3))[..., 0]
    return scale_brightness(backdrop, gains)


def paint_object(rng: Generator, backdrop: FloatArray, coverage: Mask, colours: FloatArray) -> FloatArray:
    """Paint a shaded object that casts a shadow."""
    softened = blur_image(coverage, 2.5)
    offset = rng.normal(0, 2, 2)
    painted = blend_images(backdrop, colours, coverage)
    shadow = shift_image(softened, *offset) * (1 - coverage) + (1 - softened) * coverage
    return scale_brightness(painted, 1 - rng.uniform(0, 0.45) * shadow)


def draw_hanger(rng: Generator, backdrop: FloatArray, mask: Mask, has_clips: bool) -> FloatArray:
    """Draw a hanger behind the garment. It hangs from a rail, a hand or nothing."""
    box = Box.from_mask(mask > 0.5)
    columns = np.nonzero(mask[box.top : box.top + box.shape[0] // 8 + 1] > 0.5)[1]
    size = max(np.ptp(columns) / 2, 15) * rng.uniform(0.8, 1.15)
    apex = np.array([columns.mean(), box.top - size * rng.uniform(0.1 if has_clips else -0.05, 0.25)])
    slope = 0 if has_clips else rng.uniform(0.25, 0.5)
    arms = apex + size * np.array([(-1, slope), (-0.15, 0.03), (0, 0), (0.15, 0.03), (1, slope)])
    body = draw_line(mask.shape, arms, rng.uniform(2, 9))
    for x in (-0.75, 0.75) if has_clips else ():
        body = np.maximum(body, draw_line(mask.shape, apex + size * np.array([(x, -0.08), (x, 0.4)]), size / 8))
    hook = apex + min(size, 55) * HOOK_OUTLINE * (rng.choice([-1, 1]), 1)
    if rng.random() < 0.4:
        direction = 400 * np.array([rng.choice([-1, 1]), rng.normal(0, 0.25)])
        is_arm = rng.random() < 0.4
        points = hook[4] + np.array([(0, 0) if is_arm else -direction, direction])
        support = draw_line(mask.shape, points, rng.uniform(10, 22) if is_arm else rng.uniform(2, 8))
        support_colour = SKIN_COLOUR * rng.uniform(0.45, 1.05) if is_arm else sample_colour(rng)
        backdrop = paint_object(rng, backdrop, support, support_colour)
    backdrop = blend_images(
        backdrop, np.full(3, rng.uniform(0.05, 0.7)), draw_line(mask.shape, hook, rng.uniform(1, 3))
    )
    colours = (WOOD_COLOUR * rng.uniform(0.4, 1.15), np.full(3, 0.08), np.full(3, 0.92), sample_colour(rng))
    return paint_object(rng, backdrop, body, colours[rng.choice(4, p=(0.45, 0.25, 0.15, 0.15))])


def draw_box(rng: Generator, backdrop: FloatArray, centre: FloatArray, surface: FloatArray) -> FloatArray:
    """Draw a box or a plinth, whose top has the image `surface`."""
    half_size = rng.uniform(0.1, 0.45, 2) * backdrop.shape[1::-1] * (1, 0.6)
    rotation = cv2.getRotationMatrix2D((0, 0), rng.normal(0, 15), 1)[:, :2]
    corners = centre + (half_size * np.array([(-1, -1), (1, -1), (1, 1), (-1, 1)])) @ rotation
    front = np.vstack([corners[2:], corners[:1:-1] + np.array([0, rng.uniform(2, 60)])])
    for outline, gain in ((front, rng.uniform(0.5, 0.9)), (corners, 1)):
        backdrop = paint_object(rng, backdrop, fill_polygon(outline, backdrop.shape[:2]), gain * surface)
    return backdrop


def draw_limb(rng: Generator, backdrop: FloatArray, mask: Mask) -> FloatArray:
    """Draw an arm that reaches behind the garment from outside the frame."""
    box = Box.from_mask(mask)
    start = box.origin + rng.uniform(0.3, 0.7, 2) * box.shape[::-1]
    angle = rng.uniform(0, 2 * np.pi)
    points = np.array([start, start + 500 * np.array([np.cos(angle), np.sin(angle)])])
    coverage = draw_line(mask.shape, points, rng.uniform(25, 55))
    return paint_object(rng, backdrop, coverage, SKIN_COLOUR * rng.uniform(0.4, 1.05) + rng.normal(0, 0.02, 3))


def compute_wall_shadow(rng: Generator, mask: Mask) -> Mask:
    """Return the hard or soft shadow on a wall or a bed. Its offset varies, like the fabric's distance."""
    distances = (1 + rng.uniform(0, 0.4) * create_smooth_noise(rng, mask.shape, (5, 4))).clip(0)
    offset = (rng.normal((0, 0.4), 1) * rng.uniform(2, 11)).astype(np.float32)
    grid = Box(0, 0, *mask.shape[::-1]).create_grid() - distances * offset
    sigma = rng.uniform(0.3, 0.8) if rng.random() < 0.45 else np.exp(rng.uniform(-0.4, 2.3))
    return blur_image(sample_image(mask, grid), sigma)


def compute_floor_shadow(rng: Generator, mask: Mask, gap: float) -> Mask:
    """Return the silhouette flattened onto a floor that lies `gap` pixels below it."""
    bottom = Box.from_mask(mask).bottom
    squash, shear = rng.uniform(0.06, 0.5), rng.normal(0, 0.35)
    matrix = np.array([(1, shear, -shear * bottom), (0, squash, (1 - squash) * bottom + gap)])
    return blur_image(cv2.warpAffine(mask, matrix, mask.shape[::-1]), np.exp(rng.uniform(0, 2.4)))


def compute_sole_shadow(rng: Generator, mask: Mask) -> Mask:
    """Return the shadow under a shoe, which is darkest where the sole meets the floor."""
    rows = np.arange(len(mask))[:, None]
    lowest_rows = (rows * (mask > 0.5)).max(axis=0)
    box = Box.from_mask(mask)
    is_low = lowest_rows > box.bottom - rng.uniform(0.25, 0.7) * box.shape[0]
    band = (is_low & (rows <= lowest_rows) & (rows > lowest_rows - 14)).astype(np.float32)
    near = blur_image(shift_image(band, rng.normal(0, 1.5), rng.uniform(0.5, 7)), rng.uniform(0.8, 3.5))
    far = blur_image(shift_image(band, rng.normal(0, 9), rng.uniform(2, 12)), rng.uniform(3, 11))
    return 1 - (1 - rng.uniform(0.4, 1.7) * near).clip(0) * (1 - rng.uniform(0.2, 1.4) * far).clip(0)


def add_reflection(rng: Generator, backdrop: FloatArray, garment: FloatArray, mask: Mask) -> FloatArray:
    offset = 2 * Box.from_mask(mask).bottom - len(mask)
    depths = np.arange(len(mask), dtype=np.float32)[:, None] - Box.from_mask(mask).bottom
    weights = shift_image(mask[::-1], 0, offset) * rng.uniform(0.1, 0.5) * np.exp(-depths.clip(0) / rng.uniform(8, 60))
    return blend_images(backdrop, blur_image(shift_image(garment[::-1], 0, offset), rng.uniform(0.5, 2)), weights)


def cast_shadows(rng: Generator, backdrop: FloatArray, mask: Mask, is_shoe: bool) -> FloatArray:
    light = np.ones_like(mask)
    if rng.random() < (0.3 if is_shoe else 0.65):
        light *= 1 - rng.uniform(0.1, 0.6) * compute_wall_shadow(rng, mask)
    if rng.random() < 0.45:
        contact = blur_image(shift_image(mask, *rng.normal(0, 0.8, 2)), rng.uniform(0.7, 3))
        strengths = rng.uniform(0.1, 0.55) * (1 + 0.5 * create_smooth_noise(rng, mask.shape, (7, 7))[..., 0])
        light *= 1 - strengths.clip(0, 0.9) * contact
    if rng.random() < (0.5 if is_shoe else 0.2):
        gap = rng.uniform(-4, 4) if is_shoe else rng.uniform(0, 18)
        light *= 1 - rng.uniform(0.1, 0.65) * compute_floor_shadow(rng, mask, gap)
    if is_shoe and rng.random() < 0.75:
        light *= 1 - rng.uniform(0.5, 0.98) * compute_sole_shadow(rng, mask)
    # Light that bounces into a shadow is warm.
    warmth = rng.uniform(-0.05, 0.3)
    return backdrop * cv2.merge([light, light ** (1 + warmth / 2), light ** (1 + warmth)])


def add_window_light(rng: Generator, image: FloatArray) -> FloatArray:
    """Shade the garment and the backdrop alike, in streaks."""
    noise = create_smooth_noise(rng, image.shape, (int(rng.integers(2, 5)), int(rng.integers(3, 10))))[..., 0]
    rotation = cv2.getRotationMatrix2D((len(image) / 2, len(image) / 2), rng.uniform(0, 180), 1)
    streaks = cv2.warpAffine(noise, rotation, noise.shape[::-1], borderMode=cv2.BORDER_REFLECT)
    return scale_brightness(image, 1 - rng.uniform(0.08, 0.35) * np.clip(rng.uniform(1, 6) * streaks, 0, 1))
