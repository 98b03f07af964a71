from dataclasses import replace

import numpy as np
import pytest

from vision.avatar.landmarks import Joint
from vision.avatar.parser_network import ParserClass, predict_classes
from vision.avatar.parsing import parse_figure
from vision.avatar.person_probability import compute_person_probability
from vision.avatar.region_priors import compute_priors, is_one_piece
from vision.avatar.regions import Region
from vision.avatar.subject import describe_subject
from vision.raster import blur_image, erode_mask
from vision.tests.sample_subjects import get_pixel, load_framed_person, load_subject

# Indexed by Region.
CLASS_BY_REGION = np.array(
    [ParserClass[name] for name in ("BACKGROUND", "SKIN", "HAIR", "SKIN", "UPPER", "LOWER", "SHOES", "BAG")]
)


@pytest.fixture(scope="module")
def subject():
    return load_subject("figure_2")


def create_classes(subject, mask=False, parser_class=ParserClass.BACKGROUND):
    """Return the output of a parser that agrees with `subject`, except that `mask` is `parser_class`."""
    class_map = np.where(mask, parser_class, CLASS_BY_REGION[subject.label_map])
    return 0.001 + blur_image(np.eye(len(ParserClass))[class_map], 1.5)


def parse_classes(subject, classes):
    return parse_figure(subject.figure, compute_priors(subject.figure, classes))


def select_tunic(subject):
    return subject.figure.select_levels(0.64, 1.8) & np.isin(subject.label_map, (Region.UPPER, Region.LOWER))


def test_parser_finds_the_regions_of_a_sample_figure(subject):
    class_map = predict_classes(load_framed_person("figure_2")).argmax(axis=2)

    is_correct = class_map == CLASS_BY_REGION[subject.label_map]
    assert is_correct[subject.figure.silhouette].mean() > 0.93


def test_padding_below_the_photo_is_not_part_of_the_person(subject):
    coarse_mask = load_framed_person("figure_2").coarse_mask.copy()
    coarse_mask[950:] = 0

    framed, classes = replace(load_framed_person("figure_2"), coarse_mask=coarse_mask), create_classes(subject)

    probability = compute_person_probability(framed, classes)

    assert probability[950:].max() == 0


def test_parser_labels_nothing_far_beside_the_person():
    framed = load_framed_person("figure_2")
    passer_by = np.roll(framed.coarse_mask > 0.5, 330, axis=1)
    photo = np.where(passer_by[..., None], np.roll(framed.photo, 330, axis=1), framed.photo)

    class_map = predict_classes(replace(framed, photo=photo)).argmax(axis=2)

    assert (class_map[:, -64:] == ParserClass.BACKGROUND).all()


def test_shoes_in_the_colour_of_the_skin_are_shoes(subject):
    shoes = subject.label_map == Region.SHOES
    photo = subject.photo.copy()
    shading = photo[shoes].mean(axis=1, keepdims=True) / photo[shoes].mean()
    photo[shoes] = np.clip(0.8 * shading**0.5 * np.median(photo[subject.label_map == Region.SKIN], axis=0), 0, 255)

    painted = describe_subject(replace(load_framed_person("figure_2"), photo=photo))

    assert (painted.label_map[erode_mask(shoes, 2)] == Region.SHOES).mean() > 0.9


def test_colours_move_a_misplaced_hem_back_to_the_edge_of_the_top(subject):
    lower = subject.label_map == Region.LOWER
    strip = lower & np.roll(subject.label_map == Region.UPPER, 5, axis=0)

    label_map = parse_classes(subject, create_classes(subject, strip, ParserClass.UPPER))

    assert (label_map[strip] == Region.LOWER).mean() > 0.8


def test_patch_of_hair_that_is_apart_from_the_head_joins_the_top(subject):
    patch = subject.figure.select_spine(0.05) & subject.figure.select_levels(0.5, 0.6)

    label_map = parse_classes(subject, create_classes(subject, patch, ParserClass.HAIR))

    assert (label_map[patch] == Region.UPPER).all()


def test_bare_chest_is_labelled_as_a_top(subject):
    classes = create_classes(subject, subject.label_map == Region.UPPER, ParserClass.SKIN)

    priors = compute_priors(subject.figure, classes)

    assert get_pixel(priors[Region.UPPER], subject.figure.landmarks.torso_corners.mean(axis=0)) > 0.95


def test_bare_pelvis_is_labelled_as_a_bottom(subject):
    classes = create_classes(subject, subject.label_map == Region.LOWER, ParserClass.SKIN)
    hip = subject.figure.landmarks.get_pair(Joint.HIP)[0]

    priors = compute_priors(subject.figure, classes)

    assert get_pixel(priors[Region.LOWER], hip + np.array([0, 30])) > 0.95


def test_bib_of_dungarees_is_part_of_the_top(subject):
    bib = subject.figure.select_spine(0.15) & subject.figure.select_levels(0.15, 0.35)

    label_map = parse_classes(subject, create_classes(subject, bib, ParserClass.LOWER))

    assert (label_map[bib] == Region.UPPER).all()


def create_dress_classes(subject):
    classes = create_classes(subject, select_tunic(subject), ParserClass.DRESS_SKIRT)
    bare_legs = (subject.label_map == Region.LOWER) & (subject.figure.levels >= 1.8)
    classes[bare_legs] = np.eye(len(ParserClass))[ParserClass.SKIN]
    return classes


def test_dress_over_bare_legs_is_one_piece(subject):
    assert is_one_piece(subject.figure, create_dress_classes(subject))


def test_dress_under_an_open_coat_is_not_one_piece(subject):
    classes = create_dress_classes(subject)
    classes[select_tunic(subject) & ~subject.figure.select_spine(0.1)] = np.eye(len(ParserClass))[ParserClass.UPPER]

    assert not is_one_piece(subject.figure, classes)


def test_closed_coat_is_not_one_piece(subject):
    assert not is_one_piece(subject.figure, create_classes(subject, select_tunic(subject), ParserClass.UPPER))


def test_tunic_over_trousers_is_a_top(subject):
    classes = create_classes(subject, select_tunic(subject), ParserClass.DRESS_SKIRT)
    hip, knee, ankle = subject.figure.landmarks.get_chain((Joint.HIP, Joint.KNEE, Joint.ANKLE), 0)

    label_map = parse_classes(subject, classes)

    assert [get_pixel(label_map, (joint + knee) / 2) for joint in (hip, ankle)] == [Region.UPPER, Region.LOWER]


def test_lowest_tier_of_a_long_dress_is_not_taken_for_trousers(subject):
    classes = create_classes(subject, select_tunic(subject), ParserClass.DRESS_SKIRT)
    tier = select_tunic(subject).any(axis=0) & (subject.figure.levels >= 1.8)
    classes[tier] = np.eye(len(ParserClass))[ParserClass.LOWER]

    assert is_one_piece(replace(subject.figure, silhouette=subject.figure.silhouette | tier), classes)
