"""Finds the neck, armpits and cuffs of a top, outer layer or dress with the landmark network."""

from dataclasses import dataclass, replace
from typing import NamedTuple

import cv2
import numpy as np
from scipy.special import softmax

from vision.arrays import FloatArray, Points
from vision.body.shape import OUTWARD_SIGNS
from vision.garment.attributes import Neckline
from vision.garment.cutout import Cutout
from vision.garment.landmark_input import (
    ARMPITS,
    CUFFS,
    LANDMARK_NAMES,
    MIRRORED_ORDER,
    NECK,
    compute_cell_centres,
    create_source,
    encode_view,
    frame_close_up,
    frame_source,
    render_view,
    transform_points,
)
from vision.garment.outline import mirror_points
from vision.inference import load_session
from vision.layer import Layer

FILE_NAME = "landmarks.onnx"
CELL_CENTRES = compute_cell_centres()
GRID_SIZE = round(len(CELL_CENTRES) ** 0.5)
# A landmark is the mean of its heat map within this many input pixels of the peak.
PEAK_RADIUS_PIXELS = 9
# Per chest width. A standing collar whose opening is deeper is undone.
MAX_HIGH_NECK_DEPTH = 0.22
MAX_CREW_DEPTH = 0.32
# From the top of the outline. The opening of a turned-down collar or a hood is deeper, unlike a turtleneck's.
MIN_COLLAR_DEPTH = 0.09
# Per width of the opening.
MIN_V_NECK_DEPTH = 0.32
# From the middle of the neck, per width of its opening. A notch that is nearer is a keyhole, not an armpit.
MIN_ARMPIT_OFFSET = 0.35
# Per chest width. Without shoulders, the network puts the neck's ends further apart, or is less sure of them.
MIN_BARE_NECK_WIDTH = 0.6
MIN_CERTAIN_CONFIDENCE = 0.85
WRONG_SIDE_LOGIT = 10
# Sleeves that are cut from the body of a vest are more visible than cap sleeves that are lost.
MIN_SLEEVE_LOGIT = 0.4
# Below this, the close-up may follow a print or a placket, so it can raise the neckline but not lower it.
MIN_NECK_BOTTOM_CONFIDENCE = 0.6
NECK_BOTTOM_INDEX = LANDMARK_NAMES.index("neck_bottom")
# Below this height above the neck, per chest width, a hood must be this probable, or it is a hanger or a neckband.
MIN_RAISED_HOOD_HEIGHT = 0.27
MIN_HOOD_PROBABILITY = 0.65
# The input's background is white, so the network would take a brighter panel for a gap in the garment.
MAX_FABRIC_WHITENESS = 0.85
# In pixels of the source. Thinner highlights outline seams and zips, and stay.
PANEL_KERNEL = np.ones((11, 11), np.uint8)
# By quarter turns. Most photos are upright, and very few are upside down.
UPRIGHT_PRIOR_LOGITS = np.array([0, -0.5, -3, -0.5])


@dataclass(frozen=True)
class Landmarks:
    neck: Points  # (3, 2): the left end, the bottom and the right end of the opening's front edge
    armpits: Points  # (2, 2)
    cuffs: Points  # (2, 2, 2): the outer and the inner corner on each side; arbitrary without sleeves
    confidence: float  # of the neck and the armpits, in 0..1
    neckline: Neckline
    has_sleeves: bool
    strapless_logit: float = 0  # the log odds that the garment has neither straps nor shoulders
    has_drawn_straps: bool = False  # then the ends of the neck are exact: the inner edges of the straps

    @property
    def half_width(self) -> float:
        return float(self.armpits[1, 0] - self.armpits[0, 0]) / 2

    @property
    def has_certain_shoulders(self) -> bool:
        """Whether the network is sure of a neck opening that leaves room for shoulders beside it."""
        is_narrow = np.ptp(self.neck[:, 0]) < MIN_BARE_NECK_WIDTH * 2 * self.half_width
        return bool(is_narrow and self.confidence > MIN_CERTAIN_CONFIDENCE)

    def flip_horizontally(self, width: int) -> "Landmarks":
        """Return the landmarks of the mirror image of a cut-out with `width` columns."""
        neck, armpits, cuffs = (mirror_points(points[::-1], width) for points in (self.neck, self.armpits, self.cuffs))
        return replace(self, neck=neck, armpits=armpits, cuffs=cuffs)

    def shift_down(self, row_count: int) -> "Landmarks":
        shift = (0, row_count)
        return replace(self, neck=self.neck + shift, armpits=self.armpits + shift, cuffs=self.cuffs + shift)


class Prediction(NamedTuple):
    points: Points  # in the order of LANDMARK_NAMES
    confidences: FloatArray  # the probability within PEAK_RADIUS_PIXELS of each point
    neckline_logits: FloatArray
    sleeve_logit: float
    strapless_logit: float


def count_quarter_turns(layer: Layer) -> int:
    """Return how many anticlockwise quarter turns make the garment upright. Each of the four turns has a vote."""
    source, _ = create_source(layer.colour, layer.alpha)
    image = encode_view(render_view(source, frame_source(source)))
    images = np.stack([np.rot90(image, turn_count, axes=(1, 2)) for turn_count in range(4)])
    (turn_logits,) = load_session(FILE_NAME).run(["turn_logits"], {"images": images})
    votes = [np.roll(logits, turn_count) for turn_count, logits in enumerate(turn_logits)]
    return int(np.argmax(np.mean(votes, axis=0) + UPRIGHT_PRIOR_LOGITS))


