"""The studio, gallery and loft. Like film sets they have no ceiling or front wall, so the sky lights them."""

from itertools import product

import numpy as np
from numpy.random import Generator

from training.backdrops.meshes import (
    Mesh,
    Range,
    create_box,
    create_cushion,
    create_lathe,
    create_points,
    create_surface,
    parse_colour,
    sample_gradient,
    sample_noise,
)
from training.backdrops.props import create_floor, create_painting, create_potted_tree

GALLERY_WALL_COLOUR = parse_colour("#e9e6e0")
GALLERY_WALL_HEIGHT = 5.5
LOFT_WALL_Z = -4.2
LOFT_WINDOW_X = (-2.3, -0.46)
LOFT_WINDOW_Y = (0.6, 3.0)
BRICK_LENGTH = 0.23
BRICK_HEIGHT = 0.075
MORTAR_WIDTH = 0.011
STEEL_COLOUR = parse_colour("#26272a")


def create_side_windows(far_z: float) -> list[Mesh]:
    """Return glazing bars left of the frame, whose shadows fall on the back wall but never on the figure."""
    x, y, z = (-3.04, -3.0), (0.0, 10.0), (far_z, 0.8)
    return [
        create_box(x, y, (far_z, far_z + 1.15), GALLERY_WALL_COLOUR),
        *(
            create_box(x, y, (start, start + 0.06), GALLERY_WALL_COLOUR)
            for start in np.arange(far_z + 1.65, z[1], 0.55)
        ),
        *(create_box(x, (start, start + 0.07), z, GALLERY_WALL_COLOUR) for start in np.arange(*y, 1.05)),
    ]


def build_studio(rng: Generator) -> list[Mesh]:
    """A paper sweep: the floor curves up into the wall."""
    angles = np.linspace(0, np.pi / 2, 60)
    heights = np.concatenate([np.zeros(80), 1.2 * (1 - np.cos(angles)), np.linspace(1.25, 3.4, 60)])
    depths = np.concatenate([np.linspace(3, -1.45, 80), -1.5 - 1.2 * np.sin(angles), np.full(60, -2.7)])
    points = create_points(np.linspace(-5, 5, 200), heights[:, None], depths[:, None])
    tone = 1 + 0.012 * sample_noise(points + rng.uniform(0, 9, 3), 2)
    return [create_surface(points, parse_colour("#dcd8d2") * tone[..., None])]


def create_arched_wall(z: float, opening_x: Range, spring_height: float) -> list[Mesh]:
    """Return a wall with a round arch whose curve starts at `spring_height`."""
    depth = (z - 0.35, z)
    radius = (opening_x[1] - opening_x[0]) / 2
    angles = np.linspace(0, np.pi, 40)
    arch_x, arch_y = np.mean(opening_x) + radius * np.cos(angles), spring_height + radius * np.sin(angles)
    return [
        create_box((-6, opening_x[0]), (0.015, GALLERY_WALL_HEIGHT), depth, GALLERY_WALL_COLOUR),
        create_box((opening_x[1], 6), (0.015, GALLERY_WALL_HEIGHT), depth, GALLERY_WALL_COLOUR),
        create_surface(create_points(arch_x, [arch_y, np.full(40, GALLERY_WALL_HEIGHT)], z), GALLERY_WALL_COLOUR),
        create_surface(create_points(arch_x, arch_y, np.array(depth)[:, None]), GALLERY_WALL_COLOUR),
    ]


def build_gallery(rng: Generator) -> list[Mesh]:
    near_discs = [(0.25, 0.1, 0.55, "#27415f"), (0.62, 0.92, 0.3, "#c8623a"), (0.95, 0.3, 0.3, "#d9a441")]
    far_discs = [(0.5, 0.0, 0.6, "#39424a"), (0.4, 0.9, 0.24, "#d99a86")]
    vase_profile = {0: 0.06, 0.18: 0.15, 0.36: 0.045, 0.46: 0.06}
    return [
        *create_floor(rng, -11, (1.25, 1.25), parse_colour("#9d9891"), (3, 3, 3), roughness=0.06),
        *create_side_windows(-3.8),
        create_box((-6, 6), (GALLERY_WALL_HEIGHT, GALLERY_WALL_HEIGHT + 0.1), (-7.5, -3.8), GALLERY_WALL_COLOUR),
        *create_arched_wall(-3.8, (0.62, 1.72), spring_height=2.1),
        *create_painting((-1.68, -0.68), (1.0, 2.35), -3.8, near_discs),
        create_box((-6, 6), (0, GALLERY_WALL_HEIGHT), (-11.2, -11), parse_colour("#7f8c82")),
        *create_painting((2.0, 3.2), (1.0, 2.6), -11, far_discs),
        create_box((1.05, 1.41), (0.005, 0.8), (-2.86, -2.5), parse_colour("#efedea")),
        create_lathe((1.23, 0.8, -2.68), vase_profile, parse_colour("#3a3431"), roughness=0.2),
        create_box((-2.2, -0.85), (0.36, 0.43), (-3.3, -2.9), parse_colour("#a47c52"), roughness=0.4),
        create_box((-1.06, -1.0), (0, 0.36), (-3.28, -2.92), parse_colour("#a47c52"), roughness=0.4),
    ]


