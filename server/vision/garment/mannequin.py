"""Removes from a cut-out the mannequin or dress form that wears the garment: its neck, chest, limbs and stand."""

import cv2
import numpy as np
from scipy.ndimage import label

from vision.arrays import FloatArray, RgbaImage
from vision.detection.colour_evidence import BINS_PER_CHANNEL, estimate_colour_frequencies, quantize_colours
from vision.detection.matting import remove_small_components
from vision.garment.interior import snap_to_colours
from vision.garment.landmark_input import create_source
from vision.inference import load_session
from vision.layer import Box
from vision.raster import (
    blur_image,
    dilate_mask,
    erode_mask,
    fill_convex_hull,
    keep_largest_component,
    keep_seeded_components,
    open_mask,
    resize_image,
    smoothstep,
)

FILE_NAME = "mannequin.onnx"
VIEW_SIZE = 160
VIEW_MARGIN_PIXELS = 4
# Unlike white, this is not a mannequin's colour.
VIEW_BACKGROUND = np.array([0.3, 0.6, 0.45], np.float32)
# Brings out the difference between a black form and black fabric.
VIEW_GAMMA = 0.7

# Lengths are in pixels of the source that `create_source` returns.
# One part has to be this certain on average. Further parts then need less.
MIN_MEAN_LOGIT = 2.0
MIN_FURTHER_PART_LOGIT = 1.0
OUTLINE_WIDTH_PIXELS = 2
# A smooth lining resembles a mannequin's chest, but unlike a neck or a limb it forms none of the outline.
MIN_OUTLINE_AREA_PIXELS = 40
# Of the cut-out's width, on each side of the band that a neck, hip or stand has to reach.
SIDE_SHARE = 0.46
# In 8-bit levels.
MIN_FABRIC_DIFFERENCE = 20
MAX_PART_DIFFERENCE = 60
MAX_CHROMA = 130
MAX_FABRIC_LOGIT = -3.0
COLOUR_SIGMA_PIXELS = 0.6
MAX_SLIVER_RADIUS_PIXELS = 1.5
# Of the largest remaining part.
MIN_PART_RATIO = 0.05
MIN_GARMENT_SHARE = 0.4
EDGE_SIGMA_PIXELS = 1.0
# The cut lies just inside the fabric.
EDGE_COVERAGE_RAMP = (0.5, 0.2)


def remove_mannequin(cutout: RgbaImage) -> RgbaImage:
    """Return `cutout` itself if it shows no mannequin."""
    bounds = Box.from_mask(cutout[..., 3] > 127)
    window = np.s_[bounds.top : bounds.bottom, bounds.left : bounds.right]
    mannequin = _find_mannequin(cutout[window])
    if mannequin is None:
        return cutout
    coverage = resize_image(blur_image(mannequin, EDGE_SIGMA_PIXELS), bounds.shape)
    alpha = np.zeros_like(cutout[..., 3])
    alpha[window] = cutout[window][..., 3] * smoothstep(*EDGE_COVERAGE_RAMP, coverage)
    return np.dstack([cutout[..., :3], alpha])


def _find_mannequin(cutout: RgbaImage) -> np.ndarray | None:
    """Return what to remove from `cutout`, which is cropped to its bounds, at the size of its source."""
    logits = predict_logits(cutout)
    if logits.max() < MIN_MEAN_LOGIT:
        return None
    pixels = cutout.astype(np.float32) / 255
    source, _ = create_source(pixels[..., :3], pixels[..., 3])
    mask = source[..., 3] > 0.5
    outline = mask & ~erode_mask(np.pad(mask, 1), OUTLINE_WIDTH_PIXELS)[1:-1, 1:-1]
    logits = mask * snap_to_colours(resize_image(logits, mask.shape), source)
    image = resize_image(cutout, mask.shape)
    seeds = _select_parts(logits, image, outline)
    if not seeds.any():
        return None
    mannequin = _grow_parts(seeds, logits, image, outline)
    garment = remove_small_components(mask & ~mannequin, MIN_PART_RATIO)
    if garment.sum() < MIN_GARMENT_SHARE * mask.sum():
        return None
    if (garment & ~keep_largest_component(garment)).any():
        # What joins parted fronts, or a blouse and its skirt, has to stay. The analysis takes it for lining.
        garment = mask & fill_convex_hull(garment)
    return dilate_mask(mask & ~garment, OUTLINE_WIDTH_PIXELS) & ~garment


