"""Builds the photographed trousers or skirt, completed where something hides them. Distances are in pixels."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.cloth_outline import (
    EASE_WINDOW,
    OVERLAP,
    estimate_ease,
    find_row_range,
    remove_slivers,
    select_body_width,
    select_rows,
    select_sleeve_seams,
)
from vision.avatar.extraction import extract_part
from vision.avatar.foreign_items import select_bags
from vision.avatar.hand_shadows import select_hand_shadows
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.body.shape import BodyShape
from vision.layer import CANVAS, CANVAS_HEIGHT, CANVAS_WIDTH, Layer
from vision.raster import (
    blur_image,
    compute_inner_distance,
    dilate_mask,
    fill_convex_hull,
    open_mask,
    smoothstep,
)

# The shadow of a top that hangs over the waistband, which is about this far above the hip joints, goes with that top.
HEM_SHADOW_REACH = 11.0
WAISTBAND_HEIGHT = 25.0
# What stands out further than this on one side only, and ends above the knees, is a bag that the parser missed.
MAX_OVERHANG = 6.0
MIN_COAT_RADIUS = 14.0
ROUNDNESS_SIGMA = 12.0
EDGE_DARKENING = 0.28


@dataclass(frozen=True)
class KeptBottom:
    cloth: Layer
    legs: Layer


def build_kept_bottom(subject: Subject, lower: np.ndarray, behind_arms: np.ndarray) -> KeptBottom:
    """`lower` marks the garment as it was parsed, and `behind_arms` the arms with their shadows."""
    shape, label_map, silhouette = subject.measurement.shape, subject.label_map, subject.figure.silhouette
    top = (label_map == Region.UPPER) & ~lower
    items = subject.measurement.foreign_items
    occluders = behind_arms | items
    cloth = remove_slivers(lower & ~occluders, select_body_width(shape))
    top_y, hem_y = find_row_range(cloth, shape.crotch[1])
    bags = select_bags(label_map)
    # Beside a bag, the garment is at least as wide as its visible part.
    ease = np.maximum(estimate_ease(cloth, occluders, shape), estimate_ease(cloth, occluders & ~bags, shape))
    max_ease = _limit_overhang(np.maximum(ease, 1), shape, hem_y)
    cloth &= select_body_width(shape, max_ease)

    ease = np.minimum(ease, max_ease)
    sleeve_seams = lower & ~items & select_sleeve_seams(subject.measurement.sleeves, cloth)
    outline = select_body_width(shape, ease) | sleeve_seams & select_body_width(shape, ease + OVERLAP)
    pelvis = _select_pelvis(shape, ease[min(top_y + EASE_WINDOW, hem_y)], top_y)
    # Under a coat, the garment runs straight from the hips to where it comes into view.
    coat_rows = dilate_mask(open_mask(items & ~bags, MIN_COAT_RADIUS), MIN_COAT_RADIUS).any(axis=1, keepdims=True)
    outline = np.where(coat_rows, fill_convex_hull(cloth & coat_rows | pelvis), outline)
    legs = remove_slivers((label_map == Region.SKIN) & select_rows(shape.hip_centre[1]) & ~occluders, outline)
    is_covered = occluders | (label_map == Region.UPPER)
    # Behind a hand, a slanted hem divides the cloth from the thigh.
    is_leg_nearer = compute_inner_distance(~legs) < compute_inner_distance(~cloth)
    is_leg_nearer &= ~bags
    cloth_rows = select_rows(min(top_y, shape.crotch[1]), hem_y)
    hidden_cloth = is_covered & (outline | lower & ~items & select_body_width(shape)) & cloth_rows & ~is_leg_nearer
    hidden_cloth &= open_mask(hidden_cloth | cloth, OVERLAP)
    hidden_cloth |= (pelvis | dilate_mask(cloth, 1)) & silhouette
    hidden_legs = is_covered & select_body_width(shape) & dilate_mask(is_leg_nearer, OVERLAP) & silhouette
    hidden_legs |= dilate_mask(legs, OVERLAP) & silhouette & ~behind_arms
    cloth &= ~dilate_mask(top & select_rows(shape.hip_centre[1] - WAISTBAND_HEIGHT), HEM_SHADOW_REACH)
    cloth &= ~select_hand_shadows(subject.figure, cloth, behind_arms)
    return KeptBottom(
        cloth=_round_repainted_sides(extract_part(subject.person, cloth, hidden_cloth), cloth),
        legs=extract_part(subject.person, legs, hidden_legs),
    )


def _round_repainted_sides(layer: Layer, cloth: np.ndarray) -> Layer:
    """Darken `layer` towards its outline wherever it continues the photographed `cloth`."""
    repainted_share = smoothstep(0, ROUNDNESS_SIGMA, compute_inner_distance(~cloth[layer.box.get_slices(CANVAS)]))
    gains = 1 - 2 * EDGE_DARKENING * repainted_share * (1 - blur_image(layer.alpha, ROUNDNESS_SIGMA))
    return Layer.from_colour(layer.colour * gains[..., None], layer.alpha, layer.box)


def _select_pelvis(shape: BodyShape, top_ease: FloatArray, top_y: int) -> np.ndarray:
    """Under the old top, the garment narrows from `top_ease` on row `top_y` to the waist."""
    ease = top_ease * smoothstep(shape.waist_y - 1, max(top_y, shape.waist_y), np.arange(CANVAS_HEIGHT))[:, None]
    return select_body_width(shape, ease - 1) & select_rows(shape.waist_y, shape.crotch[1])


def _limit_overhang(ease: FloatArray, shape: BodyShape, hem_y: int) -> FloatArray:
    """Return the most ease of each row and side: that of the other side, or the least down to the knees."""
    knee_y = min(leg.joints[1, 1] for leg in shape.legs)
    last_row = int(np.clip(hem_y - EASE_WINDOW, shape.hip_centre[1], knee_y))
    max_ease = np.full_like(ease, CANVAS_WIDTH)
    max_ease[:last_row] = np.minimum.accumulate(ease[:last_row][::-1])[::-1]
    return np.maximum(max_ease, ease[:, ::-1]) + MAX_OVERHANG
