import pytest

from vision.avatar.drawing import draw_stroke
from vision.avatar.ownership import divide_skin
from vision.layer import CANVAS
from vision.tests.sample_subjects import load_subject, paint_subject


@pytest.mark.parametrize(
    ("colour", "is_skin"), [((238, 203, 178), True), ((215, 215, 220), False)], ids=["highlight", "steel watch"]
)
def test_pale_patch_on_the_forearm_is_skin_only_in_its_hue(colour, is_skin):
    subject = load_subject("figure_1")
    subject = paint_subject(subject, subject.measurement.skin.arms[0], (190, 130, 85))
    patch = draw_stroke(subject.measurement.shape.arms[0].compute_centres([0.8, 0.86]), 6, CANVAS.shape) > 0.5
    subject = paint_subject(subject, patch, colour)

    assert divide_skin(subject.figure, subject.label_map).arms[0][patch].all() == is_skin
