"""Builds the layers of the photographed clothes, for outfits that keep some of them. Distances are in pixels."""

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.cloth_outline import (
    EASE_WINDOW,
    estimate_ease,
    find_row_range,
    remove_slivers,
    select_body_width,
    select_rows,
)
from vision.avatar.extraction import extract_part
from vision.avatar.overhangs import select_overhangs
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.body.parts import OriginalClothes
from vision.body.shape import SIDES, BodyShape
from vision.layer import CANVAS, CANVAS_HEIGHT, CANVAS_WIDTH, Layer, composite_layers
from vision.raster import compute_inner_distance, dilate_mask, erode_mask, smoothstep

# Each layer continues this far under its neighbours, so that no seam opens between them.
OVERLAP = 3.0
# An arm's shadow on the clothes has to go when the arm moves.
ARM_SHADOW_REACH = 8.0
# So has the shadow of a top that hangs over the waistband, which is about this far above the hip joints.
HEM_SHADOW_REACH = 11.0
WAISTBAND_HEIGHT = 25.0
# The last rows of a top are its hem, or are gathered into the old waistband.
HEM_BAND_HEIGHT = 16
# Trousers and skirts do not narrow suddenly: what is wider than this above the thighs is a jacket or a bag.
MAX_OVERHANG = 6.0


def build_original_clothes(subject: Subject, bare_torso: Layer) -> OriginalClothes:
    shape, skin, sleeves = subject.measurement.shape, subject.measurement.skin, subject.measurement.sleeves
    behind_arms = (
        dilate_mask(skin.arms[0] | skin.arms[1] | _select_detected_hands(subject), ARM_SHADOW_REACH)
        | sleeves[0]
        | sleeves[1]
    )
    behind_arms |= dilate_mask(sleeves[0] | sleeves[1], ARM_SHADOW_REACH / 2) & select_rows(shape.armpits[0, 1])
    upper, lower = subject.label_map == Region.UPPER, subject.label_map == Region.LOWER
    tail = _build_tail(subject, (upper | lower if subject.is_one_piece else upper) & ~behind_arms)
    if subject.is_one_piece:
        dress = upper | lower
        upper, lower = dress & select_rows(bottom=shape.waist_y + 2 * OVERLAP), dress & select_rows(shape.waist_y)
    lower_layer, legs = _build_lower_and_legs(subject, lower, behind_arms)
    return OriginalClothes(
        neck=_build_neck(subject, bare_torso),
        upper=_build_upper(subject, upper, behind_arms, bare_torso.crop_to(CANVAS).alpha > 0.5),
        upper_tail=tail,
        lower=lower_layer,
        legs=legs,
    )


def _select_detected_hands(subject: Subject) -> np.ndarray:
    """Shadowed fingers may have been parsed as the clothes behind them."""
    figure = subject.figure
    left, right = (figure.select_hand(side) & (figure.landmarks.hands[side] is not None) for side in SIDES)
    return left | right


def _build_neck(subject: Subject, bare_torso: Layer) -> Layer:
    """The bare torso backs the photographed skin, where a moved arm uncovers a bare shoulder or midriff."""
    shape, skin = subject.measurement.shape, subject.measurement.skin
    is_bare_row = select_rows(bottom=shape.armpits[0, 1]) | (
        skin.torso.sum(axis=1, keepdims=True) > np.diff(shape.row_edges) / 3
    )
    beside_arms = (skin.arms[0] | skin.arms[1]) & is_bare_row
    is_overlap = (subject.label_map == Region.UPPER) | subject.figure.face | dilate_mask(skin.torso, 1)
    extent = dilate_mask(skin.torso, 2 * OVERLAP) & subject.figure.silhouette & is_overlap
    backing = bare_torso.apply_mask(dilate_mask(beside_arms[bare_torso.box.get_slices(CANVAS)], OVERLAP))
    return composite_layers([backing, extract_part(subject.person, skin.torso, extent)]).trim_margins()


def _build_upper(subject: Subject, upper: np.ndarray, behind_arms: np.ndarray, torso: np.ndarray) -> Layer:
    """The tops of the sleeves stay in this layer too, so that a moved sleeve leaves no hole at the shoulder."""
    shape = subject.measurement.shape
    below_armpits = select_rows(shape.armpits[0, 1])
    shoulders = torso & ~below_armpits | dilate_mask(torso, 2 * OVERLAP) & select_rows(
        bottom=shape.shoulder_centre[1] - 3 * OVERLAP
    )
    cloth = remove_slivers(upper & (~behind_arms | shoulders), torso)
    _, hem_y = find_row_range(cloth, shape.waist_y)
    outline = select_body_width(shape, estimate_ease(cloth & below_armpits, behind_arms, shape))
    outline |= upper & _select_sleeve_seams(subject, cloth)
    flanks = dilate_mask(behind_arms, OVERLAP) & outline & select_rows(shape.armpits[0, 1], hem_y)
    lower = (subject.label_map == Region.LOWER) & ~upper & ~behind_arms
    flanks &= compute_inner_distance(~cloth) < compute_inner_distance(~lower)
    head = np.isin(subject.label_map, (Region.FACE, Region.HAIR))
    # Hair that a new top would cover still lies on this one.
    chest_hair = remove_slivers(
        (subject.label_map == Region.HAIR) & dilate_mask(torso, OVERLAP), erode_mask(torso, 4 * OVERLAP)
    )
    return composite_layers(
        [
            extract_part(subject.person, cloth, flanks | head & dilate_mask(cloth, OVERLAP)),
            extract_part(subject.person, chest_hair, dilate_mask(chest_hair, 1) & subject.figure.silhouette),
        ]
    )


