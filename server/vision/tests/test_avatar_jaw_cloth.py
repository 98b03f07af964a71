import numpy as np
import pytest

from vision.avatar.cloth_outline import select_rows
from vision.avatar.jaw_cloth import remove_jaw_cloth, select_jaw_cloth
from vision.avatar.landmarks import Joint
from vision.avatar.skin_samples import select_cheeks
from vision.tests.sample_subjects import load_subject, paint_subject

BLUE = (20, 60, 200)
BEARD = (50, 38, 30)


@pytest.fixture
def subject():
    return load_subject("figure_1")


def select_collar(subject, top):
    """Return the figure from row `top` to below the chin."""
    return subject.figure.silhouette & select_rows(top, subject.figure.landmarks.chin[1] + 20)


def test_collar_over_the_chin_takes_the_colour_of_the_face(subject):
    collar = select_collar(subject, subject.figure.landmarks.chin[1] - 8)

    colours = remove_jaw_cloth(paint_subject(subject, collar, BLUE)).person.colour

    expected = np.median(colours[select_cheeks(subject.figure)], axis=0)
    assert np.median(colours[collar & subject.figure.face], axis=0) == pytest.approx(expected, abs=0.1)


def test_beard_is_not_cloth(subject):
    beard = select_collar(subject, subject.figure.landmarks.chin[1] - 8)
    assert not select_jaw_cloth(paint_subject(subject, beard, BEARD).figure).any()


def test_mask_over_the_mouth_is_kept(subject):
    mask = select_collar(subject, subject.figure.landmarks.get_centre(Joint.MOUTH)[1] - 4)
    assert not select_jaw_cloth(paint_subject(subject, mask, BLUE).figure).any()
