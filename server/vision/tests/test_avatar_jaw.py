from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.assembly import assemble_body
from vision.avatar.cloth_outline import select_rows
from vision.avatar.drawing import draw_stroke
from vision.avatar.head import build_head
from vision.avatar.head_mask import select_backdrop_patches, select_head
from vision.avatar.landmarks import Joint
from vision.avatar.neck_labels import select_collar_shadows
from vision.avatar.regions import Region
from vision.layer import CANVAS
from vision.raster import dilate_mask, erode_mask
from vision.tests.sample_subjects import get_pixel, load_subject, paint_subject

DARK_COLOUR = (20, 18, 16)


@pytest.fixture
def subject():
    return load_subject("figure_2")


def set_label(subject, mask, region):
    """Return `subject` with `region` on `mask` outside the face. The neck and the shoulders keep their measurements."""
    mask = mask & ~subject.figure.face
    skin = subject.measurement.skin
    skin = replace(skin, torso=np.where(mask, region == Region.SKIN, skin.torso))
    return replace(
        subject,
        label_map=np.where(mask, region, subject.label_map).astype(np.uint8),
        figure=replace(subject.figure, silhouette=subject.figure.silhouette | mask),
        measurement=replace(subject.measurement, skin=skin),
    )


def test_rim_of_the_face_keeps_its_pixels(subject):
    face = subject.figure.face
    rim = face & ~erode_mask(face, 2) & select_rows(subject.figure.landmarks.chin[1] - 6)
    painted = paint_subject(subject, rim, (250, 240, 230))

    colour = build_head(painted).front.crop_to(CANVAS).colour

    assert 255 * colour[rim].mean(axis=0) == pytest.approx((250, 240, 230), abs=10)


def test_lock_that_an_ear_separates_from_the_scalp_belongs_to_the_head(subject):
    neck, face = subject.measurement.neck, subject.figure.face
    centre = neck.centre + np.array([neck.radius + 8, -8])
    lock = draw_stroke(centre + np.array([(0, -8), (0, 2)]), 9, CANVAS.shape) & ~dilate_mask(face, 2)
    subject = set_label(set_label(subject, dilate_mask(lock, 4), Region.SKIN), lock, Region.HAIR)

    assert get_pixel(select_head(subject, np.zeros_like(face)), centre)


def test_thin_lock_in_the_colour_of_the_backdrop_is_hair_if_it_hangs_from_the_scalp(subject):
    landmarks = subject.figure.landmarks
    lock_x, eye_y = landmarks.face_outline[:, 0].max() + 2, landmarks.get_centre(Joint.EYE)[1]
    lock = draw_stroke(np.array([(lock_x, eye_y - 10), (lock_x, landmarks.chin[1] + 5)]), 3, CANVAS.shape)
    painted = paint_subject(subject, ~subject.figure.silhouette | lock, DARK_COLOUR)

    assert not select_backdrop_patches(set_label(painted, lock, Region.HAIR))[lock].any()


@pytest.mark.parametrize(("length", "expected"), [(3, True), (30, False)], ids=["collar", "ponytail"])
def test_dark_patch_at_the_collar_is_cloth_unless_it_extends_past_it(subject, length, expected):
    neck = subject.measurement.neck
    centre = neck.centre + np.array([neck.radius, 3])
    patch = draw_stroke(centre + np.array([(0, 0), (length, 0)]), 5, CANVAS.shape)
    subject = set_label(set_label(subject, dilate_mask(patch, 4), Region.UPPER), patch, Region.HAIR)

    assert get_pixel(select_collar_shadows(subject, CANVAS), centre) == expected


def test_round_beard_on_the_collar_is_not_cloth(subject):
    beard = np.roll(subject.figure.face, 10, axis=0) & ~subject.figure.face
    subject = set_label(set_label(subject, dilate_mask(beard, 4), Region.UPPER), beard, Region.HAIR)

    assert select_collar_shadows(subject, CANVAS)[beard].mean() < 0.05


def test_shadow_of_the_jaw_that_was_parsed_as_hair_stays_on_the_neck(subject):
    chin = subject.measurement.shape.chin
    shadow = dilate_mask(subject.figure.face, 12) & subject.measurement.skin.torso & select_rows(chin[1] - 8)
    light_colour = np.median(subject.photo[subject.measurement.skin.torso], axis=0)
    painted = paint_subject(subject, subject.measurement.skin.torso, light_colour)
    shaded = paint_subject(painted, shadow, 0.4 * light_colour)

    torso = assemble_body(set_label(shaded, shadow, Region.HAIR)).torso.layer.crop_to(CANVAS)

    assert 255 * get_pixel(torso.colour, chin + np.array([0, 5]))[0] < 0.75 * light_colour[0]
