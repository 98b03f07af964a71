"""Gives each region of a labelled person new colours. Images are float32 sRGB in 0..1."""

import cv2
import numpy as np
from numpy.random import Generator

from training.garments import alterations
from training.garments.augmentation import create_patterned_background, create_smooth_noise, sample_colour
from training.parser.labels import (
    BACKGROUND_LABEL,
    BAG_LABEL,
    HAIR_LABEL,
    LOWER_LABEL,
    SHOE_LABEL,
    SKIN_LABEL,
    SKIRT_LABEL,
    UPPER_LABEL,
)
from vision.arrays import FloatArray, RgbImage
from vision.raster import blur_image

SKIN_COLOURS = np.array([(0.25, 0.15, 0.11), (0.48, 0.3, 0.2), (0.76, 0.55, 0.42), (0.93, 0.77, 0.68)], np.float32)
HAIR_COLOURS = np.array(
    [(0.07, 0.06, 0.06), (0.22, 0.14, 0.1), (0.45, 0.3, 0.2), (0.55, 0.25, 0.12), (0.78, 0.64, 0.45), (0.7, 0.7, 0.7)],
    np.float32,
)
BLACK_AND_WHITE = np.array([(0.07, 0.07, 0.08), (0.9, 0.9, 0.9)], np.float32)
EDGE_SIGMA_PIXELS = 0.5
MIN_REGION_PIXEL_COUNT = 12
# Of the image's height. The hands are above it.
MIN_TUNIC_HEM_SHARE = 0.65


def recolour_person(rng: Generator, image: FloatArray, labels: np.ndarray, fabrics: list[RgbImage]) -> FloatArray:
    """Clothes often get the colour of the skin, the hair or each other, so that colour alone does not solve it."""
    skin, hair, shoes, bag = (labels == label for label in (SKIN_LABEL, HAIR_LABEL, SHOE_LABEL, BAG_LABEL))
    upper = (labels | UPPER_LABEL | SKIRT_LABEL) == UPPER_LABEL | SKIRT_LABEL
    lower = (labels | SKIRT_LABEL) == LOWER_LABEL | SKIRT_LABEL
    if rng.random() < 0.6:
        tone = rng.uniform(0, len(SKIN_COLOURS) - 1)
        colour = np.array([np.interp(tone, range(len(SKIN_COLOURS)), channel) for channel in SKIN_COLOURS.T])
        could_be_skin = (labels & (SKIN_LABEL | BACKGROUND_LABEL)) == SKIN_LABEL
        image = blend_images(image, image * (colour / measure_colour(image, skin)).astype(np.float32), could_be_skin)
    if rng.random() < 0.45:
        image = _dye(rng, image, hair, rng.choice(HAIR_COLOURS) if rng.random() < 0.85 else sample_colour(rng))
    neighbour_colours = [*[measure_colour(image, skin)] * 2, measure_colour(image, hair)]
    for garment in (upper, lower, shoes, bag):
        if rng.random() < 0.65:
            choices = [sample_colour(rng), rng.choice(BLACK_AND_WHITE), rng.choice(neighbour_colours)]
            colour = choices[rng.choice(3, p=(0.35, 0.2, 0.45))] * rng.normal(1, 0.1) + rng.normal(0, 0.015, 3)
            image = _dye(rng, image, garment, colour)
        if rng.random() < 0.2:
            image = _print_pattern(rng, image, garment, fabrics)
        neighbour_colours = [neighbour_colours[0], *[measure_colour(image, garment)] * 2]
    return np.clip(image, 0, 1)


def add_leggings(rng: Generator, image: FloatArray, labels: np.ndarray) -> tuple[FloatArray, np.ndarray]:
    """Return `image` and `labels` with trousers on the bare legs under a dress, which makes it a tunic."""
    hem_y = np.flatnonzero((labels == SKIRT_LABEL).any(axis=1)).max(initial=0)
    if hem_y < MIN_TUNIC_HEM_SHARE * len(labels):
        return image, labels
    legs = (labels == SKIN_LABEL) & (np.arange(len(labels))[:, None] > MIN_TUNIC_HEM_SHARE * len(labels))
    legs = cv2.dilate(legs.view(np.uint8), np.ones((1, rng.integers(1, 10)))).view(bool)
    legs &= (labels == SKIN_LABEL) | (labels == BACKGROUND_LABEL)
    colour = measure_colour(image, labels == SKIRT_LABEL) if rng.random() < 0.5 else sample_colour(rng)
    cloth = colour * (0.9 + 0.06 * create_smooth_noise(rng, labels.shape, (40, 40)))
    return blend_images(image, cloth, legs), np.where(legs, np.uint8(LOWER_LABEL), labels)


def measure_colour(image: FloatArray, mask: np.ndarray) -> FloatArray:
    return np.array(cv2.mean(image, mask.view(np.uint8))[:3], np.float32) + 0.01


def _dye(rng: Generator, image: FloatArray, mask: np.ndarray, colour: FloatArray) -> FloatArray:
    """Move the mean of `mask` to `colour`, and keep its folds and seams at a contrast that suits that colour."""
    if np.count_nonzero(mask) < MIN_REGION_PIXEL_COUNT:
        return image
    luminance = cv2.cvtColor(image, cv2.COLOR_RGB2GRAY)
    mean, deviation = (each.item() for each in cv2.meanStdDev(luminance, mask=mask.view(np.uint8)))
    contrast = min(rng.uniform(0.5, 1.3) / (mean + 0.1), rng.uniform(0.15, 0.45) / (deviation + 0.01))
    shading = 1 + (luminance - mean) * float(contrast * (1.2 - 0.7 * colour.mean()))
    return blend_images(image, cv2.merge([shading * float(channel) for channel in colour]), mask)


def _print_pattern(rng: Generator, image: FloatArray, mask: np.ndarray, fabrics: list[RgbImage]) -> FloatArray:
    if rng.random() < 0.25:
        pattern = create_patterned_background(rng, mask.shape)
    else:
        fabric = fabrics[rng.integers(len(fabrics))]
        height, width = fabric.shape[:2]
        centre = fabric[height * 3 // 10 : height * 7 // 10, width * 2 // 5 : width * 3 // 5]
        placement = cv2.getRotationMatrix2D((0, 0), rng.normal(0, 5), rng.uniform(0.5, 1.3))
        pattern = cv2.warpAffine(centre, placement, mask.shape[::-1], borderMode=cv2.BORDER_REFLECT) / np.float32(255)
    luminance = cv2.cvtColor(image, cv2.COLOR_RGB2GRAY) + 0.1
    shading = np.clip(luminance / float(cv2.mean(luminance, mask.view(np.uint8))[0] + 0.01), 0.4, 1.4)
    return blend_images(image, pattern * shading[..., None], mask)


def blend_images(image: FloatArray, replacement: FloatArray, mask: np.ndarray) -> FloatArray:
    return alterations.blend_images(image, replacement, blur_image(mask, EDGE_SIGMA_PIXELS))
