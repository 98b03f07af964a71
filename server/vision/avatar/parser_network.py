"""Inference with the person parser, which docs/models/parser.md describes. Lengths are in torso lengths."""

from enum import IntEnum

import numpy as np
from scipy.special import softmax

from vision.arrays import FloatArray
from vision.avatar.drawing import draw_fingers, draw_stroke
from vision.avatar.framing import FramedPerson
from vision.avatar.landmarks import FOOT_JOINTS, Joint, Landmarks
from vision.body.shape import SIDES
from vision.geometry import interpolate_points
from vision.inference import load_session
from vision.layer import CANVAS
from vision.raster import dilate_mask, fill_polygon, resize_image

WEIGHTS_FILE_NAME = "person_parser.onnx"
# The whole canvas, (height, width).
INPUT_SHAPE = (384, 288)
DETAIL_INPUT_SHAPE = (768, 576)
# The magnified input is cropped to whole vertical strips, each as wide as the network's largest stride.
DETAIL_STRIP_COUNT = 36
DETAIL_MARGIN_STRIPS = 1
# Input pixels per pixel of the guides, along each axis.
GUIDE_STRIDE = 4
# The first guides mark zones, with whose mean features the network compares every pixel.
ZONE_COUNT = 8
GUIDE_COUNT = 14
BACKDROP_GUIDE_INDEX = 0
FACE_GUIDE_INDEX = 1
CROWN_THICKNESS = 0.1
CHEST_RADIUS = 0.12
LIMB_RADIUS = 0.05
FINGER_RADIUS = 0.02
# Of the training loss, in the order of ParserClass. Hair, skin and shoes are small, and their errors are visible.
CLASS_WEIGHTS = np.array([1, 2.5, 1.5, 1.2, 1, 1, 2, 1], np.float32)


class ParserClass(IntEnum):
    BACKGROUND = 0
    HAIR = 1
    SKIN = 2
    UPPER = 3
    LOWER = 4
    # The part of a dress or tunic below the waist.
    DRESS_SKIRT = 5
    SHOES = 6
    BAG = 7


def predict_classes(framed: FramedPerson) -> FloatArray:
    """Return the probability of each ParserClass on the canvas, (height, width, class count)."""
    inputs = _prepare_inputs(framed, INPUT_SHAPE)
    direct, mirrored = _run_network({name: np.stack([each, each[:, ::-1]]) for name, each in inputs.items()})
    return resize_image((direct + mirrored[:, ::-1]) / 2, CANVAS.shape)


