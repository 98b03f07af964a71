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
# Up to this share of a top view, the labelled shoe hides little of the other one.
MAX_EQUAL_SHOE_AREA_SHARE = 0.56


@dataclass(frozen=True)
class LabelledShoe:
    pixels: FloatArray  # premultiplied RGBA
    # (height, width, 3): the labelled shoe, its openings, and the other shoe if that is as good a choice.
    masks: FloatArray
    direction: FloatArray
    style: ShoeStyle
    view: ShoeView
    is_product: bool

    def drop_alternative(self) -> "LabelledShoe":
        return replace(self, masks=self.masks * np.array([1, 1, 0], np.float32))

    def flip_horizontally(self) -> "LabelledShoe":
        pixels, masks = self.pixels[:, ::-1].copy(), self.masks[:, ::-1].copy()
        return replace(self, pixels=pixels, masks=masks, direction=self.direction * (-1, 1))


def load_labelled_shoes(photo_directory: Path, cutout_directory: Path) -> list[LabelledShoe]:
    """Each is mirrored if necessary, so that its toe does not point left."""
    photos = list_home_photos(photo_directory) + list_products(photo_directory) + list_products(SAMPLES_DIRECTORY)
    photos_by_name = {photo.path.name: photo for photo in photos}
    shoes = []
    for label in map(json.loads, LABELS_PATH.read_text(encoding="utf-8").splitlines()):
        photo = photos_by_name[label["file"]]
        shoe = _rasterize_label(label, _load_cutout(photo.path, cutout_directory), photo.contributor is None)
        shoes.append(shoe if shoe.direction[0] >= 0 else shoe.flip_horizontally())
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
        return LabelledShoe(pixels, np.ones((*shape, 3), np.float32), np.zeros(2), style, ShoeView.TOP, is_product)
    scale = np.array(shape[::-1]) / 100
    outline, *openings = (fill_polygon(polygon * scale, shape) for polygon in [label["outline"], *label["openings"]])
    view, share = ShoeView(label["view"]), np.average(outline, weights=pixels[..., 3])
    has_alternative = view == ShoeView.TOP and share < MAX_EQUAL_SHOE_AREA_SHARE
    masks = np.dstack([outline, np.max([np.zeros_like(outline), *openings], axis=0), (1 - outline) * has_alternative])
    heel, toe = label["axis"] * scale
    return LabelledShoe(pixels, masks, normalize_vectors(toe - heel), style, view, is_product)
