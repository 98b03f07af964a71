"""Finds the hard shadows that the hands cast on the lower garment. Lengths are in torso lengths."""

import numpy as np

from vision.avatar.figure import Figure
from vision.raster import blur_image, dilate_mask, keep_seeded_components, open_mask

# A dark area that continues further from the arms is the shaded side of the garment.
SHADOW_REACH = 0.25
# In CIELAB lightness, per the median around the arms. On a darker garment, a shadow does not show.
MAX_SHADOW_LIGHTNESS = 0.68
MIN_GARMENT_LIGHTNESS = 25.0
# In pixels.
NOISE_SIGMA = 1.5
MIN_SHADOW_RADIUS = 5.0
EDGE_MARGIN = 5.0


def select_hand_shadows(figure: Figure, cloth: np.ndarray, arms: np.ndarray) -> np.ndarray:
    """Return the dark patches of `cloth` that touch `arms` and end near them."""
    is_near = figure.compute_distance_to(arms) < SHADOW_REACH
    lightness = blur_image(figure.lab_image[..., 0], NOISE_SIGMA)
    garment_lightness = np.median(np.append(lightness[cloth & is_near], 0))
    if garment_lightness < MIN_GARMENT_LIGHTNESS:
        return np.zeros_like(cloth)
    dark = open_mask(cloth & (lightness < MAX_SHADOW_LIGHTNESS * garment_lightness), MIN_SHADOW_RADIUS)
    shadows = keep_seeded_components(dark, dilate_mask(arms, EDGE_MARGIN)) & ~keep_seeded_components(dark, ~is_near)
    return dilate_mask(shadows, EDGE_MARGIN)
