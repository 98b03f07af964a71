import numpy as np

from vision.detection.gaps import clear_gaps
from vision.detection.soles import add_pale_soles

BACKDROP = (240, 240, 240)
NAVY = (20, 35, 70)
UPPER = np.s_[60:140, 60:340]
SOLE = np.s_[140:170, 60:340]
SOLE_MIDDLE = np.s_[146:164, 70:330]


def create_logits(*regions):
    logits = np.full((240, 400), -5, np.float32)
    for region in regions:
        logits[region] = 5
    return logits


def draw_upper():
    image = np.full((240, 400, 3), BACKDROP, np.uint8)
    image[UPPER] = NAVY
    return image


def test_white_sole_above_a_contact_shadow_is_recovered():
    image = draw_upper()
    image[170:174, 60:340] = 150

    logits = add_pale_soles(image, create_logits(UPPER), lambda _: create_logits(UPPER, SOLE))

    assert logits[SOLE_MIDDLE].min() > 0


def test_floor_without_an_edge_below_it_is_no_sole():
    logits = add_pale_soles(draw_upper(), create_logits(UPPER), lambda _: create_logits(UPPER, SOLE))

    assert logits[SOLE_MIDDLE].max() < 0


def draw_garment():
    """Return a photo of a rectangle and an alpha that covers all of it."""
    image, alpha = np.full((300, 300, 3), BACKDROP, np.uint8), np.zeros((300, 300), np.float32)
    image[30:270, 40:260], alpha[30:270, 40:260] = NAVY, 1
    return image, alpha


def test_backdrop_between_a_sleeve_and_the_body_is_cleared():
    image, alpha = draw_garment()
    image[120:270, 80:90] = BACKDROP

    assert clear_gaps(image, alpha)[125:270, 82:88].max() < 0.1


def test_hem_stripe_in_the_colour_of_the_backdrop_stays():
    image, alpha = draw_garment()
    image[250:258, 40:260] = BACKDROP

    assert np.array_equal(clear_gaps(image, alpha), alpha)
