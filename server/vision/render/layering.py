"""Puts body parts, kept clothes and new garments in drawing order. Lengths are in torso lengths."""

from dataclasses import replace

import numpy as np

from vision.body.posing import PosedBody
from vision.body.shape import SIDES, BodyShape
from vision.raster import smoothstep
from vision.render.clipping import confine_to_bodice, cut_armholes
from vision.render.coverage import render_base_garment
from vision.render.figure import SHADOW_FADE_LENGTH, Material, Piece
from vision.render.fitting import FittedOutfit
from vision.render.lower_body import create_bottom_piece, list_legs_and_shoes
from vision.render.upper_body import (
    STANDING_NECKLINES,
    create_hood_piece,
    create_neck_piece,
    create_top_piece,
    list_arm_pieces,
)
from vision.render.waistline import layer_kept_top
from vision.warp.bodice import WarpedBodice

OUTER_SHADOW_STRENGTH = 0.6
# Rows below the armpit between which an arm comes in front of a sleeveless garment.
ARM_FADE_OFFSETS_PIXELS = (-16, 4)
HEAD_SHADOW_STRENGTH = 0.22
COLLAR_WIDTH_PIXELS = 7


def list_pieces(body: PosedBody, outfit: FittedOutfit) -> list[Piece]:
    """Return every piece of the figure, back to front."""
    clothes = _list_inner_clothes(body, outfit)
    if outfit.outer:
        clothes = [_confine_piece(piece, outfit.outer) for piece in clothes]
        clothes.append(Piece(outfit.outer.front, Material.OUTER, OUTER_SHADOW_STRENGTH))
    outermost = clothes[-1]
    if outfit.is_sleeveless:
        outermost = replace(outermost, layer=cut_armholes(outermost.layer, body.shape))
    shoulder_pieces, arm_pieces = _list_arms(body, outfit)
    return [
        Piece(body.render_back_hair(), Material.BODY),
        *(Piece(bodice.back, Material.LINING) for bodice in reversed(outfit.bodices)),
        *list_legs_and_shoes(body, outfit),
        create_neck_piece(body, outfit),
        Piece(render_base_garment(body.shape, [piece.layer for piece in clothes]), Material.BASE_GARMENT),
        *clothes[:-1],
        *shoulder_pieces,
        outermost,
        create_hood_piece(outfit),
        *arm_pieces,
        Piece(body.render_head(), Material.BODY, HEAD_SHADOW_STRENGTH if outfit.bodices else 0),
    ]


def _list_inner_clothes(body: PosedBody, outfit: FittedOutfit) -> list[Piece]:
    """Return the bottom and the top, with the one that covers the waist last."""
    bottom, top = create_bottom_piece(body, outfit), create_top_piece(body, outfit)
    if outfit.top:
        return [_confine_piece(bottom, outfit.top), top]
    if outfit.bottom is None:
        return [bottom, top]
    return layer_kept_top(body, top, bottom, outfit.bottom.waist_y, has_outer=outfit.outer is not None)


def _list_arms(body: PosedBody, outfit: FittedOutfit) -> tuple[list[Piece], list[Piece]]:
    """Return the arm pieces behind and in front of the outermost garment."""
    arms = [list_arm_pieces(body, outfit, side) for side in SIDES]
    if not outfit.is_sleeveless:
        return [], [piece for arm in arms for piece in arm]
    # A shoulder comes out of a bare armhole, and only the arm below it is in front of the garment.
    return (
        [replace(piece, shadow_strength=0) for arm in arms for piece in arm],
        [_remove_shoulder(piece, body.shape, side) for side in SIDES for piece in arms[side]],
    )


def _confine_piece(piece: Piece, bodice: WarpedBodice) -> Piece:
    collar_width = 0 if bodice.neckline in STANDING_NECKLINES else COLLAR_WIDTH_PIXELS
    return replace(piece, layer=confine_to_bodice(piece.layer, bodice, collar_width))


def _remove_shoulder(piece: Piece, shape: BodyShape, side: int) -> Piece:
    """Fade the arm in. It lacks the garment's shadow, so a hard edge would show as a seam."""
    armpit_y, box = shape.armpits[side, 1], piece.layer.box
    weights = smoothstep(*ARM_FADE_OFFSETS_PIXELS, np.arange(box.top, box.bottom)[:, None] - armpit_y)
    shadow_start_y = armpit_y + SHADOW_FADE_LENGTH * shape.torso_length
    return replace(piece, layer=piece.layer.apply_mask(weights).trim_margins(), shadow_start_y=shadow_start_y)
