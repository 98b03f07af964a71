"""Turns a shoe towards the camera by projecting its photo onto a solid of the same profile.

The solid is a series of arches from heel to toe. Its lengths are shares of the shoe's length.
"""

from dataclasses import dataclass, replace

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS, BodyShape
from vision.garment.outline import find_column_extents, find_row_extents, smooth_sequence
from vision.garment.parts import Shoe, ShoeView
from vision.geometry import interpolate_points
from vision.layer import Box, Layer
from vision.raster import resize_image, smoothstep
from vision.warp.mesh import Mesh, warp_layer

SHOE_LENGTH_PER_LEG_LENGTH = 0.345
CAMERA_PITCH_RADIANS = np.radians(21)
MIN_TURNOUT_RADIANS = np.radians(12)
MAX_TURNOUT_RADIANS = np.radians(55)
# Position of each arch from heel to toe, and of each vertex round an arch.
ARCH_POSITIONS = (1 - np.cos(np.linspace(0, np.pi, 30))) / 2
ARCH_ANGLES = np.linspace(0, np.pi, 19)
PROFILE_POSITIONS = [0, 0.02, 0.08, 0.2, 0.4, 0.6, 0.72, 0.85, 0.94, 0.985, 1]
HALF_WIDTHS = [0, 0.06, 0.105, 0.135, 0.15, 0.18, 0.185, 0.16, 0.11, 0.055, 0]
TYPICAL_HEIGHTS = [0.28, 0.31, 0.32, 0.3, 0.36, 0.28, 0.225, 0.19, 0.165, 0.135, 0.11]
ANKLE_POSITION = 0.22
TONGUE_POSITION = 0.36
OUTLINE_INSET_PIXELS = 2
EDGE_SUPERSAMPLING = 2


@dataclass(frozen=True)
class WarpedShoe:
    heel: Layer  # behind the leg
    vamp: Layer  # in front of the leg
    collar: Points  # (2,), the centre of the opening


def warp_shoe(shoe: Shoe, shape: BodyShape, side: int) -> WarpedShoe:
    length = SHOE_LENGTH_PER_LEG_LENGTH * max(leg.length for leg in shape.legs)
    # An arch is boxy round the ankle and round over the toes.
    exponents = np.interp(ARCH_POSITIONS, [0.3, 0.6], [0.4, 0.75])[:, None]
    across = np.sign(np.cos(ARCH_ANGLES)) * np.abs(np.cos(ARCH_ANGLES)) ** exponents
    rises = np.abs(np.sin(ARCH_ANGLES)) * np.ones_like(exponents)
    map_texture = _map_front_view if shoe.view == ShoeView.FRONT else _map_side_view
    source, heights = map_texture(shoe, across, rises)
    half_widths = np.interp(ARCH_POSITIONS, PROFILE_POSITIONS, HALF_WIDTHS)
    ankle_half_width = np.interp(ANKLE_POSITION, ARCH_POSITIONS, half_widths)
    half_widths *= np.clip(1.08 * shape.legs[side].radii[-1] / length / ankle_half_width, 1, 1.25)

    yaw = _estimate_yaw(shape, side, length)
    forward, sideways = (ARCH_POSITIONS - ANKLE_POSITION)[:, None], half_widths[:, None] * across
    nearness = forward * np.cos(yaw) - sideways * np.sin(yaw)
    rows = nearness * np.sin(CAMERA_PITCH_RADIANS) - heights * np.cos(CAMERA_PITCH_RADIANS)
    ground = np.array([shape.legs[side].joints[2, 0], shape.feet[side].outline[:, 1].max() - length * rows.max()])
    target = ground + length * np.dstack([forward * np.sin(yaw) + sideways * np.cos(yaw), rows])
    depths = nearness * np.cos(CAMERA_PITCH_RADIANS) + heights * np.sin(CAMERA_PITCH_RADIANS)
    gains = 1.02 - 0.24 * across**2 * smoothstep(1.05, 0.55, ARCH_POSITIONS)[:, None] - 0.1 * (1 - rises) ** 4

    mesh = Mesh(source + shoe.layer.box.origin, target, gains)
    tongue_row = int(np.searchsorted(ARCH_POSITIONS, TONGUE_POSITION))
    heel, vamp = (
        _render_solid(shoe.layer, mesh.select_vertices(arches), depths[arches])
        for arches in (slice(tongue_row + 2), slice(tongue_row, None))
    )
    collar_height = np.interp(ANKLE_POSITION, ARCH_POSITIONS, heights.max(axis=1)) * np.cos(CAMERA_PITCH_RADIANS)
    return WarpedShoe(heel, vamp, ground - (0, length * collar_height))


