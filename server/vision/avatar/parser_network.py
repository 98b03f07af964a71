"""Inference with the person parser, which docs/models/parser.md describes. Lengths are in torso lengths."""

import math
from enum import IntEnum

import numpy as np
from scipy.special import softmax

from vision.arrays import FloatArray, Mask
from vision.avatar.drawing import draw_fingers, draw_stroke
from vision.avatar.framing import FramedPerson
from vision.avatar.landmarks import FOOT_JOINTS, Joint, Landmarks
from vision.body.shape import SIDES
from vision.geometry import interpolate_points
from vision.inference import load_session
from vision.layer import CANVAS, Box
from vision.raster import dilate_mask, fill_polygon, resize_image

WEIGHTS_FILE_NAME = "person_parser.onnx"
# The whole canvas, (height, width).
INPUT_SHAPE = (512, 384)
# The input is cropped to whole vertical strips, each as wide as the network's largest stride.
STRIP_COUNT = INPUT_SHAPE[1] // 32
CROP_MARGIN_PIXELS = 32
# Input pixels per pixel of the guides, along each axis.
GUIDE_STRIDE = 4
# The first guides mark zones, with whose mean features the network compares every pixel.
ZONE_COUNT = 8
GUIDE_COUNT = 14
BACKDROP_GUIDE_INDEX = 0
FACE_GUIDE_INDEX = 1
ARM_GUIDE_INDICES = [8, 9]
LEVEL_GUIDE_INDEX = 11
TORSO_GUIDE_INDEX = 13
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
    guide_shape = tuple(size // GUIDE_STRIDE for size in INPUT_SHAPE)
    inputs = {"images": resize_image(framed.photo, INPUT_SHAPE), "guides": draw_guides(framed, guide_shape)}
    strips = _find_occupied_strips(framed.coarse_mask)
    probabilities = _run_network({name: _crop_strips(each, strips) for name, each in inputs.items()})
    classes = np.zeros((*CANVAS.shape, len(ParserClass)), np.float32)
    classes[..., ParserClass.BACKGROUND] = 1
    _crop_strips(classes, strips)[:] = resize_image(probabilities, _crop_strips(classes, strips).shape)
    return classes


def _find_occupied_strips(coarse_mask: Mask) -> range:
    """The network is trained on crops of the person, and would label passers-by in the other strips."""
    box = Box.from_mask(coarse_mask > 0.5).expand(CROP_MARGIN_PIXELS).intersect(CANVAS)
    return range(box.left * STRIP_COUNT // CANVAS.right, math.ceil(box.right * STRIP_COUNT / CANVAS.right))


def _crop_strips(image: np.ndarray, strips: range) -> np.ndarray:
    width = image.shape[1]
    return image[:, strips.start * width // STRIP_COUNT : strips.stop * width // STRIP_COUNT]


def _run_network(inputs: dict[str, np.ndarray]) -> FloatArray:
    """Return the mean probabilities of `inputs` and their mirror images. Each array is (height, width, channels)."""
    batch = {name: np.array([each, each[:, ::-1]], np.float32).transpose(0, 3, 1, 2) for name, each in inputs.items()}
    (logits,) = load_session(WEIGHTS_FILE_NAME).run(None, batch)
    # A class with a higher weight would otherwise spread into its neighbours.
    direct, mirrored = softmax(logits.transpose(0, 2, 3, 1) - np.log(CLASS_WEIGHTS), axis=3)
    return np.asarray((direct + mirrored[:, ::-1]) / 2)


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
