from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.cloth_outline import select_rows
from vision.avatar.drawing import draw_stroke
from vision.avatar.hair_matte import remove_backdrop_rim, remove_spill
from vision.avatar.hair_outline import round_hair_outline
from vision.avatar.hair_repair import select_cloth_in_hair
from vision.avatar.hair_strands import fray_hair
from vision.avatar.head import build_head
from vision.avatar.regions import Region
from vision.avatar.silhouette import find_silhouette
from vision.layer import CANVAS, Box, Layer
from vision.raster import dilate_mask, erode_mask
from vision.tests.sample_subjects import load_framed_person, load_subject, paint_subject, relabel_subject


@pytest.fixture
def subject():
    return load_subject("figure_1")


def select_hair(subject, top=0, bottom=CANVAS.bottom):
    return erode_mask(subject.label_map == Region.HAIR, 4) & select_rows(top, bottom)


def measure_chest_hair_opacity(subject):
    on_chest = select_hair(subject, top=subject.measurement.shape.sternal_notch[1] + 10)
    return build_head(subject).front.crop_to(CANVAS).alpha[on_chest].mean()


def paint_top_like_hair(subject):
    hair_colour = np.median(subject.photo[select_hair(subject)], axis=0)
    return paint_subject(subject, subject.label_map == Region.UPPER, hair_colour)


def test_long_hair_on_a_contrasting_top_stays_in_front_of_new_clothes(subject):
    assert measure_chest_hair_opacity(subject) > 0.95


def test_long_hair_on_a_top_of_its_own_colour_goes_behind_new_clothes(subject):
    assert measure_chest_hair_opacity(paint_top_like_hair(subject)) == pytest.approx(0, abs=0.001)


def test_strand_on_the_neck_goes_behind_with_the_rest_of_the_hair(subject):
    neck, shape = subject.measurement.neck, subject.measurement.shape
    strand_x = neck.centre[0] - 0.75 * neck.radius
    strand = subject.figure.select_stroke(np.array([(strand_x, shape.chin[1]), (strand_x, shape.chin[1] + 30)]), 0.03)
    painted = paint_subject(subject, strand, np.median(subject.photo[select_hair(subject)], axis=0))
    label_map = np.where(strand, Region.HAIR, subject.label_map).astype(np.uint8)
    label_map[(label_map == Region.HAIR) & select_rows(shape.chin[1] + 30)] = Region.UPPER

    front = build_head(replace(painted, label_map=label_map)).front.crop_to(CANVAS)

    assert front.alpha[strand & select_rows(shape.chin[1] + 12)].max() < 0.1


def test_headscarf_on_a_top_of_its_own_colour_stays_in_front_of_new_clothes():
    assert measure_chest_hair_opacity(paint_top_like_hair(load_subject("figure_4"))) > 0.95


def test_hair_continues_where_a_high_collar_hid_it(subject):
    chin_y = subject.measurement.shape.chin[1]
    label_map = subject.label_map.copy()
    label_map[(label_map == Region.HAIR) & select_rows(chin_y)] = Region.UPPER

    back_hair = build_head(replace(subject, label_map=label_map)).back_hair.crop_to(CANVAS)

    assert back_hair.alpha[select_hair(subject, chin_y + 8, chin_y + 18)].mean() > 0.7


def test_black_crown_is_kept_against_a_black_backdrop(subject):
    framed = load_framed_person("figure_1")
    above_forehead = select_rows(bottom=framed.landmarks.face_outline[0, 1] - 15)
    painted = paint_subject(subject, ~subject.figure.silhouette | above_forehead, (15, 15, 15))

    silhouette = find_silhouette(painted.figure.lab_image, framed.coarse_mask, framed.landmarks)

    assert silhouette[select_hair(subject) & above_forehead].mean() > 0.95


