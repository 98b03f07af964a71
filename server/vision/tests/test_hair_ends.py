from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.cloth_outline import select_rows
from vision.avatar.extraction import extract_part
from vision.avatar.hair_ends import repaint_cloth_in_hair, select_detached_ends, trim_shoulder_strands
from vision.avatar.hair_matte import remove_top_border
from vision.avatar.head import build_head
from vision.avatar.landmarks import Joint
from vision.avatar.regions import Region
from vision.layer import CANVAS, Layer
from vision.raster import erode_mask
from vision.tests.sample_subjects import load_subject, paint_subject


@pytest.fixture
def subject():
    return load_subject("figure_1")


def repaint_hair_ends(subject, colour):
    """Return the mean colour of brown hair's ends, which were painted in `colour` over a grey top."""
    hair = subject.label_map == Region.HAIR
    ends = hair & select_rows(subject.measurement.shape.sternal_notch[1] + 10)
    painted = paint_subject(subject, subject.label_map == Region.UPPER, (200, 200, 205))
    painted = paint_subject(paint_subject(painted, hair, (80, 50, 30)), ends, colour)
    repainted = repaint_cloth_in_hair(painted, extract_part(painted.person, hair))
    return 255 * repainted.crop_to(CANVAS).colour[erode_mask(ends, 4)].mean(axis=0)


def test_shadowed_top_between_locks_gets_the_colour_of_the_hair(subject):
    assert repaint_hair_ends(subject, (90, 90, 92)) == pytest.approx((80, 50, 30), abs=6)


def test_bleached_ends_keep_their_colour(subject):
    assert repaint_hair_ends(subject, (190, 135, 80)) == pytest.approx((190, 135, 80), abs=6)


def test_strand_along_the_old_shoulder_is_removed(subject):
    neck_x, neck_y = subject.measurement.shape.neck_points[1].astype(int)
    alpha = np.zeros(CANVAS.shape, np.float32)
    alpha[neck_y - 30 : neck_y + 20, neck_x : neck_x + 20] = alpha[neck_y + 8 : neck_y + 11, neck_x : neck_x + 50] = 1

    trimmed = trim_shoulder_strands(subject, Layer.from_colour(np.full(3, 0.1), alpha, CANVAS))

    assert trimmed.alpha[neck_y + 9, [neck_x + 10, neck_x + 35]] == pytest.approx([1, 0], abs=0.01)


def test_white_border_above_the_crown_gets_the_colour_of_the_backdrop():
    photo, hair = np.ones((60, 60, 3), np.float32), np.zeros((60, 60), bool)
    photo[27:], hair[30:, 20:40] = 0.1, True
    photo[27] = 0.15

    assert remove_top_border(photo, hair)[:28] == pytest.approx(0.1)


def test_hair_behind_a_dark_collar_is_darker_than_behind_a_white_one(subject):
    hidden = (subject.label_map == Region.HAIR) & select_rows(subject.measurement.shape.chin[1])
    collared = replace(subject, label_map=np.where(hidden, Region.UPPER, subject.label_map).astype(np.uint8))

    dark, white = (build_head(paint_subject(collared, hidden, level)).back_hair.crop_to(CANVAS) for level in (0, 255))

    assert dark.pixels[hidden, :3].sum() < 0.8 * white.pixels[hidden, :3].sum()


def test_hair_ends_do_not_get_the_colour_of_a_low_brim(subject):
    hair = subject.label_map == Region.HAIR
    ends = hair & select_rows(subject.measurement.shape.sternal_notch[1] + 10)
    brim = hair & select_rows(bottom=subject.figure.landmarks.get_centre(Joint.MOUTH)[1])
    painted = paint_subject(subject, subject.label_map == Region.UPPER, (200, 200, 205))
    painted = paint_subject(paint_subject(painted, hair, (80, 50, 30)), brim, (210, 180, 140))
    painted = paint_subject(painted, ends, (90, 90, 92))

    repainted = repaint_cloth_in_hair(painted, extract_part(painted.person, hair)).crop_to(CANVAS)

    assert 255 * repainted.colour[erode_mask(ends, 4)].mean(axis=0) == pytest.approx((80, 50, 30), abs=6)


@pytest.mark.parametrize(("link_width", "is_detached"), [(4, True), (20, False)], ids=["thin strand", "lock"])
def test_hair_ends_are_detached_only_if_a_thin_strand_joins_them_to_the_head(subject, link_width, is_detached):
    x, y = subject.measurement.shape.chin.astype(int)
    alpha = np.zeros(CANVAS.shape, np.float32)
    alpha[y - 40 : y, x : x + 30] = alpha[y : y + 40, x : x + link_width] = alpha[y + 40 : y + 80, x : x + 30] = 1

    detached = select_detached_ends(subject, Layer.from_colour(np.full(3, 0.1), alpha, CANVAS))

    assert detached[y + 60, x + 15] == is_detached
