"""Draws generated folds on the canvas, and bends the fabric and its outline with them."""

from collections.abc import Mapping, Sequence

import cv2
import numpy as np

from vision.arrays import FloatArray
from vision.folds.panels import Panel
from vision.folds.sampler import sample_folds
from vision.layer import Box
from vision.raster import blur_image, compute_inner_distance, resize_image, smoothstep
from vision.render.figure import NEW_FABRICS, Material
from vision.render.fold_layout import GRID_STEP, Placement

# Deviation of the log luminance on a mid-grey fabric that is smooth in its photo.
FOLD_STRENGTHS = {Panel.SLEEVE: 0.065, Panel.LEG: 0.056, Panel.TORSO: 0.06, Panel.SKIRT: 0.05}
# The drape in a garment's photo replaces most of a skirt's folds, but has no elbow or knee creases.
AMPLITUDE_EXPONENTS = {Panel.SLEEVE: 0.6, Panel.LEG: 0.6, Panel.TORSO: 1.0, Panel.SKIRT: 1.5}
# Lifts the edges of creases above the broad shadows, which alone would look like stains.
SHARPENING = 0.7
SHARPENING_BLUR_CELLS = 2
# Gain in percent of the light from above and from the left, at equally spaced points of each panel.
FORM_LIGHTS = {
    Panel.SLEEVE: ((5, 5, 5, 5), (3, 2, -2, -12), (2, 2, -1, -10), (0, 2, 0, -3)),
    Panel.LEG: ((0, 5, 4, -2), (0, 3, 2, -4), (-2, 1, 1, -3), (-4, -2, -2, -5)),
    Panel.TORSO: ((6, 6, 5, 4), (4, 5, 3, -6), (1, 3, 0, -10), (0, 1, -2, -8)),
    Panel.SKIRT: ((4, 5, 3, -3), (4, 5, 3, -2), (4, 4, 2, -2), (3, 3, 1, -2)),
}
# Per unit of log luminance: how far the outline moves out, and how far a print moves up and sideways.
RIPPLE_PIXELS_PER_UNIT = 22
PRINT_SHIFT_PIXELS_PER_UNIT = (9, 11)
MAX_SHIFT_PIXELS = 2
RIPPLE_DEPTH_CELLS = 2


def draw_folds(
    placements: Sequence[Placement], amplitudes: Mapping[Material, float], material_map: np.ndarray, seed: int
) -> tuple[FloatArray, FloatArray]:
    """Return the log gains of the folds and of the light on each part. The placements' grid covers `material_map`."""
    keys = {(placement.panel, placement.sample_index) for placement in placements}
    samples = {key: _sharpen_folds(sample_folds(key[0], np.random.default_rng([seed, *key]))) for key in keys}
    map_box = Box(0, 0, *material_map.shape[::-1])
    gains = np.zeros((*map_box.shape, 2), np.float32)
    for placement in placements:
        panel, cells = placement.panel, placement.box
        box = Box(*(GRID_STEP * edge for edge in (cells.left, cells.top, cells.right, cells.bottom)))
        amplitude = amplitudes[placement.material] ** AMPLITUDE_EXPONENTS[panel]
        folds = FOLD_STRENGTHS[panel] * amplitude * samples[panel, placement.sample_index]
        light = cv2.resize(np.array(FORM_LIGHTS[panel], np.float32), panel.shape[::-1], interpolation=cv2.INTER_CUBIC)
        points = resize_image(placement.coordinates * np.array(panel.shape[::-1], np.float32) - 0.5, box.shape)
        texture = np.dstack([folds, light / 100])
        values = cv2.remap(texture, points[..., 0], points[..., 1], cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
        window = box.get_slices(map_box)
        weights = resize_image(placement.weights, box.shape) * (material_map[window] == placement.material)
        gains[window] += weights[..., None] * values
    return gains[..., 0], gains[..., 1]


def _sharpen_folds(folds: FloatArray) -> FloatArray:
    return folds + SHARPENING * (folds - blur_image(folds, SHARPENING_BLUR_CELLS))


def bend_fabric(pixels: FloatArray, folds: FloatArray, materials: np.ndarray) -> FloatArray:
    """Move the print and the outline of new fabric with `folds`. `materials` is the grid over the same area."""
    relief = blur_image(resize_image(folds, materials.shape), 0.8)[..., None]
    silhouette = blur_image(materials != Material.BACKGROUND, RIPPLE_DEPTH_CELLS)
    slopes_y, slopes_x = np.gradient(silhouette)
    # Of unit length on the outline.
    inward = np.dstack([slopes_x, slopes_y]) * RIPPLE_DEPTH_CELLS * np.sqrt(2 * np.pi)
    interior_shares = smoothstep(0.7, 1, silhouette)[..., None]
    shifts = relief * (RIPPLE_PIXELS_PER_UNIT * inward + interior_shares * PRINT_SHIFT_PIXELS_PER_UNIT)
    # Skin and kept clothes stay where they are.
    clearance = compute_inner_distance(np.isin(materials, (Material.BACKGROUND, *NEW_FABRICS)))
    limits = MAX_SHIFT_PIXELS * smoothstep(1, RIPPLE_DEPTH_CELLS + 1, clearance)[..., None]
    offsets = resize_image((limits * np.tanh(shifts / MAX_SHIFT_PIXELS)).astype(np.float32), pixels.shape)
    # A linear filter would blur a print wherever it moves by a fraction of a pixel.
    flags = cv2.INTER_CUBIC | cv2.WARP_RELATIVE_MAP
    bent = cv2.remap(pixels, offsets[..., 0], offsets[..., 1], flags, borderMode=cv2.BORDER_REPLICATE)
    return np.clip(bent, 0, 1)
