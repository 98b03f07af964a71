import numpy as np
import pytest

from vision.detection.gaps import clear_gaps
from vision.detection.prints import add_fabric_beside_prints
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


SHIRT = np.s_[30:210, 100:300]
SHIRT_WITHOUT_A_SIDE = (np.s_[30:80, 100:300], np.s_[80:160, 130:300], np.s_[160:210, 100:300])


def predict_shirt_without_a_print(view):
    return create_logits(SHIRT) if view.min() > 200 else create_logits(*SHIRT_WITHOUT_A_SIDE)


@pytest.mark.parametrize(("fabric", "is_recovered"), [((232, 232, 232), True), ((150, 150, 150), False)])
def test_fabric_beside_a_print_is_recovered_only_on_a_pale_garment(fabric, is_recovered):
    image = np.full((240, 400, 3), BACKDROP, np.uint8)
    image[SHIRT], image[80:160, 130:230] = fabric, NAVY

    logits = add_fabric_beside_prints(image, create_logits(*SHIRT_WITHOUT_A_SIDE), predict_shirt_without_a_print)

    assert (logits[SHIRT].min() > 0) == is_recovered
