"""Sampling of fold shading from a rectified-flow model."""

import cv2
import numpy as np

from vision.arrays import FloatArray, Mask
from vision.inference import load_session
from vision.raster import resize_image

WEIGHTS_FILE_NAME = "folds.onnx"
# Pixels per torso length on the model's grid.
FOLD_TORSO_LENGTH = 80
NETWORK_STRIDE = 8
STEP_COUNT = 3
# Below 1, samples have fewer small creases between the main folds.
NOISE_TEMPERATURE = 0.92
# How strictly the folds follow the direction field, in 0..1.
DIRECTION_COHERENCE = 0.95
# Standard deviation of the log luminance at amplitude 1.
FOLD_STRENGTH = 0.1


def encode_orientation(direction: FloatArray) -> FloatArray:
    """Return the cosine and sine of twice the angle, (height, width, 2), which are equal for opposite vectors."""
    x, y = direction[..., 0], direction[..., 1]
    return np.dstack([x * x - y * y, 2 * x * y]) / np.maximum(x * x + y * y, 1e-12)[..., None]


def integrate_flow(orientation: FloatArray, seed: int) -> FloatArray:
    """Carry seeded noise to a fold pattern of unit deviation, in Euler steps."""
    session = load_session(WEIGHTS_FILE_NAME)
    condition = np.ascontiguousarray(orientation.transpose(2, 0, 1)[None], np.float32)
    state = NOISE_TEMPERATURE * np.random.default_rng(seed).standard_normal((1, 1, *orientation.shape[:2]), np.float32)
    for step in range(STEP_COUNT):
        time = np.array([step / STEP_COUNT], np.float32)
        (velocity,) = session.run(None, {"state": state, "orientation": condition, "time": time})
        state += velocity / STEP_COUNT
    return (state[0, 0] - state.mean()) / state.std()


def sample_folds(direction: FloatArray, amplitude: Mask, torso_length: float, seed: int) -> FloatArray:
    """Return a log-luminance offset with the shape of `amplitude`.

    `direction`, (height, width, 2), runs along the folds; its sign and length are ignored. `amplitude` is 0 for
    smooth fabric and 1 for strongly creased fabric. `torso_length` is in pixels of the same grid.
    """
    height, width = amplitude.shape
    cell_counts = np.array([height, width]) * FOLD_TORSO_LENGTH / torso_length / NETWORK_STRIDE
    grid_shape = tuple(NETWORK_STRIDE * max(round(count), 1) for count in cell_counts)
    orientation = DIRECTION_COHERENCE * resize_image(encode_orientation(direction), grid_shape)
    pattern = cv2.resize(integrate_flow(orientation, seed), (width, height), interpolation=cv2.INTER_CUBIC)
    return FOLD_STRENGTH * amplitude * pattern
