"""Averages hanging hands into the hand that stands for one in a pocket."""

from collections.abc import Sequence

import cv2
import numpy as np

from vision.arrays import FloatArray
from vision.avatar.skin_surfaces import HAND_TEXTURE_BOUNDS
from vision.avatar.skin_tone import LUMINANCE_WEIGHTS, convert_to_log
from vision.avatar.subject import Subject
from vision.body.shape import OUTWARD_SIGNS
from vision.geometry import compute_angle, compute_normals, normalize_vectors
from vision.layer import Box
from vision.raster import blur_image, erode_mask, fill_unknown, sample_image, smoothstep

HAND_TEXTURE_SHAPE = (160, 96)
MAX_FOREARM_ANGLE_RADIANS = 0.25
# Shares of the texture, and of its first row, that a whole hand with a bare wrist covers.
MIN_HAND_COVERAGE = 0.25
MIN_WRIST_COVERAGE = 0.2
AVERAGED_HAND_COUNT = 8
SHARPENING = 0.9
SHARPENING_SIGMA_TEXELS = 2.5
# In log luminance.
SHADING_RANGE = (-0.6, 0.25)
# Shares of the hands that cover a texel, between which it becomes opaque.
OUTLINE_RANGE = (0.3, 0.9)


def collect_hands(subject: Subject) -> list[FloatArray]:
    """Return log luminance and opacity, (height, width, 2), of each hand that hangs in full view."""
    shape = subject.measurement.shape
    height, width = HAND_TEXTURE_SHAPE
    texture_points = (Box(0, 0, width, height).create_grid() + 0.5) / (width, height)
    local_points = (texture_points * HAND_TEXTURE_BOUNDS[2:] + HAND_TEXTURE_BOUNDS[:2]) * shape.torso_length
    hands = []
    for side, (arm, skin) in enumerate(zip(shape.arms, subject.measurement.skin.arms, strict=True)):
        direction = normalize_vectors(arm.joints[2] - arm.joints[1])
        points = arm.compute_centres(1) + local_points @ np.array(
            [OUTWARD_SIGNS[side] * compute_normals(direction), direction]
        )
        alpha = sample_image(blur_image(skin, 0.7), points)
        is_in_view = alpha.mean() > MIN_HAND_COVERAGE and alpha[0].mean() > MIN_WRIST_COVERAGE
        if is_in_view and abs(compute_angle(direction)) < MAX_FOREARM_ANGLE_RADIANS:
            measured = convert_to_log(sample_image(subject.person.colour, points)) @ LUMINANCE_WEIGHTS
            luminance = fill_unknown(measured[..., None], erode_mask(alpha, 2))[..., 0]
            hands.append(np.dstack([luminance - np.median(luminance[alpha > 0.5]), alpha]).astype(np.float32))
    return hands


def average_hands(hands: Sequence[FloatArray]) -> FloatArray:
    """Average the most typical hands after aligning them by optical flow, which keeps the fingers sharp."""
    # A slim hand with the thumb close to the fingers suits most people and poses.
    hands = sorted(hands, key=lambda hand: np.count_nonzero(hand[..., 1].max(axis=0) > 0.5))[: len(hands) // 2]
    distances = np.array([[np.abs(first[..., 1] - second[..., 1]).mean() for second in hands] for first in hands])
    medoid = int(np.sort(distances)[:, :AVERAGED_HAND_COUNT].sum(axis=1).argmin())
    aligned = [_align_hand(hands[index], hands[medoid]) for index in distances[medoid].argsort()[:AVERAGED_HAND_COUNT]]
    mean = np.mean(aligned, axis=0)
    # Averaging weakens knuckles and nails; an unsharp mask restores their contrast.
    shading = mean[..., 0] + SHARPENING * (mean[..., 0] - blur_image(mean[..., 0], SHARPENING_SIGMA_TEXELS))
    return np.dstack([np.clip(shading, *SHADING_RANGE), smoothstep(*OUTLINE_RANGE, mean[..., 1])])


def _align_hand(hand: FloatArray, reference: FloatArray) -> FloatArray:
    def convert_to_grey(texture: FloatArray) -> np.ndarray:
        return np.clip(texture[..., 1] * (170 + 140 * texture[..., 0]), 0, 255).astype(np.uint8)

    estimator = cv2.DISOpticalFlow.create(cv2.DISOPTICAL_FLOW_PRESET_MEDIUM)
    estimator.setFinestScale(0)
    height, width = HAND_TEXTURE_SHAPE
    flow = estimator.calc(convert_to_grey(reference), convert_to_grey(hand), np.zeros((height, width, 2), np.float32))
    return sample_image(hand, Box(0, 0, width, height).create_grid() + blur_image(flow, 1.5), cv2.BORDER_REPLICATE)
