"""ONNX Runtime sessions for the networks in vision/weights."""

from functools import cache
from pathlib import Path

import onnxruntime

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"
INFERENCE_THREAD_COUNT = 2


def create_session(model: Path | bytes) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = INFERENCE_THREAD_COUNT
    # An idle thread would otherwise spin, and take a core from another worker process.
    options.add_session_config_entry("session.intra_op.allow_spinning", "0")
    return onnxruntime.InferenceSession(model, options, providers=["CPUExecutionProvider"])


@cache
def load_session(file_name: str) -> onnxruntime.InferenceSession:
    return create_session(WEIGHTS_DIRECTORY / file_name)
