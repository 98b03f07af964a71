import numpy as np
import pytest

from benchmarks.parsing import compare_labels, summarize_comparisons
from training.parser.arm_gaps import select_arm_gaps
from training.parser.labels import BACKGROUND_LABEL, HAIR_LABEL, LOWER_LABEL, SKIN_LABEL, SKIRT_LABEL, UPPER_LABEL
from training.parser.street_photos import convert_tags
from vision.avatar.landmarks import Joint
from vision.avatar.parser_network import draw_guides
from vision.avatar.regions import Region
from vision.layer import CANVAS
from vision.tests.sample_subjects import get_pixel, load_framed_person


@pytest.fixture(scope="module")
def framed():
    return load_framed_person("figure_2")


def convert_bands(framed, tag_by_top_row):
    """Return the labels of a photo whose tags change at the given rows."""
    tag_map = np.searchsorted(list(tag_by_top_row), np.indices(CANVAS.shape)[0], side="right") - 1
    return convert_tags(framed, np.array(list(tag_by_top_row.values())), tag_map)


def test_dress_is_divided_into_a_top_and_a_skirt(framed):
    labels = convert_bands(framed, {0: "dress"})

    joint_labels = [get_pixel(labels, framed.landmarks.get_centre(joint)) for joint in (Joint.SHOULDER, Joint.KNEE)]
    assert joint_labels == [UPPER_LABEL, SKIRT_LABEL]


@pytest.mark.parametrize(("tag_below", "expected"), [("jeans", LOWER_LABEL), ("coat", UPPER_LABEL | SKIRT_LABEL)])
def test_belt_is_part_of_the_garment_below_it(framed, tag_below, expected):
    labels = convert_bands(framed, {0: "shirt", 400: "belt", 420: tag_below})

    assert labels[410, 384] == expected


def test_arm_gaps_lie_between_the_arms(framed):
    labels = np.full(CANVAS.shape, UPPER_LABEL, np.uint8)

    _, columns = np.nonzero(select_arm_gaps(np.random.default_rng(0), labels, draw_guides(framed, (256, 192))))

    left_x, right_x = np.sort(framed.landmarks.get_pair(Joint.WRIST)[:, 0])
    assert left_x < columns.min() < framed.landmarks.get_centre(Joint.HIP)[0] < columns.max() < right_x


@pytest.mark.parametrize("label", [SKIN_LABEL, HAIR_LABEL])
def test_arm_gaps_cut_only_clothes(framed, label):
    labels = np.full(CANVAS.shape, label, np.uint8)

    assert not select_arm_gaps(np.random.default_rng(0), labels, draw_guides(framed, (256, 192))).any()


def compare_with_top(label, width):
    """Compare a label map of one top with labels that have `label` in their first `width` columns."""
    labels = np.full((100, 100), UPPER_LABEL, np.uint8)
    labels[:, :width] = label
    return compare_labels(np.full(labels.shape, Region.UPPER), labels, is_one_piece=False)


@pytest.mark.filterwarnings("ignore:invalid value")
@pytest.mark.parametrize(("label", "expected"), [(LOWER_LABEL, 0.7), (LOWER_LABEL | UPPER_LABEL, 1)])
def test_overlap_counts_every_allowed_class_as_correct(label, expected):
    assert summarize_comparisons([compare_with_top(label, 30)])["upper"] == expected


@pytest.mark.parametrize(("width", "is_patch"), [(3, False), (30, True)])
def test_only_a_thick_error_is_a_wrong_patch(width, is_patch):
    assert (compare_with_top(BACKGROUND_LABEL, width).wrong_patch_area > 0) == is_patch
