"""Opens a crew neck, which lies flat or askew in its photo, to the round arc that it has on a neck."""

from dataclasses import replace

import cv2
import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.cutout import Cutout
from vision.garment.neckline import NeckOpening
from vision.layer import Box
from vision.raster import sample_image, smoothstep

# The arc is (1 - x ** 2) ** ARC_EXPONENT: 1 is a parabola and 0.5 an ellipse.
ARC_EXPONENT = 0.68
ARC_OFFSETS = np.sin(np.linspace(-np.pi / 2, np.pi / 2, 81))
MIN_DEPTH_PER_WIDTH = 0.3
# In half chest widths: the fabric moves by at most MAX_SHIFT at the edge, and not at all REACH beyond it.
MAX_SHIFT = 0.08
REACH = 0.4


def round_crew_neck(cutout: Cutout, opening: NeckOpening, unit: float) -> tuple[Cutout, NeckOpening]:
    """Move the fabric along rays from the middle of the opening's ends, so that a neckband keeps its width."""
    ends = opening.edge[[0, -1]]
    centre, across = ends.mean(axis=0), (ends[1] - ends[0]) / 2
    depth = max(opening.edge[:, 1].max() - centre[1], 2 * MIN_DEPTH_PER_WIDTH * across[0])
    arc = np.outer(ARC_OFFSETS, across) + np.outer((1 - ARC_OFFSETS**2) ** ARC_EXPONENT, (0, depth))
    angles, arc_radii = _convert_to_polar(arc)
    edge_angles, edge_radii = _convert_to_polar(opening.edge - centre)
    order = np.argsort(edge_angles)
    radii = np.interp(angles, edge_angles[order], edge_radii[order])
    shifts = np.clip(arc_radii - radii, -MAX_SHIFT * unit, MAX_SHIFT * unit)
    edge = centre + arc * ((radii + shifts) / arc_radii)[:, None]

    box = Box.from_points(edge, REACH * unit).intersect(cutout.box)
    offsets = box.create_grid() - centre
    pixel_angles, pixel_radii = _convert_to_polar(offsets)
    depths = pixel_radii - np.interp(pixel_angles, angles, radii + shifts)
    pixel_shifts = np.interp(pixel_angles, angles, shifts) * smoothstep(REACH * unit, 0, np.abs(depths))
    points = centre + offsets * (1 - pixel_shifts / np.maximum(pixel_radii, 1))[..., None]
    colour, alpha = cutout.colour.copy(), cutout.alpha.copy()
    for image in (colour, alpha):
        image[box.get_slices(cutout.box)] = sample_image(image, points, cv2.BORDER_REPLICATE)
    return Cutout(colour, alpha), replace(opening, edge=edge)


def _convert_to_polar(offsets: Points) -> tuple[FloatArray, FloatArray]:
    """Return the angles from straight down, positive towards the right, and the radii."""
    return np.arctan2(offsets[..., 0], offsets[..., 1]), np.linalg.norm(offsets, axis=-1)