def _estimate_yaw(shape: BodyShape, side: int, length: float) -> float:
    """Return the angle between the foot and the line of sight, positive towards the image's right."""
    sign = OUTWARD_SIGNS[side]
    reach = sign * (shape.feet[side].toe[0] - shape.legs[side].joints[2, 0]) / ((1 - ANKLE_POSITION) * length)
    turnout = np.arcsin(np.clip(reach, -1, 1))
    if turnout > -MIN_TURNOUT_RADIANS:
        turnout = max(turnout, MIN_TURNOUT_RADIANS)
    return sign * float(np.clip(turnout, -MAX_TURNOUT_RADIANS, MAX_TURNOUT_RADIANS))


def _map_side_view(shoe: Shoe, across: FloatArray, rises: FloatArray) -> tuple[Points, FloatArray]:
    """Return each vertex's position in the photo and its height. Both sides of an arch show the same column."""
    height, width = shoe.layer.box.shape
    inset = OUTLINE_INSET_PIXELS
    columns = 2 * inset + ARCH_POSITIONS * (width - 1 - 5 * inset)
    extents = smooth_sequence(find_column_extents(shoe.layer.alpha >= 0.9), 1) + np.array([inset, -inset])
    tops, bottoms = interpolate_points(columns, np.arange(width), extents).T[..., None]
    top_heights, sole_heights = (height - tops) / width, (height - bottoms) / width
    if shoe.view == ShoeView.THREE_QUARTER:
        # The photo also shows the far half of the vamp, and the toe curves away, not up.
        toe_share = smoothstep(0.55, 0.8, ARCH_POSITIONS)[:, None]
        tops = tops + 0.14 * (bottoms - tops) * smoothstep(0.3, 0.5, ARCH_POSITIONS)[:, None]
        typical_heights = np.interp(ARCH_POSITIONS, PROFILE_POSITIONS, TYPICAL_HEIGHTS)[:, None]
        top_heights = 0.8 * top_heights + toe_share * (typical_heights - 0.8 * top_heights)
        sole_heights = 0.8 * sole_heights * (1 - toe_share)
    shares = 0.7 * rises + 0.3 * (1 - np.abs(across))
    source = np.dstack([np.broadcast_to(columns[:, None], shares.shape), bottoms + shares * (tops - bottoms)])
    return source, sole_heights + rises * (smooth_sequence(top_heights, 0.8) - sole_heights)


def _map_front_view(shoe: Shoe, across: FloatArray, rises: FloatArray) -> tuple[Points, FloatArray]:
    """Return each vertex's position in the photo and its height. Each arch shows one row."""
    height = shoe.layer.box.shape[0]
    inset = OUTLINE_INSET_PIXELS
    rows = 2 * inset + ARCH_POSITIONS * (height - 1 - 4 * inset)
    extents = find_row_extents(shoe.layer.alpha >= 0.9) + np.array([inset, -inset])
    lefts, rights = interpolate_points(rows, np.arange(height), extents).T[..., None]
    shares = 0.5 * (across + 1) / 2 + 0.5 * (1 - ARCH_ANGLES / np.pi)
    source = np.dstack([lefts + shares * (rights - lefts), np.broadcast_to(rows[:, None], shares.shape)])
    return source, rises * np.interp(ARCH_POSITIONS, PROFILE_POSITIONS, TYPICAL_HEIGHTS)[:, None]


def _render_solid(texture: Layer, mesh: Mesh, depths: FloatArray) -> Layer:
    """Draw enlarged and shrink, because the mesh and not the texture forms a solid's outline."""
    box = Box.from_points(mesh.target, margin=1)
    enlarged = warp_layer(texture, replace(mesh, target=(mesh.target - box.origin) * EDGE_SUPERSAMPLING), depths)
    height, width = box.shape
    enlarged = enlarged.crop_to(Box(0, 0, width * EDGE_SUPERSAMPLING, height * EDGE_SUPERSAMPLING))
    return Layer(resize_image(enlarged.pixels, box.shape), box)
