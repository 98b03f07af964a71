"""Train the landmark model: python -m training.landmarks.train --help"""

import argparse
from functools import partial

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional
from torch.utils.data import DataLoader

from training.encoding import Batch, EncodedExamples, get_feature_maps
from training.garments.checkpoints import save_checkpoint
from training.landmarks.examples import sample_example
from training.landmarks.labels import load_garments
from training.landmarks.network import OUTPUT_NAMES, LandmarkNetwork
from training.loop import minimize_losses
from training.runs import create_argument_parser, initialize_network
from vision.garment.landmark_input import INPUT_SIZE

BATCH_SIZE = 12
LEARNING_RATE = 5e-3
WEIGHT_DECAY = 0.05
CLASS_LOSS_WEIGHT = 0.25
LABEL_SMOOTHING = 0.05
TRACE_INPUTS = {"images": torch.zeros(1, 3, INPUT_SIZE, INPUT_SIZE)}


def compute_losses(network: LandmarkNetwork, batch: Batch) -> Tensor:
    """Return a loss for each of OUTPUT_NAMES."""
    heat_map_logits, *class_logits = network.trained_layers(get_feature_maps(batch))
    heat_map_loss = -(batch["heat_maps"] * heat_map_logits.log_softmax(dim=2)).sum() / batch["heat_maps"].sum()
    class_losses = [
        CLASS_LOSS_WEIGHT * functional.cross_entropy(logits, batch[name], label_smoothing=LABEL_SMOOTHING)
        for logits, name in zip(class_logits, ("neckline", "has_sleeves", "turn_count"), strict=True)
    ]
    return torch.stack([heat_map_loss, *class_losses])


def parse_arguments() -> argparse.Namespace:
    parser = create_argument_parser()
    parser.add_argument("--learning-rate", type=float, default=LEARNING_RATE)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    network = initialize_network(LandmarkNetwork, arguments)
    garments, generator = load_garments(arguments.photo_directory), np.random.default_rng(arguments.seed)
    examples = EncodedExamples(
        lambda: sample_example(garments[generator.integers(len(garments))], generator), network.frozen_encoder
    )
    batches = DataLoader(examples, BATCH_SIZE)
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
