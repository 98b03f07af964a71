"""Entry point of shoe analysis."""

from vision.garment.shoe_model import Shoe
from vision.garment.shoe_network import ShoeView
from vision.garment.shoe_photo import extract_shoe_photo
from vision.garment.shoe_side_view import build_shoe_from_side
from vision.garment.shoe_top_view import build_shoe_from_above
from vision.layer import Layer


def analyze_shoes(layer: Layer) -> Shoe:
    """Raises UnusablePhotoError unless `layer` shows a whole shoe, alone or in a pair."""
    photo = extract_shoe_photo(layer)
    return build_shoe_from_side(photo) if photo.view == ShoeView.SIDE else build_shoe_from_above(photo)
