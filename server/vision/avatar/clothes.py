"""Builds the layers of the photographed clothes, for outfits that keep some of them."""

import numpy as np

from vision.avatar.arms import SHOULDER_FADE
from vision.avatar.extraction import extract_part
from vision.avatar.measurement import Measurement
from vision.avatar.regions import Region
from vision.body.parts import OriginalClothes
from vision.body.shape import BodyShape
from vision.layer import CANVAS, Layer
from vision.raster import dilate_mask, erode_mask, keep_seeded_components

# In pixels: each layer continues this far under its neighbours, so that no seam opens between them.
OVERLAP = 2.5


def build_original_clothes(person: Layer, label_map: np.ndarray, measurement: Measurement) -> OriginalClothes:
    shape = measurement.shape
    rows = np.arange(CANVAS.bottom)[:, None]
    trunk = _select_trunk(shape)
    arms = _select_moving_arms(measurement)
    is_hair = label_map == Region.HAIR

    upper = _drop_slivers((label_map == Region.UPPER) & ~arms, trunk)
    upper_hem_y = find_hem_y(upper, shape.waist_y)
    covered = (
        (arms | is_hair) & trunk & (rows > shape.compute_shoulder_rows(np.arange(CANVAS.right))) & (rows < upper_hem_y)
    )
    tail = trunk & (rows > shape.armpits[0, 1]) & (rows < shape.hip_centre[1])

    lower_cloth = (label_map == Region.LOWER) & ~arms
    lower = _drop_slivers(lower_cloth | measurement.skin.legs[0] | measurement.skin.legs[1], trunk)
    pelvis = trunk & (rows > shape.waist_y) & ((rows < shape.crotch[1]) | arms | (label_map == Region.UPPER))
    neck = measurement.skin.torso
    return OriginalClothes(
        neck=extract_part(person, neck, dilate_mask(neck, 2 * OVERLAP)),
        upper=extract_part(person, upper, covered),
        upper_tail=extract_part(person, upper & tail, tail),
        lower=extract_part(person, lower, pelvis | dilate_mask(lower, OVERLAP) & (label_map == Region.SHOES)),
    )


def find_hem_y(garment: np.ndarray, default: float) -> float:
    """Return the last row at which `garment` has a third of its usual width."""
    widths = garment.sum(axis=1)
    return float(np.flatnonzero(widths > np.median(widths[widths > 0]) / 3)[-1]) if widths.any() else default


def _select_trunk(shape: BodyShape) -> np.ndarray:
    columns = np.arange(CANVAS.right)
    return (columns > shape.row_edges[:, :1] - OVERLAP) & (columns < shape.row_edges[:, 1:] + OVERLAP)


def _select_moving_arms(measurement: Measurement) -> np.ndarray:
    """Return the pixels that only the arms' layers hold; the shoulders stay in the torso's layers too."""
    arms = np.zeros(CANVAS.shape, bool)
    for arm, sleeve, skin in zip(measurement.shape.arms, measurement.sleeves, measurement.skin.arms, strict=True):
        pixels = sleeve | skin
        positions, _ = arm.locate_points(np.argwhere(pixels)[:, ::-1].astype(np.float32))
        arms[pixels] |= positions > SHOULDER_FADE[1]
    return arms


def _drop_slivers(mask: np.ndarray, trunk: np.ndarray) -> np.ndarray:
    return mask & dilate_mask(keep_seeded_components(erode_mask(mask, 2), trunk), 3)
