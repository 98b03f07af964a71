"""An endless source of training examples: augmented photos, composites and empty backgrounds."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from training.garments import augmentation
from training.garments.photos import LabelledPhoto, load_image
from vision.arrays import FloatArray, Mask
from vision.labels import Category
from vision.layer import Box
from vision.raster import smoothstep

TRAINING_IMAGE_SIDE = 320
EMPTY_BACKGROUND_PROBABILITY = 0.025
HOME_COMPOSITE_PROBABILITY = 0.35
PRODUCT_COMPOSITE_PROBABILITY = 0.6
DYE_PROBABILITY = 0.4
HANGER_PROBABILITY = 0.35
HUNG_CATEGORIES = (Category.TOP, Category.DRESS, Category.OUTERWEAR)
MIN_BACKGROUND_RADIUS_PIXELS = 24
# Sampling weight of a product, relative to a home photo whose contributor sent no other.
PRODUCT_WEIGHT = 0.7
CATEGORY_BALANCE_EXPONENT = 0.35
CONTRIBUTOR_BALANCE_EXPONENT = 0.2


@dataclass(frozen=True)
class Example:
    image: FloatArray
    # None when the photo has no reliable mask.
    mask: Mask | None
    # None for an empty background.
    photo: LabelledPhoto | None


def get_mask_path(mask_directory: Path, photo: LabelledPhoto) -> Path:
    return mask_directory / f"{photo.path.stem}.png"


@cache
def load_pixels(photo: LabelledPhoto, mask_directory: Path) -> tuple[np.ndarray, np.ndarray | None]:
    """Return the 8-bit image and its mask: the alpha channel, a file in `mask_directory`, or None."""
    image = load_image(photo.path, TRAINING_IMAGE_SIDE)
    if image.shape[2] == 4:
        return image, image[..., 3]
    mask_path = get_mask_path(mask_directory, photo)
    return image, np.array(Image.open(mask_path)) if mask_path.exists() else None


def compute_sampling_probabilities(photos: Sequence[LabelledPhoto]) -> FloatArray:
    """Favour rare categories and small contributors: two contributors took more than half of the photos."""
    category_counts = Counter(photo.category for photo in photos)
    contributor_counts = Counter(photo.contributor for photo in photos)
    weights = np.array([category_counts[photo.category] ** -CATEGORY_BALANCE_EXPONENT for photo in photos])
    weights *= [
        contributor_counts[photo.contributor] ** -CONTRIBUTOR_BALANCE_EXPONENT if photo.contributor else PRODUCT_WEIGHT
        for photo in photos
    ]
    return weights / weights.sum()


class ExampleSampler:
    def __init__(
        self, photos: Sequence[LabelledPhoto], mask_directory: Path, shape: tuple[int, int], seed: int
    ) -> None:
        self.photos = photos
        self.probabilities = compute_sampling_probabilities(photos)
        self.mask_directory = mask_directory
        self.shape = shape
        self.rng = np.random.default_rng(seed)

    def sample_example(self) -> Example:
        if self.rng.random() < EMPTY_BACKGROUND_PROBABILITY:
            background = augmentation.simulate_camera(self.rng, self.sample_background())
            return Example(background, np.zeros(self.shape, np.float32), None)
        photo = self.sample_photo()
        pixels, mask_pixels = load_pixels(photo, self.mask_directory)
        image = pixels[..., :3].astype(np.float32) / 255
        if mask_pixels is None:
            return self.augment_photo(photo, image, None)
        mask = np.divide(mask_pixels, 255, dtype=np.float32)
        composite_probability = HOME_COMPOSITE_PROBABILITY if photo.contributor else PRODUCT_COMPOSITE_PROBABILITY
        if pixels.shape[2] == 4 or self.rng.random() < composite_probability:
            return self.create_composite(photo, image, mask)
        return self.augment_photo(photo, image, mask)

    def sample_photo(self) -> LabelledPhoto:
        return self.photos[self.rng.choice(len(self.photos), p=self.probabilities)]

    def augment_photo(self, photo: LabelledPhoto, image: FloatArray, mask: Mask | None) -> Example:
        if mask is None:
            frame = Box(0, 0, image.shape[1], image.shape[0])
            placement = augmentation.sample_placement(self.rng, frame, self.shape, (0.95, 1.25))
        else:
            placement = augmentation.sample_placement(self.rng, Box.from_mask(mask), self.shape, (0.75, 1.08))
            mask = augmentation.apply_placement(mask, placement, self.shape, cv2.BORDER_REPLICATE)
        placed = augmentation.apply_placement(image, placement, self.shape, cv2.BORDER_REPLICATE)
        recoloured = augmentation.shift_colours(self.rng, placed)
        return Example(augmentation.simulate_camera(self.rng, recoloured), mask, photo)

    def create_composite(self, photo: LabelledPhoto, image: FloatArray, mask: Mask) -> Example:
        placement = augmentation.sample_placement(self.rng, Box.from_mask(mask > 0.5), self.shape, (0.6, 1.02))
        placed = augmentation.apply_placement(image, placement, self.shape, cv2.BORDER_REPLICATE)
        if photo.contributor:
            # Tightening a home photo's coarse mask hides the original background, which would reveal the outline.
            mask = smoothstep(0.6, 1, cv2.blur(mask, (3, 3)))
        mask = augmentation.apply_placement(mask, placement, self.shape, cv2.BORDER_CONSTANT)
        background = self.sample_background()
        if self.rng.random() < DYE_PROBABILITY:
            similar_colour = background.mean(axis=(0, 1)) + self.rng.normal(0, 0.04) + self.rng.normal(0, 0.012, 3)
            garment = augmentation.dye_garment(self.rng, placed, mask, np.clip(similar_colour, 0.05, 0.96))
        else:
            garment = augmentation.shift_colours(self.rng, placed)
        if photo.category in HUNG_CATEGORIES and self.rng.random() < HANGER_PROBABILITY:
            background = augmentation.draw_hanger(self.rng, background, mask)
        composite = augmentation.paste_with_shadow(self.rng, garment, mask, background)
        return Example(augmentation.simulate_camera(self.rng, composite), mask, photo)

    def sample_background(self) -> FloatArray:
        if self.rng.random() < 0.35:
            return augmentation.create_shop_background(self.rng, self.shape)
        background = self.sample_surface()
        if self.rng.random() < 0.35:
            # A second surface beyond a straight edge, as where a bed ends.
            normal = self.rng.standard_normal(2)
            offsets = Box(0, 0, *self.shape[::-1]).create_grid() / self.shape[::-1] - 0.5
            is_beyond_edge = offsets @ normal / np.linalg.norm(normal) > self.rng.uniform(0.15, 0.45)
            background = np.where(is_beyond_edge[..., None], self.sample_surface(), background)
        return background

    def sample_surface(self) -> FloatArray:
        """Return a drawn pattern, or a tiled square from a home photo's background or from its fabric."""
        if self.rng.random() < 0.3:
            return augmentation.create_patterned_background(self.rng, self.shape)
        tile = self.sample_tile(is_fabric=self.rng.random() < 0.35)
        placement = augmentation.sample_placement(self.rng, Box(0, 0, *tile.shape[:2]), self.shape, (0.4, 1.2))
        tiled = augmentation.apply_placement(tile, placement, self.shape, cv2.BORDER_REFLECT)
        return augmentation.shift_colours(self.rng, tiled)

    def sample_tile(self, is_fabric: bool) -> FloatArray:
        while True:
            photo = self.sample_photo()
            pixels, mask_pixels = load_pixels(photo, self.mask_directory)
            if mask_pixels is None or photo.contributor is None or photo.category == Category.SHOES:
                continue
            region = np.pad((mask_pixels > 127) == is_fabric, 1).astype(np.uint8)
            _, distance, _, (column, row) = cv2.minMaxLoc(cv2.distanceTransform(region, cv2.DIST_C, 3)[1:-1, 1:-1])
            radius = int(distance) - 3
            if radius >= MIN_BACKGROUND_RADIUS_PIXELS:
                return pixels[row - radius : row + radius, column - radius : column + radius].astype(np.float32) / 255
