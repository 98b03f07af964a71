"""Finds coat tails, bags and ties that were parsed as the lower garment, by their colour."""

import cv2
import numpy as np
from scipy.ndimage import label, mean

from vision.arrays import Mask
from vision.avatar.cloth_outline import ARM_SHADOW_REACH, select_rows
from vision.avatar.colour_model import ColourIndex
from vision.avatar.figure import Figure
from vision.avatar.landmarks import LEG_JOINTS, Joint
from vision.avatar.regions import Region
from vision.avatar.torso_outline import HIP_LEVEL, WAIST_LEVEL
from vision.body.shape import SIDES
from vision.raster import blur_image, dilate_mask, erode_mask, keep_seeded_components, open_mask

# The garment's colours are in all but one of these horizontal bands; those of a bag or a tie are not.
BAND_COUNT = 6
# In torso lengths.
CENTRE_RADIUS = 0.1
LEG_CORE_RADIUS = 0.04
MIN_OPENING_WIDTH = 0.1
MIN_SAMPLED_HEIGHT = 0.3
SHADOW_REACH = 0.2
FRAGMENT_REACH = 0.12
# An item's colours are below the first likelihood, and its median is below the second.
UNUSUAL_LIKELIHOOD = 1.5e-4
FOREIGN_LIKELIHOOD = 3e-5
# How much better a coat's tail than the garment has to explain the colour of the coat's front.
ITEM_ODDS = 5.0
# The step in CIELAB across the edge of an item. A highlight fades more gradually.
MIN_EDGE_STRENGTH = 16.0
# Lightness of the inside of a coat, per that of the garment.
MAX_SHADOW_LIGHTNESS = 0.3
# A patch that covers this share of its rows is a belt or a block of colour.
MAX_ROW_SHARE = 0.8
# A patch is a motif if this share of it has colours that recur elsewhere on the garment.
MIN_REPEATED_SHARE = 0.5
# Of all motifs together, in squared torso lengths. They also have to cover half as much as the items.
MIN_MOTIF_AREA = 0.01
# Of the area on one leg, per that on the other.
MIN_PAIRED_SHARE = 0.3
# In pixels.
NOISE_SIGMA = 1.2
MIN_ITEM_RADIUS = 1.0
LARGE_ITEM_RADIUS = 9.0
CONTACT_REACH = 10.0
EDGE_MARGIN = 4.0
MAX_BULGE_HEIGHT = 91
MIN_BULGE_DEPTH = 4.0
# A patch that reaches the hem is a side stripe or a panel.
HEM_HEIGHT = 15


def select_coat_tails(figure: Figure, label_map: np.ndarray, arms: np.ndarray) -> np.ndarray:
    """Return the parts of the top that hang beside the lower garment and reach below the hips."""
    lower_widths = (label_map == Region.LOWER).sum(axis=1, keepdims=True)
    is_beside_lower = lower_widths > MIN_OPENING_WIDTH * figure.landmarks.torso_length
    tails = (label_map == Region.UPPER) & is_beside_lower & ~dilate_mask(arms, ARM_SHADOW_REACH)
    return keep_seeded_components(tails, erode_mask(tails, LARGE_ITEM_RADIUS) & (figure.levels > HIP_LEVEL))


def select_foreign_items(figure: Figure, label_map: np.ndarray, arms: np.ndarray, legs: np.ndarray) -> np.ndarray:
    """Return what hangs from the top or from `arms` and lacks the lower garment's colours, with its shadow."""
    behind_arms = dilate_mask(arms, ARM_SHADOW_REACH)
    holders = (label_map == Region.UPPER) | behind_arms
    stray_skin = (label_map == Region.SKIN) & (figure.levels > HIP_LEVEL) & ~legs
    cloth = ((label_map == Region.LOWER) | stray_skin) & ~behind_arms
    samples = _select_samples(figure, cloth)
    rows = np.flatnonzero(samples.any(axis=1))
    if len(rows) < MIN_SAMPLED_HEIGHT * figure.landmarks.torso_length:
        return np.zeros_like(cloth)
    likelihood = _compute_likelihood(figure, samples, rows)
    unusual = open_mask(cloth & (blur_image(likelihood < UNUSUAL_LIKELIHOOD, NOISE_SIGMA) > 0.5), MIN_ITEM_RADIUS)
    patches = keep_seeded_components(unusual, dilate_mask(holders, CONTACT_REACH))
    patches = keep_seeded_components(patches, patches & (figure.levels > HIP_LEVEL))
    patches &= ~keep_seeded_components(patches, patches & select_rows(rows[-1] - HEM_HEIGHT))
    patches |= unusual & dilate_mask(_select_bulges(figure, cloth, rows[-1]), CONTACT_REACH)
    items = _keep_distinct_patches(figure, patches, cloth, likelihood)
    motifs = unusual & erode_mask(label_map == Region.LOWER, CONTACT_REACH)
    motifs &= figure.compute_distance_to(patches) > FRAGMENT_REACH
    items = _drop_repeated_motifs(figure, items, motifs)
    items &= ~_select_paired_trim(figure, items)
    large_items = open_mask(items, LARGE_ITEM_RADIUS)
    if large_items.any():
        items |= _select_shadows(figure, large_items, samples) & cloth
        items |= cloth & (likelihood < FOREIGN_LIKELIHOOD) & (figure.compute_distance_to(items) < FRAGMENT_REACH)
        items |= _select_coat_fronts(figure, label_map, large_items, likelihood)
    return dilate_mask(items, EDGE_MARGIN)


