"""Reads the Clothing Co-Parsing dataset: street photos whose pixels its authors labelled with 59 tags."""

from pathlib import Path

import cv2
import numpy as np
from PIL import Image
from scipy.io import loadmat

from training.parser.labels import (
    BACKGROUND_LABEL,
    BAG_LABEL,
    HAIR_LABEL,
    LOWER_LABEL,
    SHOE_LABEL,
    SKIN_LABEL,
    SKIRT_LABEL,
    UPPER_LABEL,
)
from vision.avatar.colour_model import convert_to_lab
from vision.avatar.drawing import draw_stroke
from vision.avatar.figure import Figure
from vision.avatar.framing import FramedPerson, compute_placement, frame_person
from vision.avatar.networks import estimate_person
from vision.avatar.torso_outline import WAIST_LEVEL
from vision.body.shape import SIDES
from vision.layer import CANVAS

HELD_OUT_INTERVAL = 10
# Intersection over union of the detected and the labelled person.
MIN_OVERLAP = 0.6
# `convert_tags` refines the labels of one-piece garments, belts and hosiery.
TAGS_BY_LABEL = {
    BACKGROUND_LABEL: "null",
    HAIR_LABEL: "hair hat",
    SKIN_LABEL: "skin ring",
    UPPER_LABEL: "blazer blouse bra cape cardigan coat gloves hoodie intimate jacket jumper scarf shirt sweater "
    "sweatshirt t-shirt tie top vest dress bodysuit romper swimwear",
    LOWER_LABEL: "belt jeans leggings panties pants shorts skirt stockings tights",
    SHOE_LABEL: "boots clogs flats heels loafers pumps sandals shoes sneakers socks wedges",
    BAG_LABEL: "bag purse wallet",
    HAIR_LABEL | SKIN_LABEL: "earrings glasses sunglasses",
    SKIN_LABEL | UPPER_LABEL: "bracelet necklace watch",
    UPPER_LABEL | LOWER_LABEL: "suit",
    HAIR_LABEL | SKIN_LABEL | UPPER_LABEL | BAG_LABEL: "accessories",
}
LABEL_BY_TAG = {tag: label for label, tags in TAGS_BY_LABEL.items() for tag in tags.split()}
ONE_PIECE_TAGS = ("dress", "bodysuit", "romper", "swimwear")
HOSIERY_TAGS = ("stockings", "tights")
# In torso lengths.
WAIST_TOLERANCE = 0.08
SLEEVE_RADIUS = 0.13
# In CIELAB, from the face. Hosiery that is nearer may be parsed as skin.
MAX_SHEER_DISTANCE = 25.0
BELT_REACH_PIXELS = 12
# Of the pixels below a belt.
MIN_BOTTOM_SHARE = 0.3


def list_street_photos(dataset_directory: Path, is_held_out: bool = False) -> list[Path]:
    names = sorted(path.stem for path in (dataset_directory / "annotations" / "pixel-level").iterdir())
    return [
        dataset_directory / "photos" / f"{name}.jpg"
        for name in names
        if (int(name) % HELD_OUT_INTERVAL == 0) == is_held_out
    ]


def load_street_photo(photo_path: Path) -> tuple[FramedPerson, np.ndarray] | None:
    """Return the framed photo and its labels on the canvas, or None if the pose detector misses the labelled person."""
    image = np.array(Image.open(photo_path).convert("RGB"))
    estimate = estimate_person(image)
    if estimate is None:
        return None
    dataset_directory = photo_path.parent.parent
    tag_names = np.concatenate(loadmat(dataset_directory / "label_list.mat")["label_list"][0])
    tag_map = loadmat(dataset_directory / "annotations" / "pixel-level" / f"{photo_path.stem}.mat")["groundtruth"]
    scale, offset = compute_placement(estimate)
    placement = np.column_stack([scale * np.eye(2), offset])
    tag_map = cv2.warpAffine(tag_map, placement, CANVAS.shape[::-1], flags=cv2.INTER_NEAREST)
    framed = frame_person(image, estimate)
    labels = convert_tags(framed, tag_names, tag_map)
    detected, labelled = framed.coarse_mask > 0.5, labels != BACKGROUND_LABEL
    return (framed, labels) if (detected & labelled).sum() >= MIN_OVERLAP * (detected | labelled).sum() else None


def convert_tags(framed: FramedPerson, tag_names: np.ndarray, tag_map: np.ndarray) -> np.ndarray:
    """Return the label of each pixel of `tag_map`, whose values index `tag_names`."""

    def select_tags(*names: str) -> np.ndarray:
        return np.isin(tag_names, names)[tag_map]

    labels = np.array([LABEL_BY_TAG[name] for name in tag_names], np.uint8)[tag_map]
    figure = Figure(convert_to_lab(framed.photo), labels != BACKGROUND_LABEL, framed.landmarks)
    _divide_at_waist(figure, labels, select_tags(*ONE_PIECE_TAGS))
    _label_belt(labels, select_tags("belt"))
    hosiery = select_tags(*HOSIERY_TAGS)
    if hosiery.any() and _measure_distance_from_face(figure, hosiery) < MAX_SHEER_DISTANCE:
        labels[hosiery] |= SKIN_LABEL
    return labels


def _divide_at_waist(figure: Figure, labels: np.ndarray, one_piece: np.ndarray) -> None:
    """A sleeve is part of the top, so near an arm both classes are allowed."""
    landmarks, levels = figure.landmarks, figure.levels
    left, right = (
        draw_stroke(landmarks.get_arm(side), SLEEVE_RADIUS * landmarks.torso_length, labels.shape) for side in SIDES
    )
    labels[one_piece & (levels > WAIST_LEVEL - WAIST_TOLERANCE)] = UPPER_LABEL | SKIRT_LABEL
    labels[one_piece & (levels > WAIST_LEVEL + WAIST_TOLERANCE) & ~left & ~right] = SKIRT_LABEL


def _label_belt(labels: np.ndarray, belt: np.ndarray) -> None:
    """A belt is part of the garment below it, which may be a dress or a coat."""
    below = np.roll(belt, BELT_REACH_PIXELS, axis=0) & ~belt
    if np.count_nonzero(labels[below] == LOWER_LABEL) < MIN_BOTTOM_SHARE * np.count_nonzero(below):
        labels[belt] = UPPER_LABEL | SKIRT_LABEL


def _measure_distance_from_face(figure: Figure, mask: np.ndarray) -> float:
    colour, face_colour = (np.median(figure.lab_image[each], axis=0) for each in (mask, figure.face))
    return float(np.linalg.norm(colour - face_colour))
