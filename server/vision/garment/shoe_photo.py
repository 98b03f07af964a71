"""Takes one shoe from a cut-out, turns it to its view's standard direction and finds its opening."""

from dataclasses import dataclass, replace

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.detection.garment_types import GarmentType
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.cutout import Cutout, create_cutout, rotate_layer, scale_layer, transform_layer
from vision.garment.outline import measure_principal_axis
from vision.garment.shoe_network import ShoePrediction, ShoeStyle, ShoeView, predict_shoe
from vision.garment.shoe_opening import find_opening
from vision.geometry import EPSILON, compute_angle, normalize_vectors
from vision.layer import Layer
from vision.raster import (
    blur_image,
    compute_inner_distance,
    dilate_mask,
    keep_largest_component,
    open_mask,
)

# Square root of the area in pixels.
SHOE_SIZE = 170
MIRROR = np.diag([-1.0, 1.0])
# Components of the unit vector from heel to toe, below which a top view is mirrored, and is rotated.
MIN_TOE_DIRECTION_X = -0.25
MIN_TOE_DIRECTION_Y = 0.6
# The share of the cut-out above which it holds one shoe only.
MIN_SINGLE_SHOE_SHARE = 0.9
MIN_SHOE_SHARE = 0.25
# Above 0.5, because a sliver of the other shoe shows more than a missing one.
MIN_SHOE_PROBABILITY = 0.65
OUTLINE_BLUR_PIXELS = 2.5
SLIVER_RADIUS_PIXELS = 5
MAX_TILT_DEGREES = 30
MIN_SHOE_TYPE_PROBABILITY = 0.01
# The expected number of misassigned pixels per pixel of the shoe.
MAX_MASK_UNCERTAINTY = 0.14


@dataclass(frozen=True)
class ShoePhoto:
    """The toe points right in a side view, and down in a top view."""

    cutout: Cutout
    opening: Mask  # the lining and the footbed
    view: ShoeView
    style: ShoeStyle
    is_mirrored: bool = False


def extract_shoe_photo(layer: Layer) -> ShoePhoto:
    """Raises UnusablePhotoError unless `layer` shows a whole shoe, alone or in a pair."""
    layer = scale_layer(layer, SHOE_SIZE)
    _check_garment_type(layer)
    layer, prediction, is_mirrored = _orient_toes(layer)
    _check_prediction(layer, prediction)
    layer = scale_layer(_isolate_shoe(layer, prediction.shoe_mask), SHOE_SIZE)
    if prediction.view == ShoeView.TOP:
        layer = _align_long_axis(_point_toe_down(layer, prediction.direction))
    cutout = create_cutout(layer)
    close_up = predict_shoe(Layer.from_colour(cutout.colour, cutout.alpha, cutout.box))
    style = _select_style(prediction, close_up)
    return ShoePhoto(cutout, find_opening(cutout, close_up.opening_mask, style), prediction.view, style, is_mirrored)


def _orient_toes(layer: Layer) -> tuple[Layer, ShoePrediction, bool]:
    """Turn the toes right or down, where the network is most accurate and selects the nearer shoe of a pair.

    Return the layer, its prediction and whether it was mirrored.
    """
    mirrored_layer = transform_layer(layer, MIRROR)
    prediction, mirrored = predict_shoe(layer), predict_shoe(mirrored_layer)
    # Most toes point right or down in the training photos. That bias cancels with a mirror image and a half turn.
    direction = prediction.direction + MIRROR @ mirrored.direction
    view_probabilities = (prediction.view_probabilities + mirrored.view_probabilities) / 2
    is_top_view = replace(prediction, view_probabilities=view_probabilities).view == ShoeView.TOP
    if is_top_view:
        direction -= 2 * predict_shoe(rotate_layer(layer, 180)).direction
    rightward, downward = normalize_vectors(direction)
    is_mirrored = bool(rightward < (MIN_TOE_DIRECTION_X if is_top_view else 0))
    if is_mirrored:
        layer, prediction, direction = mirrored_layer, mirrored, MIRROR @ direction
    if is_top_view and downward < MIN_TOE_DIRECTION_Y:
        layer = _point_toe_down(layer, direction)
        prediction = predict_shoe(layer)
    return layer, replace(prediction, view_probabilities=view_probabilities), is_mirrored


