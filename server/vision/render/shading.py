"""Shades the new fabric of a figure with generated folds, the body's form and the exposure of the person's photo."""

import cv2
import numpy as np

from vision.arrays import FloatArray, RgbImage
from vision.body.posing import PosedBody
from vision.layer import Box
from vision.raster import blur_image, resize_image, smoothstep
from vision.render.body_shading import extract_body_shading
from vision.render.figure import Figure, Material
from vision.render.fold_layout import GRID_STEP, FabricGrid, create_fabric_grid, list_placements, round_to_cells
from vision.render.fold_relief import bend_fabric, draw_folds
from vision.render.outfit import Outfit
from vision.warp.mesh import shade_pixels

MARGIN_PIXELS = 8
# A photo whose highlights are below this is dim, and dims the garments down to MIN_EXPOSURE_GAIN.
REFERENCE_WHITE = 0.85
MIN_EXPOSURE_GAIN = 0.97
# Fabric in this range of brightness is dimmed, so that its highlights show.
WHITE_RANGE = (0.88, 1.0)
WHITE_GAIN = 0.972
# Factors for folds on black and on white fabric. Black shows them by their highlights, and white by their shadows.
SHADOW_CONTRASTS = (1.5, 0.5)
HIGHLIGHT_CONTRASTS = (1.6, 0.15)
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
    box = _find_grid_box(is_new_fabric, figure.layer.box)
    window = box.get_slices(figure.layer.box)
    grid = create_fabric_grid(figure.material_map[window], box)
    placements = list_placements(body.shape, outfit, grid)
    folds, light = draw_folds(placements, outfit.fold_amplitudes, figure.material_map[window], body.seed)
    pixels = bend_fabric(figure.layer.pixels[window], folds, grid.materials)
    brightness = np.asarray(cv2.cvtColor(pixels, cv2.COLOR_RGBA2GRAY), np.float32)
    log_gain = _adapt_contrast(folds + light, brightness) + _compute_body_form(body, grid, box)
    dimming = np.minimum(exposure_gain, 1 - (1 - WHITE_GAIN) * smoothstep(*WHITE_RANGE, brightness))
    gains = np.minimum(dimming * np.exp(log_gain, dtype=np.float32), 1 + HIGHLIGHT_HEADROOM_SHARE * (1 - brightness))
    gains = 1 + (gains - 1) * blur_image(is_new_fabric[window], 0.7)
    figure.layer.pixels[window] = shade_pixels(pixels, gains, INTERREFLECTION)


def _find_grid_box(is_new_fabric: np.ndarray, figure_box: Box) -> Box:
    """Return a box of whole cells round the new fabric."""
    bounds = Box.from_mask(is_new_fabric)
    corners = figure_box.origin + np.array([[bounds.left, bounds.top], [bounds.right, bounds.bottom]])
    return round_to_cells(Box.from_points(corners, MARGIN_PIXELS).intersect(figure_box))


def _adapt_contrast(log_gain: FloatArray, brightness: FloatArray) -> FloatArray:
    shadows, highlights = (
        black + (white - black) * brightness for black, white in (SHADOW_CONTRASTS, HIGHLIGHT_CONTRASTS)
    )
    return log_gain * np.where(log_gain < 0, shadows, highlights)


def _compute_body_form(body: PosedBody, grid: FabricGrid, box: Box) -> FloatArray:
    shape, materials = body.shape, grid.materials
    form = extract_body_shading(body.render_original_upper(), box, materials.shape, shape.torso_length / GRID_STEP)
    shares = (materials == Material.TOP) + OUTER_FORM_SHARE * (materials == Material.OUTER)
    shares *= smoothstep(shape.hip_centre[1], shape.waist_y, grid.points[..., 1])
    return resize_image(form * blur_image(shares, 1), box.shape)
