"""Evidence that only a plain backdrop gives, as logits to add to the network's. Colours are in 8-bit levels.

Such a backdrop is predictable to a level or two, so it can be told from fabric of nearly its colour, and a cast shadow
is a darker copy of it.
"""

from dataclasses import dataclass

import cv2
import numpy as np

from vision.arrays import FloatArray, RgbImage
from vision.detection.colour_evidence import SAMPLE_LOGIT, sum_squares
from vision.raster import (
    blur_image,
    dilate_mask,
    erode_mask,
    fill_unknown,
    keep_seeded_components,
    open_mask,
    resize_image,
    smoothstep,
)

# The network takes a shadow or a narrow gap for garment with less than this certainty.
CERTAIN_LOGIT = 3.0
SAMPLE_MARGIN_PIXELS = 2
NOISE_SIGMA_PIXELS = 0.7
MODEL_STRIDE = 8
MODEL_SIGMA_CELLS = 1.5
# The background's median distance from its smooth model.
MAX_PLAIN_RESIDUAL = 4.0
MIN_PATH_RADIUS_PIXELS = 1.5

# Bin edges, which are finest near the backdrop's own values.
DARKENING_EDGES = (-45, -18, -8, -4, -1.5, 1.5, 4, 8, 12, 18, 28, 45, 70, 110)
TINT_EDGES = (1, 2, 3.5, 6, 10, 16)
GRADIENT_EDGES = (0.5, 1, 2, 4)
MIN_BIN_FREQUENCY = 0.002
MAX_LOGIT = 3.5
# A contact shadow is as unlike the open backdrop as fabric is, so only pale pixels near the garment count as fabric.
PALE_DARKENING_RAMP = (20, 10)
MIN_FABRIC_LOGIT = -1.0
# The backdrop in a gap is lit differently, but stays flat.
MAX_GAP_GRADIENT = 0.8
MAX_GAP_TINT = 2
MAX_GAP_DARKENING = 18
MAX_GAP_LOGIT = 1.0

# Brightness relative to the backdrop.
SHADOW_GAIN_RANGE = (0.2, 0.95)
MAX_SHADOW_TINT = 22
MAX_SHADOW_GRADIENT = 12
SHADOW_EDGE_PIXELS = 3
SHADOW_LOGIT = -5.0
# A shadow is recognised only beside fabric that is this much darker, and of which less than this share resembles it.
MIN_SHADOW_CONTRAST = 22
MAX_RESEMBLING_SHARE = 0.15
FABRIC_SIGMA_PIXELS = 30
MIN_FABRIC_WEIGHT = 0.05


@dataclass(frozen=True)
class _Appearance:
    """Each pixel, compared with the backdrop behind it."""

    brightness: FloatArray
    darkening: FloatArray
    # The distance from the backdrop's colour at the same brightness.
    tint: FloatArray
    gradient: FloatArray


def add_backdrop_evidence(image: RgbImage, mask_logits: FloatArray) -> FloatArray:
    """Return `mask_logits` at the size of `image`. They are otherwise unchanged unless the background is plain."""
    logits = resize_image(mask_logits, image.shape)
    background = erode_mask(logits < -SAMPLE_LOGIT, SAMPLE_MARGIN_PIXELS)
    garment = erode_mask(logits > CERTAIN_LOGIT, SAMPLE_MARGIN_PIXELS)
    if not background.any() or not garment.any():
        return logits
    colours = blur_image(image, NOISE_SIGMA_PIXELS)
    backdrop = estimate_backdrop(colours, background)
    if np.median(sum_squares(colours - backdrop)[background]) > MAX_PLAIN_RESIDUAL**2:
        return logits

    appearance = _measure_appearance(colours, backdrop)
    odds = _compare_histograms(appearance, garment, background)
    evidence = (
        np.maximum(odds, 0) * (logits > MIN_FABRIC_LOGIT) * smoothstep(*PALE_DARKENING_RAMP, appearance.darkening)
    )
    resembles_backdrop = odds < np.where(_is_flat(appearance), MAX_GAP_LOGIT, 0)
    evidence[_grow_background(resembles_backdrop & ~garment, logits < 0)] = -MAX_LOGIT
    evidence[_find_shadow(appearance, garment, erode_mask(logits < 0, SAMPLE_MARGIN_PIXELS))] = SHADOW_LOGIT
    return logits + evidence


