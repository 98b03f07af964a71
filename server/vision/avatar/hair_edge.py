"""Mattes hair against a dark or busy backdrop. Distances are in pixels, and colours in 0..1."""

import numpy as np
from scipy.ndimage import maximum_filter

from vision.arrays import FloatArray, Mask
from vision.avatar.hair_opacity import solve_opacity
from vision.layer import Layer
from vision.raster import blur_image, compute_inner_distance, compute_signed_distance, fill_unknown, smoothstep

# The opacity is solved this far inside and outside the outline, and in at most this share of a thin lock's depth.
INNER_REACH = 9
OUTER_REACH = 7
MAX_DEPTH_SHARE = 0.75
OUTLINE_SIGMA = 2.0
OUTLINE_WEIGHT = 2e-3
# Opacities that become 0 and 1.
SHARP_EDGE_RAMP = (0.08, 0.9)
VAGUE_EDGE_RAMP = (0.4, 0.7)
# Distances between the colours of hair and backdrop. Below them the solved edge is noise, and is smoothed.
EDGE_CONTRASTS = (0.2, 0.4)
CLUTTER_WEIGHT = 2.5
VAGUE_EDGE_SIGMA = 4.0
COLOUR_SIGMA = 5.0
DARKER_HAIR_RANGE = (0.0, 0.05)
DARKER_HAIR_CORE_DEPTHS = (1.0, 4.0)
BODY_CLEARANCE = 4.0


def solve_hair_edge(cutout: Layer, photo: FloatArray, hair: np.ndarray, backdrop: np.ndarray) -> Layer:
    """Return `cutout` with a closed-form matte where `hair` meets `backdrop`. All arguments cover `cutout.box`."""
    body = ~hair & ~backdrop
    outline = np.maximum(cutout.alpha, body)
    depth = compute_signed_distance(outline)
    is_near_hair = compute_inner_distance(~hair) < OUTER_REACH + 2
    inner_reach = np.minimum(INNER_REACH, MAX_DEPTH_SHARE * maximum_filter(depth, INNER_REACH).clip(2))
    is_free = (depth < inner_reach) & (depth > -OUTER_REACH) & is_near_hair & ~body
    prior = np.where(is_free, blur_image(outline, OUTLINE_SIGMA), outline > 0.5).astype(np.float32)
    opacity = solve_opacity(photo, prior, OUTLINE_WEIGHT, is_free)

    hair_colour = fill_unknown(photo, hair & (opacity > SHARP_EDGE_RAMP[1]))
    backdrop_colour = fill_unknown(photo, opacity < SHARP_EDGE_RAMP[0])
    difference, weights = hair_colour - backdrop_colour, opacity[..., None]
    colour = hair_colour + weights**2 * (photo - backdrop_colour - weights * difference)
    detail = np.linalg.norm(backdrop_colour - blur_image(backdrop_colour, COLOUR_SIGMA), axis=2, keepdims=True)
    clutter = blur_image(fill_unknown(detail, backdrop & (opacity < SHARP_EDGE_RAMP[0]))[..., 0], COLOUR_SIGMA)
    solved = Layer.from_colour(
        np.clip(colour, 0, 1), _smooth_vague_edge(opacity, outline, difference, clutter), cutout.box
    )
    share = smoothstep(0, BODY_CLEARANCE, compute_inner_distance(~body)) * is_near_hair
    return Layer(cutout.pixels + share[..., None] * (solved.pixels - cutout.pixels), cutout.box)


def _smooth_vague_edge(opacity: Mask, outline: Mask, difference: FloatArray, clutter: Mask) -> Mask:
    """`difference` is the hair's colour minus the backdrop's, and `clutter` the backdrop's own variation."""
    difference = blur_image(difference, COLOUR_SIGMA)
    # The sheen of dark hair has the colour of a lighter backdrop, so the parsed outline is the better estimate there.
    outline_share = smoothstep(*DARKER_HAIR_RANGE, -difference.mean(axis=2))
    vague = smoothstep(*VAGUE_EDGE_RAMP, blur_image(opacity + outline_share * (outline - opacity), VAGUE_EDGE_SIGMA))
    sharpness = smoothstep(*EDGE_CONTRASTS, np.linalg.norm(difference, axis=2) - CLUTTER_WEIGHT * clutter)
    core = outline_share * smoothstep(*DARKER_HAIR_CORE_DEPTHS, compute_inner_distance(outline))
    return np.maximum(vague + sharpness * (smoothstep(*SHARP_EDGE_RAMP, opacity) - vague), core)
