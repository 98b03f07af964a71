from contextlib import nullcontext as does_not_raise

import cv2
import numpy as np
import pytest

from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.analysis import analyze_garment
from vision.garment.attributes import Neckline
from vision.garment.landmarks import Landmarks
from vision.garment.validation import check_cuffs_beside_body
from vision.layer import Box
from vision.tests.garment_drawings import (
    GREY,
    SIZE,
    draw_jacket,
    draw_jumper_with_sleeves_against_the_body,
    draw_polygon,
    draw_slip_without_straps,
)
from vision.tests.sample_analyses import load_cutout, load_garment


@pytest.mark.parametrize(
    ("outline", "expected_reason"),
    [
        ([(5, 5), (30, 5), (30, 30), (5, 30)], RejectionReason.NO_GARMENT),
        ([(5, 5), (690, 5), (690, 40), (5, 40)], RejectionReason.GARMENT_NOT_FLAT),
        (
            [(5, 5), (400, 5), (400, 560), (690, 560), (690, 660), (300, 660), (300, 100), (5, 100)],
            RejectionReason.GARMENT_NOT_FLAT,
        ),
        ([(5, 5), (505, 5), (505, 425), (5, 425)], RejectionReason.GARMENT_NOT_FLAT),
    ],
    ids=["speck", "strip", "zigzag", "folded"],
)
def test_shape_that_is_no_garment_is_refused(outline, expected_reason):
    with pytest.raises(UnusablePhotoError) as error:
        analyze_garment(draw_polygon(outline), "top")

    assert error.value.reason == expected_reason


@pytest.mark.parametrize("frame", [np.s_[110:], np.s_[:400], np.s_[:, 180:]], ids=["shoulders", "hem", "side"])
def test_garment_that_the_frame_cuts_is_refused(frame):
    with pytest.raises(UnusablePhotoError) as error:
        analyze_garment(draw_jacket()[frame], "top")

    assert error.value.reason == RejectionReason.GARMENT_CROPPED


@pytest.mark.parametrize(
    ("name", "category"), [("tshirt_white", "top"), ("dress_black", "dress"), ("jeans_blue", "bottom")]
)
def test_garment_that_touches_the_frame_on_every_side_is_accepted(name, category):
    image = load_cutout(name)
    box = Box.from_mask(image[..., 3] > 127)

    garment = analyze_garment(image[box.top : box.bottom, box.left : box.right], category)

    assert garment.attributes == load_garment(name, category).attributes


def test_sleeve_whose_edge_lies_along_the_frame_is_accepted():
    image = draw_jumper_with_sleeves_against_the_body()[:, 115:]

    assert analyze_garment(image, "top").attributes.sleeve_length == "long"


def test_tall_top_whose_hem_lies_along_the_frame_is_accepted():
    image = draw_slip_without_straps()[:660]

    assert analyze_garment(image, "top").attributes.sleeve_length == "sleeveless"


def test_jacket_that_loses_only_the_end_of_a_sleeve_keeps_two_long_sleeves():
    garment = analyze_garment(draw_jacket()[:, 130:], "outerwear")

    assert garment.attributes.sleeve_length == "long"
    assert len(garment.bodice.sleeves) == 2


@pytest.mark.parametrize("frame", [np.s_[:380], np.s_[:660]], ids=["hips", "hem"])
def test_dress_that_the_frame_cuts_is_refused(frame):
    with pytest.raises(UnusablePhotoError) as error:
        analyze_garment(draw_slip_without_straps()[frame], "dress")

    assert error.value.reason == RejectionReason.GARMENT_CROPPED


def test_thin_straps_that_end_at_the_frame_are_accepted():
    image = draw_slip_without_straps()
    for column in (275, 425):
        cv2.line(image, (column, 0), (column, 132), GREY, 6)

    assert analyze_garment(image, "dress").attributes.sleeve_length == "sleeveless"


def test_bundle_without_a_neck_or_armpits_is_refused():
    image = cv2.circle(np.zeros((SIZE, SIZE, 4), np.uint8), (350, 350), 250, GREY, cv2.FILLED)

    with pytest.raises(UnusablePhotoError, match="landmark confidence"):
        analyze_garment(image, "top")


def create_landmarks(right_cuff_x):
    return Landmarks(
        neck=np.array([(290, 60), (350, 100), (410, 60)]),
        armpits=np.array([(200, 250), (500, 250)]),
        cuffs=np.array([[(120, 550), (180, 550)], [(right_cuff_x + 30, 550), (right_cuff_x - 30, 550)]]),
        confidence=1,
        neckline=Neckline.CREW,
        has_sleeves=True,
    )


def test_sleeve_folded_across_the_front_is_refused():
    with pytest.raises(UnusablePhotoError, match="MAX_CUFF_INSET"):
        check_cuffs_beside_body(create_landmarks(right_cuff_x=400))


def test_sleeve_that_hangs_over_the_side_seam_is_accepted():
    with does_not_raise():
        check_cuffs_beside_body(create_landmarks(right_cuff_x=490))
