"""Builds the head, which is drawn over the clothes, and the hair that hangs behind them."""

from dataclasses import dataclass

import numpy as np

from vision.avatar.extraction import extract_part, find_crop
from vision.avatar.matte import refine_hair_edge
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.body.shape import BodyShape
from vision.layer import CANVAS, Layer, composite_layers
from vision.raster import blur_image, dilate_mask, erode_mask, keep_seeded_components, smoothstep

# Lengths are in torso lengths.
JAW_HEIGHT = 0.11
BEARD_THICKNESS = 0.04
BACK_HAIR_REACH = 0.07
# Hair that reaches this far below the shoulder line lies in front of the shoulder.
FRONT_HAIR_DEPTH = 0.06
# Heights above the shoulder line between which hair that falls behind it passes to the front layer.
BACK_HAIR_FADE = (0.05, 0.08)
THROAT_HALF_WIDTH = 0.05
MIN_HEADSCARF_COVERAGE = 0.7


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

    grid = box.create_grid()
    heights = (shape.compute_shoulder_rows(grid[..., 0]) - grid[..., 1]) / shape.torso_length
    is_behind = np.zeros(box.shape, bool)
    for on_side in (grid[..., 0] < shape.chin[0], grid[..., 0] >= shape.chin[0]):
        is_behind |= on_side & ~(erode_mask(hair, 2) & on_side & (heights < -FRONT_HAIR_DEPTH)).any()
    neck = subject.measurement.neck
    near_face = dilate_mask(subject.figure.face[crop], BEARD_THICKNESS * shape.torso_length)
    is_behind &= (np.abs(grid[..., 0] - neck.centre[0]) > neck.radius) & ~near_face
    front = cutout.apply_mask(1 - is_behind * smoothstep(BACK_HAIR_FADE[1], BACK_HAIR_FADE[0], heights))
    back = cutout.apply_mask(is_behind & (heights < BACK_HAIR_FADE[1]))
    continuation = _continue_hair(
        cutout, hair & (heights > -FRONT_HAIR_DEPTH) & ~near_face, label_map[crop], shape.torso_length
    )
    return HeadLayers(front.trim_margins(), composite_layers([continuation, back]).trim_margins())


def detect_headscarf(label_map: np.ndarray, shape: BodyShape) -> bool:
    """Hair parts around the throat; a scarf covers it."""
    half_width = round(THROAT_HALF_WIDTH * shape.torso_length)
    column, row = np.round(shape.sternal_notch).astype(int)
    throat = label_map[row - half_width : row + half_width, column - half_width : column + half_width]
    return bool((throat == Region.HAIR).mean() >= MIN_HEADSCARF_COVERAGE)


def _select_head(subject: Subject) -> np.ndarray:
    """Return face and hair, and whatever else adjoins them above the jaw: ears, glasses, a hat's band."""
    label_map, measurement = subject.label_map, subject.measurement
    jaw_y = measurement.shape.chin[1] - JAW_HEIGHT * measurement.shape.torso_length
    above_jaw = (np.arange(CANVAS.bottom)[:, None] < jaw_y) & (label_map != Region.BACKGROUND)
    arms = np.any([*measurement.skin.arms, *measurement.sleeves], axis=0)
    return keep_seeded_components(
        np.isin(label_map, (Region.FACE, Region.HAIR)) | above_jaw & ~arms, subject.figure.face
    )


def _continue_hair(cutout: Layer, hair: np.ndarray, label_map: np.ndarray, torso_length: float) -> Layer:
    """Continue hair down behind the old collar and shoulders, so that a slimmer garment leaves no gap under it."""
    strands = cutout.apply_mask(blur_image(hair, 1)).pixels
    drops = np.linspace(BACK_HAIR_REACH * torso_length, 0, 3, endpoint=False).astype(int)
    lowered = composite_layers([Layer(np.roll(strands, drop, axis=0), cutout.box) for drop in drops], cutout.box)
    return lowered.apply_mask(blur_image(dilate_mask(label_map == Region.UPPER, 3), 1.5))
