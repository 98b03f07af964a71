from dataclasses import replace

import numpy as np
import pytest

from benchmarks.tryon_quality.metrics import expand_material_map
from vision.avatar.analysis import AvatarAnalysis
from vision.avatar.assembly import assemble_body
from vision.avatar.cloth_outline import select_body_width, select_rows
from vision.avatar.drawing import draw_stroke
from vision.avatar.feet import FootRegion
from vision.avatar.leg_fitting import fit_legs
from vision.avatar.regions import Region
from vision.avatar.unmoved_clothes import build_unmoved_clothes
from vision.layer import CANVAS, Box, Layer, composite_layers
from vision.presets import Pose, RenderOptions
from vision.raster import erode_mask
from vision.render.body_selection import select_body
from vision.render.clipping import keep_rows_above
from vision.render.figure import Material
from vision.render.outfit import create_outfit
from vision.render.pipeline import render_figure
from vision.tests.sample_analyses import load_avatar, load_garment
from vision.tests.sample_subjects import get_pixel, load_subject, relabel_subject

SHOES = ("trainers_white", "shoes")
JEANS = ("jeans_black", "bottom")


def measure_difference(avatar, garment, mask):
    figure = render_figure(avatar, [load_garment(*garment)], RenderOptions())
    return np.abs(255 * figure.layer.crop_to(CANVAS).pixels[..., :3] - avatar.framed_photo)[mask].max()


def bare_trunk(top_y, bottom_y):
    subject = load_subject("figure_1")
    skin = select_body_width(subject.measurement.shape) & select_rows(top_y, bottom_y)
    return relabel_subject(subject, np.where(skin, Region.SKIN, subject.label_map).astype(np.uint8))


def test_new_shoes_leave_the_photo_unchanged_above_the_knees():
    avatar = load_avatar("figure_1")
    shape = avatar.body.shape
    body = erode_mask(avatar.label_map, 4) & select_rows(shape.armpits[0, 1], shape.legs[0].joints[1, 1])

    assert measure_difference(avatar, SHOES, body) < 2


def test_new_bottom_leaves_the_photo_unchanged_above_the_waist():
    avatar = load_avatar("figure_1")
    shape = avatar.body.shape
    chest = erode_mask(avatar.label_map, 4) & select_rows(shape.armpits[0, 1], shape.waist_y - 30)

    assert measure_difference(avatar, JEANS, chest) < 2


def test_photographed_midriff_gets_no_base_garment_with_new_shoes():
    waist_y = load_subject("figure_1").measurement.shape.waist_y
    subject = bare_trunk(waist_y - 25, waist_y + 10)
    avatar = AvatarAnalysis(subject.photo, subject.label_map, assemble_body(subject))

    assert Material.BASE_GARMENT not in render_figure(avatar, [load_garment(*SHOES)], RenderOptions()).material_map


def test_arms_keep_the_photographed_pose_over_a_new_bottom_even_if_a_hand_is_in_a_pocket():
    body = load_avatar("figure_1").body
    arms = tuple(replace(arm, depends_on_lower=True) for arm in body.photographed_arms)

    selected = select_body(replace(body, photographed_arms=arms), create_outfit([load_garment(*JEANS)]), Pose.STANDING)

    assert selected.photographed_arms[0].layer is body.clothes.unmoved.arms


def test_sleeve_in_front_of_the_top_is_in_both_layers():
    subject = load_subject("figure_1")
    shape = subject.measurement.shape
    point = subject.figure.landmarks.get_arm(0)[2]
    coat = draw_stroke(np.array([point, (shape.hip_centre[0], point[1])]), 70, CANVAS.shape)
    label_map = np.where(coat, np.uint8(Region.UPPER), subject.label_map)

    unmoved = build_unmoved_clothes(relabel_subject(subject, label_map))

    assert get_pixel(unmoved.top.crop_to(CANVAS).alpha, point) > 0.99
    assert get_pixel(unmoved.arms.crop_to(CANVAS).alpha, point) > 0.99


def test_buckle_that_is_parsed_as_skin_goes_with_the_old_bottom():
    subject = load_subject("figure_1")
    column = round(subject.measurement.shape.hip_centre[0])
    row = np.flatnonzero(subject.label_map[:, column] == Region.LOWER)[0]
    label_map = subject.label_map.copy()
    label_map[row : row + 14, column - 20 : column + 20] = Region.SKIN

    top = build_unmoved_clothes(relabel_subject(subject, label_map)).top

    assert top.crop_to(CANVAS).alpha[row + 8, column] == 0


