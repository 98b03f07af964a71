"""Renders a random shoe, alone or in a pair, with exact labels. Angles are in degrees."""

import cv2
import numpy as np
from scipy.spatial.transform import Rotation

from training.shoes.labels import CUTOUT_SIZE, LabelledShoe
from training.shoes.solids import Part, Solid, create_solid
from vision.arrays import FloatArray
from vision.garment.shoe_network import ShoeStyle, ShoeView
from vision.geometry import normalize_vectors
from vision.raster import blur_image, fill_unknown, sample_image

STYLES = 5 * [ShoeStyle.CLOSED] + 2 * [ShoeStyle.BOOT, ShoeStyle.OPEN, ShoeStyle.SANDAL] + [ShoeStyle.FLIP_FLOP]
# Black, white, brown, tan, beige and navy.
COLOURS = np.array([(30, 30, 33), (240, 238, 234), (85, 50, 32), (180, 115, 60), (215, 185, 155), (35, 45, 80)]) / 255
COLOUR_PROBABILITIES = (0.33, 0.25, 0.14, 0.1, 0.11, 0.07)
# Evenly spaced quantiles. At azimuth 0 the toes point at the camera, and at 90 to the right.
AZIMUTH_QUANTILES = (-12, 3, 25, 42, 55, 67, 78, 88, 100, 130)
ELEVATION_QUANTILES = (0, 6, 13, 22, 33, 48, 80)
# A side view is from below this elevation, and has this component along the shoe's x.
MAX_SIDE_ELEVATION = 46
MIN_SIDE_COMPONENT = 0.4
PAIR_PROBABILITY = 0.6
SPLAY_PROBABILITY = 0.25
INDEX_RANGE = 2**20


def render_scene(generator: np.random.Generator) -> LabelledShoe:
    solid = create_solid(STYLES[generator.integers(len(STYLES))], generator)
    azimuth, elevation = (
        np.interp(generator.uniform(0, len(each) - 1), range(len(each)), each)
        for each in (AZIMUTH_QUANTILES, ELEVATION_QUANTILES)
    )
    # The camera's axes are right, down and forwards.
    camera = Rotation.from_euler("zx", [180 + azimuth, 90 + elevation], degrees=True).as_matrix()
    poses = [(camera @ rotation, camera @ offset) for rotation, offset in _arrange_shoes(generator)]
    points = np.vstack([(solid.points - (0, 0.5, 0.2)) @ rotation.T + offset for rotation, offset in poses])
    points[:, :2] /= 1 + points[:, 2:] / generator.uniform(2.2, 7)
    indices = _find_visible_points(points)
    is_visible = indices >= 0
    shoe_indices, point_indices = np.divmod(indices[is_visible], len(solid.points))
    rotations = np.array([rotation for rotation, _ in poses])[shoe_indices]
    normals = normalize_vectors(np.einsum("nij,nj->ni", rotations, solid.normals[point_indices]))
    parts = solid.parts[point_indices]
    is_lining = (parts == Part.FOOTBED) | (parts == Part.UPPER) & (normals[:, 2] > 0.25)

    depths = np.where(is_visible, points[indices, 2], 0)
    occlusions = (depths - blur_image(depths, 5) / np.maximum(blur_image(is_visible, 5), 0.01))[is_visible]
    normals = normalize_vectors(normals + _sample_creases(is_visible, generator))
    colours = _shade_points(_paint_points(solid, point_indices, is_lining, generator), normals, occlusions, generator)
    image = np.zeros((*indices.shape, 6), np.float32)
    image[is_visible] = np.column_stack([colours, np.ones(len(colours)), shoe_indices == 0, is_lining])
    rotation = poses[0][0]
    is_side = abs(rotation[2, 0]) > MIN_SIDE_COMPONENT and elevation < MAX_SIDE_ELEVATION + 40 * solid.heel_height
    direction = normalize_vectors(rotation[:2] @ (0, 1, -0.15))
    pixels, view = blur_image(image[..., :4], generator.uniform(0.5, 0.8)), ShoeView.SIDE if is_side else ShoeView.TOP
    return LabelledShoe(pixels, fill_unknown(image[..., 4:], is_visible), direction, solid.style, view, is_product=True)


def _arrange_shoes(generator: np.random.Generator) -> list[tuple[FloatArray, FloatArray]]:
    """Return a rotation and an offset per shoe. The first is the wearer's right-hand one."""
    splay = generator.uniform(-35, 80) if generator.random() < SPLAY_PROBABILITY else generator.normal(2, 4)
    yaws = splay * (generator.uniform(0, 0.5) - np.array([0.5, -0.5]))
    distance = 0.31 + generator.exponential(0.06) + 0.36 * abs(np.sin(np.radians(splay)))
    offsets = np.array([(0, 0, 0), (-distance, generator.normal(0, 0.13), 0)])
    poses = list(zip(Rotation.from_euler("z", yaws[:, None], degrees=True).as_matrix(), offsets, strict=True))
    return poses if generator.random() < PAIR_PROBABILITY else poses[:1]


