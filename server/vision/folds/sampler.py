"""Sampling of fold shading from a rectified-flow model."""

from itertools import pairwise

import numpy as np
from numpy.random import Generator

from vision.arrays import FloatArray
from vision.folds.panels import NO_STYLE, PANEL_ROW_COUNT, STYLE_STRIDE, Panel
from vision.inference import load_session

WEIGHTS_FILE_NAME = "folds.onnx"
# From noise to shading. The steps are short while the flow decides where the folds lie.
FLOW_TIMES = (0, 0.2, 0.5, 1)
STYLE_ROW_COUNT = PANEL_ROW_COUNT // STYLE_STRIDE
# Ranges of the embedding rows at which the style changes: away from the elbow and the knee.
STYLE_CHANGES = {
    Panel.SLEEVE: ((8, 10), (15, 18)),
    Panel.LEG: ((6, 9), (16, 19)),
    Panel.TORSO: (),
    Panel.SKIRT: (),
}
TRANSITION_ROW_COUNT = 2
# A style is a share of the panel's training examples, which has to stay below 1 in float32.
MAX_STYLE = 0.999


def sample_styles(panel: Panel, rng: Generator) -> FloatArray:
    """Return the style of each row of the embedding: a random one per section, and NO_STYLE between sections."""
    styles = np.full(STYLE_ROW_COUNT, rng.uniform(0, MAX_STYLE), np.float32)
    for row_range in STYLE_CHANGES[panel]:
        row = rng.integers(*row_range)
        styles[row:] = rng.uniform(0, MAX_STYLE)
        styles[row : row + TRANSITION_ROW_COUNT] = NO_STYLE
    return styles


def sample_folds(panel: Panel, rng: Generator) -> FloatArray:
    """Return a log luminance with the shape of `panel`, and a deviation of about 1."""
    session = load_session(WEIGHTS_FILE_NAME)
    conditions = {
        "panels": np.full((1, STYLE_ROW_COUNT), panel, np.int64),
        "rows": np.arange(STYLE_ROW_COUNT, dtype=np.int64)[None],
        "styles": sample_styles(panel, rng)[None],
    }
    state = rng.standard_normal((1, 1, *panel.shape), np.float32)
    for time, next_time in pairwise(FLOW_TIMES):
        (shading,) = session.run(None, {"state": state, "time": np.array([time], np.float32), **conditions})
        state += (shading - state) * (next_time - time) / (1 - time)
    return state[0, 0]
