"""Estimates the skin tone from the skin that the photo shows."""

from collections.abc import Sequence

import numpy as np

from vision.arrays import FloatArray
from vision.avatar.skin_pixels import SkinPixels, remove_cloth, sample_face, sample_surface
from vision.avatar.skin_surfaces import SkinSurface
from vision.avatar.skin_tone import (
    AVERAGE_SHADING_RESPONSE,
    LUMINANCE_WEIGHTS,
    SkinTone,
)
from vision.avatar.tone_correction import correct_chroma, estimate_shade
from vision.body.limb_model import Surface
from vision.layer import Layer

HIGHLIGHT_PERCENTILE = 97
MAX_RESPONSE_DEVIATION = 0.09
# In log(red / blue). Below this a photo is nearly monochrome, and its shadows are not redder.
MIN_COLOUR_SATURATION = 0.25
MAX_SIDE_LIGHT = 0.2
MAX_CONTRAST = 2.0
# Relative to the expected contrast. An arm in deep shade shows none, but a synthesised one then looks flat.
MIN_CONTRAST_RATIO = 0.8
# Contrast expected at these luminances when no bare arm shows it: highlights stand out more on dark skin.
CONTRAST_LUMINANCES = (0.28, 0.5, 0.8)
EXPECTED_CONTRASTS = (1.7, 1.3, 0.95)
# A face in flat light goes with flat limbs: the factor on that contrast, by the face's range of log luminance.
FACE_RANGES = (0.1, 0.3)
FACE_RANGE_FACTORS = (0.7, 1.0)
CONTRAST_PRIOR_WEIGHT = 40.0
# The percentile of the face's luminance that a viewer takes for its tone, by its log(red / blue). The light part of a
# saturated face is a highlight on dark skin, and the dark part of a pale one is shade.
FACE_SATURATIONS = (0.45, 0.62)
LIT_FACE_PERCENTILES = (70, 52)
# The most by which that luminance exceeds the tone, by the number of arm and hand pixels that the result keeps.
KEPT_SAMPLE_COUNTS = (0, 1500, 8000)
MAX_FACE_EXCESSES = (0.07, 0.16, 0.5)
# Whatever the result keeps, this percentile of the face exceeds the tone by at most MAX_SHADED_FACE_EXCESS.
SHADED_FACE_PERCENTILE = 10
MAX_SHADED_FACE_EXCESS = 0.03
# Studio light makes a face shine, so that it exceeds the tone by this much more, by its log luminance.
BRIGHT_FACE_LUMINANCES = (-0.38, -0.2)
BRIGHT_FACE_EXCESSES = (0.0, 0.07)
# The jaw shades part of the neck.
LIT_NECK_PERCENTILE = 60
MIN_NECK_SAMPLE_COUNT = 500
# This percentile of a leg's log luminance exceeds the tone by at most MAX_LEG_EXCESS.
LIT_LEG_PERCENTILE = 80
MAX_LEG_EXCESS = 0.3
MIN_LEG_SAMPLE_COUNT = 1500
# In log luminance: lit arms raise the tone to within the first of theirs, but at most the second above the face's.
MAX_ARM_EXCESS = 0.08
MAX_ARM_GAIN = 0.26
# Relative to the face. A paler arm is a sleeve that was parsed as skin.
MIN_ARM_SATURATION_SHARE = 0.5
MIN_ARM_SAMPLE_COUNT = 3000
MAX_SHADE_CORRECTION = 0.5
# Pale skin that is taken out of shade stays below this percentile of the face's luminance.
MAX_UNSHADED_PERCENTILE = 80
# Limbs that are lighter than this percentile of the face look like another person's, and lose this share of the excess.
FACE_TONE_PERCENTILE = 25
EXCESS_LIGHT_CORRECTION = 0.5
# Body hair and sharpening measure higher, but noise of that strength looks mottled.
GRAIN_RANGE = (0.01, 0.026)
AVERAGE_GRAIN = 0.015
MIN_GRAIN_SAMPLE_COUNT = 4000


def measure_skin_tone(
    person: Layer,
    face_skin: np.ndarray,
    surfaces: Sequence[SkinSurface],
    skin_masks: Sequence[np.ndarray],
    matches_arms: bool = True,
) -> SkinTone:
    """Legs have the floor's colour cast, so a leg among `surfaces` only reveals that the other skin is in shade.

    `matches_arms` is false if neither arm is usable. The tone then need not match their shade and grain.
    """
    face = sample_face(person, face_skin)
    groups = [
        (each.surface, sample_surface(person, each, skin)) for each, skin in zip(surfaces, skin_masks, strict=True)
    ]
    necks, arms = (
        [remove_cloth(pixels, face) for surface, pixels in groups if surface is kind]
        for kind in (Surface.TORSO, Surface.ARM)
    )
    legs = [pixels for surface, pixels in groups if surface is Surface.LEG]
    samples = SkinPixels(*map(np.concatenate, zip(face, *necks, *arms, strict=True)))
    luminance = samples.log_colours @ LUMINANCE_WEIGHTS
    response = _fit_response(samples)
    side_light = (luminance - luminance.mean() - samples.shading) @ samples.facing / (np.sum(samples.facing**2) + 1)
    min_luminance = _compute_min_luminance(face, necks, legs, sum(arm.size for arm in arms) * matches_arms)
    min_luminance = max(min_luminance, _compute_arm_limit(face, [pixels for _, pixels in groups]))
    contrast = _fit_contrast(samples, _estimate_contrast(max(float(np.median(luminance)), min_luminance), face))

    median = np.median(samples.log_colours - contrast * samples.shading[:, None] * response, axis=0)
    excess = median @ LUMINANCE_WEIGHTS - face.compute_luminance(FACE_TONE_PERCENTILE)
    median -= EXCESS_LIGHT_CORRECTION * max(float(excess), 0) * response
    median += np.clip(min_luminance - median @ LUMINANCE_WEIGHTS, 0, MAX_SHADE_CORRECTION) * response
    if not matches_arms:
        headroom = face.compute_luminance(MAX_UNSHADED_PERCENTILE) - median @ LUMINANCE_WEIGHTS
        median += np.clip(headroom, 0, estimate_shade(median)) * response
    return SkinTone(
        correct_chroma(median),
        response,
        float(np.clip(side_light, -MAX_SIDE_LIGHT, MAX_SIDE_LIGHT)),
        contrast,
        _measure_grain(samples) if matches_arms else AVERAGE_GRAIN,
        float(np.percentile(face.log_colours[:, 0], HIGHLIGHT_PERCENTILE)),
    )