def _build_tail(subject: Subject, cloth: np.ndarray) -> Layer:
    """Continue `cloth` to the hips. The layer fades in above the old hem or waistband, which it replaces."""
    shape = subject.measurement.shape
    trunk = select_body_width(shape) & select_rows(shape.armpits[0, 1], shape.hip_centre[1])
    end_y = find_row_range(cloth & trunk, shape.waist_y)[1] - HEM_BAND_HEIGHT
    tail = extract_part(subject.person, cloth & trunk & select_rows(bottom=end_y), trunk)
    # The upper layer of a dress ends at the waist.
    opaque_y = min(end_y, shape.waist_y)
    opacity = smoothstep(opaque_y - HEM_BAND_HEIGHT, opaque_y, np.arange(tail.box.top, tail.box.bottom))
    return tail.apply_mask(opacity[:, None]).trim_margins()


def _build_lower_and_legs(subject: Subject, lower: np.ndarray, behind_arms: np.ndarray) -> tuple[Layer, Layer]:
    shape, label_map, silhouette = subject.measurement.shape, subject.label_map, subject.figure.silhouette
    left_foot, right_foot = subject.measurement.feet
    hems = (label_map == Region.SHOES) & ~left_foot.mask & ~right_foot.mask
    cloth = remove_slivers((lower | hems) & ~behind_arms, select_body_width(shape))
    top_y, hem_y = find_row_range(cloth, shape.crotch[1])
    overhangs = select_overhangs(cloth, silhouette, shape)
    cloth &= ~overhangs
    ease = estimate_ease(cloth, behind_arms, shape)
    max_ease = _limit_overhang(ease, shape, hem_y)
    cloth &= select_body_width(shape, max_ease)

    outline = select_body_width(shape, np.minimum(ease, max_ease))
    outline |= lower & _select_sleeve_seams(subject, cloth)
    is_covered = (behind_arms | (label_map == Region.UPPER)) & outline
    # Under the old top, the garment narrows from its last visible width to the waist.
    pelvis_ease = (
        np.minimum(ease, max_ease)[min(top_y + EASE_WINDOW, hem_y)]
        * smoothstep(shape.waist_y - 1, max(top_y, shape.waist_y), np.arange(CANVAS_HEIGHT))[:, None]
    )
    pelvis = select_body_width(shape, pelvis_ease - 1) & select_rows(shape.waist_y, shape.crotch[1])
    hidden_cloth = is_covered & select_rows(top_y, hem_y) | (pelvis | dilate_mask(cloth, 1)) & silhouette
    hidden_cloth &= ~overhangs
    legs = remove_slivers((label_map == Region.SKIN) & select_rows(shape.hip_centre[1]) & ~behind_arms, outline)
    hidden_legs = is_covered & select_rows(hem_y) | dilate_mask(legs, OVERLAP) & silhouette
    untucked_hem = (label_map == Region.UPPER) & ~lower & select_rows(shape.hip_centre[1] - WAISTBAND_HEIGHT)
    cloth &= ~dilate_mask(untucked_hem, HEM_SHADOW_REACH)
    return extract_part(subject.person, cloth, hidden_cloth), extract_part(subject.person, legs, hidden_legs)


def _select_sleeve_seams(subject: Subject, cloth: np.ndarray) -> np.ndarray:
    """Return the shadowed strip between `cloth` and a sleeve that touches it, and a little of the sleeve."""
    left_sleeve, right_sleeve = subject.measurement.sleeves
    reach = ARM_SHADOW_REACH / 2 + OVERLAP
    return dilate_mask(cloth, reach) & dilate_mask(left_sleeve | right_sleeve, reach)


def _limit_overhang(ease: FloatArray, shape: BodyShape, hem_y: int) -> FloatArray:
    """Return the most ease that each row may have: little more than any row between it and the knees."""
    knee_y = min(leg.joints[1, 1] for leg in shape.legs)
    last_row = int(np.clip(hem_y - EASE_WINDOW, shape.hip_centre[1], knee_y))
    max_ease = np.full_like(ease, CANVAS_WIDTH)
    max_ease[:last_row] = np.minimum.accumulate(ease[:last_row][::-1])[::-1] + MAX_OVERHANG
    return max_ease
