"""Takes one shoe from a cut-out, which usually shows a pair."""

from dataclasses import dataclass, replace

import numpy as np

from vision.arrays import FloatArray, Mask
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment.cutout import rotate_layer, transform_layer
from vision.garment.shoe_network import ShoePrediction, ShoeStyle, ShoeView, predict_shoe
from vision.geometry import EPSILON, compute_angle, normalize_vectors
from vision.layer import Box, Layer
from vision.raster import blur_image, dilate_mask, keep_largest_component, open_mask, resize_image

MIRROR = np.diag([-1.0, 1.0])
# Components of the unit vector from heel to toe, below which a top view is mirrored, and is rotated.
MIN_TOE_DIRECTION_X = -0.25
MIN_TOE_DIRECTION_Y = 0.6
# A cut-out holds a second shoe if this share of it is below this probability.
MIN_OTHER_SHOE_SHARE = 0.07
MAX_OTHER_SHOE_PROBABILITY = 0.25
# A highlight can look like a mostly hidden shoe, but that shoe also forms an end of the cut-out of this share of its
# width.
END_WIDTH_SHARE = 0.04
# A second boot reaches this far down the cut-out. What ends above it is the top of a tall shaft.
MIN_OTHER_BOOT_DEPTH = 0.42
MIN_SHOE_SHARE = 0.25
# Above 0.5, because a sliver of the other shoe shows more than a missing one.
MIN_SHOE_PROBABILITY = 0.68
MIN_WIDE_ASPECT_RATIO = 1.7
WIDE_PAIR_STRETCH = 1.25
OUTLINE_BLUR_PIXELS = 2.5
SLIVER_RADIUS_PIXELS = 5
# The expected number of misassigned pixels per pixel of the shoe.
MAX_MASK_UNCERTAINTY = 0.14
# The length of the network's direction, below which a side view is tried at RETRY_DEGREES.
MIN_DIRECTION_CERTAINTY = 0.6
RETRY_DEGREES = (-15, 15, -35, 35)
# Lower, because one of several attempts can pass by chance.
MAX_RETRY_UNCERTAINTY = 0.09


@dataclass(frozen=True)
class Selection:
    layer: Layer
    prediction: ShoePrediction
    is_mirrored: bool

    @property
    def uncertainty(self) -> float:
        probabilities = self.prediction.shoe_mask[self.layer.alpha >= 0.5]
        return float(np.minimum(probabilities, 1 - probabilities).sum() / (probabilities.sum() + EPSILON))

    @property
    def is_pair(self) -> bool:
        is_visible = self.layer.alpha >= 0.5
        other_rows, _ = np.nonzero(is_visible & (self.prediction.shoe_mask < MAX_OTHER_SHOE_PROBABILITY))
        if len(other_rows) < MIN_OTHER_SHOE_SHARE * is_visible.sum():
            positions, probabilities = np.nonzero(is_visible)[1], self.prediction.shoe_mask[is_visible]
            positions = (positions - positions.min()) / np.ptp(positions)
            ends = (positions < END_WIDTH_SHARE, positions > 1 - END_WIDTH_SHARE)
            return any(probabilities[is_end].mean() < MIN_SHOE_PROBABILITY for is_end in ends)
        is_boot = self.prediction.style == ShoeStyle.BOOT
        return not is_boot or bool(np.quantile(other_rows, 0.9) > MIN_OTHER_BOOT_DEPTH * len(is_visible))


def select_shoe(layer: Layer) -> Selection:
    """Raises UnusablePhotoError unless `layer` shows a whole shoe, alone or in a pair.

    The result's layer holds that shoe only, and its prediction is that of the pair.
    """
    selection = _orient_toes(layer)
    style, uncertainty = selection.prediction.style, selection.uncertainty
    if style == ShoeStyle.UNUSABLE or uncertainty > MAX_MASK_UNCERTAINTY:
        detail = f"style={style}, uncertainty={uncertainty:.2f}, MAX_MASK_UNCERTAINTY={MAX_MASK_UNCERTAINTY}"
        raise UnusablePhotoError(RejectionReason.SHOE_NOT_CLEAR, detail)
    layer = selection.layer
    if selection.is_pair:
        return replace(selection, layer=_isolate_shoe(layer, _refine_shoe_mask(layer, selection.prediction.shoe_mask)))
    return replace(selection, layer=layer.apply_mask(dilate_mask(keep_largest_component(layer.alpha), 2)))


