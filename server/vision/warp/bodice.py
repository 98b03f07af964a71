"""Warps all parts of a top, outer layer or dress. Lengths are in torso lengths."""

from dataclasses import dataclass, replace

import cv2
import numpy as np

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS, SIDES, BodyShape
from vision.garment.attributes import Closure, Neckline
from vision.garment.cutout import compute_mean_colour
from vision.garment.finishing import compute_edge_gains
from vision.garment.outline import fill_between
from vision.garment.parts import Bodice
from vision.layer import Box, Layer, composite_layers
from vision.raster import smoothstep
from vision.warp.mesh import Mesh, shade_pixels, warp_layer
from vision.warp.off_shoulder import cut_sleeve_head
from vision.warp.sleeve import warp_sleeve
from vision.warp.torso import ARMPIT_ROW, SHOULDER_ROW, TorsoFit, fit_torso
from vision.warp.tube import COLUMN_OFFSETS, span_edges

# Half of the gap between the fronts of an outer layer, by depth below the neck.
OPENING_BY_DEPTH = {Closure.OPEN: {0: 0.055, 1.1: 0.12}, Closure.CLOSED: {0.15: 0.06, 0.35: 0.065, 0.62: 0}}
COLLAR_OPENING_LENGTH = 0.13
# A closed coat with a deeper neck opening shows the top already, and parting it would cut through a lapel.
MIN_LAPEL_DEPTH_PER_CHEST_WIDTH = 0.35
# The mesh's margin, its collar and shoulder rows, and the first rows of the chest.
COLLAR_ROW_COUNT = SHOULDER_ROW + 4
EDGE_MARGIN_PIXELS = 12
LINING_OFFSETS = np.array([-0.7, 0.7])
LINING_BRIGHTNESS = 0.45


@dataclass(frozen=True)
class WarpedBodice:
    back: Layer  # behind the body: the back collar or hood, and the lining of an open coat
    front: Layer
    sleeves: tuple[Layer, ...]
    cuff_position: float
    torso: TorsoFit
    neckline: Neckline
    is_off_shoulder: bool = False


def warp_bodice(
    bodice: Bodice,
    shape: BodyShape,
    ease: float,
    *,
    closure: Closure | None = None,
    has_hidden_sleeves: bool = False,
    max_neckline_y: float = np.inf,
) -> WarpedBodice:
    """With a `closure`, the fronts of an outer layer part to show the top under it."""
    ease_pixels = ease * shape.torso_length
    torso = fit_torso(bodice, shape, ease_pixels, max_neckline_y)
    if bodice.front_edges is not None:
        torso = replace(torso, mesh=_straighten_fastening(torso.mesh, bodice.front_edges.mean(axis=0)))
    back = warp_layer(bodice.back_collar, torso.mesh.select_vertices(slice(ARMPIT_ROW)))
    has_lapels = bodice.neckline_bottom[1] - bodice.neck_y > MIN_LAPEL_DEPTH_PER_CHEST_WIDTH * bodice.chest_width
    if closure and bodice.front_edges is not None and not (closure == Closure.CLOSED and has_lapels):
        front = _warp_parted_fronts(bodice, bodice.front_edges, shape, torso, closure)
        # The cut can take a part of the collar that joins it to the back collar.
        collar = warp_layer(bodice.front, torso.mesh.select_vertices(slice(COLLAR_ROW_COUNT)))
        back = composite_layers([_render_lining(bodice, torso), back, collar])
    else:
        front = warp_layer(bodice.front, torso.mesh)
    sleeves = tuple(
        warp_sleeve(sleeve, bodice.cuff_position, shape.arms[side], side, torso, ease_pixels)
        for side, sleeve in enumerate(() if has_hidden_sleeves else bodice.sleeves)
    )
    if bodice.is_off_shoulder:
        points = torso.shoulder_points
        sleeves = tuple(cut_sleeve_head(layer, front, points[side]) for side, layer in enumerate(sleeves))
    return WarpedBodice(back, front, sleeves, bodice.cuff_position, torso, bodice.neckline, bodice.is_off_shoulder)