def _check_garment_type(layer: Layer) -> None:
    probability = Cutout(layer.colour, layer.alpha).compute_probability(GarmentType.SHOES)
    if probability < MIN_SHOE_TYPE_PROBABILITY:
        detail = f"probability={probability:.3f} is below MIN_SHOE_TYPE_PROBABILITY={MIN_SHOE_TYPE_PROBABILITY}"
        raise UnusablePhotoError(RejectionReason.SHOE_NOT_CLEAR, detail)


def _check_prediction(layer: Layer, prediction: ShoePrediction) -> None:
    probabilities = prediction.shoe_mask[layer.alpha >= 0.5]
    uncertainty = np.minimum(probabilities, 1 - probabilities).sum() / (probabilities.sum() + EPSILON)
    if prediction.style == ShoeStyle.UNUSABLE or uncertainty > MAX_MASK_UNCERTAINTY:
        detail = f"style={prediction.style}, uncertainty={uncertainty:.2f}, MAX_MASK_UNCERTAINTY={MAX_MASK_UNCERTAINTY}"
        raise UnusablePhotoError(RejectionReason.SHOE_NOT_CLEAR, detail)


def _isolate_shoe(layer: Layer, shoe_mask: Mask) -> Layer:
    is_visible = layer.alpha >= 0.5
    probabilities = blur_image(shoe_mask * is_visible, OUTLINE_BLUR_PIXELS)
    probabilities /= np.maximum(blur_image(is_visible, OUTLINE_BLUR_PIXELS), 0.01)
    is_shoe = is_visible & (probabilities > MIN_SHOE_PROBABILITY)
    share = keep_largest_component(is_shoe).sum() / is_visible.sum()
    if share < MIN_SHOE_SHARE:
        detail = f"one shoe covers {share:.2f} of the cut-out, below MIN_SHOE_SHARE={MIN_SHOE_SHARE}"
        raise UnusablePhotoError(RejectionReason.SHOE_NOT_CLEAR, detail)
    if share > MIN_SINGLE_SHOE_SHARE:
        return layer.apply_mask(dilate_mask(keep_largest_component(is_visible), 2))
    # Thin parts, such as a stiletto, are kept unless they touch the other shoe.
    is_near_other = dilate_mask(is_visible & ~is_shoe, 3 * SLIVER_RADIUS_PIXELS)
    is_shoe = keep_largest_component(is_shoe & (~is_near_other | open_mask(is_shoe, SLIVER_RADIUS_PIXELS)))
    return layer.apply_mask(dilate_mask(is_shoe, 2) & (is_shoe | ~is_visible))


def _point_toe_down(layer: Layer, direction: FloatArray) -> Layer:
    return rotate_layer(layer, -np.degrees(compute_angle(direction)))


def _align_long_axis(layer: Layer) -> Layer:
    """Correct the network's direction by the outline, without its loose straps."""
    mask = np.pad(layer.alpha, 1)
    tilt_degrees, _ = measure_principal_axis(open_mask(mask, compute_inner_distance(mask).max() / 3))
    return rotate_layer(layer, -float(np.clip(tilt_degrees, -MAX_TILT_DEGREES, MAX_TILT_DEGREES)))


def _select_style(*predictions: ShoePrediction) -> ShoeStyle:
    probabilities = dict(
        zip(ShoeStyle, np.sum([each.style_probabilities for each in predictions], axis=0), strict=True)
    )
    del probabilities[ShoeStyle.UNUSABLE]
    return max(probabilities, key=probabilities.__getitem__)
