"""Detection of every field that the Add Garment screen prefills."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass

import numpy as np

from vision.arrays import RgbaImage, RgbImage
from vision.detection.brand import match_brand
from vision.detection.classifier import classify_views, flatten_cutout, select_label
from vision.detection.colour import detect_colour, sample_opaque_colours
from vision.detection.garment_types import CATEGORY_BY_TYPE, SEASON_BY_TYPE
from vision.detection.network import run_segmenter
from vision.detection.ocr import read_text_lines
from vision.detection.segmentation import segment_garment
from vision.errors import UnusablePhotoError
from vision.labels import Category, Colour, Season

MIN_CATEGORY_PROBABILITY = 0.3
MIN_SEASON_PROBABILITY = 0.5


@dataclass(frozen=True)
class GarmentDetection:
    """A field is None when it is uncertain. All are None when the photo shows no garment."""

    cutout: RgbaImage | None = None
    category: Category | None = None
    colour: Colour | None = None
    season: Season | None = None
    brand: str | None = None


def read_garment_text(cutout: RgbaImage) -> list[str]:
    """Read `cutout` on its own median colour: on any other, the detector takes the silhouette for one character."""
    red, green, blue = np.median(sample_opaque_colours(cutout), axis=0) * 255
    return read_text_lines(flatten_cutout(cutout, background=(round(red), round(green), round(blue))))


def detect_garment(image: RgbImage | RgbaImage, known_brands: Sequence[str]) -> GarmentDetection:
    """Analyse a photo of one garment. `known_brands` extends the built-in list of well-known brands."""
    try:
        segmentation = segment_garment(image)
    except UnusablePhotoError:
        return GarmentDetection()
    photo = flatten_cutout(image) if image.shape[2] == 4 else image
    cutout = segmentation.cutout
    # OCR, the slowest step, runs on a second core.
    with ThreadPoolExecutor(max_workers=1) as executor:
        text_future = executor.submit(read_garment_text, cutout)
        probabilities = classify_views([*segmentation.predictions, run_segmenter(flatten_cutout(cutout))])
        colour = detect_colour(cutout, photo)
    return GarmentDetection(
        cutout=cutout,
        category=select_label(probabilities, CATEGORY_BY_TYPE, MIN_CATEGORY_PROBABILITY),
        colour=colour,
        season=select_label(probabilities, SEASON_BY_TYPE, MIN_SEASON_PROBABILITY),
        brand=match_brand(text_future.result(), known_brands),
    )
