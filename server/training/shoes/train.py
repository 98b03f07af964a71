"""Train the shoe network: python -m training.shoes.train --help"""

from collections.abc import Iterable, Iterator
from functools import partial

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional
from torch.utils.data import default_collate

from training.encoding import Arrays, Batch, EncodedExamples, get_feature_maps
from training.garments.checkpoints import save_checkpoint
from training.loop import minimize_losses
from training.runs import create_argument_parser, initialize_network
from training.shoes.examples import ShoeExamples
from training.shoes.labels import load_labelled_shoes
from training.shoes.network import ShoeLayers, ShoeNetwork
from training.shoes.scans import load_scans
from vision.garment.shoe_network import INPUT_SIZE

BATCH_SIZE = 16
# Making an example takes longer than learning from it, so each is used again about this many examples later.
REPLAY_SIZE = 1000
LEARNING_RATE = 5e-3
FINE_TUNING_LEARNING_RATE = 1.5e-3
# Of the rate, for the blocks that start from ImageNet weights.
ENCODER_RATE_SHARE = 0.4
WEIGHT_DECAY = 0.05
# Shoe mask, opening mask, direction, view and style.
LOSS_WEIGHTS = torch.tensor([8, 5, 1.5, 0.3, 0.8])
TRACE_INPUTS = {"images": torch.zeros(1, 4, INPUT_SIZE, INPUT_SIZE)}
OUTPUT_NAMES = ("maps", "view_logits", "style_logits")

compute_mask_errors = partial(functional.binary_cross_entropy_with_logits, reduction="none")


def compute_losses(network: ShoeNetwork, batch: Batch) -> Tensor:
    maps, view_logits, style_logits = network.trained_layers(get_feature_maps(batch), batch["images"])
    weights = batch["map_weights"]
    choice_errors = compute_mask_errors(maps[:, :1].expand_as(batch["choices"]), batch["choices"])
    # Where either shoe of a pair will do, the one that the network prefers is the target.
    shoe_error = (choice_errors * weights[:, :1]).sum(dim=(2, 3)).amin(dim=1).sum()
    opening_error = (compute_mask_errors(maps[:, 1:2], batch["opening"]) * weights[:, 1:2]).sum()
    direction_error = ((maps[:, 2:] - batch["direction"][..., None, None]).abs() * weights[:, 2:]).sum()
    map_losses = torch.stack([shoe_error, opening_error, direction_error]) / weights.sum(dim=(0, 2, 3))
    view_loss = functional.cross_entropy(view_logits, batch["view"], ignore_index=-1, label_smoothing=0.05)
    style_loss = functional.cross_entropy(style_logits, batch["style"], label_smoothing=0.05)
    return LOSS_WEIGHTS * torch.hstack([map_losses, view_loss, style_loss])


def create_batches(examples: Iterable[Arrays], generator: np.random.Generator) -> Iterator[Batch]:
    """Half of each batch is new, and half is used for the second time."""
    replay: list[Arrays] = []
    batch = []
    for example in examples:
        batch.append(example)
        replay.append(example)
        if len(replay) > REPLAY_SIZE:
            batch.append(replay.pop(generator.integers(REPLAY_SIZE)))
        if len(batch) >= BATCH_SIZE:
            yield default_collate(batch)
            batch = []


def create_optimizer(layers: ShoeLayers, learning_rate: float) -> torch.optim.Optimizer:
    decoder = [parameter for name, parameter in layers.named_parameters() if not name.startswith("encoder.")]
    groups = [{"params": decoder}, {"params": layers.encoder.parameters(), "lr": ENCODER_RATE_SHARE * learning_rate}]
    return torch.optim.AdamW(groups, learning_rate, weight_decay=WEIGHT_DECAY, fused=True)


def main() -> None:
    directories = {
        "cutout_directory": "cache of the photos' cut-outs",
        "model_directory": "the models directory of mujoco_scanned_objects",
    }
    arguments = create_argument_parser(directories).parse_args()
    arguments.cutout_directory.mkdir(parents=True, exist_ok=True)
    photos = load_labelled_shoes(arguments.photo_directory, arguments.cutout_directory)
    shoes = ShoeExamples(photos, load_scans(arguments.model_directory), arguments.seed)
    network = initialize_network(ShoeNetwork, arguments)
    examples = EncodedExamples(shoes.sample_example, network.frozen_encoder)
    batch_losses = (compute_losses(network, batch) for batch in create_batches(examples, shoes.generator))
    learning_rate = FINE_TUNING_LEARNING_RATE if arguments.checkpoint else LEARNING_RATE
    optimizer = create_optimizer(network.trained_layers, learning_rate)
    save = partial(
        save_checkpoint, onnx_path=arguments.output_path, output_names=OUTPUT_NAMES, trace_inputs=TRACE_INPUTS
    )
    minimize_losses(network, optimizer, batch_losses, arguments.steps, save)


if __name__ == "__main__":
    main()
