import pytest

from vision.detection.brand import match_brand


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        pytest.param(["LEVIS"], "Levi's", id="case and punctuation"),
        pytest.param(["FJALLRAVEN"], "Fjällräven", id="accents"),
        pytest.param(["THE", "NORTH", "FACE"], "The North Face", id="several lines"),
        pytest.param(["Made for Uniqlo in Vietnam"], "Uniqlo", id="surrounding words"),
        pytest.param(["patagonla"], "Patagonia", id="misread character"),
    ],
)
def test_well_known_brand_is_matched(lines, expected):
    assert match_brand(lines, known_brands=[]) == expected


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param([], id="no text"),
        pytest.param(["100% cotton"], id="unrelated text"),
        pytest.param(["SINGAPORE"], id="brand inside a word"),
        pytest.param(["BIKE"], id="near miss of a short brand"),
    ],
)
def test_text_without_brand_is_not_matched(lines):
    assert match_brand(lines, known_brands=[]) is None


def test_known_brand_is_matched():
    assert match_brand(["KERB & CO"], known_brands=["Kerb & Co"]) == "Kerb & Co"


def test_longest_matching_brand_is_preferred():
    assert match_brand(["Zara Home"], known_brands=["Zara Home"]) == "Zara Home"


def test_size_label_does_not_match_two_letter_brand():
    assert match_brand(["XL"], known_brands=["XL"]) is None
