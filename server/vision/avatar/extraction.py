"""Cuts one part out of the person, free of its neighbours' colours and completed where they hide it."""

from itertools import product

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.avatar.matte import MIXED_EDGE_RANGE, draw_smooth_contours
from vision.geometry import EPSILON
from vision.layer import CANVAS, Box, Layer
from vision.raster import blur_image, compute_inner_distance, erode_mask, fill_unknown, smoothstep

# In pixels.
CROP_MARGIN = 12
OUTLINE_SIGMA = 1.1
COMPLETED_OUTLINE_SIGMA = 2.1
DETAIL_SIGMA = 5.0
SEAM_MARGIN = 3.0
SHADOW_FADE = (4.0, 60.0)
# Detail that is this many times stronger than the median is a button or a crease, and is weakened.
MAX_WEAVE_RATIO = 4.0
# An area with this share of that strength on average is a belt, a pocket or a logo, and is not copied.
MAX_SOURCE_EXCESS = 0.7
# In rows and columns, from a hidden pixel to the source of its detail.
COPY_OFFSETS = np.array(list(product((20, -20, 45, -45, 90, -90, 160, -160, 0), (0, 25, -25, 55, -55))))
# Pleats and seams run downwards, so a source above or below is preferred by this factor.
VERTICAL_COPY_WEIGHT = 3


def extract_part(person: Layer, mask: np.ndarray, hidden: np.ndarray | None = None) -> Layer:
    """Return the pixels of `mask`, continued over `hidden`. All three arguments cover the canvas."""
    if not mask.any():
        return Layer.create_empty()
    extent = mask if hidden is None else mask | hidden
    box = Box.from_mask(extent).expand(CROP_MARGIN).intersect(CANVAS)
    crop = box.get_slices(CANVAS)
    source = person.crop_to(box)
    is_person = source.alpha > 0.5
    purity = compute_purity(mask[crop], is_person)
    if not purity.any():
        return Layer.create_empty()
    colour = fill_unknown(source.colour, purity)
    if hidden is None:
        alpha = source.alpha * soften_boundary(mask[crop], is_person)
    else:
        colour, alpha = (
            _fill_hidden(colour, purity, extent[crop]),
            draw_smooth_contours(extent[crop], COMPLETED_OUTLINE_SIGMA),
        )
    return Layer.from_colour(np.clip(colour, 0, 1), alpha, box).trim_margins()


def compute_purity(mask: np.ndarray, is_person: np.ndarray) -> Mask:
    """Return 1 where `mask` has its own colour, falling to 0 where a neighbouring part bleeds into it."""
    return smoothstep(*MIXED_EDGE_RANGE, compute_inner_distance(mask | ~is_person)) * (mask & is_person)


def soften_boundary(mask: np.ndarray, is_person: np.ndarray) -> Mask:
    """Antialias the boundary between `mask` and the rest of the person; the outline is left to the matte."""
    is_nearer = compute_inner_distance(~(mask & is_person)) < compute_inner_distance(mask | ~is_person)
    return draw_smooth_contours(is_nearer, OUTLINE_SIGMA)


def _fill_hidden(colour: FloatArray, purity: Mask, extent: np.ndarray) -> FloatArray:
    """Give the smoothly filled pixels of `extent` the weave, pleats or print of the known ones."""
    is_known = purity == purity.max()
    detail = (colour - blur_image(colour, DETAIL_SIGMA)) * is_known[..., None]
    strength = np.abs(detail).max(axis=2, keepdims=True)
    excess = strength / (MAX_WEAVE_RATIO * np.median(strength[is_known]) + EPSILON)
    detail /= np.hypot(1, excess)
    is_plain = erode_mask(is_known, SEAM_MARGIN) & (blur_image(excess[..., 0], DETAIL_SIGMA) < MAX_SOURCE_EXCESS)
    # The boundary lies in the shadow of what hides the part, which must not spread.
    shadow_fade = smoothstep(*SHADOW_FADE, compute_inner_distance(~is_known))[..., None]
    colour = colour + shadow_fade * (np.median(colour[is_known], axis=0) - colour)
    return colour + _copy_detail(detail, is_plain, extent & ~is_known) * (1 - purity[..., None])


def _copy_detail(detail: FloatArray, is_source: np.ndarray, is_missing: np.ndarray) -> FloatArray:
    """Fill `is_missing` with a few large translated pieces of `detail`, which keeps the direction of a weave."""
    targets = np.argwhere(is_missing)
    sources = np.pad(is_source, np.abs(COPY_OFFSETS).max())
    is_usable = sources[*np.moveaxis(targets + COPY_OFFSETS[:, None] + np.abs(COPY_OFFSETS).max(), -1, 0)]
    weights = np.where(COPY_OFFSETS[:, 1] == 0, VERTICAL_COPY_WEIGHT, 1)
    result = np.zeros_like(detail)
    while is_usable.any():
        index = np.argmax(weights * is_usable.sum(axis=1))
        filled = targets[is_usable[index]]
        result[*filled.T] = detail[*(filled + COPY_OFFSETS[index]).T]
        targets, is_usable = targets[~is_usable[index]], is_usable[:, ~is_usable[index]]
    return result
