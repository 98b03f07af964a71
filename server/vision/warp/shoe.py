"""Draws a shoe's solid round the ankle. Lengths are in shoe lengths."""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.posing import PosedBody
from vision.body.shape import OUTWARD_SIGNS, SIDES, BodyShape
from vision.garment.cutout import compute_mean_colour
from vision.garment.shoe_model import (
    ANKLE_ARCH,
    ANKLE_POSITION,
    ARCH_OFFSETS,
    ARCH_POSITIONS,
    TEXEL_POSITIONS,
    TEXEL_RISES,
    Shaft,
    Shoe,
    interpolate_texels,
)
from vision.layer import Box, Layer, composite_layers
from vision.raster import resize_image, smoothstep
from vision.warp.ankle import add_collar_shadow, measure_leg_on_rows
from vision.warp.mesh import Mesh, warp_layer
from vision.warp.shoe_placement import ShoePlacement, place_shoe
from vision.warp.shoe_shading import add_highlight, compute_gains, compute_surface_normals, insert_foot

# The big toe draws the tip of a shoe towards the other foot.
INWARD_SHIFTS = 0.03 * smoothstep(0.55, 1.1, ARCH_POSITIONS)
# Widths per width of the ankle.
COLLAR_EASE = 1.12
OPEN_SHOE_EASES = np.interp(ARCH_POSITIONS, [ANKLE_POSITION, 0.4], [COLLAR_EASE, 0.8])
# Heights above the heel over which a shoe narrows from its sole's width to the leg's.
TAPER_HEIGHTS = (0.06, 0.38)
# The share of its distance from the ankle by which the back of a shoe leans in over those heights.
COUNTER_LEAN = 0.55
# The sole is this much wider than the upper, which begins between these heights.
WELT_SHARE = 0.06
WELT_HEIGHTS = (0.04, 0.09)
# The part of the leg whose colour a foot in an open shoe takes.
SHIN_POSITIONS = (0.9, 0.97)
# Half of a boot shaft's depth from front to back, and the angles of its columns from the line of sight.
SHAFT_HALF_DEPTH = 0.17
SHAFT_ANGLES = np.linspace(-np.pi / 2, np.pi / 2, 11)
SHAFT_ROW_COUNT = 8
SHAFT_BASE_FADE = (1, 0.9)  # shares of its height, from the top
SHAFT_TOP_SAG = 0.14  # in radii
MIN_SHAFT_EASE = 1.25
SHAFT_GAINS = 0.68 + 0.3 * np.cos(SHAFT_ANGLES)
# The component of a normal towards the camera, from hidden to visible.
FACING_RANGE = (-0.25, -0.1)
IS_FOREFOOT = TEXEL_POSITIONS > 0.5
# A shoe has an elliptic opening for the leg. The top of a boot's vamp fades into its shaft.
SHOE_ALPHA = smoothstep(0.95, 1.05, np.hypot((TEXEL_POSITIONS - 0.2) / 0.17, (1 - TEXEL_RISES) / 0.27))
BOOT_ALPHA = 1 - smoothstep(0.5, 0.38, TEXEL_POSITIONS) * smoothstep(0.55, 0.85, TEXEL_RISES)
HEEL_POSITION = 0.13
HEEL_OVERLAP = 0.1
MAX_HEEL_HALF_WIDTH = 0.11
EDGE_SUPERSAMPLING = 2


def warp_shoes(shoe: Shoe, body: PosedBody) -> tuple[Layer, ...]:
    return tuple(warp_shoe(_put_on_foot(shoe, body, side), body.shape, side) for side in SIDES)


def _put_on_foot(shoe: Shoe, body: PosedBody, side: int) -> Shoe:
    if not shoe.is_open:
        return shoe
    leg = body.body.shape.legs[side]
    shin = Box.from_points(leg.compute_centres(SHIN_POSITIONS), margin=leg.radii[-1] / 2)
    skin_colour = compute_mean_colour(body.body.legs[side].layer.crop_to(shin))
    return replace(shoe, texture=insert_foot(shoe, skin_colour))


def warp_shoe(shoe: Shoe, shape: BodyShape, side: int) -> Layer:
    """Return a layer that is drawn over the leg: it is transparent where the leg hides the shoe."""
    placement = place_shoe(shoe, shape, side)
    forward, sideways = _fit_to_ankle(shoe, placement.ankle_radius / placement.length)
    points = placement.rotate_points(forward, OUTWARD_SIGNS[side] * sideways, shoe.heights)
    placement = placement.raise_onto_floor(points)
    normals = OUTWARD_SIGNS[side] * compute_surface_normals(points)
    texture = add_highlight(shoe.texture, normals, shoe.gloss).apply_mask(_compute_visibility(shoe, normals))
    mesh = Mesh(_span_texture(texture, points.shape), placement.project_points(points), compute_gains(normals))
    layers = [_render_heel(shoe.heel, shoe.heel_height, placement)] if shoe.heel else []
    layers += [_render_shaft(shoe.shaft, placement)] if shoe.shaft else []
    layer = composite_layers([*layers, _render_mesh(texture, mesh, points[..., 2])])
    return layer if shoe.is_open else add_collar_shadow(layer, placement.leg)


