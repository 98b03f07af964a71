"""Train the shoe network: python -m training.shoes.train --help"""

from collections import deque
from functools import partial

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional
from torch.utils.data import DataLoader

from training.encoding import Batch, EncodedExamples, get_feature_maps
from training.garments.checkpoints import save_checkpoint
from training.loop import minimize_losses
from training.runs import create_argument_parser, initialize_network
from training.shoes.examples import RECENT_SCENE_COUNT, sample_example
from training.shoes.labels import load_labelled_shoes
from training.shoes.network import ShoeNetwork
from vision.garment.shoe_network import INPUT_SIZE

BATCH_SIZE = 16
LEARNING_RATE = 5e-3
FINE_TUNING_LEARNING_RATE = 2e-3
WEIGHT_DECAY = 0.05
# Shoe mask, opening mask, direction, view and style.
LOSS_WEIGHTS = torch.tensor([6, 4, 1, 0.3, 0.6])
TRACE_INPUTS = {"images": torch.zeros(1, 4, INPUT_SIZE, INPUT_SIZE)}
OUTPUT_NAMES = ("maps", "view_logits", "style_logits")


def compute_losses(network: ShoeNetwork, batch: Batch) -> Tensor:
    maps, view_logits, style_logits = network.trained_layers(get_feature_maps(batch), batch["images"])
    mask_errors = functional.binary_cross_entropy_with_logits(maps[:, :2], batch["masks"], reduction="none")
    direction_errors = (maps[:, 2:] - batch["direction"][..., None, None]).abs().sum(dim=1, keepdim=True)
    errors, weights = torch.cat([mask_errors, direction_errors], dim=1), batch["map_weights"]
    map_losses = (errors * weights).sum(dim=(0, 2, 3)) / weights.sum(dim=(0, 2, 3))
    view_loss = functional.cross_entropy(view_logits, batch["view"], ignore_index=-1, label_smoothing=0.05)
    style_loss = functional.cross_entropy(style_logits, batch["style"], label_smoothing=0.05)
    return LOSS_WEIGHTS * torch.hstack([map_losses, view_loss, style_loss])


def main() -> None:
    arguments = create_argument_parser({"cutout_directory": "cache of the photos' cut-outs"}).parse_args()
    arguments.cutout_directory.mkdir(parents=True, exist_ok=True)
    shoes = load_labelled_shoes(arguments.photo_directory, arguments.cutout_directory)
    network = initialize_network(ShoeNetwork, arguments)
    generator = np.random.default_rng(arguments.seed)
    sample = partial(sample_example, shoes, deque(maxlen=RECENT_SCENE_COUNT), generator)
    examples = EncodedExamples(sample, network.frozen_encoder)
    batch_losses = (compute_losses(network, batch) for batch in DataLoader(examples, BATCH_SIZE))
    learning_rate = FINE_TUNING_LEARNING_RATE if arguments.checkpoint else LEARNING_RATE
    optimizer = torch.optim.AdamW(network.trained_layers.parameters(), learning_rate, weight_decay=WEIGHT_DECAY)
    save = partial(
        save_checkpoint, onnx_path=arguments.output_path, output_names=OUTPUT_NAMES, trace_inputs=TRACE_INPUTS
    )
    minimize_losses(network, optimizer, batch_losses, arguments.steps, save)


if __name__ == "__main__":
    main()
