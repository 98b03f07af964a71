from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.arm_checks import is_arm_intact, is_hand_evenly_lit
from vision.avatar.arm_shadows import relabel_arm_shadows
from vision.avatar.arm_substitution import select_arm_source
from vision.avatar.assembly import assemble_body
from vision.avatar.cloth_outline import select_rows
from vision.avatar.drawing import draw_stroke
from vision.avatar.finger_gaps import open_finger_gaps
from vision.avatar.ownership import divide_skin
from vision.avatar.regions import Region
from vision.avatar.skin_samples import compute_skin_distance
from vision.avatar.sleeves import find_sleeve, trace_straightened_sleeve
from vision.body.posing import pose_body
from vision.layer import CANVAS
from vision.presets import Pose
from vision.raster import dilate_mask, erode_mask
from vision.tests.sample_subjects import get_pixel, load_subject, paint_subject, relabel_subject


@pytest.fixture
def subject():
    return load_subject("figure_1")


def replace_arm_skin(subject, left_skin, right_skin):
    skin = replace(subject.measurement.skin, arms=(left_skin, right_skin))
    return replace(subject, measurement=replace(subject.measurement, skin=skin))


def fold_right_arm(subject):
    shape = subject.measurement.shape
    left, right = shape.arms
    folded = replace(right, joints=np.array([*right.joints[:2], right.joints[1] - (120, 0)]))
    return replace(subject, measurement=replace(subject.measurement, shape=replace(shape, arms=(left, folded))))


def test_hanging_arm_with_an_open_hand_is_kept(subject):
    assert select_arm_source(subject, 0).subject.person is subject.person


def test_hand_in_a_pocket_is_not_intact(subject):
    left_skin, right_skin = subject.measurement.skin.arms
    above_pocket = select_rows(bottom=subject.measurement.shape.arms[0].joints[2, 1] + 30)

    assert not is_arm_intact(replace_arm_skin(subject, left_skin & above_pocket, right_skin), 0)


def test_hand_that_is_merged_with_a_bag_is_not_intact(subject):
    left_skin, right_skin = subject.measurement.skin.arms
    bag = draw_stroke(subject.measurement.shape.arms[0].compute_centres([1.35]), 30, CANVAS.shape)

    assert not is_arm_intact(replace_arm_skin(subject, left_skin | bag, right_skin), 0)


def test_folded_arm_is_replaced_by_a_hanging_one(subject):
    shape = select_arm_source(fold_right_arm(subject), 1).subject.measurement.shape

    assert shape.arms[1].end_direction[1] > 0.95


def test_substitute_arm_has_the_pixels_of_the_other_arm(subject):
    birthmark = draw_stroke(subject.measurement.shape.arms[0].compute_centres([0.7]), 6, CANVAS.shape)

    moved = select_arm_source(fold_right_arm(paint_subject(subject, birthmark, (120, 70, 50))), 1).subject

    actual = get_pixel(moved.person.colour, moved.measurement.shape.arms[1].compute_centres(0.7)) * 255
    assert actual == pytest.approx((120, 70, 50), abs=2)


@pytest.mark.parametrize(("shade", "expected"), [(1.0, True), (0.55, False)], ids=["even light", "deep shadow"])
def test_only_an_evenly_lit_hand_is_mirrored(subject, monkeypatch, shade, expected):
    monkeypatch.setattr("vision.avatar.arm_substitution.is_arm_intact", lambda _, side: side == 0)
    wrist = subject.measurement.shape.arms[0].joints[2]
    fingers = subject.measurement.skin.arms[0] & select_rows(wrist[1] + 35)

    painted = paint_subject(subject, fingers, shade * get_pixel(subject.photo, wrist))

    assert select_arm_source(painted, 1).has_hand == expected


def test_highlights_on_dark_skin_are_even_light(subject):
    hand = subject.measurement.skin.arms[0]
    highlights = hand & select_rows(subject.measurement.shape.arms[0].joints[2, 1] + 35)

    painted = paint_subject(paint_subject(subject, hand, (60, 38, 28)), highlights, (125, 85, 65))

    assert is_hand_evenly_lit(painted, 0)


