"""Shades the edges that the analysis cuts, so that they look sewn. Lengths are in half chest widths."""

import numpy as np

from vision.arrays import FloatArray, Points
from vision.garment.attributes import Neckline
from vision.garment.cutout import Cutout
from vision.garment.neckline import NeckOpening
from vision.layer import Box
from vision.raster import compute_signed_distance, smoothstep

# Brightness by distance from the edge: the fabric turns away at the edge, and its fold catches the light.
ROLLED_EDGE_GAINS = {0: 0.7, 0.012: 0.86, 0.03: 1.04, 0.06: 1}
NECKBAND_SEAM_GAINS = {0.06: 1, 0.078: 0.93, 0.096: 1.01, 0.12: 1}
ARMPIT_RADIUS_PIXELS = 18
# Largest excess of a colour channel over its median round the armpit, beyond that of a pattern.
MAX_ARMPIT_CONTRAST = 0.08


def compute_edge_gains(distances: FloatArray, profile: dict[float, float] = ROLLED_EDGE_GAINS) -> FloatArray:
    return np.interp(distances, list(profile), list(profile.values())).astype(np.float32)


def finish_neck_opening(cutout: Cutout, opening: NeckOpening, unit: float) -> Cutout:
    """Roll the edge, darken the back collar, and give a crew neck the seam of a neckband if the photo shows none."""
    distances = -compute_signed_distance(opening.create_mask(cutout.alpha.shape)) / unit
    gains = compute_edge_gains(distances)
    if opening.neckline == Neckline.CREW and not opening.has_neckband:
        gains *= compute_edge_gains(distances, NECKBAND_SEAM_GAINS)
    return cutout.apply_gains(gains)


def smooth_armpits(cutout: Cutout, armpits: Points) -> Cutout:
    """Fade the speck of pale background in each armpit, which the warp would spread into a blot."""
    colour = cutout.colour.copy()
    for armpit in armpits:
        box = Box.from_points(armpit, ARMPIT_RADIUS_PIXELS).intersect(cutout.box)
        patch = colour[box.get_slices(cutout.box)]
        differences = patch - np.median(patch, axis=(0, 1))
        weights = smoothstep(1, 0.5, np.linalg.norm(box.create_grid() - armpit, axis=2) / ARMPIT_RADIUS_PIXELS)
        limit = MAX_ARMPIT_CONTRAST + np.median(np.abs(differences))
        patch -= weights[..., None] * np.maximum(differences - limit, 0)
    return Cutout(colour, cutout.alpha)