def create_brick_wall(rng: Generator, x: Range, y: Range) -> list[Mesh]:
    meshes = [create_box(x, y, (LOFT_WALL_Z - 0.25, LOFT_WALL_Z - 0.004), parse_colour("#bfb2a3"))]
    rows = enumerate(np.arange(y[0], y[1] - MORTAR_WIDTH, BRICK_HEIGHT))
    for (row_index, bottom), start in product(rows, np.arange(x[0] - BRICK_LENGTH, x[1], BRICK_LENGTH)):
        offset = row_index % 2 * BRICK_LENGTH / 2
        left, right = np.clip([start + offset, start + offset + BRICK_LENGTH - MORTAR_WIDTH], *x)
        if right - left > MORTAR_WIDTH:
            weathering = rng.normal(0, 0.4) + 0.7 * sample_noise(np.array([[left, bottom, 0]]), 1.2)
            colour = sample_gradient({-1.2: "#66493f", 0: "#946e5e", 1.3: "#b8a395"}, weathering)
            top = bottom + BRICK_HEIGHT - MORTAR_WIDTH
            meshes.append(create_box((left, right), (bottom, top), (LOFT_WALL_Z - 0.004, LOFT_WALL_Z), colour))
    return meshes


def create_loft_window(rng: Generator) -> list[Mesh]:
    """Return the steel frame, the sill and the hazy buildings outside."""
    depth = (LOFT_WALL_Z - 0.14, LOFT_WALL_Z - 0.1)
    return [
        *(
            create_box((x - 0.018, x + 0.018), LOFT_WINDOW_Y, depth, STEEL_COLOUR)
            for x in np.linspace(*LOFT_WINDOW_X, 5)
        ),
        *(
            create_box(LOFT_WINDOW_X, (y - 0.018, y + 0.018), depth, STEEL_COLOUR)
            for y in np.linspace(*LOFT_WINDOW_Y, 5)
        ),
        create_box(LOFT_WINDOW_X, (0.54, 0.605), (depth[0], LOFT_WALL_Z + 0.06), parse_colour("#cfc9c0")),
        *(
            create_box(
                (x, x + rng.uniform(3, 6)),
                (-30, rng.uniform(0, 13)),
                (z - 2, z),
                parse_colour("#c3c8d0") * rng.uniform(0.75, 1.2),
            )
            for x, z in zip(np.arange(-45, 0, 2.5), rng.uniform(-120, -90, 18), strict=True)
        ),
    ]


def create_sofa() -> list[Mesh]:
    linen = parse_colour("#d6cfc2")
    return [
        create_box((0.62, 2.5), (0, 0.12), (-3.9, -3.25), STEEL_COLOUR),
        create_cushion((0.5, 2.7), (0.08, 0.32), (-4.05, -3.12), linen),
        create_cushion((0.42, 0.66), (0.08, 0.64), (-4.05, -3.08), linen),
        *(create_cushion((x, x + 0.9), (0.28, 0.48), (-3.9, -3.06), linen) for x in (0.64, 1.52)),
        *(create_cushion((x, x + 0.9), (0.42, 0.88), (-4.05, -3.75), linen) for x in (0.64, 1.52)),
        create_cushion((1.15, 1.6), (0.46, 0.84), (-3.76, -3.6), parse_colour("#55665a")),
    ]


def build_loft(rng: Generator) -> list[Mesh]:
    print_discs = [(0.5, 0.75, 0.3, "#2b2b2d"), (0.6, 0.35, 0.2, "#c79a4e")]
    return [
        *create_floor(rng, LOFT_WALL_Z, (0.17, 1.7), parse_colour("#a8927a"), (35, 1, 2), roughness=0.2),
        *create_brick_wall(rng, (-3, LOFT_WINDOW_X[0]), (0, 3.6)),
        *create_brick_wall(rng, (LOFT_WINDOW_X[1], 3), (0, 3.6)),
        *create_brick_wall(rng, LOFT_WINDOW_X, (0, LOFT_WINDOW_Y[0])),
        *create_brick_wall(rng, LOFT_WINDOW_X, (LOFT_WINDOW_Y[1], 3.6)),
        *create_loft_window(rng),
        *create_side_windows(LOFT_WALL_Z),
        *create_sofa(),
        *create_painting((1.1, 1.8), (1.3, 2.2), LOFT_WALL_Z, print_discs),
        *create_potted_tree(rng, (-1.45, 0, -3.1), 1.6, (0.19, 0.11), parse_colour("#41652f"), parse_colour("#d8d2c8")),
        create_lathe(
            (1.05, 2.3, -2.9), {0: 0.21, 0.12: 0.15, 0.19: 0.03, 0.26: 0.007, 1: 0.007}, STEEL_COLOUR, roughness=0.2
        ),
    ]
