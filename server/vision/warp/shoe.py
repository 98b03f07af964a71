"""Stands a shoe's solid where the photographed foot is, and draws it from the camera's position."""

from dataclasses import dataclass, replace

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.posing import PosedBody
from vision.body.shape import LIMB_POSITIONS, OUTWARD_SIGNS, SIDES, BodyShape
from vision.garment.cutout import compute_mean_colour
from vision.garment.lengths import evaluate_curve
from vision.garment.shoe_model import Shoe
from vision.layer import Box, Layer
from vision.raster import resize_image, smoothstep
from vision.warp.mesh import Mesh, warp_layer
from vision.warp.shoe_solid import ARCH_OFFSETS, ARCH_POSITIONS, ARCH_RISES, HALF_WIDTHS, build_shoe_solid

SHOE_LENGTH_PER_BODY_HEIGHT = 0.178  # from the shoulders to the soles
# A raised heel shortens a shoe's footprint: share of the full length, by the shoe's height per length.
FOOTPRINT_BY_HEIGHT = {0.45: 1.0, 0.8: 0.8}
CAMERA_PITCH_RADIANS = np.radians(18)
MIN_TURNOUT_RADIANS = np.radians(16)
MAX_TURNOUT_RADIANS = np.radians(55)
# Positions from heel to toe.
ANKLE_POSITION = 0.22
TONGUE_POSITION = 0.36
COLLAR_EASE = 1.1
TAPER_HEIGHTS = (0.08, 0.4)
EDGE_SUPERSAMPLING = 2
# The sides turn away from the light, except at the toe, and the sole is in the floor's shadow.
SIDE_DARKENING = 0.22 * ARCH_OFFSETS**2 * smoothstep(1.05, 0.55, ARCH_POSITIONS[:, None])
SOLE_DARKENING = 0.12 * (1 - ARCH_RISES) ** 4
GAINS = 1.02 - SIDE_DARKENING - SOLE_DARKENING


@dataclass(frozen=True)
class WarpedShoe:
    heel: Layer  # behind the leg
    vamp: Layer  # in front of the leg
    collar: Points  # (2,), the centre of the opening


def warp_shoes(shoe: Shoe, body: PosedBody) -> tuple[WarpedShoe, ...]:
    leg = body.body.shape.legs[0]
    shin = Box.from_points(leg.compute_centres((0.85, 0.95)), margin=leg.radii[-1] / 2)
    skin_colour = compute_mean_colour(body.body.legs[0].layer.crop_to(shin))
    return tuple(warp_shoe(shoe, body.shape, side, skin_colour) for side in SIDES)


def warp_shoe(shoe: Shoe, shape: BodyShape, side: int, skin_colour: FloatArray) -> WarpedShoe:
    solid, leg = build_shoe_solid(shoe, skin_colour), shape.legs[side]
    sole_y = shape.feet[side].outline[:, 1].max()
    length = SHOE_LENGTH_PER_BODY_HEIGHT * (sole_y - shape.shoulder_centre[1])
    length *= evaluate_curve(FOOTPRINT_BY_HEIGHT, solid.heights.max())
    heights, positions = length * solid.heights, ARCH_POSITIONS[:, None]
    ankle_arch = int(np.searchsorted(ARCH_POSITIONS, ANKLE_POSITION))

    # The sole has the width of a shoe, and the collar that of the leg.
    collar_scale = COLLAR_EASE * leg.radii[-2] / (length * HALF_WIDTHS[ankle_arch])
    collar_widths = collar_scale * np.minimum(HALF_WIDTHS, HALF_WIDTHS[ankle_arch])
    half_widths = HALF_WIDTHS + smoothstep(*TAPER_HEIGHTS, solid.heights) * (collar_widths - HALF_WIDTHS)
    forward, sideways = length * (positions - ANKLE_POSITION), length * half_widths * ARCH_OFFSETS

    yaw, pitch = _estimate_yaw(shape, side, length), CAMERA_PITCH_RADIANS
    nearness = forward * np.cos(yaw) - sideways * np.sin(yaw)
    drops = nearness * np.sin(pitch) - heights * np.cos(pitch)
    ground_y = sole_y - drops.max()
    leg_columns, leg_rows = leg.compute_centres(LIMB_POSITIONS).T
    columns = np.interp(ground_y + drops, leg_rows, leg_columns) + forward * np.sin(yaw) + sideways * np.cos(yaw)
    mesh = Mesh(solid.source, np.dstack([columns, ground_y + drops]), GAINS)

    depths = nearness * np.cos(pitch) + heights * np.sin(pitch)
    tongue_arch = int(np.searchsorted(ARCH_POSITIONS, TONGUE_POSITION))
    heel, vamp = (
        _render_solid(solid.texture, mesh.select_vertices(arches), depths[arches])
        for arches in (slice(tongue_arch + 2), slice(tongue_arch, None))
    )
    collar_y = ground_y - heights[ankle_arch].max() * np.cos(pitch)
    return WarpedShoe(heel, vamp, np.array([np.interp(collar_y, leg_rows, leg_columns), collar_y]))


def _estimate_yaw(shape: BodyShape, side: int, length: float) -> float:
    """Return the angle between the foot and the line of sight, positive towards the image's right."""
    sign = OUTWARD_SIGNS[side]
    reach = sign * (shape.feet[side].toe[0] - shape.legs[side].joints[2, 0]) / ((1 - ANKLE_POSITION) * length)
    turnout = np.arcsin(np.clip(reach, -1, 1))
    if turnout > -MIN_TURNOUT_RADIANS:
        turnout = max(turnout, MIN_TURNOUT_RADIANS)
    return sign * float(np.clip(turnout, -MAX_TURNOUT_RADIANS, MAX_TURNOUT_RADIANS))


def _render_solid(texture: Layer, mesh: Mesh, depths: FloatArray) -> Layer:
    """Draw enlarged and shrink, because the mesh and not the texture forms a solid's outline."""
    box = Box.from_points(mesh.target, margin=1)
    enlarged = warp_layer(texture, replace(mesh, target=(mesh.target - box.origin) * EDGE_SUPERSAMPLING), depths)
    height, width = box.shape
    enlarged = enlarged.crop_to(Box(0, 0, width * EDGE_SUPERSAMPLING, height * EDGE_SUPERSAMPLING))
    return Layer(resize_image(enlarged.pixels, box.shape), box)
