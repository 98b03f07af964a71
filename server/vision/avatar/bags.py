"""Decides which bags stay in front of a new bottom, and what shows in place of a removed one."""

from collections.abc import Iterable

import numpy as np

from vision.avatar.cloth_outline import OVERLAP, select_rows
from vision.avatar.foreign_items import select_bags
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.layer import CANVAS, Layer, composite_layers
from vision.raster import dilate_mask, keep_seeded_components


def select_kept_bags(subject: Subject) -> np.ndarray:
    """Return the bags that reach above the hips, where they hide the top or an arm. A lower one hangs from a hand."""
    above_hips = select_rows(bottom=subject.measurement.shape.hip_centre[1])
    return keep_seeded_components(subject.label_map == Region.BAG, above_hips)


def complete_legs(legs: Layer, bare_legs: Iterable[Layer], subject: Subject) -> Layer:
    """Return the photographed `legs`, with the modelled `bare_legs` where a bag hides them."""
    bags = select_bags(subject.label_map)
    if legs.is_empty or not bags.any():
        return legs
    backing = composite_layers(bare_legs, CANVAS).apply_mask(dilate_mask(bags, 2 * OVERLAP))
    return composite_layers([backing.trim_margins(), legs])
