"""Builds the head, which is drawn over the clothes, and the hair that hangs behind them."""

from dataclasses import dataclass, replace

import numpy as np

from vision.avatar.extraction import extract_part
from vision.avatar.hair_edge import solve_hair_edge
from vision.avatar.hair_ends import repaint_cloth_in_hair, select_detached_ends, trim_shoulder_strands
from vision.avatar.hair_matte import HairMatte, refine_hair_edge, remove_backdrop_rim, remove_top_border
from vision.avatar.hair_outline import round_hair_outline
from vision.avatar.hair_repair import fray_long_hair, paint_hidden_hair, select_cloth_in_hair
from vision.avatar.head_mask import (
    COLLAR_REACH_PIXELS,
    MIN_LOCK_RADIUS_PIXELS,
    WISP_REACH,
    select_backdrop_patches,
    select_head,
)
from vision.avatar.headscarf import select_scarf_on_neck
from vision.avatar.landmarks import Joint
from vision.avatar.long_hair import compute_back_share, compute_shoulder_heights, is_throat_covered
from vision.avatar.regions import Region
from vision.avatar.skin_samples import compute_skin_distance
from vision.avatar.subject import Subject
from vision.body.shape import SIDES
from vision.layer import CANVAS, Box, Layer, composite_layers
from vision.raster import (
    blur_image,
    dilate_mask,
    erode_mask,
    keep_largest_component,
    keep_seeded_components,
)

# Lengths are in torso lengths.
EAR_WIDTH = 0.04
CROP_MARGIN = 0.15
HAND_RADIUS = 0.2
# Above the shoulder line. Lower skin is the shoulder itself, and would show above a new top.
MIN_NAPE_HEIGHT = 0.04
MAX_SHOULDER_HEIGHT = 0.13
# In neck radii. Further out, skin under the hair is a bare shoulder.
NECK_CLEARANCE = 1.2
NECK_OUTLINE_REACH = 1.35
HAIR_CLEARANCE_PIXELS = 8
NECK_OUTLINE_WIDTH_PIXELS = 7
DETAIL_SIGMA_PIXELS = 2.0
# Median detail in CIELAB lightness, above which skin colour is fair hair.
MAX_SKIN_DETAIL = 3.0
MIN_ISLAND_ALPHA = 0.15
MIN_WRIST_VISIBILITY = 0.8
# On the scale of `compute_skin_distance`.
POSSIBLE_SKIN_DISTANCE = 2.8


@dataclass(frozen=True)
class HeadLayers:
    front: Layer
    back_hair: Layer


def build_head(subject: Subject) -> HeadLayers:
    scarf = select_scarf_on_neck(subject)
    subject = replace(subject, label_map=np.where(scarf, Region.HAIR, subject.label_map))
    has_scarf = bool(scarf.any()) or is_throat_covered(subject)
    if not has_scarf:
        subject = replace(subject, label_map=np.where(select_cloth_in_hair(subject), Region.UPPER, subject.label_map))
    subject = replace(subject, label_map=subject.label_map * ~select_backdrop_patches(subject))
    arms = _select_arms(subject)
    head = select_head(subject, arms)
    box = Box.from_mask(head).expand(round(CROP_MARGIN * subject.measurement.shape.torso_length)).intersect(CANVAS)
    hair = (head & (subject.label_map == Region.HAIR))[box.get_slices(CANVAS)]
    matte = _cut_out_head(subject, head, hair, box, has_scarf)
    # A scarf that ends above the chest would otherwise go behind the neck, as short hair does.
    back_share = (
        np.zeros(box.shape, np.float32) if scarf.any() else compute_back_share(subject, hair, matte.contrast, box)
    )
    layer = matte.layer if has_scarf else repaint_cloth_in_hair(subject, fray_long_hair(subject, matte, hair))
    layer = _remove_islands(layer)
    back_share = np.maximum(back_share, select_detached_ends(subject, layer.apply_mask(1 - back_share)))
    back_layers = [
        paint_hidden_hair(subject, matte.layer, hair),
        _extract_nape(subject, head, arms),
        layer.apply_mask(back_share > 0),
    ]
    back_hair = trim_shoulder_strands(subject, composite_layers(back_layers))
    return HeadLayers(layer.apply_mask(1 - back_share).trim_margins(), back_hair.trim_margins())


