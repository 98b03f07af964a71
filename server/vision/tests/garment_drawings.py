"""Cut-outs of plain garments, drawn as polygons on a transparent square."""

import cv2
import numpy as np

from vision.garment.cutout import Cutout, convert_to_layer

SIZE = 700
GREY = (150, 150, 150, 255)
SHADED_GREY = (110, 110, 110, 255)
CREASE_GREY = (70, 70, 70, 255)
RED = (255, 0, 0, 255)


def convert_to_cutout(image):
    layer = convert_to_layer(image)
    return Cutout(layer.colour, layer.alpha)


def draw_polygon(points):
    return cv2.fillPoly(np.zeros((SIZE, SIZE, 4), np.uint8), [np.array(points)], GREY)


def draw_symmetric_polygon(left_points):
    return draw_polygon([*left_points, *((SIZE - x, y) for x, y in reversed(left_points))])


def draw_symmetric_crease(image, left_points):
    lines = [np.array(left_points), np.array([(SIZE - x, y) for x, y in left_points])]
    return cv2.polylines(image, lines, False, CREASE_GREY, 4)


def draw_jumper_with_sleeves_against_the_body():
    image = draw_symmetric_polygon([(290, 60), (170, 110), (135, 200), (95, 620)])
    return draw_symmetric_crease(image, [(200, 270), (185, 620)])


def draw_t_shirt():
    image = draw_symmetric_polygon([(285, 60), (190, 92), (80, 220), (150, 275), (195, 235), (195, 560)])
    return cv2.ellipse(image, (350, 60), (62, 46), 0, 0, 180, SHADED_GREY, cv2.FILLED)


def draw_jacket():
    return draw_symmetric_polygon(
        [(302, 42), (292, 70), (195, 102), (50, 500), (115, 520), (200, 250), (200, 560)],
    )


def draw_slip_without_straps():
    return draw_symmetric_polygon([(350, 215), (275, 130), (250, 185), (268, 300), (235, 680)])


def count_red_pixels(layer):
    return np.count_nonzero(layer.pixels[..., 0] - layer.pixels[..., 1] > 0.3)
