"""Corrects the label map where one piece of clothing ends and the next, or the floor, begins."""

from dataclasses import replace

import numpy as np

from vision.avatar.belts import relabel_belt
from vision.avatar.figure import Figure
from vision.avatar.hems import relabel_top_hem, relabel_trouser_hems
from vision.avatar.regions import Region
from vision.avatar.soles import relabel_soles


def repair_clothing_labels(figure: Figure, label_map: np.ndarray, is_one_piece: bool) -> tuple[Figure, np.ndarray]:
    """Return the figure with its corrected silhouette, and the label map. One piece stays divided at the waist."""
    if not is_one_piece:
        label_map = relabel_belt(figure, relabel_top_hem(figure, label_map))
    label_map = relabel_soles(figure, relabel_trouser_hems(figure, label_map))
    return replace(figure, silhouette=label_map != Region.BACKGROUND), label_map
