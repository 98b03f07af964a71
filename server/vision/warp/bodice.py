"""Warps all parts of a top, outer layer or dress. Lengths are in torso lengths."""

from dataclasses import dataclass, replace

import numpy as np

from vision.body.shape import OUTWARD_SIGNS, SIDES, BodyShape
from vision.garment.cutout import compute_mean_colour
from vision.garment.outline import fill_between
from vision.garment.parts import Bodice
from vision.layer import Box, Layer, composite_layers
from vision.raster import smoothstep
from vision.warp.mesh import warp_layer
from vision.warp.sleeve import warp_sleeve
from vision.warp.torso import ARMPIT_ROW, TorsoFit, fit_torso
from vision.warp.tube import span_edges

# Half of the gap between the fronts of an open jacket.
OPENING_AT_NECK = 0.05
OPENING_AT_HIPS = 0.11
# The cut runs beside the centre line, so that it halves no button. Per chest width, from the neckline to the hem.
FASTENING_SHARES = np.array([0, 0.08, 1])
BUTTON_CLEARANCES = np.array([0, 0.028, 0.028])
LINING_OFFSETS = np.array([-0.7, 0.7])
LINING_BRIGHTNESS = 0.45


@dataclass(frozen=True)
class WarpedBodice:
    back: Layer  # behind the body: the back collar or hood, and the lining of an open coat
    front: Layer
    sleeves: tuple[Layer, ...]
    cuff_position: float
    torso: TorsoFit


def warp_bodice(
    bodice: Bodice, shape: BodyShape, ease: float, *, is_open: bool = False, has_hidden_sleeves: bool = False
) -> WarpedBodice:
    ease_pixels = ease * shape.torso_length
    torso = fit_torso(bodice, shape, ease_pixels)
    back = warp_layer(bodice.back_collar, torso.mesh.select_vertices(slice(ARMPIT_ROW)))
    if is_open:
        front = composite_layers(_warp_open_half(bodice, shape, torso, side) for side in SIDES)
        back = composite_layers([_render_lining(bodice, torso), back])
    else:
        front = warp_layer(bodice.front, torso.mesh)
    sleeves = tuple(
        warp_sleeve(sleeve, bodice.cuff_position, shape.arms[side], side, torso, ease_pixels)
        for side, sleeve in enumerate(() if has_hidden_sleeves else bodice.sleeves)
    )
    return WarpedBodice(back, front, sleeves, bodice.cuff_position, torso)


def _warp_open_half(bodice: Bodice, shape: BodyShape, torso: TorsoFit, side: int) -> Layer:
    """Cut the front along its fastening, and push one half towards its side seam."""
    sign, mesh = OUTWARD_SIGNS[side], torso.mesh
    fastening_rows = bodice.neckline_bottom[1] + FASTENING_SHARES * (bodice.hem_y - bodice.neckline_bottom[1])
    centre_columns = np.interp(
        FASTENING_SHARES, [0, 1], [bodice.neckline_bottom[0], bodice.side_edges[:, -1, 0].mean()]
    )
    fastening_columns = centre_columns + BUTTON_CLEARANCES * bodice.chest_width

    def compute_offsets(points: np.ndarray) -> np.ndarray:
        return sign * (points[..., 0] - np.interp(points[..., :1, 1], fastening_rows, fastening_columns))

    texture = bodice.front.apply_mask(smoothstep(-1, 1, compute_offsets(bodice.front.box.create_grid())))
    rows = [torso.neck_points[:, 1].mean(), shape.shoulder_centre[1], shape.hip_centre[1]]
    gaps = shape.torso_length * np.interp(mesh.target[..., 1], rows, [0, OPENING_AT_NECK, OPENING_AT_HIPS])
    offsets = compute_offsets(mesh.source)
    seam_offsets = offsets[:, [1, -2][side], None]
    target = mesh.target.copy()
    target[..., 0] += sign * gaps * np.clip(1 - offsets / seam_offsets, 0, None)
    visible_columns = np.flatnonzero((offsets > 0).any(axis=0))
    columns = slice(max(visible_columns[0] - 1, 0), visible_columns[-1] + 2)
    return warp_layer(texture, replace(mesh, target=target).select_vertices((slice(None), columns)))


def _render_lining(bodice: Bodice, torso: TorsoFit) -> Layer:
    edges = span_edges(torso.side_edges, LINING_OFFSETS).swapaxes(0, 1)
    box = Box.from_points(edges, margin=1)
    colour = LINING_BRIGHTNESS * compute_mean_colour(bodice.front)
    return Layer.from_colour(colour, fill_between(edges - box.origin, box.shape), box)
