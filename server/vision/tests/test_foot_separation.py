import numpy as np

from vision.avatar.colour_model import convert_to_lab
from vision.avatar.figure import Figure
from vision.avatar.foot_separation import split_abutting_feet
from vision.avatar.landmarks import Landmarks
from vision.layer import CANVAS


def test_shin_above_only_one_foot_does_not_move_the_seam():
    left, right = np.zeros((2, *CANVAS.shape), bool)
    left[860:970, 340:384], right[860:970, 384:428], right[680:860, 405:445] = True, True, True
    photo = np.full((*CANVAS.shape, 3), 235, np.uint8)
    photo[left | right] = 30
    landmarks = Landmarks(np.zeros((33, 2)), np.ones(33), np.zeros((4, 2)), (None, None))

    feet = split_abutting_feet(Figure(convert_to_lab(photo), left | right, landmarks), [left, right])

    assert (feet[0][950, 375], feet[1][950, 395]) == (True, True)
