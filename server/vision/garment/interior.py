"""Finds with the interior network what a wearer would hide: the back or lining behind the front, and hang tags."""

from dataclasses import dataclass

import cv2
import numpy as np
from scipy.special import expit

from vision.arrays import FloatArray, Mask
from vision.garment.cutout import Cutout
from vision.garment.interior_views import VIEW_SIZE, frame_front, frame_neck, sample_view
from vision.garment.landmark_input import create_source, encode_view
from vision.garment.landmarks import Landmarks
from vision.inference import load_session
from vision.raster import blur_image, resize_image, smoothstep

FILE_NAME = "interior.onnx"
# The logit of whatever neither view shows.
OUTSIDE_LOGIT = -8.0
# A view's weight fades over this many pixels at its border.
FADE_PIXELS = 4
# By row of the view. Below the neck, the view of the whole front is the more reliable.
FRONT_VIEW_WEIGHTS = np.ones(VIEW_SIZE, np.float32)
NECK_VIEW_WEIGHTS = 2 * smoothstep(VIEW_SIZE, 0.3 * VIEW_SIZE, np.arange(VIEW_SIZE))
OUTSIDE_WEIGHT = 0.02
# The network's outline is accurate to a few pixels. Colours that are averaged over this radius decide the rest.
COLOUR_RADIUS_PIXELS = 6
MIN_COLOUR_VARIANCE = 0.01
MAX_COLOUR_LOGIT = 1.5
MIN_COLOUR_WEIGHT = 0.02


@dataclass(frozen=True)
class Interior:
    """Probabilities for each pixel of a cut-out."""

    lining: Mask  # whatever lies behind the front: the back, its lining and label, or a hanger
    tags: Mask


def detect_interior(cutout: Cutout, landmarks: Landmarks) -> Interior:
    source, scale = create_source(cutout.colour, cutout.alpha)
    neck, armpits = ((points + 0.5) * scale - 0.5 for points in (landmarks.neck, landmarks.armpits))
    views = (
        (frame_front(neck, armpits, scale * cutout.bounds.bottom), FRONT_VIEW_WEIGHTS),
        (frame_neck(neck, armpits), NECK_VIEW_WEIGHTS),
    )
    totals = np.sum([_predict_view(source, matrix, row_weights) for matrix, row_weights in views], axis=0)
    logits = (totals[..., :2] + OUTSIDE_WEIGHT * OUTSIDE_LOGIT) / (totals[..., 2:] + OUTSIDE_WEIGHT)
    lining, tags = (
        expit(resize_image(snap_to_colours(mask, source), cutout.alpha.shape)) for mask in cv2.split(logits)
    )
    return Interior(lining, tags)


def _predict_view(source: FloatArray, matrix: FloatArray, row_weights: FloatArray) -> FloatArray:
    """Return both weighted logits and their weight for each pixel of `source`, averaged over the mirror image."""
    image = encode_view(sample_view(source, matrix))
    ((plain, mirrored),) = load_session(FILE_NAME).run(None, {"images": np.stack([image, image[..., ::-1]])})
    logits = resize_image((plain + mirrored[..., ::-1]).transpose(1, 2, 0) / 2, (VIEW_SIZE, VIEW_SIZE))
    ramp = smoothstep(-1, FADE_PIXELS, np.minimum(np.arange(VIEW_SIZE), np.arange(VIEW_SIZE)[::-1]))
    weights = np.outer(row_weights * ramp, ramp)[..., None]
    flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
    return np.asarray(cv2.warpAffine(np.dstack([weights * logits, weights]), matrix, source.shape[1::-1], flags=flags))


def snap_to_colours(logits: FloatArray, source: FloatArray) -> FloatArray:
    """Add the evidence of each pixel's colour: whether it is nearer to the mask's or to its surroundings'."""
    colour, probabilities = source[..., :3], expit(logits)
    distances, variances = [], []
    for shares in (1 - probabilities, probabilities):
        weights = source[..., 3] * shares**2
        totals = blur_image(weights, COLOUR_RADIUS_PIXELS) + 1e-6
        means = blur_image(weights[..., None] * colour, COLOUR_RADIUS_PIXELS) / totals[..., None]
        distances.append(((colour - means) ** 2).sum(axis=2))
        variances.append(blur_image(weights * distances[-1], COLOUR_RADIUS_PIXELS) / totals)
    variance = MIN_COLOUR_VARIANCE + variances[0] + variances[1]
    evidence = np.clip((distances[0] - distances[1]) / variance, -MAX_COLOUR_LOGIT, MAX_COLOUR_LOGIT)
    is_near_mask = blur_image(probabilities**2, COLOUR_RADIUS_PIXELS) > MIN_COLOUR_WEIGHT
    return logits + evidence * is_near_mask
