"""Averages hanging hands into the hand of a synthesised arm."""

from collections.abc import Sequence

import numpy as np

from training.limbs.alignment import align_image
from vision.arrays import FloatArray
from vision.avatar.arm_checks import is_arm_intact
from vision.avatar.skin_surfaces import locate_hand_texture
from vision.avatar.skin_tone import AVERAGE_SHADING_RESPONSE, FLUSH_RESPONSE, convert_to_log
from vision.avatar.subject import Subject
from vision.body.shape import SIDES
from vision.layer import Box
from vision.raster import blur_image, erode_mask, fill_unknown, sample_image, smoothstep

HAND_TEXTURE_SHAPE = (160, 96)
FINGER_ROWS = slice(80, 105)
# The flush is relative to the wrist, which takes up this many rows.
WRIST_ROW_COUNT = 50
# Share of the texture's first row that a bare wrist covers.
MIN_WRIST_COVERAGE = 0.2
AVERAGED_HAND_COUNT = 6
FLOW_SIGMA_TEXELS = 1.5
SHARPENING = 0.7
SHARPENING_SIGMA_TEXELS = 2.5
# The highlights of dark skin would burn out on pale skin.
HIGHLIGHT_GAIN = 0.45
# In log luminance.
MIN_SHADING = -0.6
# Shares of the hands that cover a texel, between which it becomes opaque.
OUTLINE_RANGE = (0.15, 0.9)


def collect_hands(subject: Subject) -> list[FloatArray]:
    """Return log luminance, opacity and flush, (height, width, 3), of each hand that hangs in full view."""
    hands = [_unwrap_hand(subject, side) for side in SIDES if is_arm_intact(subject, side)]
    return [hand for hand in hands if hand[0, :, 1].mean() > MIN_WRIST_COVERAGE]


def _unwrap_hand(subject: Subject, side: int) -> FloatArray:
    height, width = HAND_TEXTURE_SHAPE
    origin, axes = locate_hand_texture(subject.measurement.shape.arms[side], side)
    points = origin + (Box(0, 0, width, height).create_grid() + 0.5) / (width, height) @ axes
    alpha = sample_image(blur_image(subject.measurement.skin.arms[side], 0.7), points)
    log_colour = fill_unknown(convert_to_log(sample_image(subject.photo, points) / 255), erode_mask(alpha, 2))
    log_colour -= np.median(log_colour[:WRIST_ROW_COUNT][alpha[:WRIST_ROW_COUNT] > 0.5], axis=0)
    responses = np.array([AVERAGE_SHADING_RESPONSE, FLUSH_RESPONSE])
    luminance, flush = np.moveaxis(log_colour @ np.linalg.pinv(responses), -1, 0)
    return np.dstack([luminance - np.median(luminance[alpha > 0.5]), alpha, flush]).astype(np.float32)


def average_hands(hands: Sequence[FloatArray]) -> FloatArray:
    """Average the most typical hands after aligning them by optical flow, which keeps the fingers sharp."""
    # A hand that is seen edge-on shows only its thumb and one finger.
    hands = sorted(hands, key=lambda hand: hand[FINGER_ROWS, :, 1].sum())[len(hands) // 2 :]
    distances = np.array([[np.abs(first[..., 1] - second[..., 1]).mean() for second in hands] for first in hands])
    medoid = int(np.sort(distances)[:, :AVERAGED_HAND_COUNT].sum(axis=1).argmin())
    aligned = [_align_hand(hands[index], hands[medoid]) for index in distances[medoid].argsort()[:AVERAGED_HAND_COUNT]]
    luminance, alpha, flush = np.moveaxis(np.mean(aligned, axis=0), -1, 0)
    # Averaging weakens knuckles and nails; an unsharp mask restores their contrast.
    shading = luminance + SHARPENING * (luminance - blur_image(luminance, SHARPENING_SIGMA_TEXELS))
    shading = np.maximum(np.where(shading > 0, HIGHLIGHT_GAIN * shading, shading), MIN_SHADING)
    return np.dstack([shading, smoothstep(*OUTLINE_RANGE, alpha), flush])


def _align_hand(hand: FloatArray, reference: FloatArray) -> FloatArray:
    def convert_to_grey(texture: FloatArray) -> np.ndarray:
        return np.clip(texture[..., 1] * (170 + 140 * texture[..., 0]), 0, 255).astype(np.uint8)

    return align_image(hand, convert_to_grey(hand), convert_to_grey(reference), FLOW_SIGMA_TEXELS)
