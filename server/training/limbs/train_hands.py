"""Usage: python -m training.limbs.train_hands PEOPLE_DIRECTORY"""

import argparse
from pathlib import Path

import cv2
import numpy as np

from training.limbs.train import load_subject
from vision.arrays import FloatArray
from vision.avatar.hand_model import WEIGHTS_PATH, HandModel
from vision.avatar.skin_surfaces import locate_hand_texture
from vision.avatar.skin_tone import AVERAGE_SHADING_RESPONSE, FLUSH_RESPONSE, convert_to_log
from vision.avatar.subject import Subject
from vision.layer import Box
from vision.raster import blur_image, erode_mask, fill_unknown, sample_image, smooth_outline
from vision.serialization import serialize_dataclass

# The file, the side and the scale of each hand.
# Both are AI-generated, hang in soft light, and show the wrist.
SLENDER_EXAMPLE = ("person_0938.jpg", 1, 1.06)
BROAD_EXAMPLE = ("person_2106.jpg", 1, 1.0)
TEXTURE_SHAPE = (160, 96)
# Lengths are in texels.
OUTLINE_SIGMA = 1.6
MIXED_EDGE_WIDTH = 1.2
# Veins would make any hand look old: the share of the detail that stays, from the wrist's row to the fingers'.
DETAIL_SIGMA = 2.5
DETAIL_ROWS = (60, 85)
DETAIL_SHARES = (0.6, 1.2)
# The shares of the side light and of the redness that stay.
SIDE_LIGHT_SHARE = 0.4
FLUSH_SHARE = 0.45
# In log luminance.
MIN_SHADING = -0.75
MAX_SHADING = 0.28


def unwrap_hand(subject: Subject, side: int, scale: float = 1) -> FloatArray:
    """Return the hand's log luminance, opacity and flush in texture space, (height, width, 3)."""
    height, width = TEXTURE_SHAPE
    arm = subject.measurement.shape.arms[side]
    origin, axes = locate_hand_texture(arm, side)
    texels = Box(0, 0, width, height).create_grid()
    wrist = arm.compute_centres(1)
    points = (wrist + (origin + (texels + 0.5) / (width, height) @ axes - wrist) / scale).astype(np.float32)
    alpha = smooth_outline(sample_image(subject.measurement.skin.arms[side].astype(np.float32), points), OUTLINE_SIGMA)
    colour = cv2.remap(subject.photo / np.float32(255), points[..., 0], points[..., 1], cv2.INTER_LANCZOS4)
    is_pure = erode_mask(alpha, MIXED_EDGE_WIDTH)
    log_colour = fill_unknown(convert_to_log(np.asarray(colour, np.float32)), is_pure)
    log_colour -= np.median(log_colour[is_pure], axis=0)
    responses = np.array([AVERAGE_SHADING_RESPONSE, FLUSH_RESPONSE])
    shading, flush = np.moveaxis(log_colour @ np.linalg.pinv(responses), -1, 0)
    side_light = np.polyval(np.polyfit(texels[is_pure, 0], shading[is_pure], 1), texels[..., 0])
    form = blur_image(shading, DETAIL_SIGMA)
    shading = form + np.interp(texels[..., 1], DETAIL_ROWS, DETAIL_SHARES) * (shading - form)
    shading -= (1 - SIDE_LIGHT_SHARE) * side_light
    limits = np.where(shading < 0, MIN_SHADING, MAX_SHADING)
    shading = limits * np.tanh(shading / limits)
    return np.dstack([shading, alpha, FLUSH_SHARE * blur_image(flush, 1)]).astype(np.float16)


def main() -> None:
    parser = argparse.ArgumentParser(description="Build the hand model.")
    parser.add_argument("people_directory", type=Path, help="contains the photos of the two example hands")
    directory = parser.parse_args().people_directory
    hands = [
        unwrap_hand(load_subject(directory / name), side, scale)
        for name, side, scale in (SLENDER_EXAMPLE, BROAD_EXAMPLE)
    ]
    WEIGHTS_PATH.write_bytes(serialize_dataclass(HandModel(*hands)))


if __name__ == "__main__":
    main()
