import numpy as np

from vision.detection.matting import estimate_alpha

SHAPE = (420, 300)
GARMENT_REGION = np.s_[120:330, 60:240]
RED = (180, 30, 30)


def create_mask(region):
    mask = np.zeros(SHAPE, bool)
    mask[region] = True
    return mask


def draw_on_grey(mask):
    return np.where(mask[..., None], RED, 220).astype(np.uint8)


def create_logits(mask):
    return np.where(mask, 6, -6).astype(np.float32)


def test_uncertain_outline_moves_onto_the_edge_in_the_photo():
    garment = create_mask(GARMENT_REGION)
    logits = create_logits(garment)
    logits[120:330, 240:244] = 0.5

    alpha = estimate_alpha(draw_on_grey(garment), logits)

    assert alpha[130:320, 241:].max() == 0


def test_speck_beside_the_garment_is_removed():
    speck = create_mask(np.s_[20:40, 20:40])
    mask = create_mask(GARMENT_REGION) | speck

    assert estimate_alpha(draw_on_grey(mask), create_logits(mask))[speck].max() == 0


def test_pinhole_is_filled():
    garment, pinhole = create_mask(GARMENT_REGION), create_mask(np.s_[200:204, 150:154])

    assert estimate_alpha(draw_on_grey(garment), create_logits(garment & ~pinhole))[pinhole].min() == 1


def test_enclosed_gap_stays_open():
    mask = create_mask(GARMENT_REGION) & ~create_mask(np.s_[200:300, 90:98])

    assert estimate_alpha(draw_on_grey(mask), create_logits(mask))[202:298, 91:97].max() == 0


def test_hole_with_a_colour_unlike_the_background_is_filled():
    garment, pocket_zip = create_mask(GARMENT_REGION), create_mask(np.s_[200:300, 90:98])
    image = draw_on_grey(garment)
    image[pocket_zip] = 20

    assert estimate_alpha(image, create_logits(garment & ~pocket_zip))[pocket_zip].min() == 1


def test_uncertain_hole_is_filled():
    garment, chest_print = create_mask(GARMENT_REGION), create_mask(np.s_[180:220, 130:170])
    logits = create_logits(garment)
    logits[chest_print] = -1

    assert estimate_alpha(draw_on_grey(garment & ~chest_print), logits)[chest_print].min() == 1


def test_thin_strap_stays():
    mask = create_mask(GARMENT_REGION) | create_mask(np.s_[20:120, 80:83])

    assert estimate_alpha(draw_on_grey(mask), create_logits(mask))[25:120, 81].min() > 0.9
