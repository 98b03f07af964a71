"""Covers bare skin that the photo's parsing took for a skin-coloured top or bottom."""

from vision.body.posing import PosedBody
from vision.body.shape import BodyShape
from vision.layer import CANVAS, Box, Layer, composite_layers
from vision.render.coverage import paint_base_fabric

# How far the cover continues below the crotch, in torso lengths.
COVER_INSEAM = 0.25


def cover_bare_chest(kept_top: Layer, body: PosedBody) -> Layer:
    return _paint_as_base_garment(kept_top, body.shape) if body.outfit.is_chest_bare else kept_top


def cover_bare_pelvis(kept_bottom: Layer, body: PosedBody) -> Layer:
    return _paint_as_base_garment(kept_bottom, body.shape) if body.outfit.is_pelvis_bare else kept_bottom


def _paint_as_base_garment(layer: Layer, shape: BodyShape) -> Layer:
    hem_y = round(shape.crotch[1] + COVER_INSEAM * shape.torso_length)
    skin = layer.crop_to(layer.box.intersect(Box(0, 0, CANVAS.right, hem_y)))
    return composite_layers([layer, paint_base_fabric(shape, skin.alpha, skin.box)])
