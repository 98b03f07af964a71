"""Segments, parses and measures the framed person."""

from dataclasses import dataclass, replace

import numpy as np

from vision.arrays import RgbImage
from vision.avatar.colour_model import convert_to_lab
from vision.avatar.figure import Figure
from vision.avatar.finger_gaps import open_finger_gaps
from vision.avatar.framing import FramedPerson
from vision.avatar.matte import cut_out_person
from vision.avatar.measurement import Measurement, measure_body
from vision.avatar.parsing import parse_figure
from vision.avatar.regions import Region
from vision.avatar.seeds import find_seeds
from vision.avatar.silhouette import find_silhouette
from vision.layer import Layer


@dataclass(frozen=True)
class Subject:
    photo: RgbImage
    figure: Figure
    person: Layer  # the cut-out, on the whole canvas
    label_map: np.ndarray
    is_one_piece: bool
    measurement: Measurement


def describe_subject(framed: FramedPerson) -> Subject:
    lab_image = convert_to_lab(framed.photo)
    figure = Figure(lab_image, find_silhouette(lab_image, framed.coarse_mask, framed.landmarks), framed.landmarks)
    seeds = find_seeds(figure)
    label_map = open_finger_gaps(figure, parse_figure(figure, seeds))
    figure = replace(figure, silhouette=label_map != Region.BACKGROUND)
    person = cut_out_person(framed.photo, figure.silhouette)
    return Subject(framed.photo, figure, person, label_map, seeds.is_one_piece, measure_body(figure, label_map))
