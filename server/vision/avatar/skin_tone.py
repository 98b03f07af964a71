"""The colour of a person's skin and the light on it, in the logarithm of sRGB."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.skin_surfaces import SkinSurface
from vision.body.limb_model import load_limb_model, sample_texture
from vision.raster import blur_image

# Keeps the logarithm of a dark colour finite and its noise small.
LOG_OFFSET = 0.02
LUMINANCE_WEIGHTS = np.array([0.3, 0.59, 0.11], np.float32)
# Change of each channel's logarithm with log luminance: light scatters in skin, so its shadows are redder.
AVERAGE_SHADING_RESPONSE = np.array([0.8, 1.06, 1.24], np.float32)
# Change of each channel's logarithm per unit of flush.
FLUSH_RESPONSE = np.array([0.6, -0.4, 0.1], np.float32)
# Change of each channel's logarithm per unit of red that is taken from a highlight.
HIGHLIGHT_RESPONSE = np.array([1.0, 1.1, 1.15], np.float32)
MIN_HEADROOM = 0.08
# Finer detail, such as pores and collarbones, keeps its contrast in a highlight.
HIGHLIGHT_SIGMA_PIXELS = 3.0


@dataclass(frozen=True)
class SkinTone:
    log_colour: FloatArray  # (3,)
    shading_response: FloatArray  # (3,)
    # Log luminance gained by skin that faces the image's right.
    side_light: float
    # Strength of the shading relative to the limb model's.
    contrast: float
    # Standard deviation of pores, hair and sensor noise, in log luminance.
    grain: float
    # The logarithm of the red channel in the face's highlights, which synthesised skin does not exceed.
    max_log_red: float = 0

    def compute_log_colour(self, shading: FloatArray, facing: FloatArray) -> FloatArray:
        lit = (self.contrast * shading + self.side_light * facing)[..., None]
        return (self.log_colour + lit * self.shading_response).astype(np.float32)

    def compress_highlights(self, log_colour: FloatArray) -> FloatArray:
        """Skin whose red channel clips turns yellow, and a highlight that is brighter than the face looks oily."""
        headroom = max(self.max_log_red - self.log_colour[0], MIN_HEADROOM)
        excess = np.maximum(blur_image(log_colour[..., 0], HIGHLIGHT_SIGMA_PIXELS) - self.log_colour[0], 0)[..., None]
        return log_colour - (excess - headroom * np.tanh(excess / headroom)) * HIGHLIGHT_RESPONSE

    def measure_cast(self, residual: FloatArray) -> FloatArray:
        """Return the part of a difference in log colour that light and shade do not explain."""
        return residual - (residual @ LUMINANCE_WEIGHTS)[..., None] * self.shading_response


def convert_to_log(colour: FloatArray) -> FloatArray:
    return np.log(np.maximum(colour, 0) + LOG_OFFSET)


def convert_from_log(log_colour: FloatArray) -> FloatArray:
    return np.clip(np.exp(log_colour) - LOG_OFFSET, 0, 1)


def compute_mean_shading(surface: SkinSurface) -> FloatArray:
    return sample_texture(load_limb_model().surfaces[surface.surface].mean, surface.texture_points)
