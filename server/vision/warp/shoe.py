"""Fits a shoe from the standard leg onto a person's legs. Lengths are in shoe lengths."""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray
from vision.body.posing import PosedBody
from vision.body.shape import SIDES, BodyShape
from vision.garment.cutout import compute_mean_colour
from vision.garment.lengths import evaluate_curve
from vision.garment.shoe_model import ANKLE_RADIUS, PIXELS_PER_LENGTH, SHIN_SHADING, Shoe
from vision.layer import Box, Layer, composite_layers
from vision.raster import smoothstep
from vision.warp.ankle import extend_leg, measure_leg_on_rows
from vision.warp.mesh import Mesh, warp_layer

SHOE_LENGTH_PER_BODY_HEIGHT = 0.21  # from the shoulders to the soles
# A thick ankle goes with a large foot: factor on the length, by ankle radius per body height.
SIZE_BY_ANKLE_RADIUS = {0.016: 0.93, 0.024: 1.04}
# An ankle is further above the toe than the shoe's own under a high camera, or in heels or thick soles. The shoe is
# made taller by up to this factor, the shin longer by up to this length, and the floor rises by the rest.
MAX_HEIGHT_STRETCH = 1.06
MAX_SHIN_EXTENSION = 0.04
# A high heel lifts the shoe's ankle up the shin. Beyond this length, the shoe is made lower by up to the same factor.
MAX_SHIN_SHORTENING = 0.12
# A shoe points at the other foot only if the photographed toe is this far from its ankle on that side.
MIN_INWARD_TOE_OFFSET = 0.3
# The shoe goes from its own width to the leg's over these shares of the ankle's height.
FITTING_RANGE = (0.3, 0.9)
MESH_ROW_COUNT = 14
# The part of the leg whose colour the foot takes.
SHIN_POSITIONS = (0.9, 0.97)


def raise_soles_to_shoe(body: PosedBody, shoe: Shoe) -> PosedBody:
    """Raise each sole as far as `shoe` needs to reach the ankle. The floor's shadows follow the soles."""
    shape = body.shape
    max_drop = _estimate_shoe_length(shape) * (MAX_HEIGHT_STRETCH * shoe.ankle_height + MAX_SHIN_EXTENSION)
    feet = []
    for side, foot in enumerate(shape.feet):
        shift = np.array([0, min(max_drop - _measure_ankle_height(shape, side), 0)])
        feet.append(replace(foot, toe=foot.toe + shift, outline=foot.outline + shift))
    return replace(body, shape=replace(shape, feet=tuple(feet)))


def warp_shoes(shoe: Shoe, body: PosedBody) -> tuple[Layer, ...]:
    """Return a layer per side that is drawn over the leg: it is transparent where the leg shows."""
    return tuple(_warp_shoe(shoe, body.shape, side, _measure_skin_colour(body, side)) for side in SIDES)


def _measure_skin_colour(body: PosedBody, side: int) -> FloatArray:
    leg = body.body.shape.legs[side]
    shin = Box.from_points(leg.compute_centres(SHIN_POSITIONS), margin=leg.radii[-1] / 2)
    return compute_mean_colour(body.body.legs[side].layer.crop_to(shin))


def _warp_shoe(shoe: Shoe, shape: BodyShape, side: int, skin_colour: FloatArray) -> Layer:
    tint = np.append(skin_colour / SHIN_SHADING, 1).astype(np.float32)
    floor_y = shape.feet[side].outline[:, 1].max()
    length = _estimate_shoe_length(shape)
    row_scale = length * _fit_height_stretch(shoe, shape, length)
    toe_sign = _find_toe_sign(shape, side, length)
    layer = shoe.reversed_layer if shoe.reversed_layer and toe_sign < 0 else shoe.layer
    foot = Layer(np.minimum(shoe.foot.pixels * tint, shoe.foot.pixels[..., 3:]), shoe.foot.box)
    texture = composite_layers([foot, layer])
    box = texture.box.expand(4)
    leg = extend_leg(shape.legs[side], floor_y - row_scale * shoe.ankle_height)

    offsets = np.array([box.left / PIXELS_PER_LENGTH, -ANKLE_RADIUS, ANKLE_RADIUS, box.right / PIXELS_PER_LENGTH])
    offsets[0], offsets[-1] = min(offsets[0], -2 * ANKLE_RADIUS), max(offsets[-1], 2 * ANKLE_RADIUS)
    heights = -np.linspace(box.top, box.bottom, MESH_ROW_COUNT)[:, None] / PIXELS_PER_LENGTH
    rows = floor_y - row_scale * heights
    centres, radii = measure_leg_on_rows(leg, rows)
    widening = (radii - length * ANKLE_RADIUS) * smoothstep(*FITTING_RANGE, heights / shoe.ankle_height)
    columns = centres + toe_sign * (length * offsets + np.sign(offsets) * widening)
    source = PIXELS_PER_LENGTH * np.dstack(np.broadcast_arrays(offsets, -heights))
    target = np.dstack(np.broadcast_arrays(columns, rows))
    return warp_layer(texture, Mesh(source, target, np.ones(columns.shape))).trim_margins()


def _fit_height_stretch(shoe: Shoe, shape: BodyShape, length: float) -> float:
    """Return the factor on the shoe's heights that brings its ankle towards the person's."""
    ankle_height = np.mean([_measure_ankle_height(shape, side) for side in SIDES]) / length
    target_height = np.clip(shoe.ankle_height, ankle_height, ankle_height + MAX_SHIN_SHORTENING)
    return float(np.clip(target_height / shoe.ankle_height, 1 / MAX_HEIGHT_STRETCH, MAX_HEIGHT_STRETCH))


def _measure_ankle_height(shape: BodyShape, side: int) -> float:
    return float(shape.feet[side].outline[:, 1].max() - shape.legs[side].joints[2, 1])


def _estimate_shoe_length(shape: BodyShape) -> float:
    """Return the length in pixels. It is the same for both feet, even if one is raised."""
    body_height = max(foot.outline[:, 1].max() for foot in shape.feet) - shape.shoulder_centre[1]
    ankle_radius = np.mean([leg.radii[-2] for leg in shape.legs])
    return SHOE_LENGTH_PER_BODY_HEIGHT * body_height * evaluate_curve(SIZE_BY_ANKLE_RADIUS, ankle_radius / body_height)


def _find_toe_sign(shape: BodyShape, side: int, length: float) -> int:
    """Return 1 for a toe to the image's right. Feet turn away from each other, also when the legs are crossed."""
    ankle_x = shape.legs[side].joints[2, 0]
    outward_sign = 1 if ankle_x > shape.legs[1 - side].joints[2, 0] else -1
    is_inward = outward_sign * (ankle_x - shape.feet[side].toe[0]) > MIN_INWARD_TOE_OFFSET * length
    return -outward_sign if is_inward else outward_sign
