from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.analysis import AvatarAnalysis
from vision.avatar.assembly import assemble_body
from vision.avatar.cloth_outline import select_body_width, select_rows
from vision.avatar.cloth_tears import close_tears, select_side_notches
from vision.avatar.drawing import draw_stroke
from vision.avatar.extraction import extract_part
from vision.avatar.foreign_items import select_foreign_items
from vision.avatar.kept_bottom import build_kept_bottom
from vision.avatar.regions import Region
from vision.avatar.torso_outline import estimate_torso_edges
from vision.layer import CANVAS, Layer
from vision.presets import RenderOptions
from vision.raster import dilate_mask, erode_mask
from vision.render.pipeline import render_figure
from vision.tests.sample_analyses import load_garment
from vision.tests.sample_subjects import load_subject, paint_subject, relabel_subject

NAVY = (40, 55, 100)
RED = (210, 40, 30)


@pytest.fixture
def subject():
    subject = load_subject("figure_2")
    return paint_subject(subject, subject.label_map == Region.LOWER, NAVY)


def select_right_thigh(subject, inset, outset, depth):
    """Return a panel along the right side of the body, from the waist to `depth` pixels below the crotch."""
    shape = subject.measurement.shape
    offsets = np.arange(CANVAS.right) - shape.compute_edges(shape.crotch[1])[1]
    is_free = np.isin(subject.label_map, (Region.LOWER, Region.BACKGROUND))
    return (offsets > -inset) & (offsets < outset) & select_rows(shape.waist_y, shape.crotch[1] + depth) & is_free


def add_to_trousers(subject, mask, colour):
    label_map = np.where(mask, Region.LOWER, subject.label_map).astype(np.uint8)
    return relabel_subject(paint_subject(subject, mask, colour), label_map)


def render_outfit(subject, *garments):
    avatar = AvatarAnalysis(subject.photo, subject.label_map, assemble_body(subject))
    figure = render_figure(avatar, [load_garment(*garment) for garment in garments], RenderOptions())
    return figure.layer.crop_to(CANVAS)


def select_red_pixels(layer):
    return layer.pixels[..., 0] - layer.pixels[..., 1] > 0.45


def test_coat_tail_of_another_colour_is_removed_under_a_new_top(subject):
    coated = add_to_trousers(subject, select_right_thigh(subject, 45, 25, 130), RED)

    assert not select_red_pixels(render_outfit(coated, ("tshirt_white", "top"))).any()


def test_coat_tail_stays_when_only_the_shoes_are_new(subject):
    tail = select_right_thigh(subject, 45, 25, 130)

    result = render_outfit(add_to_trousers(subject, tail, RED), ("trainers_white", "shoes"))

    assert select_red_pixels(result)[erode_mask(tail, 12)].mean() > 0.9


def test_coat_tail_does_not_widen_the_hips(subject):
    shape = subject.measurement.shape

    coated = add_to_trousers(subject, select_right_thigh(subject, 20, 40, 130), RED).measurement.shape

    assert coated.compute_edges(shape.crotch[1])[1] <= shape.compute_edges(shape.crotch[1])[1] + 3


def test_side_stripe_belongs_to_the_trousers(subject):
    shape = subject.measurement.shape
    lower = subject.label_map == Region.LOWER
    stripe = lower & ~np.roll(lower, -10, axis=1) & (np.arange(CANVAS.right) > shape.legs[1].joints[2, 0])

    assert not add_to_trousers(subject, stripe, RED).measurement.foreign_items[stripe].any()


def test_panels_on_both_thighs_belong_to_the_trousers(subject):
    shape = subject.measurement.shape
    left, right = (draw_stroke(leg.compute_centres([-0.2, 0.3]), 10, CANVAS.shape) for leg in shape.legs)
    trousers = subject.label_map == Region.LOWER

    assert add_to_trousers(subject, left & trousers, RED).measurement.foreign_items.any()
    assert not add_to_trousers(subject, (left | right) & trousers, RED).measurement.foreign_items.any()


def test_tails_of_an_open_coat_that_are_parsed_as_the_top_do_not_widen_the_hips(subject):
    shape = subject.measurement.shape
    tails = select_body_width(shape, 40) & ~select_body_width(shape, -10) & (subject.label_map != Region.SKIN)
    tails &= select_rows(shape.waist_y, shape.crotch[1] + 90)

    coated = relabel_subject(subject, np.where(tails, Region.UPPER, subject.label_map).astype(np.uint8))

    widths = [np.ptp(each.compute_edges(shape.crotch[1])) for each in (shape, coated.measurement.shape)]
    assert widths[1] < 1.03 * widths[0]


def test_yoke_of_another_colour_belongs_to_the_trousers(subject):
    yoke = (subject.label_map == Region.LOWER) & select_rows(bottom=subject.measurement.shape.crotch[1] - 20)

    assert not add_to_trousers(subject, yoke, RED).measurement.foreign_items[erode_mask(yoke, 6)].any()


