"""Paints fabric over hang tags, and over what the front keeps of the lining. Lengths are in half chest widths."""

import numpy as np
from scipy.ndimage import label

from vision.garment.cutout import Cutout
from vision.garment.interior import Interior
from vision.garment.lining import find_contrasting_pixels, is_patterned
from vision.garment.neckline import NeckOpening
from vision.garment.outline import fill_above, measure_principal_axis
from vision.raster import blur_image, dilate_mask, fill_unknown, keep_seeded_components

# A print must survive, so a tag needs a core that the network is sure of, and a plausible shape.
MIN_TAG_PROBABILITY = 0.3
MIN_TAG_CORE_PROBABILITY = 0.9
# A chest logo is further from the centre.
MAX_TAG_OFFSET = 0.42
MIN_TAG_ASPECT_RATIO = 1.2
TAG_TILTS_DEGREES = (2, 45)
MIN_CARD_BRIGHTNESS = 0.55
TAG_MARGIN = 0.035
MIN_LINING_PROBABILITY = 0.96
LINING_MARGIN = 0.015
# From the neck opening. Whatever the network marks further down is too uncertain to paint over.
MAX_LINING_DISTANCE = 0.3
TEXTURE_BLUR_PIXELS = 5


def remove_tags(cutout: Cutout, interior: Interior, opening: NeckOpening, unit: float) -> Cutout:
    is_opening = fill_above(opening.edge, cutout.mask.shape) > 0.5
    is_front = cutout.mask & ~is_opening
    tags = _select_tags(cutout, interior, is_opening, opening.bottom[0], unit)
    lining = _select_lining(cutout, interior, is_opening, unit) & opening.shows_back
    region = (dilate_mask(tags, TAG_MARGIN * unit) | dilate_mask(lining, LINING_MARGIN * unit)) & ~is_opening
    return _paint_fabric(cutout, region, is_front & ~region) if region.any() else cutout


def _select_lining(cutout: Cutout, interior: Interior, is_opening: np.ndarray, unit: float) -> np.ndarray:
    """Paint would show more than a remnant does on a patterned fabric."""
    if is_patterned(cutout, find_contrasting_pixels(cutout) & ~is_opening):
        return np.zeros_like(is_opening)
    lining = keep_seeded_components(interior.lining > MIN_LINING_PROBABILITY, is_opening)
    return lining & cutout.mask & ~is_opening & dilate_mask(is_opening, MAX_LINING_DISTANCE * unit)


def _select_tags(
    cutout: Cutout, interior: Interior, is_opening: np.ndarray, centre_x: float, unit: float
) -> np.ndarray:
    """A tag lies on the edge of the neck opening, or hangs below it."""
    patches, count = label(
        keep_seeded_components(interior.tags > MIN_TAG_PROBABILITY, interior.tags > MIN_TAG_CORE_PROBABILITY)
    )
    tags = np.zeros_like(is_opening)
    for patch in (patches == index + 1 for index in range(count)):
        is_central = abs(np.nonzero(patch)[1].mean() - centre_x) < MAX_TAG_OFFSET * unit
        if (patch & is_opening).any() or (is_central and _is_hanging_card(cutout, patch)):
            tags |= patch
    return tags


def _is_hanging_card(cutout: Cutout, patch: np.ndarray) -> bool:
    """A card is taller than it is wide. Unlike a print, it is tilted or pale."""
    degrees, aspect_ratio = measure_principal_axis(patch)
    is_pale = np.median(cutout.colour[patch].min(axis=1)) > MIN_CARD_BRIGHTNESS
    is_portrait = aspect_ratio > MIN_TAG_ASPECT_RATIO and abs(degrees) < TAG_TILTS_DEGREES[1]
    return bool(is_portrait and (is_pale or abs(degrees) > TAG_TILTS_DEGREES[0]))


def _paint_fabric(cutout: Cutout, region: np.ndarray, is_fabric: np.ndarray) -> Cutout:
    """Fill `region` with the colour of the fabric around it and the texture of the fabric below it."""
    fabric = fill_unknown(cutout.colour, is_fabric)
    texture = np.roll(fabric - blur_image(fabric, TEXTURE_BLUR_PIXELS), -region.any(axis=1).sum(), axis=0)
    return cutout.blend_colour(fabric + texture, blur_image(region, 1))
