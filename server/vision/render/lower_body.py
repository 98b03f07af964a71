"""Lists the pieces below the waist, back to front. Lengths are in torso lengths."""

import numpy as np

from vision.body.posing import PosedBody
from vision.body.shape import SIDES, BodyShape, Limb
from vision.layer import CANVAS_HEIGHT, Box, Layer
from vision.raster import sample_image, smoothstep
from vision.render.clipping import keep_rows_below
from vision.render.figure import Material, Piece
from vision.render.fitting import FittedOutfit
from vision.warp.ankle import measure_leg_on_rows

HEM_SHADOW_STRENGTH = 0.6
# Photographed skin already has the shadow of a kept hem.
KEPT_HEM_SHADOW_STRENGTH = 0.3
# Beyond its contact shadow, a hem keeps this share of the ambient light from what is just below it.
HEM_OCCLUSION = 0.2
HEM_OCCLUSION_REACH = 0.055
# How far a leg continues under a hem. Kept trousers are not fitted round it, so it could show beside them.
HEM_OVERLAP = 0.16
KEPT_HEM_OVERLAP = 0.035
# Above a new shoe, this much of a photographed shin is modelled, so that it meets the shoe's opening.
MODELLED_SHIN_LENGTH = 0.2
SHIN_FADE_LENGTH = 0.1
# Above the fade, the shin may leave the model's outline along a parabola, by this many columns per squared row.
SHIN_RELEASE_RATE = 0.006
MAX_SLIVER_PIXELS = 2.5
LEG_FADE_PIXELS = 8
# The width of a trouser leg is measured this far above its hem.
CUFF_HEIGHT = 0.03
# Cloth on this many rows above that one also counts, because the hem's arch over the instep can cross it.
CUFF_ROW_COUNT = 8
# Below that row a shoe may widen along a parabola, by this many columns per squared row.
SHOE_RELEASE_RATE = 0.12


def create_bottom_piece(body: PosedBody, outfit: FittedOutfit) -> Piece:
    if outfit.replaces_lower:
        layer = outfit.bottom.layer if outfit.bottom else Layer.create_empty()
        return Piece(layer, Material.BOTTOM, HEM_SHADOW_STRENGTH)
    shadow_strength = KEPT_HEM_SHADOW_STRENGTH if outfit.shoes else 0
    return Piece(body.render_original_lower(), Material.KEPT_FABRIC, shadow_strength)


def list_legs_and_shoes(body: PosedBody, outfit: FittedOutfit) -> list[Piece]:
    # The foot that is lower in the image is nearer to the camera.
    sides = sorted(SIDES, key=lambda side: body.shape.feet[side].outline[:, 1].max())
    if not outfit.replaces_lower and not outfit.shoes:
        feet = [Piece(body.render_foot(side), Material.BODY) for side in sides]
        return [Piece(body.render_original_legs(), Material.BARE_SKIN), *feet]
    cover = _get_leg_cover(body, outfit)
    return [piece for side in sides for piece in _list_leg_pieces(body, outfit, cover, side)]


def _list_leg_pieces(body: PosedBody, outfit: FittedOutfit, cover: Layer, side: int) -> list[Piece]:
    torso_length = body.shape.torso_length
    foot = outfit.shoes[side] if outfit.shoes else body.render_foot(side)
    bare_y, hem_y = _find_hem_rows(cover, body.shape, side)
    cuff_y = round(hem_y - CUFF_HEIGHT * torso_length)
    if outfit.replaces_lower:
        leg, skin = keep_rows_below(body.render_leg(side), bare_y - HEM_OVERLAP * torso_length), Layer.create_empty()
    else:
        leg, skin = _continue_photographed_leg(body, hem_y, side)
        leg = _clip_leg_to_heel(_tuck_under_hem(leg, cover, cuff_y), foot, body.shape.legs[side])
    leg = _end_leg_in_foot(leg, foot)
    if not outfit.replaces_lower or (outfit.bottom and outfit.bottom.has_legs):
        foot = _tuck_under_hem(foot, cover, cuff_y)
    return [
        Piece(_shade_below_hem(leg, hem_y, torso_length), Material.BARE_SKIN),
        Piece(skin, Material.BARE_SKIN),
        Piece(_shade_below_hem(foot, hem_y, torso_length), Material.SHOE if outfit.shoes else Material.BODY),
    ]


