"""Estimates the skin tone from the skin that the photo shows."""

from collections.abc import Sequence
from functools import partial
from typing import NamedTuple

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_tone import (
    AVERAGE_SHADING_RESPONSE,
    LUMINANCE_WEIGHTS,
    SkinTone,
    compute_mean_shading,
    convert_to_log,
)
from vision.avatar.tone_correction import correct_chroma
from vision.body.limb_model import Surface
from vision.layer import CANVAS, Layer
from vision.raster import blur_image, erode_mask

HIGHLIGHT_PERCENTILE = 97
MAX_RESPONSE_DEVIATION = 0.09
# A sample's difference from the face in log colour, at equal luminance.
MAX_SAMPLE_CAST = 0.2
MAX_SIDE_LIGHT = 0.2
MAX_CONTRAST = 2.0
# Relative to the expected contrast. An arm in deep shade shows none, but a synthesised one then looks flat.
MIN_CONTRAST_RATIO = 0.8
# Contrast expected at these luminances when no bare arm shows it: highlights stand out more on dark skin.
CONTRAST_LUMINANCES = (0.28, 0.5, 0.8)
EXPECTED_CONTRASTS = (1.7, 1.3, 0.95)
CONTRAST_PRIOR_WEIGHT = 40.0
# The face catches more light than the limbs, in log luminance.
FACE_HIGHLIGHT = 0.1
# Each pair is a percentile of log luminance, and the most by which it exceeds a tone that was not measured in shade.
# The face's first percentile is low, because the highlights of dark skin must not lighten its tone.
FACE_LIGHT_LIMIT = (10, 0.03)
FACE_SUNLIGHT_LIMIT = (85, 0.45)
LEG_LIGHT_LIMIT = (80, 0.3)
MIN_LEG_SAMPLE_COUNT = 1500
MAX_SHADE_CORRECTION = 0.25
# Limbs that are lighter than this percentile of the face look like another person's, and lose this share of the excess.
FACE_TONE_PERCENTILE = 25
EXCESS_LIGHT_CORRECTION = 0.5
# Body hair and sharpening measure higher, but noise of that strength looks mottled.
GRAIN_RANGE = (0.01, 0.026)
AVERAGE_GRAIN = 0.015
GRAIN_SIGMA_PIXELS = 1.5
MIN_GRAIN_SAMPLE_COUNT = 4000
SAMPLE_MARGIN_PIXELS = 2.5


class _SkinPixels(NamedTuple):
    log_colours: FloatArray  # (n, 3)
    shading: FloatArray
    facing: FloatArray
    detail: FloatArray
    is_arm: np.ndarray


def measure_skin_tone(
    person: Layer, face_skin: np.ndarray, surfaces: Sequence[SkinSurface], skin_masks: Sequence[np.ndarray]
) -> SkinTone:
    """Legs have the floor's colour cast, so a leg among `surfaces` only reveals that the other skin is in shade."""
    face, groups = _sample_face(person, face_skin), list(map(partial(_sample_surface, person), surfaces, skin_masks))
    legs = [group for group, each in zip(groups, surfaces, strict=True) if each.surface is Surface.LEG]
    upper_body = [group for group, each in zip(groups, surfaces, strict=True) if each.surface is not Surface.LEG]
    upper_body = [_remove_cloth(group, face) for group in upper_body]
    samples = _SkinPixels(*map(np.concatenate, zip(face, *upper_body, strict=True)))
    deviations = samples.log_colours - samples.log_colours.mean(axis=0)
    luminance = deviations @ LUMINANCE_WEIGHTS
    response = luminance @ deviations / (luminance @ luminance + 1e-6) - AVERAGE_SHADING_RESPONSE
    response = AVERAGE_SHADING_RESPONSE + np.clip(response, -MAX_RESPONSE_DEVIATION, MAX_RESPONSE_DEVIATION)
    side_light = (luminance - samples.shading) @ samples.facing / (samples.facing @ samples.facing + 1)
    contrast = _fit_contrast(samples)

    median = np.median(samples.log_colours - contrast * samples.shading[:, None] * response, axis=0)
    excess = median @ LUMINANCE_WEIGHTS - np.percentile(face.log_colours @ LUMINANCE_WEIGHTS, FACE_TONE_PERCENTILE)
    median -= EXCESS_LIGHT_CORRECTION * max(excess, 0) * response
    median += _measure_shade(float(median @ LUMINANCE_WEIGHTS), face, legs) * response
    return SkinTone(
        correct_chroma(median),
        response,
        float(np.clip(side_light, -MAX_SIDE_LIGHT, MAX_SIDE_LIGHT)),
        contrast,
        _measure_grain(samples),
        float(np.percentile(face.log_colours[:, 0], HIGHLIGHT_PERCENTILE)),
    )


