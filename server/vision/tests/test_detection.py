import numpy as np
import pytest
from PIL import Image, ImageDraw

from dev.sample_files import load_sample_array
from vision.detection.classifier import select_label
from vision.detection.detect import GarmentDetection, detect_garment
from vision.detection.garment_types import CATEGORY_BY_TYPE, GarmentType
from vision.inference import WEIGHTS_DIRECTORY
from vision.tests.garment_photos import create_plain_background, create_striped_bedding, photograph_garment


def test_red_jacket_on_bed_is_red_outerwear():
    photo, _ = photograph_garment("jacket_red.svg", create_striped_bedding())

    detection = detect_garment(photo, known_brands=[])

    assert (detection.colour, detection.category) == ("red", "outerwear")


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [("jeans_blue.svg", "bottom"), ("dress_floral.svg", "dress"), ("boots_tan.svg", "shoes")],
)
def test_category_of_garment_on_bed_is_detected(file_name, expected):
    photo, _ = photograph_garment(file_name, create_striped_bedding())

    assert detect_garment(photo, known_brands=[]).category == expected


def test_white_tshirt_on_transparent_image_is_white_summer_top():
    detection = detect_garment(load_sample_array("products/tshirt_white.svg"), known_brands=[])

    assert (detection.colour, detection.season, detection.category) == ("white", "summer", "top")


def test_brand_is_read_from_logo():
    photo = Image.fromarray(photograph_garment("tshirt_white.svg", create_plain_background(150))[0])
    ImageDraw.Draw(photo).text((280, 270), "NORRFORM", fill="navy", anchor="mm", font_size=30)

    assert detect_garment(np.array(photo), known_brands=["Norrform"]).brand == "Norrform"


def test_brand_is_read_from_small_photo_of_dark_garment():
    photo = Image.fromarray(photograph_garment("tank_black.svg", create_plain_background(230))[0])
    ImageDraw.Draw(photo).text((280, 320), "NORRFORM", fill="white", anchor="mm", font_size=26)

    assert detect_garment(np.array(photo.reduce(2)), known_brands=["Norrform"]).brand == "Norrform"


def test_text_on_background_is_not_a_brand():
    photo = Image.fromarray(photograph_garment("tshirt_white.svg", create_plain_background(150))[0])
    ImageDraw.Draw(photo).text((20, 590), "NORRFORM", fill="navy", font_size=30)

    assert detect_garment(np.array(photo), known_brands=["Norrform"]).brand is None


def test_photo_without_garment_has_empty_fields():
    assert detect_garment(create_plain_background(200), known_brands=[]) == GarmentDetection()


def test_category_sums_probabilities_of_its_types():
    probabilities = {GarmentType.DRESS: 0.4, GarmentType.T_SHIRT: 0.3, GarmentType.POLO: 0.3}

    assert select_label(probabilities, CATEGORY_BY_TYPE, min_probability=0.5) == "top"


def test_uncertain_category_is_empty():
    probabilities = {GarmentType.DRESS: 0.4, GarmentType.SKIRT: 0.3, GarmentType.BAG: 0.3}

    assert select_label(probabilities, CATEGORY_BY_TYPE, min_probability=0.5) is None


def test_weights_total_less_than_25_megabytes():
    assert 0 < sum(path.stat().st_size for path in WEIGHTS_DIRECTORY.iterdir()) < 25_000_000
