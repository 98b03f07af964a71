"""The files that training a garment network writes."""

from collections.abc import Sequence
from pathlib import Path

import torch
from torch import Tensor, nn

from training.onnx_export import export_module, save_half_precision

TRACE_INPUTS = {"images": torch.zeros(1, 3, 64, 64)}


def save_checkpoint(
    network: nn.Module, onnx_path: Path, output_names: Sequence[str], trace_inputs: dict[str, Tensor] = TRACE_INPUTS
) -> None:
    """Write `onnx_path`, and the PyTorch state beside it with the suffix .pt."""
    onnx_path.parent.mkdir(parents=True, exist_ok=True)
    torch.save(network.state_dict(), onnx_path.with_suffix(".pt"))
    save_half_precision(export_module(network, trace_inputs, output_names), onnx_path)