def _select_parts(logits: FloatArray, image: RgbaImage, outline: np.ndarray) -> np.ndarray:
    """A glossy sleeve or a strap resembles a limb, so a limb counts only if a central part has its colour."""
    labels, count = label(logits > 0)
    fabric_colour = np.median(image[image[..., 3] > 127, :3], axis=0)
    centre = np.s_[:, round(SIDE_SHARE * logits.shape[1]) : round((1 - SIDE_SHARE) * logits.shape[1])]
    candidates, central_colours = [], []
    for part in (labels == index + 1 for index in range(count)):
        colour, mean_logit = np.median(image[part, :3], axis=0), logits[part].mean()
        outline_area = outline[part].sum()
        if outline_area and mean_logit > MIN_FURTHER_PART_LOGIT and _is_material(colour, fabric_colour):
            candidates.append((part, colour))
            if part[centre].any() and mean_logit > MIN_MEAN_LOGIT and outline_area >= MIN_OUTLINE_AREA_PIXELS:
                central_colours.append(colour)
    selection = np.zeros_like(outline)
    for part, colour in candidates:
        if any(np.abs(colour - central_colour).max() < MAX_PART_DIFFERENCE for central_colour in central_colours):
            selection |= part
    return selection


def _is_material(colour: FloatArray, fabric_colour: FloatArray) -> bool:
    """A roll neck has the colour of the fabric, and a trim can be more vivid than any mannequin."""
    return bool(np.abs(colour - fabric_colour).max() >= MIN_FABRIC_DIFFERENCE and np.ptp(colour) <= MAX_CHROMA)


def _grow_parts(seeds: np.ndarray, logits: FloatArray, image: RgbaImage, outline: np.ndarray) -> np.ndarray:
    """A mannequin has few colours, which reveal what the network is too coarse for, such as a strap on a shoulder."""
    mask, colour_bins = image[..., 3] > 127, quantize_colours(image[..., :3], BINS_PER_CHANNEL)
    mannequin_frequencies, fabric_frequencies = (
        estimate_colour_frequencies(colour_bins[region]) for region in (seeds, mask & (logits < MAX_FABRIC_LOGIT))
    )
    evidence = blur_image(np.log(mannequin_frequencies / fabric_frequencies)[colour_bins], COLOUR_SIGMA_PIXELS)
    mannequin = keep_seeded_components(mask & (logits + evidence > 0), seeds)
    slivers = ~open_mask(mask & ~mannequin, MAX_SLIVER_RADIUS_PIXELS) & outline
    return mannequin | slivers & dilate_mask(mannequin, OUTLINE_WIDTH_PIXELS)


def create_view(image: np.ndarray) -> np.ndarray:
    """Stretch `image`, (height, width, channels), to a square of VIEW_SIZE with an empty margin."""
    shape = 2 * (VIEW_SIZE - 2 * VIEW_MARGIN_PIXELS,)
    return np.dstack([np.pad(resize_image(channel, shape), VIEW_MARGIN_PIXELS) for channel in cv2.split(image)])


def encode_view(view: FloatArray) -> FloatArray:
    """Return an RGBA `view` as (3, VIEW_SIZE, VIEW_SIZE) in 0..255."""
    channels, background = np.ascontiguousarray(view.transpose(2, 0, 1)), VIEW_BACKGROUND[:, None, None]
    return 255 * (background + channels[3] * (channels[:3] ** VIEW_GAMMA - background))


def predict_logits(cutout: RgbaImage) -> FloatArray:
    """Return the log odds of mannequin on a grid that covers `cutout`, averaged over its mirror image."""
    image = encode_view(create_view(cutout).astype(np.float32) / 255)
    ((plain, mirrored),) = load_session(FILE_NAME).run(None, {"images": np.stack([image, image[..., ::-1]])})
    inner = slice(VIEW_MARGIN_PIXELS, -VIEW_MARGIN_PIXELS)
    return resize_image((plain[0] + mirrored[0, :, ::-1]) / 2, (VIEW_SIZE, VIEW_SIZE))[inner, inner]