def test_notch_in_the_outline_of_the_hair_is_closed(subject):
    alpha = np.zeros((60, 60), np.float32)
    alpha[20:] = 1
    alpha[20:35, 28:32] = 0
    hair = Layer.from_colour(np.full(3, 0.1), alpha, Box(0, 0, 60, 60))

    rounded = round_hair_outline(hair, np.zeros((60, 60), bool), subject.figure.landmarks)

    assert rounded.alpha[30, 30] == 1


@pytest.mark.parametrize(
    ("strand_colour", "is_kept"), [((200, 160, 120), False), ((90, 60, 30), True)], ids=["bare shoulder", "fair hair"]
)
def test_skin_colour_above_the_shoulder_is_kept_only_if_it_has_strands(subject, strand_colour, is_kept):
    shape, neck = subject.measurement.shape, subject.measurement.neck
    patch_x = neck.centre[0] + 1.7 * neck.radius
    centre = np.array([patch_x, shape.compute_shoulder_rows(patch_x) - 20])
    patch = draw_stroke(centre, 9, CANVAS.shape)
    painted = paint_subject(subject, dilate_mask(patch, 6), (200, 160, 120))
    painted = paint_subject(painted, patch & (np.arange(CANVAS.right) % 4 < 2), strand_colour)
    to_neck = draw_stroke(np.array([centre, (neck.centre[0], centre[1])]), 1, CANVAS.shape)
    label_map = np.where(patch | to_neck, Region.SKIN, subject.label_map).astype(np.uint8)

    back_hair = build_head(replace(painted, label_map=label_map)).back_hair.crop_to(CANVAS)

    difference = np.abs(255 * back_hair.pixels[..., :3] - painted.photo)[erode_mask(patch, 4)].mean()
    assert (difference < 3) == is_kept


def test_hair_under_a_wide_brim_continues_where_a_high_collar_hid_it(subject):
    chin_x, chin_y = subject.measurement.shape.chin
    brim = draw_stroke(np.array([(chin_x - 130, chin_y - 80), (chin_x + 130, chin_y - 80)]), 10, CANVAS.shape)
    brim &= ~subject.figure.silhouette
    label_map = np.where(brim, Region.HAIR, subject.label_map).astype(np.uint8)
    label_map[(label_map == Region.HAIR) & select_rows(chin_y)] = Region.UPPER
    painted = paint_subject(subject, brim, np.median(subject.photo[select_hair(subject)], axis=0))

    back_hair = build_head(relabel_subject(painted, label_map)).back_hair.crop_to(CANVAS)

    assert back_hair.alpha[select_hair(subject, chin_y + 8, chin_y + 18)].mean() > 0.7


def test_brim_that_rests_on_the_collar_is_not_stretched_like_hair(subject):
    chin_x, chin_y = subject.measurement.shape.chin
    hair = subject.label_map == Region.HAIR
    brim = hair & (np.arange(CANVAS.right) > chin_x + 42) & select_rows(chin_y - 40, chin_y)
    label_map = np.where(hair & select_rows(chin_y), Region.UPPER, subject.label_map).astype(np.uint8)

    back_hair = build_head(replace(paint_subject(subject, brim, (60, 230, 60)), label_map=label_map)).back_hair

    red, green = np.moveaxis(back_hair.crop_to(CANVAS).pixels[round(chin_y) + 4 :, :, :2], -1, 0)
    assert (green - red).max() < 0.2


def test_edge_of_a_brim_that_was_parsed_as_skin_stays_with_the_head(subject):
    chin_x, chin_y = subject.measurement.shape.chin
    edge = (subject.label_map == Region.HAIR) & (np.arange(CANVAS.right) > chin_x + 48)
    edge &= select_rows(chin_y - 20, chin_y - 2)
    label_map = np.where(edge, Region.SKIN, subject.label_map).astype(np.uint8)

    front = build_head(replace(subject, label_map=label_map)).front.crop_to(CANVAS)

    assert front.alpha[erode_mask(edge, 3)].mean() > 0.9


