"""Fills holes that segmentation cut into the clothes, and leaves the gaps beside the arms. Distances are in pixels."""

import numpy as np
from scipy.ndimage import find_objects, label
from scipy.special import logit

from vision.arrays import Mask
from vision.avatar.colour_model import ColourIndex
from vision.avatar.figure import Figure
from vision.avatar.person_probability import MAX_PROBABILITY
from vision.avatar.regions import Region
from vision.raster import dilate_mask, erode_mask, keep_seeded_components

CLOTH_REGIONS = (Region.UPPER, Region.LOWER)
# Of a hole's border. The gaps between fingers and beside a bare arm border on more skin.
MIN_CLOTH_BORDER_SHARE = 0.55
BORDER_WIDTH = 2
CLOTH_SAMPLE_REACH = 40
SAMPLE_MARGIN = 3
MIN_HOLE_AREA = 12
# Summed over a hole's colours, its shape and MediaPipe's mask.
MIN_CLOTH_LOG_ODDS = 1.4


def fill_cloth_holes(figure: Figure, label_map: np.ndarray, coarse_mask: Mask) -> np.ndarray:
    """Give each false hole the label of the garment around it. `coarse_mask` is MediaPipe's mask of the person."""
    is_image_border = np.ones_like(figure.silhouette)
    is_image_border[1:-1, 1:-1] = False
    backdrop = keep_seeded_components(~figure.silhouette, is_image_border)
    holes, _ = label(~figure.silhouette & ~backdrop)
    result = label_map.copy()
    for index, (hole_rows, _) in enumerate(find_objects(holes), 1):
        rows = slice(max(hole_rows.start - CLOTH_SAMPLE_REACH, 0), hole_rows.stop + CLOTH_SAMPLE_REACH)
        hole = holes[rows] == index
        if hole.sum() < MIN_HOLE_AREA or not _is_within_cloth(hole, label_map[rows]):
            continue
        region, colour_odds = _match_garment(
            ColourIndex(figure.colours.bins[rows]), hole, label_map[rows], backdrop[rows]
        )
        # A real gap is a tall slit.
        shape_odds = hole.sum() / hole.any(axis=1).sum() ** 2
        mask_log_odds = logit(min(coarse_mask[rows][hole].mean(), MAX_PROBABILITY))
        if np.log(colour_odds * min(shape_odds, 1)) + mask_log_odds > MIN_CLOTH_LOG_ODDS:
            result[rows][hole] = region
    return result


def _is_within_cloth(hole: np.ndarray, label_map: np.ndarray) -> bool:
    border = label_map[dilate_mask(hole, BORDER_WIDTH) & ~hole]
    return bool(np.isin(border, CLOTH_REGIONS).mean() > MIN_CLOTH_BORDER_SHARE)


def _match_garment(
    colours: ColourIndex, hole: np.ndarray, label_map: np.ndarray, backdrop: np.ndarray
) -> tuple[Region, float]:
    """Return the nearby garment that is most like `hole` in colour, and its odds against the backdrop."""
    backdrop_likelihood = colours.compute_likelihood(erode_mask(backdrop, SAMPLE_MARGIN), includes_shadows=True)[hole]
    is_near = dilate_mask(hole, CLOTH_SAMPLE_REACH)
    odds = {}
    for region in CLOTH_REGIONS:
        samples = erode_mask(label_map == region, SAMPLE_MARGIN) & is_near
        if samples.any():
            odds[region] = float(np.median(colours.compute_likelihood(samples)[hole] / backdrop_likelihood))
    return max(odds.items(), key=lambda item: item[1], default=(Region.BACKGROUND, 1.0))
