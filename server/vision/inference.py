"""ONNX Runtime sessions for the networks in vision/weights."""

from functools import cache
from pathlib import Path

import onnxruntime

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"
# Workers scale by process, and a second thread only spins while other processes hold the cores.
INFERENCE_THREAD_COUNT = 1


def create_session(model: Path | bytes) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = INFERENCE_THREAD_COUNT
    return onnxruntime.InferenceSession(model, options, providers=["CPUExecutionProvider"])


@cache
def load_session(file_name: str) -> onnxruntime.InferenceSession:
    return create_session(WEIGHTS_DIRECTORY / file_name)
