"""Strapless garments, cut from the labelled ones, and garments that resemble them. Lengths are in chest widths."""

import cv2
import numpy as np

from training.landmarks.labels import LabelledGarment
from vision.arrays import FloatArray, Points
from vision.garment.landmark_input import ARMPITS, CUFFS, NECK, create_source, transform_points
from vision.layer import Box
from vision.raster import smoothstep

CANVAS_SIZE = 420
TILT_DEGREES = 3
# A garment on a mannequin is narrower than one on a table.
WIDTH_SCALE_RANGE = (0.7, 1.1)
# Below the neck. A labelled garment with higher armpits is strapless already.
MIN_ARMPIT_DEPTH = 0.21
MIN_LENGTH_BELOW_CUT = 0.7
CUT_SHARE = 0.5
STRAP_SHARE = 0.2
OFF_SHOULDER_SHARE = 0.15
CUT_DEPTH_RANGE = (-0.06, 0.1)
OFF_SHOULDER_HEIGHT_RANGE = (0.22, 0.45)
ARCH_HEIGHT_RANGE = (-0.04, 0.16)
ARCH_EXPONENT_RANGE = (2, 6)
# Of a sweetheart neckline. A negative depth gives a plain edge.
DIP_DEPTH_RANGE = (-0.2, 0.22)
DIP_HALF_WIDTH = 0.25
MAX_WAVE_HEIGHT = 0.022
WAVE_KNOT_COUNT = 24
VISIBLE_BACK_SHARE = 0.4
BACK_BRIGHTNESS_RANGE = (0.4, 1.2)
STRAP_OFFSET_RANGE = (0.2, 0.4)
STRAP_WIDTH_RANGE = (0.025, 0.16)
STRAP_LENGTH_RANGE = (0.3, 0.6)


def sample_strapless_example(garment: LabelledGarment, generator: np.random.Generator) -> tuple[FloatArray, bool]:
    """Return a source, as `create_source` does, and whether it is strapless."""
    image, points = _turn_upright(garment, generator)
    centre_x, armpit_y = points[ARMPITS].mean(axis=0)
    unit = np.ptp(points[ARMPITS, 0])
    rows, columns = np.ogrid[:CANVAS_SIZE, :CANVAS_SIZE]
    offsets, depths = np.abs(columns - centre_x) / unit, (rows - armpit_y) / unit
    depths = depths + _sample_waves(generator)
    has_sleeves = not np.isnan(points[CUFFS]).any()
    cut_depth = generator.uniform(*CUT_DEPTH_RANGE)
    if has_sleeves:
        cut_depth = max(cut_depth, (points[CUFFS, 1].max() - armpit_y) / unit + CUT_DEPTH_RANGE[1])
    length = (Box.from_mask(image[..., 3] > 0.5).bottom - armpit_y) / unit
    is_strapless = not has_sleeves and armpit_y - points[NECK][::2, 1].mean() < MIN_ARMPIT_DEPTH * unit
    if length - cut_depth > MIN_LENGTH_BELOW_CUT and generator.random() < CUT_SHARE:
        is_strapless = generator.random() > STRAP_SHARE
        image = _cut_top_edge(image, offsets, depths - cut_depth, generator)
        if not is_strapless:
            image = _draw_straps(image, offsets, depths - cut_depth, generator)
    elif has_sleeves and generator.random() < OFF_SHOULDER_SHARE:
        image[..., 3] *= depths > -generator.uniform(*OFF_SHOULDER_HEIGHT_RANGE)
    box = Box.from_mask(image[..., 3] > 0.5)
    image = image[box.top : box.bottom, box.left : box.right]
    return create_source(image[..., generator.permutation(3)], image[..., 3])[0], bool(is_strapless)


def _turn_upright(garment: LabelledGarment, generator: np.random.Generator) -> tuple[FloatArray, Points]:
    width, drop = np.diff(garment.points[ARMPITS], axis=0)[0]
    centre = np.array(garment.source.shape[1::-1]) / 2
    degrees = generator.normal(np.degrees(np.arctan2(drop, width)), TILT_DEGREES)
    matrix = np.asarray(cv2.getRotationMatrix2D((0, 0), degrees, 1), float)
    matrix[0] *= generator.uniform(*WIDTH_SCALE_RANGE)
    matrix[:, 2] = CANVAS_SIZE / 2 - matrix[:, :2] @ centre
    image = cv2.warpAffine(garment.source, matrix, (CANVAS_SIZE, CANVAS_SIZE))
    return np.asarray(image, np.float32), transform_points(garment.points, matrix)


def _sample_waves(generator: np.random.Generator) -> FloatArray:
    """Return a smooth offset per column, so that a cut is as uneven as the edge of real fabric."""
    knots = generator.normal(0, generator.uniform(0, MAX_WAVE_HEIGHT), WAVE_KNOT_COUNT)
    return np.interp(np.arange(CANVAS_SIZE), np.linspace(0, CANVAS_SIZE, WAVE_KNOT_COUNT), knots)


def _cut_top_edge(
    image: FloatArray, offsets: FloatArray, depths: FloatArray, generator: np.random.Generator
) -> FloatArray:
    """Remove what is above a straight, arched or sweetheart edge whose ends are at a depth of 0."""
    arch = np.maximum(1 - (2 * offsets) ** generator.uniform(*ARCH_EXPONENT_RANGE), 0)
    dip = max(generator.uniform(*DIP_DEPTH_RANGE), 0) * np.maximum(1 - offsets / DIP_HALF_WIDTH, 0) ** 2
    front = smoothstep(-0.01, 0.01, depths + generator.uniform(*ARCH_HEIGHT_RANGE) * arch - dip)
    back = smoothstep(-0.01, 0.01, depths + generator.uniform(0, ARCH_HEIGHT_RANGE[1]) * arch)
    back *= generator.random() < VISIBLE_BACK_SHARE
    gains = front + (1 - front) * generator.uniform(*BACK_BRIGHTNESS_RANGE)
    return np.dstack([image[..., :3] * gains[..., None], image[..., 3] * np.maximum(front, back)]).astype(np.float32)


def _draw_straps(
    image: FloatArray, offsets: FloatArray, depths: FloatArray, generator: np.random.Generator
) -> FloatArray:
    is_strap = np.abs(offsets - generator.uniform(*STRAP_OFFSET_RANGE)) < generator.uniform(*STRAP_WIDTH_RANGE) / 2
    is_strap = is_strap & (-generator.uniform(*STRAP_LENGTH_RANGE) < depths) & (depths < DIP_DEPTH_RANGE[1])
    fabric = np.median(image[image[..., 3] > 0.5], axis=0)
    return np.where((is_strap & (image[..., 3] < 0.9))[..., None], fabric, image)
