"""Loads the garments of labels.jsonl, whose coordinates are thousandths of a photo's width and height."""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np

from training.garments.photos import load_image
from training.landmarks.labels import PHOTO_SIZE, load_masked_photo
from vision.arrays import FloatArray, Points, RgbaImage
from vision.garment.landmark_input import create_source
from vision.layer import Box
from vision.raster import resize_image

LABELS_PATH = Path(__file__).with_name("labels.jsonl")


@dataclass(frozen=True)
class LabelledGarment:
    source: FloatArray  # as create_source returns it
    chest: Points  # (5, 2): the three neck landmarks and the armpits
    edge: Points  # of the front, from the left end of the neck opening to the right; it reaches the hem if open
    gaps: list[Points]  # polygons of the interior that shows apart from the neck opening
    tags: list[Points]  # polygons of the hang tags
    opens: bool  # whether it is of a type that may lie open, such as a jacket, shirt or hoodie
    is_product: bool


def load_garments(photo_directory: Path, mask_directory: Path) -> list[LabelledGarment]:
    rows = [json.loads(line) for line in LABELS_PATH.read_text(encoding="utf-8").splitlines()]
    return [
        _create_garment(_load_photo(photo_directory, mask_directory, row["file"]), row)
        for row in rows
        if not row["held_out"]
    ]


def _load_photo(photo_directory: Path, mask_directory: Path, file_name: str) -> RgbaImage:
    mask_path = mask_directory / f"{Path(file_name).stem}.png"
    if not mask_path.exists():
        return load_masked_photo(photo_directory, file_name)
    image = load_image(photo_directory / file_name, PHOTO_SIZE)[..., :3]
    return np.dstack([image, resize_image(load_image(mask_path, PHOTO_SIZE)[..., 0], image.shape)])


def _create_garment(photo: RgbaImage, row: dict[str, Any]) -> LabelledGarment:
    box = Box.from_mask(photo[..., 3] > 127)
    pixels = photo[box.top : box.bottom, box.left : box.right].astype(np.float32) / 255
    source, scale = create_source(pixels[..., :3], pixels[..., 3])

    def convert_points(thousandths: list[int]) -> Points:
        return scale * (np.reshape(thousandths, (-1, 2)) / 1000 * photo.shape[1::-1] - box.origin + 0.5) - 0.5

    return LabelledGarment(
        source=source,
        chest=convert_points(row["chest"]),
        edge=convert_points(row["edge"]),
        gaps=[convert_points(gap) for gap in row["gaps"]],
        tags=[convert_points(tag) for tag in row["tags"]],
        opens=row["opens"],
        is_product=row["file"].startswith("products/"),
    )
