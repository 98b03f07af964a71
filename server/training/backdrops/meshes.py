"""Meshes with a linear RGB albedo per vertex. Lengths are in metres, in the axes of vision.scene.camera."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import ArrayLike
from PIL import ImageColor
from scipy.interpolate import PchipInterpolator
from scipy.ndimage import map_coordinates

from vision.arrays import FloatArray
from vision.scene.srgb import LINEAR_BY_SRGB

Range = tuple[float, float]
Position = tuple[float, float, float]

MATTE = 1.0
NOISE_LATTICE = np.random.default_rng(0).standard_normal((48, 48, 48))
NOISE_OCTAVE_COUNT = 4
BOX_FACES = [[0, 1, 3, 2], [4, 6, 7, 5], [0, 4, 5, 1], [2, 3, 7, 6], [0, 2, 6, 4], [1, 5, 7, 3]]


@dataclass(frozen=True)
class Mesh:
    vertices: FloatArray
    colours: FloatArray
    # (count, 4) vertex indices.
    quads: np.ndarray
    roughness: float


def parse_colour(hex_code: str) -> FloatArray:
    return LINEAR_BY_SRGB[list(ImageColor.getrgb(hex_code))]


def mix_colours(first: FloatArray, second: FloatArray, amount: FloatArray) -> FloatArray:
    return first + (second - first) * amount[..., None]


def sample_gradient(stops: dict[float, str], positions: FloatArray) -> FloatArray:
    """Interpolate hex colours, keyed by ascending position."""
    gradient = PchipInterpolator(list(stops), [parse_colour(code) for code in stops.values()])
    return gradient(np.clip(positions, min(stops), max(stops)))


def sample_noise(points: FloatArray, frequency: ArrayLike) -> FloatArray:
    """Return fractal noise with a deviation of about 0.65. `frequency` is per metre, for all axes or for each."""
    coordinates = np.moveaxis(points * np.asarray(frequency), -1, 0)
    octaves = [
        0.55**octave
        * map_coordinates(NOISE_LATTICE, coordinates * 2.1**octave + 7.3 * octave, order=1, mode="grid-wrap")
        for octave in range(NOISE_OCTAVE_COUNT)
    ]
    return np.sum(octaves, axis=0)


def create_points(x: ArrayLike, y: ArrayLike, z: ArrayLike) -> FloatArray:
    return np.stack(np.broadcast_arrays(x, y, z), axis=-1).astype(float)


def create_surface(points: FloatArray, colours: FloatArray, roughness: float = MATTE) -> Mesh:
    """Connect a grid of `points`, (rows, columns, 3), into a smooth surface."""
    indices = np.arange(points.size // 3).reshape(points.shape[:2])
    quads = np.stack([indices[:-1, :-1], indices[:-1, 1:], indices[1:, 1:], indices[1:, :-1]], axis=-1)
    return Mesh(
        points.reshape(-1, 3), np.broadcast_to(colours, points.shape).reshape(-1, 3), quads.reshape(-1, 4), roughness
    )


def create_quads(corners: FloatArray, colours: FloatArray, roughness: float = MATTE) -> Mesh:
    """Return separate flat faces from `corners`, (count, 4, 3)."""
    quads = np.arange(4 * len(corners)).reshape(-1, 4)
    return Mesh(corners.reshape(-1, 3), np.broadcast_to(colours, corners.shape).reshape(-1, 3), quads, roughness)


def create_box(x: Range, y: Range, z: Range, colour: FloatArray, roughness: float = MATTE) -> Mesh:
    corners = create_points(*np.meshgrid(x, y, z, indexing="ij")).reshape(-1, 3)
    return create_quads(corners[BOX_FACES], colour, roughness)


def create_cushion(x: Range, y: Range, z: Range, colour: FloatArray) -> Mesh:
    """Return a box with rounded edges (a superellipsoid)."""
    latitude, longitude = np.meshgrid(np.linspace(-1.57, 1.57, 41), np.linspace(0, 2 * np.pi, 81))
    sphere = create_points(np.cos(latitude) * np.cos(longitude), np.sin(latitude), np.cos(latitude) * np.sin(longitude))
    unit_points = sphere / np.linalg.norm(sphere, ord=6, axis=-1, keepdims=True)
    lower, upper = np.transpose([x, y, z])
    return create_surface(lower + (upper - lower) * (unit_points + 1) / 2, colour)


def create_lathe(
    base: Position, radius_by_height: dict[float, float], colour: FloatArray, roughness: float = MATTE
) -> Mesh:
    """Return a surface of revolution about the vertical axis through `base`."""
    heights = np.linspace(min(radius_by_height), max(radius_by_height), 40)[:, None]
    radii = PchipInterpolator(list(radius_by_height), list(radius_by_height.values()))(heights)
    angles = np.linspace(0, 2 * np.pi, 40)
    return create_surface(
        create_points(radii * np.sin(angles), heights, -radii * np.cos(angles)) + base, colour, roughness
    )


def write_ply(meshes: Sequence[Mesh], path: Path) -> None:
    vertices = np.concatenate([np.hstack([mesh.vertices, mesh.colours.clip(0, 0.95)]) for mesh in meshes])
    offsets = np.cumsum([0] + [len(mesh.vertices) for mesh in meshes[:-1]])
    quads = np.concatenate([mesh.quads + offset for mesh, offset in zip(meshes, offsets, strict=True)])
    faces = np.zeros(2 * len(quads), [("count", "u1"), ("indices", "<i4", 3)])
    faces["count"] = 3
    faces["indices"] = quads[:, [0, 1, 2, 0, 2, 3]].reshape(-1, 3)
    header = [
        "ply",
        "format binary_little_endian 1.0",
        f"element vertex {len(vertices)}",
        *(f"property float {name}" for name in "xyzrgb"),
        f"element face {len(faces)}",
        "property list uchar int vertex_indices",
        "end_header\n",
    ]
    path.write_bytes("\n".join(header).encode() + vertices.astype("<f4").tobytes() + faces.tobytes())
