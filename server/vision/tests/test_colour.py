import numpy as np
import pytest
from PIL import Image, ImageColor

from vision.detection.colour import detect_colour


def detect_stripe_colour(stripe_colours, background="#f4f4f4"):
    stripes = np.array([[ImageColor.getcolor(colour, "RGBA") for colour in stripe_colours]], np.uint8)
    cutout = Image.fromarray(stripes).resize((60, 60), Image.Resampling.NEAREST)
    photo = Image.new("RGB", (100, 100), background)
    photo.paste(cutout, (20, 20))
    return detect_colour(np.array(cutout), np.array(photo))


@pytest.mark.parametrize(
    ("fabric", "expected"),
    [
        ("#1b1b1d", "black"),
        ("#f0f0f0", "white"),
        ("#888a8c", "grey"),
        ("#d8c5a5", "beige"),
        ("#5e3b22", "brown"),
        ("#c62828", "red"),
        ("#f4a9c0", "pink"),
        ("#ee7420", "orange"),
        ("#efcb30", "yellow"),
        ("#3a7d44", "green"),
        ("#4a7fc8", "blue"),
        ("#1b2545", "navy"),
        ("#7443a0", "purple"),
    ],
)
def test_plain_fabric_is_named(fabric, expected):
    assert detect_stripe_colour([fabric]) == expected


def test_small_print_does_not_change_colour():
    assert detect_stripe_colour(["#c62828", "#c62828", "#ffffff", "#c62828"]) == "red"


def test_fabric_without_dominant_hue_is_multicolour():
    assert detect_stripe_colour(["#c62828", "#efcb30", "#3a7d44", "#4a7fc8"]) == "multicolour"


def test_fabric_with_several_neutral_tones_has_no_colour():
    assert detect_stripe_colour(["#101010", "#808080", "#f0f0f0"]) is None


def test_underexposed_white_is_white():
    assert detect_stripe_colour(["#b4b4b4"], background="#5a4030") == "white"


def test_grey_under_warm_light_is_grey():
    assert detect_stripe_colour(["#a39684"], background="#f0dec4") == "grey"
