"""Estimates the opacity of hair from its colour. Distances are in pixels, and colours in 0..1."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.geometry import EPSILON
from vision.layer import Layer
from vision.raster import (
    blur_image,
    compute_inner_distance,
    dilate_mask,
    erode_mask,
    fill_unknown,
    keep_seeded_components,
    smoothstep,
)

LOCAL_SIGMA = 5.0
SAMPLE_MARGIN = 3.0
# Distances from the hair over which stray strands fade out, and from the skin over which matting fades in.
STRAY_HAIR_FADE = (7.0, 2.0)
SKIN_CLEARANCE = (2.0, 8.0)
# Shares of hair colour in a pixel. Deep inside, a lighter pixel is more likely a highlight than a gap.
TRANSPARENT_MIXTURE = 0.1
OPAQUE_MIXTURES = (0.92, 0.6)
OPAQUE_MIXTURE_DEPTHS = (2.0, 12.0)
# Opacities between which a pixel's own colour replaces that of the hair around it.
UNMIXING_RANGE = (0.7, 1.0)
# Ratios of hair-to-backdrop contrast to the backdrop's own variation, over which colour starts to give opacity.
CONTRAST_RATIO_RANGE = (2.5, 5.0)
COLOUR_NOISE = 0.04
# A darker backdrop looks like the shadows inside the hair.
BACKDROP_BRIGHTNESS_RANGE = (0.2, 0.5)
# Only a backdrop much lighter than the hair can be recognised in gaps deep inside it.
GAP_CONTRASTS = (0.45, 0.7)
GAP_DEPTHS = (3.0, 24.0)
# Coolness is the excess of green or blue over red. Natural hair has next to none.
MAX_HAIR_COOLNESS = 0.03
BACKDROP_COOLNESS_RANGE = (0.08, 0.16)
# A larger share of cool pixels is dyed hair or a hat.
MAX_SPILL_SHARE = 0.3
# A rim of backdrop inside the head's outline. It shows only if the backdrop is lighter than the new one.
RIM_WIDTH = 8.0
MAX_RIM_MIXTURE = 0.2
MIN_RIM_BRIGHTNESS = 0.85
# Median difference between two rows at the edge of a border.
MIN_BORDER_STEP = 0.1
# Rows below that edge which resampling has mixed with the border.
BORDER_BLUR_WIDTH = 1


@dataclass(frozen=True)
class HairMatte:
    layer: Layer
    # Distance between the colours of the hair and of the backdrop near each pixel.
    contrast: Mask
    # 1 where the opacity comes from colour, and 0 where it is the outline of the label map.
    confidence: Mask


def refine_hair_edge(cutout: Layer, photo: FloatArray, hair: np.ndarray, backdrop: np.ndarray) -> HairMatte:
    """Rework the edge of `cutout` where `hair` meets `backdrop`. All arguments cover `cutout.box`."""
    backdrop_samples = erode_mask(backdrop, SAMPLE_MARGIN)
    backdrop_colour = fill_unknown(photo, backdrop_samples)
    hair_colour = _estimate_hair_colour(photo, hair, backdrop_colour)
    difference = hair_colour - backdrop_colour
    contrast = np.linalg.norm(difference, axis=2)
    depth = compute_inner_distance(~backdrop)

    mixture = ((photo - backdrop_colour) * difference).sum(axis=2) / (contrast**2 + EPSILON)
    opaque_mixture = np.interp(depth, OPAQUE_MIXTURE_DEPTHS, OPAQUE_MIXTURES)
    alpha = np.clip((mixture - TRANSPARENT_MIXTURE) / (opaque_mixture - TRANSPARENT_MIXTURE), 0, 1)
    alpha *= smoothstep(*STRAY_HAIR_FADE, compute_inner_distance(~hair))
    unmixed = backdrop_colour + (photo - backdrop_colour) / np.maximum(alpha, UNMIXING_RANGE[0])[..., None]
    colour = hair_colour + smoothstep(*UNMIXING_RANGE, alpha)[..., None] * (unmixed - hair_colour)
    matted = Layer.from_colour(np.clip(colour, 0, 1), alpha, cutout.box)

    confidence = smoothstep(*CONTRAST_RATIO_RANGE, contrast / _measure_clutter(backdrop_colour, backdrop_samples))
    confidence *= smoothstep(*SKIN_CLEARANCE, compute_inner_distance(hair | backdrop))
    confidence *= smoothstep(*BACKDROP_BRIGHTNESS_RANGE, backdrop_colour.max(axis=2))
    gap_depth = np.interp(-difference.mean(axis=2), GAP_CONTRASTS, GAP_DEPTHS)
    share = confidence * smoothstep(gap_depth, gap_depth / 2, depth)
    pixels = cutout.pixels + share[..., None] * (matted.pixels - cutout.pixels)
    layer = remove_spill(Layer(pixels, cutout.box), backdrop_colour, dilate_mask(hair, 2) & (depth < GAP_DEPTHS[1]))
    return HairMatte(layer, contrast, confidence)


def remove_top_border(photo: FloatArray, head: np.ndarray) -> FloatArray:
    """Continue the backdrop over a border above the head, against which the backdrop would be matted as hair."""
    crown_y = int(head.any(axis=1).argmax())
    steps = np.median(np.abs(np.diff(photo[: crown_y + 2], axis=0)).max(axis=2), axis=1)
    edge_rows = np.flatnonzero(steps > MIN_BORDER_STEP)
    if not edge_rows.size:
        return photo
    first_row = edge_rows[-1] + 1 + BORDER_BLUR_WIDTH
    return np.where(np.arange(len(photo))[:, None, None] < first_row, np.median(photo[first_row], axis=0), photo)


def remove_spill(head: Layer, backdrop_colour: FloatArray, hair: np.ndarray) -> Layer:
    """Remove the blue of the sky and the green of leaves from `hair`, unless that is its own colour."""
    red, green, blue = np.moveaxis(head.colour, -1, 0)
    if not hair.any() or (np.maximum(green, blue) > red + MAX_HAIR_COOLNESS)[hair].mean() > MAX_SPILL_SHARE:
        return head
    coolness = backdrop_colour[..., 1:].max(axis=2) - backdrop_colour[..., 0]
    share = (blur_image(hair, 1) * smoothstep(*BACKDROP_COOLNESS_RANGE, coolness))[..., None]
    warmed = np.minimum(head.colour, red[..., None] + MAX_HAIR_COOLNESS)
    return Layer.from_colour(head.colour + share * (warmed - head.colour), head.alpha, head.box)


def remove_backdrop_rim(head: Layer, photo: FloatArray, backdrop: np.ndarray) -> Layer:
    """Remove the backdrop that the face's outline takes in beside a narrow jaw. All arguments cover `head.box`."""
    depth = compute_inner_distance(~backdrop)
    backdrop_colour = fill_unknown(photo, erode_mask(backdrop, SAMPLE_MARGIN))
    contrast = np.linalg.norm(fill_unknown(photo, erode_mask(head.alpha, RIM_WIDTH)) - backdrop_colour, axis=2)
    is_like_backdrop = np.linalg.norm(photo - backdrop_colour, axis=2) < MAX_RIM_MIXTURE * contrast
    is_like_backdrop &= (depth < RIM_WIDTH) & (backdrop_colour.min(axis=2) > MIN_RIM_BRIGHTNESS)
    rim = keep_seeded_components(is_like_backdrop, backdrop) & ~backdrop
    return head.apply_mask(smoothstep(0.6, 0.1, blur_image(rim, 1)))


def _estimate_hair_colour(photo: FloatArray, hair: np.ndarray, backdrop_colour: FloatArray) -> FloatArray:
    """Extend the hair's colour outwards from the pixels that have least of the backdrop in them."""
    distance = np.linalg.norm(photo - backdrop_colour, axis=2)
    inner_hair = erode_mask(hair, SAMPLE_MARGIN - 1)
    typical_distance = blur_image(distance * inner_hair, LOCAL_SIGMA) / (blur_image(inner_hair, LOCAL_SIGMA) + EPSILON)
    return blur_image(fill_unknown(photo, inner_hair & (distance > OPAQUE_MIXTURES[0] * typical_distance)), 1)


def _measure_clutter(backdrop_colour: FloatArray, backdrop_samples: np.ndarray) -> Mask:
    detail = np.linalg.norm(backdrop_colour - blur_image(backdrop_colour, LOCAL_SIGMA), axis=2, keepdims=True)
    return blur_image(fill_unknown(detail, backdrop_samples)[..., 0] + COLOUR_NOISE, LOCAL_SIGMA)
