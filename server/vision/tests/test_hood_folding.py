import cv2
import numpy as np

from vision.garment.cutout import Cutout
from vision.garment.hood import fold_hood
from vision.garment.shoulders import Shoulders
from vision.tests.garment_drawings import GREY, RED, count_red_pixels, draw_symmetric_polygon

SHOULDERS = Shoulders(np.array([(200.0, 330), (500, 330)]), slope=0.3, centre_x=350, half_width=150)


def draw_raised_hood(trim_colour):
    image = draw_symmetric_polygon([(290, 180), (290, 303), (200, 330), (200, 650)])
    cv2.circle(image, (350, 130), 90, trim_colour, cv2.FILLED)
    cv2.circle(image, (350, 130), 55, GREY, cv2.FILLED)
    pixels = image.astype(np.float32) / 255
    return Cutout(pixels[..., :3], pixels[..., 3])


def test_trim_of_a_raised_hood_moves_down_with_it():
    folded = fold_hood(draw_raised_hood(RED), SHOULDERS)

    assert count_red_pixels(folded.extract_layer(folded.mask)) > 3000


def test_hood_without_a_trim_keeps_the_rows_at_its_base():
    cutout = draw_raised_hood(GREY)
    cutout.colour[268:273, 340:360] = (1, 0, 0)

    folded = fold_hood(cutout, SHOULDERS)

    assert folded.colour[270, 350].tolist() == [1, 0, 0]


def test_folded_hood_ends_before_a_shoulder_point_near_the_neck():
    shoulders = Shoulders(np.array([(200.0, 330), (440, 312)]), slope=0.3, centre_x=350, half_width=150)

    folded = fold_hood(draw_raised_hood(GREY), shoulders)

    assert not folded.mask[:305, 435:].any()
