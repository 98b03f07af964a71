from dataclasses import replace

import numpy as np
import pytest

from training.limbs.train_feet import TEXTURE_BOX, average_feet
from vision.avatar.boot_shaft import add_boot_shaft
from vision.avatar.foot_layers import FootCutout, cut_out_foot
from vision.avatar.foot_model import FootKind
from vision.avatar.foot_substitution import are_feet_alike, create_model_foot, is_matching_pair, select_movable_foot
from vision.avatar.regions import Region
from vision.avatar.skin_tone import AVERAGE_SHADING_RESPONSE, SkinTone, convert_to_log
from vision.body.shape import Foot
from vision.garment.cutout import compute_mean_colour
from vision.layer import CANVAS, Box, Layer
from vision.raster import resize_image
from vision.tests.sample_subjects import load_subject, paint_subject

SKIN = np.array([170, 120, 90])
TONE = SkinTone(convert_to_log(SKIN / 255), AVERAGE_SHADING_RESPONSE, side_light=0, contrast=1, grain=0.02)


def list_model_foot_colours(left_colour, right_colour, has_bare_ankle=False, ankle_y=915):
    """Return the opaque sRGB pixels of the model foot, for a photo whose feet have these colours."""
    subject = load_subject("figure_1")
    feet = tuple(
        replace(region, has_bare_ankle=has_bare_ankle, ankle=np.array([region.ankle[0], ankle_y]))
        for region in subject.measurement.feet
    )
    subject = replace(subject, measurement=replace(subject.measurement, feet=feet))
    subject = paint_subject(paint_subject(subject, feet[0].mask, left_colour), feet[1].mask, right_colour)
    layer = create_model_foot(subject, TONE).layer
    return 255 * layer.colour[layer.alpha > 0.9]


def test_copy_of_a_foot_that_points_ahead_is_mirrored_for_the_other_leg():
    subject = load_subject("figure_1")
    left_foot = replace(cut_out_foot(subject, 0), turnout=0.2)

    substitute = select_movable_foot(subject, [left_foot, None])

    assert np.array_equal(substitute.turn_outwards(1).layer.pixels, left_foot.layer.pixels[:, ::-1])


def test_black_shoe_loses_its_colour_cast():
    assert np.ptp(list_model_foot_colours((10, 26, 28), (10, 26, 28)), axis=1).max() < 2


def test_brown_shoe_keeps_its_colour():
    colours = list_model_foot_colours((102, 61, 36), (102, 61, 36))

    assert np.median(colours, axis=0) == pytest.approx((102, 61, 36), abs=14)


def test_toe_under_a_wide_hem_gives_the_shoe_its_colour():
    subject = load_subject("figure_1")
    left, right = subject.measurement.feet
    hidden = tuple(replace(foot, mask=np.zeros_like(foot.mask), has_bare_ankle=False) for foot in (left, right))
    subject = paint_subject(subject, left.mask | right.mask, (20, 20, 20))

    foot = create_model_foot(replace(subject, measurement=replace(subject.measurement, feet=hidden)), TONE)

    assert compute_mean_colour(foot.layer).max() < 0.2


def test_white_shoe_in_shade_becomes_a_white_trainer():
    assert np.median(list_model_foot_colours((130, 135, 150), (130, 135, 150))) > 210


def test_bare_foot_stays_bare():
    colours = list_model_foot_colours(SKIN, SKIN, has_bare_ankle=True)

    assert np.median(colours, axis=0) == pytest.approx(SKIN, abs=16)


def test_skin_coloured_toes_below_a_high_ankle_get_a_sandal():
    flat, heeled = (list_model_foot_colours(SKIN, SKIN, has_bare_ankle=True, ankle_y=row) for row in (915, 860))

    assert len(heeled) > 1.1 * len(flat)


def test_toes_that_are_partly_bare_get_a_sandal_in_the_other_colour():
    colours = list_model_foot_colours(SKIN, (20, 40, 120), has_bare_ankle=True)

    assert 0.15 < (colours[:, 2] > colours[:, 0]).mean() < 0.5


