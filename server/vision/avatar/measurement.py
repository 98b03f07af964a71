"""Estimates the shape of the body under the clothes."""

from dataclasses import dataclass, replace

import numpy as np
from scipy.ndimage import gaussian_filter1d

from vision.arrays import FloatArray, Points
from vision.avatar.feet import FootRegion, find_feet
from vision.avatar.figure import Figure
from vision.avatar.foreign_items import select_bags, select_coat_tails
from vision.avatar.landmarks import Joint
from vision.avatar.leg_fitting import fit_legs
from vision.avatar.limb_fitting import ARM_TEMPLATE, fit_limb
from vision.avatar.neck import Neck, measure_neck
from vision.avatar.ownership import SkinMasks, divide_skin
from vision.avatar.shoulders import locate_shoulder_joint, trace_shoulder_lines
from vision.avatar.sleeves import find_sleeve, measure_sleeve_ease
from vision.avatar.torso_outline import WAIST_LEVEL, estimate_torso_edges
from vision.body.shape import LIMB_POSITIONS, OUTWARD_SIGNS, SIDES, BodyShape, Limb
from vision.geometry import compute_distance, interpolate_points
from vision.layer import CANVAS_HEIGHT
from vision.raster import smoothstep

# Lengths are in torso lengths.
AVERAGE_SHOULDER_SPAN = 0.67
NOTCH_BELOW_NECK_BASE = 0.085
HAND_REACH = 0.3
CUFF_BAND = 0.05
# A cuff further up the forearm than this leaves the wrist bare.
MAX_CUFF_HEIGHT = 0.12
MAX_WRIST_WIDENING = 1.3
# Positions along the arm, and the exponent of the widening at each: a broad hand goes with a thick arm.
WIDENING_EXPONENTS = ((0.0, 0.3, 0.75, 1.0), (0.0, 0.3, 0.4, 1.0))


@dataclass(frozen=True)
class Measurement:
    """The body's shape, and the pixels of the photo that belong to each of its parts."""

    shape: BodyShape
    neck: Neck
    skin: SkinMasks
    sleeves: tuple[np.ndarray, ...]
    feet: tuple[FootRegion, ...]
    foreign_items: np.ndarray  # coat tails and bags


def measure_body(figure: Figure, label_map: np.ndarray) -> Measurement:
    landmarks, torso_length = figure.landmarks, figure.landmarks.torso_length
    skin = divide_skin(figure, label_map)
    feet = find_feet(figure, label_map)
    skin = replace(skin, legs=tuple(feet[side].exclude_leather(skin.legs[side]) for side in SIDES))
    neck = measure_neck(label_map, landmarks)
    arms = tuple(_fit_arm(figure, label_map, skin.arms[side], side) for side in SIDES)
    sleeves = tuple(find_sleeve(label_map, arms[side], skin.arms[side], side, torso_length) for side in SIDES)
    shoulder_lines = trace_shoulder_lines(label_map, neck, arms, torso_length)
    ease = min(measure_sleeve_ease(sleeve, arm) for sleeve, arm in zip(sleeves, arms, strict=True))
    girth = float(np.median([arm.radii / ARM_TEMPLATE.radii for arm in arms])) / _estimate_arm_scale(figure)
    arm_mask = np.any([*sleeves, *skin.arms], axis=0)
    foreign_items = select_coat_tails(figure, label_map, arm_mask) | select_bags(label_map)
    rows, edges = estimate_torso_edges(figure, label_map, arm_mask | foreign_items, ease, girth)
    hip_edges = interpolate_points(landmarks.get_centre(Joint.HIP)[1], rows, edges)
    legs = fit_legs(figure, skin.legs, feet, hip_edges, _estimate_arm_scale(figure))
    shape = BodyShape(
        torso_length=torso_length,
        face_outline=landmarks.face_outline,
        chin=landmarks.chin,
        sternal_notch=shoulder_lines[:, 0].mean(axis=0) + np.array([0, NOTCH_BELOW_NECK_BASE * torso_length]),
        shoulder_lines=shoulder_lines,
        armpits=np.column_stack([edges[0], np.full(2, rows[0])]),
        row_edges=_extend_edges(rows, edges, shoulder_lines[:, -1], legs),
        waist_y=float(landmarks.get_centre(Joint.SHOULDER)[1] + WAIST_LEVEL * torso_length),
        crotch=np.array([edges[-1].mean(), rows[-1]]),
        arms=arms,
        legs=legs,
        feet=tuple(region.foot for region in feet),
    )
    return Measurement(shape, neck, skin, sleeves, feet, foreign_items)