def test_arm_under_no_new_garment_keeps_the_pose_of_the_photo(subject):
    forearm = subject.measurement.shape.arms[1].compute_centres(0.9)
    posed = pose_body(assemble_body(fold_right_arm(subject)), Pose.STANDING, seed=0)

    layer = posed.render_kept_arm(1, replaces_lower=False).crop_to(CANVAS)

    assert get_pixel(layer.pixels, forearm)[:3] * 255 == pytest.approx(get_pixel(subject.photo, forearm), abs=0.1)


def test_red_cloth_that_was_parsed_as_skin_is_not_part_of_the_arm(subject):
    centre = subject.measurement.shape.arms[0].compute_points(0.6, 10)
    painted = paint_subject(subject, draw_stroke(centre, 7, CANVAS.shape), (110, 5, 20))

    assert not get_pixel(divide_skin(painted.figure, painted.label_map).arms[0], centre)


def test_shadow_of_a_hand_on_khaki_trousers_is_relabelled(subject):
    hand = subject.measurement.skin.arms[0]
    below_wrist = select_rows(subject.measurement.shape.arms[0].joints[2, 1])
    trousers, shadow = (dilate_mask(hand, radius) & ~hand & below_wrist for radius in (40, 6))
    painted = paint_subject(paint_subject(subject, trousers, (180, 165, 120)), shadow, (90, 82, 58))
    label_map = subject.label_map.copy()
    label_map[trousers], label_map[shadow] = Region.LOWER, Region.SKIN

    actual = relabel_arm_shadows(painted.figure, label_map)

    assert (actual[shadow] == Region.LOWER).mean() > 0.9
    assert (actual[hand & below_wrist] == Region.SKIN).mean() > 0.95


def test_sunlit_arm_is_like_a_face_in_blue_shade(subject):
    shaded = paint_subject(subject, subject.figure.face, (105, 62, 64))
    painted = paint_subject(shaded, subject.measurement.skin.arms[0], (150, 98, 76))

    distances = compute_skin_distance(painted.figure)

    assert get_pixel(distances, subject.measurement.shape.arms[0].compute_centres(0.7)) < 1.8


def test_elbow_behind_the_waist_is_moved_beside_it(subject):
    shape = subject.measurement.shape
    left, row_edges = shape.arms[0], shape.row_edges.copy()
    row_edges[:, 0] = np.minimum(row_edges[:, 0], left.joints[1, 0])
    widened = replace(subject, measurement=replace(subject.measurement, shape=replace(shape, row_edges=row_edges)))

    moved = select_arm_source(widened, 0).subject.measurement.shape.arms[0]

    assert moved.joints[1, 0] < left.joints[1, 0] - 0.8 * left.compute_radii(0.5)


def test_bent_arm_keeps_its_photographed_pose_over_a_new_bottom(subject):
    left_skin, right_skin = subject.measurement.skin.arms
    above_hand = select_rows(bottom=subject.measurement.shape.arms[1].joints[2, 1])
    label_map = np.where(right_skin & ~above_hand, Region.LOWER, subject.label_map)
    on_hip = fold_right_arm(replace_arm_skin(replace(subject, label_map=label_map), left_skin, right_skin & above_hand))

    assert not assemble_body(on_hip).photographed_arms[1].depends_on_lower


def test_shoulder_that_a_bent_arm_lifts_stays_with_the_photographed_arm(subject):
    tip = subject.measurement.shape.shoulder_tips[1] - np.array([0, 9])
    label_map = np.where(draw_stroke(tip, 10, CANVAS.shape), Region.UPPER, subject.label_map).astype(np.uint8)
    padded = replace(relabel_subject(subject, label_map), measurement=subject.measurement)

    body = assemble_body(fold_right_arm(padded))

    layers = (body.clothes.upper, body.photographed_arms[1].layer)
    assert [round(get_pixel(layer.crop_to(CANVAS).alpha, tip)) for layer in layers] == [0, 1]


def test_cloth_over_the_inside_of_the_bare_arm_is_not_sleeve(subject):
    shape, skin = subject.measurement.shape, subject.measurement.skin.arms[0]
    arm = shape.arms[0]
    positions, offsets = arm.locate_points(CANVAS.create_grid())
    flank = skin & (offsets > 3) & (positions < positions[skin].min() + 0.2)
    label_map = np.where(flank, Region.UPPER, subject.label_map).astype(np.uint8)

    sleeve = find_sleeve(label_map, arm, skin & ~flank, 0, shape.torso_length)

    assert not sleeve[flank & (positions > positions[skin].min() + 0.14)].any()


