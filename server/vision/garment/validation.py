"""Refuses cut-outs that cannot give a believable result."""

from collections.abc import Iterator

import numpy as np

from vision.arrays import Points, RgbaImage
from vision.body.shape import OUTWARD_SIGNS
from vision.detection.garment_types import GarmentType
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.cutout import Cutout
from vision.garment.landmarks import Landmarks
from vision.garment.parts import Bodice
from vision.labels import Category
from vision.layer import Box
from vision.raster import keep_largest_component

MIN_AREA_PIXELS = 64**2
MAX_ASPECT_RATIO = 6
MIN_FILL_SHARE = 0.1
MIN_SYMMETRY = 0.7
# A garment without sleeves that fills this share of its bounding box is folded, unless it is a tube top or dress.
MIN_FOLDED_FILL_SHARE = 0.88
MIN_CHEST_WIDTH_PIXELS = 80
MIN_LANDMARK_CONFIDENCE = 0.62
# Offsets of a cuff from its armpit, in half chest widths.
MAX_CUFF_INSET = 0.4
MIN_LONG_CUFF_DEPTH = 0.6
# An outline that only touches the frame covers much less of the border than of a line this far inside it, as a
# share of the garment's size. One that the frame cuts covers at least MIN_CUT_SQUARENESS of that.
CUT_PROBE_DEPTH = 0.02
MIN_CUT_SQUARENESS = 0.85
# A whole hem is nearly straight too.
MIN_HEM_CUT_SQUARENESS = 0.93
# Longest cuts that lose only the top of a collar, the tip of a sleeve or a corner of the hem, per side of its bounds.
MAX_TOP_CUT_SPAN = 0.4
MAX_SIDE_CUT_SHARE = 0.27
MAX_HEM_CUT_SHARE = 0.3
# A longer cut along a side spares the body if that side keeps this share of the other's width, from the neck or waist.
MIN_CUT_SIDE_WIDTH_SHARE = 0.68
NECK_HEIGHT_SHARE = 0.12
# A garment that is this tall above a cut through its hem shows most of its length. A dress can be any length.
MIN_CUT_HEIGHT_PER_WIDTH = {Category.TOP: 0.8, Category.OUTERWEAR: 1.0, Category.DRESS: np.inf}
# The ends of straps fill less of the span between them than shoulders do.
MAX_STRAP_SHARE = 0.45
# The hem of one trouser leg may lie along the border.
MAX_LEG_CUT_SHARE = 0.45
# Legs that end at the frame between these lengths can be shorts or trousers.
MAX_SHORTS_LENGTH_PER_HIP_WIDTH = 1.3
MIN_FULL_LENGTH_PER_HIP_WIDTH = 1.9

# The name of a limit, the measured share and the limit.
Cut = tuple[str, float, float]


def check_size(image: RgbaImage) -> None:
    mask = image[..., 3] > 127
    area, shape = mask.sum(), Box.from_mask(mask).shape
    if area < max(MIN_AREA_PIXELS, MIN_FILL_SHARE * np.prod(shape)):
        detail = f"area {area} in {shape} is below MIN_AREA_PIXELS={MIN_AREA_PIXELS} or MIN_FILL_SHARE={MIN_FILL_SHARE}"
        raise UnusablePhotoError(RejectionReason.NO_GARMENT, detail)
    if max(shape) > MAX_ASPECT_RATIO * min(shape):
        detail = f"garment shape {shape} exceeds MAX_ASPECT_RATIO={MAX_ASPECT_RATIO}"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)


def check_uncropped(image: RgbaImage, category: Category) -> None:
    """Refuse a garment of which much runs out of the photo, which leaves a straight cut along the cut-out's border."""
    mask = image[..., 3] > 127
    cuts = _list_bottom_cuts(mask) if category == Category.BOTTOM else _list_bodice_cuts(mask, category)
    for name, share, limit in cuts:
        if share > limit:
            raise UnusablePhotoError(RejectionReason.GARMENT_CROPPED, f"cut share {share:.2f} exceeds {name}={limit}")


def check_chest_width(armpits: Points) -> None:
    if (width := armpits[1, 0] - armpits[0, 0]) < MIN_CHEST_WIDTH_PIXELS:
        detail = f"chest width {width:.0f} is below MIN_CHEST_WIDTH_PIXELS={MIN_CHEST_WIDTH_PIXELS}"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)


def check_landmark_confidence(confidence: float) -> None:
    if confidence < MIN_LANDMARK_CONFIDENCE:
        detail = f"landmark confidence {confidence:.2f} is below MIN_LANDMARK_CONFIDENCE={MIN_LANDMARK_CONFIDENCE}"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)


