"""Loads the garments of labels.csv, whose coordinates are thousandths of a photo's width and height."""

import csv
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from dev.sample_files import SAMPLES_DIRECTORY
from training.garments.photos import load_image
from vision.arrays import FloatArray, Points, RgbaImage
from vision.detection.matting import estimate_mask
from vision.detection.network import run_segmenter
from vision.garment.attributes import Neckline
from vision.garment.landmark_input import LANDMARK_NAMES, create_source
from vision.layer import Box
from vision.raster import resize_image

LABELS_PATH = Path(__file__).with_name("labels.csv")
PHOTO_SIZE = 640
# Shop photos are few, and as common as phone photos among the garments that are tried on.
PRODUCT_REPEAT_COUNT = 3


@dataclass(frozen=True)
class LabelledGarment:
    source: FloatArray  # as create_source returns it
    points: Points  # in the order of LANDMARK_NAMES; the cuffs of a sleeveless garment are NaN
    neckline: Neckline


def load_garments(photo_directory: Path) -> list[LabelledGarment]:
    garments = []
    with LABELS_PATH.open(encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file):
            garment = _create_garment(load_masked_photo(photo_directory, row["file"]), row)
            garments += [garment] * (PRODUCT_REPEAT_COUNT if row["file"].startswith("products/") else 1)
    return garments


def load_masked_photo(photo_directory: Path, file_name: str) -> RgbaImage:
    """Return the whole photo with a rough mask, whose errors the network learns to ignore."""
    image = load_image((SAMPLES_DIRECTORY if file_name.endswith(".svg") else photo_directory) / file_name, PHOTO_SIZE)
    if image.shape[2] == 4:
        return image
    mask = resize_image(estimate_mask(image, run_segmenter(image).mask_logits), image.shape)
    return np.dstack([image, (255 * mask).astype(np.uint8)])


def _create_garment(photo: RgbaImage, row: dict[str, str]) -> LabelledGarment:
    thousandths = np.array([[float(row[f"{name}_{axis}"] or "nan") for axis in "xy"] for name in LANDMARK_NAMES])
    box = Box.from_mask(photo[..., 3] > 127)
    pixels = photo[box.top : box.bottom, box.left : box.right].astype(np.float32) / 255
    source, scale = create_source(pixels[..., :3], pixels[..., 3])
    points = scale * (thousandths / 1000 * photo.shape[1::-1] - box.origin)
    return LabelledGarment(source, points, Neckline(row["neckline"]))
