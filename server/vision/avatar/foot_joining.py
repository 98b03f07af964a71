"""Fits the top of a cut-out foot to a leg, in outline and in colour. Depths are in pixels below the foot's top."""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.avatar.foot_layers import JOIN_DEPTH_PIXELS, FootCutout
from vision.avatar.skin_tone import convert_from_log, convert_to_log
from vision.body.shape import Limb
from vision.layer import Box, Layer, composite_layers
from vision.raster import blur_image, sample_image, smooth_outline, smoothstep
from vision.warp.ankle import measure_leg_on_rows

# From a shoe with a tongue to a boot with a level top.
BOOT_HEIGHT_RANGE_PIXELS = (76, 92)
# The share of a foot's height, from the top, that is deformed to meet the leg.
DEFORMED_SHARE = 0.8
ANKLE_FADE_DEPTH = 12
TONGUE_DEPTH = 14
# Below the join, a bare ankle may leave the leg's outline along a parabola, by this many columns per squared row.
ANKLE_RELEASE_RATE = 0.06
# Differences in log colour: the largest that is corrected, and those in chromaticity between skin and a shoe.
MAX_COLOUR_CORRECTION = 0.4
SKIN_DISTANCE_RANGE = (0.3, 0.12)
# The share of the correction that is left at the toes.
TOE_CORRECTION_SHARE = 0.6
# The top edge of a shoe, in ankle radii: its half width, how far the tongue moves towards a turned toe, where the
# edge descends from the tongue to the collar, and by how much.
COLLAR_RADIUS = 1.06
TONGUE_SHIFT = 0.35
TONGUE_EDGE_RANGE = (0.1, 1.1)
COLLAR_DROP = 0.55
BOOT_TOP_SAG = 0.2
# Beside the leg the edge falls away at these slopes.
HEEL_SLOPE = 1.7
TOE_SLOPE = 0.6
# The top edge rolls away from the light.
COLLAR_ROLL_SIGMA_PIXELS = 1.5
COLLAR_ROLL_DARKENING = 0.22
COLLAR_SHADOW_PIXELS = 3
COLLAR_SHADOW_STRENGTH = 0.55
RIM_SIGMA_PIXELS = 2.5
RIM_DARKENING = 0.25
SOLE_LINE_PIXELS = 2
SOLE_LINE_DARKENING = 0.35
OUTLINE_MARGIN_PIXELS = 8
# Shares of the foot's height, from the top.
RIM_START_SHARES = (0.1, 0.3)
SOLE_LINE_START_SHARES = (0.75, 0.95)


def join_foot_to_leg(foot: FootCutout, leg: Limb, leg_layer: Layer) -> Layer:
    """Return a layer that is drawn over `leg_layer`."""
    if foot.has_bare_ankle:
        layer = _shade_outline(_match_skin_colour(_fit_width(foot, leg, radius_scale=1), leg_layer, foot.skin_colour))
        return layer.apply_mask(_draw_ankle_fade(leg, layer.box))
    layer = _shade_outline(_fit_width(foot, leg, COLLAR_RADIUS))
    collar = _draw_collar(foot, leg, layer.box)
    roll = 1 - blur_image(np.pad(collar, ((1, 0), (0, 0))), COLLAR_ROLL_SIGMA_PIXELS)[1:]
    colour = layer.colour * (1 - COLLAR_ROLL_DARKENING * roll[..., None])
    return _add_collar_shadow(Layer.from_colour(colour, layer.alpha * collar, layer.box), leg)


def _fit_width(foot: FootCutout, leg: Limb, radius_scale: float) -> Layer:
    """Give the foot, at JOIN_DEPTH_PIXELS, `radius_scale` times the width that `leg` has there."""
    source_box = foot.layer.box
    centre_x, radius = measure_leg_on_rows(leg, source_box.top + JOIN_DEPTH_PIXELS)
    leg_box = Box.from_points(np.array([centre_x, source_box.top]), 2 * float(radius))
    box = replace(source_box.union(leg_box), top=source_box.top, bottom=source_box.bottom)
    points = box.create_grid()
    columns, depths = points[..., 0], points[..., 1] - box.top - JOIN_DEPTH_PIXELS
    shares = np.clip(1 - depths / (DEFORMED_SHARE * box.shape[0]), 0, 1) ** 2
    leg_edges = centre_x + radius_scale * radius * np.array([-1, 1])
    # A tongue is narrower than the leg, so a shoe is not widened if it covers the leg further down.
    lower_depth = JOIN_DEPTH_PIXELS if foot.has_bare_ankle else TONGUE_DEPTH
    edges = np.median([foot.measure_edges(JOIN_DEPTH_PIXELS), foot.measure_edges(lower_depth), leg_edges], axis=0)
    points[..., 0] += shares * np.interp(columns, leg_edges, edges - leg_edges)
    return Layer(sample_image(foot.layer.pixels, points - source_box.origin), box)