def _estimate_arm_scale(figure: Figure) -> float:
    """Return the factor from ARM_TEMPLATE to pixels: broad shoulders go with thick arms."""
    shoulder_span = compute_distance(*figure.landmarks.get_pair(Joint.SHOULDER))
    return max(shoulder_span / AVERAGE_SHOULDER_SPAN, 0.88 * figure.landmarks.torso_length)


def _fit_arm(figure: Figure, label_map: np.ndarray, skin: np.ndarray, side: int) -> Limb:
    landmarks = figure.landmarks
    template = ARM_TEMPLATE.scale(_estimate_arm_scale(figure), OUTWARD_SIGNS[side])
    shoulder = locate_shoulder_joint(label_map, landmarks, side, template.radii[0])
    joints = np.array([shoulder, landmarks.get_arm(side)[1], landmarks.get_arm(side)[2]])
    arm = fit_limb(joints, template, skin, figure.silhouette, landmarks.torso_length)
    return _fit_wrist_to_hand(arm, skin, landmarks.torso_length)


def _fit_wrist_to_hand(arm: Limb, skin: np.ndarray, torso_length: float) -> Limb:
    """Under a cuff, give the wrist the place and width at which the hand comes out."""
    wrist, normal = arm.compute_centres(1), arm.compute_normals(1)
    vectors = (np.argwhere(skin)[:, ::-1] - wrist) / torso_length
    vectors = vectors[np.linalg.norm(vectors, axis=1) < HAND_REACH]
    advances = vectors @ arm.end_direction
    if len(vectors) < 0.01 * torso_length**2 or (cuff := np.percentile(advances, 2)) < -MAX_CUFF_HEIGHT:
        return arm
    edges = np.percentile(vectors[advances < cuff + CUFF_BAND] @ normal, [4, 96]) * torso_length
    widening = np.clip(np.ptp(edges) / 2 / arm.radii[-1], 1, MAX_WRIST_WIDENING)
    joints = np.vstack([arm.joints[:2], arm.joints[2] + edges.mean() * normal])
    return Limb(joints, arm.radii * widening ** np.interp(LIMB_POSITIONS, *WIDENING_EXPONENTS), arm.centre_offsets)


def _extend_edges(rows: np.ndarray, edges: FloatArray, shoulder_tips: Points, legs: tuple[Limb, ...]) -> FloatArray:
    """Continue the torso's edges up to the shoulder tips and down the outside of the legs."""
    columns = []
    for side, leg in enumerate(legs):
        leg_edge = leg.compute_points(LIMB_POSITIONS, OUTWARD_SIGNS[side] * leg.radii)
        # A thigh that steps outwards carries the outline of the hip with it.
        overhang = OUTWARD_SIGNS[side] * (np.interp(rows, leg_edge[:, 1], leg_edge[:, 0]) - edges[:, side])
        flank_x = edges[:, side] + OUTWARD_SIGNS[side] * np.maximum(overhang, 0) * smoothstep(
            rows[-1] - leg.radii[0], rows[-1], rows
        )
        leg_edge = leg_edge[leg_edge[:, 1] > rows[-1] + leg.radii[0]]
        outline = np.vstack([shoulder_tips[side], np.column_stack([flank_x, rows]), leg_edge])
        columns.append(np.interp(np.arange(CANVAS_HEIGHT), np.maximum.accumulate(outline[:, 1]), outline[:, 0]))
    return np.sort(gaussian_filter1d(np.column_stack(columns), 2, axis=0), axis=1)
