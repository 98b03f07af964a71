import cv2
import numpy as np
from scipy.ndimage import label

from vision.garment.analysis import analyze_garment
from vision.garment.outline import compute_arc_lengths, find_column_extents
from vision.tests import garment_drawings as drawings
from vision.tests.garment_drawings import GREY, RED, count_red_pixels
from vision.tests.sample_analyses import load_avatar, load_garment
from vision.warp.bodice import warp_bodice

VEST_OUTLINE = [(350, 150), (300, 125), (280, 60), (232, 70), (240, 190), (232, 240), (205, 275), (205, 600)]


def analyze_top(image):
    return analyze_garment(image, "top").bodice


def find_hem_rows(front):
    """Return the hem without its corners."""
    rows = find_column_extents(front.alpha > 0.5)[:, 1]
    return rows[len(rows) // 5 : -len(rows) // 5]


def test_speck_on_the_outline_is_painted_over():
    image = cv2.rectangle(drawings.draw_t_shirt(), (300, 546), (318, 560), RED, cv2.FILLED)

    assert count_red_pixels(analyze_top(image).front) == 0


def test_small_logo_away_from_the_outline_is_kept():
    image = cv2.rectangle(drawings.draw_t_shirt(), (420, 200), (438, 214), RED, cv2.FILLED)

    assert count_red_pixels(analyze_top(image).front) > 250


def test_contrasting_hem_band_is_kept():
    image = cv2.rectangle(drawings.draw_t_shirt(), (195, 540), (505, 560), RED, cv2.FILLED)

    assert count_red_pixels(analyze_top(image).front) > 5000


def test_both_gold_buttons_of_a_blazer_are_kept():
    pixels = load_garment("blazer_navy", "outerwear").bodice.front.pixels

    is_gold = pixels[..., 0] - pixels[..., 2] > 0.2

    assert label(is_gold)[1] == 2


def test_label_is_painted_out_of_the_back_collar():
    image = cv2.rectangle(drawings.draw_t_shirt(), (332, 70), (368, 90), RED, cv2.FILLED)

    assert count_red_pixels(analyze_top(image).back_collar) == 0


def test_ends_of_a_hanger_do_not_widen_the_straps():
    hanging = drawings.draw_symmetric_polygon(VEST_OUTLINE)
    for start_x, end_x in ((190, 233), (467, 510)):
        cv2.line(hanging, (start_x, 95), (end_x, 85), RED, 18)

    assert count_red_pixels(analyze_top(hanging).front) < 0.5 * (hanging == RED).all(axis=2).sum()


def test_fragment_below_the_hem_is_cut_off():
    image = cv2.rectangle(drawings.draw_t_shirt(), (330, 560), (375, 585), GREY, cv2.FILLED)

    assert np.ptp(find_hem_rows(analyze_top(image).front)) < 8


def test_tilted_hem_is_level_when_worn():
    image = cv2.fillPoly(drawings.draw_t_shirt(), [np.array([(195, 560), (505, 560), (505, 600)])], GREY)

    rows = find_hem_rows(warp_bodice(analyze_top(image), load_avatar("figure_2").body.shape, ease=0.01).front)

    assert abs(rows[0] - rows[-1]) <= 3


def test_sleeve_that_is_spread_level_loses_its_underarm_wedge():
    image = drawings.draw_symmetric_polygon([(310, 100), (250, 112), (20, 135), (20, 195), (250, 215), (250, 420)])

    sleeve = analyze_top(image).sleeves[0]

    assert compute_arc_lengths(sleeve.inner_edge)[-1] < 0.75 * compute_arc_lengths(sleeve.outer_edge)[-1]


def test_straps_that_lie_close_together_are_worn_away_from_the_neck():
    outline = [(350, 190), (305, 165), (295, 60), (262, 64), (250, 190), (205, 275), (205, 600)]
    shape = load_avatar("figure_2").body.shape

    torso = warp_bodice(analyze_top(drawings.draw_symmetric_polygon(outline)), shape, ease=0.01).torso

    assert np.ptp(torso.neck_points[:, 0]) > 0.47 * np.ptp(shape.armpits[:, 0])
