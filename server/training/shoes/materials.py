"""Paints procedural shoes, recolours scanned ones, and lights both."""

import cv2
import numpy as np

from training.garments.augmentation import create_smooth_noise
from training.shoes.point_cloud import PointCloud, thin_points
from training.shoes.solids import Part, Solid
from vision.arrays import FloatArray, Mask
from vision.garment.shoe_network import COLLARED_STYLES
from vision.geometry import normalize_vectors
from vision.raster import sample_image

# Black, white, brown, tan, beige and navy.
COLOURS = np.array([(30, 30, 33), (240, 238, 234), (85, 50, 32), (180, 115, 60), (215, 185, 155), (35, 45, 80)]) / 255
COLOUR_PROBABILITIES = (0.38, 0.22, 0.14, 0.09, 0.11, 0.06)
WALL_THICKNESS = 0.012
UPPER_RECOLOURING_PROBABILITY = 0.5
LINING_RECOLOURING_PROBABILITY = 0.35
# A collar, a heel or a toe cap of another colour must not be taken for a second shoe or for lining.
PANEL_RECOLOURING_PROBABILITY = 0.35
PANEL_DIRECTIONS = np.array([(0, 0, 1), (0, -0.5, 0.9), (0, -1, 0), (0, 1, 0)])


def sample_colour(generator: np.random.Generator) -> FloatArray:
    colour = generator.choice(COLOURS, p=COLOUR_PROBABILITIES) if generator.random() < 0.8 else generator.random(3)
    return colour + generator.normal(0, 0.015, 3)


def sample_noise(shape: tuple[int, ...], cell_count: int | np.integer, generator: np.random.Generator) -> Mask:
    """Return smooth noise of about unit variance, with `cell_count` features along each side."""
    return create_smooth_noise(generator, shape, (int(cell_count), int(cell_count)))[..., 0]


def paint_solid(solid: Solid, generator: np.random.Generator) -> PointCloud:
    """Give `solid` panels, seams, laces, a sole and a lining, and each of its surfaces two faces."""

    def vary_colour(default: FloatArray, default_probability: float) -> FloatArray:
        return default if generator.random() < default_probability else sample_colour(generator)

    def sample_texture(frequency: float) -> FloatArray:
        coordinates = 4 * frequency * np.stack([y, z - np.abs(x) + 0.3], axis=1)[:, None]
        texture = sample_noise((128, 128), 32, generator)
        return np.concatenate(
            [sample_image(texture, each, cv2.BORDER_WRAP) for each in np.array_split(coordinates, 8)]
        )[:, 0]

    kept = thin_points(solid.points, solid.normals)
    points, normals = solid.points[kept], normalize_vectors(solid.normals[kept])
    (x, y, _), z, parts = points.T, solid.heights[kept], solid.parts[kept]
    normals[parts == Part.FOOTBED] *= np.sign(normals[parts == Part.FOOTBED, 2:])
    base = sample_colour(generator)
    colours = np.tile(base, (len(x), 1))
    for _ in range(generator.integers(3)):
        panel = sample_texture(2 + generator.exponential(6)) - generator.uniform(0.3, 1)
        colours[panel > 0] = vary_colour(base, 0.6)
        colours[np.abs(panel) < 0.05] *= generator.uniform(0.6, 1)
    if solid.style in COLLARED_STYLES and generator.random() < 0.5:
        is_laced = (np.abs(x) < generator.uniform(0.045, 0.07)) & (y > 0.3) & (y < generator.uniform(0.6, 0.74))
        colours[is_laced] *= generator.uniform(0.5, 0.9)
        phases = (y - z + generator.uniform(0, 0.7) * np.abs(x)) * generator.uniform(8, 14) % 1
        colours[is_laced & (phases < 0.4)] = vary_colour(base, 0.5)
    colours[parts >= Part.SOLE] = vary_colour(base, 0.5)
    colours[(parts == Part.SOLE) & (np.abs(z + generator.uniform(0, 0.04)) < 0.005)] *= generator.uniform(0.4, 1)
    lining = vary_colour(base, 0.35)
    colours[parts == Part.FOOTBED] = vary_colour(lining, 0.6)
    is_label = (parts == Part.FOOTBED) & (np.abs(x) < 0.035) & (np.abs(y - 0.25) < generator.uniform(-0.05, 0.14))
    colours[is_label & (sample_texture(50) > 0)] = sample_colour(generator)
    grain = 1 + generator.exponential(0.04) * sample_texture(generator.uniform(10, 70))[:, None]
    has_back = parts != Part.FOOTBED
    back_colours = np.where((parts == Part.UPPER)[:, None], lining, colours)
    points, normals, colours, is_lining = (
        np.concatenate([front, back[has_back]])
        for front, back in (
            (points, points - WALL_THICKNESS * normals),
            (normals, -normals),
            (grain * colours, grain * back_colours),
            (parts == Part.FOOTBED, parts == Part.UPPER),
        )
    )
    return PointCloud(points, normals.astype(np.float32), colours.astype(np.float32), is_lining, solid.style)


def recolour_points(
    colours: FloatArray, points: FloatArray, is_lining: np.ndarray, generator: np.random.Generator
) -> FloatArray:
    """Dye the upper, a panel of it or the lining, which keep some of their texture."""
    colours, is_upper = colours.copy(), ~is_lining & (points[:, 2] > generator.uniform(-0.05, 0.11))
    distances = points @ generator.normal(generator.choice(PANEL_DIRECTIONS), (0, 0.2, 0.2))
    is_panel = is_upper & (distances > distances.max() - generator.uniform(0.08, 0.3))
    for is_part, probability in (
        (is_upper, UPPER_RECOLOURING_PROBABILITY),
        (is_panel, PANEL_RECOLOURING_PROBABILITY),
        (is_lining, LINING_RECOLOURING_PROBABILITY),
    ):
        if generator.random() < probability and is_part.any():
            grey = colours[is_part, 1:2] + 0.1
            colours[is_part] = sample_colour(generator) * (grey / np.median(grey)) ** generator.uniform(0.1, 0.8)
    colours[is_lining] *= generator.uniform(0.45, 1)
    return colours


def shade_points(
    colours: FloatArray, normals: FloatArray, occlusions: FloatArray, generator: np.random.Generator
) -> FloatArray:
    """`occlusions` is how far each point lies behind those round it."""
    light = normalize_vectors(generator.normal((0, -0.7, -0.7), 0.35)).astype(np.float32)
    incidences = np.maximum(normals @ light, 0)
    gains = generator.uniform(0.9, 1.15) - generator.uniform(0.1, 0.6) * (1 - incidences)
    gains *= 1 - generator.uniform(0.1, 0.7) * np.clip(occlusions / 0.15, 0, 1)
    highlights = generator.uniform(0.15, 0.75) ** 2 * incidences ** generator.uniform(3, 40)
    highlights += generator.uniform(0, 0.2) * (1 - np.abs(normals[:, 2])) ** 2
    return np.clip((colours + (1 - colours) * highlights[:, None]) * gains[:, None], 0, 1)