def detect_landmarks(cutout: Cutout) -> Landmarks:
    """`cutout` is upright. A view of all of it locates the chest, and a close-up refines the points there."""
    source, scale = create_source(cutout.colour, cutout.alpha)
    source = _dim_white_panels(source)
    overview = _predict_view(source, frame_source(source))
    close_up = _predict_view(source, frame_close_up(overview.points))
    chest_points, overview_points = ((view.points + 0.5) / scale - 0.5 for view in (close_up, overview))
    if close_up.confidences[NECK_BOTTOM_INDEX] < MIN_NECK_BOTTOM_CONFIDENCE:
        candidates = np.array([chest_points[NECK_BOTTOM_INDEX], overview_points[NECK_BOTTOM_INDEX]])
        chest_points[NECK_BOTTOM_INDEX] = candidates[candidates[:, 1].argmin()]
    neckline_logits = (overview.neckline_logits + close_up.neckline_logits) / 2
    corner_indices = CUFFS.start + np.array([[0, 1], [3, 2]])
    return Landmarks(
        neck=chest_points[NECK],
        armpits=chest_points[ARMPITS],
        cuffs=overview_points[corner_indices],
        confidence=float(np.mean([view.confidences[: ARMPITS.stop] for view in (close_up, overview)])),
        neckline=_select_neckline(neckline_logits, chest_points, cutout.bounds.top),
        has_sleeves=(overview.sleeve_logit + close_up.sleeve_logit) / 2 > MIN_SLEEVE_LOGIT,
        strapless_logit=(overview.strapless_logit + close_up.strapless_logit) / 2,
    )


def _dim_white_panels(source: FloatArray) -> FloatArray:
    whiteness = cv2.morphologyEx(source[..., :3].min(axis=2) * source[..., 3], cv2.MORPH_OPEN, PANEL_KERNEL)
    excess = np.maximum(whiteness - MAX_FABRIC_WHITENESS, 0)
    return np.dstack([source[..., :3] - excess[..., None], source[..., 3]])


def _select_neckline(logits: FloatArray, points: Points, top_y: float) -> Neckline:
    probabilities = dict(zip(Neckline, softmax(logits), strict=True))
    neck, chest_width = points[NECK], np.ptp(points[ARMPITS, 0])
    depth = neck[1, 1] - neck[::2, 1].mean()
    is_flat = neck[::2, 1].mean() - top_y < MIN_RAISED_HOOD_HEIGHT * chest_width
    is_implausible = {
        Neckline.HOOD: is_flat and probabilities[Neckline.HOOD] < MIN_HOOD_PROBABILITY,
        Neckline.V_NECK: depth < MIN_V_NECK_DEPTH * np.ptp(neck[:, 0]),
        Neckline.CREW: depth > MAX_CREW_DEPTH * chest_width,
    }
    neckline = max((name for name in Neckline if not is_implausible.get(name)), key=probabilities.__getitem__)
    if neckline in (Neckline.COLLAR, Neckline.HOOD) and neck[1, 1] - top_y < MIN_COLLAR_DEPTH * chest_width:
        return Neckline.HIGH_NECK
    return Neckline.COLLAR if neckline == Neckline.HIGH_NECK and depth > MAX_HIGH_NECK_DEPTH * chest_width else neckline


def _predict_view(source: FloatArray, matrix: FloatArray) -> Prediction:
    """Average the view and its mirror image. The points are in the coordinates of `source`."""
    image = encode_view(render_view(source, matrix))
    outputs = load_session(FILE_NAME).run(None, {"images": np.stack([image, image[..., ::-1]])})
    heat_map_logits, neckline_logits, sleeve_logits, _, strapless_logits = outputs
    plain, mirrored = heat_map_logits.reshape(2, -1, GRID_SIZE, GRID_SIZE)
    logits = (plain + mirrored[MIRRORED_ORDER, :, ::-1]).reshape(len(plain), -1) / 2
    neck_columns = CELL_CENTRES[logits[NECK].argmax(axis=1), 0][::2]
    offsets = np.outer(OUTWARD_SIGNS, CELL_CENTRES[:, 0] - neck_columns.mean())
    logits[ARMPITS] -= WRONG_SIDE_LOGIT * (offsets < MIN_ARMPIT_OFFSET * np.ptp(neck_columns))
    heat_maps = softmax(logits, axis=1)
    peaks = CELL_CENTRES[heat_maps.argmax(axis=1)]
    weights = heat_maps * (np.linalg.norm(CELL_CENTRES - peaks[:, None], axis=2) <= PEAK_RADIUS_PIXELS)
    confidences = weights.sum(axis=1)
    inverse = np.asarray(cv2.invertAffineTransform(matrix), float)
    points = transform_points(weights @ CELL_CENTRES / confidences[:, None], inverse)
    points = np.clip(points, 0, np.array(source.shape[1::-1]) - 1)
    sleeve_logit, strapless_logit = float(np.diff(sleeve_logits).mean()), float(strapless_logits.mean())
    return Prediction(points, confidences, neckline_logits.mean(axis=0), sleeve_logit, strapless_logit)
