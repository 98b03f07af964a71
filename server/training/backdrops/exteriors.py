"""The terrace and the beach."""

import numpy as np
from numpy.random import Generator

from training.backdrops.meshes import (
    Mesh,
    Position,
    Range,
    create_box,
    create_points,
    create_quads,
    create_surface,
    mix_colours,
    parse_colour,
    sample_gradient,
    sample_noise,
)
from training.backdrops.props import create_branch, create_floor, create_leaves, create_potted_tree
from vision.arrays import FloatArray
from vision.raster import smoothstep
from vision.scene.camera import CAMERA_DISTANCE_METRES

WHITEWASH_COLOUR = parse_colour("#e4e1db")
HORIZON_DISTANCE_METRES = 6000
LEAFLET_COUNT = 46


def create_ground_points(distance_range: Range, height: float) -> FloatArray:
    """Return a level grid whose points are evenly spaced in the image. Distances are from the camera."""
    distances = 1 / np.linspace(1 / distance_range[0], 1 / distance_range[1], 420)[:, None]
    return create_points(distances * np.linspace(-0.4, 0.4, 520), height, CAMERA_DISTANCE_METRES - distances)


def create_headland(centre: Position, half_width: float, height: float, colour: FloatArray) -> Mesh:
    across, along = np.meshgrid(np.linspace(-1, 1, 160), np.linspace(-1, 1, 60))
    points = create_points(across * half_width, 0, along * half_width / 2) + centre
    profile = smoothstep(1, 0.1, np.hypot(across, along))
    points[..., 1] += height * (profile * (1 + 0.2 * sample_noise(points, 4 / half_width)) - 0.02)
    return create_surface(points, colour * (1 + 0.15 * sample_noise(points, 20 / half_width)[..., None]))


def create_bougainvillea(rng: Generator) -> list[Mesh]:
    """Return a climber that covers the top of the terrace's column and part of its beam."""
    along_beam = create_points(rng.uniform(0.55, 1.9, 26), rng.normal(2.58, 0.1, 26), rng.normal(-2.95, 0.12, 26))
    along_column = create_points(rng.normal(1.5, 0.12, 22), rng.uniform(1.45, 2.6, 22), rng.normal(-2.9, 0.08, 22))
    clusters = np.concatenate([along_beam, along_column])
    flower_clusters = rng.normal(np.add(clusters, (0, 0, 0.1)), 0.07)
    return [
        create_branch(np.array([1.56, 0, -2.93]), np.array([1.42, 2.2, -2.95]), 0.018),
        create_leaves(rng, rng.normal(np.repeat(clusters, 70, axis=0), 0.085), (0.07, 0.04), parse_colour("#4f7034")),
        create_leaves(
            rng, rng.normal(np.repeat(flower_clusters, 110, axis=0), 0.05), (0.04, 0.03), parse_colour("#dc4a8e")
        ),
    ]


def build_terrace(rng: Generator) -> list[Mesh]:
    sea_points = create_ground_points((120, HORIZON_DISTANCE_METRES), height=-25)
    sea_colours = sample_gradient({150: "#406f84", 900: "#537b97", 5000: "#8aa3b6"}, -sea_points[..., 2])
    sea_tone = 1 + 0.13 * sample_noise(sea_points, (0.03, 1, 0.05))
    return [
        *create_floor(rng, -3.5, (0.5, 0.5), parse_colour("#bfb09c"), (7, 7, 7), roughness=0.4),
        create_box((-5, 5), (0, 0.58), (-3.6, -3.35), WHITEWASH_COLOUR),
        create_box((-5, 5), (0.58, 0.63), (-3.64, -3.31), parse_colour("#ddd0ba")),
        create_box((1.36, 1.7), (0, 2.6), (-3.3, -3.0), WHITEWASH_COLOUR),
        create_box((-5, 5), (2.6, 2.72), (-3.22, -3.08), parse_colour("#8a6a4c")),
        *create_bougainvillea(rng),
        *create_potted_tree(
            rng, (-1.25, 0, -2.6), 1.95, (0.075, 0.02), parse_colour("#77895c"), parse_colour("#ab7a5e")
        ),
        create_surface(sea_points, sea_colours * sea_tone[..., None]),
        create_headland((-620, -25, -1700), 520, 105, parse_colour("#7f929b")),
        create_headland((900, -25, -4000), 900, 130, parse_colour("#9db0c2")),
    ]


