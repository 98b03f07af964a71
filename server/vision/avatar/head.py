"""Builds the head, which is drawn over the clothes, and the hair that hangs behind them."""

import numpy as np

from vision.avatar.extraction import find_crop, soften_boundary
from vision.avatar.regions import Region
from vision.body.shape import BodyShape
from vision.layer import CANVAS, Layer
from vision.raster import blur_image, compute_inner_distance, fill_unknown, smoothstep

# Lengths are in torso lengths.
JAW_HEIGHT = 0.11
BACK_HAIR_REACH = 0.09
THROAT_HALF_WIDTH = 0.05
MIN_HEADSCARF_COVERAGE = 0.7


def select_head(label_map: np.ndarray, shape: BodyShape) -> np.ndarray:
    """Return face and hair, and whatever else is above the jaw and next to them: ears, glasses, a hat's band."""
    head = np.isin(label_map, (Region.FACE, Region.HAIR))
    above_jaw = np.arange(CANVAS.bottom)[:, None] < shape.chin[1] - JAW_HEIGHT * shape.torso_length
    return head | above_jaw & (label_map != Region.BACKGROUND)


def build_head(person: Layer, head: np.ndarray, neck_skin: np.ndarray) -> Layer:
    box = find_crop(head)
    crop = box.get_slices(CANVAS)
    source = person.crop_to(box)
    alpha = soften_boundary(head[crop], source.alpha > 0.5)
    return source.apply_mask(alpha).trim_margins()


def build_back_hair(person: Layer, label_map: np.ndarray, shape: BodyShape) -> Layer:
    """Continue hair behind the old collar and shoulders, so that a slimmer garment leaves no gap under it."""
    hair = label_map == Region.HAIR
    rows = np.arange(CANVAS.bottom)[:, None]
    low_hair = hair & (rows > shape.chin[1] - JAW_HEIGHT * shape.torso_length)
    if not low_hair.any():
        return Layer.create_empty()
    last_hair_row = np.maximum.accumulate(np.where(low_hair, rows, -CANVAS.bottom), axis=0)
    hidden = (rows - last_hair_row < BACK_HAIR_REACH * shape.torso_length) & (label_map != Region.BACKGROUND)
    box = find_crop(hidden)
    crop = box.get_slices(CANVAS)
    source = person.crop_to(box)
    colour = fill_unknown(source.colour, smoothstep(1, 3, compute_inner_distance(hair[crop])))
    return Layer.from_colour(colour, blur_image(hidden[crop], 1.5) * smoothstep(0.8, 1, source.alpha), box)


def detect_headscarf(label_map: np.ndarray, shape: BodyShape) -> bool:
    """Hair parts around the throat; a scarf covers it."""
    half_width = round(THROAT_HALF_WIDTH * shape.torso_length)
    column, row = np.round(shape.sternal_notch).astype(int)
    throat = label_map[row - half_width : row + half_width, column - half_width : column + half_width]
    return bool((throat == Region.HAIR).mean() >= MIN_HEADSCARF_COVERAGE)
