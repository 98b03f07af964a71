"""Builds the head, which is drawn over the clothes, and the hair that hangs behind them."""

from dataclasses import dataclass

import numpy as np

from vision.avatar.cloth_outline import select_rows
from vision.avatar.extraction import extract_part, find_crop
from vision.avatar.hair_matte import refine_hair_edge
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.body.shape import OUTWARD_SIGNS
from vision.layer import CANVAS, Layer, composite_layers
from vision.raster import blur_image, dilate_mask, erode_mask, keep_seeded_components, open_mask, smoothstep

# Lengths are in torso lengths.
JAW_HEIGHT = 0.11
BEARD_THICKNESS = 0.04
BACK_HAIR_REACH = 0.07
# Hair that reaches this far below the shoulder line lies in front of the shoulder.
FRONT_HAIR_DEPTH = 0.06
# Heights above the shoulder line between which hair that falls behind it passes to the back layer.
BACK_HAIR_FADE = (0.08, 0.05)
MIN_LOCK_RADIUS_PIXELS = 4
MIN_SHEET_RADIUS_PIXELS = 7
MAX_HOLE_RADIUS_PIXELS = 6
SOLID_HAIR_ALPHA = 0.9


@dataclass(frozen=True)
class HeadLayers:
    front: Layer
    back_hair: Layer


def build_head(subject: Subject) -> HeadLayers:
    label_map, shape = subject.label_map, subject.measurement.shape
    head = _select_head(subject)
    box = find_crop(dilate_mask(head, BACK_HAIR_REACH * shape.torso_length))
    crop = box.get_slices(CANVAS)
    hair = (head & (label_map == Region.HAIR))[crop]
    backdrop = (~head & (label_map != Region.SKIN))[crop]
    cutout = extract_part(subject.person, head).crop_to(box)
    cutout = refine_hair_edge(cutout, subject.photo[crop].astype(np.float32) / 255, hair, backdrop)
    return _split_off_back_hair(subject, cutout, hair)


def _select_head(subject: Subject) -> np.ndarray:
    """Return face and hair, and whatever else adjoins them above the jaw: ears, glasses, a hat's band."""
    label_map, measurement = subject.label_map, subject.measurement
    jaw_y = measurement.shape.chin[1] - JAW_HEIGHT * measurement.shape.torso_length
    above_jaw = select_rows(bottom=jaw_y) & (label_map != Region.BACKGROUND)
    arms = np.any([*measurement.skin.arms, *measurement.sleeves], axis=0)
    head = keep_seeded_components(
        subject.figure.face | (label_map == Region.HAIR) | above_jaw & ~arms, subject.figure.face
    )
    # A small dark spur that touches the top is the shadowed inside of its collar.
    collar = (label_map == Region.UPPER) & select_rows(bottom=measurement.shape.sternal_notch[1])
    head &= open_mask(head, MIN_LOCK_RADIUS_PIXELS) | ~dilate_mask(collar, 2 * MIN_LOCK_RADIUS_PIXELS)
    # Earrings and highlights inside the hair have other labels.
    outside = keep_seeded_components(~head, erode_mask(~head, MAX_HOLE_RADIUS_PIXELS))
    return subject.figure.silhouette & ~outside | subject.figure.face


def _split_off_back_hair(subject: Subject, cutout: Layer, hair: np.ndarray) -> HeadLayers:
    """Hair that ends at the shoulder line falls behind it, so a new collar or shoulder has to cover its end."""
    shape, neck = subject.measurement.shape, subject.measurement.neck
    crop = cutout.box.get_slices(CANVAS)
    columns, rows = np.moveaxis(cutout.box.create_grid(), -1, 0)
    heights = (shape.compute_shoulder_rows(columns) - rows) / shape.torso_length
    clear_of_face = ~dilate_mask(subject.figure.face[crop], BEARD_THICKNESS * shape.torso_length)
    hair_on_chest = erode_mask(hair, 2) & (heights < -FRONT_HAIR_DEPTH)
    is_behind = np.zeros_like(hair)
    for sign in OUTWARD_SIGNS:
        from_neck = sign * (columns - neck.centre[0])
        if not hair_on_chest[from_neck > 0].any():
            is_behind |= (from_neck > neck.radius) & clear_of_face & (heights < BACK_HAIR_FADE[0])
    front = cutout.apply_mask(1 - is_behind * smoothstep(*BACK_HAIR_FADE, heights))
    hanging_hair = hair & clear_of_face & (heights > -FRONT_HAIR_DEPTH)
    continuation = _continue_hair(cutout, hanging_hair, subject.label_map[crop], shape.torso_length)
    back_hair = composite_layers([continuation, cutout.apply_mask(is_behind)])
    return HeadLayers(front.trim_margins(), back_hair.trim_margins())


def _continue_hair(cutout: Layer, hair: np.ndarray, label_map: np.ndarray, torso_length: float) -> Layer:
    """Continue hair down behind the old collar and shoulders, so that a slimmer garment leaves no gap under it."""
    # Only a solid sheet of hair can end in a visible cut; loose curls end naturally.
    solid_hair = open_mask(hair & (cutout.alpha > SOLID_HAIR_ALPHA), MIN_SHEET_RADIUS_PIXELS)
    strands = cutout.apply_mask(blur_image(solid_hair, 1)).pixels
    drops = np.linspace(BACK_HAIR_REACH * torso_length, 0, 2, endpoint=False).astype(int)
    lowered = composite_layers([Layer(np.roll(strands, drop, axis=0), cutout.box) for drop in drops], cutout.box)
    is_hidden = dilate_mask(label_map == Region.UPPER, MIN_LOCK_RADIUS_PIXELS) & (lowered.alpha > 0)
    return lowered.apply_mask(blur_image(keep_seeded_components(is_hidden, solid_hair), 1))
