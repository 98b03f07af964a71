"""Conversion of PyTorch modules to ONNX."""

import io
from collections.abc import Mapping, Sequence
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import numpy_helper
from torch import Tensor, nn

# Smaller tensors, such as biases, keep full precision.
MIN_HALF_PRECISION_SIZE = 2048


def export_module(module: nn.Module, inputs: Mapping[str, Tensor], output_names: Sequence[str]) -> bytes:
    """Trace `module`. Four-dimensional inputs accept any batch size, height and width."""
    image_axes = {0: "batch", 2: "height", 3: "width"}
    buffer = io.BytesIO()
    torch.onnx.export(
        module,
        tuple(inputs.values()),
        buffer,
        input_names=list(inputs),
        output_names=list(output_names),
        dynamic_axes={name: image_axes for name, tensor in inputs.items() if tensor.ndim == 4},
        dynamo=False,
    )
    return buffer.getvalue()


def save_half_precision(serialized_model: bytes, path: Path) -> None:
    """Store large weights as float16, each followed by a cast that ONNX Runtime folds when it loads the file."""
    model = onnx.load_from_string(serialized_model)
    for initializer in model.graph.initializer:
        name, values = initializer.name, numpy_helper.to_array(initializer)
        if values.dtype == np.float32 and values.size >= MIN_HALF_PRECISION_SIZE:
            initializer.CopyFrom(numpy_helper.from_array(values.astype(np.float16), f"{name}_float16"))
            cast = onnx.helper.make_node("Cast", [initializer.name], [name], to=onnx.TensorProto.FLOAT)
            model.graph.node.insert(0, cast)
    onnx.save(model, path)