def _cut_out_head(subject: Subject, head: np.ndarray, hair: np.ndarray, box: Box, has_scarf: bool) -> HairMatte:
    crop, neck = box.get_slices(CANVAS), subject.measurement.neck
    cutout = extract_part(subject.person, head).crop_to(box)
    # A scarf has a smooth edge on the chest too.
    body = subject.figure.face[crop] if has_scarf else subject.figure.silhouette[crop] & ~hair
    cutout = round_hair_outline(cutout, body, subject.figure.landmarks)
    columns, rows = np.moveaxis(box.create_grid() - neck.centre, -1, 0)
    is_shoulder = (rows > 0) & (np.abs(columns) > NECK_CLEARANCE * neck.radius)
    is_chest = rows > subject.measurement.shape.sternal_notch[1] - neck.centre[1]
    backdrop = ~head[crop] & ((subject.label_map[crop] != Region.SKIN) | is_shoulder | is_chest)
    photo = remove_top_border(subject.photo[crop].astype(np.float32) / 255, head[crop])
    is_background = subject.label_map[crop] == Region.BACKGROUND
    cutout = solve_hair_edge(cutout, photo, hair, is_background)
    is_face_backdrop = is_background & ~dilate_mask(hair, HAIR_CLEARANCE_PIXELS)
    return refine_hair_edge(remove_backdrop_rim(cutout, photo, is_face_backdrop), photo, hair, backdrop)


def _remove_islands(head: Layer) -> Layer:
    """Remove the pieces of print or backdrop that the matte has separated from the hair."""
    is_visible = head.alpha > MIN_ISLAND_ALPHA
    islands = is_visible & ~keep_largest_component(is_visible)
    return head.apply_mask(~dilate_mask(islands, 2) | is_visible & ~islands)


def _extract_nape(subject: Subject, head: np.ndarray, arms: np.ndarray) -> Layer:
    """Return what lies between the head and the neck and belongs to neither, overlapping both."""
    figure, label_map = subject.figure, subject.label_map
    nape = np.isin(label_map, (Region.SKIN, Region.HAIR)) & ~head & ~dilate_mask(arms, COLLAR_REACH_PIXELS)
    nape &= compute_shoulder_heights(subject, CANVAS) > MIN_NAPE_HEIGHT
    nape &= ~_select_bare_shoulders(subject, nape)
    # The neck's outline is the torso layer's, and skin at the old collar would stand out of it.
    is_outline = ~erode_mask(figure.silhouette & (label_map != Region.UPPER), NECK_OUTLINE_WIDTH_PIXELS)
    nape &= ~(is_outline & (np.abs(subject.measurement.neck.compute_offsets(CANVAS)) < NECK_OUTLINE_REACH))
    nape &= figure.compute_distance_to(figure.face | (label_map == Region.HAIR)) < WISP_REACH
    nape = keep_seeded_components(nape, dilate_mask(head, 1))
    return extract_part(subject.person, nape | head & dilate_mask(nape, MIN_LOCK_RADIUS_PIXELS))


def _select_bare_shoulders(subject: Subject, nape: np.ndarray) -> np.ndarray:
    """Return the smooth skin beside the neck, which stands above a shoulder that was levelled."""
    neck, lightness = subject.measurement.neck, subject.figure.lab_image[..., 0]
    is_beside_neck = np.abs(np.arange(CANVAS.right) - neck.centre[0]) > NECK_CLEARANCE * neck.radius
    shoulders = nape & is_beside_neck & (compute_shoulder_heights(subject, CANVAS) < MAX_SHOULDER_HEIGHT)
    detail = np.abs(lightness - blur_image(lightness, DETAIL_SIGMA_PIXELS))[shoulders]
    return shoulders & (np.median(np.append(detail, 0)) < MAX_SKIN_DETAIL)


def _select_arms(subject: Subject) -> np.ndarray:
    figure, measurement = subject.figure, subject.measurement
    hands = np.zeros_like(figure.silhouette)
    for side in SIDES:
        if figure.landmarks.get_visibility(Joint.WRIST)[side] > MIN_WRIST_VISIBILITY:
            hands |= figure.select_stroke(figure.landmarks.get_hand_axis(side), HAND_RADIUS)
    hands &= figure.compute_distance_to(figure.face) > EAR_WIDTH
    hands &= dilate_mask(compute_skin_distance(figure) < POSSIBLE_SKIN_DISTANCE, 2)
    return np.any([*measurement.skin.arms, *measurement.sleeves, hands], axis=0)
