"""Warps every garment of an outfit onto a posed body. Lengths are in torso lengths."""

from dataclasses import dataclass, replace

from vision.body.posing import PosedBody
from vision.body.shape import BodyShape
from vision.garment.parts import Bodice
from vision.layer import Layer
from vision.render.coverage import compute_chest_line_y
from vision.render.outfit import Outfit
from vision.render.waistline import fit_waistband_y
from vision.warp.bodice import WarpedBodice, warp_bodice
from vision.warp.bottom import WarpedBottom, warp_bottom
from vision.warp.fit import compute_level_y
from vision.warp.shoe import warp_shoes

TOP_EASE = 0.011
OUTERWEAR_EASE = 0.022
NECKLINE_CLEARANCE = 0.02
# A garment is lengthened by at most MAX_HEM_DROP to end HEM_OVERLAP below the hem under it.
MAX_HEM_DROP = 0.11
HEM_OVERLAP = 0.04


@dataclass(frozen=True)
class FittedOutfit:
    top: WarpedBodice | None
    bottom: WarpedBottom | None
    outer: WarpedBodice | None
    shoes: tuple[Layer, ...]
    replaces_lower: bool
    is_jumpsuit: bool

    @property
    def bodices(self) -> list[WarpedBodice]:
        """From the innermost to the outermost."""
        return [bodice for bodice in (self.top, self.outer) if bodice]

    @property
    def is_sleeveless(self) -> bool:
        return bool(self.bodices) and not self.bodices[-1].sleeves


def fit_outfit(outfit: Outfit, body: PosedBody) -> FittedOutfit:
    shape = body.shape
    outer = top = bottom = None
    if outfit.top:
        # The photo does not show a kept bottom above the old top's hem.
        bodice = outfit.top if outfit.replaces_lower else _cover_hem(outfit.top, shape, body.outfit.upper_hem_y)
        has_hidden_sleeves = outfit.outer is not None and outfit.outer.cuff_position >= bodice.cuff_position
        max_neckline_y = compute_chest_line_y(shape) - NECKLINE_CLEARANCE * shape.torso_length
        top = warp_bodice(bodice, shape, TOP_EASE, has_hidden_sleeves=has_hidden_sleeves, max_neckline_y=max_neckline_y)
    if outfit.outer:
        bodice = _cover_hem(outfit.outer, shape, top.torso.hem_y if top else body.outfit.upper_hem_y)
        outer = warp_bodice(bodice, shape, OUTERWEAR_EASE, closure=outfit.outer_closure)
    if outfit.bottom:
        waist_y = fit_waistband_y(outfit.bottom, body, top.torso.hem_y if top else None)
        bottom = warp_bottom(outfit.bottom, shape, waist_y)
    shoes = warp_shoes(outfit.shoe, body) if outfit.shoe else ()
    is_jumpsuit = outfit.is_top_one_piece and bottom is not None
    return FittedOutfit(top, bottom, outer, shoes, outfit.replaces_lower, is_jumpsuit)


def _cover_hem(bodice: Bodice, shape: BodyShape, inner_hem_y: float) -> Bodice:
    """Lengthen a garment that would leave only a sliver of the hem at `inner_hem_y` in view."""
    drop = (inner_hem_y - compute_level_y(shape, bodice.hem_level)) / shape.torso_length + HEM_OVERLAP
    return replace(bodice, hem_level=bodice.hem_level + drop) if 0 < drop < MAX_HEM_DROP else bodice
