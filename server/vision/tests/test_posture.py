from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.landmarks import Joint
from vision.avatar.posture import straighten_posture
from vision.layer import CANVAS
from vision.raster import fill_polygon
from vision.tests.sample_subjects import get_pixel, load_framed_person


def move_joints(joint, offsets):
    framed = load_framed_person("figure_1")
    points = framed.landmarks.points.copy()
    points[list(joint.value)] += offsets
    return replace(framed, landmarks=replace(framed.landmarks, points=points))


def test_upright_person_is_not_resampled():
    framed = load_framed_person("figure_1")

    assert straighten_posture(framed) is framed


def test_hips_that_jut_out_move_under_the_shoulders():
    landmarks = straighten_posture(move_joints(Joint.HIP, (35, 0))).landmarks

    assert (landmarks.get_centre(Joint.HIP) - landmarks.get_centre(Joint.SHOULDER))[0] == pytest.approx(7, abs=2)


def test_tilted_shoulders_are_levelled():
    landmarks = straighten_posture(move_joints(Joint.SHOULDER, [(0, -14), (0, 14)])).landmarks

    assert np.ptp(landmarks.get_pair(Joint.SHOULDER)[:, 1]) < 10


def test_photo_moves_with_the_landmarks():
    framed = move_joints(Joint.HIP, (35, 0))
    photo = np.zeros_like(framed.photo)
    column, row = framed.landmarks.get_centre(Joint.HIP).astype(int)
    photo[row - 2 : row + 3, column - 2 : column + 3] = 255

    upright = straighten_posture(replace(framed, photo=photo))

    assert get_pixel(upright.photo, upright.landmarks.get_centre(Joint.HIP)).min() > 200


def test_face_keeps_its_pixels():
    framed = move_joints(Joint.SHOULDER, [(20, -14), (20, 14)])
    face = fill_polygon(framed.landmarks.face_outline, CANVAS.shape) > 0.5

    assert np.array_equal(straighten_posture(framed).photo[face], framed.photo[face])
