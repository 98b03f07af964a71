"""Dresses a body whose photo shows no top or no bottom in plain ones. Lengths are in torso lengths."""

from dataclasses import replace

import numpy as np

from vision.arrays import Mask
from vision.avatar.arms import blend_into_torso
from vision.avatar.cloth_outline import select_body_width, select_rows
from vision.body.parts import Body, OriginalOutfit, PhotographedArm
from vision.body.shape import SIDES
from vision.layer import CANVAS, Layer, composite_layers
from vision.raster import blur_image, dilate_mask, smooth_outline
from vision.render.base_folds import add_torso_folds
from vision.render.coverage import BASE_GARMENT_COLOUR

NECKLINE_DEPTH = 0.11
INSEAM = 0.25
# A position along the arm.
SLEEVE_END = 0.27
SLEEVE_EASE_PIXELS = 3.0
ROUNDNESS_SIGMA_PIXELS = 14.0
# Brightness of the fabric at its outline and far inside it.
GAIN_RANGE = (0.7, 1.3)


def add_base_top(body: Body) -> Body:
    """Replace every layer of the photographed top, which is skin, by a T-shirt."""
    shape, torso = body.shape, body.torso.layer.crop_to(CANVAS)
    hem_y = shape.hip_centre[1]
    neckline_radii = (np.ptp(shape.neck_points[:, 0]) / 2, NECKLINE_DEPTH * shape.torso_length)
    offsets = (CANVAS.create_grid() - shape.neck_points.mean(axis=0)) / neckline_radii
    neck = (np.linalg.norm(offsets, axis=2) < 1) | (offsets[..., 1] < 0)
    trunk = (torso.alpha > 0.5) | select_body_width(shape, 1) & select_rows(shape.armpits[0, 1], hem_y)
    top = add_torso_folds(_paint_fabric(smooth_outline(trunk & ~neck)), shape)
    arms = tuple(replace(body.arms[side], original=_add_sleeve(body, top, side)) for side in SIDES)
    return replace(
        body,
        outfit=OriginalOutfit(is_one_piece=False, upper_hem_y=hem_y),
        arms=arms,
        photographed_arms=tuple(PhotographedArm(arm.original, depends_on_lower=False) for arm in arms),
        clothes=replace(
            body.clothes,
            neck=torso.apply_mask(dilate_mask(neck, 2)).trim_margins(),
            upper=top,
            inner_top=top,
            upper_tail=top,
        ),
    )


def add_base_bottom(body: Body) -> Body:
    """Paint shorts over the photographed bottom, which is skin."""
    lower = body.clothes.lower
    above_hem = select_rows(bottom=body.shape.crotch[1] + INSEAM * body.shape.torso_length)
    shorts = _paint_fabric(lower.crop_to(CANVAS).alpha * above_hem)
    return replace(body, clothes=replace(body.clothes, lower=composite_layers([lower, shorts])))


def _add_sleeve(body: Body, top: Layer, side: int) -> Layer:
    arm, bare = body.shape.arms[side], body.arms[side].bare.layer
    above_hem = (CANVAS.create_grid() - arm.compute_centres(SLEEVE_END)) @ (arm.joints[1] - arm.joints[0]) < 0
    sleeve = _paint_fabric(smooth_outline(dilate_mask(bare.crop_to(CANVAS).alpha > 0, SLEEVE_EASE_PIXELS) & above_hem))
    skin = bare.apply_mask(dilate_mask(~above_hem, SLEEVE_EASE_PIXELS)[bare.box.get_slices(CANVAS)])
    return composite_layers([skin, blend_into_torso(sleeve, top, arm, side)])


def _paint_fabric(alpha: Mask) -> Layer:
    gains = np.interp(blur_image(alpha, ROUNDNESS_SIGMA_PIXELS), (0.5, 1), GAIN_RANGE)
    return Layer.from_colour(BASE_GARMENT_COLOUR * gains[..., None], alpha, CANVAS).trim_margins()
