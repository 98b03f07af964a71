"""Warps every garment of an outfit onto a posed body. Lengths are in torso lengths."""

from dataclasses import dataclass

from vision.body.posing import PosedBody
from vision.layer import Layer
from vision.render.outfit import Outfit
from vision.warp.bodice import WarpedBodice, warp_bodice
from vision.warp.bottom import WarpedBottom, compute_waistband_y, warp_bottom
from vision.warp.shoe import warp_shoes

TOP_EASE = 0.011
OUTERWEAR_EASE = 0.022
MIN_WAIST_OVERLAP = 0.05
MAX_WAIST_RAISE = 0.08


@dataclass(frozen=True)
class FittedOutfit:
    top: WarpedBodice | None
    bottom: WarpedBottom | None
    outer: WarpedBodice | None
    shoes: tuple[Layer, ...]
    replaces_lower: bool
    is_top_hooded: bool

    @property
    def bodices(self) -> list[WarpedBodice]:
        """From the innermost to the outermost."""
        return [bodice for bodice in (self.top, self.outer) if bodice]


def fit_outfit(outfit: Outfit, body: PosedBody) -> FittedOutfit:
    shape = body.shape
    outer = top = bottom = None
    if outfit.outer:
        outer = warp_bodice(outfit.outer, shape, OUTERWEAR_EASE, is_open=outfit.is_outer_open)
    if outfit.top:
        has_hidden_sleeves = outer is not None and outer.cuff_position >= outfit.top.cuff_position
        top = warp_bodice(outfit.top, shape, TOP_EASE, has_hidden_sleeves=has_hidden_sleeves)
    if outfit.bottom:
        waist_y = compute_waistband_y(outfit.bottom, shape)
        if top:
            # The waistband rises to meet a short top.
            overlap_y = top.torso.hem_y - MIN_WAIST_OVERLAP * shape.torso_length
            waist_y = max(min(waist_y, overlap_y), shape.waist_y - MAX_WAIST_RAISE * shape.torso_length)
        bottom = warp_bottom(outfit.bottom, shape, waist_y)
    shoes = warp_shoes(outfit.shoe, body) if outfit.shoe else ()
    return FittedOutfit(top, bottom, outer, shoes, outfit.replaces_lower, outfit.is_top_hooded)
