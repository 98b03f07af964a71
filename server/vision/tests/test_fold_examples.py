import numpy as np
import pytest

from training.folds.examples import extract_shading, straighten_part
from training.folds.orientation import measure_fold_angles, smear_along
from vision.folds.panels import Panel


def draw_creased_sleeve():
    image = np.full((416, 80, 3), 150, np.uint8)
    image[200:208] = 100
    return image


def test_part_is_straightened_from_its_first_edge_to_its_second():
    photo = np.zeros((100, 100, 3), np.uint8)
    photo[:, 50:] = 255

    image = straighten_part(photo, np.array([[(80, 10), (20, 10)], [(80, 90), (20, 90)]]), Panel.SLEEVE)

    assert (image[200, 0, 0], image[200, -1, 0]) == (255, 0)


def test_crease_has_no_bright_halo():
    shading = extract_shading(draw_creased_sleeve(), Panel.SLEEVE, [])

    assert shading[102, 20] < -3
    assert shading.max() < 0.2


def test_seam_along_a_limb_is_removed():
    image = draw_creased_sleeve()
    image[:, 38:42] = 100

    assert np.abs(extract_shading(image, Panel.SLEEVE, [])[:60]).max() < 0.2


def test_excluded_button_is_removed():
    image = draw_creased_sleeve()
    image[50:60, 35:45] = 20

    assert np.abs(extract_shading(image, Panel.SLEEVE, [[0.3, 0.1, 0.7, 0.17]])[:60]).max() < 0.2


def test_smearing_along_folds_keeps_them():
    folds = np.tile(np.sin(np.arange(40, dtype=np.float32)), (40, 1))

    assert smear_along(folds, measure_fold_angles(folds[None], 3), 5) == pytest.approx(folds, abs=0.01)
