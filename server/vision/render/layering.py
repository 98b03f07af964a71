"""Puts body parts, kept clothes and new garments in drawing order. Lengths are in torso lengths."""

from dataclasses import replace

from vision.body.posing import PosedBody
from vision.body.shape import SIDES
from vision.layer import composite_layers
from vision.render.clipping import confine_to_bodice, confine_to_width, keep_rows_above, keep_rows_below
from vision.render.coverage import render_base_garment
from vision.render.figure import FABRICS, SHADOW_FADE_LENGTH, Material, Piece
from vision.render.fitting import FittedOutfit
from vision.render.lower_body import list_lower_pieces
from vision.render.upper_body import create_hood_piece, create_neck_piece, create_top_piece, list_arm_pieces
from vision.warp.bodice import WarpedBodice

OUTER_SHADOW_STRENGTH = 0.6
HEAD_SHADOW_STRENGTH = 0.22
# A kept top that reaches no further than this below a new waistband is tucked in.
MAX_TUCKED_LENGTH = 0.14
HEM_CURVE_DEPTH = 0.07
WAISTBAND_DEPTH_PIXELS = 3
# How quickly a tucked top narrows into the waistband, in columns per row.
TUCK_SLOPE = 0.5
ARM_BLEND_LENGTH = 0.05


def list_pieces(body: PosedBody, outfit: FittedOutfit) -> list[Piece]:
    """Return every piece of the figure, back to front."""
    bodices = [bodice for bodice in (outfit.outer, outfit.top) if bodice]
    trunk_pieces = [create_neck_piece(body, outfit), *_list_inner_pieces(body, outfit)]
    if outfit.outer:
        trunk_pieces = [_confine_piece(piece, outfit.outer) for piece in trunk_pieces]
        trunk_pieces.append(Piece(outfit.outer.front, Material.OUTER, OUTER_SHADOW_STRENGTH))
        if outfit.top and outfit.is_top_hooded:
            trunk_pieces.append(create_hood_piece(outfit.top))
    base_garment = render_base_garment(body.shape, (piece.layer for piece in trunk_pieces if piece.material in FABRICS))
    trunk_pieces.insert(1, Piece(base_garment, Material.BASE_GARMENT))
    for side in SIDES:
        arm_pieces = list_arm_pieces(body, outfit, side)
        if bodices and not bodices[0].sleeves:
            # The shoulder comes out of the armhole, and only the arm below it is in front of the garment.
            index = len(trunk_pieces) - 1 if outfit.outer else 1
            trunk_pieces[index:index] = [replace(piece, shadow_strength=0) for piece in arm_pieces]
            arm_pieces = [_keep_below_armpit(piece, body, side) for piece in arm_pieces]
        trunk_pieces += arm_pieces
    return [
        Piece(body.render_back_hair(), Material.BODY),
        *(Piece(bodice.back, Material.TOP) for bodice in bodices),
        *trunk_pieces,
        Piece(body.render_head(), Material.BODY, HEAD_SHADOW_STRENGTH if bodices else 0),
    ]


def _list_inner_pieces(body: PosedBody, outfit: FittedOutfit) -> list[Piece]:
    """Return the legs, the bottom and the top."""
    lower_pieces, top_piece = list_lower_pieces(body, outfit), create_top_piece(body, outfit)
    if outfit.top:
        return [*(_confine_piece(piece, outfit.top) for piece in lower_pieces), top_piece]
    if outfit.bottom:
        waist_y = outfit.bottom.waist_y
        tucked_hem_y = waist_y + MAX_TUCKED_LENGTH * body.shape.torso_length
        if body.outfit.is_one_piece or body.outfit.upper_hem_y < tucked_hem_y:
            layer = composite_layers([body.render_original_upper_tail(), top_piece.layer])
            layer = confine_to_width(
                layer, outfit.bottom.layer, waist_y + WAISTBAND_DEPTH_PIXELS, tucked_hem_y, TUCK_SLOPE
            )
            return [Piece(keep_rows_above(layer, tucked_hem_y), top_piece.material), *lower_pieces]
        hem_y = body.outfit.upper_hem_y - HEM_CURVE_DEPTH * body.shape.torso_length
        lower_pieces[-1] = replace(
            lower_pieces[-1], layer=confine_to_width(outfit.bottom.layer, top_piece.layer, 0, hem_y)
        )
    return [*lower_pieces, top_piece]


def _confine_piece(piece: Piece, bodice: WarpedBodice) -> Piece:
    if piece.layer.box.top > bodice.torso.hem_y:
        return piece
    return replace(piece, layer=confine_to_bodice(piece.layer, bodice))


def _keep_below_armpit(piece: Piece, body: PosedBody, side: int) -> Piece:
    feather = ARM_BLEND_LENGTH * body.shape.torso_length
    start_y = body.shape.armpits[side, 1] + feather
    shadow_start_y = start_y + SHADOW_FADE_LENGTH * body.shape.torso_length
    return replace(piece, layer=keep_rows_below(piece.layer, start_y, feather), shadow_start_y=shadow_start_y)
