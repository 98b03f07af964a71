"""Cuts the person out unretouched, for outfits that neither move nor cover the arms. Lengths are in torso lengths."""

import numpy as np
from scipy.ndimage import label

from vision.avatar.bare_regions import is_chest_bare, is_pelvis_bare
from vision.avatar.cloth_outline import OVERLAP, select_body_width, select_rows
from vision.avatar.extraction import extract_part
from vision.avatar.hand_visibility import is_forearm_hidden, needs_model_hand
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.body.parts import UnmovedClothes
from vision.body.shape import SIDES
from vision.layer import CANVAS, Layer
from vision.raster import close_mask, dilate_mask, erode_mask, keep_seeded_components, smooth_outline
from vision.render.coverage import create_coverage_zone

# From the waist: the rows in which the photo's own bare midriff may stay.
MIDRIFF_RANGE = (-0.24, 0.22)
MAX_BARE_SHARE = 0.03
SLEEVE_REACH = 0.2
HAND_REACH = 0.06
WRIST_RADIUS = 0.05
# In squared torso lengths. A hand in a pocket shows less skin.
MIN_HAND_AREA = 0.013
FOREARM_REACH = 0.1
# Depths below the waist, and how far the sleeve of a dress reaches from the bones of the arm at each.
DRESS_SLEEVE_REACHES = ((-0.05, 0.15, 0.4), (0.2, 0.09, 0.0))
# The head's layers have the better outline, so hair is left to them this far from the backdrop.
HAIR_INSET_PIXELS = 6
MIN_BOTTOM_RADIUS_PIXELS = 4
SLEEVE_NOTCH_RADIUS_PIXELS = 40
ROW_CONNECTIVITY = np.outer([0, 1, 0], [1, 1, 1])


def build_unmoved_clothes(subject: Subject) -> UnmovedClothes | None:
    """Return None if the photo shows skin that a base garment has to cover."""
    if is_chest_bare(subject) or is_pelvis_bare(subject) or _has_bare_trunk(subject):
        return None
    shape, label_map, figure = subject.measurement.shape, subject.label_map, subject.figure
    arms = _select_arms(subject)
    below_waist = select_rows(shape.waist_y)
    legs = (label_map == Region.SKIN) & select_rows(shape.hip_centre[1]) & ~arms
    legs = keep_seeded_components(legs, subject.measurement.skin.legs[0] | subject.measurement.skin.legs[1])
    is_head = np.isin(label_map, (Region.FACE, Region.HAIR))
    inner_head = is_head & (
        erode_mask(figure.silhouette, HAIR_INSET_PIXELS) | dilate_mask(~is_head & figure.silhouette, 2)
    )
    whole = np.isin(label_map, (Region.SKIN, Region.UPPER, Region.LOWER)) & ~legs | inner_head
    whole &= ~subject.measurement.feet[0].mask & ~subject.measurement.feet[1].mask

    trunk = select_body_width(shape) & select_rows(shape.armpits[0, 1], shape.hip_centre[1])
    is_top = (label_map == Region.UPPER) | (label_map != Region.LOWER) & (trunk | ~below_waist)
    if subject.is_one_piece:
        is_top |= select_rows(bottom=shape.hip_centre[1])
    top = keep_seeded_components(whole & is_top | arms, trunk | is_head) & ~arms
    layer = extract_part(subject.person, top | arms)
    tail = extract_part(
        subject.person, top & trunk & select_rows(shape.waist_y + MIDRIFF_RANGE[0] * shape.torso_length), trunk
    )
    own_hand_sides = [side for side in SIDES if not needs_model_hand(subject, side)]
    return UnmovedClothes(
        whole=extract_part(subject.person, whole),
        legs=extract_part(subject.person, legs, dilate_mask(legs, OVERLAP) & whole),
        top=_crop_to_mask(layer, dilate_mask(top, OVERLAP) | trunk & ~below_waist),
        tail=_crop_to_mask(tail, ~erode_mask(top, OVERLAP) & dilate_mask(label_map == Region.LOWER, OVERLAP)),
        arms=_crop_to_mask(layer, dilate_mask(arms, OVERLAP) & ~erode_mask(top, 1)),
        shows_hands=all(_is_hand_in_view(subject, side) for side in own_hand_sides),
        hides_forearm=any(is_forearm_hidden(subject, side, label_map == Region.LOWER) for side in own_hand_sides),
    )