def estimate_backdrop(colours: FloatArray, background: np.ndarray) -> FloatArray:
    """Return the smoothed colours of `background`, continued behind the garment."""
    shape = tuple(max(size // MODEL_STRIDE, 1) for size in background.shape)
    is_known = resize_image(background.astype(np.float32), shape) > 0.99
    model = blur_image(fill_unknown(resize_image(colours, shape), is_known), MODEL_SIGMA_CELLS)
    return resize_image(model, colours.shape)


def _measure_appearance(colours: FloatArray, backdrop: FloatArray) -> _Appearance:
    brightness, backdrop_brightness = (
        np.asarray(cv2.transform(image, np.full((1, 3), 1 / 3)), np.float32) for image in (colours, backdrop)
    )
    gains = brightness / np.maximum(backdrop_brightness, 1)
    tint = np.sqrt(sum_squares(colours - gains[..., None] * backdrop))
    return _Appearance(brightness, backdrop_brightness - brightness, tint, np.hypot(*np.gradient(brightness)))


def _compare_histograms(appearance: _Appearance, garment: np.ndarray, background: np.ndarray) -> FloatArray:
    """Return each pixel's log odds of garment, from the joint histograms of the two regions."""
    features = {DARKENING_EDGES: appearance.darkening, TINT_EDGES: appearance.tint, GRADIENT_EDGES: appearance.gradient}
    shape = [len(edges) + 1 for edges in features]
    bins = np.ravel_multi_index([np.digitize(values, edges) for edges, values in features.items()], shape)
    garment_frequencies, background_frequencies = (
        np.bincount(bins[region], minlength=int(np.prod(shape))) / np.count_nonzero(region) + MIN_BIN_FREQUENCY
        for region in (garment, background)
    )
    return np.log(garment_frequencies / background_frequencies).clip(-MAX_LOGIT, MAX_LOGIT).astype(np.float32)[bins]


def _is_flat(appearance: _Appearance) -> np.ndarray:
    has_backdrop_colour = (appearance.tint < MAX_GAP_TINT) & (np.abs(appearance.darkening) < MAX_GAP_DARKENING)
    return has_backdrop_colour & (appearance.gradient < MAX_GAP_GRADIENT)


def _grow_background(candidates: np.ndarray, seeds: np.ndarray) -> np.ndarray:
    """Return the `candidates` that a wide path joins to `seeds`, which excludes a print and a thin trim."""
    return keep_seeded_components(open_mask(candidates, MIN_PATH_RADIUS_PIXELS), seeds)


def _find_shadow(appearance: _Appearance, garment: np.ndarray, background: np.ndarray) -> np.ndarray:
    """Follow the shadow that `background` contains up to the edge of a dark garment."""
    brightness = appearance.brightness
    gains = brightness / np.maximum(brightness + appearance.darkening, 1)
    resembles_shadow = (gains > SHADOW_GAIN_RANGE[0]) & (gains < SHADOW_GAIN_RANGE[1])
    resembles_shadow &= appearance.tint < MAX_SHADOW_TINT
    weights, brightness_sums, resembling_sums = (
        blur_image(garment * values, FABRIC_SIGMA_PIXELS) for values in (np.float32(1), brightness, resembles_shadow)
    )
    candidates = resembles_shadow & ~garment & (weights > MIN_FABRIC_WEIGHT)
    candidates &= brightness_sums < (brightness - MIN_SHADOW_CONTRAST) * weights
    candidates &= resembling_sums < MAX_RESEMBLING_SHARE * weights
    interior = _grow_background(candidates & (appearance.gradient < MAX_SHADOW_GRADIENT), background)
    return candidates & dilate_mask(interior, SHADOW_EDGE_PIXELS)
