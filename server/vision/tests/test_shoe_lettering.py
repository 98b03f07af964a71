"""Lettering on a shoe, which is drawn mirrored for one foot."""

import cv2
import numpy as np
import pytest

from vision.body.posing import pose_body
from vision.body.shape import SIDES
from vision.garment.analysis import analyze_garment
from vision.layer import Box
from vision.presets import Pose
from vision.tests.sample_analyses import load_avatar, load_cutout, load_garment
from vision.warp.shoe import warp_shoes


def draw_lettered_shoe(cutout):
    """Write SURF with a red first letter and blue others."""
    image = cutout.copy()
    box = Box.from_mask(image[..., 3] > 127)
    height, width = box.shape
    origin, font = (box.left + int(0.3 * width), box.top + int(0.75 * height)), (cv2.FONT_HERSHEY_DUPLEX, width / 210)
    cv2.putText(image, "SURF", origin, *font, (0, 0, 200, 255), width // 70)
    cv2.putText(image, "S", origin, *font, (200, 0, 0, 255), width // 70)
    return image


def find_mean_column(layer, channel):
    is_dyed = (layer.colour[..., channel] - layer.colour[..., 1] > 0.4) & (layer.alpha > 0.99)
    return np.nonzero(is_dyed)[1].mean()


@pytest.mark.parametrize("step", [1, -1], ids=["toe right", "toe left"])
def test_lettering_reads_from_left_to_right_on_both_feet(step):
    shoe = analyze_garment(draw_lettered_shoe(load_cutout("trainers_white")[:, ::step]), "shoes").shoe

    layers = warp_shoes(shoe, pose_body(load_avatar("figure_1").body, Pose.STANDING, seed=0))

    assert [find_mean_column(layers[side], 0) < find_mean_column(layers[side], 2) for side in SIDES] == [True, True]


def test_shoe_without_lettering_stores_one_layer():
    assert load_garment("boots_tan", "shoes").shoe.reversed_layer is None
