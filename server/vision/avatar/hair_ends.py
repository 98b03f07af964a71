"""Removes what the old top leaves on the ends of long hair. Distances are in pixels."""

import numpy as np
from scipy.ndimage import grey_opening

from vision.avatar.landmarks import Joint
from vision.avatar.long_hair import compute_shoulder_heights
from vision.avatar.regions import Region
from vision.avatar.skin_tone import LUMINANCE_WEIGHTS, convert_from_log, convert_to_log
from vision.avatar.subject import Subject
from vision.geometry import EPSILON
from vision.layer import CANVAS, Layer
from vision.raster import (
    blur_image,
    dilate_mask,
    erode_mask,
    fill_unknown,
    keep_seeded_components,
    open_mask,
    smoothstep,
)

SAMPLE_MARGIN = 3
COLOUR_SIGMA = 1.5
# In log colour. A top whose chroma is nearer to the hair's cannot be told from it.
MIN_CHROMA_DISTANCE = 0.12
# Shares of the way from the hair's chroma to the top's, over which a pixel is repainted.
CLOTH_SHARES = (0.4, 0.75)
MAX_LUMINANCE_PERCENTILE = 60
# In torso lengths above the shoulder line.
CHEST_FADE = (0.06, 0.0)
SHOULDER_FADE = (0.12, 0.08)
MIN_STRAND_HEIGHT = 7
MIN_LOCK_RADIUS = 5
LOCK_CLEARANCE = 8


def repaint_cloth_in_hair(subject: Subject, head: Layer) -> Layer:
    """Give the hair's colour to the top that shows through its ends, or lies in their shadow."""
    label_map, heights = subject.label_map[head.box.get_slices(CANVAS)], compute_shoulder_heights(subject, head.box)
    rows = np.arange(head.box.top, head.box.bottom)[:, None]
    samples = erode_mask(label_map == Region.HAIR, SAMPLE_MARGIN) & (head.alpha > 0.9) & (heights > CHEST_FADE[0])
    # A hat's brim can hang lower than the eyes.
    samples &= rows > subject.figure.landmarks.get_centre(Joint.MOUTH)[1]
    top = erode_mask(label_map == Region.UPPER, SAMPLE_MARGIN) & (heights < 0)
    if not (samples.any() and top.any() and head.alpha[heights < 0].any()):
        return head
    log_colour = convert_to_log(head.colour)
    luminance = (log_colour @ LUMINANCE_WEIGHTS)[..., None]
    hair_chroma = np.median((log_colour - luminance)[samples], axis=0)
    log_top = fill_unknown(convert_to_log(subject.photo[head.box.get_slices(CANVAS)] / np.float32(255)), top)
    to_top = log_top - (log_top @ LUMINANCE_WEIGHTS)[..., None] - hair_chroma
    distance = np.linalg.norm(to_top, axis=2)
    shares = ((log_colour - luminance - hair_chroma) * to_top).sum(axis=2) / (distance**2 + EPSILON)
    is_cloth = smoothstep(*CLOTH_SHARES, shares) * (distance > MIN_CHROMA_DISTANCE)
    weights = blur_image(is_cloth * head.alpha, COLOUR_SIGMA) / (blur_image(head.alpha, COLOUR_SIGMA) + EPSILON)
    weights *= smoothstep(*CHEST_FADE, heights) * (rows > subject.figure.landmarks.chin[1])
    repainted = np.minimum(luminance, np.percentile(luminance[samples], MAX_LUMINANCE_PERCENTILE)) + hair_chroma
    colour = convert_from_log(log_colour + weights[..., None] * (repainted - log_colour))
    return Layer.from_colour(colour, head.alpha, head.box)


def select_detached_ends(subject: Subject, front: Layer) -> np.ndarray:
    """Return the locks on the chest that only a thin strand joins to the head, with their loose strands."""
    solid = open_mask(front.alpha > 0.5, MIN_LOCK_RADIUS)
    above_chin = np.arange(front.box.top, front.box.bottom)[:, None] < subject.measurement.shape.chin[1]
    attached = keep_seeded_components(solid, solid & above_chin)
    loose = (front.alpha > 0) & ~dilate_mask(attached, LOCK_CLEARANCE)
    return keep_seeded_components(loose, solid & ~attached)


def trim_shoulder_strands(subject: Subject, back_hair: Layer) -> Layer:
    """Remove the strands that lay along the old shoulder, which would float above a lower one."""
    alpha = back_hair.alpha
    excess = 1 - grey_opening(alpha, (MIN_STRAND_HEIGHT, 1)) / (alpha + EPSILON)
    return back_hair.apply_mask(
        1 - excess * smoothstep(*SHOULDER_FADE, compute_shoulder_heights(subject, back_hair.box))
    )
