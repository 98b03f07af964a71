"""Segments, parses and measures the framed person."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import RgbImage
from vision.avatar.arm_shadows import relabel_arm_shadows
from vision.avatar.colour_model import convert_to_lab
from vision.avatar.fair_hair import relabel_fair_hair
from vision.avatar.figure import Figure
from vision.avatar.finger_gaps import open_finger_gaps
from vision.avatar.framing import FramedPerson
from vision.avatar.matte import cut_out_person
from vision.avatar.measurement import Measurement, measure_body
from vision.avatar.parsing import parse_figure
from vision.avatar.regions import Region
from vision.avatar.seeds import find_seeds
from vision.avatar.silhouette import find_silhouette
from vision.layer import CANVAS, Box, Layer

# The backdrop that segmentation needs around the person.
BACKDROP_MARGIN_PIXELS = 36


@dataclass(frozen=True)
class Subject:
    """Every array covers the canvas."""

    photo: RgbImage
    figure: Figure
    person: Layer
    label_map: np.ndarray
    is_one_piece: bool
    measurement: Measurement


def describe_subject(framed: FramedPerson) -> Subject:
    label_map, is_one_piece = _label_pixels(framed)
    figure = Figure(convert_to_lab(framed.photo), label_map != Region.BACKGROUND, framed.landmarks)
    label_map = relabel_arm_shadows(figure, relabel_fair_hair(figure, label_map))
    person = cut_out_person(framed.photo, figure.silhouette)
    return Subject(framed.photo, figure, person, label_map, is_one_piece, measure_body(figure, label_map))


def _label_pixels(framed: FramedPerson) -> tuple[np.ndarray, bool]:
    """Return the label map and whether the clothes are one piece. The work is cropped to the person."""
    box = Box.from_mask(framed.coarse_mask > 0.5).expand(BACKDROP_MARGIN_PIXELS).intersect(CANVAS)
    crop = box.get_slices(CANVAS)
    lab_image, landmarks = convert_to_lab(framed.photo[crop]), framed.landmarks.transform(1, -box.origin)
    figure = Figure(lab_image, find_silhouette(lab_image, framed.coarse_mask[crop], landmarks), landmarks)
    seeds = find_seeds(figure)
    label_map = np.zeros(CANVAS.shape, np.uint8)
    label_map[crop] = open_finger_gaps(figure, parse_figure(figure, seeds))
    return label_map, seeds.is_one_piece
