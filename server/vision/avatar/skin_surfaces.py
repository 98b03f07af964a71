"""Outlines and texture coordinates of the bare torso, arms and legs. Training and analysis share them."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, Mask, Points
from vision.avatar.neck import Neck
from vision.body.limb_model import Surface
from vision.body.shape import OUTWARD_SIGNS, SIDES, BodyShape, Limb
from vision.geometry import compute_angle, compute_normals, rotate_vectors
from vision.layer import CANVAS, Box
from vision.raster import blur_image, fill_polygon, smoothstep

# Positions along a limb at the top and bottom of its texture.
LIMB_TEXTURE_RANGE = (-0.1, 1.15)
# Lengths are in torso lengths.
EXTREMITY_REACHES = {Surface.ARM: 0.48, Surface.LEG: 0.25}
NECK_TOP_ABOVE_CHIN = 0.16
NECK_FILLET = 0.05
TORSO_BELOW_WAIST = 0.25
# In arm lengths: from the wrist, across and along the hand.
HAND_TEXTURE_ORIGIN = np.array([-0.14, -0.075])
HAND_TEXTURE_SIZE = np.array([0.28, 0.47])
AVERAGE_WRIST_RADIUS = 0.046
WRIST_POSITION = 0.93
# Texture v at the top of the neck, the chin, the sternal notch, the armpits and the waist.
TORSO_TEXTURE_ROWS = (0.0, 0.17, 0.42, 0.8, 1.0)
# Distance in texture u from the middle to the side of the neck and to the shoulder joint.
TORSO_TEXTURE_COLUMNS = (0.17, 0.42)
# The deltoid is one curve from this point of the shoulder line. Its other control points are in arm radii from the
# shoulder joint, outwards and along the arm, and turn with the arm within these angles in radians.
DELTOID_START_INDEX = -3
DELTOID_POINTS = np.array([(0.92, -0.78), (1.1, 0.0), (1.06, 1.7)])
DELTOID_ANGLE_RANGE = (-0.12, 0.14)
UNDERARM_DEPTH = 1.6
BEZIER_POINT_COUNT = 12
BOX_MARGIN_PIXELS = 12
# Rounds the corners between the sampled radii of a limb.
OUTLINE_SIGMA_PIXELS = 3.5


@dataclass(frozen=True)
class SkinSurface:
    surface: Surface
    box: Box
    alpha: Mask
    texture_points: Points  # (height, width, 2)
    # From -1 where the skin faces the image's left to 1 where it faces right.
    facing: FloatArray

    @property
    def positions(self) -> FloatArray:
        """Positions along a limb."""
        start, end = LIMB_TEXTURE_RANGE
        return start + (end - start) * self.texture_points[..., 1]


def build_limb_surface(surface: Surface, limb: Limb, side: int, torso_length: float) -> SkinSurface:
    """Return the limb as an endless tube. Texture u runs from its inner edge to its outer edge."""
    box = Box.from_points(limb.joints, limb.radii.max() + BOX_MARGIN_PIXELS)
    box = box.union(Box.from_points(limb.joints[2], EXTREMITY_REACHES[surface] * torso_length)).intersect(CANVAS)
    positions, offsets = limb.locate_points(box.create_grid())
    radii = limb.compute_radii(positions)
    facing = np.clip(offsets / radii, -1, 1).astype(np.float32)
    start, end = LIMB_TEXTURE_RANGE
    texture_points = np.dstack([(facing * OUTWARD_SIGNS[side] + 1) / 2, (positions - start) / (end - start)])
    alpha = smoothstep(-1, 1, blur_image(radii - np.abs(offsets), OUTLINE_SIGMA_PIXELS))
    return SkinSurface(surface, box, alpha, texture_points.astype(np.float32), facing)


def locate_hand_texture(arm: Limb, side: int) -> tuple[Points, Points]:
    """Return the canvas point of the hand texture's origin, and the vectors that its u and v span, (2, 2)."""
    axes = arm.length * np.array([OUTWARD_SIGNS[side] * compute_normals(arm.end_direction), arm.end_direction])
    axes[0] *= np.sqrt(arm.compute_radii(WRIST_POSITION) / (AVERAGE_WRIST_RADIUS * arm.length))
    return arm.compute_centres(1) + HAND_TEXTURE_ORIGIN @ axes, HAND_TEXTURE_SIZE[:, None] * axes


