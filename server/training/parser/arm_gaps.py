"""Opens narrow gaps between the arms and the trunk, which the labels of street photos usually close."""

import numpy as np
from numpy.random import Generator

from training.parser.labels import BACKGROUND_LABEL, HAIR_LABEL, SKIN_LABEL
from vision.arrays import FloatArray
from vision.avatar.parser_network import ARM_GUIDE_INDICES, LEVEL_GUIDE_INDEX, TORSO_GUIDE_INDEX
from vision.raster import compute_inner_distance, dilate_mask, resize_image

# Shares of the example's height.
SLEEVE_MARGIN_RANGE = (0.01, 0.018)
BARE_ARM_REACH = 0.03
GAP_WIDTH_RANGE = (0.004, 0.016)
# In torso lengths below the hips.
GAP_TOP_RANGE = (-0.68, -0.45)
GAP_BOTTOM_RANGE = (-0.25, 0.2)


def select_arm_gaps(rng: Generator, labels: np.ndarray, guides: FloatArray) -> np.ndarray:
    """Return a lens-shaped strip of the clothes along the inside of each arm that is beside the trunk."""
    height = len(labels)
    is_bone = resize_image(guides[..., ARM_GUIDE_INDICES].max(axis=2), labels.shape) > 0.5
    levels, torso = (resize_image(guides[..., index], labels.shape) for index in (LEVEL_GUIDE_INDEX, TORSO_GUIDE_INDEX))
    arms = dilate_mask(is_bone, rng.uniform(*SLEEVE_MARGIN_RANGE) * height)
    arms |= dilate_mask(is_bone, BARE_ARM_REACH * height) & (labels == SKIN_LABEL)
    is_between = np.logical_or.accumulate(is_bone, axis=1) & np.logical_or.accumulate(is_bone[:, ::-1], axis=1)[:, ::-1]
    top, bottom = rng.uniform(*GAP_TOP_RANGE), rng.uniform(*GAP_BOTTOM_RANGE)
    widths = rng.uniform(*GAP_WIDTH_RANGE) * height * np.sin(np.pi * np.clip((levels - top) / (bottom - top), 0, 1))
    is_cloth = labels & (HAIR_LABEL | SKIN_LABEL | BACKGROUND_LABEL) == 0
    return (compute_inner_distance(~arms) < widths) & ~arms & is_between & is_cloth & (torso < 0.5)
