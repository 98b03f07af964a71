import cv2
import numpy as np
import pytest

from vision.garment import mannequin
from vision.garment.mannequin import remove_mannequin
from vision.tests.garment_drawings import SIZE
from vision.tests.sample_analyses import load_cutout

NAVY = (30, 45, 90, 255)
LINEN = (225, 210, 185, 255)
NECK = np.s_[30:110, 315:385]
FRONT = np.s_[220:540, 220:480]


def draw_top_on_a_dress_form():
    image = np.zeros((SIZE, SIZE, 4), np.uint8)
    left_points = [(285, 130), (190, 162), (80, 290), (150, 345), (195, 305), (195, 640)]
    outline = [*left_points, *((SIZE - x, y) for x, y in reversed(left_points))]
    cv2.fillPoly(image, [np.array(outline)], NAVY)
    cv2.ellipse(image, (350, 130), (62, 56), 0, 0, 180, LINEN, cv2.FILLED)
    return cv2.fillPoly(
        image, [np.array([(305, 20), (395, 20), (395, 115), (412, 130), (288, 130), (305, 115)])], LINEN
    )


def stub_network(monkeypatch):
    """Make the network certain that the pixels in LINEN are a mannequin."""

    def predict_logits(image):
        return np.where((image == LINEN).all(axis=2), 6, -6).astype(np.float32)

    monkeypatch.setattr(mannequin, "predict_logits", predict_logits)


def test_neck_of_a_dress_form_is_removed():
    assert remove_mannequin(draw_top_on_a_dress_form())[NECK][..., 3].max() == 0


def test_fabric_on_a_dress_form_stays():
    assert remove_mannequin(draw_top_on_a_dress_form())[FRONT][..., 3].min() == 255


@pytest.mark.parametrize("name", ["rollneck_cream", "hoodie_grey", "jacket_biker", "dress_black"])
def test_garment_without_a_mannequin_is_unchanged(name):
    image = load_cutout(name)

    assert remove_mannequin(image) is image


def test_smooth_lining_inside_the_outline_stays(monkeypatch):
    image = np.full((400, 300, 4), NAVY, np.uint8)
    image[30:120, 110:190] = LINEN
    stub_network(monkeypatch)

    assert remove_mannequin(image) is image


def test_sleeve_that_resembles_an_arm_stays(monkeypatch):
    image = np.full((400, 300, 4), NAVY, np.uint8)
    image[200:, :50] = LINEN
    stub_network(monkeypatch)

    assert remove_mannequin(image) is image


def test_cuff_in_another_colour_than_the_neck_stays(monkeypatch):
    image = np.full((400, 300, 4), NAVY, np.uint8)
    image[:80, 110:190], image[340:, :50] = LINEN, (120, 120, 120, 255)
    logits = np.where((image != NAVY).any(axis=2), 6, -6).astype(np.float32)
    monkeypatch.setattr(mannequin, "predict_logits", lambda image: logits)

    assert remove_mannequin(image)[350:, :40, 3].min() == 255


def test_roll_neck_in_the_colour_of_the_fabric_stays(monkeypatch):
    image = np.full((400, 300, 4), np.add(LINEN, (4, 4, 4, 0)), np.uint8)
    image[:80, 110:190] = LINEN
    stub_network(monkeypatch)

    assert remove_mannequin(image) is image


def test_midriff_that_joins_a_blouse_and_its_skirt_stays(monkeypatch):
    image = np.full((400, 300, 4), NAVY, np.uint8)
    image[120:160] = LINEN
    stub_network(monkeypatch)

    assert remove_mannequin(image)[120:160, 20:280, 3].min() == 255
