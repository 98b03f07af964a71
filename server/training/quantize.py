"""Halve the size of a trained ONNX file: python -m training.quantize --help"""

import argparse
from pathlib import Path

import numpy as np
import onnx
from onnx import helper, numpy_helper

MAX_LEVEL = 127


def quantize_weights(graph: onnx.GraphProto, min_size: int = 0) -> None:
    """Store each float16 weight as int8 with a scale per output channel. ONNX Runtime restores float32 on loading.

    A weight with fewer than `min_size` values stays float16.
    """
    weights = {weight.name: weight for weight in graph.initializer if weight.data_type == onnx.TensorProto.FLOAT16}
    for index, cast in reversed(list(enumerate(graph.node))):
        if cast.op_type != "Cast" or cast.input[0] not in weights or np.prod(weights[cast.input[0]].dims) < min_size:
            continue
        name, weight = cast.output[0], weights[cast.input[0]]
        values = numpy_helper.to_array(weight).astype(np.float32)
        scales = np.abs(values).max(axis=tuple(range(1, values.ndim)), keepdims=True) / MAX_LEVEL
        levels = np.divide(values, scales, out=np.zeros_like(values), where=scales > 0).round().astype(np.int8)
        cast.input[0], cast.output[0] = f"{name}_int8", f"{name}_levels"
        weight.CopyFrom(numpy_helper.from_array(levels, cast.input[0]))
        graph.initializer.append(numpy_helper.from_array(scales, f"{name}_scales"))
        graph.node.insert(index + 1, helper.make_node("Mul", [cast.output[0], f"{name}_scales"], [name]))


def main() -> None:
    parser = argparse.ArgumentParser(description="Write the network of input_path with 8-bit weights to output_path.")
    parser.add_argument("input_path", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--min-size", type=int, default=0, help="the fewest values of a weight that is converted")
    arguments = parser.parse_args()

    model = onnx.load(arguments.input_path)
    quantize_weights(model.graph, arguments.min_size)
    onnx.save(model, arguments.output_path)


if __name__ == "__main__":
    main()
