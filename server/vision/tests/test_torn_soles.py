import numpy as np

from vision.avatar.torn_soles import select_white_soles

FLOOR, DARK, WHITE, BEIGE = (85, 0, 0), (20, 0, 0), (92, 0, 0), (80, 8, 20)


def draw_shoes(sole_colour):
    """Return a CIELAB image of two dark shoes with 15 px soles, and masks that include half of the first sole."""
    lab_image, shoes = np.full((120, 200, 3), FLOOR, np.float32), np.zeros((2, 120, 200), bool)
    for shoe, left in zip(shoes, (20, 120), strict=True):
        lab_image[20:78, left : left + 60] = DARK
        lab_image[60:75, left : left + 60] = sole_colour
        shoe[20:60, left : left + 60] = True
    shoes[0, 60:78, 20:50] = True
    return lab_image, list(shoes)


def test_partly_parsed_white_sole_is_completed():
    assert select_white_soles(*draw_shoes(WHITE))[60:74, 50:75].all()


def test_other_shoe_gets_a_sole_of_the_same_thickness():
    assert np.flatnonzero(select_white_soles(*draw_shoes(WHITE))[:, 150])[-1] == 74


def test_beige_band_is_not_a_sole():
    assert not select_white_soles(*draw_shoes(BEIGE)).any()


def test_floor_is_not_added_if_no_mask_includes_a_sole():
    lab_image, shoes = draw_shoes(WHITE)
    shoes[0][60:] = False

    assert not select_white_soles(lab_image, shoes).any()