def compute_offshore_distance(points: FloatArray) -> FloatArray:
    """Return the metres beyond the waterline, negative on the sand."""
    return -points[..., 2] - 5 + 0.55 * points[..., 0] + 0.5 * sample_noise(points, (0.6, 0, 0.3))


def create_sand() -> Mesh:
    points = create_ground_points((1.9, 14), height=0)
    offshore_distance = compute_offshore_distance(points)
    colours = sample_gradient({-2.4: "#d2c3ad", -1.4: "#c6b59c", -0.7: "#a99a84"}, offshore_distance)
    dryness = smoothstep(-1.2, -3.2, offshore_distance)
    points[..., 1] = dryness * (0.022 * sample_noise(points, (2.6, 0, 3.4)) + 0.0004 * sample_noise(points, 60))
    return create_surface(points, colours * (1 + 0.05 * sample_noise(points, 90)[..., None]))


def create_surf() -> Mesh:
    points = create_ground_points((4.5, HORIZON_DISTANCE_METRES), height=0)
    distance = compute_offshore_distance(points)
    colours = sample_gradient({0: "#a09c88", 2.5: "#7d9f94", 10: "#4d8a8d", 45: "#356c82", 400: "#3f6580"}, distance)
    colours = colours * (1 + 0.17 * sample_noise(points, (0.6, 0, 0.9))[..., None])
    bubbles = sample_noise(points, (4, 0, 3))
    wave_distance = distance + 0.22 * distance * sample_noise(points, (0.7, 0, 0.3))
    foam = np.max(
        [np.exp(-(((wave_distance - crest) / width) ** 2)) for crest, width in ((0.1, 0.35), (2.2, 0.6), (7.5, 1.0))],
        axis=0,
    )
    points[..., 1] = np.clip(0.05 * distance, -0.1, 0.01) + 0.012 * np.clip(distance, 0, 8) * foam * (1 + 0.4 * bubbles)
    return create_surface(
        points,
        mix_colours(
            colours,
            parse_colour("#e2e5e3"),
            smoothstep(0.35, 1, foam * (0.8 + 0.4 * sample_noise(points, 0.7)) + 0.4 * bubbles * (distance < 12)),
        ),
        roughness=0.5,
    )


def create_palm_frond(rng: Generator, crown: Position, reach: FloatArray) -> Mesh:
    """Return the leaflets of a frond that leaves `crown` along `reach` and droops."""
    progress = np.linspace(0.1, 1, LEAFLET_COUNT)[:, None]
    spine = crown + reach * progress - np.array([0, 0.55, 0]) * progress**2
    step = np.gradient(spine, axis=0)
    sideways = np.cross(reach, (0, 1, 0)) / np.linalg.norm(reach)
    lengths = 0.36 * np.sin(0.5 + 2.4 * progress)
    corners = []
    for sign in (-1, 1):
        tips = spine + 5 * step + lengths * (0.6 * sign * sideways + rng.normal((0, -0.75, 0), 0.07, spine.shape))
        corners.append(np.stack([spine, spine + step, (spine + tips) / 2 + 1.1 * step, tips], axis=1))
    tones = rng.uniform(0.7, 1.4, (2 * LEAFLET_COUNT, 1, 1))
    return create_quads(np.concatenate(corners), parse_colour("#55742c") * tones, roughness=0.4)


def build_beach(rng: Generator) -> list[Mesh]:
    reaches = [(-1.3, 0.45, 0.2), (-1.15, 0.05, -0.5), (-0.8, -0.25, 0.45), (-1.2, 0.8, -0.3), (-0.5, -0.45, -0.5)]
    return [
        create_sand(),
        create_surf(),
        create_headland((-330, 0, -900), 230, 34, parse_colour("#7c948f")),
        *(create_palm_frond(rng, (1.85, 2.75, -2.6), np.array(reach)) for reach in reaches),
    ]
