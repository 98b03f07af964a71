"""Combines the networks' estimates of where the person is."""

import numpy as np
from scipy.special import expit, logit

from vision.arrays import FloatArray, Mask
from vision.avatar.framing import FramedPerson
from vision.avatar.parser_network import ParserClass

MAX_PROBABILITY = 0.998
# Shares in the log odds of MediaPipe and the parser.
LOG_ODDS_SHARES = np.array([0.1, 0.9], np.float32)


def compute_person_probability(framed: FramedPerson, classes: FloatArray) -> Mask:
    """Rows in which MediaPipe's mask is 0 are excluded, because they may be the padding above or below the photo."""
    estimates = np.array([framed.coarse_mask, 1 - classes[..., ParserClass.BACKGROUND]], np.float32)
    odds = logit(np.clip(estimates, 1 - MAX_PROBABILITY, MAX_PROBABILITY))
    return expit(np.tensordot(LOG_ODDS_SHARES, odds, 1)) * framed.coarse_mask.any(axis=1, keepdims=True)
