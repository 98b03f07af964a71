"""Entry point of shoe analysis."""

from dataclasses import replace

from vision.garment.shoe_lettering import find_lettering, reverse_lettering
from vision.garment.shoe_model import Shoe
from vision.garment.shoe_network import ShoeView
from vision.garment.shoe_photo import ShoePhoto, extract_shoe_photo
from vision.garment.shoe_side_view import build_shoe_from_side
from vision.garment.shoe_top_photo import OBLIQUE_LEAN_RANGE, trace_top_photo
from vision.garment.shoe_top_view import build_shoe_from_above
from vision.layer import Layer


def analyze_shoes(layer: Layer) -> Shoe:
    """Raises UnusablePhotoError unless `layer` shows a whole shoe, alone or in a pair."""
    photo = extract_shoe_photo(layer)
    if photo.view == ShoeView.TOP and trace_top_photo(photo).lean < -OBLIQUE_LEAN_RANGE[0]:
        # The quarter that the photo shows becomes the one that the result shows.
        photo = photo.flip_horizontally()
    lines = find_lettering(photo)
    if not lines:
        return _build_shoe(photo)
    reversed_photo = reverse_lettering(photo, lines)
    forwards, backwards = (reversed_photo, photo) if photo.is_mirrored else (photo, reversed_photo)
    return replace(_build_shoe(forwards), reversed_layer=_build_shoe(backwards).layer)


def _build_shoe(photo: ShoePhoto) -> Shoe:
    return build_shoe_from_side(photo) if photo.view == ShoeView.SIDE else build_shoe_from_above(photo)
