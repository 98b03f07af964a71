"""Extracts what a photo shows through the neck opening, which is drawn behind the neck."""

import numpy as np

from vision.arrays import Points
from vision.garment.attributes import COLLARLESS_NECKLINES
from vision.garment.cutout import Cutout
from vision.garment.neckline import NeckOpening
from vision.garment.outline import fill_above
from vision.garment.sleeves import SEAM_OVERLAP_PIXELS
from vision.layer import Layer
from vision.raster import blur_image, dilate_mask, sample_image

# The fabric's colour is sampled at this offset in pixels from the front edge.
FABRIC_OFFSET = (0, 8)
MAX_FABRIC_DIFFERENCE = 0.3
SHADOW_BRIGHTNESS = 0.8


def extract_back_collar(cutout: Cutout, opening: NeckOpening, neck_points: Points) -> Layer:
    """A label or a hanger would show beside a slim neck, so it takes the colour of the fabric."""
    if not opening.shows_back:
        return Layer.create_empty()
    region = dilate_mask(fill_above(opening.edge, cutout.mask.shape), SEAM_OVERLAP_PIXELS)
    if opening.neckline in COLLARLESS_NECKLINES:
        # Only a hanger rises above the neck points.
        region &= np.arange(len(region))[:, None] > np.interp(np.arange(cutout.width), *neck_points.T)
    fabric_colour = np.median(sample_image(cutout.colour, opening.edge[None] + FABRIC_OFFSET)[0], axis=0)
    layer = cutout.extract_layer(region)
    weights = blur_image(np.abs(layer.colour - fabric_colour).max(axis=2) > MAX_FABRIC_DIFFERENCE, 1)[..., None]
    colour = layer.colour + weights * (SHADOW_BRIGHTNESS * fabric_colour - layer.colour)
    return Layer.from_colour(colour, layer.alpha, layer.box)
