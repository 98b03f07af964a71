"""The engine's own results as training examples, labelled by the material of each pixel."""

from collections.abc import Mapping

import numpy as np
from numpy.random import Generator

from training.parser.labels import LabelledPerson, encode_classes
from vision.avatar.analysis import AvatarAnalysis
from vision.avatar.framing import FramedPerson
from vision.avatar.networks import estimate_person
from vision.avatar.parser_network import ParserClass
from vision.avatar.regions import Region
from vision.errors import RenderCheckError
from vision.garment.analysis import GarmentAnalysis
from vision.labels import Category
from vision.layer import CANVAS, composite_layers
from vision.presets import Background, Lighting, Pose, RenderOptions
from vision.raster import dilate_mask
from vision.render.figure import FABRICS, Figure, Material
from vision.render.pipeline import place_in_scene, render_figure

DRESS_PROBABILITY = 0.25
OUTERWEAR_PROBABILITY = 0.3
SHOE_PROBABILITY = 0.75
# The waist of a dress is known to within this many rows.
WAIST_TOLERANCE_PIXELS = 20
FACE_MARGIN_PIXELS = 2


def render_person(
    rng: Generator, avatar: AvatarAnalysis, wardrobe: Mapping[Category, list[GarmentAnalysis]]
) -> LabelledPerson | None:
    """Return `avatar` in a random outfit, pose and scene, or None if the render or the pose detector fails."""
    has_dress = rng.random() < DRESS_PROBABILITY
    categories = [Category.DRESS] if has_dress else [Category.TOP, Category.BOTTOM]
    categories += [Category.OUTERWEAR] * (rng.random() < OUTERWEAR_PROBABILITY)
    categories += [Category.SHOES] * (rng.random() < SHOE_PROBABILITY)
    garments = [wardrobe[category][rng.integers(len(wardrobe[category]))] for category in categories]
    options = RenderOptions(
        Pose(rng.choice(list(Pose))), Background(rng.choice(list(Background))), Lighting(rng.choice(list(Lighting)))
    )
    try:
        figure = render_figure(avatar, garments, options)
    except RenderCheckError:
        return None
    photo = place_in_scene(figure, options)
    estimate = estimate_person(photo)
    if estimate is None:
        return None
    framed = FramedPerson(photo, estimate.landmarks, estimate.mask)
    return LabelledPerson.from_canvas(framed, _label_figure(figure, avatar, has_dress))


def _label_figure(figure: Figure, avatar: AvatarAnalysis, has_dress: bool) -> np.ndarray:
    materials = np.zeros(CANVAS.shape, np.uint8)
    materials[figure.layer.box.get_slices(CANVAS)] = figure.material_map
    rows = np.arange(CANVAS.bottom)[:, None]
    is_body = materials == Material.BODY
    head = composite_layers([avatar.body.head, avatar.body.back_hair], CANVAS).alpha > 0.5
    bare_head = dilate_mask(avatar.label_map == Region.FACE, FACE_MARGIN_PIXELS) | (avatar.label_map == Region.SKIN)
    dress = has_dress & np.isin(materials, (Material.TOP, Material.BOTTOM))
    waist_depths = rows - figure.shape.waist_y
    # The first matching mask labels a pixel.
    classes_by_mask = [
        (materials == Material.BACKGROUND, [ParserClass.BACKGROUND]),
        (is_body & head & ~bare_head, [ParserClass.HAIR]),
        (is_body & (rows > figure.shape.legs[0].joints[1, 1]), [ParserClass.SKIN, ParserClass.SHOES]),
        (materials == Material.SHOE, [ParserClass.SHOES]),
        (dress & (waist_depths > WAIST_TOLERANCE_PIXELS), [ParserClass.DRESS_SKIRT]),
        (dress & (waist_depths > -WAIST_TOLERANCE_PIXELS), [ParserClass.UPPER, ParserClass.DRESS_SKIRT]),
        (materials == Material.BOTTOM, [ParserClass.LOWER]),
        (np.isin(materials, FABRICS), [ParserClass.UPPER]),
    ]
    masks, labels = zip(*((mask, encode_classes(*classes)) for mask, classes in classes_by_mask), strict=True)
    return np.select(masks, labels, encode_classes(ParserClass.SKIN)).astype(np.uint8)