def _continue_photographed_leg(body: PosedBody, hem_y: float, side: int) -> tuple[Layer, Layer]:
    """Return the modelled leg that enters a new shoe, and the photographed skin that fades into it from above."""
    shape, skin = body.shape, body.render_original_legs()
    _, skin_end_y = _find_hem_rows(skin, shape, side)
    join_y = max(min(skin_end_y, shape.legs[side].joints[2, 1] - MODELLED_SHIN_LENGTH * shape.torso_length), hem_y)
    fade = SHIN_FADE_LENGTH * shape.torso_length
    leg = keep_rows_below(body.render_leg(side), max(hem_y - KEPT_HEM_OVERLAP * shape.torso_length, join_y - 2 * fade))
    leg = leg.apply_mask(smoothstep(join_y - 2 * fade, join_y - fade, np.arange(leg.box.top, leg.box.bottom)[:, None]))
    rows, columns = np.ogrid[skin.box.top : skin.box.bottom, skin.box.left : skin.box.right]
    sections = [measure_leg_on_rows(each, rows) for each in shape.legs]
    distances = np.abs([columns - centres for centres, _ in sections])
    is_own_side = distances.argmin(axis=0) == side
    if join_y <= hem_y:
        # Skin still shows above the hem through a slit or a tear.
        return leg, skin.apply_mask(is_own_side & (rows < hem_y - KEPT_HEM_OVERLAP * shape.torso_length))
    # Skin that faded out beside the modelled leg would be a translucent fringe.
    radii = sections[side][1] + SHIN_RELEASE_RATE * np.maximum(join_y - fade - rows, 0) ** 2
    opacity = smoothstep(0.5, -1, distances[side] - radii) * smoothstep(join_y, join_y - fade, rows)
    return leg, skin.apply_mask(is_own_side * opacity)


def _get_leg_cover(body: PosedBody, outfit: FittedOutfit) -> Layer:
    if outfit.bottom:
        return outfit.bottom.layer
    return outfit.top.front if outfit.top and outfit.replaces_lower else body.render_original_lower()


def _find_hem_rows(cover: Layer, shape: BodyShape, side: int) -> tuple[float, float]:
    """Return the first bare row of the leg's centre line and its last covered row, which differ under a slit."""
    rows = np.arange(shape.crotch[1], CANVAS_HEIGHT)
    centres, _ = measure_leg_on_rows(shape.legs[side], rows)
    is_covered = sample_image(cover.pixels, np.dstack([centres, rows]) - cover.box.origin)[0, :, 3] > 0.5
    return rows[~is_covered].min(initial=shape.legs[side].joints[2, 1]), rows[is_covered].max(initial=rows[0])


def _end_leg_in_foot(leg: Layer, foot: Layer) -> Layer:
    """Fade `leg` out from the first row on which `foot` hides it, or hides the most of it."""
    visible_widths = (leg.alpha * (1 - foot.crop_to(leg.box).alpha)).sum(axis=1)
    rows = np.arange(leg.box.top, leg.box.bottom)
    visible_widths[(leg.alpha.max(axis=1) < 0.5) | (rows < foot.box.top)] = np.inf
    if np.isinf(visible_widths).all():
        return leg
    end_y = rows[np.argmax(visible_widths <= visible_widths.min() + MAX_SLIVER_PIXELS)]
    return leg.apply_mask(smoothstep(LEG_FADE_PIXELS, 0, rows[:, None] - end_y))


def _clip_leg_to_heel(layer: Layer, shoe: Layer, leg: Limb) -> Layer:
    """Remove the end of a slanted leg, which continues past the ankle and would show beside the upright `shoe`."""
    _, knee, ankle = leg.joints
    direction = 1 if ankle[0] > knee[0] else -1
    collar = shoe.alpha[: shoe.box.shape[0] // 3].max(axis=0, initial=0) > 0.5
    collar_end = (direction * (shoe.box.left + np.flatnonzero(collar))).max(
        initial=direction * ankle[0] + leg.radii[-1]
    )
    rows, columns = np.ogrid[layer.box.top : layer.box.bottom, layer.box.left : layer.box.right]
    return layer.apply_mask(
        np.where(rows > ankle[1] - 2 * leg.radii[-1], smoothstep(1, -1, direction * columns - collar_end), 1)
    )


def _tuck_under_hem(layer: Layer, cover: Layer, cuff_y: int) -> Layer:
    """Remove the parts of a shoe or an ankle that would show beside the trouser leg over it."""
    box = layer.box
    if cuff_y < box.top:
        return layer
    columns, depths = np.arange(box.left, box.right), np.arange(box.top, box.bottom)[:, None] - cuff_y
    cuff_box = Box(box.left, cuff_y - CUFF_ROW_COUNT, box.right, cuff_y + 1)
    cuff_columns = columns[cover.crop_to(cuff_box).alpha.max(axis=0) > 0.5]
    overhangs = np.abs(columns[:, None] - cuff_columns).min(axis=1, initial=len(columns))
    excess = overhangs - SHOE_RELEASE_RATE * depths * np.abs(depths)
    # The ramp widens where the parabola is flat, which antialiases it.
    return layer.apply_mask(smoothstep(1, 0, excess / np.maximum(1, 3 * SHOE_RELEASE_RATE * depths)))


def _shade_below_hem(layer: Layer, hem_y: float, torso_length: float) -> Layer:
    depths = np.maximum(np.arange(layer.box.top, layer.box.bottom) - hem_y, 0) / torso_length
    gains = np.ones((len(depths), 1, 4), np.float32)
    gains[..., :3] -= HEM_OCCLUSION * np.exp(-depths / HEM_OCCLUSION_REACH)[:, None, None]
    return Layer(layer.pixels * gains, layer.box)
