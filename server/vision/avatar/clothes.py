"""Builds the layers of the photographed clothes, for outfits that keep some of them. Distances are in pixels."""

import numpy as np

from vision.avatar.arm_checks import is_arm_hanging
from vision.avatar.bottom_substitution import select_substitute_colour
from vision.avatar.cloth_outline import (
    ARM_SHADOW_REACH,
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
from vision.avatar.inner_top import build_inner_top
from vision.avatar.kept_bottom import build_kept_bottom
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.avatar.unmoved_clothes import build_unmoved_clothes
from vision.body.parts import OriginalClothes
from vision.body.shape import SIDES
from vision.layer import CANVAS, Layer, composite_layers
from vision.raster import compute_inner_distance, dilate_mask, erode_mask, smoothstep

# The last rows of a top are its hem, or are gathered into the old waistband.
HEM_BAND_HEIGHT = 16
# Shares of the way from the neck to the tip of a hanging shoulder, and how far above it a top may lie there.
SHOULDER_CLEARANCES = ((0.0, 0.3, 1.0, 1.3), (40, 14, 2, -12))


def build_original_clothes(subject: Subject, bare_torso: Layer) -> OriginalClothes:
    shape, skin, sleeves = subject.measurement.shape, subject.measurement.skin, subject.measurement.sleeves
    behind_arms = (
        dilate_mask(skin.arms[0] | skin.arms[1] | _select_detected_hands(subject), ARM_SHADOW_REACH)
        | sleeves[0]
        | sleeves[1]
    )
    behind_arms |= dilate_mask(sleeves[0] | sleeves[1], ARM_SHADOW_REACH / 2) & select_rows(shape.armpits[0, 1])
    behind_arms |= select_bags(subject.label_map)
    upper, lower = subject.label_map == Region.UPPER, subject.label_map == Region.LOWER
    tail = _build_tail(subject, (upper | lower if subject.is_one_piece else upper) & ~behind_arms)
    if subject.is_one_piece:
        dress = upper | lower
        upper, lower = dress & select_rows(bottom=shape.waist_y + 2 * OVERLAP), dress & select_rows(shape.waist_y)
    bottom = build_kept_bottom(subject, lower, behind_arms)
    torso = bare_torso.crop_to(CANVAS).alpha > 0.5
    return OriginalClothes(
        neck=_build_neck(subject, bare_torso),
        upper=_build_upper(subject, upper, behind_arms, torso),
        inner_top=build_inner_top(subject, torso),
        upper_tail=tail,
        lower=bottom.cloth,
        legs=bottom.legs,
        substitute_colour=select_substitute_colour(subject),
        unmoved=build_unmoved_clothes(subject),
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
    shape, sleeves = subject.measurement.shape, subject.measurement.sleeves
    below_armpits = select_rows(shape.armpits[0, 1])
    shoulders = torso & ~below_armpits | dilate_mask(torso, 2 * OVERLAP) & select_rows(
        bottom=shape.shoulder_centre[1] - 3 * OVERLAP
    )
    cloth = remove_slivers(upper & (~behind_arms | shoulders) & ~select_raised_shoulders(subject), torso)
    _, hem_y = find_row_range(cloth, shape.waist_y)
    outline = select_body_width(shape, np.maximum(estimate_ease(cloth & below_armpits, behind_arms, shape), 1))
    in_arm_shadow = dilate_mask(cloth, ARM_SHADOW_REACH) & ~sleeves[0] & ~sleeves[1]
    outline |= upper & (select_sleeve_seams(sleeves, cloth) | in_arm_shadow)
    flanks = dilate_mask(behind_arms, OVERLAP) & outline & select_rows(shape.armpits[0, 1], hem_y)
    lower = (subject.label_map == Region.LOWER) & ~upper & ~behind_arms
    flanks &= compute_inner_distance(~cloth) < compute_inner_distance(~lower)
    straps = select_bags(subject.label_map) & shoulders & subject.figure.silhouette
    head = np.isin(subject.label_map, (Region.FACE, Region.HAIR))
    # Hair that a new top would cover still lies on this one.
    chest_hair = remove_slivers(
        (subject.label_map == Region.HAIR) & dilate_mask(torso, OVERLAP), erode_mask(torso, 4 * OVERLAP)
    )
    return composite_layers(
        [
            extract_part(subject.person, cloth, flanks | straps | head & dilate_mask(cloth, OVERLAP)),
            extract_part(subject.person, chest_hair, dilate_mask(chest_hair, 1) & subject.figure.silhouette),
        ]
    )


def select_raised_shoulders(subject: Subject) -> np.ndarray:
    """Return the top's pixels that a bent arm lifts, and that would stand above the sleeve which replaces it."""
    shape, columns = subject.measurement.shape, np.arange(CANVAS.right)
    heights = shape.compute_shoulder_rows(columns) - np.arange(CANVAS.bottom)[:, None]
    is_raised = np.zeros(CANVAS.shape, bool)
    for side in SIDES:
        if not is_arm_hanging(shape, side):
            neck_x, tip_x = shape.shoulder_lines[side, [0, -1], 0]
            shares = (columns - neck_x) / (tip_x - neck_x)
            is_raised |= (shares > 0) & (heights > np.interp(shares, *SHOULDER_CLEARANCES))
    return is_raised & (subject.label_map == Region.UPPER)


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
