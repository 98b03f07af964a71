from dataclasses import replace

import numpy as np
import pytest

from vision.body.posing import PosedBody
from vision.layer import CANVAS, Box, Layer
from vision.render.clipping import keep_rows_below
from vision.render.fitting import fit_outfit
from vision.render.inner_collar import is_collar_fragment
from vision.render.outfit import create_outfit
from vision.render.upper_body import create_neck_piece
from vision.tests.sample_analyses import load_avatar, load_garment

TOP = ("tshirt_white", "top")
JACKET = ("jacket_denim", "outerwear")


@pytest.fixture
def body():
    avatar_body = load_avatar("figure_1").body
    return PosedBody(avatar_body, avatar_body.shape, seed=0)


def wear_collar(body, left_width, right_width):
    """Return `body` in a top that reaches the chin, this many pixels to either side of it."""
    column, row = body.shape.chin.astype(int).tolist()
    box = Box(column - left_width, row, column + right_width, row + 120)
    collar = Layer.from_colour(np.zeros(3), np.ones(box.shape), box)
    return replace(body, body=replace(body.body, clothes=replace(body.body.clothes, inner_top=collar)))


def test_collar_on_one_side_of_the_neck_is_a_fragment(body):
    outfit = fit_outfit(create_outfit([load_garment(*JACKET)]), body)

    assert is_collar_fragment(wear_collar(body, 60, -10), outfit)


def test_collar_around_the_neck_stays(body):
    outfit = fit_outfit(create_outfit([load_garment(*JACKET)]), body)

    assert not is_collar_fragment(wear_collar(body, 60, 60), outfit)


def test_shoulder_skin_stays_under_outerwear_that_sits_lower_than_the_top(body):
    outfit = fit_outfit(create_outfit([load_garment(*TOP), load_garment(*JACKET)]), body)
    column, row = np.round(body.shape.shoulder_lines[0].mean(axis=0)).astype(int)
    torso, front = outfit.outer.torso, outfit.outer.front
    lowered = replace(
        torso,
        shoulder_points=torso.shoulder_points + np.array([0, 40]),
        neck_points=torso.neck_points + np.array([0, 40]),
    )
    outer = replace(outfit.outer, torso=lowered, front=keep_rows_below(front, row + 30))

    neck = create_neck_piece(body, replace(outfit, outer=outer)).layer

    assert neck.crop_to(CANVAS).alpha[row + 15, column] == 0