def test_edge_of_a_suit_jacket_is_removed_from_the_thigh(subject):
    tail = select_right_thigh(subject, 45, 18, 0)
    edge = select_right_thigh(subject, 45, 0, 4) & ~tail
    suited = paint_subject(add_to_trousers(subject, tail, NAVY), edge, (0, 0, 0))

    trousers = assemble_body(suited).clothes.lower.crop_to(CANVAS)

    assert np.median(trousers.colour[edge][:, 2]) * 255 > 0.7 * NAVY[2]


@pytest.mark.parametrize("bottoms", [[], [("jeans_black", "bottom")]], ids=["kept bottom", "new bottom"])
def test_long_kept_top_ends_inside_a_new_jacket(subject, bottoms):
    shape = subject.measurement.shape
    tunic = select_body_width(shape, 3) & select_rows(shape.waist_y, shape.crotch[1] + 60)
    label_map = np.where(tunic, Region.UPPER, subject.label_map).astype(np.uint8)
    tunic_subject = replace(paint_subject(subject, tunic, RED), label_map=label_map)

    result = render_outfit(tunic_subject, ("jacket_denim", "outerwear"), *bottoms)

    assert not (select_red_pixels(result) & select_rows(shape.crotch[1])).any()


def test_pinstripes_continue_behind_a_hand():
    stripes = np.broadcast_to(np.where(np.arange(CANVAS.right) % 6 < 3, 0.3, 0.6)[:, None], (*CANVAS.shape, 3))
    person = Layer.from_colour(stripes, np.ones(CANVAS.shape), CANVAS)
    garment, hand = np.zeros((2, *CANVAS.shape), bool)
    garment[400:700, 300:450], hand[450:530, 340:400] = True, True

    filled = extract_part(person, garment & ~hand, hand).crop_to(CANVAS)

    assert np.corrcoef(filled.colour[hand, 0], stripes[hand, 0])[0, 1] > 0.9


def test_hard_shadow_of_a_hand_is_removed(subject):
    lower = subject.label_map == Region.LOWER
    shadow = lower & dilate_mask(subject.measurement.skin.arms[1], 45)
    painted = paint_subject(paint_subject(subject, lower, (200, 200, 200)), shadow, (70, 70, 70))

    trousers = assemble_body(painted).clothes.lower.crop_to(CANVAS)

    assert np.median(trousers.colour[shadow]) * 255 > 150


def test_suit_jacket_does_not_widen_the_hips(subject):
    shape = subject.measurement.shape
    tails = select_body_width(shape, 14) & select_rows(shape.waist_y, shape.crotch[1])
    label_map = np.where(tails, Region.LOWER, subject.label_map * (subject.label_map != Region.SKIN)).astype(np.uint8)
    rows, edges = estimate_torso_edges(subject.figure, label_map, np.zeros_like(tails), ease=0, arm_girth=1)

    hip_edges = edges[np.searchsorted(rows, shape.hip_centre[1])]

    assert np.ptp(hip_edges) < np.ptp(shape.compute_edges(shape.hip_centre[1])) + 12


def test_wide_sleeves_that_merge_with_the_top_do_not_widen_the_waist(subject):
    shape = subject.measurement.shape
    rows = select_rows(shape.armpits[0, 1], shape.waist_y + 20)
    label_map = np.where(select_body_width(shape, 90) & rows, Region.UPPER, subject.label_map).astype(np.uint8)
    arms = (label_map != Region.BACKGROUND) & ~select_body_width(shape, 30)

    torso_rows, edges = estimate_torso_edges(subject.figure, label_map, arms, ease=0, arm_girth=1)

    row = round(shape.waist_y) - 30
    assert np.ptp(edges[np.searchsorted(torso_rows, row)]) < np.ptp(shape.compute_edges(row)) + 25


def test_patch_whose_colour_recurs_in_a_print_belongs_to_the_trousers(subject):
    shape = subject.measurement.shape
    patch = select_right_thigh(subject, 25, 0, 10) & select_rows(shape.hip_centre[1] - 25)
    motifs = np.any([draw_stroke(leg.joints[1], 22, CANVAS.shape) for leg in shape.legs], axis=0)

    assert add_to_trousers(subject, patch, RED).measurement.foreign_items.any()
    assert not add_to_trousers(subject, patch | motifs, RED).measurement.foreign_items.any()


def test_tear_in_the_side_of_a_skirt_is_closed(subject):
    shape = subject.measurement.shape
    knee = shape.legs[1].joints[1]
    skirt = select_body_width(shape, 80) & select_rows(shape.waist_y, knee[1] + 100)
    tear = draw_stroke(knee + np.array([(50, 0), (200, 0)]), 6, CANVAS.shape)

    closed = close_tears(skirt & ~tear, np.zeros_like(skirt), shape)

    assert closed[tear & erode_mask(skirt, 5)].all()


