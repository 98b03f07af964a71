"""Refuses cut-outs that cannot give a believable result."""

import numpy as np

from vision.arrays import RgbaImage
from vision.detection.garment_types import GarmentType
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.cutout import Cutout
from vision.garment.parts import Bodice
from vision.layer import Box

MIN_AREA_PIXELS = 64**2
MAX_ASPECT_RATIO = 6
MIN_FILL_SHARE = 0.1
MIN_SYMMETRY = 0.66
# A garment without sleeves that fills this share of its bounding box is folded, unless it is a tube top or dress.
MIN_FOLDED_FILL_SHARE = 0.88


def check_size(image: RgbaImage) -> None:
    mask = image[..., 3] > 127
    area, shape = mask.sum(), Box.from_mask(mask).shape
    if area < max(MIN_AREA_PIXELS, MIN_FILL_SHARE * np.prod(shape)):
        detail = f"area {area} in {shape} is below MIN_AREA_PIXELS={MIN_AREA_PIXELS} or MIN_FILL_SHARE={MIN_FILL_SHARE}"
        raise UnusablePhotoError(RejectionReason.NO_GARMENT, detail)
    if max(shape) > MAX_ASPECT_RATIO * min(shape):
        detail = f"garment shape {shape} exceeds MAX_ASPECT_RATIO={MAX_ASPECT_RATIO}"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)


def check_symmetry(symmetry: float) -> None:
    if symmetry < MIN_SYMMETRY:
        detail = f"outline symmetry {symmetry:.2f} is below MIN_SYMMETRY={MIN_SYMMETRY}"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)


def check_unfolded(cutout: Cutout, bodice: Bodice) -> None:
    fill_share = cutout.mask.sum() / np.prod(cutout.bounds.shape)
    if bodice.sleeves or fill_share < MIN_FOLDED_FILL_SHARE:
        return
    if not cutout.is_classified_as(GarmentType.SLEEVELESS_TOP, GarmentType.DRESS):
        detail = f"no sleeves, and fill share {fill_share:.2f} reaches MIN_FOLDED_FILL_SHARE={MIN_FOLDED_FILL_SHARE}"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)
