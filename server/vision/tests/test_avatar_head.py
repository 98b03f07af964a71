from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.cloth_outline import select_rows
from vision.avatar.drawing import draw_stroke
from vision.avatar.hair_edge import solve_hair_edge
from vision.avatar.hair_opacity import solve_opacity
from vision.avatar.hair_repair import select_cloth_in_hair
from vision.avatar.hair_strands import fray_hair
from vision.avatar.head import build_head
from vision.avatar.head_mask import select_backdrop_patches, select_head
from vision.avatar.landmarks import Joint
from vision.avatar.long_hair import select_moved_strands
from vision.avatar.regions import Region
from vision.avatar.silhouette import find_silhouette
from vision.layer import CANVAS, Box, Layer
from vision.raster import dilate_mask, erode_mask
from vision.tests.sample_subjects import get_pixel, load_subject, paint_subject, relabel_subject


@pytest.fixture
def long_haired():
    return load_subject("figure_1")


@pytest.fixture
def short_haired():
    return load_subject("figure_2")


def relabel_pixels(subject, mask, region):
    return relabel_subject(subject, np.where(mask, region, subject.label_map).astype(np.uint8))


def test_opacity_of_a_mixed_column_is_its_share_of_the_hair_colour():
    expected = np.tile(np.float32([1] * 8 + [0.7, 0.2] + [0] * 8), (20, 1))
    photo = np.float32([0.1, 0.3, 0.1]) + expected[..., None] * np.float32([0.7, 0.3, 0.2])
    is_free = np.tile((np.arange(18) > 4) & (np.arange(18) < 13), (20, 1))

    opacity = solve_opacity(photo, expected.round(), 1e-3, is_free)

    assert opacity[10, 8:10] == pytest.approx([0.7, 0.2], abs=0.02)


def test_dark_backdrop_inside_the_outline_of_fair_hair_is_removed():
    photo, hair = np.full((60, 60, 3), 0.05, np.float32), np.tile(np.arange(60) < 34, (60, 1))
    photo[:, :30] = (0.8, 0.65, 0.45)
    cutout = Layer.from_colour(photo, hair.astype(np.float32), Box(0, 0, 60, 60))

    assert solve_hair_edge(cutout, photo, hair, ~hair).alpha[30, [28, 32]] == pytest.approx([1, 0], abs=0.02)


def test_black_hair_on_a_plain_black_top_is_not_taken_for_cloth(long_haired):
    hair = long_haired.label_map == Region.HAIR
    is_sheen = hair & (np.arange(CANVAS.right) % 8 < 6) & select_rows(bottom=long_haired.measurement.shape.chin[1])
    painted = paint_subject(long_haired, hair | (long_haired.label_map == Region.UPPER), (18, 18, 18))

    assert not select_cloth_in_hair(paint_subject(painted, is_sheen, (60, 55, 50))).any()


def test_frayed_hair_keeps_its_length():
    alpha = np.zeros((120, 80), np.float32)
    alpha[10:70, 15:65] = 1

    frayed = fray_hair(Layer.from_colour(np.full(3, 0.2), alpha, Box(0, 0, 80, 120)), np.ones_like(alpha))

    assert frayed.alpha[40:, 25:55].sum(axis=0).mean() == pytest.approx(30, abs=4)


def test_shadow_under_a_bare_chin_is_not_drawn_over_new_clothes(long_haired):
    centre = long_haired.measurement.shape.chin + np.array([0, 6])
    shadow = draw_stroke(centre, 7, CANVAS.shape) & ~long_haired.figure.face

    front = build_head(relabel_pixels(paint_subject(long_haired, shadow, (15, 10, 10)), shadow, Region.HAIR)).front

    assert get_pixel(front.crop_to(CANVAS).alpha, centre) < 0.1


@pytest.mark.parametrize(("backdrop_colour", "expected"), [((12, 12, 12), True), ((235, 235, 235), False)])
def test_hair_apart_from_the_scalp_is_backdrop_only_if_it_has_that_colour(short_haired, backdrop_colour, expected):
    neck, silhouette = short_haired.measurement.neck, short_haired.figure.silhouette
    centre = neck.centre + np.array([neck.radius + 6, -4])
    patch = draw_stroke(centre, 8, CANVAS.shape) & ~silhouette
    painted = paint_subject(paint_subject(short_haired, ~silhouette, backdrop_colour), patch, (12, 12, 12))

    assert get_pixel(select_backdrop_patches(relabel_pixels(painted, patch, Region.HAIR)), centre) == expected


