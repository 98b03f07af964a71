"""Evidence from a photo's own colours on whether each pixel is garment, as logits to add to the network's."""

import cv2
import numpy as np

from vision.arrays import FloatArray, RgbImage
from vision.raster import blur_image, erode_mask, fill_unknown, resize_image, smoothstep

# Pixels beyond this logit, on either side of 0, are the colour samples of the garment and of the background.
SAMPLE_LOGIT = 1.5

BINS_PER_CHANNEL = 64
NEIGHBOUR_BIN_WEIGHT = 0.6
# Shares of a region at which a colour counts as absent and as fully present.
COLOUR_FREQUENCY_RANGE = (0.0002, 0.006)

LOCAL_MODEL_STRIDE = 5
LOCAL_MODEL_SIGMA_PIXELS = 1.5
# Squared sRGB distance that sensor noise and compression explain.
NOISE_VARIANCE = 2e-4
MAX_LOCAL_LOGIT = 5.0
# sRGB distance between garment and background, less PATTERN_DEVIATION_COUNT deviations of the garment's colour.
RELIABLE_CONTRAST_RAMP = (-0.1, 0.25)
PATTERN_DEVIATION_COUNT = 1.5


def quantize_colours(image: np.ndarray, bins_per_channel: int) -> np.ndarray:
    """Return each pixel's index in a flattened colour histogram."""
    red, green, blue = (image.astype(np.int32) * bins_per_channel // 256).transpose(2, 0, 1)
    return (red * bins_per_channel + green) * bins_per_channel + blue


def estimate_colour_frequencies(colour_bins: np.ndarray) -> FloatArray:
    """Return for each bin the share of `colour_bins` that lie near it, limited to COLOUR_FREQUENCY_RANGE."""
    counts = np.bincount(colour_bins, minlength=BINS_PER_CHANNEL**3).reshape((BINS_PER_CHANNEL,) * 3)
    frequencies = counts.astype(np.float32) / max(len(colour_bins), 1)
    for axis in range(3):
        # A view, so the additions write to `frequencies`.
        planes = frequencies.swapaxes(0, axis)
        weighted_planes = NEIGHBOUR_BIN_WEIGHT * planes
        planes[1:] += weighted_planes[:-1]
        planes[:-1] += weighted_planes[1:]
    return frequencies.clip(*COLOUR_FREQUENCY_RANGE).ravel()


def sum_squares(vectors: FloatArray) -> FloatArray:
    return np.asarray(cv2.transform(vectors * vectors, np.ones((1, 3), np.float32)), np.float32)


def estimate_local_colour(moments: FloatArray, region: np.ndarray) -> tuple[FloatArray, FloatArray]:
    """Return the mean and variance of the colours in the part of `region` nearest to each pixel.

    The channels of `moments` are the mean red, green, blue and squared norm.
    """
    moments = blur_image(fill_unknown(moments, region), LOCAL_MODEL_SIGMA_PIXELS)
    mean = np.ascontiguousarray(moments[..., :3])
    return mean, np.maximum(moments[..., 3] - sum_squares(mean), 0) + NOISE_VARIANCE


def compute_log_likelihood(colours: FloatArray, mean: FloatArray, variance: FloatArray) -> FloatArray:
    """Score each pixel under a Cauchy distribution, whose heavy tails tolerate prints and shadows."""
    squared_distance = sum_squares(colours - resize_image(mean, colours.shape))
    variance = resize_image(variance, colours.shape)
    return 0.5 * np.log(variance) - 2 * np.log(variance + squared_distance)


def compute_local_logits(image: RgbImage, mask_logits: FloatArray) -> FloatArray:
    """Favour the side whose nearby colour a pixel resembles, which moves the outline onto the photo's edge."""
    model_shape = tuple(max(size // LOCAL_MODEL_STRIDE, 1) for size in mask_logits.shape)
    model_logits = resize_image(mask_logits, model_shape)
    garment, background = erode_mask(model_logits > SAMPLE_LOGIT, 1), model_logits < -SAMPLE_LOGIT
    if not garment.any() or not background.any():
        return np.zeros_like(mask_logits)
    colours = image.astype(np.float32) / 255
    moments = np.dstack([resize_image(values, model_shape) for values in (colours, sum_squares(colours))])
    garment_mean, garment_variance = estimate_local_colour(moments, garment)
    background_mean, background_variance = estimate_local_colour(moments, background)
    logits = compute_log_likelihood(colours, garment_mean, garment_variance)
    logits -= compute_log_likelihood(colours, background_mean, background_variance)
    # Colour is no evidence where the garment contains the background's: white on white, or white stripes.
    distance = np.sqrt(sum_squares(garment_mean - background_mean))
    weights = smoothstep(*RELIABLE_CONTRAST_RAMP, distance - PATTERN_DEVIATION_COUNT * np.sqrt(garment_variance))
    return resize_image(weights, image.shape) * logits.clip(-MAX_LOCAL_LOGIT, MAX_LOCAL_LOGIT)
