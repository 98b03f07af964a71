"""Lists the pieces of the torso and the arms."""

import numpy as np

from vision.body.posing import PosedBody
from vision.layer import Layer
from vision.raster import smoothstep
from vision.render.bare_skin import cover_bare_chest
from vision.render.clipping import confine_to_bodice, keep_rows_above, remove_inside_sleeve
from vision.render.coverage import compute_chest_line_y
from vision.render.figure import Material, Piece
from vision.render.fitting import FittedOutfit

TOP_SHADOW_STRENGTH = 0.5
ARM_SHADOW_STRENGTH = 0.52
# Half width and depth of a hood, per width of the neck opening.
HOOD_RADII = np.array([0.9, 0.52])
# Beyond this cuff position only the hand shows.
MIN_LONG_CUFF_POSITION = 0.95


def create_neck_piece(body: PosedBody, outfit: FittedOutfit) -> Piece:
    if outfit.top:
        layer, material = keep_rows_above(body.render_torso(), compute_chest_line_y(body.shape)), Material.BARE_SKIN
    else:
        layer, material = body.render_original_neck(), Material.BODY
    return Piece(confine_to_bodice(layer, outfit.bodices[0]) if outfit.bodices else layer, material)


def create_top_piece(body: PosedBody, outfit: FittedOutfit) -> Piece:
    if outfit.top:
        return Piece(outfit.top.front, Material.TOP, TOP_SHADOW_STRENGTH)
    shadow_strength = TOP_SHADOW_STRENGTH if outfit.bottom else 0
    return Piece(
        cover_bare_chest(body.render_original_upper(), body), Material.KEPT_FABRIC, shadow_strength, body.shape.waist_y
    )


def create_hood_piece(outfit: FittedOutfit) -> Piece:
    """Return the part of a hooded top that lies on the collar of an outer layer; empty for any other outfit."""
    top = outfit.top
    if not (top and outfit.outer and outfit.is_top_hooded):
        return Piece(Layer.create_empty(), Material.TOP)
    neck_points = top.torso.neck_points
    offsets = (top.front.box.create_grid() - neck_points.mean(axis=0)) / (HOOD_RADII * np.ptp(neck_points[:, 0]))
    distances = np.hypot(offsets[..., 0], np.maximum(offsets[..., 1], 0))
    return Piece(
        top.front.apply_mask(smoothstep(1.02, 0.98, distances)).trim_margins(), Material.TOP, TOP_SHADOW_STRENGTH
    )


def list_arm_pieces(body: PosedBody, outfit: FittedOutfit, side: int) -> list[Piece]:
    """Return the arm and the sleeves over it, each reduced to what shows beyond the next one's cuff."""
    bodices = [bodice for bodice in outfit.bodices if bodice.sleeves]
    if any(bodice.cuff_position >= MIN_LONG_CUFF_POSITION for bodice in bodices):
        layer = body.render_hand(side)
    else:
        layer = body.render_arm(side) if outfit.top else body.render_original_arm(side)
    armpit_y = body.shape.armpits[side, 1]
    pieces, material = [], Material.BODY
    for bodice in bodices:
        visible_part = remove_inside_sleeve(layer, body.shape.arms[side], bodice.cuff_position)
        pieces.append(Piece(visible_part, material, ARM_SHADOW_STRENGTH, armpit_y))
        layer, material, armpit_y = bodice.sleeves[side], Material.SLEEVE, bodice.torso.armpits[side, 1]
    return [*pieces, Piece(layer, material, ARM_SHADOW_STRENGTH, armpit_y)]
