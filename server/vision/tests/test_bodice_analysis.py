import cv2
import numpy as np
import pytest

from vision.garment.analysis import analyze_garment
from vision.garment.outline import find_column_extents
from vision.tests import garment_drawings as drawings
from vision.tests.garment_drawings import RED, count_red_pixels


def draw_t_shirt_with_red_oblong(degrees):
    corners = cv2.boxPoints(((350, 220), (40, 85), degrees))
    return cv2.fillPoly(drawings.draw_t_shirt(), [corners.round().astype(int)], RED)


def get_front_row(bodice, row):
    return bodice.front.pixels[round(row) - bodice.front.box.top]


def get_strap_row(bodice):
    return get_front_row(bodice, bodice.neck_y + 0.15 * bodice.chest_width)


def test_lost_straps_are_redrawn():
    bodice = analyze_garment(drawings.draw_slip_without_straps(), "dress").bodice

    is_strap = get_strap_row(bodice)[:, 3] > 0.5
    assert np.count_nonzero(np.diff(is_strap)) == 4
    assert is_strap.sum() < 0.1 * bodice.chest_width


def test_strap_that_is_mixed_with_the_background_takes_the_fabric_colour():
    image = drawings.draw_slip_without_straps()
    for column in (275, 425):
        cv2.line(image, (column, 60), (column, 132), (240, 240, 240, 255), 8)

    strap_row = get_strap_row(analyze_garment(image, "dress").bodice)

    assert strap_row[:, 0].max() == pytest.approx(150 / 255, abs=0.03)


def test_vest_with_a_high_back_is_not_strapless():
    image = drawings.draw_symmetric_polygon([(290, 62), (232, 70), (245, 190), (238, 240), (205, 275), (205, 600)])

    bodice = analyze_garment(image, "top").bodice

    assert abs(bodice.neck_y - bodice.front.box.top) < 0.05 * bodice.chest_width


def test_mock_neck_keeps_its_collar():
    image = drawings.draw_jacket()
    cv2.ellipse(image, (350, 42), (46, 22), 0, 0, 180, drawings.CREASE_GREY, cv2.FILLED)
    cv2.ellipse(image, (350, 68), (58, 34), 0, 0, 180, drawings.CREASE_GREY, 3)

    bodice = analyze_garment(image, "top").bodice

    assert bodice.neckline == "high_neck"
    assert bodice.neckline_bottom[1] - bodice.neck_y < 0.03 * bodice.chest_width


def test_hang_tag_is_removed():
    assert count_red_pixels(analyze_garment(draw_t_shirt_with_red_oblong(10), "top").bodice.front) == 0


def test_upright_oblong_print_is_kept():
    assert count_red_pixels(analyze_garment(draw_t_shirt_with_red_oblong(0), "top").bodice.front) > 3000


def test_shirt_under_the_lapels_of_a_turned_blazer_is_removed():
    image = cv2.fillPoly(drawings.draw_jacket(), [np.array([(303, 42), (397, 42), (328, 300)])], RED)

    assert count_red_pixels(analyze_garment(image, "outerwear").bodice.front) < 0.01 * (image == RED).all(axis=2).sum()


def test_jacket_opens_along_a_zip_that_is_off_centre():
    image = cv2.line(drawings.draw_jacket(), (365, 100), (380, 558), drawings.CREASE_GREY, 3)

    bodice = analyze_garment(image, "outerwear").bodice

    offset = bodice.front_edges[:, -1, 0].mean() - bodice.side_edges[:, -1, 0].mean()
    assert offset / bodice.chest_width == pytest.approx(0.095, abs=0.02)


def test_cuffs_that_lie_on_the_body_go_to_the_sleeves():
    image = drawings.draw_symmetric_polygon([(290, 60), (175, 100), (85, 330), (175, 540), (200, 534), (205, 590)])
    for cuff in ([(170, 505), (228, 490), (232, 516), (181, 528)], [(530, 505), (472, 490), (468, 516), (519, 528)]):
        cv2.fillPoly(image, [np.array(cuff)], (230, 110, 110, 255))
    drawings.draw_symmetric_crease(image, [(200, 250), (240, 524)])

    bodice = analyze_garment(image, "top").bodice

    assert count_red_pixels(bodice.front) < 0.1 * min(count_red_pixels(sleeve.layer) for sleeve in bodice.sleeves)