def _select_bulges(figure: Figure, cloth: np.ndarray, hem_row: int) -> np.ndarray:
    """Return what stands out of the sides of the hips and thighs for a few rows: it may be part of the backdrop."""
    smooth = cv2.morphologyEx(figure.silhouette.view(np.uint8), cv2.MORPH_OPEN, np.ones((MAX_BULGE_HEIGHT, 1)))
    bulges = cloth & ~dilate_mask(smooth, MIN_BULGE_DEPTH)
    # The corner of a flared hem stands out too.
    bulges &= ~keep_seeded_components(bulges, bulges & select_rows(hem_row - HEM_HEIGHT))
    return bulges & (figure.levels < figure.convert_to_level(figure.landmarks.get_centre(Joint.KNEE)[1]))


def _keep_distinct_patches(figure: Figure, patches: np.ndarray, cloth: np.ndarray, likelihood: Mask) -> np.ndarray:
    """Drop highlights, belts and blocks of colour."""
    steps = cv2.morphologyEx(blur_image(figure.lab_image, 1), cv2.MORPH_GRADIENT, np.ones((5, 5)))
    borders = patches & dilate_mask(cloth & ~patches, 1)
    components, component_count = label(patches)
    items = np.zeros_like(patches)
    for patch in (components == index for index in range(1, component_count + 1)):
        edge_strengths = np.linalg.norm(steps[patch & borders], axis=1)
        is_highlight = edge_strengths.size > 0 and np.median(edge_strengths) < MIN_EDGE_STRENGTH
        goes_round_body = patch.sum() > MAX_ROW_SHARE * cloth[patch.any(axis=1)].sum()
        if np.median(likelihood[patch]) < FOREIGN_LIKELIHOOD and not is_highlight and not goes_round_body:
            items |= patch
    return items


def _drop_repeated_motifs(figure: Figure, items: np.ndarray, motifs: np.ndarray) -> np.ndarray:
    """Drop the items that have the colours of `motifs` elsewhere on the garment: a print or a trim."""
    if not items.any() or motifs.sum() < max(items.sum() / 2, MIN_MOTIF_AREA * figure.landmarks.torso_length**2):
        return items
    is_repeated = figure.colours.compute_likelihood(motifs) > UNUSUAL_LIKELIHOOD
    components, component_count = label(items)
    repeated_shares = mean(is_repeated, components, np.arange(component_count + 1))
    return items & (repeated_shares[components] < MIN_REPEATED_SHARE)


def _select_paired_trim(figure: Figure, items: np.ndarray) -> np.ndarray:
    """Return the items inside the outline if both legs have about as many: stripes or pockets."""
    inner = items & ~keep_seeded_components(items, ~erode_mask(figure.silhouette, EDGE_MARGIN))
    inner &= ~keep_seeded_components(inner, figure.select_spine())
    is_left = np.arange(inner.shape[1]) < figure.landmarks.get_centre(Joint.HIP)[0]
    areas = (inner & is_left).sum(), (inner & ~is_left).sum()
    return inner & (min(areas) > MIN_PAIRED_SHARE * max(areas))


def _select_coat_fronts(figure: Figure, label_map: np.ndarray, items: np.ndarray, likelihood: Mask) -> np.ndarray:
    """Return the continuation of `items` up to the waist, which was parsed as the upper garment."""
    is_like_items = figure.colours.compute_likelihood(items, includes_shadows=True) > ITEM_ODDS * likelihood
    fronts = open_mask(is_like_items & (label_map == Region.UPPER) & (figure.levels > WAIST_LEVEL), MIN_ITEM_RADIUS)
    return keep_seeded_components(fronts, dilate_mask(items, 2 * CONTACT_REACH))


def _select_samples(figure: Figure, cloth: np.ndarray) -> np.ndarray:
    """Return pixels along the legs and between them, where an open coat leaves the garment in view."""
    left, right = (
        figure.select_stroke(figure.landmarks.get_chain(LEG_JOINTS, side), LEG_CORE_RADIUS) for side in SIDES
    )
    centre = left | right | figure.select_spine(CENTRE_RADIUS)
    return centre & erode_mask(cloth, 2) & (figure.levels > HIP_LEVEL)


def _compute_likelihood(figure: Figure, samples: np.ndarray, rows: np.ndarray) -> Mask:
    bands = (samples & select_rows(band[0], band[-1] + 1) for band in np.array_split(rows, BAND_COUNT))
    colours = ColourIndex(figure.colours.bins[figure.silhouette])
    likelihoods = [colours.compute_likelihood(band[figure.silhouette], includes_shadows=True) for band in bands]
    likelihood = np.ones(samples.shape, np.float32)
    likelihood[figure.silhouette] = np.sort(likelihoods, axis=0)[1]
    return likelihood


def _select_shadows(figure: Figure, items: np.ndarray, samples: np.ndarray) -> np.ndarray:
    lightness = blur_image(figure.lab_image[..., 0], NOISE_SIGMA)
    is_dark = lightness < MAX_SHADOW_LIGHTNESS * np.median(lightness[samples])
    is_near = (figure.compute_distance_to(items) < SHADOW_REACH) & items.any(axis=1, keepdims=True)
    return keep_seeded_components(is_dark & is_near, dilate_mask(items, CONTACT_REACH))
