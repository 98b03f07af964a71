"""The colour of a person's skin and the light on it, measured from the skin that the photo shows."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.skin_surfaces import SkinSurface
from vision.body.limb_model import Surface, load_limb_model, sample_texture
from vision.layer import CANVAS, Layer
from vision.raster import erode_mask

# Keeps the logarithm of a dark colour finite and its noise small.
LOG_OFFSET = 0.02
LUMINANCE_WEIGHTS = np.array([0.3, 0.59, 0.11], np.float32)
# Change of each channel's logarithm with log luminance: light scatters in skin, so its shadows are redder.
AVERAGE_SHADING_RESPONSE = np.array([0.8, 1.06, 1.24], np.float32)
MAX_RESPONSE_DEVIATION = 0.15
MAX_SIDE_LIGHT = 0.2
CONTRAST_RANGE = (0.6, 1.6)
CONTRAST_PRIOR_WEIGHT = 20.0
# The face catches more light than the limbs, in log luminance.
FACE_HIGHLIGHT = 0.06
# Face and hands are redder than the rest of the skin, in log colour.
FLUSH = np.array([0.035, -0.01, 0.0], np.float32)
SAMPLE_MARGIN_PIXELS = 2.5


@dataclass(frozen=True)
class SkinTone:
    log_colour: FloatArray  # (3,)
    shading_response: FloatArray  # (3,)
    # Log luminance gained by skin that faces the image's right.
    side_light: float
    # Strength of the shading relative to the limb model's.
    contrast: float

    def compute_log_colour(self, shading: FloatArray, facing: FloatArray) -> FloatArray:
        lit = (self.contrast * shading + self.side_light * facing)[..., None]
        return (self.log_colour + lit * self.shading_response).astype(np.float32)


def convert_to_log(colour: FloatArray) -> FloatArray:
    return np.log(np.maximum(colour, 0) + LOG_OFFSET)


def convert_from_log(log_colour: FloatArray) -> FloatArray:
    return np.clip(np.exp(log_colour) - LOG_OFFSET, 0, 1)


def compute_mean_shading(surface: SkinSurface) -> FloatArray:
    return sample_texture(load_limb_model().surfaces[surface.surface].mean, surface.texture_points)


def measure_skin_tone(
    person: Layer, face_skin: np.ndarray, surfaces: Sequence[SkinSurface], skin_masks: Sequence[np.ndarray]
) -> SkinTone:
    face_columns = np.nonzero(face_skin)[1]
    colours = [convert_to_log(person.pixels[face_skin, :3]) - FLUSH]
    shadings = [np.full(len(face_columns), FACE_HIGHLIGHT)]
    facings = [(face_columns - face_columns.mean()) / (2.5 * face_columns.std() + 1)]
    for surface, skin in zip(surfaces, skin_masks, strict=True):
        crop = surface.box.get_slices(CANVAS)
        samples = erode_mask(skin[crop], SAMPLE_MARGIN_PIXELS) & (surface.alpha > 0.5)
        is_hand = (surface.positions[samples, None] > 1) & (surface.surface is Surface.ARM)
        colours.append(convert_to_log(person.pixels[crop][samples, :3]) - is_hand * FLUSH)
        shadings.append(compute_mean_shading(surface)[samples])
        facings.append(surface.facing[samples])
    log_colours, shading, facing = np.vstack(colours), np.concatenate(shadings), np.concatenate(facings)

    deviations = log_colours - log_colours.mean(axis=0)
    luminance = deviations @ LUMINANCE_WEIGHTS
    response = luminance @ deviations / (luminance @ luminance + 1e-6) - AVERAGE_SHADING_RESPONSE
    response = AVERAGE_SHADING_RESPONSE + np.clip(response, -MAX_RESPONSE_DEVIATION, MAX_RESPONSE_DEVIATION)
    side_light = np.clip((luminance - shading) @ facing / (facing @ facing + 1), -MAX_SIDE_LIGHT, MAX_SIDE_LIGHT)
    relief = shading - shading.mean()
    contrast = np.clip(
        (luminance @ relief + CONTRAST_PRIOR_WEIGHT) / (relief @ relief + CONTRAST_PRIOR_WEIGHT), *CONTRAST_RANGE
    )
    log_colour = np.median(log_colours - contrast * shading[:, None] * response, axis=0)
    return SkinTone(log_colour, response, float(side_light), float(contrast))
