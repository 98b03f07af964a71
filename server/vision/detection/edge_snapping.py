"""Thresholding of mask logits with a preference for short outlines that follow the photo's edges."""

import cv2
import numpy as np

from vision.arrays import FloatArray, RgbImage
from vision.detection.colour_evidence import sum_squares
from vision.raster import blur_image, smoothstep

GRADIENT_SIGMA_PIXELS = 0.7
# A gradient of this multiple of the photo's median gradient halves the outline's cost.
EDGE_GRADIENT_RATIO = 2.5
# In squared 8-bit levels: the gradient that quantisation leaves on a plain backdrop.
NOISE_VARIANCE = 0.5
# Costs of one pixel of outline, relative to its cost where the photo has no edge.
STRONG_EDGE_COST = 0.015
IMAGE_BORDER_COST = 0.3

UNCERTAIN_LOGIT = 2.0
# The outline's weight grows with the uncertain share of the garment's area, so a certain mask keeps its narrow gaps.
UNCERTAIN_SHARE_RAMP = (0.01, 0.07)
MIN_OUTLINE_WEIGHT_LOGITS = 2.0
MAX_OUTLINE_WEIGHT_LOGITS = 35.0

ITERATION_COUNT = 70
# The largest step that converges with a primal step of 1.
DUAL_STEP = 1 / 8


def compute_outline_costs(image: RgbImage) -> FloatArray:
    """Return about 1 for each pixel of a smooth area, and about STRONG_EDGE_COST on a strong edge."""
    colours = blur_image(image, GRADIENT_SIGMA_PIXELS)
    squared_gradient = sum_squares(np.diff(colours, axis=0, append=colours[-1:]))
    squared_gradient += sum_squares(np.diff(colours, axis=1, append=colours[:, -1:]))
    squared_edge_gradient = EDGE_GRADIENT_RATIO**2 * (float(np.median(squared_gradient)) + NOISE_VARIANCE)
    return STRONG_EDGE_COST + 1 / (1 + squared_gradient / squared_edge_gradient)


def compute_outline_weight(logits: FloatArray) -> float:
    uncertain_share = np.count_nonzero(np.abs(logits) < UNCERTAIN_LOGIT) / max(int((logits > 0).sum()), 1)
    uncertainty = float(smoothstep(*UNCERTAIN_SHARE_RAMP, uncertain_share))
    return max(MAX_OUTLINE_WEIGHT_LOGITS * uncertainty, MIN_OUTLINE_WEIGHT_LOGITS)


def minimize_total_variation(gains: FloatArray, outline_costs: FloatArray) -> np.ndarray:
    """Return the boolean mask that maximises the `gains` inside it less the `outline_costs` along its outline.

    The solver is Chambolle and Pock's primal-dual method, on a mask relaxed to 0..1.
    """
    mask: FloatArray = (gains > 0).astype(np.float32)
    extrapolated = mask
    flow_x, flow_y = np.zeros_like(mask), np.zeros_like(mask)
    for _ in range(ITERATION_COUNT):
        flow_x[:, :-1] += DUAL_STEP * np.diff(extrapolated, axis=1)
        flow_y[:-1] += DUAL_STEP * np.diff(extrapolated, axis=0)
        flow_scale = outline_costs / np.maximum(cv2.magnitude(flow_x, flow_y), outline_costs)
        flow_x *= flow_scale
        flow_y *= flow_scale
        divergence = flow_x + flow_y
        divergence[:, 1:] -= flow_x[:, :-1]
        divergence[1:] -= flow_y[:-1]
        previous_mask, mask = mask, np.clip(mask + divergence + gains, 0, 1)
        extrapolated = 2 * mask - previous_mask
    return mask > 0.5


def snap_to_edges(image: RgbImage, logits: FloatArray) -> np.ndarray:
    """Threshold `logits`. A nick or a hole has no edge around it and closes; a strap has edges and remains."""
    gains = logits / compute_outline_weight(logits)
    gains[[0, -1]] -= IMAGE_BORDER_COST
    gains[:, [0, -1]] -= IMAGE_BORDER_COST
    return minimize_total_variation(gains, compute_outline_costs(image))
