"""Lists the pieces below the waist, back to front. Lengths are in torso lengths."""

import numpy as np

from vision.body.posing import PosedBody
from vision.body.shape import LIMB_POSITIONS, SIDES
from vision.layer import Layer
from vision.raster import sample_image, smoothstep
from vision.render.bare_skin import cover_bare_skin
from vision.render.clipping import keep_rows_above, keep_rows_below
from vision.render.figure import Material, Piece
from vision.render.fitting import FittedOutfit
from vision.warp.shoe import WarpedShoe

HEM_SHADOW_STRENGTH = 0.6
SHOE_SHADOW_STRENGTH = 0.35
# How far a leg continues under a hem.
HEM_OVERLAP = 0.16
# How far the front of a shoe's opening is below its centre.
SHOE_OPENING_DEPTH = 0.06


def create_bottom_piece(body: PosedBody, outfit: FittedOutfit) -> Piece:
    if outfit.replaces_lower:
        return Piece(
            outfit.bottom.layer if outfit.bottom else Layer.create_empty(), Material.BOTTOM, HEM_SHADOW_STRENGTH
        )
    layer = cover_bare_skin(body.render_original_lower(), body)
    if not outfit.shoes:
        return Piece(layer, Material.KEPT_FABRIC)
    bare_leg_y = body.outfit.lower_hem_y + HEM_OVERLAP * body.shape.torso_length
    if bare_leg_y < min(leg.joints[2, 1] for leg in body.shape.legs):
        # The layer includes the bare legs, which must not cover the new shoes.
        return Piece(keep_rows_above(layer, bare_leg_y), Material.KEPT_FABRIC)
    return Piece(layer, Material.KEPT_FABRIC, HEM_SHADOW_STRENGTH)


def list_legs_and_shoes(body: PosedBody, outfit: FittedOutfit) -> list[Piece]:
    sides = sorted(SIDES, key=lambda side: body.shape.feet[side].outline[:, 1].max())
    return [piece for side in sides for piece in list_leg_pieces(body, outfit, side)]


def list_leg_pieces(body: PosedBody, outfit: FittedOutfit, side: int) -> list[Piece]:
    if not outfit.replaces_lower and not outfit.shoes:
        return [Piece(body.render_foot(side), Material.BODY)]
    leg = _render_visible_leg(body, outfit, side)
    if not outfit.shoes:
        return [Piece(leg, Material.BARE_SKIN), Piece(body.render_foot(side), Material.BODY)]
    shoe = outfit.shoes[side]
    return [
        Piece(shoe.heel, Material.SHOE),
        Piece(_end_leg_in_shoe(leg, shoe, body, side), Material.BARE_SKIN, SHOE_SHADOW_STRENGTH),
        Piece(shoe.vamp, Material.SHOE),
    ]


def _render_visible_leg(body: PosedBody, outfit: FittedOutfit, side: int) -> Layer:
    """Return the leg below the hem that covers it, and behind new fabric where a slit or uneven hem may show it."""
    leg, overlap = body.render_leg(side), HEM_OVERLAP * body.shape.torso_length
    if outfit.bottom:
        cover, hem_y = outfit.bottom.layer, outfit.bottom.hem_rows[side]
    elif outfit.top and outfit.replaces_lower:
        cover, hem_y = outfit.top.front, outfit.top.torso.hem_y
    else:
        return keep_rows_below(leg, body.outfit.lower_hem_y - overlap)
    centres = body.shape.legs[side].compute_centres(LIMB_POSITIONS)
    is_bare = sample_image(cover.alpha, (centres - cover.box.origin)[None])[0] < 0.5
    return keep_rows_below(leg, centres[is_bare, 1].min(initial=hem_y) - overlap)


def _end_leg_in_shoe(leg: Layer, shoe: WarpedShoe, body: PosedBody, side: int) -> Layer:
    """Cut the leg along the front half of the ellipse that the shoe's opening forms."""
    depth = SHOE_OPENING_DEPTH * body.shape.torso_length
    leg = keep_rows_above(leg, shoe.collar[1] + depth + 1)
    offsets = leg.box.create_grid() - shoe.collar
    drops = depth * np.sqrt(np.maximum(1 - (offsets[..., 0] / (1.15 * body.shape.legs[side].radii[-1])) ** 2, 0))
    return leg.apply_mask(smoothstep(1, -1, offsets[..., 1] - drops))
