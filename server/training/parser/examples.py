"""Samples augmented examples of labelled people. Images are float32 sRGB in 0..1."""

from collections.abc import Sequence

import cv2
import numpy as np
from numpy.random import Generator

from training.garments.augmentation import (
    create_shop_background,
    create_smooth_noise,
    sample_colour,
    shift_colours,
    simulate_camera,
)
from training.parser.arm_gaps import select_arm_gaps
from training.parser.head_augmentation import draw_beard, draw_high_collar, transplant_hair
from training.parser.labels import BACKGROUND_LABEL, HAIR_LABEL, STORED_SHAPE, LabelledPerson, encode_classes
from training.parser.recolouring import add_leggings, measure_colour, recolour_person
from vision.arrays import FloatArray, Mask, RgbImage
from vision.avatar.parser_network import BACKDROP_GUIDE_INDEX, FACE_GUIDE_INDEX, GUIDE_STRIDE, ParserClass
from vision.raster import blur_image, dilate_mask, fill_unknown, resize_image

# An example is the middle of the canvas. The second shape has the scale of inference.
SHAPE_BY_HEIGHT = {384: (384, 160), 512: (512, 224)}
BACKDROP_SHAPE = (384, 288)
# In the order of `ParserExamples.sources`.
SOURCE_PROBABILITIES = (0.64, 0.2, 0.16)
# Of the replaced backdrops.
STUDIO_PROBABILITY = 0.3
EDGE_WEIGHT = 3.0
MIN_DONOR_HAIR_SHARE = 0.011
PERSON_MARGIN_PIXELS = 5


class ParserExamples:
    def __init__(
        self, sources: Sequence[list[LabelledPerson]], fabrics: list[RgbImage], shape: tuple[int, int], seed: int
    ) -> None:
        """`sources` are street photos, portraits and renders. `fabrics` give prints and domestic backdrops."""
        self.sources, self.fabrics, self.shape = sources, fabrics, shape
        street_photos, portraits, _ = sources
        photos = street_photos[: len(portraits)] + portraits
        self.backdrops = [_remove_person(person) for person in photos]
        self.donors = [person for person in photos if (person.labels == HAIR_LABEL).mean() > MIN_DONOR_HAIR_SHARE]
        self.rng = np.random.default_rng(seed)

    def sample_example(self) -> dict[str, np.ndarray]:
        rng = self.rng
        people = self.sources[rng.choice(len(self.sources), p=SOURCE_PROBABILITIES)]
        image, labels, guides = _place_person(rng, people[rng.integers(len(people))], self.shape)
        face = resize_image(guides[..., FACE_GUIDE_INDEX], self.shape)
        if rng.random() < 0.12:
            image, labels = transplant_hair(rng, image, labels, face, self.donors[rng.integers(len(self.donors))])
            backdrop = resize_image((labels != HAIR_LABEL).astype(np.float32), guides.shape[:2])
            guides[..., BACKDROP_GUIDE_INDEX] *= blur_image(backdrop, 0.8)
        if rng.random() < 0.55:
            image = recolour_person(rng, image, labels, self.fabrics)
        if rng.random() < 0.05:
            image, labels = add_leggings(rng, image, labels)
        if rng.random() < 0.06:
            image, labels = draw_high_collar(rng, image, labels, face)
        if rng.random() < 0.1:
            image, labels = draw_beard(rng, image, labels, face)
        if rng.random() < 0.55:
            backdrop = self._sample_backdrop(image, labels)
            if rng.random() < 0.6:
                gaps = select_arm_gaps(rng, labels, guides)
                labels = np.where(gaps, np.uint8(BACKGROUND_LABEL), labels)
                backdrop = backdrop * (1 - float(rng.uniform(0, 0.4)) * gaps[..., None].astype(np.float32))
            image = _replace_backdrop(rng, image, labels, backdrop)
        image = simulate_camera(rng, _change_light(rng, image))
        # Each logit covers 2x2 pixels, of which one is drawn.
        labels = labels[rng.integers(2) :: 2, rng.integers(2) :: 2].copy()
        is_edge = cv2.morphologyEx(labels, cv2.MORPH_GRADIENT, np.ones((3, 3))) > 0
        return {
            "images": np.ascontiguousarray(255 * image.transpose(2, 0, 1)),
            "guides": np.ascontiguousarray(_corrupt_coarse_mask(rng, guides).transpose(2, 0, 1)),
            "labels": labels,
            "weights": np.where(is_edge, np.float32(EDGE_WEIGHT), np.float32(1)),
        }

    def _sample_backdrop(self, image: FloatArray, labels: np.ndarray) -> FloatArray:
        rng = self.rng
        if rng.random() < STUDIO_PROBABILITY:
            return create_shop_background(rng, self.shape) * float(rng.choice([1, rng.uniform(0.7, 1)]))
        sources = self.backdrops if rng.random() < 0.65 else self.fabrics
        height, width = self.shape
        source = resize_image(sources[rng.integers(len(sources))], (height, 2 * width))
        source = np.roll(source, rng.integers(2 * width), axis=1)[:, :width]
        backdrop = shift_colours(rng, source.astype(np.float32) / 255)
        if rng.random() < 0.55:
            return backdrop
        region = labels == encode_classes(rng.choice(list(ParserClass)[1:]))
        colour = measure_colour(image, region) if region.any() else sample_colour(rng)
        detail = (backdrop - backdrop.mean(axis=(0, 1))) * float(rng.uniform(0.05, 0.7))
        return np.clip(detail + colour * float(rng.normal(1, 0.12)), 0, 1)


