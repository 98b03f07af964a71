"""Models a hem as a parabola between its two corners. Its depth is that of its middle below them, in pixels."""

import numpy as np

from vision.arrays import FloatArray, Mask, Points
from vision.garment.cutout import Cutout
from vision.garment.leg_back import hide_leg_backs
from vision.garment.parts import Tube
from vision.layer import Layer
from vision.raster import fill_polygon, sample_image, smoothstep

# From the middle of the hem, per half width. Corners are often rounded.
SAMPLE_OFFSETS = np.linspace(-0.8, 0.8, 17)
OUTLINE_OFFSETS = np.linspace(-1, 1, 21)
# Per half width. A spread skirt ends in a deep arc.
CANDIDATE_DEPTHS = np.linspace(-0.4, 0.8, 150)
# Pleats and lace reach this far below the arc. Whatever hangs lower is lining or background.
MAX_SKIRT_BULGE_PIXELS = 7
EDGE_SOFTNESS_PIXELS = 1.6


def measure_hem_depth(fabric: Layer, corners: Points) -> float:
    """Return the depth of the parabola that has half of its points on `fabric`."""
    depths = CANDIDATE_DEPTHS * np.ptp(corners[:, 0]) / 2
    alphas = sample_image(fabric.pixels, _create_arcs(corners, depths, SAMPLE_OFFSETS) - fabric.box.origin)[..., 3]
    return float(depths[0] + (depths[1] - depths[0]) * np.median(alphas.sum(axis=0)))


def redraw_leg_hems(cutout: Cutout, legs: tuple[Tube, ...]) -> tuple[Tube, ...]:
    """End each of `legs` in a smooth arc, without the nicks and bumps of the cut-out or the back of the leg."""
    arcs = [_fit_arc(leg) for leg in legs]
    return tuple(
        _end_leg_at_arc(Cutout(colour, cutout.alpha), leg, arc)
        for colour, leg, arc in zip(hide_leg_backs(cutout, arcs), legs, arcs, strict=True)
    )


def trim_skirt_hem(cutout: Cutout, skirt: Tube) -> Tube:
    arc = _fit_arc(skirt)
    arc[:, 1] += MAX_SKIRT_BULGE_PIXELS
    is_kept = _fill_above_arc(arc, cutout)
    return Tube(skirt.layer.crop_to(cutout.box).apply_mask(is_kept).trim_margins(), skirt.side_edges)


def _end_leg_at_arc(cutout: Cutout, leg: Tube, arc: Points) -> Tube:
    left_side, right_side = leg.side_edges[:, 2:-1]
    inside = fill_polygon(np.vstack([left_side, arc, right_side[::-1]]), cutout.alpha.shape)
    alpha = np.maximum(leg.layer.crop_to(cutout.box).alpha * _fill_above_arc(arc, cutout), inside)
    return Tube(Layer.from_colour(cutout.colour, alpha, cutout.box).trim_margins(), leg.side_edges)


def _fit_arc(tube: Tube) -> Points:
    corners = tube.side_edges[:, -1]
    return _create_arcs(corners, np.array([measure_hem_depth(tube.layer, corners)]), OUTLINE_OFFSETS)[0]


def _create_arcs(corners: Points, depths: FloatArray, offsets: FloatArray) -> Points:
    """Return the points, (depths, offsets, 2), of a parabola of each of `depths`. `offsets` run from -1 to 1."""
    chord = corners.mean(axis=0) + np.outer(offsets, corners[1] - corners[0]) / 2
    return chord + np.outer(depths, 1 - offsets**2)[..., None] * (0, 1)


def _fill_above_arc(arc: Points, cutout: Cutout) -> Mask:
    heights = np.interp(np.arange(cutout.width), *arc.T) - np.arange(len(cutout.alpha))[:, None]
    return smoothstep(-EDGE_SOFTNESS_PIXELS, EDGE_SOFTNESS_PIXELS, heights)
