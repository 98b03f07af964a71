"""Changes to a garment's colours and outline that keep its mask exact. Images are float32 sRGB in 0..1."""

import cv2
import numpy as np
from numpy.random import Generator

from training.garments.augmentation import create_smooth_noise, sample_colour, shift_colours
from vision.arrays import FloatArray, Mask, RgbaImage
from vision.layer import Box
from vision.raster import SUBPIXEL_BITS, blur_image, resize_image


def blend_images(base: FloatArray, overlay: FloatArray, weights: Mask) -> FloatArray:
    """`overlay` is an image or one colour."""
    overlay = np.ascontiguousarray(np.broadcast_to(overlay, base.shape), np.float32)
    weights = weights.astype(np.float32, copy=False)
    return np.asarray(cv2.blendLinear(base.astype(np.float32, copy=False), overlay, 1 - weights, weights), np.float32)


def shift_image(image: FloatArray, x: float, y: float) -> Mask:
    return np.asarray(cv2.warpAffine(image, np.array([(1.0, 0, x), (0, 1, y)]), image.shape[1::-1]), np.float32)


def draw_line(shape: tuple[int, ...], points: FloatArray, width: float) -> Mask:
    """Return the coverage of a polyline, whose `width` in pixels may be fractional."""
    canvas = np.zeros((2 * shape[0], 2 * shape[1]), np.uint8)
    vertices = (2 * 2**SUBPIXEL_BITS * points).astype(np.int32)
    cv2.polylines(canvas, [vertices], False, (255,), max(round(2 * width) - 1, 1), cv2.LINE_AA, SUBPIXEL_BITS)
    return np.divide(resize_image(canvas, shape), 255, dtype=np.float32)


def sample_dye(rng: Generator, backdrop_colour: FloatArray) -> FloatArray:
    """Return about the backdrop's colour, white, black or any colour."""
    colours = (backdrop_colour + rng.normal(-0.01, 0.04), rng.uniform(0.8, 0.97), rng.uniform(0.04, 0.16))
    colour = (*colours, sample_colour(rng))[rng.choice(4, p=(0.42, 0.23, 0.15, 0.2))]
    return np.clip(colour + rng.normal(0, 0.01, 3), 0.03, 0.98).astype(np.float32)


def compute_shading(rng: Generator, image: FloatArray, mask: Mask) -> FloatArray:
    """Return a faint copy of the garment's folds and seams, darker towards its outline, to add to a flat colour."""
    luminance = np.asarray(cv2.cvtColor(image, cv2.COLOR_RGB2GRAY), np.float32)
    samples = luminance[mask >= mask.max() / 2][::7]
    folds = np.clip((luminance - np.median(samples)) / (samples.std() + 0.012), -4, 1.3)
    rim = 1 - blur_image(mask, rng.uniform(1, 6))
    rim *= 1 + 0.7 * create_smooth_noise(rng, mask.shape, (4, 4))[..., 0]
    return rng.uniform(0.012, 0.06) * folds - max(rng.uniform(-0.08, 0.22), 0) * rim


def apply_dye(colour: FloatArray, shading: FloatArray) -> FloatArray:
    return np.asarray(cv2.merge([np.clip(level + (0.4 + 0.6 * level) * shading, 0, 1) for level in colour]), np.float32)


def sample_band(rng: Generator, mask: Mask, is_shoe: bool) -> Mask:
    """Return a shoe's sole, or a garment's hem or yoke."""
    box, rows = Box.from_mask(mask), np.arange(len(mask))[:, None]
    if is_shoe:
        lowest_rows = blur_image((rows * (mask > 0.5)).max(axis=0, keepdims=True), 2)
        return np.clip(rows - lowest_rows + rng.uniform(0.03, 0.11) * max(box.shape), 0, 1).astype(np.float32)
    depths = box.bottom - rows if rng.random() < 0.6 else rows - box.top
    warp = 3 * create_smooth_noise(rng, mask.shape, (3, 3))[..., 0]
    return np.clip(rng.uniform(0.05, 0.3) * box.shape[0] - depths + warp, 0, 1).astype(np.float32)


def sample_pattern(rng: Generator, mask: Mask) -> Mask:
    """Return stripes, blotches, contrasting sleeves or a chest print."""
    box = Box.from_mask(mask)
    y, x = np.indices(mask.shape, np.float32)
    x, y = (x - box.left) / box.shape[1] - 0.5, (y - box.top) / box.shape[0] - 0.45
    cell_count = int(rng.integers(4, 45))
    noise = create_smooth_noise(rng, mask.shape, (cell_count, cell_count))[..., 0]
    warp = 0.012 * create_smooth_noise(rng, mask.shape, (6, 6))[..., 0]
    match rng.integers(4):
        case 0:
            angle = float(rng.choice([0, 0, np.pi / 2, rng.uniform(0, np.pi)]))
            phase = (y * np.cos(angle) + x * np.sin(angle) + warp) * np.exp(rng.uniform(2, 5)) + rng.uniform(0, 6)
            field = np.sin(phase) - rng.uniform(-0.7, 0.7)
        case 1:
            field = noise - rng.uniform(-0.6, 0.8)
        case 2:
            field = (np.abs(x) + warp - rng.uniform(0, 0.4) * y - rng.uniform(0.1, 0.33)) * rng.choice([-1, 1])
        case _:
            field = np.minimum(rng.uniform(0.12, 0.27) - np.maximum(np.abs(x), np.abs(y)), noise + rng.uniform(0, 2))
    return blur_image(field > 0, 0.6)


