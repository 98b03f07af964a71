import numpy as np
import pytest

from vision.garment import landmarks as landmarks_module
from vision.garment.analysis import analyze_garment
from vision.garment.cutout import convert_to_layer
from vision.garment.landmarks import NECK_BOTTOM_INDEX, count_quarter_turns, detect_landmarks
from vision.tests import garment_drawings as drawings
from vision.tests.sample_analyses import load_cutout

# A twentieth of the drawn T-shirt's chest.
TOLERANCE_PIXELS = 16


def detect_in_drawing(image):
    return detect_landmarks(drawings.convert_to_cutout(image))


def test_neck_opening_is_located():
    neck = detect_in_drawing(drawings.draw_t_shirt()).neck

    np.testing.assert_allclose(neck, [(288, 60), (350, 106), (412, 60)], atol=TOLERANCE_PIXELS)


def test_armpits_are_located():
    armpits = detect_in_drawing(drawings.draw_t_shirt()).armpits

    np.testing.assert_allclose(armpits, [(195, 235), (505, 235)], atol=TOLERANCE_PIXELS)


def test_cuffs_list_the_outer_corner_first():
    cuffs = detect_in_drawing(drawings.draw_t_shirt()).cuffs

    np.testing.assert_allclose(cuffs, [[(80, 220), (150, 275)], [(620, 220), (550, 275)]], atol=TOLERANCE_PIXELS)


@pytest.mark.parametrize("turn_count", range(4))
def test_quarter_turns_are_counted(turn_count):
    image = np.rot90(load_cutout("shirt_oxford"), -turn_count)

    assert count_quarter_turns(convert_to_layer(image)) == turn_count


def test_gap_between_long_straps_does_not_turn_a_vest_upside_down():
    outline = [(350, 250), (295, 220), (265, 60), (230, 66), (232, 200), (200, 275), (195, 600)]

    bodice = analyze_garment(drawings.draw_symmetric_polygon(outline), "top").bodice

    assert bodice.neckline_bottom[1] - bodice.neck_y > 0.5 * bodice.chest_width


def detect_from_predictions(monkeypatch, edit_overview, edit_close_up):
    """Detect the landmarks of a T-shirt, passing each of the network's two predictions through a function."""
    edits, predict_view = iter([edit_overview, edit_close_up]), landmarks_module._predict_view
    monkeypatch.setattr(landmarks_module, "_predict_view", lambda *view: next(edits)(predict_view(*view)))
    return detect_in_drawing(drawings.draw_t_shirt())


def test_barely_probable_sleeves_are_not_cut(monkeypatch):
    def weaken_sleeves(prediction):
        return prediction._replace(sleeve_logit=0.2)

    assert not detect_from_predictions(monkeypatch, weaken_sleeves, weaken_sleeves).has_sleeves


def test_unsure_close_up_cannot_lower_the_neckline(monkeypatch):
    def lower_neckline(prediction):
        prediction.points[NECK_BOTTOM_INDEX, 1] += 80
        prediction.confidences[NECK_BOTTOM_INDEX] = 0.5
        return prediction

    landmarks = detect_from_predictions(monkeypatch, lambda prediction: prediction, lower_neckline)

    assert landmarks.neck[NECK_BOTTOM_INDEX, 1] < landmarks.armpits[:, 1].min()


def test_white_panels_on_dark_sleeves_do_not_move_the_cuffs():
    plain = drawings.draw_t_shirt()
    plain[..., :3] //= 3
    panelled = plain.copy()
    panelled[150:, :195, :3] = panelled[150:, 505:, :3] = 255

    cuffs = detect_in_drawing(panelled).cuffs

    np.testing.assert_allclose(cuffs, detect_in_drawing(plain).cuffs, atol=TOLERANCE_PIXELS)
