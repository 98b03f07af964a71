"""Shades the new fabric of a figure with generated folds, the body's form and the exposure of the person's photo."""

import numpy as np

from vision.arrays import RgbImage
from vision.body.posing import PosedBody
from vision.folds.sampler import sample_folds
from vision.layer import Box
from vision.raster import blur_image, resize_image, smoothstep
from vision.render.body_shading import extract_body_shading
from vision.render.figure import Figure, Material
from vision.render.fold_field import create_fold_field
from vision.render.fold_relief import compute_relief, light_relief, ripple_outline
from vision.render.outfit import Outfit
from vision.warp.mesh import shade_pixels

# Canvas pixels per cell of the grid on which shading is computed.
GRID_STEP = 3
MARGIN_PIXELS = 8
# A photo whose highlights are below this is dim, and dims the garments down to MIN_EXPOSURE_GAIN.
REFERENCE_WHITE = 0.85
MIN_EXPOSURE_GAIN = 0.97
# Fabric in this range of brightness is dimmed, so that its highlights show.
WHITE_RANGE = (0.88, 1.0)
WHITE_GAIN = 0.972
# Pale fabric reflects light into its own creases, which weakens them.
BLACK_FOLD_CONTRAST = 1.9
WHITE_FOLD_CONTRAST = 0.65
HIGHLIGHT_HEADROOM_SHARE = 0.5
INTERREFLECTION = 0.7
# An outer layer hides this much of the body's form.
OUTER_FORM_SHARE = 0.5


def estimate_exposure_gain(photo: RgbImage) -> float:
    white_point = np.percentile(photo[::8, ::8].max(axis=2), 98) / 255
    return float(np.clip(white_point / REFERENCE_WHITE, MIN_EXPOSURE_GAIN, 1))


def shade_fabric(figure: Figure, body: PosedBody, exposure_gain: float, outfit: Outfit) -> None:
    """Shade `figure` in place."""
    is_new_fabric = figure.material_map > Material.KEPT_FABRIC
    if not is_new_fabric.any():
        return
    bounds = Box.from_mask(is_new_fabric)
    corners = figure.layer.box.origin + np.array([[bounds.left, bounds.top], [bounds.right, bounds.bottom]])
    box = Box.from_points(corners, MARGIN_PIXELS).intersect(figure.layer.box)
    window = box.get_slices(figure.layer.box)
    materials = figure.material_map[window][::GRID_STEP, ::GRID_STEP]
    grid_torso_length = body.shape.torso_length / GRID_STEP
    points = GRID_STEP * Box(0, 0, *materials.shape[::-1]).create_grid() + box.origin
    field = create_fold_field(body.shape, outfit, materials, points)
    folds = sample_folds(field.directions, field.amplitudes, grid_torso_length, body.seed)
    relief = compute_relief(folds, field.hanging_shares)
    form = extract_body_shading(body.render_original_upper(), box, materials.shape, grid_torso_length)
    form_shares = (materials == Material.TOP) + OUTER_FORM_SHARE * (materials == Material.OUTER)
    form_shares *= smoothstep(body.shape.hip_centre[1], body.shape.waist_y, points[..., 1])
    pixels = figure.layer.pixels[window]
    brightness = pixels[..., 1].copy()
    fold_contrast = BLACK_FOLD_CONTRAST + (WHITE_FOLD_CONTRAST - BLACK_FOLD_CONTRAST) * brightness
    log_gain = fold_contrast * light_relief(relief, box.shape)
    log_gain += resize_image(form * blur_image(form_shares, 1), box.shape)
    dimming = np.minimum(exposure_gain, 1 - (1 - WHITE_GAIN) * smoothstep(*WHITE_RANGE, brightness))
    gains = np.minimum(dimming * np.exp(log_gain, dtype=np.float32), 1 + HIGHLIGHT_HEADROOM_SHARE * (1 - brightness))

    gains = 1 + (gains - 1) * blur_image(is_new_fabric[window], 0.7)
    pixels[:] = ripple_outline(shade_pixels(pixels, gains, INTERREFLECTION), relief, materials)
