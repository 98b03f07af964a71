"""Loads the garments and the people from which examples are made. They carry the labels of other models."""

import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from training.garments.photos import list_training_photos
from training.interior.labels import LABELS_PATH
from training.landmarks.labels import load_masked_photo
from training.parser.labels import LabelledPerson, frame_photo, list_labelled_photos, load_labels
from vision.arrays import Points, RgbaImage
from vision.avatar.landmarks import Joint
from vision.detection.matting import scale_shape
from vision.labels import Category
from vision.layer import CANVAS_HEIGHT, Box
from vision.raster import resize_image

SOURCE_SIZE = 224
# Shop photos are few, and most mannequins are in shop photos.
PRODUCT_REPEAT_COUNT = 8
PRODUCTS_ON_MANNEQUINS = ("dress_2200", "dress_2201")


@dataclass(frozen=True)
class Garment:
    image: RgbaImage  # cropped to its bounds, SOURCE_SIZE long
    category: Category
    # As in training.interior.labels. None for a garment without those labels.
    armpits: Points | None = None
    neck_edge: Points | None = None


@dataclass(frozen=True)
class Person:
    labelled: LabelledPerson
    mouth_y: float
    shoulder_y: float


def load_garments(photo_directory: Path) -> list[Garment]:
    rows = {row["file"]: row for row in map(json.loads, LABELS_PATH.read_text(encoding="utf-8").splitlines())}
    garments = []
    for photo in list_training_photos(photo_directory):
        is_wearable = photo.category not in (Category.SHOES, Category.ACCESSORY, Category.BAG)
        if not is_wearable or photo.path.stem in PRODUCTS_ON_MANNEQUINS:
            continue
        file_name = f"garments/train/{photo.path.name}" if photo.contributor else f"products/{photo.path.name}"
        image, row = load_masked_photo(photo_directory, file_name), rows.get(file_name)
        box = Box.from_mask(image[..., 3] > 127)
        scale = SOURCE_SIZE / max(box.shape)
        points = [
            scale * (np.reshape(thousandths, (-1, 2)) / 1000 * image.shape[1::-1] - box.origin)
            for thousandths in ((row["chest"][-4:], row["edge"]) if row else ())
        ]
        cropped = image[box.top : box.bottom, box.left : box.right]
        garment = Garment(resize_image(cropped, scale_shape(box.shape, SOURCE_SIZE)), photo.category, *points)
        garments += [garment] * (1 if photo.contributor else PRODUCT_REPEAT_COUNT)
    return garments


def load_people(photo_directory: Path) -> list[Person]:
    people = []
    for path in list_labelled_photos(photo_directory):
        framed = frame_photo(path)
        labelled = LabelledPerson.from_canvas(framed, load_labels(path))
        scale = len(labelled.labels) / CANVAS_HEIGHT
        mouth_y, shoulder_y = (scale * framed.landmarks.get_centre(joint)[1] for joint in (Joint.MOUTH, Joint.SHOULDER))
        people.append(Person(labelled, mouth_y, shoulder_y))
    return people
