"""Random shoes as dense point clouds. Lengths are in shoe lengths, and axes are those of vision.garment.shoe_last."""

from dataclasses import dataclass
from enum import IntEnum

import numpy as np

from vision.arrays import FloatArray
from vision.garment.shoe_last import ANKLE_Y, WIDTH_BY_Y
from vision.garment.shoe_network import SANDAL_STYLES, ShoeStyle
from vision.raster import smoothstep

# Round the shoe from the back of the heel, and from the sole's edge to the ankle.
ANGLES = np.linspace(0, 2 * np.pi, 360, dtype=np.float32)
SHARES = np.linspace(0, 1, 100, dtype=np.float32)[:, None]
HIGH_HEEL_PROBABILITIES = {ShoeStyle.OPEN: 0.65, ShoeStyle.SANDAL: 0.45, ShoeStyle.BOOT: 0.3}


class Part(IntEnum):
    UPPER = 0
    FOOTBED = 1
    SOLE = 2
    HEEL = 3
    OUTSOLE = 4


@dataclass(frozen=True)
class Solid:
    points: FloatArray  # (n, 3), above the floor
    normals: FloatArray  # (n, 3), not normalised; those of the upper point outwards
    heights: FloatArray  # (n,), above the footbed
    parts: np.ndarray  # (n,)
    style: ShoeStyle


def create_solid(style: ShoeStyle, generator: np.random.Generator) -> Solid:
    uniform = generator.uniform
    is_high = generator.random() < HIGH_HEEL_PROBABILITIES.get(style, 0)
    is_slim = is_high or style == ShoeStyle.OPEN or generator.random() < 0.35
    heel_height = uniform(0.12, 0.42) if is_high else uniform(0.01, 0.07)
    thickness = uniform(0.015, 0.035) if is_slim else uniform(0.05, 0.12)
    y = (1 - np.cos(ANGLES)) / 2
    x = np.sign(np.sin(ANGLES)) * np.interp(y, list(WIDTH_BY_Y), list(WIDTH_BY_Y.values())) * uniform(0.15, 0.2)
    x *= 1 - uniform(-0.3, 0.6 if is_slim else 0.1) * smoothstep(0.7, 1, y)
    toe_spring, has_arch = uniform(0, 0.06), is_slim and generator.random() < 0.85

    def compute_lift(y: FloatArray) -> FloatArray:
        return thickness + heel_height * smoothstep(0.7, 0.08, y) + toe_spring * smoothstep(0.65, 1.2, y) * 2

    upper = _create_upper(x, y, style, is_slim, generator)
    depths = thickness + (not has_arch) * heel_height * smoothstep(0.7, 0.08, y)
    grids = {
        Part.UPPER: upper,
        Part.FOOTBED: _stack_points(x * (1 - SHARES[::3]), y, 0),
        Part.OUTSOLE: _stack_points(1.05 * x * (1 - SHARES[::3]), y, -depths),
        Part.SOLE: _stack_points(1.05 * x, 1.02 * y - 0.01, depths * (SHARES[:: 3 if has_arch else 1] - 1)),
    }
    if has_arch:
        radii = np.interp(SHARES**3, [0, 1], [0.018 if is_high and generator.random() < 0.55 else 0.1, 0.115])
        heel_y = 1.1 * radii * (1 - np.cos(ANGLES[::3])) + 0.3 * (0.115 - radii)
        grids[Part.HEEL] = _stack_points(radii * np.sin(ANGLES[::3]), heel_y, (SHARES - 1) * compute_lift(heel_y))
    clouds = []
    for part, grid in grids.items():
        is_kept = _cut_upper(grid, style, generator) if part == Part.UPPER else np.ones(grid.shape[:2], bool)
        heights = grid[..., 2].copy()
        grid[..., 2] += compute_lift(grid[..., 1] - 0.6 * np.maximum(heights - 0.15, 0))
        normals = np.cross(*np.gradient(grid, axis=(1, 0)))
        clouds.append((grid[is_kept], normals[is_kept], heights[is_kept], np.full(is_kept.sum(), part)))
    points, normals, heights, parts = map(np.concatenate, zip(*clouds, strict=True))
    return Solid(points, normals, heights, parts, style)


