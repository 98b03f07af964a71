"""Completes a headscarf whose part around the neck was parsed as the top. Lengths are in torso lengths."""

import numpy as np

from vision.avatar.cloth_outline import select_rows
from vision.avatar.long_hair import THROAT_RADIUS
from vision.avatar.regions import Region
from vision.avatar.subject import Subject
from vision.raster import blur_image, dilate_mask, erode_mask, keep_seeded_components, open_mask

THROAT_LENGTH = 0.08
CHEST_LEVELS = (0.2, 0.5)
# Of the throat under the chin, parsed as the top and in the colours of the crown.
MIN_THROAT_SHARE = 0.6
# In CIELAB, between the median colours of the crown and the throat.
MAX_COLOUR_DISTANCE = 15.0
# In CIELAB. A darker crown cannot be told from dark hair above a dark collar.
MIN_LIGHTNESS = 30.0
SMOOTHING_PIXELS = 3


def select_scarf_on_neck(subject: Subject) -> np.ndarray:
    """Return the cloth around the neck if it has the colour of the crown, and not that of the chest."""
    figure, label_map, shape = subject.figure, subject.label_map, subject.measurement.shape
    top = label_map == Region.UPPER
    crown = erode_mask(label_map == Region.HAIR, SMOOTHING_PIXELS) & select_rows(bottom=shape.chin[1])
    chest = top & figure.select_levels(*CHEST_LEVELS)
    throat_axis = shape.chin + np.array([(0, 0), (0, THROAT_LENGTH * shape.torso_length)])
    throat = figure.select_stroke(throat_axis, THROAT_RADIUS) & ~figure.face
    if not (crown.any() and chest.any() and (throat & top).any()):
        return np.zeros_like(top)
    crown_colour, throat_colour = (np.median(figure.lab_image[mask], axis=0) for mask in (crown, throat & top))
    if crown_colour[0] < MIN_LIGHTNESS or np.linalg.norm(crown_colour - throat_colour) > MAX_COLOUR_DISTANCE:
        return np.zeros_like(top)
    is_like_crown = figure.colours.compute_likelihood(crown) > figure.colours.compute_likelihood(chest)
    scarf = (blur_image(is_like_crown, SMOOTHING_PIXELS) > 0.5) & figure.silhouette
    if (scarf & top)[throat].mean() < MIN_THROAT_SHARE:
        return np.zeros_like(top)
    scarf = keep_seeded_components(open_mask(scarf & (figure.levels < CHEST_LEVELS[0]), SMOOTHING_PIXELS), throat)
    return (
        dilate_mask(scarf, 1) & np.isin(label_map, (Region.UPPER, Region.SKIN)) & select_rows(figure.landmarks.nose[1])
    )
