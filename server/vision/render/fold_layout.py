"""Lays the fold model's panels over the new fabric of a figure. Lengths are in torso lengths."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

import numpy as np
from scipy.ndimage import gaussian_filter1d, grey_closing
from scipy.spatial.distance import cdist

from vision.arrays import FloatArray, Mask, Points
from vision.body.shape import LIMB_POSITIONS, OUTWARD_SIGNS, SIDES, BodyShape, Limb
from vision.folds.panels import Panel
from vision.layer import Box
from vision.raster import blur_image, smoothstep
from vision.render.figure import Material
from vision.render.outfit import Outfit

# Canvas pixels per cell of the grid.
GRID_STEP = 3
# The edges of a part are measured in this many bands along it. A notch, such as a hand, is bridged over a few.
EDGE_BAND_COUNT = 24
NOTCH_BAND_COUNT = 5
MIN_CELL_COUNT = 30
MARGIN_CELLS = 3
# A limb that is covered beyond this position gets the folds that gather above a cuff or a shoe.
MIN_CUFF_POSITION = 0.88
# The torso's panel starts this far above the shoulder joints. A cropped top shows only its upper rows.
TORSO_TOP_HEIGHT = 0.05
MIN_TORSO_PANEL_LENGTH = 0.8
# Fabric that ends further below the hips hangs like a skirt, from this far below the waist.
MIN_SKIRT_LENGTH = 0.3
SKIRT_FADE_LENGTH = 0.4
# The weight of a skirt pulls the torso above it smooth.
SKIRTED_TORSO_WEIGHT = 0.65
# Positions along a wide trouser leg over which its creases give way to hanging folds.
WIDE_LEG_FADE_RANGE = (-0.1, 0.35)
# The outermost columns of a panel can show what lay beside the garment in a training photo.
BORDER_SHARE = 0.05
# The share of a panel's height over which its folds fade in.
TOP_FADE_SHARE = 0.06
# The top of a leg's panel has the shadow of whichever hem hung over it in a training photo.
LEG_TOP_FADE_SHARE = 0.25


@dataclass(frozen=True)
class Placement:
    """Where one panel lies. The arrays cover `box`, in cells of the grid, and continue smoothly beyond the part."""

    panel: Panel
    sample_index: int  # placements with the same panel and index share one sample
    material: Material
    box: Box
    coordinates: Points  # (rows, columns, 2): x and y in the panel, in 0..1
    weights: Mask


@dataclass(frozen=True)
class FabricGrid:
    """A regular grid over the figure."""

    points: Points  # (rows, columns, 2), on the canvas
    materials: np.ndarray

    @property
    def box(self) -> Box:
        return Box(0, 0, *self.materials.shape[::-1])

    def find_bounds(self, mask: np.ndarray) -> tuple[Box, tuple[slice, slice]]:
        box = Box.from_mask(mask).expand(MARGIN_CELLS).intersect(self.box)
        return box, box.get_slices(self.box)


def round_to_cells(box: Box) -> Box:
    """Shrink `box` to a whole number of cells."""
    height, width = box.shape
    return Box(box.left, box.top, box.right - width % GRID_STEP, box.bottom - height % GRID_STEP)


def create_fabric_grid(material_map: np.ndarray, box: Box) -> FabricGrid:
    """`material_map` covers `box`, which has a whole number of cells."""
    centres = np.s_[GRID_STEP // 2 :: GRID_STEP, GRID_STEP // 2 :: GRID_STEP]
    return FabricGrid(box.create_grid()[centres], material_map[centres])


def list_placements(shape: BodyShape, outfit: Outfit, grid: FabricGrid) -> list[Placement]:
    placements = list(_place_on_limbs(Panel.SLEEVE, Material.SLEEVE, shape.arms, grid))
    for material in (Material.TOP, Material.OUTER):
        placements.extend(place_on_trunk(material, shape, grid))
    if outfit.bottom is None or len(outfit.bottom.tubes) == 1:
        return [*placements, *place_on_trunk(Material.BOTTOM, shape, grid)]
    for leg in _place_on_limbs(Panel.LEG, Material.BOTTOM, shape.legs, grid):
        placements.extend([leg] if outfit.has_narrow_trousers else _loosen_leg(leg))
    return placements


def _place_on_limbs(panel: Panel, material: Material, limbs: tuple[Limb, ...], grid: FabricGrid) -> Iterator[Placement]:
    is_fabric = grid.materials == material
    distances = [cdist(limb.compute_centres(LIMB_POSITIONS), grid.points[is_fabric]).min(axis=0) for limb in limbs]
    for side in SIDES:
        is_part = np.zeros_like(is_fabric)
        is_part[is_fabric] = np.argmin(distances, axis=0) == side
        if np.count_nonzero(is_part) < MIN_CELL_COUNT:
            continue
        box, window = grid.find_bounds(is_part)
        is_part, is_other_part = is_part[window], (is_fabric & ~is_part)[window]
        locations = limbs[side].locate_points(grid.points[window].reshape(-1, 2))
        positions, offsets = (values.reshape(box.shape) for values in locations)
        end_position = positions[is_part].max()
        rows = np.interp(positions, (0, 0.5, end_position if end_position > MIN_CUFF_POSITION else 1), (0, 0.5, 1))
        coordinates = _compute_coordinates(rows, -OUTWARD_SIGNS[side] * offsets, is_part)
        fade_share = LEG_TOP_FADE_SHARE if panel == Panel.LEG else TOP_FADE_SHARE
        weights = blur_image(~is_other_part, 1) * smoothstep(0, fade_share, rows)
        yield Placement(panel, side, material, box, coordinates, weights)


def _loosen_leg(leg: Placement) -> list[Placement]:
    """Keep the creases at the crotch, and let the rest hang like one half of a skirt."""
    side, columns, rows = leg.sample_index, leg.coordinates[..., 0], leg.coordinates[..., 1]
    skirt_shares = smoothstep(*WIDE_LEG_FADE_RANGE, rows)
    skirt_coordinates = np.dstack([0.5 + OUTWARD_SIGNS[side] * (1 - columns) / 2, rows])
    skirt = Placement(Panel.SKIRT, 0, leg.material, leg.box, skirt_coordinates, leg.weights * skirt_shares)
    return [replace(leg, weights=leg.weights * (1 - skirt_shares)), skirt]


def place_on_trunk(material: Material, shape: BodyShape, grid: FabricGrid) -> Iterator[Placement]:
    is_fabric = grid.materials == material
    if np.count_nonzero(is_fabric) < MIN_CELL_COUNT:
        return
    # What shows between the fronts of a jacket is the middle of a wider garment.
    is_part = is_fabric | (grid.materials == Material.OUTER)
    box, window = grid.find_bounds(is_part)
    is_part, x, y = is_part[window], grid.points[window][..., 0], grid.points[window][..., 1]
    torso_length, hem_y = shape.torso_length, y[is_fabric[window]].max()
    has_skirt = hem_y > shape.hip_centre[1] + MIN_SKIRT_LENGTH * torso_length
    skirt_shares = has_skirt * smoothstep(shape.waist_y, shape.waist_y + SKIRT_FADE_LENGTH * torso_length, y)
    if has_skirt:
        rows = (y - shape.waist_y) / (hem_y - shape.waist_y)
        yield Placement(Panel.SKIRT, 0, material, box, _compute_coordinates(rows, x, is_part), skirt_shares)
    if material != Material.BOTTOM:
        top_y = shape.shoulder_centre[1] - TORSO_TOP_HEIGHT * torso_length
        end_y = shape.crotch[1] if has_skirt else max(hem_y, top_y + MIN_TORSO_PANEL_LENGTH * torso_length)
        rows = (y - top_y) / (end_y - top_y)
        weights = (SKIRTED_TORSO_WEIGHT if has_skirt else 1) * (1 - skirt_shares) * smoothstep(0, TOP_FADE_SHARE, rows)
        yield Placement(Panel.TORSO, 0, material, box, _compute_coordinates(rows, x, is_part), weights)


def _compute_coordinates(rows: FloatArray, offsets: FloatArray, is_part: np.ndarray) -> Points:
    """Scale `offsets` so that they run from 0 to 1 between the edges of the part, on each of the panel's `rows`."""
    band_rows = (np.arange(EDGE_BAND_COUNT) + 0.5) / EDGE_BAND_COUNT
    bands = np.clip(rows[is_part] * EDGE_BAND_COUNT, 0, EDGE_BAND_COUNT - 1).astype(int)
    edges = []
    for sign in (-1, 1):
        extents = np.full(EDGE_BAND_COUNT, -np.inf)
        np.maximum.at(extents, bands, sign * offsets[is_part].astype(float))
        is_measured = np.isfinite(extents)
        extents = grey_closing(np.interp(band_rows, band_rows[is_measured], extents[is_measured]), NOTCH_BAND_COUNT)
        edges.append(sign * np.interp(rows, band_rows, gaussian_filter1d(extents, 1, mode="nearest")))
    columns = (offsets - edges[0]) / np.maximum(edges[1] - edges[0], 1)
    return np.stack([np.clip(columns, BORDER_SHARE, 1 - BORDER_SHARE), rows], axis=-1, dtype=np.float32)