def test_blunt_end_of_hair_gets_strands_of_different_lengths():
    alpha = np.zeros((120, 80), np.float32)
    alpha[10:70, 15:65] = 1
    hair = Layer.from_colour(np.full(3, 0.2), alpha, Box(0, 0, 80, 120))

    frayed = fray_hair(hair, np.ones_like(alpha))

    assert np.ptp((frayed.alpha[:, 20:60] > 0.4).sum(axis=0)) > 5


def test_beard_gets_no_loose_strands():
    subject = load_subject("figure_2")
    chin = subject.measurement.shape.chin
    beard = draw_stroke(chin, 16, CANVAS.shape)
    label_map = np.where(beard & ~subject.figure.face, Region.HAIR, subject.label_map).astype(np.uint8)

    front = build_head(replace(paint_subject(subject, beard, (30, 25, 20)), label_map=label_map)).front

    assert front.box.bottom == pytest.approx(chin[1] + 17, abs=3)


def test_top_that_shows_between_locks_is_not_kept_as_hair(subject):
    notch_y = subject.measurement.shape.sternal_notch[1]
    patch = select_hair(subject, notch_y + 20, notch_y + 26)
    painted = paint_subject(subject, patch | (subject.label_map == Region.UPPER), (240, 90, 30))

    assert select_cloth_in_hair(painted)[patch].mean() > 0.9


def test_gap_between_hair_and_neck_is_filled_with_hair(subject):
    neck = subject.measurement.neck
    offsets = neck.compute_offsets(CANVAS)
    gap = (offsets > 1) & (offsets < 1.4) & select_rows(neck.centre[1] - 5, neck.centre[1] + 15)
    label_map = np.where(gap, Region.UPPER, subject.label_map).astype(np.uint8)

    back_hair = build_head(replace(subject, label_map=label_map)).back_hair.crop_to(CANVAS)

    assert back_hair.alpha[gap].mean() > 0.9


def test_white_backdrop_inside_the_outline_of_the_face_is_removed():
    photo, backdrop = np.ones((60, 60, 3), np.float32), np.zeros((60, 60), bool)
    photo[:, :36], backdrop[:, 40:] = (0.8, 0.6, 0.5), True
    head = Layer.from_colour(photo, (~backdrop).astype(np.float32), Box(0, 0, 60, 60))

    assert remove_backdrop_rim(head, photo, backdrop).alpha[30, [32, 38]].tolist() == [1, 0]


def test_sky_between_brown_locks_loses_its_blue():
    sky, colours = np.full((40, 40, 3), (0.2, 0.45, 0.6)), np.full((40, 40, 3), (0.25, 0.17, 0.12))
    colours[:, 20] = sky[:, 20]
    head = Layer.from_colour(colours, np.ones((40, 40)), Box(0, 0, 40, 40))

    assert remove_spill(head, sky, np.ones((40, 40), bool)).colour[20, 20] == pytest.approx((0.2, 0.23, 0.23), abs=0.01)


def measure_throat_opacity(subject, top_colour):
    """Return the head's opacity on the throat, where beige cloth continues a beige crown but is parsed as the top."""
    shape = subject.measurement.shape
    covering = np.isin(subject.label_map, (Region.HAIR, Region.UPPER))
    label_map = np.where(covering & select_rows(shape.chin[1]), Region.UPPER, subject.label_map).astype(np.uint8)
    painted = paint_subject(subject, covering, top_colour)
    painted = paint_subject(painted, covering & select_rows(bottom=shape.sternal_notch[1]), (200, 175, 140))
    front = build_head(replace(painted, label_map=label_map)).front.crop_to(CANVAS)
    return front.alpha[round(shape.chin[1]) + 14, round(shape.chin[0])]


def test_headscarf_parsed_as_the_top_still_covers_the_throat():
    assert measure_throat_opacity(load_subject("figure_4"), top_colour=(120, 40, 20)) > 0.95


def test_turtleneck_in_the_colour_of_the_hair_is_not_a_headscarf():
    assert measure_throat_opacity(load_subject("figure_4"), top_colour=(200, 175, 140)) < 0.05
