import numpy as np
import pytest

from vision.avatar.cloth_outline import select_rows
from vision.avatar.regions import Region
from vision.avatar.trouser_hems import select_hem_notches
from vision.layer import CANVAS, Box
from vision.tests.sample_subjects import load_subject, paint_subject

BLACK = (20, 22, 26)


@pytest.mark.parametrize(("shoe_colour", "expected"), [(BLACK, True), ((150, 90, 40), False)], ids=["black", "tan"])
def test_notch_in_a_black_hem_is_filled_only_above_a_black_shoe(shoe_colour, expected):
    subject = load_subject("figure_2")
    cloth, foot = subject.label_map == Region.LOWER, subject.measurement.feet[0].mask
    box = Box.from_mask(foot)
    columns = np.arange(CANVAS.right)
    notch = cloth & select_rows(box.top - 20, box.top - 5) & (np.abs(columns - (box.left + box.right) / 2) < 6)
    subject = paint_subject(paint_subject(subject, cloth, BLACK), foot | notch, shoe_colour)

    assert select_hem_notches(subject.figure, cloth & ~notch, foot | notch)[notch].all() == expected
