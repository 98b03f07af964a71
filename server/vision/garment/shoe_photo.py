"""Turns the selected shoe to its view's standard direction, and finds its style and its opening."""

from dataclasses import dataclass, replace
from itertools import product

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.detection.garment_types import GarmentType
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.cutout import Cutout, create_cutout, rotate_layer, scale_layer, transform_layer
from vision.garment.outline import measure_principal_axis
from vision.garment.shoe_network import (
    IDENTITY,
    MIRROR,
    SANDAL_STYLES,
    STRETCH_EXPONENT,
    ShoePrediction,
    ShoeStyle,
    ShoeView,
    average_predictions,
    predict_shoe,
)
from vision.garment.shoe_opening import find_opening
from vision.garment.shoe_selection import select_shoe
from vision.garment.shoe_sole import fit_ground, measure_heel_height
from vision.garment.shoe_tilt import estimate_tilt
from vision.geometry import compute_angle
from vision.layer import Layer
from vision.raster import compute_inner_distance, fill_convex_hull, open_mask

# Square root of the area in pixels.
SHOE_SIZE = 170
CLOSE_UP_STRETCH_EXPONENTS = (STRETCH_EXPONENT, STRETCH_EXPONENT / 2)
MAX_TILT_DEGREES = 30
MIN_SHOE_TYPE_PROBABILITY = 0.01
# A flip-flop is drawn without the photo's upper, so it needs strong evidence: also this share of footbed.
MIN_FLIP_FLOP_PROBABILITY = 0.6
MIN_FLIP_FLOP_OPENING_SHARE = 0.25
# A shaft hides most of the footbed.
MAX_BOOT_OPENING_SHARE = 0.2
# A high camera sees an opening of this share of the shoe's width. A court shoe would lose its heel on the last.
MIN_HIGH_OPENING_WIDTHS = {ShoeStyle.CLOSED: 0.42, ShoeStyle.BOOT: 0.45, ShoeStyle.SANDAL: 0.3, ShoeStyle.FLIP_FLOP: 0}
# A shoe without a raised heel or a tall shaft has this length per width, and fills this share of its convex hull.
MIN_FLAT_ELONGATION = 2.0
MIN_FLAT_SOLIDITY = 0.89
# Straps leave gaps in the hull of a flat sandal, so the height of its heel, in shoe lengths, also counts.
MIN_FLAT_SANDAL_SOLIDITY = 0.82
MAX_FLAT_HEEL_HEIGHT = 0.1


@dataclass(frozen=True)
class ShoePhoto:
    """The toe points right in a side view, and down in a top view."""

    cutout: Cutout
    opening: Mask  # the lining and the footbed
    view: ShoeView
    style: ShoeStyle
    is_mirrored: bool = False

    def flip_horizontally(self) -> "ShoePhoto":
        cutout, opening = self.cutout.flip_horizontally(), self.opening[:, ::-1].copy()
        return replace(self, cutout=cutout, opening=opening, is_mirrored=not self.is_mirrored)


def extract_shoe_photo(layer: Layer) -> ShoePhoto:
    """Raises UnusablePhotoError unless `layer` shows a whole shoe, alone or in a pair."""
    layer = scale_layer(layer, SHOE_SIZE)
    _check_garment_type(layer)
    layer, prediction = select_shoe(layer)
    prediction = _refine_direction(layer, prediction)
    layer = scale_layer(layer, SHOE_SIZE)
    is_mirrored, direction = bool(prediction.direction[0] < 0), prediction.direction
    if prediction.view == ShoeView.SIDE:
        upright = transform_layer(layer, MIRROR) if is_mirrored else layer
        photo = _create_photo(_level_shoe(upright), prediction, ShoeView.SIDE, is_mirrored)
        if not is_flat_and_seen_from_high(photo):
            return photo
    layer = _align_long_axis(rotate_layer(layer, -np.degrees(compute_angle(direction))))
    return _create_photo(layer, prediction, ShoeView.TOP, is_mirrored=False)