def _find_visible_points(points: FloatArray) -> np.ndarray:
    """Return the index of the nearest of `points` in each pixel, or -1. A point covers 2 by 2 pixels."""
    x, y, z = (each - each.min() for each in points.T)
    scale = min((CUTOUT_SIZE - 6) / max(x.max(), y.max()), 0.85 * CUTOUT_SIZE)
    columns, rows = (2 + scale * x).astype(int), (2 + scale * y).astype(int)
    keys = np.full((rows.max() + 4, columns.max() + 4), np.inf)
    np.minimum.at(keys.ravel(), rows * keys.shape[1] + columns, np.rint(1000 * z) * INDEX_RANGE + np.arange(len(z)))
    keys = cv2.erode(keys, np.ones((2, 2)))
    return np.where(keys < INDEX_RANGE**2, np.minimum(keys, INDEX_RANGE**2) % INDEX_RANGE, -1).astype(int)


def _paint_points(
    solid: Solid, indices: np.ndarray, is_lining: np.ndarray, generator: np.random.Generator
) -> FloatArray:
    """Return the colours of a shoe with panels, seams, laces, a sole and a lining."""

    def sample_colour(default: FloatArray, default_probability: float) -> FloatArray:
        colour = generator.choice(COLOURS, p=COLOUR_PROBABILITIES) if generator.random() < 0.8 else generator.random(3)
        return default if generator.random() < default_probability else colour + generator.normal(0, 0.015, 3)

    def sample_noise(frequency: float) -> FloatArray:
        texture = cv2.resize(generator.normal(size=(32, 32)), (128, 128), interpolation=cv2.INTER_CUBIC)
        return sample_image(texture, 4 * frequency * np.dstack([y, z - np.abs(x) + 0.3]), cv2.BORDER_WRAP)[0]

    (x, y, _), z, parts = solid.points[indices].T, solid.heights[indices], solid.parts[indices]
    base = sample_colour(COLOURS[0], 0)
    colours = np.tile(base, (len(x), 1))
    for _ in range(generator.integers(4)):
        panel = sample_noise(generator.uniform(2, 7)) - generator.uniform(0.3, 1)
        colours[panel > 0] = sample_colour(base, 0.6)
        colours[np.abs(panel) < 0.05] *= generator.uniform(0.6, 1)
    if solid.style in (ShoeStyle.CLOSED, ShoeStyle.BOOT) and generator.random() < 0.7:
        is_laced = (np.abs(x) < generator.uniform(0.045, 0.07)) & (y > 0.3) & (y < generator.uniform(0.6, 0.74))
        colours[is_laced] *= generator.uniform(0.5, 0.9)
        phases = (y - z + generator.uniform(0, 0.7) * np.abs(x)) * generator.uniform(8, 14) % 1
        colours[is_laced & (phases < 0.4)] = sample_colour(base, 0.5)
    colours[parts >= Part.SOLE] = sample_colour(
        COLOURS[generator.integers(2)] if generator.random() < 0.6 else base, 0.8
    )
    colours[(parts == Part.SOLE) & (np.abs(z + generator.uniform(0, 0.04)) < 0.005)] *= generator.uniform(0.4, 1)
    colours[is_lining] = sample_colour(base, 0.35) * generator.uniform(0.55, 1)
    return colours * (1 + generator.exponential(0.04) * sample_noise(generator.uniform(10, 70)))[:, None]


def _sample_creases(is_visible: np.ndarray, generator: np.random.Generator) -> FloatArray:
    """Return offsets of the normals. They break up the highlights, which must not be taken for a second shoe."""
    noise = generator.normal(0, generator.uniform(0, 0.45), (*generator.integers(4, 22, 2), 3))
    return cv2.resize(noise, is_visible.shape[::-1], interpolation=cv2.INTER_CUBIC)[is_visible]


def _shade_points(
    colours: FloatArray, normals: FloatArray, occlusions: FloatArray, generator: np.random.Generator
) -> FloatArray:
    """`occlusions` is how far each point lies behind those round it."""
    light = normalize_vectors(generator.normal((0, -0.7, -0.7), 0.35))
    incidences = np.maximum(-np.sign(normals[:, 2]) * (normals @ light), 0)
    gains = 1 - generator.uniform(0.1, 0.6) * (1 - incidences)
    gains *= 1 - generator.uniform(0.2, 0.7) * np.clip(occlusions / 0.15, 0, 1)
    highlights = generator.uniform(0.03, 0.5) * incidences ** generator.uniform(3, 40)
    highlights += generator.uniform(0, 0.22) * (1 - np.abs(normals[:, 2])) ** 2
    return np.clip((colours + (1 - colours) * highlights[:, None]) * gains[:, None], 0, 1)