def _orient_toes(layer: Layer) -> Selection:
    """Turn the toes right or down, where the network is most accurate and selects the nearer shoe of a pair."""
    plain, mirrored = _predict_with_mirror_image(layer)
    view_probabilities = (plain.prediction.view_probabilities + mirrored.prediction.view_probabilities) / 2
    is_top_view = replace(plain.prediction, view_probabilities=view_probabilities).view == ShoeView.TOP
    direction = _sum_directions(plain, mirrored)
    if is_top_view:
        # A half turn cancels the bias towards toes that point down.
        direction -= 2 * predict_shoe(rotate_layer(layer, 180)).direction
    elif np.linalg.norm(direction) < 2 * MIN_DIRECTION_CERTAINTY:
        copies = (_predict_with_mirror_image(rotate_layer(layer, degrees)) for degrees in RETRY_DEGREES)
        direction = max([direction, *(_sum_directions(*pair) for pair in copies)], key=lambda each: abs(each[0]))
        plain = replace(plain, prediction=replace(plain.prediction, direction=direction / 2))
        mirrored = replace(mirrored, prediction=replace(mirrored.prediction, direction=MIRROR @ direction / 2))
    rightward, downward = normalize_vectors(direction)
    selection = plain
    if rightward < (MIN_TOE_DIRECTION_X if is_top_view else 0):
        selection, direction = mirrored, MIRROR @ direction
    if is_top_view and downward < MIN_TOE_DIRECTION_Y:
        layer = point_toe_down(selection.layer, direction)
        selection = replace(selection, layer=layer, prediction=predict_shoe(layer))
    if is_top_view and selection.uncertainty > MAX_MASK_UNCERTAINTY:
        # From above, neither shoe hides the other, so either will do.
        layer = transform_layer(selection.layer, MIRROR)
        other = Selection(layer, predict_shoe(layer), not selection.is_mirrored)
        selection = min(selection, other, plain, mirrored, key=lambda each: each.uncertainty)
    elif selection.uncertainty > MAX_MASK_UNCERTAINTY:
        selection = _retry_rotated(selection)
    return replace(selection, prediction=replace(selection.prediction, view_probabilities=view_probabilities))


def _predict_with_mirror_image(layer: Layer) -> tuple[Selection, Selection]:
    mirrored_layer = transform_layer(layer, MIRROR)
    return (
        Selection(layer, predict_shoe(layer), is_mirrored=False),
        Selection(mirrored_layer, predict_shoe(mirrored_layer), is_mirrored=True),
    )


def _sum_directions(plain: Selection, mirrored: Selection) -> FloatArray:
    """Most toes point right in the training photos. That bias cancels in the sum."""
    return plain.prediction.direction + MIRROR @ mirrored.prediction.direction


def _retry_rotated(selection: Selection) -> Selection:
    """The network knows few tilted side views. Return a rotated copy if the network is sure of one."""
    layers = (rotate_layer(selection.layer, degrees) for degrees in RETRY_DEGREES)
    copies = (Selection(layer, predict_shoe(layer), selection.is_mirrored) for layer in layers)
    return next((each for each in copies if each.uncertainty < MAX_RETRY_UNCERTAINTY), selection)


def point_toe_down(layer: Layer, direction: FloatArray) -> Layer:
    return rotate_layer(layer, -np.degrees(compute_angle(direction)))


def _refine_shoe_mask(layer: Layer, shoe_mask: Mask) -> Mask:
    """A wide pair fills few rows of the network's square input. Average its mask with that of a taller copy."""
    height, width = layer.box.shape
    if width < MIN_WIDE_ASPECT_RATIO * height:
        return shoe_mask
    box = Box(0, 0, width, round(WIDE_PAIR_STRETCH * height))
    stretched_mask = predict_shoe(Layer(resize_image(layer.pixels, box.shape), box)).shoe_mask
    return (shoe_mask + resize_image(stretched_mask, layer.box.shape)) / 2


def _isolate_shoe(layer: Layer, shoe_mask: Mask) -> Layer:
    is_visible = layer.alpha >= 0.5
    probabilities = blur_image(shoe_mask * is_visible, OUTLINE_BLUR_PIXELS)
    probabilities /= np.maximum(blur_image(is_visible, OUTLINE_BLUR_PIXELS), 0.01)
    is_shoe = is_visible & (probabilities > MIN_SHOE_PROBABILITY)
    share = keep_largest_component(is_shoe).sum() / is_visible.sum()
    if share < MIN_SHOE_SHARE:
        detail = f"one shoe covers {share:.2f} of the cut-out, below MIN_SHOE_SHARE={MIN_SHOE_SHARE}"
        raise UnusablePhotoError(RejectionReason.SHOE_NOT_CLEAR, detail)
    # Thin parts, such as a stiletto, are kept unless they touch the other shoe.
    is_near_other = dilate_mask(is_visible & ~is_shoe, 3 * SLIVER_RADIUS_PIXELS)
    is_shoe = keep_largest_component(is_shoe & (~is_near_other | open_mask(is_shoe, SLIVER_RADIUS_PIXELS)))
    return layer.apply_mask(dilate_mask(is_shoe, 2) & (is_shoe | ~is_visible))
