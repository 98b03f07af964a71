"""Rounds the outline of the hair, which is ragged where hair and backdrop have the same colour."""

import numpy as np

from vision.avatar.landmarks import Joint, Landmarks
from vision.geometry import compute_distance
from vision.layer import Layer
from vision.raster import blur_image, compute_inner_distance, erode_mask, fill_unknown, smoothstep

# Heights above the eyes, in face heights, over which the rounded outline takes over.
CROWN_FADE = (0.0, 0.15)
OUTLINE_SIGMA_PIXELS = 6.0
# Values of the blurred mask between which the rounded outline becomes opaque.
OUTLINE_RAMP = (0.38, 0.62)
SAMPLE_MARGIN_PIXELS = 2.0
BODY_CLEARANCE_PIXELS = (5.0, 10.0)


def round_hair_outline(head: Layer, body: np.ndarray, landmarks: Landmarks) -> Layer:
    """`body` marks the face, skin and clothes on `head.box`. Their outlines stay as they are."""
    face_height = compute_distance(landmarks.face_outline[0], landmarks.chin)
    alpha = smoothstep(*OUTLINE_RAMP, blur_image(head.alpha, OUTLINE_SIGMA_PIXELS))
    rounded = Layer.from_colour(
        fill_unknown(head.colour, erode_mask(head.alpha, SAMPLE_MARGIN_PIXELS)), alpha, head.box
    )
    heights = (landmarks.get_pair(Joint.EYE)[:, 1].min() - np.arange(head.box.top, head.box.bottom)) / face_height
    clear_of_body = smoothstep(*BODY_CLEARANCE_PIXELS, compute_inner_distance(~body))
    share = np.maximum(smoothstep(*CROWN_FADE, heights)[:, None], clear_of_body)[..., None]
    return Layer(head.pixels + share * (rounded.pixels - head.pixels), head.box)
