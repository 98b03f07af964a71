"""Adds a beard, a high collar, or the hair or headwear of another person. Images are float32 sRGB in 0..1."""

import cv2
import numpy as np
from numpy.random import Generator

from training.garments.augmentation import create_smooth_noise, sample_colour
from training.parser.labels import HAIR_LABEL, SKIN_LABEL, UPPER_LABEL, LabelledPerson
from training.parser.recolouring import HAIR_COLOURS, blend_images, measure_colour
from vision.arrays import FloatArray, Mask, Points
from vision.avatar.parser_network import FACE_GUIDE_INDEX
from vision.raster import resize_image

MAX_BEARD_LENGTH_PIXELS = 14


def transplant_hair(
    rng: Generator, image: FloatArray, labels: np.ndarray, face: Mask, donor: LabelledPerson
) -> tuple[FloatArray, np.ndarray]:
    """Return `image` and `labels` with the hair of `donor` around `face`."""
    centre, size = _measure_face(face)
    donor_centre, donor_size = _measure_face(resize_image(donor.guides[..., FACE_GUIDE_INDEX], donor.labels.shape))
    linear = size / donor_size * np.diag([rng.choice([-1, 1]), rng.uniform(1, 1.15)])
    placement = np.column_stack([linear, centre - linear @ donor_centre])
    photo = cv2.warpAffine(donor.photo, placement, face.shape[::-1]).astype(np.float32) / 255
    hair = cv2.warpAffine(donor.labels, placement, face.shape[::-1], flags=cv2.INTER_NEAREST) == HAIR_LABEL
    hair &= face < 0.5
    return blend_images(image, photo, hair), np.where(hair, np.uint8(HAIR_LABEL), labels)


def draw_beard(rng: Generator, image: FloatArray, labels: np.ndarray, face: Mask) -> tuple[FloatArray, np.ndarray]:
    """Only the part outside `face` is labelled as hair, because the face mesh includes the rest."""
    centre, size = _measure_face(face)
    noise = create_smooth_noise(rng, face.shape, (face.shape[0] // 3, face.shape[1] // 2))
    beard = np.roll(face, rng.integers(3, MAX_BEARD_LENGTH_PIXELS), axis=0) + 0.1 * noise[..., 0] > 0.55
    beard &= np.arange(len(face))[:, None] > centre[1]
    beard &= np.roll(face, -round(size * rng.uniform(0.15, 0.4)), axis=0) < 0.5
    colour = HAIR_COLOURS[rng.choice([0, 0, 1, 1, 2, -1])] * (1 + 0.2 * noise)
    return blend_images(image, colour, beard), np.where(beard & (face < 0.5), np.uint8(HAIR_LABEL), labels)


def draw_high_collar(
    rng: Generator, image: FloatArray, labels: np.ndarray, face: Mask
) -> tuple[FloatArray, np.ndarray]:
    """Cover the neck with the top's colour, or with that of a layer under the top."""
    centre, size = _measure_face(face)
    rows, columns = np.ogrid[: face.shape[0], : face.shape[1]]
    offsets = (columns - centre[0]) / size
    depths = (rows - centre[1]) / size + 0.8 * np.minimum(offsets**2, 0.2)
    collar = (labels == SKIN_LABEL) & (face < 0.3) & (np.abs(offsets) < 0.9)
    collar &= (depths > rng.uniform(0.6, 0.85)) & (depths < 2.5)
    colour = [measure_colour(image, labels == UPPER_LABEL), sample_colour(rng), 0.9][rng.choice(3, p=(0.5, 0.3, 0.2))]
    shading = np.clip(0.6 + 0.4 * image.mean(axis=2, keepdims=True) / measure_colour(image, collar).mean(), 0, 1.1)
    cloth = np.broadcast_to(colour * shading, image.shape).astype(np.float32)
    return blend_images(image, cloth, collar), np.where(collar, np.uint8(UPPER_LABEL), labels)


def _measure_face(face: Mask) -> tuple[Points, float]:
    """Return the centre and the square root of the area, in pixels."""
    moments = cv2.moments(face)
    area = moments["m00"] + 1e-3
    return np.array([moments["m10"], moments["m01"]]) / area, float(np.sqrt(area))
