"""Corrects the label map where one piece of clothing ends and the next, or the floor, begins."""

from dataclasses import replace

import numpy as np
from scipy.ndimage import label

from vision.avatar.drawing import draw_stroke
from vision.avatar.figure import Figure
from vision.avatar.hems import relabel_top_hem, relabel_trouser_hems
from vision.avatar.landmarks import Joint
from vision.avatar.regions import Region
from vision.raster import dilate_mask, keep_seeded_components

# In torso lengths. The gaps beside the arms and between the legs reach beyond this part of the trunk.
TRUNK_RADIUS = 0.24
MAX_TRUNK_LEVEL = 0.9
# Of a hole's border. The gap between the neck and long hair borders on less of the top.
MIN_TOP_BORDER_SHARE = 0.5


def repair_clothing_labels(figure: Figure, label_map: np.ndarray, is_one_piece: bool) -> tuple[Figure, np.ndarray]:
    """Return the figure with its corrected silhouette, and the label map. One piece stays divided at the waist."""
    label_map = _fill_holes_in_top(figure, label_map)
    if not is_one_piece:
        label_map = relabel_top_hem(figure, label_map)
    label_map = relabel_trouser_hems(figure, label_map)
    return replace(figure, silhouette=label_map != Region.BACKGROUND), label_map


def _fill_holes_in_top(figure: Figure, label_map: np.ndarray) -> np.ndarray:
    """A collar, a shirt under a jacket or a print can have the colour of the backdrop."""
    landmarks, background = figure.landmarks, label_map == Region.BACKGROUND
    spine = np.array([landmarks.get_centre(Joint.SHOULDER), landmarks.get_centre(Joint.HIP)])
    trunk = draw_stroke(spine, TRUNK_RADIUS * landmarks.torso_length, label_map.shape) & (
        figure.levels < MAX_TRUNK_LEVEL
    )
    holes, hole_count = label(background & ~keep_seeded_components(background, ~trunk))
    for hole in (holes == index for index in range(1, hole_count + 1)):
        if (label_map[dilate_mask(hole, 1) & ~hole] == Region.UPPER).mean() > MIN_TOP_BORDER_SHARE:
            label_map = np.where(hole, np.uint8(Region.UPPER), label_map)
    return label_map
