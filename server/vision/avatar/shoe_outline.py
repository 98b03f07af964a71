"""Restores the parts of a shoe that the silhouette's colour models took for a floor of the same colour."""

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.avatar.regions import Region
from vision.raster import blur_image, erode_mask, fill_unknown, keep_seeded_components, smooth_outline

OUTLINE_SIGMA_PIXELS = 1.5
# Pixels on the outline are mixed with the floor.
SAMPLE_MARGIN_PIXELS = 2
# In CIELAB. Beyond this distance, colour places the edge more exactly than the parser.
MAX_SHOE_COLOUR_DISTANCE = 20.0


def restore_shoe_outlines(lab_image: FloatArray, label_map: np.ndarray, shoe_probability: Mask) -> np.ndarray:
    """Add to each shoe the background pixels that the parser gives it and that continue its colour."""
    shoes = label_map == Region.SHOES
    shoe_colours = fill_unknown(lab_image, erode_mask(shoes, SAMPLE_MARGIN_PIXELS))
    is_similar = np.linalg.norm(lab_image - shoe_colours, axis=2) < MAX_SHOE_COLOUR_DISTANCE
    is_parsed = blur_image(shoe_probability, OUTLINE_SIGMA_PIXELS) > 0.5
    restored = smooth_outline(shoes | is_parsed & is_similar, OUTLINE_SIGMA_PIXELS) > 0.5
    restored = keep_seeded_components(restored, shoes)
    return np.where(restored & (label_map == Region.BACKGROUND), np.uint8(Region.SHOES), label_map)
