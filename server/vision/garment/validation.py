"""Refuses cut-outs that cannot give a believable result."""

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
# A longer cut along a side loses little if that side keeps this share of the other's width, from the neck.
MIN_CUT_SIDE_WIDTH_SHARE = 0.8
NECK_HEIGHT_SHARE = 0.12
# A top that is this tall above a cut through its hem shows most of its length. A dress or coat can be any length.
MIN_CUT_HEIGHT_PER_WIDTH = 1.0
# The ends of straps fill less of the span between them than shoulders do.
MAX_STRAP_SHARE = 0.45
# The hem of one trouser leg may lie along the border.
MAX_LEG_CUT_SHARE = 0.45
MIN_FULL_LENGTH_PER_HIP_WIDTH = 2.35
# The narrower leg's area per the wider one's.
MIN_UNCUT_LEG_RATIO = 0.8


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
    """Refuse a garment that runs out of the photo, which leaves a straight cut along the cut-out's border."""
    mask = image[..., 3] > 127
    if category == Category.BOTTOM and _has_two_whole_legs(mask):
        return
    top, bottom = _find_cut(mask, MIN_CUT_SQUARENESS), _find_cut(mask[::-1], MIN_HEM_CUT_SQUARENESS)
    side_share = max(_measure_left_cut(view, category) for view in (mask, mask[:, ::-1]))
    cuts = [("MAX_SIDE_CUT_SHARE", side_share, MAX_SIDE_CUT_SHARE)]
    if category == Category.BOTTOM:
        cuts.append(("MAX_LEG_CUT_SHARE", bottom.mean(), MAX_LEG_CUT_SHARE))
    else:
        # A cut through both shoulders has the neck opening in its middle.
        span_pixels = np.ptp(np.flatnonzero(top)) if top.any() else 0
        top_span = span_pixels / len(top) if top.sum() > MAX_STRAP_SHARE * span_pixels else 0
        cuts.append(("MAX_TOP_CUT_SPAN", top_span, MAX_TOP_CUT_SPAN))
        height, width = Box.from_mask(mask).shape
        if category != Category.TOP or height < MIN_CUT_HEIGHT_PER_WIDTH * width:
            cuts.append(("MAX_HEM_CUT_SHARE", bottom.mean(), MAX_HEM_CUT_SHARE))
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


def _has_two_whole_legs(mask: np.ndarray) -> bool:
    """The sides and hems of trousers are straight, so in a tight crop they lie along the frame with nothing missing."""
    bounds = Box.from_mask(mask)
    mask = mask[bounds.top : bounds.bottom, bounds.left : bounds.right]
    hip_width = mask[: len(mask) // 3].sum(axis=1).max()
    lower_legs = mask[-len(mask) // 4 :]
    is_wider_leg = keep_largest_component(lower_legs)
    has_equal_legs = (lower_legs & ~is_wider_leg).sum() >= MIN_UNCUT_LEG_RATIO * is_wider_leg.sum()
    return bool(has_equal_legs and len(mask) >= MIN_FULL_LENGTH_PER_HIP_WIDTH * hip_width)


def _measure_left_cut(mask: np.ndarray, category: Category) -> float:
    """Return the share of the garment's height that the frame cuts on the left, or 0 if that side loses little."""
    bounds = Box.from_mask(mask)
    centre_x = np.nonzero(mask[: bounds.top + int(NECK_HEIGHT_SHARE * bounds.shape[0]) + 1])[1].mean()
    if category != Category.BOTTOM and centre_x - bounds.left >= MIN_CUT_SIDE_WIDTH_SHARE * (bounds.right - centre_x):
        return 0
    return float(_find_cut(mask.T, MIN_CUT_SQUARENESS).mean())


def _find_cut(mask: np.ndarray, min_squareness: float) -> np.ndarray:
    """Return the first row of `mask` if the frame cuts the garment there, and an empty row otherwise."""
    bounds = Box.from_mask(mask)
    mask = mask[: bounds.bottom, bounds.left : bounds.right]
    inner_row = mask[int(CUT_PROBE_DEPTH * len(mask)) + 1]
    return mask[0] & (mask[0].sum() >= min_squareness * inner_row.sum())
