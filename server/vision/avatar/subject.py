"""Segments, parses and measures the framed person."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray, RgbImage
from vision.avatar.arm_shadows import relabel_arm_shadows
from vision.avatar.cloth_holes import fill_cloth_holes
from vision.avatar.clothing_labels import repair_clothing_labels
from vision.avatar.colour_model import convert_to_lab
from vision.avatar.figure import Figure
from vision.avatar.finger_gaps import open_finger_gaps
from vision.avatar.framing import FramedPerson
from vision.avatar.matte import cut_out_person
from vision.avatar.measurement import Measurement, measure_body
from vision.avatar.parser_network import ParserClass, predict_classes
from vision.avatar.parsing import parse_figure
from vision.avatar.person_probability import compute_person_probability
from vision.avatar.region_priors import compute_priors, is_one_piece
from vision.avatar.regions import Region
from vision.avatar.shoe_outline import restore_shoe_outlines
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
    classes = predict_classes(framed)
    label_map, wears_one_piece = _label_pixels(framed, classes)
    figure = Figure(convert_to_lab(framed.photo), label_map != Region.BACKGROUND, framed.landmarks)
    label_map = relabel_arm_shadows(figure, label_map)
    figure, label_map = repair_clothing_labels(figure, label_map, wears_one_piece)
    return Subject(
        photo=framed.photo,
        figure=figure,
        person=cut_out_person(framed.photo, figure.silhouette),
        label_map=label_map,
        is_one_piece=wears_one_piece,
        measurement=measure_body(figure, label_map),
    )


def _label_pixels(framed: FramedPerson, classes: FloatArray) -> tuple[np.ndarray, bool]:
    """Return the label map, and whether the clothes are one piece. The work is cropped to the person."""
    person_probability = compute_person_probability(framed, classes)
    box = Box.from_mask(person_probability > 0.5).expand(BACKDROP_MARGIN_PIXELS).intersect(CANVAS)
    crop = box.get_slices(CANVAS)
    lab_image, landmarks = convert_to_lab(framed.photo[crop]), framed.landmarks.transform(1, -box.origin)
    figure = Figure(lab_image, find_silhouette(lab_image, person_probability[crop], landmarks), landmarks)
    parsed = parse_figure(figure, compute_priors(figure, classes[crop]))
    parsed = restore_shoe_outlines(lab_image, parsed, classes[crop][..., ParserClass.SHOES])
    label_map = np.zeros(CANVAS.shape, np.uint8)
    label_map[crop] = open_finger_gaps(figure, fill_cloth_holes(figure, parsed, framed.coarse_mask[crop]))
    return label_map, is_one_piece(figure, classes[crop])
