"""An endless source of examples for the mask decoder: photos, photos with a dyed garment, and composites."""

from dataclasses import dataclass
from enum import IntEnum
from functools import cache
from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from training.garments import alterations, augmentation, staging
from training.garments.examples import (
    HUNG_CATEGORIES,
    TRAINING_IMAGE_SIDE,
    ExampleSampler,
    compute_sampling_probabilities,
    get_mask_path,
)
from training.garments.photos import LabelledPhoto, load_image
from vision.arrays import FloatArray, Mask, RgbaImage, RgbImage
from vision.detection.garment_types import GarmentType
from vision.detection.matting import remove_fringe
from vision.detection.segmentation import stretch_contrast
from vision.labels import Category
from vision.layer import Box
from vision.raster import blur_image, dilate_mask, erode_mask, fill_unknown, resize_image

PRODUCT_IMAGE_SIDE = 448
EMPTY_PROBABILITY = 0.02
# Of home photos, shop photos, drawings and rendered shoes.
PORTRAIT_SOURCE_PROBABILITIES = (0.6, 0.29, 0.04, 0.07)
LANDSCAPE_SOURCE_PROBABILITIES = (0.36, 0.16, 0.02, 0.46)
# In the order of Treatment.
HOME_TREATMENT_PROBABILITIES = (0.25, 0.15, 0.6)
SHOP_TREATMENT_PROBABILITIES = (0.1, 0.2, 0.7)
STUDIO_PROBABILITY = 0.55
PRINT_PROBABILITY = 0.25
TRIM_PROBABILITY = 0.25
# The garment's share of the frame: distant, as segmentation crops it, and tightly cropped.
FILL_RANGES = ((0.4, 0.75), (0.75, 0.96), (0.96, 1.08))
FILL_PROBABILITIES = (0.1, 0.75, 0.15)
PHOTO_FILL_RANGE = (0.82, 1.05)
# A home photo's mask is exact if this share of its outline has this sRGB contrast.
MIN_DISTINCT_SHARE = 0.8
MIN_OUTLINE_CONTRAST = 0.12
STRAPPED_TYPES = (GarmentType.SLEEVELESS_TOP, GarmentType.SKIRT, GarmentType.DRESS)
SLEEVED_TYPES = (GarmentType.LONG_SLEEVE, GarmentType.HOODIE, GarmentType.JACKET, GarmentType.BLAZER, None)


class Treatment(IntEnum):
    ORIGINAL = 0
    # The garment changes colour, and keeps its real backdrop and shadows.
    DYED = 1
    COMPOSITE = 2


@dataclass(frozen=True)
class Source:
    # The alpha channel is the mask.
    pixels: RgbaImage
    has_backdrop: bool
    has_exact_mask: bool


def convert_to_bytes(image: FloatArray) -> RgbImage:
    return np.asarray(cv2.convertScaleAbs(image, alpha=255), np.uint8)


def has_distinct_outline(image: RgbImage, mask: np.ndarray) -> bool:
    inside, outside = erode_mask(mask, 1), ~dilate_mask(mask, 1)
    outline = mask & ~inside
    sums = [
        blur_image(np.dstack([image, np.ones_like(mask)]) * side[..., None], 1.5)[outline] for side in (inside, outside)
    ]
    inner, outer = (each[:, :3] / (255 * each[:, 3:] + 1e-6) for each in sums)
    return bool((np.linalg.norm(inner - outer, axis=1) > MIN_OUTLINE_CONTRAST).mean() > MIN_DISTINCT_SHARE)


@cache
def load_source(photo: LabelledPhoto, mask_directory: Path) -> Source:
    image = load_image(photo.path, TRAINING_IMAGE_SIDE if photo.contributor else PRODUCT_IMAGE_SIDE)
    if image.shape[2] == 4:
        return Source(image, has_backdrop=False, has_exact_mask=True)
    mask = resize_image(np.array(Image.open(get_mask_path(mask_directory, photo))), image.shape)
    return Source(np.dstack([image, mask]), True, not photo.contributor or has_distinct_outline(image, mask > 127))


