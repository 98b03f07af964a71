"""Runs a network's frozen encoder on training examples."""

from collections.abc import Callable, Iterator

import numpy as np
import torch
from torch import Tensor, nn
from torch.utils.data import IterableDataset

from training.garments.checkpoints import TRACE_INPUTS
from training.onnx_export import export_module
from vision.inference import create_session

FEATURE_NAMES = ("stride_4", "stride_8", "stride_16")

Arrays = dict[str, np.ndarray]
Batch = dict[str, Tensor]


class EncodedExamples(IterableDataset):
    """Endless examples with the feature maps of the first three channels of their `images`, which are in 0..255.

    The encoder runs in the loader's process with ONNX Runtime, which is faster than PyTorch on a CPU.
    """

    def __init__(self, sample_example: Callable[[], Arrays], encoder: nn.Module) -> None:
        self.sample_example = sample_example
        self.serialized_encoder = export_module(encoder, TRACE_INPUTS, FEATURE_NAMES)

    def __iter__(self) -> Iterator[Arrays]:
        session = create_session(self.serialized_encoder)
        while True:
            example = self.sample_example()
            outputs = session.run(FEATURE_NAMES, {"images": example["images"][None, :3]})
            yield example | {name: output[0] for name, output in zip(FEATURE_NAMES, outputs, strict=True)}


def get_feature_maps(batch: Batch) -> list[Tensor]:
    return [batch[name].contiguous(memory_format=torch.channels_last) for name in FEATURE_NAMES]
