"""Aligns images of hands or feet by optical flow, so that their mean keeps fingers, toes and laces sharp."""

import cv2
import numpy as np

from vision.arrays import FloatArray
from vision.layer import Box
from vision.raster import blur_image, sample_image


def align_image(image: FloatArray, grey: np.ndarray, reference_grey: np.ndarray, flow_sigma: float) -> FloatArray:
    """Warp `image` by the flow that takes `grey` to `reference_grey`, which are both uint8."""
    estimator = cv2.DISOpticalFlow.create(cv2.DISOPTICAL_FLOW_PRESET_MEDIUM)
    estimator.setFinestScale(0)
    height, width = grey.shape
    flow = estimator.calc(reference_grey, grey, np.zeros((height, width, 2), np.float32))
    points = Box(0, 0, width, height).create_grid() + blur_image(flow, flow_sigma)
    return sample_image(image, points, cv2.BORDER_REPLICATE)
