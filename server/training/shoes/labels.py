"""Reads labels.jsonl, whose points are percentages of the width and height of a photo's cut-out."""

import json
from dataclasses import dataclass, replace
from pathlib import Path
from typing import Any

import numpy as np
from PIL import Image

from dev.sample_data.manifests import load_sample_image
from dev.sample_files import SAMPLES_DIRECTORY
from training.garments.photos import list_home_photos, list_products
from vision.arrays import FloatArray
from vision.detection.segmentation import cut_out_garment
from vision.garment.cutout import convert_to_layer
from vision.garment.shoe_network import INPUT_SIZE, ShoeStyle, ShoeView
from vision.geometry import normalize_vectors
from vision.raster import fill_polygon

LABELS_PATH = Path(__file__).with_name("labels.jsonl")
CUTOUT_SIZE = round(1.2 * INPUT_SIZE)
MIN_SECOND_SHOE_AREA_SHARE = 0.12


@dataclass(frozen=True)
class LabelledShoe:
    pixels: FloatArray  # premultiplied RGBA
    # (height, width, 2): the polygon round the labelled shoe, and its openings.
    masks: FloatArray
    direction: FloatArray
    style: ShoeStyle
    view: ShoeView
    is_product: bool

    @property
    def other_alpha(self) -> FloatArray:
        return self.pixels[..., 3] * (1 - self.masks[..., 0])

    @property
    def is_pair(self) -> bool:
        return bool(self.other_alpha.sum() > MIN_SECOND_SHOE_AREA_SHARE * self.pixels[..., 3].sum())

    def flip_horizontally(self) -> "LabelledShoe":
        pixels, masks = self.pixels[:, ::-1].copy(), self.masks[:, ::-1].copy()
        return replace(self, pixels=pixels, masks=masks, direction=self.direction * (-1, 1))


def load_labelled_shoes(photo_directory: Path, cutout_directory: Path) -> list[LabelledShoe]:
    """Each is mirrored if necessary, so that the labelled shoe is the right-hand one of its pair."""
    photos = list_home_photos(photo_directory) + list_products(photo_directory) + list_products(SAMPLES_DIRECTORY)
    photos_by_name = {photo.path.name: photo for photo in photos}
    shoes = []
    for label in map(json.loads, LABELS_PATH.read_text(encoding="utf-8").splitlines()):
        photo = photos_by_name[label["file"]]
        shoe = _rasterize_label(label, _load_cutout(photo.path, cutout_directory), photo.contributor is None)
        shoes.append(shoe if _is_right_hand(shoe) else shoe.flip_horizontally())
    return shoes


def _load_cutout(photo_path: Path, cutout_directory: Path) -> FloatArray:
    path = cutout_directory / f"{photo_path.stem}.png"
    if not path.exists():
        Image.fromarray(cut_out_garment(np.array(load_sample_image(photo_path)))).save(path)
    image = Image.open(path)
    image.thumbnail((CUTOUT_SIZE, CUTOUT_SIZE))
    return convert_to_layer(np.array(image)).pixels


def _rasterize_label(label: dict[str, Any], pixels: FloatArray, is_product: bool) -> LabelledShoe:
    style, shape = ShoeStyle(label["style"]), pixels.shape[:2]
    if style == ShoeStyle.UNUSABLE:
        return LabelledShoe(pixels, np.ones((*shape, 2), np.float32), np.zeros(2), style, ShoeView.TOP, is_product)
    scale = np.array(shape[::-1]) / 100
    outline, *openings = (fill_polygon(polygon * scale, shape) for polygon in [label["outline"], *label["openings"]])
    masks = np.dstack([outline, np.max([np.zeros_like(outline), *openings], axis=0)])
    heel, toe = label["axis"] * scale
    return LabelledShoe(pixels, masks, normalize_vectors(toe - heel), style, ShoeView(label["view"]), is_product)


def _is_right_hand(shoe: LabelledShoe) -> bool:
    if shoe.view == ShoeView.SIDE or not shoe.is_pair:
        return bool(shoe.direction[0] >= 0)
    own_alpha = shoe.pixels[..., 3] - shoe.other_alpha
    row_offset, column_offset = np.argwhere(own_alpha > 0.5).mean(0) - np.argwhere(shoe.other_alpha > 0.5).mean(0)
    return bool(row_offset * shoe.direction[0] - column_offset * shoe.direction[1] > 0)
