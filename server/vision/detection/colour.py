"""Naming of a garment's dominant colour. Lightness, chroma and hue are CIELAB's."""

import cv2
import numpy as np
from PIL import ImageColor
from scipy.spatial.distance import cdist

from vision.arrays import FloatArray, RgbaImage, RgbImage
from vision.labels import Colour

SAMPLE_GRID_SIZE = (40, 40)
# The brightest part of a photo stands for white, within these limits.
WHITE_PERCENTILE = 93
WHITE_LEVEL = 0.92
MAX_EXPOSURE_GAIN = 1.3
MAX_ILLUMINANT_SATURATION = 0.22
WHITE_BALANCE_STRENGTH = 0.5

# Folds change lightness far more than hue, so lightness counts less when colours are grouped.
CLUSTER_CHANNEL_WEIGHTS = (0.55, 1.0, 1.0)
CLUSTER_RADIUS = 13
MIN_DOMINANT_SHARE = 0.42
MIN_MULTICOLOUR_SPREAD = 15

MAX_NEUTRAL_CHROMA = 6.5
MAX_BLACK_LIGHTNESS = 26
MIN_WHITE_LIGHTNESS = 79
# Length on the hue circle, in Lab units, that is added to every colour: a pale tint is named by its hue.
HUE_EMPHASIS = 22

# Typical fabric shades of each name, as photographed.
SHADES_BY_COLOUR = {
    Colour.BLACK: "#2b2420 #1f2826",
    Colour.WHITE: "#f6f2e4 #e4e8f6",
    Colour.GREY: "#77716a #6d737c #a6aab4 #4d4a44 #85828c",
    Colour.BEIGE: "#e6d9c3 #d2bc9a #b5a48c #c9b3a0 #ecd5ae #bfa078 #9a8c74 #8c7854",
    Colour.BROWN: "#40291e #6b4429 #96552e #a67a4c #6b5646 #57403a",
    Colour.RED: "#d92329 #a81e28 #6e1c26 #4a1c24 #e04a3c #b8233f #a34444 #6e3a42",
    Colour.PINK: "#f2cdd0 #eba0b8 #e8508c #c22a70 #c4949c #f08a8a #dcbcb6 #b06a80 #b896aa #f08cd8 #d83ca8 #cc6c70",
    Colour.ORANGE: "#f07a1e #e05a24 #c8641e #f4a870 #f08858",
    Colour.YELLOW: "#f5d020 #d4a820 #f0e68c #c8bc50 #eee8b0 #e8ac28",
    Colour.GREEN: "#2c9a48 #1e4a34 #5c6238 #94a888 #a8dcc0 #8cc040 #147860 #40452f #40b498 #1c4c4a #6c8074 #3c8078",
    Colour.BLUE: "#2050c0 #3c84d0 #a8c4e8 #44628c #7894b4 #164872 #30a8cc #a4ccdc #24388c #206c88 #8890c4",
    Colour.NAVY: "#141c38 #202c50 #262a3a #303c54 #1c2c3c #242448",
    Colour.PURPLE: "#6c34a0 #48245c #b49cd4 #842c78 #44283f #806890 #ccbcdc",
}


def sample_pixels(image: np.ndarray) -> FloatArray:
    return cv2.resize(image, SAMPLE_GRID_SIZE, interpolation=cv2.INTER_NEAREST).astype(np.float32) / 255


def sample_opaque_colours(cutout: RgbaImage) -> FloatArray:
    pixels = sample_pixels(cutout).reshape(-1, 4)
    return pixels[pixels[:, 3] >= pixels[:, 3].max() / 2, :3]


def estimate_white(pixels: FloatArray) -> FloatArray:
    brightness = pixels.mean(axis=-1)
    return np.maximum(pixels[brightness >= np.percentile(brightness, WHITE_PERCENTILE)].mean(axis=0), 1e-3)


def correct_lighting(colours: FloatArray, photo: RgbImage) -> FloatArray:
    """Undo part of the colour cast and underexposure of indoor light. `colours` is sRGB in 0..1."""
    pixels = sample_pixels(photo)
    # The cast is read from the border, so that a pastel garment is not mistaken for tinted white.
    illuminant = estimate_white(np.concatenate([pixels[0], pixels[-1], pixels[:, 0], pixels[:, -1]]))
    if 1 - illuminant.min() / illuminant.max() <= MAX_ILLUMINANT_SATURATION:
        colours = colours * (illuminant.mean() / illuminant) ** WHITE_BALANCE_STRENGTH
    # Cameras underexpose pale garments but not dark ones, so the gain grows with brightness.
    white_level = estimate_white(pixels).max()
    paleness = np.minimum(colours.mean(axis=1, keepdims=True) / white_level, 1) ** 2
    return np.clip(colours * np.clip(WHITE_LEVEL / white_level, 1, MAX_EXPOSURE_GAIN) ** paleness, 0, 1)


def name_neutral_colour(lightness: float) -> Colour:
    if lightness <= MAX_BLACK_LIGHTNESS:
        return Colour.BLACK
    return Colour.WHITE if lightness >= MIN_WHITE_LIGHTNESS else Colour.GREY


def convert_to_lab(colours: FloatArray) -> FloatArray:
    return np.asarray(cv2.cvtColor(colours[None].astype(np.float32), cv2.COLOR_RGB2Lab)[0], np.float32)


def emphasize_hue(lab_colours: FloatArray) -> FloatArray:
    chroma = np.linalg.norm(lab_colours[:, 1:], axis=1, keepdims=True)
    return np.hstack([lab_colours[:, :1], lab_colours[:, 1:] * (1 + HUE_EMPHASIS / chroma)])


def name_colour(lab_colour: FloatArray) -> Colour:
    if np.linalg.norm(lab_colour[1:]) <= MAX_NEUTRAL_CHROMA:
        return name_neutral_colour(lab_colour[0])

    def measure_distance(colour: Colour) -> float:
        shades = np.array([ImageColor.getrgb(code) for code in SHADES_BY_COLOUR[colour].split()]) / 255
        return cdist(emphasize_hue(lab_colour[None]), emphasize_hue(convert_to_lab(shades))).min()

    return min(SHADES_BY_COLOUR, key=measure_distance)


def detect_colour(cutout: RgbaImage, photo: RgbImage) -> Colour | None:
    """Name the colour of `cutout`, taken from `photo`, or return None if no name fits."""
    colours = convert_to_lab(correct_lighting(sample_opaque_colours(cutout), photo))
    weighted_colours = colours * CLUSTER_CHANNEL_WEIGHTS
    is_neighbour = cdist(weighted_colours, weighted_colours) <= CLUSTER_RADIUS
    is_dominant = is_neighbour[is_neighbour.sum(axis=1).argmax()]
    if is_dominant.mean() >= MIN_DOMINANT_SHARE:
        return name_colour(np.median(colours[is_dominant], axis=0))
    return Colour.MULTICOLOUR if np.linalg.norm(colours[:, 1:].std(axis=0)) >= MIN_MULTICOLOUR_SPREAD else None