def _remove_person(person: LabelledPerson) -> RgbImage:
    is_backdrop = ~dilate_mask(person.labels != BACKGROUND_LABEL, PERSON_MARGIN_PIXELS)
    return resize_image(fill_unknown(person.photo.astype(np.float32), is_backdrop), BACKDROP_SHAPE).astype(np.uint8)


def _place_person(
    rng: Generator, person: LabelledPerson, example_shape: tuple[int, int]
) -> tuple[FloatArray, np.ndarray, FloatArray]:
    """Return image, labels and guides: scaled, widened or narrowed, rotated and mirrored."""
    scale = example_shape[0] / STORED_SHAPE[0] * rng.uniform(0.88, 1.07)
    stretch = np.diag([rng.choice([-1, 1]) * rng.uniform(0.9, 1.35), 1])
    linear = cv2.getRotationMatrix2D((0, 0), rng.normal(0, 3), scale)[:, :2] @ stretch
    shift = rng.normal(0, (9, 5))

    def warp_array(array: np.ndarray, shape: tuple[int, int], interpolation: int) -> np.ndarray:
        reduction = shape[0] / example_shape[0]
        matrix = linear * reduction * STORED_SHAPE[0] / array.shape[0]
        offset = (np.array(shape[::-1]) - 1) / 2 + reduction * shift - matrix @ (np.array(array.shape[1::-1]) - 1) / 2
        placement = np.column_stack([matrix, offset])
        return cv2.warpAffine(array, placement, shape[::-1], flags=interpolation, borderMode=cv2.BORDER_REPLICATE)

    guide_shape = (example_shape[0] // GUIDE_STRIDE, example_shape[1] // GUIDE_STRIDE)
    return (
        warp_array(person.photo, example_shape, cv2.INTER_LINEAR).astype(np.float32) / 255,
        warp_array(person.labels, example_shape, cv2.INTER_NEAREST),
        warp_array(person.guides, guide_shape, cv2.INTER_LINEAR),
    )


def _replace_backdrop(rng: Generator, image: FloatArray, labels: np.ndarray, backdrop: FloatArray) -> FloatArray:
    """The person casts a shadow on the wall and on the floor."""
    person = (labels != BACKGROUND_LABEL).astype(np.float32)
    wall_shadow = blur_image(np.roll(person, rng.integers(-14, 15), axis=1), rng.uniform(1, 8))
    shading = 1 - max(0.0, float(rng.uniform(-0.5, 0.5))) * wall_shadow
    shading *= 1 - float(rng.uniform(0, 0.8)) * _draw_floor_shadow(rng, person)
    alpha = np.clip(1.4 * blur_image(person, 0.6) - 0.4, 0, 1)
    return np.asarray(cv2.blendLinear(image, backdrop * shading[..., None], alpha, 1 - alpha), np.float32)


def _draw_floor_shadow(rng: Generator, person: Mask) -> Mask:
    sole_y = np.flatnonzero(person.any(axis=1)).max()
    shear, squash = rng.normal(0, 0.7), rng.choice([-1, 1]) * rng.uniform(0.1, 0.8)
    flattening = np.array([(1, shear, -shear * sole_y), (0, squash, (1 - squash) * sole_y + rng.uniform(-6, 2))])
    return blur_image(cv2.warpAffine(person, flattening, person.shape[::-1]), rng.uniform(0.7, 4))


def _change_light(rng: Generator, image: FloatArray) -> FloatArray:
    gains = rng.normal(1, 0.05, 3) * rng.uniform(0.7, 1.2)
    saturation = rng.uniform(0.6, 1.25) if rng.random() < 0.97 else 0
    image = np.asarray(cv2.transform(image, (saturation * np.eye(3) + (1 - saturation) / 3) * gains), np.float32)
    if rng.random() < 0.3:
        noise = create_smooth_noise(rng, image.shape, (int(rng.integers(3, 9)), int(rng.integers(2, 6))))
        image = image * (1 - float(rng.uniform(0.2, 0.55)) * np.clip(noise * float(rng.uniform(1, 12)), 0, 1))
    if rng.random() < 0.25:
        flare = np.clip(0.15 + 0.15 * create_smooth_noise(rng, image.shape, (4, 2)), 0, 0.5) * float(rng.random())
        image = image + flare * (np.array([1, rng.uniform(0.8, 1), rng.uniform(0.6, 1)], np.float32) - image)
    return np.clip(image, 0, 1)


def _corrupt_coarse_mask(rng: Generator, guides: FloatArray) -> FloatArray:
    """MediaPipe saw the photo before its colours were made confusing, so its errors are added here."""
    if rng.random() < 0.35:
        return guides
    backdrop = blur_image(guides[..., BACKDROP_GUIDE_INDEX], rng.uniform(0.5, 2))
    noise = create_smooth_noise(rng, guides.shape, (14, 6))[..., 0] * float(rng.uniform(0.1, 0.5))
    near_outline = 1 - np.square(2 * blur_image(backdrop, 2.5) - 1)
    guides[..., BACKDROP_GUIDE_INDEX] = np.clip(0.5 + 1.5 * (backdrop - 0.5 + noise * near_outline), 0, 1)
    return guides