def test_far_cheek_of_a_turned_head_outside_the_face_mesh_belongs_to_the_head(short_haired):
    figure, chin = short_haired.figure, short_haired.measurement.shape.chin
    cheek = dilate_mask(figure.face, 7) & ~figure.face & select_rows(chin[1] - 22, chin[1] - 8)
    cheek &= np.arange(CANVAS.right) > chin[0]
    subject = relabel_pixels(short_haired, cheek, Region.SKIN)
    points = figure.landmarks.points.copy()
    points[list(Joint.EAR.value), 0] -= 0.4 * figure.landmarks.face_width
    turned = replace(subject, figure=replace(subject.figure, landmarks=replace(figure.landmarks, points=points)))

    assert select_head(turned, np.zeros_like(cheek))[cheek].all()


def test_white_hair_is_kept_against_a_white_backdrop(long_haired):
    figure = long_haired.figure
    crown = figure.silhouette & select_rows(bottom=figure.landmarks.face_outline[0, 1] - 5)
    painted = paint_subject(long_haired, ~figure.silhouette | crown, (240, 240, 240))

    silhouette = find_silhouette(painted.figure.lab_image, np.float32(0.8) * figure.silhouette, figure.landmarks)

    assert silhouette[crown & erode_mask(figure.silhouette, 5)].all()


def test_ponytail_beside_the_throat_stays_in_front_of_new_clothes(long_haired):
    neck, notch = long_haired.measurement.neck, long_haired.measurement.shape.sternal_notch
    offsets = neck.compute_offsets(CANVAS)
    ponytail = (offsets > 0.1) & (offsets < 1.5) & select_rows(neck.centre[1] + 18, notch[1] + 50)
    label_map = np.where(ponytail, Region.HAIR, long_haired.label_map).astype(np.uint8)

    front = build_head(replace(paint_subject(long_haired, ponytail, (90, 50, 30)), label_map=label_map)).front

    assert get_pixel(front.crop_to(CANVAS).alpha, notch + np.array([0.6 * neck.radius, 0])) > 0.9


def test_hair_behind_a_high_collar_narrows_towards_the_neck(long_haired):
    chin_y = round(long_haired.measurement.shape.chin[1])
    is_hidden = (long_haired.label_map == Region.HAIR) & select_rows(chin_y)
    label_map = np.where(is_hidden, Region.UPPER, long_haired.label_map).astype(np.uint8)

    alpha = build_head(replace(long_haired, label_map=label_map)).back_hair.crop_to(CANVAS).alpha

    upper_width, lower_width = (np.ptp(np.flatnonzero(alpha[chin_y + depth] > 0.5)) for depth in (6, 22))
    assert upper_width - lower_width > 6


def test_skin_of_the_neck_is_kept_beside_hair_that_moves_behind_it(long_haired):
    neck = long_haired.measurement.neck
    lock = draw_stroke(neck.centre + np.array([(neck.radius, 15), (neck.radius, 25)]), 5, CANVAS.shape)
    subject = replace(long_haired, label_map=np.where(lock, Region.HAIR, Region.SKIN))

    strands = select_moved_strands(subject, Layer.create_empty(), np.ones(CANVAS.shape), CANVAS)

    assert not get_pixel(strands, neck.centre + np.array([neck.radius - 15, 18]))


@pytest.mark.parametrize(("colour", "expected"), [((30, 26, 24), True), ((90, 25, 15), False)], ids=["beard", "shadow"])
def test_dark_skin_under_the_chin_belongs_to_the_head_unless_it_is_red(short_haired, colour, expected):
    figure = short_haired.figure
    jaw = dilate_mask(figure.face, 9) & select_rows(figure.landmarks.get_centre(Joint.MOUTH)[1])
    subject = relabel_pixels(paint_subject(short_haired, jaw, colour), jaw & ~figure.face, Region.SKIN)

    head = select_head(subject, np.zeros(CANVAS.shape, bool))

    assert get_pixel(head, figure.landmarks.chin + np.array([0, 5])) == expected
