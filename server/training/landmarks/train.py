"""Train the landmark model: python -m training.landmarks.train --help"""

import argparse
from collections.abc import Iterator
from functools import partial
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional
from torch.utils.data import default_collate

from training.garments.checkpoints import save_checkpoint
from training.garments.train_segmenter import FEATURE_NAMES, Batch
from training.landmarks.examples import sample_example
from training.landmarks.labels import LabelledGarment, load_garments
from training.landmarks.network import OUTPUT_NAMES, LandmarkNetwork
from training.loop import minimize_losses
from training.onnx_export import export_module
from vision.garment.landmark_input import INPUT_SIZE
from vision.inference import create_session

BATCH_SIZE = 12
LEARNING_RATE = 5e-3
WEIGHT_DECAY = 0.05
CLASS_LOSS_WEIGHT = 0.25
LABEL_SMOOTHING = 0.05
TRACE_INPUTS = {"images": torch.zeros(1, 3, INPUT_SIZE, INPUT_SIZE)}


def generate_batches(garments: list[LabelledGarment], encoder: nn.Module, seed: int) -> Iterator[Batch]:
    """Runs the frozen `encoder` with ONNX Runtime, which is faster than PyTorch on a CPU."""
    session = create_session(export_module(encoder, TRACE_INPUTS, FEATURE_NAMES))
    generator = np.random.default_rng(seed)
    while True:
        examples = [sample_example(garments[index], generator) for index in generator.choice(len(garments), BATCH_SIZE)]
        for example in examples:
            outputs = session.run(FEATURE_NAMES, {"images": example.pop("images")[None]})
            example.update({name: output[0] for name, output in zip(FEATURE_NAMES, outputs, strict=True)})
        yield default_collate(examples)


def compute_losses(network: LandmarkNetwork, batch: Batch) -> Tensor:
    """Return a loss for each of OUTPUT_NAMES."""
    feature_maps = [batch[name].contiguous(memory_format=torch.channels_last) for name in FEATURE_NAMES]
    heat_map_logits, *class_logits = network.trained_layers(feature_maps)
    heat_map_loss = -(batch["heat_maps"] * heat_map_logits.log_softmax(dim=2)).sum() / batch["heat_maps"].sum()
    class_losses = [
        CLASS_LOSS_WEIGHT * functional.cross_entropy(logits, batch[name], label_smoothing=LABEL_SMOOTHING)
        for logits, name in zip(class_logits, ("neckline", "has_sleeves", "turn_count"), strict=True)
    ]
    return torch.stack([heat_map_loss, *class_losses])


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description="Write the ONNX file output_path, and a checkpoint beside it.")
    parser.add_argument("photo_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--checkpoint", type=Path, help="initial weights; the default is an untrained decoder")
    parser.add_argument("--learning-rate", type=float, default=LEARNING_RATE)
    parser.add_argument("--seed", type=int, default=0)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    torch.manual_seed(arguments.seed)
    torch.set_flush_denormal(True)
    network = LandmarkNetwork().to(memory_format=torch.channels_last)
    if arguments.checkpoint:
        network.load_state_dict(torch.load(arguments.checkpoint))
    batches = generate_batches(load_garments(arguments.photo_directory), network.frozen_encoder, arguments.seed)
    optimizer = torch.optim.AdamW(
        network.trained_layers.parameters(), arguments.learning_rate, weight_decay=WEIGHT_DECAY, fused=True
    )
    batch_losses = (compute_losses(network, batch) for batch in batches)
    save_outputs = partial(
        save_checkpoint, onnx_path=arguments.output_path, output_names=OUTPUT_NAMES, trace_inputs=TRACE_INPUTS
    )
    minimize_losses(network, optimizer, batch_losses, arguments.steps, save_outputs)


if __name__ == "__main__":
    main()
