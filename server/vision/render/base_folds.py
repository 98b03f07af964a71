"""Gives the plain top that stands in for a missing one the folds of a worn T-shirt."""

import numpy as np

from vision.body.shape import BodyShape
from vision.layer import Layer
from vision.render.figure import Material
from vision.render.fold_layout import GRID_STEP, create_fabric_grid, place_on_trunk, round_to_cells
from vision.render.fold_relief import draw_folds
from vision.warp.mesh import shade_pixels

# The top is stored with the avatar, so its folds are the same in every render.
SEED = 7
# The fabric is dark, and has no texture or seams of its own.
CONTRAST = 1.8


def add_torso_folds(top: Layer, shape: BodyShape) -> Layer:
    """`top` has no sleeves."""
    top = top.crop_to(round_to_cells(top.box.expand(GRID_STEP)))
    material_map = np.where(top.alpha > 0, Material.TOP, Material.BACKGROUND).astype(np.uint8)
    placements = list(place_on_trunk(Material.TOP, shape, create_fabric_grid(material_map, top.box)))
    folds, light = draw_folds(placements, {Material.TOP: 1}, material_map, SEED)
    return Layer(shade_pixels(top.pixels, np.exp(CONTRAST * (folds + light))), top.box)