def _stack_points(x: FloatArray, y: FloatArray, z: FloatArray | float) -> FloatArray:
    return np.dstack(np.broadcast_arrays(x, y, z)).astype(np.float32)


def _create_upper(
    x: FloatArray, y: FloatArray, style: ShoeStyle, is_slim: bool, generator: np.random.Generator
) -> FloatArray:
    """Return a grid that rises from the outline (`x`, `y`) over the toe box to the ankle, and up a boot's shaft."""
    uniform, shares = generator.uniform, SHARES**1.5
    ankle_x, ankle_y = uniform(0.085, 0.125) * np.sin(ANGLES), ANKLE_Y + 0.02 - uniform(0.17, 0.21) * np.cos(ANGLES)
    toe_height, ankle_height = uniform(0.06, 0.1) + 0.03 * (not is_slim), uniform(0.26, 0.33) + 0.04 * (not is_slim)
    tongue_height = uniform(0, 0.1) * (style == ShoeStyle.CLOSED) - 0.15 * (style == ShoeStyle.FLIP_FLOP)
    ankle_heights = ankle_height + tongue_height * np.sin(ANGLES / 2) ** 6
    z = toe_height * np.sqrt(1 - np.maximum(1 - shares / 0.2, 0) ** 2)
    z = z + (ankle_heights - toe_height) * shares ** uniform(1.4, 2.4)
    grid = _stack_points(x + shares * (ankle_x - x), y + shares * (ankle_y - y), z)
    if style == ShoeStyle.BOOT:
        rises = np.arange(0.006, uniform(0.15, 0.45) if generator.random() < 0.6 else uniform(0.5, 1.3), 0.006)[:, None]
        flares = 1 + uniform(-0.1, 0.45) * rises + uniform(0, 0.1) * np.sin(uniform(8, 40) * rises)
        shaft_y = ANKLE_Y + flares * (ankle_y - ANKLE_Y) + uniform(-0.1, 0.1) * rises
        grid = np.vstack([grid, _stack_points(flares * ankle_x, shaft_y, ankle_height + rises)])
    phases = grid @ generator.normal(0, 14, (3, 3)).astype(np.float32)
    return grid + uniform(0, 0.025) * np.minimum(grid[..., 2:], 0.3) * np.sin(phases)


def _cut_upper(grid: FloatArray, style: ShoeStyle, generator: np.random.Generator) -> np.ndarray:
    """Return the points that remain of the upper: its straps, or what is below the topline."""
    uniform, (x, y, z) = generator.uniform, np.moveaxis(grid, -1, 0)
    if style == ShoeStyle.FLIP_FLOP:
        return (np.abs(y - uniform(0.74, 0.82) + uniform(2, 2.6) * np.abs(x)) < uniform(0.03, 0.07)) & (y > 0.4)
    if style in SANDAL_STYLES:
        count, slope = generator.choice([1, 1, 2, 2, 3, 5]), uniform(0.5, 2) * (generator.random() < 0.3)
        distances = np.abs(y + slope * (np.abs(x) - 0.08) - np.linspace(uniform(0.62, 0.8), 0.42, count)[:, None, None])
        is_strap = distances.min(axis=0) < uniform(0.02, 0.16 / count)
        is_heel_strap = (z > z.max() - uniform(0.04, 0.07)) | (np.abs(y - uniform(0, 0.25)) < uniform(0.02, 0.06))
        return is_strap | is_heel_strap & (generator.random() < 0.65)
    if style == ShoeStyle.OPEN:
        topline = np.interp(y, [0.03, 0.3, 0.6], [uniform(0.19, 0.25), uniform(0.1, 0.14), uniform(0.06, 0.09)])
        is_strap = np.abs(y - uniform(0.38, 0.5)) < 0.025 * (generator.random() < 0.15)
        return (z < topline) | (y > uniform(0.66, 0.8) - 12 * x**2) | is_strap
    dips = np.interp(y, [0.03, 0.2, uniform(0.36, 0.52)], [uniform(0, 0.08), uniform(0.05, 0.17), uniform(0, 0.04)])
    return z < z.max() - dips * (0.5 if style == ShoeStyle.BOOT else 1)
