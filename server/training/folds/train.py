"""Train the fold model: python -m training.folds.train --help"""

import argparse
from collections.abc import Sequence
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn

from training.folds.batches import Batch, BatchSampler
from training.folds.examples import Example, load_examples
from training.folds.network import FoldNetwork
from training.loop import minimize_losses
from training.onnx_export import export_module, save_half_precision
from vision.folds.panels import PANEL_ROW_COUNT, STYLE_STRIDE, Panel

LIMB_BATCH_SIZE = 8
TRUNK_BATCH_SIZE = 4
LEARNING_RATE = 2.5e-3
# A row of the embedding is in few of the batches.
EMBEDDING_LEARNING_RATE = 3e-2
# Times are logit-normal and mostly early, when the flow decides where the folds lie.
TIME_LOGIT_MEAN = -1.0
TIME_LOGIT_DEVIATION = 1.2
# Weight of the error in the slopes, which keeps the edges of folds sharp.
SLOPE_WEIGHT = 1.5
ROWS_SHAPE = (1, PANEL_ROW_COUNT // STYLE_STRIDE)
TRACE_INPUTS = {
    "state": torch.zeros(1, 1, *Panel.TORSO.shape),
    "time": torch.zeros(1),
    "panels": torch.zeros(ROWS_SHAPE, dtype=torch.int64),
    "rows": torch.zeros(ROWS_SHAPE, dtype=torch.int64),
    "styles": torch.zeros(ROWS_SHAPE),
}


def compute_flow_loss(network: FoldNetwork, batch: Batch) -> Tensor:
    """Regress the end of the straight path from noise, at time 0, to the shading, at time 1."""
    time = torch.sigmoid(TIME_LOGIT_MEAN + TIME_LOGIT_DEVIATION * torch.randn(len(batch.shading), 1, 1, 1))
    state = torch.lerp(torch.randn_like(batch.shading), batch.shading, time)
    # Late errors are small, and would otherwise hardly count.
    errors = (network(state, time.flatten(), batch.panels, batch.rows, batch.styles) - batch.shading) / (1.2 - time)
    return errors.square().mean() + SLOPE_WEIGHT * sum(errors.diff(dim=axis).square().mean() for axis in (2, 3))


def train_network(examples: Sequence[Example], step_count: int, output_path: Path) -> None:
    def save_weights(network: nn.Module) -> None:
        save_half_precision(export_module(network, TRACE_INPUTS, ["shading"]), output_path)

    rng = np.random.default_rng(0)
    samplers = [
        BatchSampler([example for example in examples if example.panel.is_limb == is_limb], batch_size, rng)
        for is_limb, batch_size in ((True, LIMB_BATCH_SIZE), (False, TRUNK_BATCH_SIZE))
    ]
    network = FoldNetwork([sum(example.panel == panel for example in examples) for panel in Panel])
    network.to(memory_format=torch.channels_last)
    layer_parameters = [value for name, value in network.named_parameters() if not name.startswith("style_embedding")]
    embedding_group = {"params": network.style_embedding.parameters(), "lr": EMBEDDING_LEARNING_RATE}
    optimizer = torch.optim.AdamW([{"params": layer_parameters}, embedding_group], LEARNING_RATE, betas=(0.9, 0.99))
    batch_losses = (
        torch.stack([compute_flow_loss(network, sampler.sample_batch()) for sampler in samplers])
        for _ in range(step_count)
    )
    minimize_losses(network, optimizer, batch_losses, step_count, save_weights)


def main() -> None:
    parser = argparse.ArgumentParser(description="Train the fold model and write it as an ONNX file.")
    parser.add_argument("photo_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--steps", type=int, required=True)
    arguments = parser.parse_args()

    torch.manual_seed(0)
    examples = load_examples(arguments.photo_directory)
    print(f"training on {len(examples)} panels", flush=True)
    train_network(examples, arguments.steps, arguments.output_path)


if __name__ == "__main__":
    main()
