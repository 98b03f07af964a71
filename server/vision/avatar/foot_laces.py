"""Gives a trainer that was stretched from its toe the outline and the laces of the foot model."""

from dataclasses import replace

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.avatar.foot_completion import sample_between_edges
from vision.avatar.foot_layers import JOIN_DEPTH_PIXELS, FootCutout
from vision.avatar.foot_model import FootKind, render_model_foot
from vision.body.shape import OUTWARD_SIGNS
from vision.layer import Box, Layer
from vision.raster import blur_image, fill_unknown, smoothstep

# Laces smear if more of the shoe's height is stretched.
MAX_STRETCH_SHARE = 0.19
# Most closed shoes have laces if they are paler than this, as a whole or at the toe.
MIN_TRAINER_LUMINANCE = 0.5
TOE_SHARE = 0.45  # of the height
# A toe that is narrower this far above its tip is the point of a pump or a boot.
TOE_TIP_HEIGHT_PIXELS = 9
MIN_TOE_TIP_WIDTH_PIXELS = 36
MODEL_COLOUR = np.full(3, 0.85)
MODEL_SCALE_RANGE = (0.9, 1.05)
# The model's laces and seams are finer than this, and their contrast is raised to this power.
LACE_SIGMA_PIXELS = 4
LACE_CONTRAST = 1.5
UPPER_SIGMA_PIXELS = 2.5
# Below the hem, from the photographed texture to the model's.
LACE_FADE_DEPTHS_PIXELS = (14, 8)
# The model's laces are only shading, which a darker upper hides.
MIN_PALE_UPPER_LUMINANCE = 0.35
CLOTH_AND_LACE_PERCENTILES = (25, 97)
# Shares of the shoe's width. The axis runs outwards from the middle, between the tongue and the toe.
LACE_AXIS = (-0.1, 0.22)
LACE_HALF_WIDTH = 0.16
LACE_PITCH_PIXELS = 6.5
LACE_ARCH_PIXELS = 1.5


def is_stretched_trainer(foot: FootCutout) -> bool:
    if foot.has_bare_ankle or foot.added_height <= MAX_STRETCH_SHARE * foot.layer.box.shape[0]:
        return False
    if foot.layer.alpha[-TOE_TIP_HEIGHT_PIXELS].sum() < MIN_TOE_TIP_WIDTH_PIXELS:
        return False
    toe_rows = slice(-round(TOE_SHARE * foot.layer.box.shape[0]), None)
    parts = (_list_colours(foot.layer, rows) for rows in (toe_rows, slice(foot.added_height, None)))
    return any(np.median(colours.mean(axis=1)) > MIN_TRAINER_LUMINANCE for colours in parts)


def restore_laces(foot: FootCutout) -> FootCutout:
    side = int(foot.turnout > 0)
    shoe, model = foot.layer, _place_model(foot, side)
    shoe_rows = np.linspace(0, shoe.box.shape[0] - 1, model.box.shape[0])[:, None]
    colour = sample_between_edges(shoe, model, shoe_rows)
    upper_colours = _list_colours(shoe, slice(foot.added_height + LACE_FADE_DEPTHS_PIXELS[1]))
    cloth_colour, lace_colour = np.percentile(upper_colours, CLOTH_AND_LACE_PERCENTILES, axis=0)
    if cloth_colour.mean() > MIN_PALE_UPPER_LUMINANCE:
        upper = np.minimum(blur_image(colour, UPPER_SIGMA_PIXELS) * _compute_detail_gains(model), 1)
    else:
        cloth = cloth_colour * _compute_detail_gains(model)
        upper = cloth + _draw_laces(model.box, side)[..., None] * (lace_colour - cloth)
    shares = smoothstep(*LACE_FADE_DEPTHS_PIXELS, shoe_rows - foot.added_height)[..., None]
    colour += shares * (upper - colour)
    return replace(foot, layer=Layer.from_colour(colour, model.alpha, model.box))


def _list_colours(shoe: Layer, rows: slice) -> FloatArray:
    return np.asarray(shoe.colour[rows][shoe.alpha[rows] > 0.5])


def _compute_detail_gains(model: Layer) -> FloatArray:
    texture = fill_unknown(model.colour, model.alpha > 0.9)
    return np.asarray((texture / blur_image(texture, LACE_SIGMA_PIXELS)) ** LACE_CONTRAST)


def _draw_laces(box: Box, side: int) -> Mask:
    """Return the coverage of the laces in the model's `box`."""
    height, width = box.shape
    rows, columns = np.ogrid[:height, :width]
    offsets = (columns - (width - 1) / 2) * OUTWARD_SIGNS[side] / width - np.interp(rows / height, (0, 1), LACE_AXIS)
    depths = rows + LACE_ARCH_PIXELS * (1 - (offsets / LACE_HALF_WIDTH) ** 2)
    bars = smoothstep(-0.3, 0.7, np.cos(2 * np.pi * depths / LACE_PITCH_PIXELS))
    return bars * smoothstep(1, -1, (np.abs(offsets) - LACE_HALF_WIDTH) * width)


def _place_model(foot: FootCutout, side: int) -> Layer:
    """Return the model's trainer for `side`, with the size of `foot` and under the same ankle."""
    area_ratio = foot.layer.alpha.sum() / render_model_foot(FootKind.TRAINER, MODEL_COLOUR, scale=1).alpha.sum()
    layer = render_model_foot(FootKind.TRAINER, MODEL_COLOUR, np.clip(np.sqrt(area_ratio), *MODEL_SCALE_RANGE))
    model = FootCutout(layer, turnout=-1, has_bare_ankle=False).turn_outwards(side)
    shift_x = np.mean(foot.measure_edges(JOIN_DEPTH_PIXELS) - model.measure_edges(JOIN_DEPTH_PIXELS))
    return model.translate(round(shift_x), foot.layer.box.bottom - layer.box.bottom).layer