def test_tail_continues_the_stripes_of_a_top_above_a_high_waistband():
    subject = load_subject("figure_1")
    shape = subject.measurement.shape
    row, column = round(shape.waist_y) - 20, round(shape.hip_centre[0])
    is_stripe = np.broadcast_to(np.arange(CANVAS.right) // 20 == column // 20, CANVAS.shape)
    person = Layer.from_colour(np.dstack([is_stripe] * 3).astype(np.float32), subject.person.alpha, CANVAS)
    is_bottom = (subject.label_map == Region.UPPER) & select_rows(row)
    label_map = np.where(is_bottom, np.uint8(Region.LOWER), subject.label_map)

    tail = build_unmoved_clothes(replace(subject, person=person, label_map=label_map)).tail.crop_to(CANVAS)

    assert tail.colour[row + 25, [column, column + 25], 0] == pytest.approx([1, 0], abs=0.05)


def test_photo_with_skin_at_the_bust_is_not_kept_unretouched():
    armpit_y = load_subject("figure_1").measurement.shape.armpits[0, 1]

    assert build_unmoved_clothes(bare_trunk(armpit_y + 25, armpit_y + 50)) is None


def test_bare_leg_does_not_show_beside_kept_trousers():
    avatar = load_avatar("figure_1")
    left, right = avatar.body.shape.legs
    shape = replace(avatar.body.shape, legs=(replace(left, joints=left.joints + np.outer([0, 1, 0], (-60, 0))), right))
    body = replace(avatar.body, shape=shape)

    figure = render_figure(replace(avatar, body=body), [load_garment(*SHOES)], RenderOptions())

    assert Material.BARE_SKIN not in expand_material_map(figure)[: round(left.joints[2, 1]) - 60]


def test_ankle_lies_inside_the_cuff_of_the_trousers():
    subject = load_subject("figure_1")
    shape, no_skin = subject.measurement.shape, np.zeros(CANVAS.shape, bool)
    feet = tuple(
        FootRegion(each.mask, each.ankle, each.foot, cuff=each.ankle[0] + np.array([10, 34]))
        for each in subject.measurement.feet
    )

    leg, _ = fit_legs(subject.figure, (no_skin, no_skin), feet, shape.compute_edges(shape.hip_centre[1]), 260)

    assert leg.compute_centres(1)[0] - feet[0].ankle[0] == pytest.approx(22, abs=1)


def test_watch_that_is_parsed_as_the_bottom_stays_on_the_arm():
    subject = load_subject("figure_1")
    column, row = np.round(subject.figure.landmarks.get_arm(0)[2]).astype(int)
    label_map = subject.label_map.copy()
    label_map[row - 10 : row, column - 10 : column + 10] = Region.LOWER

    unmoved = build_unmoved_clothes(relabel_subject(subject, label_map))

    assert unmoved.arms.crop_to(CANVAS).alpha[row - 5, column] > 0.99


def test_bag_that_is_parsed_as_the_top_does_not_float_beside_a_new_bottom():
    subject = load_subject("figure_1")
    label_map = subject.label_map.copy()
    label_map[680:720, 200:240] = Region.UPPER

    assert build_unmoved_clothes(relabel_subject(subject, label_map)).top.box.bottom < 680


def test_shin_that_is_wider_than_the_modelled_leg_has_no_translucent_fringe():
    avatar = load_avatar("figure_1")
    column, row = np.round(avatar.body.shape.legs[0].joints[2]).astype(int)
    box = Box(column - 40, row - 200, column + 40, row)
    unmoved = avatar.body.clothes.unmoved
    shin = Layer.from_colour(np.array([0.8, 0.6, 0.5]), np.ones(box.shape), box)
    unmoved = replace(unmoved, whole=keep_rows_above(unmoved.whole, box.top), legs=shin)
    body = replace(avatar.body, clothes=replace(avatar.body.clothes, unmoved=unmoved))

    figure = render_figure(replace(avatar, body=body), [load_garment(*SHOES)], RenderOptions())

    alpha = figure.layer.crop_to(replace(box, bottom=row - 40)).alpha
    assert ((alpha > 0.1) & (alpha < 0.9)).sum(axis=1).max() <= 6


def test_ankle_does_not_show_beside_a_narrow_kept_hem():
    avatar = load_avatar("figure_1")
    column, row = np.round(avatar.body.shape.legs[0].joints[2]).astype(int)
    box = Box(column - 8, row - 100, column + 8, row - 30)
    unmoved = avatar.body.clothes.unmoved
    cuff = Layer.from_colour(np.zeros(3), np.ones(box.shape), box)
    whole = composite_layers([keep_rows_above(unmoved.whole, box.top), cuff])
    unmoved = replace(unmoved, whole=whole, legs=Layer.create_empty())
    body = replace(avatar.body, clothes=replace(avatar.body.clothes, unmoved=unmoved))

    figure = render_figure(replace(avatar, body=body), [load_garment(*SHOES)], RenderOptions())

    assert Material.BARE_SKIN not in expand_material_map(figure)[box.top : box.bottom - 6, column - 30 : column + 30]
