"""Takes one shoe from a cut-out, which usually shows a pair, and can include floor, a prop or a hand."""

from itertools import compress

import numpy as np

from vision.arrays import Mask
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.shoe_network import IDENTITY, MIRROR, ShoePrediction, ShoeStyle, average_predictions, predict_shoe
from vision.geometry import EPSILON, rotate_vectors
from vision.layer import Layer
from vision.raster import blur_image, dilate_mask, keep_largest_component, keep_seeded_components, open_mask

# The network sees the cut-out under each of these. Angles are in radians.
TRANSFORMS = [rotate_vectors(matrix, angle) for angle in (0, -0.2, 0.2) for matrix in (IDENTITY, MIRROR)]
MERGED_COUNT = 3
# Two masks with this intersection over union are of the same shoe.
MIN_SAME_SHOE_OVERLAP = 0.6
# The expected number of misassigned pixels per pixel of the shoe.
MAX_MASK_UNCERTAINTY = 0.2
MIN_SHOE_SHARE = 0.15
# A region below the first probability is removed if part of it is below the second. That keeps a doubtful heel or cuff.
MIN_SHOE_PROBABILITY = 0.55
MAX_OTHER_PROBABILITY = 0.12
OUTLINE_BLUR_PIXELS = 2
SLIVER_RADIUS_PIXELS = 4


def select_shoe(layer: Layer) -> tuple[Layer, ShoePrediction]:
    """Return one shoe and the prediction for `layer`. Raises UnusablePhotoError unless a whole shoe shows."""
    is_visible = layer.alpha >= 0.5
    prediction = merge_predictions([predict_shoe(layer, matrix) for matrix in TRANSFORMS], is_visible)
    style, uncertainty = prediction.style, _measure_uncertainty(prediction.shoe_mask[is_visible])
    if style == ShoeStyle.UNUSABLE or uncertainty > MAX_MASK_UNCERTAINTY:
        detail = f"style={style}, uncertainty={uncertainty:.2f}, MAX_MASK_UNCERTAINTY={MAX_MASK_UNCERTAINTY}"
        raise UnusablePhotoError(RejectionReason.SHOE_NOT_CLEAR, detail)
    return _isolate_shoe(layer, prediction.shoe_mask), prediction


def merge_predictions(predictions: list[ShoePrediction], is_visible: np.ndarray) -> ShoePrediction:
    """Average the most certain ones that select the same shoe. The network may take either shoe of a pair."""
    ranked = sorted(predictions, key=lambda prediction: _measure_uncertainty(prediction.shoe_mask[is_visible]))
    masks = np.array([prediction.shoe_mask[is_visible] for prediction in ranked])
    overlaps = np.minimum(masks, masks[0]).sum(axis=1) / np.maximum(masks, masks[0]).sum(axis=1)
    return average_predictions(list(compress(ranked, overlaps > MIN_SAME_SHOE_OVERLAP))[:MERGED_COUNT])


def _measure_uncertainty(probabilities: np.ndarray) -> float:
    return float(np.minimum(probabilities, 1 - probabilities).sum() / (probabilities.sum() + EPSILON))


def _isolate_shoe(layer: Layer, shoe_mask: Mask) -> Layer:
    is_visible = layer.alpha >= 0.5
    probabilities = blur_image(shoe_mask * is_visible, OUTLINE_BLUR_PIXELS)
    probabilities /= np.maximum(blur_image(is_visible, OUTLINE_BLUR_PIXELS), 0.01)
    is_other = keep_seeded_components(
        is_visible & (probabilities < MIN_SHOE_PROBABILITY), probabilities < MAX_OTHER_PROBABILITY
    )
    is_shoe = is_visible & ~is_other
    share = keep_largest_component(is_shoe).sum() / is_visible.sum()
    if share < MIN_SHOE_SHARE:
        detail = f"one shoe covers {share:.2f} of the cut-out, below MIN_SHOE_SHARE={MIN_SHOE_SHARE}"
        raise UnusablePhotoError(RejectionReason.SHOE_NOT_CLEAR, detail)
    # Thin parts, such as a stiletto, are kept unless they touch the other shoe.
    is_near_other = dilate_mask(is_other, 3 * SLIVER_RADIUS_PIXELS)
    is_shoe = keep_largest_component(is_shoe & (~is_near_other | open_mask(is_shoe, SLIVER_RADIUS_PIXELS)))
    return layer.apply_mask(dilate_mask(is_shoe, 2) & (is_shoe | ~is_visible))
