import cv2
import numpy as np
import pytest
from PIL import Image

from vision.garment.analysis import GarmentAnalysis, analyze_garment
from vision.tests.garment_drawings import GREY, draw_jumper_with_sleeves_against_the_body
from vision.tests.sample_analyses import load_cutout, load_garment


@pytest.mark.parametrize(
    ("name", "category", "attribute", "expected"),
    [
        ("tshirt_white", "top", "neckline", "crew"),
        ("dress_floral", "dress", "neckline", "v_neck"),
        ("tank_black", "top", "neckline", "scoop"),
        ("shirt_oxford", "top", "neckline", "collar"),
        ("hoodie_yellow", "top", "neckline", "hood"),
        ("tank_black", "top", "sleeve_length", "sleeveless"),
        ("tshirt_white", "top", "sleeve_length", "short"),
        ("jumper_green", "top", "sleeve_length", "long"),
        ("hoodie_yellow", "top", "length", "crop"),
        ("tshirt_white", "top", "length", "hip"),
        ("skirt_mini", "bottom", "length", "thigh"),
        ("trench_beige", "outerwear", "length", "knee"),
        ("dress_floral", "dress", "length", "midi"),
        ("skirt_maxi", "bottom", "length", "ankle"),
        ("skirt_mini", "bottom", "leg_style", "skirt"),
        ("jeans_blue", "bottom", "leg_style", "trousers"),
        ("dress_floral", "dress", "leg_style", "skirt"),
        ("dress_black", "dress", "leg_style", "skirt"),
        ("dress_black", "dress", "length", "midi"),
        ("jumpsuit_olive", "dress", "leg_style", "trousers"),
        ("jacket_red", "outerwear", "closure", "open"),
        ("trench_beige", "outerwear", "closure", "closed"),
    ],
)
def test_attribute_is_detected(name, category, attribute, expected):
    assert getattr(load_garment(name, category).attributes, attribute) == expected


def test_sleeves_that_touch_the_body_are_separated_along_the_crease():
    garment = analyze_garment(draw_jumper_with_sleeves_against_the_body(), "top")

    assert garment.attributes.sleeve_length == "long"


def test_label_inside_the_back_collar_is_not_part_of_the_front():
    image = draw_jumper_with_sleeves_against_the_body()
    cv2.ellipse(image, (350, 60), (60, 50), 0, 0, 180, (120, 120, 120, 255), cv2.FILLED)
    cv2.rectangle(image, (330, 72), (370, 90), (255, 0, 0, 255), cv2.FILLED)

    front = analyze_garment(image, "top").bodice.front.pixels

    assert (front[..., 0] - front[..., 1]).max() < 0.05


@pytest.mark.parametrize(("name", "category"), [("tshirt_white", "top"), ("jeans_blue", "bottom")])
@pytest.mark.parametrize("degrees", [25, 90, -90])
def test_rotated_photo_has_the_attributes_of_the_upright_one(name, category, degrees):
    rotated = np.array(Image.fromarray(load_cutout(name)).rotate(degrees, Image.Resampling.BICUBIC, expand=True))

    assert analyze_garment(rotated, category).attributes == load_garment(name, category).attributes


def test_hanger_hook_is_not_taken_for_a_hood():
    image = np.pad(draw_jumper_with_sleeves_against_the_body(), ((80, 0), (0, 0), (0, 0)))
    cv2.line(image, (350, 145), (350, 70), GREY, 8)
    cv2.ellipse(image, (350, 45), (28, 28), 0, 180, 450, GREY, 8)

    bodice = analyze_garment(image, "top").bodice

    assert bodice.neck_y - bodice.back_collar.box.top < 15


def test_override_replaces_the_detected_length():
    garment = analyze_garment(load_cutout("skirt_mini"), "bottom", {"length": "knee"})

    assert garment.bottom.hem_level == 2


@pytest.mark.parametrize("overrides", [{"fabric": "silk"}, {"length": "silk"}])
def test_unknown_override_is_refused(overrides):
    with pytest.raises(ValueError, match=r"fabric|silk"):
        analyze_garment(load_cutout("skirt_mini"), "bottom", overrides)


def test_override_cannot_make_a_dress_too_short_to_cover_the_pelvis():
    garment = analyze_garment(load_cutout("dress_floral"), "dress", {"length": "crop"})

    assert garment.attributes.length == "thigh"


def test_bag_is_refused():
    with pytest.raises(ValueError, match="TRYON_CATEGORIES"):
        analyze_garment(load_cutout("skirt_mini"), "bag")


def test_analysis_survives_storage():
    garment = load_garment("jumpsuit_olive", "dress")

    restored = GarmentAnalysis.from_bytes(garment.to_bytes())

    assert restored.attributes == garment.attributes
    np.testing.assert_allclose(restored.bodice.front.pixels, garment.bodice.front.pixels, atol=1 / 255)