def _compute_min_luminance(
    face: SkinPixels, necks: Sequence[SkinPixels], legs: Sequence[SkinPixels], kept_sample_count: int
) -> float:
    """Return the lowest log luminance of a tone that matches the lit parts of the face, the neck and the legs."""
    saturation = _measure_saturation(face)
    lit_face = face.compute_luminance(np.interp(saturation, FACE_SATURATIONS, LIT_FACE_PERCENTILES))
    lit_necks = [neck.compute_luminance(LIT_NECK_PERCENTILE) for neck in necks if neck.size >= MIN_NECK_SAMPLE_COUNT]
    lit_legs = [leg.compute_luminance(LIT_LEG_PERCENTILE) for leg in legs if leg.size >= MIN_LEG_SAMPLE_COUNT]
    lit_head = max([lit_face, *lit_necks])
    max_excess = np.interp(kept_sample_count, KEPT_SAMPLE_COUNTS, MAX_FACE_EXCESSES)
    max_excess += np.interp(lit_head, BRIGHT_FACE_LUMINANCES, BRIGHT_FACE_EXCESSES)
    limits = [lit_head - max_excess, face.compute_luminance(SHADED_FACE_PERCENTILE) - MAX_SHADED_FACE_EXCESS]
    return float(max(limits + [luminance - MAX_LEG_EXCESS for luminance in lit_legs]))


def _compute_arm_limit(face: SkinPixels, surfaces: Sequence[SkinPixels]) -> float:
    """Return the lowest log luminance of a tone that matches the bare arms among `surfaces`."""
    luminances = [
        pixels.compute_luminance(50)
        for pixels in surfaces
        if pixels.is_arm.sum() >= MIN_ARM_SAMPLE_COUNT
        and _measure_saturation(pixels) > MIN_ARM_SATURATION_SHARE * _measure_saturation(face)
    ]
    if not luminances:
        return -np.inf
    return min(float(np.mean(luminances)) - MAX_ARM_EXCESS, face.compute_luminance(50) + MAX_ARM_GAIN)


def _measure_saturation(pixels: SkinPixels) -> float:
    return float(np.ptp(np.median(pixels.log_colours, axis=0)))


def _fit_response(samples: SkinPixels) -> FloatArray:
    mean = samples.log_colours.mean(axis=0)
    deviations = samples.log_colours - mean
    luminance = deviations @ LUMINANCE_WEIGHTS
    expected = 1 + (AVERAGE_SHADING_RESPONSE - 1) * min(float(np.ptp(mean)) / MIN_COLOUR_SATURATION, 1)
    deviation = luminance @ deviations / (luminance @ luminance + 1e-6) - expected
    return expected + np.clip(deviation, -MAX_RESPONSE_DEVIATION, MAX_RESPONSE_DEVIATION)


def _estimate_contrast(tone_luminance: float, face: SkinPixels) -> float:
    face_range = face.compute_luminance(90) - face.compute_luminance(10)
    contrast = np.interp(np.exp(tone_luminance), CONTRAST_LUMINANCES, EXPECTED_CONTRASTS)
    return float(contrast * np.interp(face_range, FACE_RANGES, FACE_RANGE_FACTORS))


def _fit_contrast(samples: SkinPixels, expected: float) -> float:
    """Ridge regression of the bare arms' luminance on the model's shading."""
    luminance = samples.log_colours @ LUMINANCE_WEIGHTS
    if not samples.is_arm.any():
        return expected
    relief = samples.shading[samples.is_arm] - samples.shading[samples.is_arm].mean()
    covariance = luminance[samples.is_arm] @ relief + CONTRAST_PRIOR_WEIGHT * expected
    return float(
        np.clip(covariance / (relief @ relief + CONTRAST_PRIOR_WEIGHT), MIN_CONTRAST_RATIO * expected, MAX_CONTRAST)
    )


def _measure_grain(samples: SkinPixels) -> float:
    if samples.is_arm.sum() < MIN_GRAIN_SAMPLE_COUNT:
        return AVERAGE_GRAIN
    # The 68th percentile of the magnitudes estimates a standard deviation, without the outliers at the arm's edges.
    return float(np.clip(np.percentile(np.abs(samples.detail[samples.is_arm]), 68), *GRAIN_RANGE))
