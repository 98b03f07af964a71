import cv2
import numpy as np

from vision.garment.analysis import analyze_garment
from vision.tests import garment_drawings as drawings
from vision.tests.garment_drawings import RED, count_red_pixels

DARK_GREY = (40, 40, 40, 255)
SPREAD_JUMPER_OUTLINE = [(312, 130), (250, 150), (15, 330), (45, 365), (245, 260), (245, 470)]


def draw_dark_top_with_open_collar():
    image = drawings.draw_jacket()
    cv2.fillPoly(image, [np.array([(304, 42), (396, 42), (350, 185)])], (130, 130, 130, 255))
    cv2.ellipse(image, (350, 42), (46, 22), 0, 0, 180, drawings.CREASE_GREY, cv2.FILLED)
    image[..., :3] //= 4
    return image


def test_open_collar_of_a_dark_top_is_not_a_high_neck():
    bodice = analyze_garment(draw_dark_top_with_open_collar(), "top").bodice

    assert bodice.neckline == "collar"
    assert bodice.neckline_bottom[1] - bodice.neck_y > 0.3 * bodice.chest_width


def test_high_neck_override_wins_over_an_open_collar():
    analysis = analyze_garment(draw_dark_top_with_open_collar(), "top", {"neckline": "high_neck"})

    assert analysis.attributes.neckline == "high_neck"


def test_roll_neck_between_spread_sleeves_is_neither_a_hook_nor_a_hood():
    image = drawings.draw_symmetric_polygon([(314, 68), *SPREAD_JUMPER_OUTLINE])

    bodice = analyze_garment(image, "top").bodice

    assert bodice.neckline == "high_neck"
    assert bodice.neck_y - bodice.front.box.top > 0.2 * bodice.chest_width


def test_hanger_is_not_a_high_neck():
    image = drawings.draw_symmetric_polygon(
        [(350, 92), (315, 86), (285, 70), (195, 102), (50, 500), (115, 520), (200, 250), (200, 560)]
    )
    cv2.ellipse(image, (350, 92), (55, 36), 0, 0, 180, drawings.SHADED_GREY, cv2.FILLED)
    cv2.polylines(image, [np.array([(290, 66), (350, 36), (410, 66)])], False, RED, 12)

    bodice = analyze_garment(image, "top").bodice

    assert bodice.neckline in ("crew", "scoop")
    assert count_red_pixels(bodice.front) < 0.1 * (image == RED).all(axis=2).sum()


def test_curved_print_below_the_neck_is_not_cut_away():
    image = drawings.draw_symmetric_polygon(
        [(350, 46), (285, 60), (190, 92), (80, 220), (150, 275), (195, 235), (195, 560)]
    )
    cv2.ellipse(image, (350, 56), (62, 40), 0, 0, 180, drawings.SHADED_GREY, cv2.FILLED)
    cv2.ellipse(image, (350, 74), (112, 85), 0, 10, 170, RED, 8)

    assert count_red_pixels(analyze_garment(image, "top").bodice.front) > 0.9 * (image == RED).all(axis=2).sum()


def test_square_neckline_leaves_no_lining_in_its_corners():
    image = drawings.draw_symmetric_polygon(
        [(350, 85), (275, 80), (255, 60), (190, 85), (110, 210), (170, 250), (205, 225), (205, 600)]
    )
    cv2.fillPoly(image, [np.array([(260, 66), (275, 80), (425, 80), (440, 66), (434, 170), (266, 170)])], DARK_GREY)

    front = analyze_garment(image, "top", {"neckline": "scoop"}).bodice.front

    assert np.count_nonzero((front.alpha > 0.9) & (front.colour[..., 0] < 0.3)) < 100
