"""Train the interior model: python -m training.interior.train --help"""

import argparse
from collections import deque
from collections.abc import Iterable, Iterator
from functools import partial

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional
from torch.utils.data import DataLoader

from training.encoding import Arrays, Batch, EncodedExamples, get_feature_maps
from training.garments.checkpoints import save_checkpoint
from training.interior.examples import compute_sampling_shares, sample_example
from training.interior.labels import load_garments
from training.interior.network import InteriorNetwork
from training.loop import minimize_losses
from training.runs import create_argument_parser, initialize_network
from vision.garment.interior_views import VIEW_SIZE

BATCH_SIZE = 12
REPLAY_DELAY_BATCHES = 25
LEARNING_RATE = 6e-3
WEIGHT_DECAY = 0.05
CROSS_ENTROPY_WEIGHT = 5.0
# Of the interior and of the tags.
DICE_WEIGHTS = torch.tensor([1.0, 0.25])
# In mask pixels. It keeps the loss of an empty mask finite.
DICE_SMOOTHING = 20
TRACE_INPUTS = {"images": torch.zeros(1, 3, VIEW_SIZE, VIEW_SIZE)}


def compute_losses(layers: nn.Module, batch: Batch, dice_weights: Tensor) -> Tensor:
    """Return the cross-entropy and the Dice loss of each mask."""
    logits, masks, weights = layers(get_feature_maps(batch)), batch["masks"], batch["weights"]
    errors = functional.binary_cross_entropy_with_logits(logits, masks, weights, reduction="none")
    cross_entropies = errors.sum(dim=(0, 2, 3)) / weights.sum()
    probabilities = logits.sigmoid()
    differences = (weights * (probabilities - masks) ** 2).sum(dim=(0, 2, 3))
    areas = (weights * (probabilities**2 + masks**2)).sum(dim=(0, 2, 3))
    return torch.cat([CROSS_ENTROPY_WEIGHT * cross_entropies, dice_weights * differences / (areas + DICE_SMOOTHING)])


def replay_batches(batches: Iterable[Batch]) -> Iterator[Batch]:
    """Yield each batch a second time after a delay, because encoding it takes longer than a training step."""
    recent_batches: deque[Batch] = deque(maxlen=REPLAY_DELAY_BATCHES)
    for batch in batches:
        yield batch
        if len(recent_batches) == REPLAY_DELAY_BATCHES:
            yield recent_batches[0]
        recent_batches.append(batch)


def parse_arguments() -> argparse.Namespace:
    parser = create_argument_parser({"mask_directory": "the output of training.garments.masks"})
    parser.add_argument("--learning-rate", type=float, default=LEARNING_RATE)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    network = initialize_network(InteriorNetwork, arguments)
    garments = load_garments(arguments.photo_directory, arguments.mask_directory)
    shares, random = compute_sampling_shares(garments), np.random.default_rng(arguments.seed)

    def sample_any_example() -> Arrays:
        index, other_index = random.choice(len(garments), 2, p=shares)
        return sample_example(garments[index], garments[other_index], random)

    batches = DataLoader(EncodedExamples(sample_any_example, network.frozen_encoder), BATCH_SIZE)
    optimizer = torch.optim.AdamW(
        network.trained_layers.parameters(), arguments.learning_rate, weight_decay=WEIGHT_DECAY, fused=True
    )
    save_outputs = partial(
        save_checkpoint, onnx_path=arguments.output_path, output_names=["mask_logits"], trace_inputs=TRACE_INPUTS
    )
    batch_losses = (compute_losses(network.trained_layers, batch, DICE_WEIGHTS) for batch in replay_batches(batches))
    minimize_losses(network, optimizer, batch_losses, arguments.steps, save_outputs)


if __name__ == "__main__":
    main()