def _straighten_fastening(mesh: Mesh, fastening: Points) -> Mesh:
    """Shift the middle of each row so that `fastening` hangs in a plain curve, however the photo or the body waves."""
    source, target = mesh.source[ARMPIT_ROW:], mesh.target.copy()
    trunk = target[ARMPIT_ROW:]
    offsets = source[..., 0] - np.interp(source[..., :1, 1], fastening[:, 1], fastening[:, 0])
    columns = np.array([np.interp(0, *row) for row in zip(offsets, trunk[..., 0], strict=True)])
    depths = trunk[:, trunk.shape[1] // 2, 1] - trunk[0, trunk.shape[1] // 2, 1]
    # The curve has no constant term, so that it joins the chest.
    basis = np.column_stack([depths, depths**2])
    shifts = columns[0] + basis @ np.linalg.lstsq(basis, columns - columns[0], rcond=None)[0] - columns
    trunk[:, 1:-1, 0] += np.outer(shifts, 1 - COLUMN_OFFSETS**2)
    return replace(mesh, target=target)


def _warp_parted_fronts(bodice: Bodice, edges: Points, shape: BodyShape, torso: TorsoFit, closure: Closure) -> Layer:
    """Part the fronts down to the hem, or only above the waist of a closed coat."""
    mesh = torso.mesh
    depths = (mesh.target[..., 1] - torso.neck_points[:, 1].mean()) / shape.torso_length
    gaps = shape.torso_length * np.tanh(np.maximum(depths, 0) / COLLAR_OPENING_LENGTH)
    gaps *= np.interp(depths, list(OPENING_BY_DEPTH[closure]), list(OPENING_BY_DEPTH[closure].values()))
    if closure == Closure.OPEN:
        return composite_layers(_warp_half(bodice, edges[side], mesh, gaps, side) for side in SIDES)
    joining_row = int(np.flatnonzero(gaps.any(axis=1))[-1]) + 1
    # The halves continue under the closed part for one row, so that no hairline shows between them.
    upper_rows = slice(joining_row + 2)
    halves = [
        _warp_half(bodice, edges[side], mesh.select_vertices(upper_rows), gaps[upper_rows], side) for side in SIDES
    ]
    return composite_layers([*halves, warp_layer(bodice.front, mesh.select_vertices(slice(joining_row, None)))])


def _warp_half(bodice: Bodice, edge: Points, mesh: Mesh, gaps: FloatArray, side: int) -> Layer:
    """Cut the front along `edge`, and push that edge towards the side seam by `gaps`, in pixels per vertex."""
    sign = OUTWARD_SIGNS[side]
    offsets = sign * (mesh.source[..., 0] - np.interp(mesh.source[..., :1, 1], edge[:, 1], edge[:, 0]))
    seam_offsets = np.maximum(offsets[:, [1, -2][side], None], 1)
    target = mesh.target.copy()
    target[..., 0] += sign * gaps * np.clip(1 - offsets / seam_offsets, 0, 1)
    visible_columns = np.flatnonzero((offsets > -EDGE_MARGIN_PIXELS).any(axis=0))
    columns = slice(max(visible_columns[0] - 1, 0), visible_columns[-1] + 2)
    texture = _cut_front(bodice, edge, side)
    return warp_layer(texture, replace(mesh, target=target).select_vertices((slice(None), columns)))


def _cut_front(bodice: Bodice, edge: Points, side: int) -> Layer:
    """Return the part of the front on `side` of `edge`, with that edge rolled."""
    box = bodice.front.box
    strip = replace(Box.from_points(edge, EDGE_MARGIN_PIXELS), top=box.top, bottom=box.bottom)
    half = bodice.front.crop_to(strip.union(replace(box, left=strip.left) if side else replace(box, right=strip.right)))
    rows, columns = np.ogrid[strip.top : strip.bottom, strip.left : strip.right]
    depths = OUTWARD_SIGNS[side] * (columns - np.interp(rows, edge[:, 1], edge[:, 0]))
    pixels = half.pixels[strip.get_slices(half.box)]
    pixels[:] = shade_pixels(pixels, compute_edge_gains(2 * depths / bodice.chest_width))
    pixels *= cv2.merge([smoothstep(-1.5, 1.5, depths)] * 4)
    return half


def _render_lining(bodice: Bodice, torso: TorsoFit) -> Layer:
    edges = span_edges(torso.side_edges, LINING_OFFSETS).swapaxes(0, 1)
    box = Box.from_points(edges, margin=1)
    colour = LINING_BRIGHTNESS * compute_mean_colour(bodice.front)
    return Layer.from_colour(colour, fill_between(edges - box.origin, box.shape), box)