def build_torso_surface(shape: BodyShape, neck: Neck) -> SkinSurface:
    neck_top = shape.chin[1] - NECK_TOP_ABOVE_CHIN * shape.torso_length
    left, right = (_trace_torso_side(shape, neck, neck_top, side) for side in SIDES)
    outline = np.vstack([left, right[::-1]])
    box = Box.from_points(outline, BOX_MARGIN_PIXELS).intersect(CANVAS)
    texture_points, facing = _map_torso_texture(shape, neck, neck_top, box)
    return SkinSurface(Surface.TORSO, box, fill_polygon(outline - box.origin, box.shape), texture_points, facing)


def _map_torso_texture(shape: BodyShape, neck: Neck, neck_top: float, box: Box) -> tuple[Points, FloatArray]:
    columns, rows = np.moveaxis(box.create_grid(), -1, 0)
    chest = (shape.shoulder_centre[0], shape.armpits[0, 1])
    waist = (shape.compute_edges(shape.waist_y).mean(), shape.waist_y)
    midline = np.array([(neck.compute_axis(neck_top), neck_top), neck.centre, shape.sternal_notch, chest, waist])
    knot_rows = np.maximum.accumulate(midline[:, 1])
    offsets = columns - np.interp(rows, knot_rows, midline[:, 0])
    half_span, shoulder_drop = shape.arms[1].joints[0] - shape.shoulder_centre
    knot_offsets = [0, neck.radius, half_span, half_span + shape.arms[0].radii[0]]
    across = 0.5 + np.copysign(np.interp(np.abs(offsets), knot_offsets, [0, *TORSO_TEXTURE_COLUMNS, 0.5]), offsets)
    down = np.interp(rows - offsets * shoulder_drop / half_span, knot_rows, TORSO_TEXTURE_ROWS)
    facing = np.clip(offsets / np.interp(rows, knot_rows[1:3], [neck.radius, half_span]), -1, 1)
    return np.dstack([across, down]).astype(np.float32), facing.astype(np.float32)


def _trace_torso_side(shape: BodyShape, neck: Neck, neck_top: float, side: int) -> Points:
    sign, arm, shoulder_line = OUTWARD_SIGNS[side], shape.arms[side], shape.shoulder_lines[side]
    neck_rows = np.array([neck_top, max(shoulder_line[0, 1] - NECK_FILLET * shape.torso_length, neck_top)])
    neck_rows = np.append(neck_rows, shoulder_line[0, 1] - 2)
    neck_side = np.column_stack([neck.compute_axis(neck_rows) + sign * neck.radius, neck_rows])
    fillet = _trace_bezier(np.array([*neck_side[1:], shoulder_line[1]]))
    deltoid = _trace_bezier(np.array([shoulder_line[DELTOID_START_INDEX], *_place_deltoid(arm, sign)]))
    # The outline returns inside the arm, so that no skin stands below an arm that a pose lifts.
    underarm = arm.joints[0] + np.array([0, UNDERARM_DEPTH * arm.radii[0]])
    rows = np.linspace(shape.armpits[side, 1], shape.waist_y + TORSO_BELOW_WAIST * shape.torso_length, 16)
    flank = np.column_stack([shape.compute_edges(rows)[:, side], rows])
    return np.vstack([neck_side[0], fillet, shoulder_line[2:DELTOID_START_INDEX], deltoid, underarm, flank])


def _place_deltoid(arm: Limb, sign: int) -> Points:
    """Return the control points around the shoulder joint. They end inside the arm in every pose."""
    angle = np.clip(sign * compute_angle(arm.joints[1] - arm.joints[0]), *DELTOID_ANGLE_RANGE)
    return arm.joints[0] + rotate_vectors(arm.radii[0] * DELTOID_POINTS * (sign, 1), sign * angle)


def _trace_bezier(control_points: Points) -> Points:
    shares = np.linspace(0, 1, BEZIER_POINT_COUNT)[:, None]
    points = control_points[:, None]
    while len(points) > 1:
        points = (1 - shares) * points[:-1] + shares * points[1:]
    return points[0]
