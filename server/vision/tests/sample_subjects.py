"""Parsed sample figures, and edits of them that need no second run of the networks."""

from dataclasses import replace
from functools import cache

from dev.sample_files import load_sample_array
from vision.avatar.colour_model import convert_to_lab
from vision.avatar.framing import frame_person
from vision.avatar.matte import cut_out_person
from vision.avatar.measurement import measure_body
from vision.avatar.regions import Region
from vision.avatar.subject import describe_subject
from vision.avatar.validation import find_subject


@cache
def load_framed_person(name):
    image = load_sample_array(f"people/{name}.svg")
    return frame_person(image, find_subject(image))


@cache
def load_subject(name):
    return describe_subject(load_framed_person(name))


def paint_subject(subject, mask, colour):
    """Return `subject` with `mask` painted in `colour`. Its labels and measurements stay as they are."""
    photo = subject.photo.copy()
    photo[mask] = colour
    figure = replace(subject.figure, lab_image=convert_to_lab(photo))
    return replace(subject, photo=photo, figure=figure, person=cut_out_person(photo, figure.silhouette))


def get_pixel(image, point):
    return image[round(point[1]), round(point[0])]


def relabel_subject(subject, label_map):
    """Return `subject` measured again from `label_map`."""
    figure = replace(subject.figure, silhouette=label_map != Region.BACKGROUND)
    person = cut_out_person(subject.photo, figure.silhouette)
    measurement = measure_body(figure, label_map)
    return replace(subject, figure=figure, person=person, label_map=label_map, measurement=measurement)