def _refine_direction(shoe: Layer, prediction: ShoePrediction) -> ShoePrediction:
    """Add the direction and view of `shoe` alone. A half turn cancels the bias towards toes that point down."""
    merged = average_predictions([prediction, _predict_close_up(shoe)])
    direction = merged.direction
    if merged.view == ShoeView.TOP:
        direction = direction + _predict_close_up(shoe, -IDENTITY).direction
    return replace(prediction, direction=direction, view_probabilities=merged.view_probabilities)


def _predict_close_up(layer: Layer, matrix: FloatArray = IDENTITY) -> ShoePrediction:
    variants = product((matrix, MIRROR @ matrix), CLOSE_UP_STRETCH_EXPONENTS)
    return average_predictions([predict_shoe(layer, *variant) for variant in variants])


def _level_shoe(layer: Layer) -> Layer:
    degrees = estimate_tilt(create_cutout(layer))
    return rotate_layer(layer, degrees) if degrees else layer


def _create_photo(layer: Layer, prediction: ShoePrediction, view: ShoeView, is_mirrored: bool) -> ShoePhoto:
    cutout = create_cutout(layer)
    close_up = _predict_close_up(Layer.from_colour(cutout.colour, cutout.alpha, cutout.box))
    probabilities = (prediction.style_probabilities + close_up.style_probabilities) / 2
    style = select_style(probabilities, float(np.average(close_up.opening_mask, weights=cutout.alpha)))
    return ShoePhoto(cutout, find_opening(cutout, close_up.opening_mask, style), view, style, is_mirrored)


def is_flat_and_seen_from_high(photo: ShoePhoto) -> bool:
    """Return whether a side view shows so much of the shoe's top that it is better projected on the last."""
    mask = photo.cutout.mask
    opening_width = compute_inner_distance(photo.opening).max() / compute_inner_distance(mask).max()
    is_elongated = measure_principal_axis(mask)[1] > MIN_FLAT_ELONGATION
    is_flat_sandal = (
        photo.style in SANDAL_STYLES
        and measure_heel_height(photo.cutout, fit_ground(photo.cutout)) < MAX_FLAT_HEEL_HEIGHT
    )
    min_solidity = MIN_FLAT_SANDAL_SOLIDITY if is_flat_sandal else MIN_FLAT_SOLIDITY
    is_convex = mask.sum() > min_solidity * fill_convex_hull(mask).sum()
    return bool(opening_width > MIN_HIGH_OPENING_WIDTHS.get(photo.style, np.inf) and is_elongated and is_convex)


def _check_garment_type(layer: Layer) -> None:
    probability = Cutout(layer.colour, layer.alpha).compute_probability(GarmentType.SHOES)
    if probability < MIN_SHOE_TYPE_PROBABILITY:
        detail = f"probability={probability:.3f} is below MIN_SHOE_TYPE_PROBABILITY={MIN_SHOE_TYPE_PROBABILITY}"
        raise UnusablePhotoError(RejectionReason.SHOE_NOT_CLEAR, detail)


def _align_long_axis(layer: Layer) -> Layer:
    """Correct the network's direction by the outline, without its loose straps."""
    mask = np.pad(layer.alpha, 1)
    tilt_degrees, _ = measure_principal_axis(open_mask(mask, compute_inner_distance(mask).max() / 3))
    return rotate_layer(layer, -float(np.clip(tilt_degrees, -MAX_TILT_DEGREES, MAX_TILT_DEGREES)))


def select_style(style_probabilities: FloatArray, opening_share: float) -> ShoeStyle:
    """`style_probabilities` is in the order of ShoeStyle, and `opening_share` is a share of the shoe's area."""
    probabilities = dict(zip(ShoeStyle, style_probabilities, strict=True))
    del probabilities[ShoeStyle.UNUSABLE]
    if probabilities[ShoeStyle.FLIP_FLOP] < MIN_FLIP_FLOP_PROBABILITY or opening_share < MIN_FLIP_FLOP_OPENING_SHARE:
        del probabilities[ShoeStyle.FLIP_FLOP]
    if opening_share > MAX_BOOT_OPENING_SHARE:
        del probabilities[ShoeStyle.BOOT]
    return max(probabilities, key=probabilities.__getitem__)
