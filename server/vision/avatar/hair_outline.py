"""Rounds the outline of the hair, which is ragged where hair and backdrop have the same colour."""

import numpy as np

from vision.avatar.landmarks import Joint, Landmarks
from vision.geometry import compute_distance, normalize_vectors
from vision.layer import Box, Layer
from vision.raster import blur_image, compute_inner_distance, erode_mask, fill_unknown, smoothstep

# In face heights. The smallest skull is a circle that ends this far above the face's outline.
SKULL_RADIUS = 0.43
MIN_CROWN_HEIGHT = 0.2
# Heights above the eyes over which the rounded outline takes over.
CROWN_FADE = (0.0, 0.15)
OUTLINE_SIGMA_PIXELS = 6.0
# Values of the blurred mask between which the rounded outline becomes opaque.
OUTLINE_RAMP = (0.38, 0.62)
SAMPLE_MARGIN_PIXELS = 2.0
BODY_CLEARANCE_PIXELS = (5.0, 10.0)


def round_hair_outline(head: Layer, body: np.ndarray, landmarks: Landmarks) -> Layer:
    """`body` marks the face, skin and clothes on `head.box`. Their outlines stay as they are."""
    face_height = compute_distance(landmarks.face_outline[0], landmarks.chin)
    extent = np.maximum(head.alpha, _draw_skull(landmarks, face_height, head.box))
    alpha = smoothstep(*OUTLINE_RAMP, blur_image(extent, OUTLINE_SIGMA_PIXELS))
    rounded = Layer.from_colour(
        fill_unknown(head.colour, erode_mask(head.alpha, SAMPLE_MARGIN_PIXELS)), alpha, head.box
    )
    heights = (landmarks.get_pair(Joint.EYE)[:, 1].min() - np.arange(head.box.top, head.box.bottom)) / face_height
    clear_of_body = smoothstep(*BODY_CLEARANCE_PIXELS, compute_inner_distance(~body))
    share = np.maximum(smoothstep(*CROWN_FADE, heights)[:, None], clear_of_body)[..., None]
    return Layer(head.pixels + share * (rounded.pixels - head.pixels), head.box)


def _draw_skull(landmarks: Landmarks, face_height: float, box: Box) -> np.ndarray:
    forehead, ears = landmarks.face_outline[0], landmarks.get_centre(Joint.EAR)
    upward = normalize_vectors(forehead - landmarks.chin)
    centre = ears + ((forehead - ears) @ upward + (MIN_CROWN_HEIGHT - SKULL_RADIUS) * face_height) * upward
    return np.linalg.norm(box.create_grid() - centre, axis=2) < SKULL_RADIUS * face_height