def check_cuffs_beside_body(landmarks: Landmarks) -> None:
    """Refuse a long sleeve that is folded across the front, because it hides the fabric there."""
    offsets = (landmarks.cuffs.mean(axis=1) - landmarks.armpits) / landmarks.half_width
    insets = -offsets[:, 0] * OUTWARD_SIGNS
    if landmarks.has_sleeves and (inset := insets[offsets[:, 1] > MIN_LONG_CUFF_DEPTH].max(initial=0)) > MAX_CUFF_INSET:
        detail = f"cuff inset {inset:.2f} exceeds MAX_CUFF_INSET={MAX_CUFF_INSET}"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)


def check_symmetry(symmetry: float) -> None:
    if symmetry < MIN_SYMMETRY:
        detail = f"outline symmetry {symmetry:.2f} is below MIN_SYMMETRY={MIN_SYMMETRY}"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)


def check_unfolded(cutout: Cutout, bodice: Bodice) -> None:
    fill_share = cutout.mask.sum() / np.prod(cutout.bounds.shape)
    if bodice.sleeves or fill_share < MIN_FOLDED_FILL_SHARE:
        return
    if not cutout.is_classified_as(GarmentType.SLEEVELESS_TOP, GarmentType.DRESS):
        detail = f"no sleeves, and fill share {fill_share:.2f} reaches MIN_FOLDED_FILL_SHARE={MIN_FOLDED_FILL_SHARE}"
        raise UnusablePhotoError(RejectionReason.GARMENT_NOT_FLAT, detail)


def _list_bottom_cuts(mask: np.ndarray) -> Iterator[Cut]:
    """Sides and hems are straight, so in a tight crop they lie along the frame with nothing missing."""
    bounds = Box.from_mask(mask)
    rows = mask[bounds.top : bounds.bottom]
    hem = rows[-len(rows) // 8 :]
    is_wider_leg = keep_largest_component(hem)
    leg_ratio = (hem & ~is_wider_leg).sum() / is_wider_leg.sum()
    for side in (mask, mask[:, ::-1]):
        if _is_left_side_narrow(side) or 0 < leg_ratio < MIN_CUT_SIDE_WIDTH_SHARE:
            yield "MAX_SIDE_CUT_SHARE", _find_cut(side.T, MIN_CUT_SQUARENESS).mean(), MAX_SIDE_CUT_SHARE
    length_per_hip_width = len(rows) / rows[: len(rows) // 4].sum(axis=1).max()
    if leg_ratio > 0 and MAX_SHORTS_LENGTH_PER_HIP_WIDTH < length_per_hip_width < MIN_FULL_LENGTH_PER_HIP_WIDTH:
        yield "MAX_LEG_CUT_SHARE", _find_cut(mask[::-1], MIN_HEM_CUT_SQUARENESS).mean(), MAX_LEG_CUT_SHARE


def _list_bodice_cuts(mask: np.ndarray, category: Category) -> Iterator[Cut]:
    for side in filter(_is_left_side_narrow, (mask, mask[:, ::-1])):
        yield "MAX_SIDE_CUT_SHARE", _find_cut(side.T, MIN_CUT_SQUARENESS).mean(), MAX_SIDE_CUT_SHARE
    # A cut through both shoulders has the neck opening in its middle.
    top = _find_cut(mask, MIN_CUT_SQUARENESS)
    span_pixels = np.ptp(np.flatnonzero(top)) if top.any() else 0
    if top.sum() > MAX_STRAP_SHARE * span_pixels:
        yield "MAX_TOP_CUT_SPAN", span_pixels / len(top), MAX_TOP_CUT_SPAN
    height, width = Box.from_mask(mask).shape
    if height < MIN_CUT_HEIGHT_PER_WIDTH[category] * width:
        yield "MAX_HEM_CUT_SHARE", _find_cut(mask[::-1], MIN_HEM_CUT_SQUARENESS).mean(), MAX_HEM_CUT_SHARE


def _is_left_side_narrow(mask: np.ndarray) -> bool:
    bounds = Box.from_mask(mask)
    centre_x = np.nonzero(mask[: bounds.top + int(NECK_HEIGHT_SHARE * bounds.shape[0]) + 1])[1].mean()
    return bool(centre_x - bounds.left < MIN_CUT_SIDE_WIDTH_SHARE * (bounds.right - centre_x))


def _find_cut(mask: np.ndarray, min_squareness: float) -> np.ndarray:
    """Return the first row of `mask` if the frame cuts the garment there, and an empty row otherwise."""
    bounds = Box.from_mask(mask)
    mask = mask[: bounds.bottom, bounds.left : bounds.right]
    inner_row = mask[int(CUT_PROBE_DEPTH * len(mask)) + 1]
    return mask[0] & (mask[0].sum() >= min_squareness * inner_row.sum())
