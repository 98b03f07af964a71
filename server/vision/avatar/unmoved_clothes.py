"""Cuts the person out unretouched, for outfits that neither move nor cover the arms. Lengths are in torso lengths."""

import numpy as np
from scipy.ndimage import find_objects, label

from vision.avatar.bags import select_kept_bags
from vision.avatar.bare_regions import is_chest_bare, is_pelvis_bare
from vision.avatar.cloth_outline import OVERLAP, find_row_range, select_body_width, select_rows
from vision.avatar.extraction import extract_part
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.avatar.top_extension import extend_top
from vision.avatar.unmoved_arms import select_unmoved_arms
from vision.body.parts import UnmovedClothes
from vision.layer import CANVAS, Layer
from vision.raster import dilate_mask, erode_mask, keep_seeded_components, smooth_outline
from vision.render.coverage import create_coverage_zone

# From the waist: the rows in which the photo's own bare midriff may stay.
MIDRIFF_RANGE = (-0.24, 0.22)
MAX_BARE_SHARE = 0.03
# A midriff has at least this height or this width.
MIN_MIDRIFF_SIZE = (0.08, 0.25)
# The head's layers have the better outline, so hair is left to them this far from the backdrop.
HAIR_INSET_PIXELS = 6
STRIP_RADIUS_PIXELS = 6
# The tail covers the last rows of the top, which lie in the shadow of the old waistband.
TAIL_OVERLAP_PIXELS = 6


def build_unmoved_clothes(subject: Subject) -> UnmovedClothes | None:
    """Return None if the photo shows skin that a base garment has to cover."""
    if is_chest_bare(subject) or is_pelvis_bare(subject):
        return None
    shape, label_map, figure = subject.measurement.shape, subject.label_map, subject.figure
    arms = select_unmoved_arms(subject)
    if _has_bare_trunk(subject, arms):
        return None
    below_waist = select_rows(shape.waist_y)
    legs = (label_map == Region.SKIN) & select_rows(shape.hip_centre[1]) & ~arms
    legs = keep_seeded_components(legs, subject.measurement.skin.legs[0] | subject.measurement.skin.legs[1])
    is_head = np.isin(label_map, (Region.FACE, Region.HAIR))
    inner_head = is_head & (
        erode_mask(figure.silhouette, HAIR_INSET_PIXELS) | dilate_mask(~is_head & figure.silhouette, 2)
    )
    whole = np.isin(label_map, (Region.SKIN, Region.UPPER, Region.LOWER, Region.BAG)) & ~legs | inner_head
    # Detached cloth on a bare leg is a strap or a sock, and must not count as the hem.
    legs |= (label_map == Region.LOWER) & ~keep_seeded_components(whole, select_rows(bottom=shape.crotch[1]))
    whole &= ~legs
    whole &= ~subject.measurement.feet[0].mask & ~subject.measurement.feet[1].mask

    trunk = select_body_width(shape) & select_rows(shape.armpits[0, 1], shape.hip_centre[1])
    is_top = (label_map == Region.UPPER) | (label_map != Region.LOWER) & (trunk | ~below_waist)
    if subject.is_one_piece:
        is_top |= select_rows(bottom=shape.hip_centre[1])
    belt_patches = _select_belt_patches(subject, arms)
    is_top &= ~belt_patches & (label_map != Region.BAG)
    top = keep_seeded_components(whole & is_top | arms, trunk | is_head) & ~arms
    # A thin strip beside a sleeve is its edge, and must not count as a jacket's front.
    strips = top & ~dilate_mask(erode_mask(top, STRIP_RADIUS_PIXELS), STRIP_RADIUS_PIXELS + OVERLAP) & below_waist
    strips = keep_seeded_components(strips, dilate_mask(np.any(subject.measurement.sleeves, axis=0), 1))
    top &= ~strips
    # On the hip, it is the edge of a bottom that has the sleeve's colour.
    arms |= strips & ~select_body_width(shape, OVERLAP)
    # The top continues behind a sleeve that rests on it.
    top |= arms & below_waist & (label_map == Region.UPPER) & np.logical_or.accumulate(top[::-1])[::-1]
    front = top & (label_map == Region.UPPER) & select_body_width(shape)
    arms |= select_kept_bags(subject)
    layer = extract_part(subject.person, top | arms)
    # The skirt of a dress goes behind the new bottom, and must leave no fringe on the arms.
    arm_layer = extract_part(subject.person, top & ~below_waist | arms) if subject.is_one_piece else layer
    hem = top & trunk & select_rows(shape.waist_y + MIDRIFF_RANGE[0] * shape.torso_length)
    tail = extend_top(subject, hem, trunk)
    return UnmovedClothes(
        whole=extract_part(subject.person, whole),
        legs=extract_part(subject.person, legs, dilate_mask(legs, OVERLAP) & whole),
        top=_crop_to_mask(layer, dilate_mask(top, OVERLAP) | trunk & ~below_waist),
        tail=_crop_to_mask(tail, dilate_mask((label_map == Region.LOWER) & ~top | belt_patches, TAIL_OVERLAP_PIXELS)),
        arms=_crop_to_mask(arm_layer, dilate_mask(arms, OVERLAP) & ~erode_mask(top & ~arms, 1)),
        top_hem_y=find_row_range(front, shape.waist_y)[1],
    )


def _has_bare_trunk(subject: Subject, arms: np.ndarray) -> bool:
    shape = subject.measurement.shape
    zone, box = create_coverage_zone(shape)
    is_midriff = select_rows(*(shape.waist_y + np.multiply(MIDRIFF_RANGE, shape.torso_length)))
    skin = (subject.label_map == Region.SKIN) & ~arms & ~is_midriff
    return bool(skin[box.get_slices(CANVAS)][zone].mean() > MAX_BARE_SHARE)


def _select_belt_patches(subject: Subject, arms: np.ndarray) -> np.ndarray:
    """Return the small patches of skin colour at the old bottom: a buckle or part of a leather belt."""
    skin = subject.label_map == Region.SKIN
    skin &= ~keep_seeded_components(skin, arms)
    patches, _ = label(keep_seeded_components(skin, dilate_mask(subject.label_map == Region.LOWER, OVERLAP)))
    min_size = np.multiply(MIN_MIDRIFF_SIZE, subject.measurement.shape.torso_length)
    is_belt = [(patches[window].shape < min_size).all() for window in find_objects(patches)]
    return np.array([False, *is_belt])[patches]


def _crop_to_mask(layer: Layer, mask: np.ndarray) -> Layer:
    return layer.apply_mask(smooth_outline(mask[layer.box.get_slices(CANVAS)])).trim_margins()