def recolour_garment(
    rng: Generator, image: FloatArray, mask: Mask, backdrop_colour: FloatArray, is_shoe: bool
) -> FloatArray:
    shading = compute_shading(rng, image, mask)
    is_dyed = rng.random() < (0.4 if is_shoe else 0.6)
    garment = apply_dye(sample_dye(rng, backdrop_colour), shading) if is_dyed else shift_colours(rng, image)
    for _ in range(rng.choice([1, 1, 3]) if rng.random() < (0.12 if is_shoe else 0.3) else 0):
        other = apply_dye(sample_dye(rng, backdrop_colour), shading) if rng.random() < 0.75 else image
        garment = blend_images(garment, other, sample_pattern(rng, mask))
    if rng.random() < (0.25 if is_shoe else 0.14):
        band_colours = apply_dye(sample_dye(rng, backdrop_colour), shading)
        garment = blend_images(garment, band_colours, sample_band(rng, mask, is_shoe))
    return garment


def add_trims(rng: Generator, image: FloatArray, mask: Mask) -> FloatArray:
    """Add mirrored pairs of zips, pocket welts or stripes, which must not be taken for gaps."""
    box = Box.from_mask(mask)
    for _ in range(rng.integers(1, 3)):
        middle = rng.uniform((0, 0.3), (0.42, 0.8))
        half_length = np.array([rng.normal(0, 0.02), rng.uniform(0.04, 0.25)])
        ends, width = np.array([middle - half_length, middle + half_length]), rng.uniform(1.5, 7)
        lines = [box.origin + (ends * (side, 1) + (0.5, 0)) * box.shape[::-1] for side in (-1, 1)]
        coverage = np.maximum(*(draw_line(mask.shape, points, width) for points in lines))
        if rng.random() < 0.4:
            coverage *= rng.uniform(0.3, 1, mask.shape)
        colours = (np.full(3, rng.uniform(0.7, 0.97)), np.full(3, 0.08), rng.random(3))
        image = blend_images(image, colours[rng.choice(3, p=(0.45, 0.15, 0.4))], coverage)
    return image


def add_print(rng: Generator, image: FloatArray, mask: Mask, picture: RgbaImage) -> FloatArray:
    """Print `picture` on the chest, as a rectangle or cut out along its alpha."""
    box = Box.from_mask(mask)
    size = rng.uniform(0.3, 0.65, 2) * box.shape[::-1]
    corner = box.origin + rng.normal((0.5, 0.45), 0.04) * box.shape[::-1] - size / 2
    matrix = np.column_stack([np.diag(size / picture.shape[1::-1]), corner])
    layer = np.divide(picture, 255, dtype=np.float32)
    if rng.random() < 0.35:
        layer[..., 3] = 1
    layer = np.asarray(cv2.warpAffine(layer, matrix, mask.shape[::-1]), np.float32)
    return blend_images(image, shift_colours(rng, np.ascontiguousarray(layer[..., :3])), layer[..., 3])


def add_straps(rng: Generator, image: FloatArray, mask: Mask) -> tuple[FloatArray, Mask]:
    """Cut off the garment's top, and hang the rest from two thin straps."""
    box = Box.from_mask(mask > 0.5)
    length = rng.uniform(0.12, 0.25) * box.shape[0]
    rows, columns = np.indices(mask.shape, np.float32)
    covered_columns = np.flatnonzero(mask[int(box.top + length)] > 0.5)
    if len(covered_columns) < 20:
        return image, mask
    centre, offset = covered_columns.mean(), rng.uniform(0.22, 0.38) * len(covered_columns)
    neckline = box.top + length + rng.uniform(0, 1) * np.minimum(np.abs(np.abs(columns - centre) - offset), offset)
    mask = mask * np.clip(rows - neckline, 0, 1)
    width, lean, spread = rng.uniform(0.9, 4), rng.normal(0, 0.12) * length, max(rng.uniform(-8, 10), 0)
    colour = np.median(image[int(box.top + length), covered_columns], axis=0)
    for side in (-1, 1):
        root = np.array([centre + side * offset, box.top + length + 3])
        points = root + np.array([(0, 0), (side * lean, -length), (-side * spread, spread)])
        strap = draw_line(mask.shape, points, width)
        image = blend_images(image, colour * rng.uniform(0.8, 1), (strap > 0) * (1 - mask))
        mask = np.maximum(mask, strap)
    return image, mask


def cut_sleeve_gaps(rng: Generator, image: FloatArray, mask: Mask) -> tuple[FloatArray, Mask]:
    """Open a narrow gap inside each side of the garment, as between a hanging sleeve and the body."""
    box = Box.from_mask(mask > 0.5)
    rows, columns = np.arange(mask.shape[0])[:, None], np.arange(mask.shape[1])
    progress = ((rows - box.top) / box.shape[0] - rng.uniform(0.35, 0.55)) / rng.uniform(0.35, 0.9)
    profile = np.sin(np.pi * progress.clip(0, 1))
    inset = rng.uniform(0.13, 0.18) * box.shape[1]
    for edge, side in ((mask.argmax(axis=1), 1), (mask.shape[1] - mask[:, ::-1].argmax(axis=1), -1)):
        top, bottom = (box.top + int(ratio * box.shape[0]) for ratio in (0.4, 0.75))
        path = np.polyval(np.polyfit(np.arange(top, bottom), edge[top:bottom], 1), rows) + side * inset
        half_widths = rng.uniform(1, 5) * profile * (1 + 0.25 * create_smooth_noise(rng, progress.shape, (14, 1))[:, 0])
        gap = np.clip(half_widths - np.abs(columns - path), 0, 1).astype(np.float32)
        image = image * (1 - rng.uniform(0.1, 0.7) * blur_image(gap, 2.5))[..., None]
        mask = mask * (1 - gap)
    return image, mask