def test_short_sleeves_that_hang_against_the_body_are_short():
    image = drawings.draw_symmetric_polygon([(290, 60), (195, 95), (160, 280), (200, 325), (205, 600)])
    drawings.draw_symmetric_crease(image, [(245, 260), (250, 598)])

    assert analyze_garment(image, "top").attributes.sleeve_length == "short"


def test_spread_sleeves_start_at_the_armpits():
    image = drawings.draw_symmetric_polygon([(310, 60), (250, 85), (15, 290), (50, 325), (245, 200), (245, 400)])

    bodice = analyze_garment(image, "top").bodice

    assert (bodice.armpits[0, 1] - bodice.neck_y) / bodice.chest_width == pytest.approx(0.62, abs=0.08)


def test_sleeve_that_is_folded_under_is_replaced_by_the_other():
    image = drawings.draw_jacket()
    image[280:, :198] = 0

    left_sleeve, right_sleeve = analyze_garment(image, "outerwear").bodice.sleeves

    assert np.array_equal(left_sleeve.outer_edge, right_sleeve.outer_edge)


def test_waves_in_the_hem_of_a_dress_are_not_cuffs():
    outline = [(290, 62), (245, 70), (250, 190), (215, 240), (150, 600), (235, 600), (255, 565), (275, 600)]

    assert analyze_garment(drawings.draw_symmetric_polygon(outline), "dress").attributes.sleeve_length == "sleeveless"


def test_cuff_of_a_very_short_sleeve_is_not_part_of_its_outer_edge():
    image = drawings.draw_symmetric_polygon([(285, 60), (195, 92), (135, 105), (150, 235), (195, 225), (195, 560)])

    bodice = analyze_garment(image, "top").bodice

    armhole_length = np.linalg.norm(bodice.shoulder_points[0] - bodice.armpits[0])
    cuff_length = np.linalg.norm(bodice.sleeves[0].outer_edge[-1] - bodice.sleeves[0].inner_edge[-1])
    assert cuff_length > 0.8 * armhole_length


def test_nick_in_the_hem_is_filled():
    image = cv2.rectangle(drawings.draw_t_shirt(), (300, 535), (312, 565), (0, 0, 0, 0), cv2.FILLED)

    front = analyze_garment(image, "top").bodice.front

    assert np.ptp(find_column_extents(front.alpha > 0.5)[30:-30, 1]) <= 2


def measure_right_to_left_brightness(image):
    bodice = analyze_garment(image, "top").bodice
    left, _, right = np.array_split(get_front_row(bodice, bodice.side_edges[0, 12, 1])[20:-20, 0], 3)
    return right.mean() / left.mean()


def test_light_from_one_side_is_evened_out():
    image = drawings.draw_t_shirt()
    image[..., :3] = image[..., :3] * np.linspace(0.5, 1.5, drawings.SIZE)[:, None]

    assert measure_right_to_left_brightness(image) < 1.15


def test_halves_of_different_colours_are_kept():
    image = drawings.draw_t_shirt()
    image[:, :350, :3] //= 2

    assert measure_right_to_left_brightness(image) == pytest.approx(2, abs=0.05)


def test_outerwear_creases_less_than_a_top():
    top, outerwear = (analyze_garment(drawings.draw_jacket(), category) for category in ("top", "outerwear"))

    assert (top.fold_amplitude, outerwear.fold_amplitude) == (1, 0.7)


def test_garment_that_is_creased_in_its_photo_gets_weaker_folds():
    image = drawings.draw_t_shirt()
    image[..., :3] = image[..., :3] * (1 + 0.15 * np.sin(np.arange(drawings.SIZE) / 6))[:, None, None]

    assert analyze_garment(image, "top").fold_amplitude < 0.6
