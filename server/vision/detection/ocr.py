"""Text recognition on labels, logos and prints."""

from functools import cache
from importlib.resources import files
from typing import Any

import cv2
import numpy as np
from rapidocr import RapidOCR

from vision.arrays import Points, RgbImage
from vision.detection.matting import scale_shape
from vision.inference import INFERENCE_THREAD_COUNT
from vision.raster import resize_image

DETECTION_SIDE_PIXELS = 512
# Recognition time grows with the line count, and a brand is among the largest lines.
MAX_LINE_COUNT = 3
MIN_TEXT_SCORE = 0.7


@cache
def load_ocr_engine() -> RapidOCR:
    # Explicit model paths disable RapidOCR's download fallback.
    model_directory = files("rapidocr") / "models"
    return RapidOCR(
        params={
            "Global.log_level": "error",
            "EngineConfig.onnxruntime.intra_op_num_threads": INFERENCE_THREAD_COUNT,
            "EngineConfig.onnxruntime.enable_cpu_mem_arena": True,
            "Det.model_path": str(model_directory / "PP-OCRv6_det_small.onnx"),
            "Det.limit_type": "max",
            "Det.limit_side_len": DETECTION_SIDE_PIXELS,
            # Scores a line by its contour. Its bounding box scores too low when the line is curved.
            "Det.score_mode": "slow",
            "Rec.model_path": str(model_directory / "PP-OCRv6_rec_small.onnx"),
        }
    )


def crop_line(image: np.ndarray, corners: Points) -> np.ndarray:
    """Straighten the quadrilateral `corners`, which run clockwise from the top left."""
    width, height = np.ceil(np.linalg.norm(corners[[1, 3]] - corners[0], axis=1)).astype(int)
    target_corners = np.array([[0, 0], [width, 0], [width, height], [0, height]], np.float32)
    return cv2.warpPerspective(image, cv2.getPerspectiveTransform(corners, target_corners), (width, height))


def find_tallest_lines(bgr_image: np.ndarray) -> list[Points]:
    """Return the corners of each line, in reading order."""
    resized = resize_image(bgr_image, scale_shape(bgr_image.shape, DETECTION_SIDE_PIXELS))
    result: Any = load_ocr_engine()(resized, use_det=True, use_cls=False, use_rec=False)
    if result.boxes is None:
        return []
    boxes = result.boxes.astype(np.float32) * max(bgr_image.shape) / DETECTION_SIDE_PIXELS
    widths, heights = np.linalg.norm(boxes[:, [1, 3]] - boxes[:, :1], axis=2).T
    # An upright box is a zip, a row of buttons or a knitted cable.
    horizontal_indices = [index for index in np.argsort(-heights) if widths[index] > heights[index]]
    return [boxes[index] for index in sorted(horizontal_indices[:MAX_LINE_COUNT])]


def recognize_line(bgr_line: np.ndarray) -> str | None:
    result: Any = load_ocr_engine()(bgr_line, use_det=False, use_cls=False, use_rec=True)
    return result.txts[0] if result.txts and result.scores[0] >= MIN_TEXT_SCORE else None


def read_text_lines(image: RgbImage) -> list[str]:
    bgr_image = cv2.cvtColor(image, cv2.COLOR_RGB2BGR)
    texts = [recognize_line(crop_line(bgr_image, corners)) for corners in find_tallest_lines(bgr_image)]
    return [text for text in texts if text]
