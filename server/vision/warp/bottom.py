"""Warps a skirt round both legs, or a trouser leg round each. Lengths are in torso lengths."""

from dataclasses import dataclass

import numpy as np
from scipy.ndimage import binary_fill_holes

from vision.body.shape import SIDES, BodyShape
from vision.garment.cutout import compute_mean_colour
from vision.garment.lengths import evaluate_curve
from vision.garment.parts import Bottom
from vision.layer import Layer, composite_layers
from vision.raster import blur_image, erode_mask, keep_seeded_components, smoothstep
from vision.warp.fit import compute_level_y
from vision.warp.mesh import shade_pixels
from vision.warp.skirt import warp_skirt
from vision.warp.trouser_leg import warp_trouser_leg

MIN_INSEAM = 0.1
# How far the waistband sits below the natural waist, by the trousers' rise per hip width.
WAIST_DROP_BY_RISE = {0.55: 0.16, 0.85: 0.04}
MAX_SLIT_WIDTH_PIXELS = 6
MIN_OPAQUE_ALPHA = 0.995
SEAM_GAIN = 0.7
# The near leg shades the far one from this distance, in pixels, and by half of this share where they touch.
INSEAM_SHADOW_SIGMA_PIXELS = 3
INSEAM_SHADOW_STRENGTH = 0.65
# Depths below the crotch between which that shadow fades in.
INSEAM_SHADOW_RAMP = (-0.08, 0.1)
INSEAM_INTERREFLECTION = 0.6
# Full-length trousers end on the shoe: this far above its toe, and within this range below the ankle.
HEM_CLEARANCE = 0.18
HEM_DROP_RANGE = (0.04, 0.11)
# They also end this far above the heels, which a high camera shows well above the toes.
HEEL_CLEARANCE = 0.14


@dataclass(frozen=True)
class WarpedBottom:
    layer: Layer
    waist_y: float
    has_legs: bool


def compute_waistband_y(bottom: Bottom, shape: BodyShape) -> float:
    if len(bottom.tubes) == 1:
        return shape.waist_y
    return shape.waist_y + shape.torso_length * evaluate_curve(WAIST_DROP_BY_RISE, bottom.rise / bottom.hip_width)


def warp_bottom(bottom: Bottom, shape: BodyShape, waist_y: float) -> WarpedBottom:
    min_hem_y = shape.crotch[1] + MIN_INSEAM * shape.torso_length
    if len(bottom.tubes) == 1:
        hem_y = max(compute_level_y(shape, bottom.hem_level), min_hem_y)
        return WarpedBottom(warp_skirt(bottom, shape, waist_y, hem_y), waist_y, has_legs=False)
    hem_rows = tuple(max(_compute_trouser_hem_y(shape, side, bottom.hem_level), min_hem_y) for side in SIDES)
    # The foot that is lower in the photo is nearer to the camera.
    sides = sorted(SIDES, key=lambda side: hem_rows[side])
    far_leg, near_leg = (warp_trouser_leg(bottom, shape, side, waist_y, hem_rows[side]) for side in sides)
    legs = [_shade_inseam(far_leg, near_leg, shape), near_leg]
    return WarpedBottom(_close_slits(composite_layers(legs)), waist_y, has_legs=True)


def _close_slits(trousers: Layer) -> Layer:
    """Fill, in place, the narrow holes that the uneven edges of the two halves leave where they touch."""
    is_opaque = trousers.alpha >= MIN_OPAQUE_ALPHA
    is_hole = binary_fill_holes(is_opaque) & ~is_opaque
    is_slit = is_hole & ~keep_seeded_components(is_hole, seeds=erode_mask(is_hole, MAX_SLIT_WIDTH_PIXELS / 2))
    seam = np.append(SEAM_GAIN * compute_mean_colour(trousers), 1)
    trousers.pixels[is_slit] += (1 - trousers.pixels[is_slit, 3:]) * seam
    return trousers


def _shade_inseam(leg: Layer, other_leg: Layer, shape: BodyShape) -> Layer:
    depths = (np.arange(leg.box.top, leg.box.bottom) - shape.crotch[1]) / shape.torso_length
    strengths = INSEAM_SHADOW_STRENGTH * smoothstep(*INSEAM_SHADOW_RAMP, depths)[:, None]
    nearness = np.minimum(blur_image(other_leg.crop_to(leg.box).alpha, INSEAM_SHADOW_SIGMA_PIXELS), 0.5)
    return Layer(shade_pixels(leg.pixels, 1 - strengths * nearness, INSEAM_INTERREFLECTION), leg.box)


def _compute_trouser_hem_y(shape: BodyShape, side: int, hem_level: float) -> float:
    ankle_y = shape.legs[side].joints[2, 1]
    heel_lift = min(_measure_heel_lift(shape, each) for each in SIDES)
    clearance = max(HEM_CLEARANCE * shape.torso_length, heel_lift + HEEL_CLEARANCE * shape.torso_length)
    shoe_top_y = shape.feet[side].outline[:, 1].max() - clearance
    full_length_y = ankle_y + shape.torso_length * np.clip((shoe_top_y - ankle_y) / shape.torso_length, *HEM_DROP_RANGE)
    return float(np.interp(hem_level, [1, 2, 3], [compute_level_y(shape, 1), compute_level_y(shape, 2), full_length_y]))


def _measure_heel_lift(shape: BodyShape, side: int) -> float:
    """Return how many pixels the sole under the ankle lies above the lowest point of the foot."""
    outline, leg = shape.feet[side].outline, shape.legs[side]
    points = np.linspace(outline, np.roll(outline, 1, axis=0)).reshape(-1, 2)
    rows = points[np.abs(points[:, 0] - leg.joints[2, 0]) < leg.radii[-1] / 2, 1]
    return float(outline[:, 1].max() - rows.max()) if len(rows) else 0.0