def test_averaging_keeps_a_seam_that_lies_on_different_rows():
    images = np.full((3, *TEXTURE_BOX.shape, 3), (0.5, 0.3, 0.2), np.float32)
    for image, row in zip(images, (80, 83, 77), strict=True):
        image[row - 1 : row + 2] /= 2

    texture = average_feet(images, np.array([(10, 10), (130, 10), (130, 150), (10, 150)]), FootKind.LEATHER)

    assert texture[80, 70, 0] < 0.65


def widen_foot(foot, width):
    box = replace(foot.layer.box, left=foot.layer.box.right - width)
    return replace(foot, layer=Layer(resize_image(foot.layer.pixels, box.shape), box))


def test_foot_that_is_seen_from_the_front_is_preferred():
    subject = load_subject("figure_1")
    turned = replace(widen_foot(cut_out_foot(subject, 0), 120).translate(0, 10), turnout=-1)

    assert select_movable_foot(subject, [turned, cut_out_foot(subject, 1)]).turnout > 0


def test_only_foot_is_narrowed_if_it_is_seen_from_the_side():
    subject = load_subject("figure_1")

    foot = select_movable_foot(subject, [widen_foot(cut_out_foot(subject, 0), 130), None])

    assert foot.layer.box.shape[1] < 105


@pytest.mark.parametrize(("added_height", "expected"), [(3, True), (20, False)])
def test_shoes_are_feet_alike_only_if_the_hems_hide_as_much_of_each(added_height, expected):
    shoe = replace(cut_out_foot(load_subject("figure_1"), 0), has_bare_ankle=False, added_height=0)

    assert are_feet_alike(shoe, replace(shoe, added_height=added_height)) == expected


@pytest.mark.parametrize(("colour", "is_kept"), [((0.9, 0.9, 0.9), False), ((0.8, 0.7, 0.5), True)])
def test_shoe_that_is_stretched_from_its_toe_is_kept_unless_it_is_white(colour, is_kept):
    layer = Layer.from_colour(np.array(colour), np.ones((68, 50)), Box(300, 902, 350, 970))
    shoe = FootCutout(layer, turnout=-1, has_bare_ankle=False, added_height=30)

    assert (select_movable_foot(load_subject("figure_1"), [shoe, None]) is not None) == is_kept


def test_toes_that_are_parsed_as_skin_stay_bare_below_a_hem():
    subject = load_subject("figure_1")
    feet = tuple(replace(region, has_bare_ankle=False) for region in subject.measurement.feet)
    mask = feet[0].mask | feet[1].mask
    label_map = np.where(mask, Region.SKIN, subject.label_map)
    subject = replace(subject, label_map=label_map, measurement=replace(subject.measurement, feet=feet))

    assert create_model_foot(paint_subject(subject, mask, SKIN), TONE).has_bare_ankle


def test_pink_toes_below_a_hem_stay_bare():
    colours = list_model_foot_colours((212, 171, 158), (212, 171, 158))

    assert np.median(colours, axis=0) == pytest.approx(SKIN, abs=16)


@pytest.mark.parametrize(("heel_y", "expected"), [(955, True), (915, False)])
def test_turned_foot_is_kept_only_if_its_heel_is_near_the_floor(heel_y, expected):
    shape = load_subject("figure_1").measurement.shape
    foot = Foot(np.array([80, 970]), np.array([(0, 900), (30, 900), (95, 970), (0, heel_y)]))

    assert is_matching_pair(replace(shape, feet=(replace(foot, outline=foot.outline * (0.6, 1)), foot))) == expected


def test_feet_that_are_turned_out_alike_are_a_pair():
    shape = load_subject("figure_1").measurement.shape
    foot = Foot(np.array([110, 970]), np.array([(0, 870), (30, 870), (125, 970), (0, 915)]))

    assert is_matching_pair(replace(shape, feet=(foot, foot)))


def test_boot_shaft_covers_the_shin_in_the_colour_of_the_shoe():
    leg = load_subject("figure_1").measurement.shape.legs[0]
    column, row = np.round(leg.joints[2]).astype(int)
    shoe = Layer.from_colour(np.array([0.4, 0.2, 0.1]), np.ones((70, 50)), Box(column - 25, row, column + 25, row + 70))

    boot = add_boot_shaft(shoe, leg, height=140)

    assert boot.crop_to(CANVAS).pixels[row - 50, column + 6] == pytest.approx((0.4, 0.2, 0.1, 1), abs=0.08)