def _has_bare_trunk(subject: Subject) -> bool:
    shape = subject.measurement.shape
    zone, box = create_coverage_zone(shape)
    is_midriff = select_rows(*(shape.waist_y + np.multiply(MIDRIFF_RANGE, shape.torso_length)))
    skin = (subject.label_map == Region.SKIN) & ~_select_arms(subject) & ~is_midriff
    return bool(skin[box.get_slices(CANVAS)][zone].mean() > MAX_BARE_SHARE)


def _select_arms(subject: Subject) -> np.ndarray:
    figure, measurement, label_map = subject.figure, subject.measurement, subject.label_map
    is_beside_torso = ~select_body_width(measurement.shape, OVERLAP) & select_rows(bottom=measurement.shape.waist_y)
    above_hips = select_rows(bottom=measurement.shape.hip_centre[1])
    dress_beside_body = subject.dress_skirt & ~select_body_width(measurement.shape, OVERLAP)
    depths = figure.levels - figure.convert_to_level(np.array(measurement.shape.waist_y))
    dress_sleeve_reach = np.interp(depths, *DRESS_SLEEVE_REACHES)
    lower = label_map == Region.LOWER
    bottom = keep_seeded_components(erode_mask(lower, MIN_BOTTOM_RADIUS_PIXELS), figure.select_spine(SLEEVE_REACH))
    off_bottom = lower & ~dilate_mask(bottom, 2 * MIN_BOTTOM_RADIUS_PIXELS)
    # In its own rows, the sleeve of a dress is apart from the skirt.
    trunk_runs = label(lower, ROW_CONNECTIVITY)[0]
    off_trunk = lower & ~np.isin(trunk_runs, trunk_runs[select_body_width(measurement.shape)]) & above_hips
    arms = np.any([*measurement.skin.arms, *measurement.sleeves], axis=0)
    for side in SIDES:
        bones = figure.landmarks.get_arm(side)
        arms |= figure.select_stroke(bones, SLEEVE_REACH) & is_beside_torso & (label_map == Region.UPPER)
        arms |= figure.select_stroke(bones, HAND_REACH) & (label_map == Region.UPPER)
        # A cuff can be parsed as skin, and the sleeve of a dress as its skirt.
        arms |= figure.select_stroke(bones, FOREARM_REACH) & ((label_map == Region.SKIN) & above_hips)
        arms |= dress_beside_body & (figure.compute_distance_to(figure.select_stroke(bones)) < dress_sleeve_reach)
        if subject.is_one_piece:
            arms |= figure.select_stroke(bones, SLEEVE_REACH) & off_trunk
        # A watch can be parsed as the bottom.
        arms |= figure.select_stroke(bones, FOREARM_REACH) & off_bottom
        arms |= figure.select_hand(side, HAND_REACH / 2) & (label_map == Region.SKIN)
    arms |= close_mask(arms, SLEEVE_NOTCH_RADIUS_PIXELS) & dress_beside_body & above_hips
    # A bare thigh that a hand touches may have been given to the arm.
    is_near_legs = figure.compute_distance_to(measurement.skin.legs[0] | measurement.skin.legs[1]) < FOREARM_REACH
    is_on_thigh = is_near_legs & select_body_width(measurement.shape)
    hands = figure.select_hand(0, HAND_REACH / 2) | figure.select_hand(1, HAND_REACH / 2)
    left, right = (figure.select_stroke(figure.landmarks.get_arm(side), WRIST_RADIUS) for side in SIDES)
    arms &= ~is_on_thigh | hands | left | right
    return keep_seeded_components(arms, left | right | figure.finger_bones)


def _is_hand_in_view(subject: Subject, side: int) -> bool:
    figure = subject.figure
    wrist, knuckles = figure.landmarks.get_hand_axis(side)
    hand = figure.select_stroke(np.array([wrist, 2 * knuckles - wrist]), HAND_REACH)
    return bool((subject.label_map[hand] == Region.SKIN).sum() > MIN_HAND_AREA * figure.landmarks.torso_length**2)


def _crop_to_mask(layer: Layer, mask: np.ndarray) -> Layer:
    return layer.apply_mask(smooth_outline(mask[layer.box.get_slices(CANVAS)])).trim_margins()