def predict_detail(framed: FramedPerson, classes: FloatArray) -> FloatArray:
    """Return `classes` predicted again from a magnified photo, in the columns that the person occupies.

    The result resolves fingers and the gaps beside the arms, but has too little context to tell garments apart.
    """
    is_occupied = classes[..., ParserClass.BACKGROUND].min(axis=0) < 0.5
    first_column, last_column = is_occupied.argmax(), CANVAS.right - 1 - is_occupied[::-1].argmax()
    first_strip = max(first_column * DETAIL_STRIP_COUNT // CANVAS.right - DETAIL_MARGIN_STRIPS, 0)
    end_strip = min(last_column * DETAIL_STRIP_COUNT // CANVAS.right + DETAIL_MARGIN_STRIPS + 1, DETAIL_STRIP_COUNT)

    def crop_strips(image: np.ndarray) -> np.ndarray:
        left, right = (strip * image.shape[1] // DETAIL_STRIP_COUNT for strip in (first_strip, end_strip))
        return image[:, left:right]

    inputs = _prepare_inputs(framed, DETAIL_INPUT_SHAPE)
    (probabilities,) = _run_network({name: crop_strips(each)[None] for name, each in inputs.items()})
    detail = classes.copy()
    crop_strips(detail)[:] = resize_image(probabilities, crop_strips(detail).shape)
    return detail


def _prepare_inputs(framed: FramedPerson, shape: tuple[int, int]) -> dict[str, np.ndarray]:
    guide_shape = tuple(size // GUIDE_STRIDE for size in shape)
    return {"images": resize_image(framed.photo, shape), "guides": draw_guides(framed, guide_shape)}


def _run_network(batch: dict[str, np.ndarray]) -> FloatArray:
    """Return probabilities. Inputs and output are (batch size, height, width, channel count)."""
    tensors = {name: np.float32(each.transpose(0, 3, 1, 2)) for name, each in batch.items()}
    (logits,) = load_session(WEIGHTS_FILE_NAME).run(None, tensors)
    # A class with a higher weight would otherwise spread into its neighbours.
    return np.asarray(softmax(logits.transpose(0, 2, 3, 1) - np.log(CLASS_WEIGHTS), axis=3))


def draw_guides(framed: FramedPerson, shape: tuple[int, ...]) -> FloatArray:
    """Return MediaPipe's estimates as maps of the canvas, (*shape, GUIDE_COUNT). None distinguishes left from right."""
    drawing_shape = (2 * shape[0], 2 * shape[1])
    scale = drawing_shape[0] / CANVAS.bottom
    landmarks = framed.landmarks.transform(scale, np.full(2, (scale - 1) / 2))
    coarse_mask = resize_image(framed.coarse_mask, drawing_shape)
    rows, columns = np.indices(drawing_shape)
    shoulders = landmarks.get_centre(Joint.SHOULDER)
    maps = [
        1 - coarse_mask,
        *(zone * coarse_mask for zone in _draw_head_and_chest(landmarks, drawing_shape)),
        *_draw_limbs(landmarks, drawing_shape),
        (rows - shoulders[1]) / landmarks.torso_length - 1,
        np.abs(columns - landmarks.torso_corners[:, 0].mean()) / landmarks.torso_length,
        fill_polygon(landmarks.torso_corners, drawing_shape),
    ]
    return np.dstack([resize_image(each.astype(np.float32), shape) for each in maps])


def _draw_head_and_chest(landmarks: Landmarks, shape: tuple[int, int]) -> list[np.ndarray]:
    face = fill_polygon(landmarks.face_outline, shape) > 0.5
    above_eyes = np.arange(shape[0])[:, None] < landmarks.get_centre(Joint.EYE)[1]
    crown = dilate_mask(face, CROWN_THICKNESS * landmarks.torso_length) & ~face & above_eyes
    spine = np.array([landmarks.get_centre(Joint.SHOULDER), landmarks.get_centre(Joint.HIP)])
    chest = draw_stroke(interpolate_points([0.35, 0.5], [0, 1], spine), CHEST_RADIUS * landmarks.torso_length, shape)
    return [face, crown, chest]


def _draw_limbs(landmarks: Landmarks, shape: tuple[int, int]) -> list[np.ndarray]:
    """Return thighs, shins, feet, hands, forearms, upper arms and the neck."""

    def draw_chains(*chains: FloatArray) -> np.ndarray:
        return np.any([draw_stroke(chain, LIMB_RADIUS * landmarks.torso_length, shape) for chain in chains], axis=0)

    hips, knees, ankles = (landmarks.get_pair(joint) for joint in (Joint.HIP, Joint.KNEE, Joint.ANKLE))
    hands = [
        draw_chains(landmarks.get_hand_axis(side))
        if hand is None
        else draw_fingers(hand, FINGER_RADIUS * landmarks.torso_length, shape)
        for side, hand in enumerate(landmarks.hands)
    ]
    return [
        draw_chains(*np.stack([(3 * hips + knees) / 4, (hips + 2 * knees) / 3], axis=1)),
        draw_chains(*np.stack([knees, (knees + 3 * ankles) / 4], axis=1)),
        draw_chains(*(landmarks.get_chain(FOOT_JOINTS, side)[1:] for side in SIDES)),
        hands[0] | hands[1],
        draw_chains(*(landmarks.get_arm(side)[1:] for side in SIDES)),
        draw_chains(*(landmarks.get_arm(side)[:2] for side in SIDES)),
        draw_chains(np.array([landmarks.chin, landmarks.get_centre(Joint.SHOULDER)])),
    ]