def _remove_cloth(pixels: _SkinPixels, face: _SkinPixels) -> _SkinPixels:
    """Drop the samples whose colour is too far from the face's: a collar or a cuff that was parsed as skin."""
    differences = pixels.log_colours - np.median(face.log_colours, axis=0)
    casts = differences - np.outer(differences @ LUMINANCE_WEIGHTS, AVERAGE_SHADING_RESPONSE)
    is_skin = np.linalg.norm(casts, axis=1) < MAX_SAMPLE_CAST
    return _SkinPixels(*(values[is_skin] for values in pixels))


def _measure_shade(median_luminance: float, face: _SkinPixels, legs: Sequence[_SkinPixels]) -> float:
    """Return the log luminance that `median_luminance` lacks beside a face or a leg that is in the light."""
    limits = [(face, FACE_LIGHT_LIMIT), (face, FACE_SUNLIGHT_LIMIT)]
    limits += [(leg, LEG_LIGHT_LIMIT) for leg in legs if len(leg.log_colours) >= MIN_LEG_SAMPLE_COUNT]
    min_luminance = max(
        np.percentile(pixels.log_colours @ LUMINANCE_WEIGHTS, percentile) - max_excess
        for pixels, (percentile, max_excess) in limits
    )
    return float(np.clip(min_luminance - median_luminance, 0, MAX_SHADE_CORRECTION))


def _sample_face(person: Layer, face_skin: np.ndarray) -> _SkinPixels:
    columns = np.nonzero(face_skin)[1]
    return _SkinPixels(
        log_colours=convert_to_log(person.pixels[face_skin, :3]),
        shading=np.full(len(columns), FACE_HIGHLIGHT),
        facing=np.interp(columns, [columns.min(), columns.max()], [-0.8, 0.8]),
        detail=np.zeros(len(columns)),
        is_arm=np.zeros(len(columns), bool),
    )


def _sample_surface(person: Layer, surface: SkinSurface, skin: np.ndarray) -> _SkinPixels:
    crop = surface.box.get_slices(CANVAS)
    is_sample = erode_mask(skin[crop], SAMPLE_MARGIN_PIXELS) & (surface.alpha > 0.5)
    log_colours = convert_to_log(person.pixels[crop][..., :3])
    luminance = log_colours @ LUMINANCE_WEIGHTS
    return _SkinPixels(
        log_colours=log_colours[is_sample],
        shading=compute_mean_shading(surface)[is_sample],
        facing=surface.facing[is_sample],
        detail=(luminance - blur_image(luminance, GRAIN_SIGMA_PIXELS))[is_sample],
        is_arm=(surface.positions[is_sample] < 1) & (surface.surface is Surface.ARM),
    )


def _fit_contrast(samples: _SkinPixels) -> float:
    """Ridge regression of the bare arms' luminance on the model's shading."""
    luminance = samples.log_colours @ LUMINANCE_WEIGHTS
    expected = np.interp(np.exp(np.median(luminance)), CONTRAST_LUMINANCES, EXPECTED_CONTRASTS)
    if not samples.is_arm.any():
        return float(expected)
    relief = samples.shading[samples.is_arm] - samples.shading[samples.is_arm].mean()
    covariance = luminance[samples.is_arm] @ relief + CONTRAST_PRIOR_WEIGHT * expected
    return float(
        np.clip(covariance / (relief @ relief + CONTRAST_PRIOR_WEIGHT), MIN_CONTRAST_RATIO * expected, MAX_CONTRAST)
    )


def _measure_grain(samples: _SkinPixels) -> float:
    if samples.is_arm.sum() < MIN_GRAIN_SAMPLE_COUNT:
        return AVERAGE_GRAIN
    # The 68th percentile of the magnitudes estimates a standard deviation, without the outliers at the arm's edges.
    return float(np.clip(np.percentile(np.abs(samples.detail[samples.is_arm]), 68), *GRAIN_RANGE))
