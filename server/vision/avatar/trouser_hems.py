"""Levels a trouser hem that parsing divided at random between trousers and shoes of one colour."""

import numpy as np

from vision.avatar.cloth_outline import select_rows
from vision.avatar.figure import Figure
from vision.layer import Box

# In pixels. The hem is searched this far above and below the top of the foot.
HEM_SEARCH_REACH = 30
# The hem is the last row that has this share of the trouser leg's width.
MIN_HEM_WIDTH_SHARE = 0.15
# Distance in Lab, above which parsing can tell the shoe from the trousers.
MAX_COLOUR_DISTANCE = 14.0


def select_hem_notches(figure: Figure, cloth: np.ndarray, foot: np.ndarray) -> np.ndarray:
    """Return the part of `foot` that lies above the end of `cloth`, if both have the same colour."""
    if not foot.any():
        return foot
    box, columns = Box.from_mask(foot), np.arange(foot.shape[1])
    leg = cloth & select_rows(box.top - HEM_SEARCH_REACH, box.top + 2 * HEM_SEARCH_REACH)
    leg &= (columns >= box.left) & (columns < box.right)
    widths = leg.sum(axis=1)
    hem_y = np.flatnonzero(widths > MIN_HEM_WIDTH_SHARE * widths.max()).max(initial=0)
    notches = foot & select_rows(bottom=hem_y + 1) & leg[: box.top].any(axis=0)
    if not notches.any():
        return notches
    notch_colour, leg_colour = (np.median(figure.lab_image[mask], axis=0) for mask in (notches, leg))
    return notches & (np.linalg.norm(notch_colour - leg_colour) < MAX_COLOUR_DISTANCE)
