"""Puts the foot model's bare foot in a shoe on the standard leg. Lengths are in shoe lengths."""

from dataclasses import dataclass

import cv2
import numpy as np
from scipy.interpolate import RBFInterpolator

from vision.arrays import FloatArray, Mask, Points
from vision.avatar.foot_model import FootKind, load_foot_model
from vision.garment.shoe_model import ANKLE_RADIUS, PIXELS_PER_LENGTH, SHIN_SHADING, Shoe, compute_coordinates
from vision.layer import Box, Layer
from vision.raster import blur_image, sample_image, smoothstep

# In shares of the texture's width and height: the inner and the outer side of the ankle, the inner side of the heel,
# the tip of the big toe, the little toe, the inner side of the ball and the outer side of the instep.
TEXTURE_LANDMARKS = np.array(
    [(0.9, 0.2), (0.42, 0.2), (0.89, 0.55), (0.65, 0.905), (0.1, 0.76), (0.82, 0.74), (0.32, 0.53)]
)
# The model adds white, but a shoe stores factors on the skin's colour. These are per unit of white.
HIGHLIGHT_GAINS = np.array([1.9, 2.1, 2.25], np.float32)
# The foot fades into the leg over these heights above the ankle.
FADE_HEIGHTS = (0.15, 0.0)
EDGE_DARKENING = 0.25
EDGE_PIXELS = 8
UPPER_SHADOW_STRENGTH = 0.6
UPPER_SHADOW_PIXELS = 4


@dataclass(frozen=True)
class Foot:
    gains: FloatArray  # (height, width, 3), factors on the colour of the shin
    mask: Mask  # continues up the leg
    ankle_height: float


def warp_bare_foot(box: Box, ankle_height: float, landmarks: Points) -> Foot:
    """Return the foot on `box`, with the TEXTURE_LANDMARKS that follow the ankle on the pixels `landmarks`."""
    texture = load_foot_model().textures[FootKind.BARE].astype(np.float32)
    ankle = PIXELS_PER_LENGTH * np.array([(-ANKLE_RADIUS, -ankle_height), (ANKLE_RADIUS, -ankle_height)])
    targets = np.vstack([ankle, landmarks])
    spline = RBFInterpolator(targets, TEXTURE_LANDMARKS[: len(targets)] * texture.shape[1::-1])
    points = spline(box.create_grid().reshape(-1, 2)).reshape(*box.shape, 2)
    gain, highlight, alpha = cv2.split(sample_image(texture, points, cv2.BORDER_REPLICATE))
    offsets, heights = compute_coordinates(box)
    mask = np.where(heights > ankle_height, np.abs(offsets) < ANKLE_RADIUS, alpha)
    return Foot(gain[..., None] + highlight[..., None] * HIGHLIGHT_GAINS, mask, ankle_height)


def assemble_shoe(layer: Layer, foot: Foot) -> Shoe:
    """Shade `foot`, which covers `layer.box`, at its outline and beside the shoe."""
    _, heights = compute_coordinates(layer.box)
    shading = SHIN_SHADING * (1 - EDGE_DARKENING * (1 - blur_image(foot.mask, EDGE_PIXELS)))
    shading *= 1 - UPPER_SHADOW_STRENGTH * blur_image(layer.alpha, UPPER_SHADOW_PIXELS)
    alpha = foot.mask * smoothstep(*FADE_HEIGHTS, heights - foot.ankle_height)
    foot_layer = Layer.from_colour(np.clip(shading[..., None] * foot.gains, 0, 1), alpha, layer.box)
    return Shoe(layer.trim_margins(), foot_layer.trim_margins(), foot.ankle_height)
