import numpy as np
import pytest

from vision.garment.attributes import Neckline
from vision.garment.cutout import Cutout
from vision.garment.neckline import NeckOpening
from vision.garment.specks import remove_outline_specks

EDGE = np.array([(110.0, 20.0), (150.0, 70.0), (190.0, 20.0)])
FABRIC_BRIGHTNESS = 0.2


def measure_cleaned_speck(neckline, brightness):
    """Return the brightness, after the clean-up, of a speck that touches the bottom of the opening."""
    colour = np.full((300, 300, 3), FABRIC_BRIGHTNESS, np.float32)
    colour[66:86, 146:154] = brightness
    cutout = Cutout(colour, np.ones((300, 300), np.float32))
    return remove_outline_specks(cutout, NeckOpening(neckline, EDGE)).colour[80, 150, 0]


def test_shadow_under_a_collar_is_kept():
    assert measure_cleaned_speck(Neckline.COLLAR, 0) == 0


def test_pale_lining_inside_a_collar_is_painted_over():
    assert measure_cleaned_speck(Neckline.COLLAR, 1) == pytest.approx(FABRIC_BRIGHTNESS, abs=0.02)


def test_dark_speck_on_a_collarless_neckline_is_painted_over():
    assert measure_cleaned_speck(Neckline.V_NECK, 0) == pytest.approx(FABRIC_BRIGHTNESS, abs=0.02)


def test_pale_stripe_that_runs_in_from_the_outline_is_kept():
    colour, alpha = np.full((300, 300, 3), FABRIC_BRIGHTNESS, np.float32), np.zeros((300, 300), np.float32)
    alpha[:, 20:280] = 1
    colour[200:205, 20:65] = 1

    cleaned = remove_outline_specks(Cutout(colour, alpha), NeckOpening(Neckline.CREW, EDGE))

    assert cleaned.colour[202, 40, 0] == 1
