from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.foot_substitution import is_matching_pair
from vision.avatar.legs import move_leg
from vision.avatar.straight_legs import adjust_standing_legs, is_standing, match_shin_widths, straighten_legs
from vision.layer import CANVAS
from vision.tests.sample_analyses import load_avatar


def move_left_ankle(shape, offset):
    leg = replace(shape.legs[0], joints=shape.legs[0].joints + np.outer([0, 0.5, 1], offset))
    return replace(shape, legs=(leg, shape.legs[1]))


def test_standing_person_keeps_the_photographed_legs():
    body = load_avatar("figure_1").body

    assert body.apply_stance().legs is body.legs


@pytest.mark.parametrize("offset", [(140, 0), (0, -80), (-150, 0)], ids=["crossed", "striding", "straddling"])
def test_other_poses_are_not_standing(offset):
    assert not is_standing(move_left_ankle(load_avatar("figure_1").body.shape, offset))


def test_straightened_legs_stand_under_the_hips():
    shape = straighten_legs(move_left_ankle(load_avatar("figure_1").body.shape, (140, 0)))

    assert is_standing(shape)
    assert shape.legs[0].joints[2, 0] == pytest.approx(shape.legs[0].joints[0, 0], abs=6)


def test_bowed_knee_moves_to_the_line_from_hip_to_ankle():
    shape = load_avatar("figure_1").body.shape
    bowed = replace(shape.legs[0], joints=shape.legs[0].joints + np.outer([0, 1, 0], (-30, 0)))

    hip, knee, ankle = adjust_standing_legs(replace(shape, legs=(bowed, shape.legs[1]))).legs[0].joints

    assert knee[0] == pytest.approx((hip[0] + ankle[0]) / 2, abs=3)


def test_ankles_that_touch_are_parted():
    shape = load_avatar("figure_1").body.shape
    ankle_gap = shape.legs[1].joints[2, 0] - shape.legs[0].joints[2, 0]

    left, right = adjust_standing_legs(move_left_ankle(shape, (ankle_gap - 40, 0))).legs

    assert (right.joints[2, 0] - left.joints[2, 0]) / shape.torso_length == pytest.approx(0.29, abs=0.01)


def test_leg_that_slants_outwards_is_brought_under_its_hip():
    shape = adjust_standing_legs(move_left_ankle(load_avatar("figure_1").body.shape, (-70, 0)))

    ankle_x = np.mean([leg.joints[2, 0] for leg in shape.legs])
    assert (shape.hip_centre[0] - ankle_x) / shape.torso_length == pytest.approx(0.035, abs=0.005)


def test_foot_that_stands_further_back_comes_to_the_floor_line():
    shape = load_avatar("figure_1").body.shape
    rear_foot = replace(shape.feet[0], outline=shape.feet[0].outline - (0, 40))

    feet = adjust_standing_legs(replace(shape, feet=(rear_foot, shape.feet[1]))).feet

    assert np.ptp([foot.outline[:, 1].max() for foot in feet]) / shape.torso_length == pytest.approx(0.04, abs=0.005)


def test_foot_that_is_seen_from_the_side_does_not_match_the_other():
    shape = load_avatar("figure_1").body.shape
    turned_foot = replace(shape.feet[0], outline=shape.feet[0].outline * (2.5, 1))

    assert is_matching_pair(shape)
    assert not is_matching_pair(replace(shape, feet=(turned_foot, shape.feet[1])))


def test_photographed_leg_follows_its_moved_knee():
    body = load_avatar("figure_1").body
    leg = body.shape.legs[0]
    moved = replace(leg, joints=leg.joints + np.outer([0, 1, 0], (20, 0)))

    layer = move_leg(body.legs[0], leg, moved).layer

    row = round(leg.joints[1, 1])
    before, after = (np.flatnonzero(each.crop_to(CANVAS).alpha[row] > 0.5) for each in (body.legs[0].layer, layer))
    assert after.mean() - before.mean() == pytest.approx(19, abs=2)


def test_straightened_legs_leave_room_for_wide_shoes():
    left, right = straighten_legs(load_avatar("figure_1").body.shape, min_ankle_gap=130).legs

    assert right.joints[2, 0] - left.joints[2, 0] == pytest.approx(130)


def test_soles_are_level_if_no_step_is_allowed():
    shape = load_avatar("figure_1").body.shape
    left, right = shape.feet
    shape = replace(shape, feet=(replace(left, outline=left.outline - (0, 9)), right))

    feet = adjust_standing_legs(shape, max_sole_step=0).feet

    assert feet[0].outline[:, 1].max() == pytest.approx(feet[1].outline[:, 1].max(), abs=1)


def test_ankles_are_levelled_above_level_soles():
    shape = move_left_ankle(load_avatar("figure_1").body.shape, (0, -25))

    left, right = adjust_standing_legs(shape).legs

    assert abs(left.joints[2, 1] - right.joints[2, 1]) < 8


def test_shin_that_is_seen_from_the_side_is_narrowed_to_the_other():
    shape = load_avatar("figure_1").body.shape
    left, right = shape.legs
    shape = replace(shape, legs=(replace(left, radii=1.4 * right.radii), right))

    narrowed, _ = match_shin_widths(shape).legs

    assert narrowed.radii[-1] == pytest.approx(right.radii[-1], rel=0.1)


def test_photographed_leg_takes_the_width_of_its_target():
    body = load_avatar("figure_1").body
    leg = body.shape.legs[0]

    layer = move_leg(body.legs[0], leg, replace(leg, radii=0.75 * leg.radii)).layer

    assert layer.alpha.sum() == pytest.approx(0.75 * body.legs[0].layer.alpha.sum(), rel=0.03)
