from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.analysis import AvatarAnalysis
from vision.avatar.assembly import assemble_body
from vision.avatar.bags import select_kept_bags
from vision.avatar.cloth_outline import select_body_width, select_rows
from vision.avatar.extraction import extract_part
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


def add_item(subject, mask, region):
    label_map = np.where(mask, region, subject.label_map).astype(np.uint8)
    return relabel_subject(paint_subject(subject, mask, RED), label_map)


def render_outfit(subject, *garments):
    avatar = AvatarAnalysis(subject.photo, subject.label_map, assemble_body(subject))
    figure = render_figure(avatar, [load_garment(*garment) for garment in garments], RenderOptions())
    return figure.layer.crop_to(CANVAS)


def select_red_pixels(layer):
    return layer.pixels[..., 0] - layer.pixels[..., 1] > 0.45


def test_coat_tail_is_removed_under_a_new_top(subject):
    coated = add_item(subject, select_right_thigh(subject, 45, 25, 130), Region.UPPER)

    assert not select_red_pixels(render_outfit(coated, ("tshirt_white", "top"))).any()


def test_coat_tail_stays_when_only_the_shoes_are_new(subject):
    tail = select_right_thigh(subject, 45, 25, 130)

    result = render_outfit(add_item(subject, tail, Region.UPPER), ("trainers_white", "shoes"))

    assert select_red_pixels(result)[erode_mask(tail, 12)].mean() > 0.9


def test_coat_tail_does_not_widen_the_hips(subject):
    shape = subject.measurement.shape

    coated = add_item(subject, select_right_thigh(subject, 20, 40, 130), Region.UPPER).measurement.shape

    assert coated.compute_edges(shape.crotch[1])[1] <= shape.compute_edges(shape.crotch[1])[1] + 3


def test_tails_of_an_open_coat_that_are_parsed_as_the_top_do_not_widen_the_hips(subject):
    shape = subject.measurement.shape
    tails = select_body_width(shape, 40) & ~select_body_width(shape, -10) & (subject.label_map != Region.SKIN)
    tails &= select_rows(shape.waist_y, shape.crotch[1] + 90)

    coated = relabel_subject(subject, np.where(tails, Region.UPPER, subject.label_map).astype(np.uint8))

    widths = [np.ptp(each.compute_edges(shape.crotch[1])) for each in (shape, coated.measurement.shape)]
    assert widths[1] < 1.03 * widths[0]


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


def test_bag_that_is_parsed_as_the_bottom_is_cut_from_the_hip(subject):
    bag = select_right_thigh(subject, 0, 50, 40) & select_rows(subject.measurement.shape.hip_centre[1])
    label_map = np.where(bag, Region.LOWER, subject.label_map)

    cloth = build_kept_bottom(subject, label_map == Region.LOWER, np.zeros_like(bag)).cloth.crop_to(CANVAS)

    assert not cloth.alpha[bag & ~select_body_width(subject.measurement.shape, 25)].any()


def test_skirt_over_tights_keeps_its_width(subject):
    shape = subject.measurement.shape
    skirt = select_body_width(shape, 30) & select_rows(shape.hip_centre[1], shape.crotch[1] + 60)
    skirted = add_item(subject, skirt, Region.LOWER)
    skirted = replace(skirted, measurement=subject.measurement)

    cloth = build_kept_bottom(skirted, skirted.label_map == Region.LOWER, np.zeros_like(skirt)).cloth.crop_to(CANVAS)

    assert cloth.alpha[erode_mask(skirt, 12)].min() > 0.9


def select_bag(subject, top):
    """Return a bag on the right thigh that starts `top` pixels below the hips."""
    return select_right_thigh(subject, 30, 50, 120) & select_rows(subject.measurement.shape.hip_centre[1] + top)


@pytest.mark.parametrize(
    ("garment", "top", "expected_share"),
    [
        (("trainers_white", "shoes"), 80, 1),
        (("jeans_black", "bottom"), -30, 1),
        (("jeans_black", "bottom"), 80, 0),
        (("tshirt_white", "top"), -30, 0),
    ],
)
def test_bag_stays_whole_or_is_removed_whole(subject, garment, top, expected_share):
    bag = select_bag(subject, top)

    result = render_outfit(add_item(subject, bag, Region.BAG), garment)

    assert select_red_pixels(result)[erode_mask(bag, 4)].mean() == pytest.approx(expected_share, abs=0.02)


def test_bag_on_a_long_coat_stays_over_a_new_bottom(subject):
    shape, bag = subject.measurement.shape, select_bag(subject, 80)
    coat = select_body_width(shape, 10) & select_rows(shape.waist_y, shape.crotch[1] + 150)

    kept_bags = select_kept_bags(add_item(add_item(subject, coat, Region.UPPER), bag, Region.BAG))

    assert kept_bags[bag].all()


@pytest.mark.parametrize("hem_depth", [30, 400], ids=["shorts", "trousers"])
def test_thigh_is_completed_behind_a_removed_bag(subject, hem_depth):
    shape = subject.measurement.shape
    dressed, _ = wear_shorts(subject, shape.crotch[1] + hem_depth)
    bag = select_bag(subject, 80)

    result = render_outfit(add_item(dressed, bag, Region.BAG), ("tshirt_white", "top"))

    assert result.alpha[bag & select_body_width(shape, -15)].min() > 0.9


def test_part_of_a_low_bag_that_is_parsed_as_the_top_does_not_keep_the_bag(subject):
    bag = select_bag(subject, 80)
    corner = bag & select_rows(subject.measurement.shape.crotch[1] + 110)

    assert not select_kept_bags(add_item(add_item(subject, bag, Region.BAG), corner, Region.UPPER)).any()


def test_corner_of_shorts_is_completed_behind_a_removed_bag(subject):
    shape = subject.measurement.shape
    hem_y = shape.crotch[1] + 100
    dressed, _ = wear_shorts(subject, hem_y)
    bag = select_right_thigh(subject, 50, 50, 160) & select_rows(shape.crotch[1])
    corner = bag & select_body_width(shape, -10) & select_rows(hem_y - 25, hem_y - 10)

    lower = assemble_body(add_item(dressed, bag, Region.BAG)).clothes.lower

    assert lower.crop_to(CANVAS).alpha[corner].min() > 0.9


def test_ankle_strap_that_is_parsed_as_the_bottom_belongs_to_the_legs(subject):
    shape = subject.measurement.shape
    dressed, legs = wear_shorts(subject, shape.crotch[1] + 60)
    strap_y = shape.legs[0].compute_centres(0.88)[1]
    strap = legs & select_rows(strap_y, strap_y + 10)

    unmoved = assemble_body(add_item(dressed, strap, Region.LOWER)).clothes.unmoved

    assert unmoved.legs.crop_to(CANVAS).alpha[erode_mask(strap, 4)].min() > 0.9
    assert not unmoved.whole.crop_to(CANVAS).alpha[strap].any()