def test_notch_in_the_side_of_a_trouser_leg_is_filled(subject):
    shape, trousers = subject.measurement.shape, subject.label_map == Region.LOWER
    row = round(shape.crotch[1]) + 70
    notch = trousers & draw_stroke(np.array([np.flatnonzero(trousers[row])[-1], row]), 20, CANVAS.shape)

    assert select_side_notches(trousers & ~notch, shape)[notch].mean() > 0.75


def test_whole_trousers_have_no_notch(subject):
    assert not select_side_notches(subject.label_map == Region.LOWER, subject.measurement.shape).any()


def test_gap_between_trouser_legs_stays_open(subject):
    trousers = subject.label_map == Region.LOWER

    assert np.array_equal(close_tears(trousers, np.zeros_like(trousers), subject.measurement.shape), trousers)


def test_slanted_hem_of_shorts_has_no_notch(subject):
    shape, trousers = subject.measurement.shape, subject.label_map == Region.LOWER
    hem_rows = shape.crotch[1] + np.where(np.arange(CANVAS.right) < shape.crotch[0], 100, 70)

    assert not select_side_notches(trousers & (np.arange(CANVAS.bottom)[:, None] < hem_rows), shape).any()


def test_backdrop_that_bulges_from_a_thigh_is_removed_under_a_new_top(subject):
    row = round(subject.measurement.shape.crotch[1]) + 90
    column = np.flatnonzero(subject.label_map[row] == Region.LOWER)[-1]
    bulge = draw_stroke(np.array([column, row]), 18, CANVAS.shape) & ~subject.figure.silhouette

    assert not select_red_pixels(render_outfit(add_to_trousers(subject, bulge, RED), ("tshirt_white", "top"))).any()


def test_corner_of_a_flared_hem_is_not_a_foreign_item(subject):
    column, crotch_row = np.round(subject.measurement.shape.crotch).astype(int)
    hem_row = crotch_row + 110
    rows, columns = np.indices(CANVAS.shape)
    skirt = (np.abs(columns - column) < 95 + 0.3 * (rows - crotch_row)) & select_rows(crotch_row, hem_row)
    label_map = np.where(select_rows(hem_row) & (subject.label_map == Region.LOWER), Region.SKIN, subject.label_map)
    skirted = add_to_trousers(relabel_subject(subject, label_map.astype(np.uint8)), skirt, NAVY)
    side_panel = skirt & (columns > column + 108)
    panelled = paint_subject(skirted, side_panel, RED)
    arms, legs = np.zeros(CANVAS.shape, bool), (label_map == Region.SKIN) & select_rows(hem_row)

    items = select_foreign_items(panelled.figure, panelled.label_map, arms, legs)

    assert not items[side_panel].any()


def wear_shorts(subject, hem_rows):
    """Return `subject` with the trousers cut off at `hem_rows`, which is a row or one row per column."""
    legs = (subject.label_map == Region.LOWER) & (np.arange(CANVAS.bottom)[:, None] >= hem_rows)
    skin_colour = np.median(subject.photo[subject.label_map == Region.SKIN], axis=0)
    label_map = np.where(legs, Region.SKIN, subject.label_map).astype(np.uint8)
    return relabel_subject(paint_subject(subject, legs, skin_colour), label_map), legs


def test_thigh_under_a_slanted_hem_is_completed_with_skin_behind_a_hand(subject):
    shape = subject.measurement.shape
    hem_rows = shape.crotch[1] + 70 - 0.7 * np.abs(np.arange(CANVAS.right) - shape.crotch[0])
    shorts_subject, legs = wear_shorts(subject, hem_rows)
    hand = select_right_thigh(subject, 15, 30, 110) & select_rows(shape.crotch[1] - 30)

    bottom = build_kept_bottom(shorts_subject, shorts_subject.label_map == Region.LOWER, hand)

    hidden_thigh = hand & erode_mask(legs, 8)
    assert bottom.cloth.crop_to(CANVAS).alpha[hidden_thigh].mean() < 0.05
    assert bottom.legs.crop_to(CANVAS).alpha[hidden_thigh].mean() > 0.95


def test_trousers_have_no_gap_under_a_top_that_ends_below_the_crotch(subject):
    shape, trousers = subject.measurement.shape, subject.label_map == Region.LOWER
    covered = trousers & select_rows(bottom=shape.crotch[1] + 30)
    long_top = replace(subject, label_map=np.where(covered, Region.UPPER, subject.label_map).astype(np.uint8))

    cloth = build_kept_bottom(long_top, trousers & ~covered, np.zeros_like(covered)).cloth.crop_to(CANVAS)

    assert cloth.alpha[erode_mask(covered, 8) & select_rows(shape.crotch[1])].min() > 0.9
