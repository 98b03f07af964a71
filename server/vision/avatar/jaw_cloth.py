"""Paints skin over a coloured collar or scarf that covers the jaw, and so lies inside the face's outline."""

from dataclasses import replace

import numpy as np

from vision.avatar.figure import Figure
from vision.avatar.landmarks import Joint
from vision.avatar.regions import Region
from vision.avatar.skin_samples import select_face_skin
from vision.avatar.subject import Subject
from vision.layer import Layer
from vision.raster import blur_image, dilate_mask, erode_mask, fill_unknown, keep_seeded_components, open_mask

# In relative chroma, from the colours between grey and this multiple of the face's, which cover beards and shadows.
MIN_CLOTH_DISTANCE = 0.35
MAX_SKIN_SATURATION = 1.8
# Cloth ends at an edge. The shadow under a dark jaw is as saturated, but changes gradually.
MIN_CHROMA_STEP = 0.5
# In pixels.
MIN_CLOTH_AREA = 60
CLOTH_EDGE_WIDTH = 3


def select_jaw_cloth(figure: Figure) -> np.ndarray:
    """Return the patches that cross the face's outline in a colour that no skin or beard has."""
    skin_chroma = np.median(figure.relative_chroma[select_face_skin(figure)], axis=0)
    saturations = np.clip(
        figure.relative_chroma @ skin_chroma / (skin_chroma @ skin_chroma + 1e-6), 0, MAX_SKIN_SATURATION
    )
    distances = np.linalg.norm(figure.relative_chroma - saturations[..., None] * skin_chroma, axis=2)
    cloth = open_mask(figure.silhouette & (distances > MIN_CLOTH_DISTANCE), 1)
    cloth = keep_seeded_components(cloth, ~dilate_mask(figure.face, CLOTH_EDGE_WIDTH))
    # Dyed hair and a headscarf rise above the eyes, and a mask covers the mouth.
    above_eyes = figure.levels < figure.convert_to_level(figure.landmarks.get_centre(Joint.EYE)[1])
    cloth &= ~keep_seeded_components(cloth, above_eyes | figure.select_stroke(figure.landmarks.get_pair(Joint.MOUTH)))
    cloth = keep_seeded_components(cloth, figure.face)
    beside_cloth = figure.face & dilate_mask(cloth, 2 * CLOTH_EDGE_WIDTH) & ~dilate_mask(cloth, CLOTH_EDGE_WIDTH)
    if (cloth & figure.face).sum() < MIN_CLOTH_AREA or not beside_cloth.any():
        return np.zeros_like(cloth)
    inside, outside = (np.median(figure.relative_chroma[mask], axis=0) for mask in (cloth, beside_cloth))
    return cloth & (np.linalg.norm(inside - outside) > MIN_CHROMA_STEP)


def remove_jaw_cloth(subject: Subject) -> Subject:
    """Return `subject` with skin in place of the cloth, which is labelled as the top outside the face."""
    figure = subject.figure
    cloth = select_jaw_cloth(figure)
    if not cloth.any():
        return subject
    cloth = dilate_mask(cloth, CLOTH_EDGE_WIDTH) & figure.silhouette
    skin = fill_unknown(subject.person.colour, erode_mask(figure.face, CLOTH_EDGE_WIDTH) & ~cloth)
    share = np.minimum(2 * blur_image(cloth, 1), 1)[..., None]
    colour = subject.person.colour + share * (skin - subject.person.colour)
    return replace(
        subject,
        person=Layer.from_colour(colour, subject.person.alpha, subject.person.box),
        label_map=np.where(cloth & ~figure.face, Region.UPPER, subject.label_map).astype(np.uint8),
    )
