"""Text recognition on labels, logos and prints."""

from functools import cache
from importlib.resources import files

import cv2
import numpy as np
from rapidocr import RapidOCR

from vision.arrays import Points, RgbImage
from vision.inference import INFERENCE_THREAD_COUNT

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
            "Det.model_path": str(model_directory / "PP-OCRv6_det_small.onnx"),
            "Det.limit_type": "max",
            "Det.limit_side_len": DETECTION_SIDE_PIXELS,
            "Rec.model_path": str(model_directory / "PP-OCRv6_rec_small.onnx"),
        }
    )


def crop_line(image: np.ndarray, corners: Points) -> np.ndarray:
    """Straighten the quadrilateral `corners`, which run clockwise from the top left."""
    width, height = np.ceil(np.linalg.norm(corners[[1, 3]] - corners[0], axis=1)).astype(int)
    target_corners = np.array([[0, 0], [width, 0], [width, height], [0, height]], np.float32)
    return cv2.warpPerspective(image, cv2.getPerspectiveTransform(corners, target_corners), (width, height))


def read_text_lines(image: RgbImage) -> list[str]:
    """Return the tallest lines of text in reading order."""
    engine = load_ocr_engine()
    bgr_image = cv2.cvtColor(image, cv2.COLOR_RGB2BGR)
    boxes = engine(bgr_image, use_det=True, use_cls=False, use_rec=False).boxes
    if boxes is None:
        return []
    heights = np.linalg.norm(boxes[:, 3] - boxes[:, 0], axis=1)
    tallest_boxes = boxes[np.sort(np.argsort(-heights)[:MAX_LINE_COUNT])].astype(np.float32)
    results = [engine(crop_line(bgr_image, box), use_det=False, use_cls=False, use_rec=True) for box in tallest_boxes]
    return [result.txts[0] for result in results if result.txts and result.scores[0] >= MIN_TEXT_SCORE]
