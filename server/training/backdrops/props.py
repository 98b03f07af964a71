"""Floors, plants and pictures that several scenes share."""

from collections.abc import Sequence
from itertools import product

import numpy as np
from numpy.random import Generator

from training.backdrops.meshes import (
    Mesh,
    Position,
    Range,
    create_box,
    create_lathe,
    create_points,
    create_quads,
    create_surface,
    mix_colours,
    parse_colour,
    sample_noise,
)
from vision.arrays import FloatArray
from vision.raster import smoothstep

FLOOR_X_RANGE = (-5.7, 5.0)
FLOOR_NEAR_Z = 1.0
JOINT_WIDTH_METRES = 0.005
FRAME_WIDTH_METRES = 0.025


def create_floor(
    rng: Generator, far_z: float, tile_size: Range, colour: FloatArray, grain_frequency: Position, roughness: float
) -> list[Mesh]:
    """Return staggered tiles or planks of `tile_size` (width, length), each with its own tone and grain."""
    width, length = tile_size
    meshes = [create_box(FLOOR_X_RANGE, (-0.1, -0.001), (far_z, 3), colour * 0.65)]
    columns = enumerate(np.arange(*FLOOR_X_RANGE, width))
    for (column_index, left), near in product(columns, np.arange(FLOOR_NEAR_Z, far_z - length, -length)):
        staggered_near = near + length * (column_index * 0.5 % 1)
        depths = np.linspace(staggered_near, staggered_near - length + JOINT_WIDTH_METRES, 28).clip(far_z)
        if depths[0] > far_z:
            points = create_points(
                np.linspace(left, left + width - JOINT_WIDTH_METRES, 28), 0, np.unique(depths)[:, None]
            )
            tone = rng.normal(1, 0.05) + 0.11 * sample_noise(points + rng.uniform(0, 9, 3), grain_frequency)
            meshes.append(create_surface(points, colour * tone[..., None], roughness))
    return meshes


def create_leaves(rng: Generator, centres: FloatArray, size: Range, colour: FloatArray) -> Mesh:
    """Return one randomly oriented six-sided leaf of `size` (length, width) at each of `centres`."""
    axes = np.linalg.qr(rng.standard_normal((len(centres), 3, 3))).Q
    half_outline = np.array([[-0.5, 0, 0], [-0.25, 0.5, 0.15], [0.2, 0.45, 0.15], [0.5, 0, 0]]) * (*size, size[1])
    halves = [centres[:, None] + (half_outline * (1, sign, 1)) @ axes for sign in (-1, 1)]
    return create_quads(np.concatenate(halves), colour * rng.uniform(0.6, 1.4, (2 * len(centres), 1, 1)), roughness=0.4)


def create_branch(start: FloatArray, end: FloatArray, radius: float) -> Mesh:
    progress = np.linspace(0, 1, 12)[:, None, None]
    angles = np.linspace(0, 2 * np.pi, 8)
    ring = radius * create_points(np.cos(angles), 0, np.sin(angles))
    centres = start + (end - start) * progress ** np.array([2.5, 1, 2.5])
    return create_surface(centres + ring * (1 - 0.8 * progress), parse_colour("#6b5a48"))


def create_potted_tree(
    rng: Generator, base: Position, height: float, leaf_size: Range, leaf_colour: FloatArray, pot_colour: FloatArray
) -> list[Mesh]:
    tips = np.add(base, (0, 0.7 * height, 0)) + rng.uniform(-1, 1, (22, 3)) * (0.36, 0.27 * height, 0.36)
    leaves_per_branch = int(0.11 / (leaf_size[0] * leaf_size[1]))
    centres = rng.normal(np.repeat(tips, leaves_per_branch, axis=0), 0.085)
    return [
        create_lathe(base, {0: 0.15, 0.3: 0.24, 0.44: 0.21, 0.48: 0.23}, pot_colour),
        *(create_branch(np.array(base), tip, 0.018) for tip in tips),
        create_leaves(rng, centres, leaf_size, leaf_colour),
    ]


def create_painting(x: Range, y: Range, wall_z: float, discs: Sequence[tuple[float, float, float, str]]) -> list[Mesh]:
    """Return a framed canvas. Each disc is (x, y, radius, hex colour), in canvas widths from the lower left corner."""
    points = create_points(np.linspace(*x, 120), np.linspace(*y, 160)[:, None], wall_z + 0.052)
    canvas_points = (points[..., :2] - (x[0], y[0])) / (x[1] - x[0])
    colours = np.broadcast_to(parse_colour("#e6dcc8"), points.shape)
    for centre_x, centre_y, radius, hex_code in discs:
        distance = np.linalg.norm(canvas_points - (centre_x, centre_y), axis=-1) + 0.025 * sample_noise(points, 3)
        colours = mix_colours(colours, parse_colour(hex_code), smoothstep(radius + 0.01, radius, distance))
    frame_x = (x[0] - FRAME_WIDTH_METRES, x[1] + FRAME_WIDTH_METRES)
    frame_y = (y[0] - FRAME_WIDTH_METRES, y[1] + FRAME_WIDTH_METRES)
    return [
        create_box(frame_x, frame_y, (wall_z, wall_z + 0.05), parse_colour("#5a4634")),
        create_surface(points, colours * (1 + 0.1 * sample_noise(points, (14, 5, 1))[..., None])),
    ]
