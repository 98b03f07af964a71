"""Recovery of straps that are too thin for the network."""

import cv2
import numpy as np

from vision.layer import Box
from vision.raster import compute_inner_distance, dilate_mask, keep_seeded_components

# A line starts at the garment if it comes this near.
MAX_ROOT_DISTANCE_PIXELS = 2
# A contact shadow runs along the outline, so its mean distance from the garment is smaller.
MIN_MEAN_DISTANCE_PIXELS = 8
MAX_WIDTH_PIXELS = 14
# Relative to the image's area.
MAX_DETACHED_RATIO = 0.001
# A line that starts this near the garment's middle, relative to its width, is a hanger's hook.
MAX_HOOK_OFFSET_RATIO = 0.08


def attach_straps(mask: np.ndarray, resembles_garment: np.ndarray) -> np.ndarray:
    """Add to boolean `mask` the thin lines of `resembles_garment` that lead away from it."""
    candidates = resembles_garment & ~mask
    distance = compute_inner_distance(~mask)
    is_root = distance <= MAX_ROOT_DISTANCE_PIXELS
    lines = keep_seeded_components(dilate_mask(candidates, 1) & ~mask, seeds=is_root)
    # Where the background resembles the garment too, a line is a floorboard's edge or a fold of the bedding.
    if not lines.any() or (candidates & ~lines).mean() > MAX_DETACHED_RATIO:
        return mask

    bounds = Box.from_mask(mask)
    rows, columns = np.nonzero(lines)
    labels = cv2.connectedComponents(lines.astype(np.uint8))[1][lines].astype(np.intp)
    is_central = np.abs(columns - (bounds.left + bounds.right) / 2) <= MAX_HOOK_OFFSET_RATIO * bounds.shape[1]
    # Straps rise from the shoulders, whereas a line from the lower half is a shadow on the floor.
    has_wrong_root = is_root[lines] & (is_central | (rows > (bounds.top + bounds.bottom) / 2))
    is_wide = compute_inner_distance(lines)[lines] > MAX_WIDTH_PIXELS / 2
    mean_distances = np.bincount(labels, distance[lines])[labels] / np.bincount(labels)[labels]
    rejected_labels = labels[is_wide | has_wrong_root | (mean_distances < MIN_MEAN_DISTANCE_PIXELS)]
    result = mask.copy()
    result[rows, columns] = ~np.isin(labels, rejected_labels)
    return result
