"""Covers bare skin that the photo's parsing took for a skin-coloured top or bottom."""

import cv2
import numpy as np

from vision.arrays import FloatArray
from vision.body.posing import PosedBody
from vision.layer import CANVAS, Box, Layer, composite_layers
from vision.render.coverage import create_coverage_zone, paint_base_fabric

# The part of the face's box, as shares of its size, that shows nose and cheeks but no beard or eyes.
CHEEK_CORNERS = np.array([[0.2, 0.42], [0.8, 0.6]])
# Largest CIELAB differences from the face at which a pixel is skin. Camel and khaki are yellower.
MAX_LIGHTNESS_DIFFERENCE = 22
MAX_CHROMA_DIFFERENCE = 10
MAX_HUE_DIFFERENCE_DEGREES = 13
MIN_BARE_SHARE = 0.4
# How far the cover continues below the crotch, in torso lengths.
COVER_INSEAM = 0.25


def cover_bare_skin(kept_clothing: Layer, body: PosedBody) -> Layer:
    """Return `kept_clothing`, repainted as the base garment if most of it has the colour of the person's face."""
    if measure_skin_share(kept_clothing, body) < MIN_BARE_SHARE:
        return kept_clothing
    hem_y = round(body.shape.crotch[1] + COVER_INSEAM * body.shape.torso_length)
    skin = kept_clothing.crop_to(kept_clothing.box.intersect(Box(0, 0, CANVAS.right, hem_y)))
    return composite_layers([kept_clothing, paint_base_fabric(body.shape, skin.alpha, skin.box)])


def measure_skin_share(layer: Layer, body: PosedBody) -> float:
    """Return the share of `layer`, on the torso and pelvis, that has the colour of the face."""
    zone, box = create_coverage_zone(body.shape)
    colours = _convert_opaque_pixels(layer.crop_to(box).pixels[zone])
    face_box = Box.from_points(body.shape.face_outline)
    cheeks = body.render_head().crop_to(Box.from_points(face_box.origin + CHEEK_CORNERS * face_box.shape[::-1]))
    face_colours = _convert_opaque_pixels(cheeks.pixels.reshape(-1, 4))
    if not len(colours) or not len(face_colours):
        return 0
    limits = (MAX_LIGHTNESS_DIFFERENCE, MAX_CHROMA_DIFFERENCE, MAX_HUE_DIFFERENCE_DEGREES)
    return float((np.abs(colours - np.median(face_colours, axis=0)) <= limits).all(axis=1).mean())


def _convert_opaque_pixels(pixels: FloatArray) -> FloatArray:
    """Return the lightness, chroma and hue in degrees of the opaque ones among `pixels`, (n, 4)."""
    colours = pixels[pixels[:, 3] > 0.98, :3]
    if not len(colours):
        return colours
    lightness, redness, yellowness = cv2.cvtColor(colours[None], cv2.COLOR_RGB2Lab)[0].T
    return np.column_stack([lightness, np.hypot(redness, yellowness), np.degrees(np.arctan2(yellowness, redness))])
