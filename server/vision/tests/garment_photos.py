"""Synthetic photos of the sample garments, with their true masks."""

import numpy as np
from PIL import Image

from dev.sample_files import load_sample_array

PHOTO_SHAPE = (640, 560)
GARMENT_SIZE = (440, 520)


def create_plain_background(colour):
    return np.full((*PHOTO_SHAPE, 3), colour, np.uint8)


def create_striped_bedding():
    bedding = create_plain_background((226, 220, 206))
    bedding[:, np.arange(PHOTO_SHAPE[1]) % 48 < 14] = (150, 168, 190)
    return bedding


def photograph_garment(file_name, background):
    """Return the sample garment centred on `background`, and its boolean mask."""
    garment = Image.fromarray(load_sample_array(f"products/{file_name}"))
    garment.thumbnail(GARMENT_SIZE)
    layer = Image.new("RGBA", PHOTO_SHAPE[::-1])
    layer.paste(garment, ((layer.width - garment.width) // 2, (layer.height - garment.height) // 2))
    photo = Image.alpha_composite(Image.fromarray(background).convert("RGBA"), layer)
    return np.array(photo.convert("RGB")), np.array(layer)[..., 3] > 127