def test_hand_with_a_ragged_outline_is_not_intact(subject):
    left_skin, right_skin = subject.measurement.skin.arms
    fringe = dilate_mask(left_skin, 2) & (np.arange(CANVAS.bottom)[:, None] % 4 < 2)

    assert not is_arm_intact(replace_arm_skin(subject, erode_mask(left_skin, 1) | fringe, right_skin), 0)


@pytest.mark.parametrize(("has_patch", "expected"), [(True, False), (False, True)], ids=["sunlit patch", "even shade"])
def test_shaded_arm_is_intact_only_without_a_patch_of_sunlight(subject, has_patch, expected):
    skin = subject.measurement.skin.arms[0]
    patch = skin & draw_stroke(subject.measurement.shape.arms[0].compute_centres([0.6, 0.75]), 15, CANVAS.shape)

    painted = paint_subject(paint_subject(subject, skin, (90, 60, 45)), patch & has_patch, (210, 160, 125))

    assert is_arm_intact(painted, 0) == expected


def test_straightened_sleeve_has_no_holes(subject):
    arm = subject.measurement.shape.arms[0]
    sleeve = draw_stroke(arm.compute_centres([0, 0.5, 0.9]), arm.radii.max() + 4, CANVAS.shape)
    sleeve &= ~draw_stroke(arm.compute_centres(0.6), 12, CANVAS.shape)

    assert get_pixel(trace_straightened_sleeve(sleeve, arm, 0), arm.compute_centres(0.6))


def test_straightened_long_sleeve_reaches_the_hand(subject):
    arm = subject.measurement.shape.arms[0]
    sleeve = draw_stroke(arm.compute_centres([0, 0.5, 0.8]), arm.radii.max() + 4, CANVAS.shape)

    assert get_pixel(trace_straightened_sleeve(sleeve, arm, 0), arm.compute_centres(1))


def test_arm_that_is_held_out_comes_to_rest_beside_a_substitute_arm(subject, monkeypatch):
    monkeypatch.setattr("vision.avatar.arm_substitution.is_arm_intact", lambda _, side: side == 0)
    shape = subject.measurement.shape
    left = shape.arms[0]
    held_out = replace(left, joints=left.joints[0] + np.array([(0, 0), (-60, 125), (-120, 240)]))
    measurement = replace(subject.measurement, shape=replace(shape, arms=(held_out, shape.arms[1])))

    source = select_arm_source(replace(subject, measurement=measurement), 0)

    assert source.subject.measurement.shape.arms[0].end_direction[1] > 0.98


def test_thumbnail_in_the_colour_of_the_backdrop_is_not_a_gap(subject):
    nail = draw_stroke(subject.figure.landmarks.hands[0][3:5], 2, CANVAS.shape) & (subject.label_map == Region.SKIN)
    painted = paint_subject(subject, nail, subject.photo[0, 0])

    assert (open_finger_gaps(painted.figure, subject.label_map)[nail] == Region.SKIN).all()


def test_highlight_on_the_palm_in_the_colour_of_the_backdrop_is_not_a_gap(subject):
    centre = subject.figure.landmarks.hands[0][[0, 2, 5]].mean(axis=0)
    highlight = draw_stroke(centre, 4, CANVAS.shape) & (subject.label_map == Region.SKIN)
    painted = paint_subject(subject, highlight, subject.photo[0, 0])

    assert (open_finger_gaps(painted.figure, subject.label_map)[highlight] == Region.SKIN).all()


def test_hand_with_a_print_between_its_fingers_is_not_intact(subject):
    hand = subject.measurement.skin.arms[0] & select_rows(subject.measurement.shape.arms[0].joints[2, 1])

    assert not is_arm_intact(paint_subject(subject, hand & (np.arange(CANVAS.right) % 7 < 2), (60, 30, 40)), 0)


def test_shaded_arm_with_a_small_spot_of_hard_sunlight_is_not_intact(subject):
    skin = subject.measurement.skin.arms[0]
    patch = skin & draw_stroke(subject.measurement.shape.arms[0].compute_centres([0.7]), 8, CANVAS.shape)

    assert not is_arm_intact(paint_subject(paint_subject(subject, skin, (70, 45, 35)), patch, (250, 215, 180)), 0)
