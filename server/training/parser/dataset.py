"""Assembles the training set from a photo directory, whose layout docs/models/classifier.md describes."""

from contextlib import suppress
from itertools import cycle, islice
from pathlib import Path

import numpy as np

from training.garments.photos import LabelledPhoto, list_home_photos, list_products, load_image
from training.parser.labels import LabelledPerson, frame_photo, list_labelled_photos, load_labels
from training.parser.renders import render_person
from training.parser.street_photos import list_street_photos, load_street_photo
from vision.arrays import RgbImage
from vision.avatar.analysis import analyze_avatar
from vision.detection.segmentation import cut_out_garment
from vision.errors import UnusablePhotoError
from vision.garment.analysis import GarmentAnalysis, analyze_garment
from vision.labels import TRYON_CATEGORIES, Category

RENDER_COUNT = 385
RENDERED_HOME_PHOTO_COUNT = 95
FABRIC_COUNT = 500
FABRIC_SIDE_PIXELS = 320
MAX_SIDE_PIXELS = 1280


def load_sources(photo_directory: Path, street_directory: Path, seed: int) -> list[list[LabelledPerson]]:
    """Return street photos, portraits and renders."""
    rng = np.random.default_rng(seed)
    paths = list_labelled_photos(photo_directory)
    loaded_photos = map(load_street_photo, list_street_photos(street_directory))
    street_photos = [LabelledPerson.from_canvas(*loaded) for loaded in loaded_photos if loaded]
    portraits = [LabelledPerson.from_canvas(frame_photo(path), load_labels(path)) for path in paths]
    avatars = [analyze_avatar(load_image(path, MAX_SIDE_PIXELS)) for path in paths if path.stem.startswith("person")]
    wardrobe = _load_wardrobe(photo_directory)
    attempts = (render_person(rng, avatar, wardrobe) for avatar in islice(cycle(avatars), RENDER_COUNT))
    return [street_photos, portraits, [render for render in attempts if render]]


def load_fabrics(photo_directory: Path) -> list[RgbImage]:
    photos = _drop_held_out(list_home_photos(photo_directory))[:FABRIC_COUNT]
    return [load_image(photo.path, FABRIC_SIDE_PIXELS) for photo in photos]


def _load_wardrobe(photo_directory: Path) -> dict[Category, list[GarmentAnalysis]]:
    home_photos = _drop_held_out(list_home_photos(photo_directory))[:RENDERED_HOME_PHOTO_COUNT]
    wardrobe: dict[Category, list[GarmentAnalysis]] = {category: [] for category in TRYON_CATEGORIES}
    for photo in _drop_held_out(list_products(photo_directory)) + home_photos:
        if photo.category in wardrobe:
            with suppress(UnusablePhotoError):
                cutout = cut_out_garment(load_image(photo.path, MAX_SIDE_PIXELS))
                wardrobe[photo.category].append(analyze_garment(cutout, photo.category))
    return wardrobe


def _drop_held_out(photos: list[LabelledPhoto]) -> list[LabelledPhoto]:
    return [photo for photo in photos if not photo.is_held_out]
