"""Restores the trained layers from an exported network, for fine-tuning."""

from pathlib import Path

import onnx
import torch
from onnx import numpy_helper
from torch import Tensor, nn

from training.shoes.network import ShoeLayers


def restore_layers(layers: ShoeLayers, path: Path, feature_maps: list[Tensor], images: Tensor) -> None:
    """The export folds some batch norms into their convolutions. `feature_maps` and `images` give them statistics."""
    graph = onnx.load(path).graph
    tensors = {
        each.name.removesuffix("_float16"): torch.tensor(numpy_helper.to_array(each)).float()
        for each in graph.initializer
    }
    layers.load_state_dict({name.removeprefix("trained_layers."): each for name, each in tensors.items()}, strict=False)
    folded_nodes = [
        node
        for node in graph.node
        if node.op_type == "Conv" and "trained_layers" in node.name and node.input[1].startswith("onnx::")
    ]
    blocks = [
        layers.context[1],
        *(block for stage in layers.decoder for block in (stage.skip_projection, stage.fusion)),
    ]
    hooks = []
    for (convolution, norm, _), node in zip(blocks, folded_nodes, strict=True):
        convolution.weight.data.copy_(tensors[node.input[1]])
        norm.bias.data.copy_(tensors[node.input[2]])
        hooks.append(norm.register_forward_pre_hook(_calibrate_norm))
    with torch.no_grad():
        layers.eval()(feature_maps, images)
    layers.train()
    for hook in hooks:
        hook.remove()


def _calibrate_norm(norm: nn.BatchNorm2d, inputs: tuple[Tensor]) -> None:
    """Adopt the statistics of `inputs`, with a scale and a shift that cancel the normalisation."""
    norm.running_var, norm.running_mean = torch.var_mean(inputs[0], dim=(0, 2, 3))
    norm.weight.copy_((norm.running_var + norm.eps).sqrt())
    norm.bias.add_(norm.running_mean)
