"""Drawn shoes, and measurements of the layers that are built from them."""

import cv2
import numpy as np

from vision.garment.cutout import Cutout
from vision.garment.shoe_model import PIXELS_PER_LENGTH
from vision.layer import Box
from vision.raster import fill_polygon

SHAPE = (360, 360)
BROWN = np.array([0.3, 0.15, 0.1], np.float32)
TAN = np.array([0.85, 0.7, 0.5], np.float32)
NO_OPENING = np.zeros(SHAPE, np.float32)


def draw_polygon(points):
    return fill_polygon(np.array(points, float), SHAPE)


def draw_ellipse(centre_row, half_width, half_length):
    return cv2.ellipse(NO_OPENING.copy(), (180, centre_row), (half_width, half_length), 0, 0, 360, 1, cv2.FILLED)


def create_cutout(alpha, opening):
    return Cutout(BROWN + opening[..., None] * (TAN - BROWN), alpha)


def crop_pixel(layer, offset, height):
    column, row = round(offset * PIXELS_PER_LENGTH), round(-height * PIXELS_PER_LENGTH)
    return layer.crop_to(Box(column, row, column + 1, row + 1))


def read_alpha(layer, offset, height):
    return crop_pixel(layer, offset, height).alpha.item()


def read_colour(layer, offset, height):
    return crop_pixel(layer, offset, height).colour[0, 0]


def measure_skin_area(shoe, max_height):
    """Return the number of pixels below `max_height` in which the foot shows."""
    box = shoe.foot.box
    is_visible = shoe.foot.alpha * (1 - shoe.layer.crop_to(box).alpha) > 0.5
    return np.count_nonzero(is_visible[round(-max_height * PIXELS_PER_LENGTH) - box.top :])


def measure_height(shoe):
    return -shoe.layer.box.top / PIXELS_PER_LENGTH
