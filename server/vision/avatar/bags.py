"""Decides which bags stay in front of a new bottom, and what shows in place of a removed one."""

from collections.abc import Iterable

import numpy as np

from vision.avatar.cloth_outline import OVERLAP, find_row_range, select_rows
from vision.avatar.foreign_items import select_bags
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.layer import CANVAS, Layer, composite_layers
from vision.raster import dilate_mask, erode_mask, fill_convex_hull, keep_seeded_components

# A hem that is completed behind a bag can end this far above the photographed part.
HEM_SLANT_PIXELS = 40
# Behind a bag that only touches a leg, the modelled one would show as a sliver.
MIN_HIDDEN_RADIUS_PIXELS = 10


def select_kept_bags(subject: Subject) -> np.ndarray:
    """Return the bags that reach above the hips or lie on a coat. Removing one would leave a gap in the top."""
    above_hips = select_rows(bottom=subject.measurement.shape.hip_centre[1])
    top = keep_seeded_components(subject.label_map == Region.UPPER, above_hips)
    on_top = erode_mask(fill_convex_hull(top), OVERLAP)
    return keep_seeded_components(subject.label_map == Region.BAG, above_hips | on_top)


def complete_legs(legs: Layer, bare_legs: Iterable[Layer], subject: Subject) -> Layer:
    """Return the photographed `legs`, with the modelled `bare_legs` where a bag hides them below the hem."""
    bags = select_bags(subject.label_map)
    if legs.is_empty or not bags.any():
        return legs
    _, hem_y = find_row_range(subject.label_map == Region.LOWER, subject.measurement.shape.crotch[1])
    backing = composite_layers(bare_legs, CANVAS)
    hidden = bags & (backing.alpha > 0.5) & select_rows(hem_y - HEM_SLANT_PIXELS)
    hidden = keep_seeded_components(hidden, erode_mask(hidden, MIN_HIDDEN_RADIUS_PIXELS))
    return composite_layers([backing.apply_mask(dilate_mask(hidden, 2 * OVERLAP)).trim_margins(), legs])