class SceneSampler:
    def __init__(
        self, photos: list[LabelledPhoto], shoe_renders: list[LabelledPhoto], mask_directory: Path, seed: int
    ) -> None:
        masked = [photo for photo in photos if get_mask_path(mask_directory, photo).exists()]
        home_photos = [photo for photo in masked if photo.contributor]
        shop_photos = [photo for photo in masked if not photo.contributor]
        # Clothes and shoes are drawn three times as often as bags and accessories.
        shop_photos += 2 * [photo for photo in shop_photos if photo.category not in (Category.BAG, Category.ACCESSORY)]
        drawings = [photo for photo in photos if photo.path.suffix == ".svg"]
        self.groups = (home_photos, shop_photos, drawings, shoe_renders)
        self.home_probabilities = compute_sampling_probabilities(home_photos)
        self.surfaces = ExampleSampler(home_photos, mask_directory, (0, 0), seed)
        self.mask_directory = mask_directory
        self.rng = self.surfaces.rng

    def sample_scene(self, shape: tuple[int, int]) -> tuple[RgbImage, Mask]:
        self.surfaces.shape = shape
        if self.rng.random() < EMPTY_PROBABILITY:
            image, mask = self.sample_backdrop(), np.zeros(shape, np.float32)
        else:
            image, mask = self.stage_garment(self.sample_photo(is_landscape=shape[1] > shape[0]), shape)
        if self.rng.random() < 0.08:
            image = staging.add_window_light(self.rng, image)
        if self.rng.random() < 0.3:
            image = blur_image(image, self.rng.uniform(0.3, 0.8))
        image = image.clip(0, 1)
        if self.rng.random() < 0.5:
            image = augmentation.simulate_camera(self.rng, image)
        pixels = convert_to_bytes(image)
        return stretch_contrast(pixels) if self.rng.random() < 0.65 else pixels, mask

    def sample_photo(self, is_landscape: bool) -> LabelledPhoto:
        index = self.rng.choice(4, p=LANDSCAPE_SOURCE_PROBABILITIES if is_landscape else PORTRAIT_SOURCE_PROBABILITIES)
        group = self.groups[index]
        return group[self.rng.choice(len(group), p=self.home_probabilities if index == 0 else None)]

    def sample_backdrop(self) -> FloatArray:
        if self.rng.random() < STUDIO_PROBABILITY:
            return staging.create_studio_backdrop(self.rng, self.surfaces.shape)
        surface = self.surfaces.sample_surface()
        for _ in range(self.rng.choice([0, 0, 1, 2])):
            centre = self.rng.random(2) * surface.shape[1::-1]
            surface = staging.draw_box(self.rng, surface, centre, self.surfaces.sample_surface())
        return surface

    def stage_garment(self, photo: LabelledPhoto, shape: tuple[int, int]) -> tuple[FloatArray, Mask]:
        rng, source = self.rng, load_source(photo, self.mask_directory)
        treatment = rng.choice(3, p=HOME_TREATMENT_PROBABILITIES if photo.contributor else SHOP_TREATMENT_PROBABILITIES)
        if treatment != Treatment.ORIGINAL and not source.has_exact_mask:
            return self.stage_garment(self.sample_photo(is_landscape=shape[1] > shape[0]), shape)
        is_composite = treatment == Treatment.COMPOSITE
        fill_range = FILL_RANGES[rng.choice(3, p=FILL_PROBABILITIES)] if is_composite else PHOTO_FILL_RANGE
        placement = augmentation.sample_placement(rng, Box.from_mask(source.pixels[..., 3] > 127), shape, fill_range)
        pixels = source.pixels.astype(np.float32) / 255
        mask = augmentation.apply_placement(pixels[..., 3], placement, shape, cv2.BORDER_CONSTANT)
        image = augmentation.apply_placement(pixels[..., :3], placement, shape, cv2.BORDER_REPLICATE)
        if source.has_backdrop and treatment == Treatment.ORIGINAL:
            mask = augmentation.apply_placement(pixels[..., 3], placement, shape, cv2.BORDER_REPLICATE)
            return augmentation.shift_colours(rng, image), mask
        garment = remove_fringe(convert_to_bytes(image), mask.round()).astype(np.float32) / 255
        if source.has_backdrop and treatment == Treatment.DYED:
            backdrop = fill_unknown(image, ~dilate_mask(mask > 0.5, 2))
            return self.paste_garment(photo, garment, mask, backdrop, backdrop), mask
        return self.create_composite(photo, garment, mask)

    def create_composite(self, photo: LabelledPhoto, garment: FloatArray, mask: Mask) -> tuple[FloatArray, Mask]:
        rng, is_shoe = self.rng, photo.category == Category.SHOES
        is_dress = photo.category == Category.DRESS
        if (is_dress or photo.garment_type in STRAPPED_TYPES) and rng.random() < 0.3:
            garment, mask = alterations.add_straps(rng, garment, mask)
        elif photo.category in HUNG_CATEGORIES and not is_dress and photo.garment_type in SLEEVED_TYPES:
            garment, mask = alterations.cut_sleeve_gaps(rng, garment, mask) if rng.random() < 0.2 else (garment, mask)
        backdrop = self.sample_backdrop()
        staged = staging.cast_shadows(rng, self.add_props(photo.category, backdrop, mask), mask, is_shoe)
        if is_shoe and rng.random() < 0.15:
            staged = staging.add_reflection(rng, staged, garment, mask)
        return self.paste_garment(photo, garment, mask, backdrop, staged), mask

    def add_props(self, category: Category, backdrop: FloatArray, mask: Mask) -> FloatArray:
        rng, box = self.rng, Box.from_mask(mask)
        if rng.random() < (0.2 if category == Category.SHOES else 0.06):
            centre = np.array([rng.uniform(box.left, box.right), box.bottom - rng.uniform(0, 0.5) * box.shape[0]])
            backdrop = staging.draw_box(rng, backdrop, centre, self.sample_backdrop())
        if category == Category.SHOES and rng.random() < 0.07:
            return staging.draw_limb(rng, backdrop, mask)
        if category in (*HUNG_CATEGORIES, Category.BOTTOM) and rng.random() < 0.25:
            return staging.draw_hanger(rng, backdrop, mask, has_clips=category == Category.BOTTOM)
        return backdrop

    def paste_garment(
        self, photo: LabelledPhoto, garment: FloatArray, mask: Mask, backdrop: FloatArray, staged: FloatArray
    ) -> FloatArray:
        """Paste the garment on `staged`, often dyed to the colour of the bare `backdrop`."""
        colour = np.median(backdrop[::8, ::8], axis=(0, 1))
        recoloured = alterations.recolour_garment(self.rng, garment, mask, colour, photo.category == Category.SHOES)
        if photo.category == Category.TOP and self.rng.random() < PRINT_PROBABILITY:
            picture = load_source(self.sample_photo(is_landscape=True), self.mask_directory).pixels
            recoloured = alterations.add_print(self.rng, recoloured, mask, picture)
        if photo.category != Category.SHOES and self.rng.random() < TRIM_PROBABILITY:
            recoloured = alterations.add_trims(self.rng, recoloured, mask)
        return alterations.blend_images(staged, recoloured, mask)
