"""The photographed pixels of the face and of each bare surface, from which the skin tone is estimated."""

from typing import NamedTuple

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_tone import AVERAGE_SHADING_RESPONSE, LUMINANCE_WEIGHTS, compute_mean_shading, convert_to_log
from vision.body.limb_model import Surface
from vision.layer import CANVAS, Layer
from vision.raster import blur_image, erode_mask

# A sample's difference from the face in log colour, at equal luminance.
MAX_SAMPLE_CAST = 0.2
# The face catches more light than the limbs, in log luminance.
FACE_HIGHLIGHT = 0.1
GRAIN_SIGMA_PIXELS = 1.5
SAMPLE_MARGIN_PIXELS = 2.5


class SkinPixels(NamedTuple):
    log_colours: FloatArray  # (n, 3)
    shading: FloatArray
    facing: FloatArray
    detail: FloatArray
    is_arm: np.ndarray

    @property
    def size(self) -> int:
        return len(self.log_colours)

    def compute_luminance(self, percentile: float) -> float:
        return float(np.percentile(self.log_colours @ LUMINANCE_WEIGHTS, percentile))


def sample_face(person: Layer, face_skin: np.ndarray) -> SkinPixels:
    columns = np.nonzero(face_skin)[1]
    return SkinPixels(
        log_colours=convert_to_log(person.pixels[face_skin, :3]),
        shading=np.full(len(columns), FACE_HIGHLIGHT),
        facing=np.interp(columns, [columns.min(), columns.max()], [-0.8, 0.8]),
        detail=np.zeros(len(columns)),
        is_arm=np.zeros(len(columns), bool),
    )


def sample_surface(person: Layer, surface: SkinSurface, skin: np.ndarray) -> SkinPixels:
    crop = surface.box.get_slices(CANVAS)
    is_sample = erode_mask(skin[crop], SAMPLE_MARGIN_PIXELS) & (surface.alpha > 0.5)
    log_colours = convert_to_log(person.pixels[crop][..., :3])
    luminance = log_colours @ LUMINANCE_WEIGHTS
    return SkinPixels(
        log_colours=log_colours[is_sample],
        shading=compute_mean_shading(surface)[is_sample],
        facing=surface.facing[is_sample],
        detail=(luminance - blur_image(luminance, GRAIN_SIGMA_PIXELS))[is_sample],
        is_arm=(surface.positions[is_sample] < 1) & (surface.surface is Surface.ARM),
    )


def remove_cloth(pixels: SkinPixels, face: SkinPixels) -> SkinPixels:
    """Drop the samples whose colour is too far from the face's: a collar or a cuff that was parsed as skin."""
    differences = pixels.log_colours - np.median(face.log_colours, axis=0)
    casts = differences - np.outer(differences @ LUMINANCE_WEIGHTS, AVERAGE_SHADING_RESPONSE)
    is_skin = np.linalg.norm(casts, axis=1) < MAX_SAMPLE_CAST
    return SkinPixels(*(values[is_skin] for values in pixels))