def _match_skin_colour(foot: Layer, leg: Layer, skin_colour: FloatArray | None) -> Layer:
    """Give the skin of `foot` the colour of `leg`. A foot near the floor, or from another place, has other light."""
    ankle_box = replace(foot.box, bottom=foot.box.top + JOIN_DEPTH_PIXELS)
    ankles = [layer.crop_to(ankle_box) for layer in (foot, leg)]
    is_overlap = ankles[0].alpha * ankles[1].alpha > 0.9
    if not is_overlap.any():
        return foot
    foot_colour, leg_colour = (convert_to_log(np.median(ankle.colour[is_overlap], axis=0)) for ankle in ankles)
    if skin_colour is not None:
        # A strap or the shadow of a hem may lie across the ankle.
        foot_colour = min(foot_colour, convert_to_log(skin_colour), key=lambda each: np.abs(each - leg_colour).sum())
    log_colours = convert_to_log(foot.colour)
    is_skin = smoothstep(*SKIN_DISTANCE_RANGE, blur_image(np.ptp(log_colours - foot_colour, axis=2), 1))
    shares = is_skin * np.linspace(1, TOE_CORRECTION_SHARE, len(is_skin))[:, None]
    correction: FloatArray = np.clip(leg_colour - foot_colour, -MAX_COLOUR_CORRECTION, MAX_COLOUR_CORRECTION)
    return Layer.from_colour(convert_from_log(log_colours + shares[..., None] * correction), foot.alpha, foot.box)


def _shade_outline(foot: Layer) -> Layer:
    """Restore the dark rim and the line under the sole, which a cut-out loses and a white shoe needs."""
    alpha = np.pad(foot.alpha, OUTLINE_MARGIN_PIXELS)
    underside = 1 - blur_image(np.roll(alpha, -SOLE_LINE_PIXELS, axis=0), 1)
    inside = (slice(OUTLINE_MARGIN_PIXELS, -OUTLINE_MARGIN_PIXELS),) * 2
    shares = np.linspace(0, 1, foot.box.shape[0])[:, None]
    darkening = (
        RIM_DARKENING * smoothstep(*RIM_START_SHARES, shares) * (1 - blur_image(alpha, RIM_SIGMA_PIXELS)[inside])
    )
    darkening += SOLE_LINE_DARKENING * smoothstep(*SOLE_LINE_START_SHARES, shares) * underside[inside]
    return Layer.from_colour(foot.colour * (1 - darkening[..., None]), foot.alpha, foot.box)


def _draw_ankle_fade(leg: Limb, box: Box) -> Mask:
    columns, rows = np.moveaxis(box.create_grid(), -1, 0)
    centres, radii = measure_leg_on_rows(leg, rows[:, :1])
    overhangs = ANKLE_RELEASE_RATE * np.maximum(rows - box.top - JOIN_DEPTH_PIXELS, 0) ** 2
    return smoothstep(0, ANKLE_FADE_DEPTH, rows - box.top) * smoothstep(
        -1, 1, radii + overhangs - np.abs(columns - centres)
    )


def _draw_collar(foot: FootCutout, leg: Limb, box: Box) -> Mask:
    """Return the coverage of `box` below the top edge of the shoe, in place of the edge that the old hem left."""
    centre_x, radius = measure_leg_on_rows(leg, box.top)
    columns, rows = np.moveaxis(box.create_grid(), -1, 0)
    offsets = (columns - centre_x) / radius
    drops = COLLAR_DROP * smoothstep(*TONGUE_EDGE_RANGE, np.abs(offsets - TONGUE_SHIFT * foot.turnout))
    drops += smoothstep(*BOOT_HEIGHT_RANGE_PIXELS, box.shape[0]) * (
        BOOT_TOP_SAG * np.maximum(1 - offsets**2, 0) - drops
    )
    slopes = np.interp(foot.turnout * np.sign(offsets), (0, 0.6), (HEEL_SLOPE, TOE_SLOPE))
    drops += slopes * np.maximum(np.abs(offsets) - 1, 0)
    return smooth_outline(rows > box.top + 1 + radius * drops)


def _add_collar_shadow(shoe: Layer, leg: Limb) -> Layer:
    """Add the shadow that the top edge of `shoe` casts on the ankle, as translucent black."""
    box = shoe.box.expand(2 * COLLAR_SHADOW_PIXELS)
    alpha, (columns, rows) = shoe.crop_to(box).alpha, np.moveaxis(box.create_grid(), -1, 0)
    centres, radii = measure_leg_on_rows(leg, rows[:, :1])
    is_above_shoe = (np.maximum.accumulate(alpha) <= alpha) & (rows < shoe.box.top + TONGUE_DEPTH)
    on_ankle = smoothstep(0, 2, radii - np.abs(columns - centres)) * is_above_shoe
    opacity = COLLAR_SHADOW_STRENGTH * on_ankle * blur_image(alpha, COLLAR_SHADOW_PIXELS)
    return composite_layers([Layer.from_colour(np.zeros(3), opacity, box), shoe])
