"""Lists the pieces of the torso and the arms."""

from functools import reduce

import numpy as np

from vision.body.posing import PosedBody
from vision.body.shape import SIDES
from vision.garment.attributes import Neckline
from vision.geometry import compute_normals
from vision.layer import Box, Layer, composite_layers
from vision.raster import smoothstep
from vision.render.clipping import (
    confine_neck_to_bodice,
    confine_to_width,
    keep_rows_above,
    keep_rows_below,
    remove_inside_sleeve,
)
from vision.render.coverage import compute_chest_line_y
from vision.render.figure import Material, Piece
from vision.render.fitting import FittedOutfit
from vision.render.inner_collar import is_collar_fragment
from vision.warp.mesh import shade_pixels

TOP_SHADOW_STRENGTH = 0.5
# The bodice of a jumpsuit narrows into its trousers by this many columns per row.
WAIST_SEAM_SLOPE = 0.15
WAIST_SEAM_DEPTH_PIXELS = 6
ARM_SHADOW_STRENGTH = 0.48
# Half width and depth of a hood, per width of the neck opening.
HOOD_RADII = np.array([0.98, 0.62])
# Below 2, the sides of the hood meet in a point.
HOOD_OUTLINE_EXPONENT = 1.4
HOOD_RIM_DARKENING = 0.2
# Outerwear with one of these hides the collar or hood under it.
STANDING_NECKLINES = (Neckline.HOOD, Neckline.HIGH_NECK)
# Beyond this cuff position only the hand shows.
MIN_LONG_CUFF_POSITION = 0.95
# In torso lengths. A kept top that ends this near to the crotch is a coat or tunic, and ends inside new outerwear.
LONG_TOP_MARGIN = 0.06


def create_neck_piece(body: PosedBody, outfit: FittedOutfit) -> Piece:
    if outfit.top or is_collar_fragment(body, outfit):
        layer, material = keep_rows_above(body.render_torso(), compute_chest_line_y(body.shape)), Material.BARE_SKIN
    else:
        layer, material = body.render_original_neck(), Material.BODY
    covers = [bodice for bodice in outfit.bodices if not bodice.is_off_shoulder]
    if outfit.bodices and not covers:
        upper_arms = [keep_rows_above(body.render_arm(side), body.shape.armpits[side, 1]) for side in SIDES]
        layer = composite_layers([layer, *upper_arms])
    return Piece(reduce(confine_neck_to_bodice, covers, layer), material)


def create_top_piece(body: PosedBody, outfit: FittedOutfit) -> Piece:
    if outfit.top and outfit.bottom and outfit.is_jumpsuit:
        # A bodice that is sewn to its trousers neither overhangs nor shades them.
        start_y, end_y = outfit.bottom.waist_y + WAIST_SEAM_DEPTH_PIXELS, outfit.top.front.box.bottom
        layer = confine_to_width(outfit.top.front, outfit.bottom.layer, start_y, end_y, WAIST_SEAM_SLOPE)
        return Piece(layer, Material.TOP)
    if outfit.top:
        return Piece(outfit.top.front, Material.TOP, TOP_SHADOW_STRENGTH)
    shadow_strength = TOP_SHADOW_STRENGTH if outfit.bottom else 0
    return Piece(_render_kept_top(body, outfit), Material.KEPT_FABRIC, shadow_strength, body.shape.waist_y)


def _render_kept_top(body: PosedBody, outfit: FittedOutfit) -> Layer:
    shape = body.shape
    if outfit.outer is None:
        return body.render_original_upper()
    layer = body.render_original_upper() if outfit.is_sleeveless else body.render_original_inner_top()
    if is_collar_fragment(body, outfit):
        layer = keep_rows_below(layer, shape.armpits[:, 1].min())
    is_long = body.outfit.upper_hem_y > shape.crotch[1] - LONG_TOP_MARGIN * shape.torso_length
    return keep_rows_above(layer, max(outfit.outer.torso.side_end_y, shape.waist_y + 1)) if is_long else layer


def create_hood_piece(outfit: FittedOutfit) -> Piece:
    """Return the part of a hooded top that lies on the collar of an outer layer; empty for any other outfit."""
    top, outer = outfit.top, outfit.outer
    if not (top and outer and top.neckline == Neckline.HOOD and outer.neckline not in STANDING_NECKLINES):
        return Piece(Layer.create_empty(), Material.TOP)
    neck_points = top.torso.neck_points
    centre, across = neck_points.mean(axis=0), neck_points[1] - neck_points[0]
    hood = top.front.crop_to(Box.from_points(centre, margin=float(np.linalg.norm(across))))
    axes = np.array([across, -compute_normals(across) * np.linalg.norm(across)]) / (across @ across)
    sideways, downward = np.moveaxis((hood.box.create_grid() - centre) @ axes.T / HOOD_RADII, -1, 0)
    radii = np.linalg.norm([sideways, np.maximum(downward, 0)], HOOD_OUTLINE_EXPONENT, axis=0)
    pixels = shade_pixels(hood.pixels, 1 - HOOD_RIM_DARKENING * smoothstep(0.8, 1, radii))
    return Piece(Layer(pixels, hood.box).apply_mask(smoothstep(1.02, 0.98, radii)), Material.TOP, TOP_SHADOW_STRENGTH)


def list_arm_pieces(body: PosedBody, outfit: FittedOutfit, side: int) -> list[Piece]:
    """Return the arm and the sleeves over it, each reduced to what shows beyond the next one's cuff."""
    bodices = [bodice for bodice in outfit.bodices if bodice.sleeves]
    if not outfit.bodices:
        # The photo already shows the arm's shadow on the kept top.
        layer = body.render_kept_arm(side, outfit.replaces_lower)
        return [Piece(layer, Material.BODY, ARM_SHADOW_STRENGTH, body.shape.hip_centre[1])]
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
