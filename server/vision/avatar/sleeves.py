"""Separates a sleeve from the body of the photographed top."""

import numpy as np
from scipy.ndimage import gaussian_filter1d, median_filter

from vision.arrays import FloatArray
from vision.avatar.cloth_outline import remove_slivers
from vision.avatar.profiles import find_central_runs
from vision.avatar.regions import Region
from vision.body.shape import OUTWARD_SIGNS, Limb
from vision.layer import CANVAS, Box
from vision.raster import sample_image

# Positions along the arm.
SLEEVE_START = -0.06
SLEEVE_POSITIONS = np.linspace(SLEEVE_START, 1.14, 61)
CUFF_END = 1.04
HEM_SLANT = 0.08
INNER_HEM_SLANT = 0.015
SHOULDER_END = 0.04
MIN_LONG_SLEEVE_END = 0.82
WRIST_POSITION = 1.015
# A straightened sleeve widens from the shoulder, and narrows to the cuff.
TUBE_POSITIONS = (0.05, 0.45, 0.8, 1.0)
# Lengths are in torso lengths.
MAX_SLEEVE_EASE = 0.19
HIDDEN_EASE_RANGE = (0.008, 0.04)
OUTLINE_MARGIN = 0.015
FITTED_EASE_PIXELS = 5.0
SHOULDER_EASE_PIXELS = 1.0
TUBE_EASE_RANGE_PIXELS = (4.5, 9.0)


def find_sleeve(label_map: np.ndarray, arm: Limb, skin: np.ndarray, side: int, torso_length: float) -> np.ndarray:
    """Return the pixels of the top that move with `arm`, whose bare pixels are `skin`."""
    box = Box.from_points(arm.joints, arm.radii.max() + MAX_SLEEVE_EASE * torso_length).intersect(CANVAS)
    crop = box.get_slices(CANVAS)
    positions, offsets = arm.locate_points(box.create_grid())
    cloth = (label_map[crop] == Region.UPPER) & (positions > SLEEVE_START)
    bare_start = np.percentile(np.append(positions[skin[crop]], SLEEVE_POSITIONS[-1]), 5)
    core = cloth & (np.abs(offsets) < arm.compute_radii(positions) / 2) & (positions < min(bare_start, CUFF_END))
    sleeve = np.zeros(CANVAS.shape, bool)
    if core.any():
        left, right = (
            np.interp(positions, SLEEVE_POSITIONS, edge) for edge in _find_edges(label_map, arm, torso_length).T
        )
        is_above_hem = positions < np.percentile(positions[core], 99.5) + HEM_SLANT
        # Beside the bare arm, cloth on the inner side is the body of the top.
        is_above_hem &= (positions < bare_start + INNER_HEM_SLANT) | (OUTWARD_SIGNS[side] * offsets > 0)
        tube = cloth & (offsets > left) & (offsets < right) & is_above_hem
        sleeve[crop] = remove_slivers(tube, core)
    return sleeve


def trace_straightened_sleeve(sleeve: np.ndarray, arm: Limb, side: int) -> np.ndarray:
    """Return an even tube with a level cuff for `sleeve`, whose own outline is torn where it lay against the body."""
    box = Box.from_mask(sleeve).union(Box.from_points(arm.joints, 2 * arm.radii.max())).intersect(CANVAS)
    crop = box.get_slices(CANVAS)
    positions, offsets = arm.locate_points(box.create_grid())
    eases = np.hypot(offsets, np.minimum(positions, 0) * arm.length) - arm.compute_radii(positions)
    is_loose = sleeve[crop] & (eases > 0) & (OUTWARD_SIGNS[side] * offsets > 0)
    if not (is_loose.any() and (sleeve[crop] & (eases < 0)).any()):
        return sleeve
    end = np.percentile(positions[sleeve[crop] & (eases < 0)], 98)
    end = WRIST_POSITION if end > MIN_LONG_SLEEVE_END else end
    loose_ease = np.clip(np.percentile(eases[is_loose], 70), *TUBE_EASE_RANGE_PIXELS)
    ease = np.interp(
        positions, TUBE_POSITIONS, (SHOULDER_EASE_PIXELS, loose_ease, loose_ease, TUBE_EASE_RANGE_PIXELS[0])
    )
    result = np.zeros_like(sleeve)
    result[crop] = (eases < ease) & (positions < end) & (sleeve[crop] | (positions > SHOULDER_END))
    return result


def measure_sleeve_ease(sleeve: np.ndarray, arm: Limb) -> float:
    """Return how far the sleeve stands off the arm, in pixels, beyond what a fitted sleeve does."""
    positions, offsets = arm.locate_points(np.argwhere(sleeve)[:, ::-1].astype(np.float32))
    distances = np.abs(offsets) - arm.compute_radii(positions)
    return max(float(np.percentile(np.append(distances, 0), 98)) - FITTED_EASE_PIXELS, 0)


def _find_edges(label_map: np.ndarray, arm: Limb, torso_length: float) -> FloatArray:
    """Return the sleeve's two edges at SLEEVE_POSITIONS. Against the torso it has half its ease elsewhere."""
    radii = arm.compute_radii(SLEEVE_POSITIONS)[:, None]
    reach = round(radii.max() + MAX_SLEEVE_EASE * torso_length) + 1
    grid = np.round(arm.compute_points(SLEEVE_POSITIONS[:, None], np.arange(-reach, reach + 1)))
    outline = find_central_runs(sample_image(label_map, grid) != Region.BACKGROUND, radii.max())
    eases = (outline * (-1, 1) - radii) / torso_length
    is_seen = eases < MAX_SLEEVE_EASE
    hidden_ease = np.clip(np.median(np.append(eases[is_seen], 0)) / 2, *HIDDEN_EASE_RANGE)
    eases = median_filter(np.where(is_seen, eases + OUTLINE_MARGIN, hidden_ease), (3, 1))
    return (radii + gaussian_filter1d(eases, 0.7, axis=0) * torso_length) * (-1, 1)
