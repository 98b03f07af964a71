"""The two views of the interior network, which training and inference share. Lengths are in chest widths."""

import cv2
import numpy as np

from vision.arrays import FloatArray, Points

VIEW_SIZE = 128
TOP_MARGIN = 0.16
HEM_MARGIN = 0.06
FRONT_VIEW_WIDTH = 1.15
MIN_NECK_VIEW_WIDTH = 0.95
NECK_VIEW_WIDTH_PER_NECK_WIDTH = 1.5


def frame_neck(neck: Points, armpits: Points) -> FloatArray:
    """Return the affine matrix, (2, 3), of a square round the neck. The points are as in Landmarks."""
    chest_width = float(np.ptp(armpits[:, 0]))
    size = max(MIN_NECK_VIEW_WIDTH * chest_width, NECK_VIEW_WIDTH_PER_NECK_WIDTH * float(np.ptp(neck[:, 0])))
    return _frame_rectangle(neck[::2, 0].mean(), neck[:, 1].min() - TOP_MARGIN * chest_width, size, size)


def frame_front(neck: Points, armpits: Points, hem_y: float) -> FloatArray:
    """Return the affine matrix that squeezes the front, from the neck to the hem, into a square."""
    chest_width = float(np.ptp(armpits[:, 0]))
    top_y = neck[:, 1].min() - TOP_MARGIN * chest_width
    centre_x = (neck[::2, 0].mean() + armpits[:, 0].mean()) / 2
    return _frame_rectangle(centre_x, top_y, FRONT_VIEW_WIDTH * chest_width, hem_y + HEM_MARGIN * chest_width - top_y)


def sample_view(source: FloatArray, matrix: FloatArray) -> FloatArray:
    return np.asarray(cv2.warpAffine(source, matrix, (VIEW_SIZE, VIEW_SIZE)), np.float32)


def _frame_rectangle(centre_x: float, top_y: float, width: float, height: float) -> FloatArray:
    scales = VIEW_SIZE / np.array([width, height])
    return np.column_stack([np.diag(scales), -scales * (centre_x - width / 2, top_y)])
