"""Turns hard masks into cut-outs with soft edges and none of the backdrop's colour."""

import numpy as np

from vision.arrays import FloatArray, Mask, RgbImage
from vision.layer import CANVAS, Box, Layer
from vision.raster import blur_image, compute_inner_distance, compute_signed_distance, fill_unknown, smoothstep

# Distances are in pixels.
OUTLINE_SIGMA = 1.4
# Depths between which a pixel's colour goes from mixed with the backdrop to pure.
MIXED_EDGE_RANGE = (1.0, 3.0)
STRAY_HAIR_REACH = 7.0
HAIR_GAP_DEPTH = 12.0
LOCAL_SIGMA = 5.0
# Ratios of hair-to-backdrop contrast to the backdrop's own variation, over which colour starts to give opacity.
CONTRAST_RATIO_RANGE = (2.5, 5.0)
GAP_CONTRAST_RANGE = (0.45, 0.7)
COLOUR_NOISE = 0.04


def cut_out_person(photo: RgbImage, silhouette: np.ndarray) -> Layer:
    """Return the person on the whole canvas."""
    box = Box.from_mask(silhouette)
    crop = box.get_slices(CANVAS)
    purity = smoothstep(*MIXED_EDGE_RANGE, compute_inner_distance(silhouette)[crop])
    colour = fill_unknown(photo[crop].astype(np.float32) / 255, purity)
    return Layer.from_colour(colour, soften_outline(silhouette)[crop], box).crop_to(CANVAS)


def soften_outline(mask: np.ndarray) -> Mask:
    """Return an antialiased opacity that lies just inside `mask`."""
    return smoothstep(0.3, 0.85, blur_image(mask, OUTLINE_SIGMA))


def refine_hair_edge(cutout: Layer, photo: FloatArray, hair: np.ndarray, backdrop: np.ndarray) -> Layer:
    """Estimate opacity from colour where `hair` meets `backdrop`. All arguments cover `cutout.box`."""
    backdrop_samples = backdrop & (compute_inner_distance(backdrop) > STRAY_HAIR_REACH / 2)
    backdrop_colour = fill_unknown(photo, backdrop_samples)
    hair_colour = _estimate_hair_colour(photo, hair, backdrop_colour)
    difference = hair_colour - backdrop_colour
    contrast = np.linalg.norm(difference, axis=2)
    mixture = ((photo - backdrop_colour) * difference).sum(axis=2) / (contrast**2 + 1e-6)

    # Deep inside, a lighter pixel is more likely a highlight than a gap.
    head_depth = compute_inner_distance(~backdrop)
    opaque_mixture = np.interp(head_depth, [2, HAIR_GAP_DEPTH], [0.92, 0.6])
    hair_depth = compute_signed_distance(hair)
    alpha = np.clip((mixture - 0.1) / (opaque_mixture - 0.1), 0, 1) * smoothstep(-STRAY_HAIR_REACH, -2, hair_depth)
    unmixed = backdrop_colour + (photo - backdrop_colour) / np.maximum(alpha, 0.1)[..., None]
    colour = hair_colour + smoothstep(0.7, 1, alpha)[..., None] * (unmixed - hair_colour)
    matted = Layer.from_colour(np.clip(colour, 0, 1), alpha, cutout.box)

    detail = np.linalg.norm(backdrop_colour - blur_image(backdrop_colour, LOCAL_SIGMA), axis=2, keepdims=True)
    clutter = blur_image(fill_unknown(detail, backdrop_samples)[..., 0], LOCAL_SIGMA) + COLOUR_NOISE
    clear_of_skin = smoothstep(2, 8, compute_inner_distance(hair | backdrop))
    confidence = smoothstep(*CONTRAST_RATIO_RANGE, contrast / clutter) * clear_of_skin
    # Only a backdrop much lighter than the hair can be recognised in gaps deep inside it.
    gap_depth = np.interp(-difference.mean(axis=2), GAP_CONTRAST_RANGE, [MIXED_EDGE_RANGE[1], 2 * HAIR_GAP_DEPTH])
    confidence *= smoothstep(1, 0.5, head_depth / gap_depth)
    return Layer(cutout.pixels + confidence[..., None] * (matted.pixels - cutout.pixels), cutout.box)


def _estimate_hair_colour(photo: FloatArray, hair: np.ndarray, backdrop_colour: FloatArray) -> FloatArray:
    """Extend the hair's colour outwards from the pixels that have least of the backdrop in them."""
    distance = np.linalg.norm(photo - backdrop_colour, axis=2)
    inner_hair = compute_inner_distance(hair) > 2
    typical_distance = blur_image(distance * inner_hair, LOCAL_SIGMA) / (blur_image(inner_hair, LOCAL_SIGMA) + 1e-4)
    return blur_image(fill_unknown(photo, inner_hair & (distance > 0.9 * typical_distance)), 1)