def _fit_to_ankle(shoe: Shoe, ankle_radius: float) -> tuple[FloatArray, FloatArray]:
    """Return each vertex's offsets from the ankle, forward and outward. The collar closes round the leg."""
    ease = OPEN_SHOE_EASES if shoe.is_open else COLLAR_EASE
    collar_widths = ease * ankle_radius * np.minimum(shoe.half_widths / shoe.half_widths[ANKLE_ARCH], 1)
    shares = smoothstep(*TAPER_HEIGHTS, shoe.heights - shoe.heel_height / 2)
    upper_widths = shoe.half_widths * (1 - WELT_SHARE * smoothstep(*WELT_HEIGHTS, shoe.heights - shoe.heights[:, :1]))
    half_widths = upper_widths + shares * (collar_widths - upper_widths)
    forward = ARCH_POSITIONS - ANKLE_POSITION
    return forward - COUNTER_LEAN * shares * np.minimum(forward, 0), half_widths * ARCH_OFFSETS - INWARD_SHIFTS


def _compute_visibility(shoe: Shoe, normals: FloatArray) -> FloatArray:
    """Return 0 on the texels that the leg hides: the opening, and whatever faces away from the camera near it."""
    visibility = np.maximum(smoothstep(*FACING_RANGE, interpolate_texels(normals[..., 2])), IS_FOREFOOT)
    return visibility if shoe.is_open else visibility * (BOOT_ALPHA if shoe.shaft else SHOE_ALPHA)


def _render_shaft(shaft: Shaft, placement: ShoePlacement) -> Layer:
    centres = placement.locate_axis(np.linspace(shaft.top_height, shaft.base_height, SHAFT_ROW_COUNT))
    radii = COLLAR_EASE * measure_leg_on_rows(placement.leg, centres[:, 1])[1]
    radii = np.maximum(radii, MIN_SHAFT_EASE * placement.ankle_radius)
    half_depths = np.maximum(radii, SHAFT_HALF_DEPTH * placement.length)
    radii = np.hypot(radii * np.cos(placement.yaw), half_depths * np.sin(placement.yaw))
    ring = np.column_stack([np.sin(SHAFT_ANGLES), SHAFT_TOP_SAG * np.cos(SHAFT_ANGLES) ** 2])
    target = centres[:, None] + radii[:, None, None] * ring
    source = _span_texture(shaft.texture, target.shape)
    source[..., 0] = source[..., 0].max() * (1 - np.abs(SHAFT_ANGLES - placement.yaw) / np.pi)
    fade = smoothstep(*SHAFT_BASE_FADE, np.linspace(0, 1, shaft.texture.box.shape[0]))[:, None]
    return _render_mesh(shaft.texture.apply_mask(fade), Mesh(source, target, np.tile(SHAFT_GAINS, (len(target), 1))))


def _render_heel(heel: Layer, heel_height: float, placement: ShoePlacement) -> Layer:
    """A heel is about as wide as it is deep, so its photo serves for any yaw."""
    row_count, column_count = heel.box.shape
    half_width = placement.length * min(heel_height * column_count / row_count / 2, MAX_HEEL_HALF_WIDTH)
    centres = placement.locate_axis(np.array([heel_height + HEEL_OVERLAP, 0]), HEEL_POSITION)
    target = centres[:, None] + np.array([(-half_width, 0), (half_width, 0)])
    return _render_mesh(heel, Mesh(_span_texture(heel, target.shape), target, np.full((2, 2), SHAFT_GAINS.mean())))


def _span_texture(texture: Layer, grid_shape: tuple[int, ...]) -> Points:
    """Return a regular grid over `texture`. It is inset, so that no sample blends with the transparent surround."""
    box = texture.box
    columns = np.linspace(box.left + 1, box.right - 2, grid_shape[1])
    return np.dstack(np.meshgrid(columns, np.linspace(box.top + 1, box.bottom - 2, grid_shape[0])))


def _render_mesh(texture: Layer, mesh: Mesh, depths: FloatArray | None = None) -> Layer:
    """Draw enlarged and shrink, because the mesh and not the texture forms a solid's outline."""
    box = Box.from_points(mesh.target, margin=1)
    enlarged = warp_layer(texture, replace(mesh, target=(mesh.target - box.origin) * EDGE_SUPERSAMPLING), depths)
    height, width = box.shape
    enlarged = enlarged.crop_to(Box(0, 0, width * EDGE_SUPERSAMPLING, height * EDGE_SUPERSAMPLING))
    return Layer(resize_image(enlarged.pixels, box.shape), box)
