"""Lists the pieces below the waist, back to front. Lengths are in torso lengths."""

import numpy as np

from vision.body.posing import PosedBody
from vision.body.shape import LIMB_POSITIONS, SIDES, Limb
from vision.layer import Box, Layer
from vision.raster import sample_image, smoothstep
from vision.render.bare_skin import cover_bare_pelvis
from vision.render.clipping import keep_rows_above, keep_rows_below
from vision.render.figure import Material, Piece
from vision.render.fitting import FittedOutfit
from vision.warp.ankle import measure_leg_on_rows

HEM_SHADOW_STRENGTH = 0.6
# How far a leg continues under a hem.
HEM_OVERLAP = 0.16
MAX_SLIVER_PIXELS = 2.5
# The width of a trouser leg is measured this far above its hem.
CUFF_HEIGHT = 0.03
# Below that row a shoe may widen along a parabola, by this many columns per squared row.
SHOE_RELEASE_RATE = 0.12


def create_bottom_piece(body: PosedBody, outfit: FittedOutfit) -> Piece:
    if outfit.replaces_lower:
        layer = outfit.bottom.layer if outfit.bottom else Layer.create_empty()
        return Piece(layer, Material.BOTTOM, HEM_SHADOW_STRENGTH)
    shadow_strength = HEM_SHADOW_STRENGTH if outfit.shoes else 0
    return Piece(cover_bare_pelvis(body.render_original_lower(), body), Material.KEPT_FABRIC, shadow_strength)


def list_legs_and_shoes(body: PosedBody, outfit: FittedOutfit) -> list[Piece]:
    # The foot that is lower in the image is nearer to the camera.
    sides = sorted(SIDES, key=lambda side: body.shape.feet[side].outline[:, 1].max())
    if not outfit.replaces_lower and not outfit.shoes:
        feet = [Piece(body.render_foot(side), Material.BODY) for side in sides]
        return [*feet, Piece(body.render_original_legs(), Material.BARE_SKIN)]
    cover, pieces = _get_leg_cover(body, outfit), []
    for side in sides:
        foot = outfit.shoes[side] if outfit.shoes else body.render_foot(side)
        leg = _end_leg_in_foot(_render_visible_leg(body, cover, side), foot)
        foot = _tuck_under_hem(foot, cover, body.shape.legs[side], body.shape.torso_length)
        pieces += [Piece(leg, Material.BARE_SKIN), Piece(foot, Material.SHOE if outfit.shoes else Material.BODY)]
    return pieces


def _get_leg_cover(body: PosedBody, outfit: FittedOutfit) -> Layer:
    if outfit.bottom:
        return outfit.bottom.layer
    return outfit.top.front if outfit.top and outfit.replaces_lower else body.render_original_lower()


def _render_visible_leg(body: PosedBody, cover: Layer, side: int) -> Layer:
    """Return the leg below the hem of `cover`, and behind it where a slit or an uneven hem may show it."""
    centres = body.shape.legs[side].compute_centres(LIMB_POSITIONS)
    is_bare = sample_image(cover.pixels, (centres - cover.box.origin)[None])[0, :, 3] < 0.5
    hem_y = centres[is_bare, 1].min(initial=centres[-1, 1])
    return keep_rows_below(body.render_leg(side), hem_y - HEM_OVERLAP * body.shape.torso_length)


def _end_leg_in_foot(leg: Layer, foot: Layer) -> Layer:
    """Cut `leg` on the first row on which `foot` hides it, or hides the most of it."""
    visible_widths = (leg.alpha * (1 - foot.crop_to(leg.box).alpha)).sum(axis=1)
    visible_widths[leg.alpha.max(axis=1) < 0.5] = np.inf
    return keep_rows_above(leg, leg.box.top + np.argmax(visible_widths <= visible_widths.min() + MAX_SLIVER_PIXELS) + 2)


def _tuck_under_hem(foot: Layer, cover: Layer, leg: Limb, torso_length: float) -> Layer:
    """Remove the parts of a shoe's collar or shaft that would show beside the trouser leg over it."""
    box = foot.box
    rows = np.arange(box.top, box.bottom, dtype=float)
    centres, _ = measure_leg_on_rows(leg, rows)
    is_covered = sample_image(cover.pixels, np.dstack([centres, rows]) - cover.box.origin)[0, :, 3] > 0.5
    if not is_covered.any():
        return foot
    cuff_y = round(rows[is_covered].max() - CUFF_HEIGHT * torso_length)
    columns = np.arange(box.left, box.right)
    cuff_columns = columns[cover.crop_to(Box(box.left, cuff_y, box.right, cuff_y + 1)).alpha[0] > 0.5]
    overhangs = np.abs(columns[:, None] - cuff_columns).min(axis=1, initial=len(columns))
    depths = rows[:, None] - cuff_y
    return foot.apply_mask(smoothstep(1, 0, overhangs - SHOE_RELEASE_RATE * depths * np.abs(depths)))
