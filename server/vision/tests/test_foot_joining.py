import numpy as np

from vision.avatar.foot_joining import join_foot_to_leg
from vision.avatar.foot_layers import FootCutout
from vision.layer import CANVAS, Box, Layer
from vision.tests.sample_analyses import load_avatar


def test_stretched_shoe_has_no_waist_behind_its_heel():
    body = load_avatar("figure_1").body
    column, row = np.round(body.shape.legs[0].joints[2]).astype(int)
    box = Box(column - 25, row + 20, column + 25, row + 70)
    alpha = np.ones(box.shape)
    alpha[20:32, 35:] = 0
    shoe = FootCutout(Layer.from_colour(np.zeros(3), alpha, box), turnout=-1, has_bare_ankle=False)

    joined = join_foot_to_leg(shoe, body.shape.legs[0], body.legs[0].layer)

    assert joined.crop_to(CANVAS).alpha[row + 30 : row + 55, column + 14].min() > 0.9
