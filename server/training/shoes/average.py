"""Average two exports of the shoe network: python -m training.shoes.average --help

A weighted mean of the initial and the fine-tuned weights keeps more of the initial accuracy on other kinds of photo.
"""

import argparse
from pathlib import Path

import numpy as np
import onnx
from onnx import numpy_helper


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description="Write the ONNX file output_path.")
    parser.add_argument("initial_path", type=Path)
    parser.add_argument("fine_tuned_path", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--fine-tuned-share", type=float, required=True)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    model, share = onnx.load(arguments.fine_tuned_path), arguments.fine_tuned_share
    initial_tensors = {each.name: each for each in onnx.load(arguments.initial_path).graph.initializer}
    for tensor in model.graph.initializer:
        initial, fine_tuned = numpy_helper.to_array(initial_tensors[tensor.name]), numpy_helper.to_array(tensor)
        mean = np.average([initial, fine_tuned], axis=0, weights=[1 - share, share])
        tensor.CopyFrom(numpy_helper.from_array(mean.astype(fine_tuned.dtype), tensor.name))
    onnx.save(model, arguments.output_path)


if __name__ == "__main__":
    main()
