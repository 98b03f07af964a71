"""Usage: python -m training.limbs.train_feet PHOTOS_DIRECTORY

Averages the feet that foot_labels.json lists. For each kind, `anchors` and `outline` are in texels of TEXTURE_BOX,
`canvas_size` is that box's width and height on the canvas, and a foot's `points` are the anchors in its photo.
"""

import argparse
import json
from collections.abc import Sequence
from pathlib import Path
from typing import Any

import cv2
import numpy as np
from PIL import Image
from scipy.interpolate import RBFInterpolator

from training.limbs.alignment import align_image
from vision.arrays import FloatArray, Points
from vision.avatar.foot_model import TEXELS_PER_PIXEL, WEIGHTS_PATH, FootKind, FootModel
from vision.layer import Box
from vision.raster import blur_image, erode_mask, fill_polygon, fill_unknown, resize_image, sample_image, smooth_outline
from vision.serialization import serialize_dataclass

LABELS_PATH = Path(__file__).with_name("foot_labels.json")
TEXTURE_BOX = Box(0, 0, 144, 160)
# Lengths are in texels.
# The flow is smoothed more for bare feet, whose toes it confuses with each other.
FLOW_SIGMAS = {FootKind.TRAINER: 4.0, FootKind.LEATHER: 4.0, FootKind.BARE: 20.0}
DETAIL_SIGMA = 6.0
OUTLINE_SIGMA = 2.0
BACKDROP_BLEED = 2.5
# Averaging weakens laces and seams, most of all on a white shoe; an unsharp mask restores them.
SHARPENING_SIGMA = 4.0
SHARPENINGS = {FootKind.TRAINER: 0.9, FootKind.LEATHER: 0.3, FootKind.BARE: 0.5}
# The trainers stood on a white floor, which lit them from below, and the toes have dark knuckles.
CONTRASTS = {FootKind.TRAINER: 1.9, FootKind.LEATHER: 1.0, FootKind.BARE: 0.8}
# Ridge penalty on the highlight, which a pale material cannot be told from.
HIGHLIGHT_PENALTY = 0.06


def unwrap_foot(photo: FloatArray, anchors: Points, points: Points) -> FloatArray:
    """Return the part of `photo` in which `points` lie, with them moved to `anchors`."""
    grid = TEXTURE_BOX.create_grid()
    return sample_image(photo, RBFInterpolator(anchors, points)(grid.reshape(-1, 2)).reshape(grid.shape))


def average_feet(images: Sequence[FloatArray], outline: Points, kind: FootKind) -> FloatArray:
    """Return a texture of `FootModel`, in the shape of the first image."""
    mask = fill_polygon(outline, TEXTURE_BOX.shape) > 0.5
    is_inside = erode_mask(mask, BACKDROP_BLEED)
    images = [fill_unknown(image, is_inside) for image in images]
    greys = [_normalize_contrast(image) for image in images]
    mean = np.mean(
        [align_image(*pair, greys[0], FLOW_SIGMAS[kind]) for pair in zip(images, greys, strict=True)], axis=0
    )
    mean += SHARPENINGS[kind] * (mean - blur_image(mean, SHARPENING_SIGMA))
    colour = np.median(mean[is_inside], axis=0)
    mean = colour + CONTRASTS[kind] * (mean - colour)
    basis = np.array([colour, np.ones(3)])
    factors = mean @ basis.T @ np.linalg.inv(basis @ basis.T + np.diag([0, HIGHLIGHT_PENALTY]))
    return np.dstack([factors, smooth_outline(mask, OUTLINE_SIGMA)])


def _normalize_contrast(image: FloatArray) -> np.ndarray:
    detail = image.mean(axis=2) - blur_image(image.mean(axis=2), DETAIL_SIGMA)
    return cv2.convertScaleAbs(
        np.clip(detail / np.sqrt(blur_image(detail**2, 2 * DETAIL_SIGMA) + 1e-4), -3, 3) + 3, alpha=40
    )


def _train_texture(directory: Path, kind: FootKind, labels: dict[str, Any]) -> FloatArray:
    images = [
        unwrap_foot(
            np.asarray(Image.open(directory / foot["file"]).convert("RGB"), np.float32) / 255,
            np.array(labels["anchors"]),
            np.array(foot["points"]),
        )
        for foot in labels["feet"]
    ]
    texture = average_feet(images, np.array(labels["outline"]), kind)
    width, height = labels["canvas_size"]
    return resize_image(texture, (TEXELS_PER_PIXEL * height, TEXELS_PER_PIXEL * width)).astype(np.float16)


def main() -> None:
    parser = argparse.ArgumentParser(description="Train the foot model.")
    parser.add_argument("photos_directory", type=Path, help="the directory to which the labels' paths are relative")
    directory, labels = parser.parse_args().photos_directory, json.loads(LABELS_PATH.read_text())
    model = FootModel(tuple(_train_texture(directory, kind, labels[kind.name.lower()]) for kind in FootKind))
    WEIGHTS_PATH.write_bytes(serialize_dataclass(model))


if __name__ == "__main__":
    main()
