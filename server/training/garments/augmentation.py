"""Random changes to training images. Images are float32 sRGB in 0..1; `shape` is (height, width)."""

import cv2
import numpy as np
from numpy.random import Generator

from vision.arrays import FloatArray, Mask
from vision.layer import Box
from vision.raster import blur_image


def sample_placement(rng: Generator, box: Box, shape: tuple[int, int], fill_range: tuple[float, float]) -> FloatArray:
    """Return an affine matrix that scales `box` to a share of `shape` within `fill_range`, rotated and mirrored."""
    box_height, box_width = box.shape
    angle_degrees = rng.normal(0, 7)
    if rng.random() < 0.08:
        angle_degrees += rng.choice([90, 270])
        box_height, box_width = box_width, box_height
    scale = min(shape[0] / box_height, shape[1] / box_width) * rng.uniform(*fill_range)
    stretch = np.diag([rng.choice([-1, 1]) * rng.uniform(0.9, 1.1), 1])
    linear = cv2.getRotationMatrix2D((0, 0), angle_degrees, scale)[:, :2] @ stretch
    target_centre = np.array(shape[::-1]) * rng.normal(0.5, 0.025, 2)
    return np.column_stack([linear, target_centre - linear @ (box.origin + np.array(box.shape[::-1]) / 2)])


def apply_placement(image: FloatArray, placement: FloatArray, shape: tuple[int, int], border: int) -> Mask:
    scale = np.sqrt(abs(np.linalg.det(placement[:, :2])))
    antialiased = blur_image(image, 0.35 / scale) if scale < 0.8 else image
    return np.asarray(cv2.warpAffine(antialiased, placement, shape[::-1], borderMode=border), np.float32)


def create_smooth_noise(rng: Generator, shape: tuple[int, ...], cell_counts: tuple[int, int]) -> FloatArray:
    noise = rng.standard_normal(cell_counts, np.float32)
    return cv2.resize(noise, (shape[1], shape[0]), interpolation=cv2.INTER_CUBIC)[..., None].astype(np.float32)


def sample_colour(rng: Generator) -> FloatArray:
    return np.clip(rng.uniform(0.15, 0.9) + rng.normal(0, rng.uniform(0.02, 0.2), 3), 0, 1).astype(np.float32)


def shift_colours(rng: Generator, image: FloatArray) -> FloatArray:
    """Change hue, saturation, white balance and exposure."""
    matrix = np.eye(3)[rng.permutation(3)] if rng.random() < 0.4 else np.eye(3)
    saturation = rng.uniform(0.4, 1.4)
    matrix = (saturation * matrix + (1 - saturation) / 3) * rng.normal(1, 0.035, (3, 1)) * rng.uniform(0.8, 1.15)
    return np.clip(cv2.transform(image, matrix), 1e-4, 1) ** float(rng.uniform(0.7, 1.3))


def dye_garment(rng: Generator, image: FloatArray, mask: Mask, colour: FloatArray) -> FloatArray:
    """Replace the garment's colours with `colour`, and keep a faint copy of its shading."""
    luminance = image.mean(axis=2)
    garment_luminance = luminance[mask >= mask.max() / 2]
    shading = np.clip((luminance - np.median(garment_luminance)) / (garment_luminance.std() + 0.01), -4, 1.2)
    dyed = np.clip(colour * (1 + float(rng.uniform(0.015, 0.06)) * shading[..., None]), 0, 1)
    if rng.random() < 0.5:
        return dyed
    # Undyed patches act as prints and contrasting panels.
    is_undyed = create_smooth_noise(rng, image.shape, (int(rng.integers(3, 9)), int(rng.integers(1, 7)))) > 0.5
    return np.where(is_undyed, image, dyed)


def draw_hanger(rng: Generator, background: FloatArray, mask: Mask) -> FloatArray:
    """Draw a coat hanger that emerges from the top of `mask`."""
    box = Box.from_mask(mask)
    size = box.shape[1] * rng.uniform(0.2, 0.32)
    apex = np.array([(box.left + box.right) / 2, box.top - size * rng.uniform(-0.1, 0.25)])
    arms = np.array([(-1, 0.5), (-0.1, 0), (0.1, 0), (1, 0.5)])
    hook = np.array([(0, 0), (0, -0.2), (0.12, -0.32), (0.08, -0.45), (-0.06, -0.47), (-0.12, -0.36)])
    canvas = cv2.convertScaleAbs(background, alpha=255)
    for outline, thickness in ((arms, int(rng.integers(2, 8))), (hook, int(rng.integers(1, 3)))):
        colour = (255 * sample_colour(rng) * rng.uniform(0.2, 1)).tolist()
        cv2.polylines(canvas, [(apex + size * outline).astype(np.int32)], False, colour, thickness, cv2.LINE_AA)
    return canvas.astype(np.float32) / 255


def create_shop_background(rng: Generator, shape: tuple[int, int]) -> FloatArray:
    colour = rng.uniform(0.84, 1.04) + rng.normal(0, 0.008, 3)
    return np.clip(colour + rng.uniform(0, 0.015) * create_smooth_noise(rng, shape, (2, 2)), 0, 1).astype(np.float32)


def create_patterned_background(rng: Generator, shape: tuple[int, int]) -> FloatArray:
    """Return stripes, checks or blotches over a grain, like bedding, tiles, rugs and floorboards."""
    rows, columns = np.indices(shape, np.float32)[..., None]
    background = np.broadcast_to(sample_colour(rng), (*shape, 3))
    angle = rng.normal(0, 0.3) + rng.integers(2) * np.pi / 2
    is_striped = rng.random() < 0.5
    for _ in range(rng.integers(1, 4)):
        angle += np.pi / 2
        if is_striped:
            field = np.sin((columns * np.cos(angle) + rows * np.sin(angle)) / rng.uniform(1.5, 14))
        else:
            cell_count = int(rng.integers(3, 40))
            field = create_smooth_noise(rng, shape, (cell_count, cell_count))
        coverage = np.clip((field - rng.uniform(0, 0.95)) * 8, 0, 1) * rng.uniform(0.3, 1)
        background = background + coverage * (sample_colour(rng) - background)
    grain = create_smooth_noise(rng, shape, (int(rng.integers(4, 120)), int(rng.integers(4, 120))))
    return np.clip(background * (1 + rng.uniform(0.01, 0.1) * grain), 0, 1).astype(np.float32)


def paste_with_shadow(rng: Generator, image: FloatArray, mask: Mask, background: FloatArray) -> FloatArray:
    shadow = blur_image(np.roll(mask, rng.integers(-5, 6, 2), axis=(0, 1)), rng.uniform(1, 6))
    shaded = background * (1 - max(0.0, float(rng.uniform(-0.25, 0.6))) * shadow[..., None])
    return shaded + mask[..., None] * (image - shaded)


def simulate_camera(rng: Generator, image: FloatArray) -> FloatArray:
    """Add uneven light and JPEG artefacts."""
    lit = image * (1 + max(0.0, float(rng.uniform(-0.05, 0.08))) * create_smooth_noise(rng, image.shape, (3, 3)))
    quality = int(rng.integers(55, 100))
    _, encoded = cv2.imencode(".jpg", cv2.convertScaleAbs(lit, alpha=255), [cv2.IMWRITE_JPEG_QUALITY, quality])
    return np.asarray(cv2.imdecode(encoded, cv2.IMREAD_COLOR), np.float32) / 255
