"""Composites the pieces of a figure back to front, each casting a contact shadow on those behind it."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import IntEnum
from functools import reduce

import cv2
import numpy as np

from vision.body.shape import BodyShape
from vision.layer import CANVAS, Box, Layer, draw_layer
from vision.raster import blur_image, smoothstep

# In torso lengths.
CONTACT_SHADOW_BLUR = 0.009
AMBIENT_SHADOW_BLUR = 0.026
SHADOW_DROP = 0.007
SHADOW_FADE_LENGTH = 0.1
AMBIENT_SHADOW_SHARE = 0.33


class Material(IntEnum):
    BACKGROUND = 0
    BODY = 1
    # The neck, chest and legs under the clothes, which must not show on the torso or pelvis.
    BARE_SKIN = 2
    SHOE = 3
    KEPT_FABRIC = 4
    BASE_GARMENT = 5
    TOP = 6
    BOTTOM = 7
    OUTER = 8
    SLEEVE = 9
    LINING = 10


NEW_FABRICS = tuple(material for material in Material if material > Material.KEPT_FABRIC)
FABRICS = (Material.KEPT_FABRIC, *NEW_FABRICS)


@dataclass(frozen=True)
class Piece:
    layer: Layer
    material: Material
    shadow_strength: float = 0
    # The shadow fades in towards this row, so that a sleeve casts none on its own shoulder.
    shadow_start_y: float = 0


@dataclass(frozen=True)
class Figure:
    layer: Layer
    material_map: np.ndarray  # uint8 Material of the frontmost piece, covering layer.box
    shape: BodyShape


def composite_pieces(pieces: Iterable[Piece], shape: BodyShape) -> Figure:
    visible_pieces = [piece for piece in pieces if not piece.layer.is_empty]
    box = reduce(Box.union, (piece.layer.box for piece in visible_pieces)).intersect(CANVAS)
    figure = Figure(Layer(np.zeros((*box.shape, 4), np.float32), box), np.zeros(box.shape, np.uint8), shape)
    for piece in visible_pieces:
        overlap = box.intersect(piece.layer.box)
        if overlap.is_empty:
            continue
        if piece.shadow_strength:
            _cast_shadow(figure.layer, piece, shape.torso_length)
        draw_layer(figure.layer, piece.layer)
        is_covered = piece.layer.alpha[overlap.get_slices(piece.layer.box)] > 0.5
        np.copyto(figure.material_map[overlap.get_slices(box)], np.uint8(piece.material), where=is_covered)
    return figure


def _cast_shadow(target: Layer, piece: Piece, torso_length: float) -> None:
    drop, box = round(SHADOW_DROP * torso_length), piece.layer.box
    margin = round(2 * AMBIENT_SHADOW_BLUR * torso_length)
    box = Box(box.left - margin, box.top - margin + drop, box.right + margin, box.bottom + margin + drop)
    fade_start_y = piece.shadow_start_y - SHADOW_FADE_LENGTH * torso_length
    strengths = piece.shadow_strength * smoothstep(fade_start_y, piece.shadow_start_y, np.arange(box.top, box.bottom))
    alpha = cv2.copyMakeBorder(piece.layer.alpha, margin, margin, margin, margin, cv2.BORDER_CONSTANT)
    contact, ambient = (blur_image(alpha, blur * torso_length) for blur in (CONTACT_SHADOW_BLUR, AMBIENT_SHADOW_BLUR))
    gain = 1 - cv2.addWeighted(contact, 1 - AMBIENT_SHADOW_SHARE, ambient, AMBIENT_SHADOW_SHARE, 0) * strengths[:, None]
    overlap = target.box.intersect(box)
    gain = gain[overlap.get_slices(box)]
    target.pixels[overlap.get_slices(target.box)] *= cv2.merge([gain, gain, gain, np.ones_like(gain)])
