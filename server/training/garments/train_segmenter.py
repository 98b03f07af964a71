"""Train the segmenter: python -m training.garments.train_segmenter --help"""

import argparse
from functools import partial

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional
from torch.utils.data import DataLoader

from training.encoding import Arrays, Batch, EncodedExamples, get_feature_maps
from training.garments.checkpoints import save_checkpoint
from training.garments.examples import Example, ExampleSampler
from training.garments.label_losses import compute_label_losses, encode_labels
from training.garments.photos import list_training_photos
from training.garments.segmenter_network import MASK_STRIDE, SegmenterNetwork
from training.loop import minimize_losses
from training.runs import create_argument_parser, initialize_network

BATCH_SIZE = 16
PRETRAINED_LEARNING_RATE = 4e-4
HEAD_LEARNING_RATE = 3e-3
MASK_LOSS_WEIGHT = 3.0
OUTLINE_WEIGHT = 4.0


def convert_example(example: Example) -> Arrays:
    return encode_labels(example.photo) | {
        "images": 255 * example.image.transpose(2, 0, 1),
        "mask": np.zeros(example.image.shape[:2], np.float32) if example.mask is None else example.mask,
        "has_mask": np.array(example.mask is not None),
    }


def compute_mask_loss(mask_logits: Tensor, batch: Batch) -> Tensor:
    targets = functional.avg_pool2d(batch["mask"], MASK_STRIDE)
    local_mean = functional.avg_pool2d(targets, 7, stride=1, padding=3, count_include_pad=False)
    weights = (1 + OUTLINE_WEIGHT * (targets - local_mean).abs()) * batch["has_mask"][:, None, None]
    return functional.binary_cross_entropy_with_logits(mask_logits, targets, weights)


def compute_losses(network: SegmenterNetwork, batch: Batch) -> Tensor:
    """Return the type, category and mask losses."""
    type_logits, mask_logits = network.trained_layers(get_feature_maps(batch))
    mask_loss = MASK_LOSS_WEIGHT * compute_mask_loss(mask_logits, batch)
    return torch.hstack([compute_label_losses(type_logits, batch), mask_loss])


def create_optimizer(network: SegmenterNetwork, learning_rate_scale: float) -> torch.optim.Optimizer:
    layers = network.trained_layers
    rates = dict.fromkeys(layers.children(), HEAD_LEARNING_RATE)
    rates[layers.last_stage] = rates[layers.embedding] = PRETRAINED_LEARNING_RATE
    groups = [{"params": module.parameters(), "lr": learning_rate_scale * rate} for module, rate in rates.items()]
    return torch.optim.AdamW(groups, fused=True)


def parse_arguments() -> argparse.Namespace:
    parser = create_argument_parser({"mask_directory": "the output of training.garments.masks"})
    parser.add_argument("--shape", type=int, nargs=2, required=True, metavar=("HEIGHT", "WIDTH"))
    parser.add_argument("--learning-rate-scale", type=float, default=1)
    parser.add_argument("--loader-process", action="store_true", help="prepare examples on a second core")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    network = initialize_network(SegmenterNetwork, arguments)
    photos = list_training_photos(arguments.photo_directory)
    sampler = ExampleSampler(photos, arguments.mask_directory, tuple(arguments.shape), arguments.seed)
    examples = EncodedExamples(lambda: convert_example(sampler.sample_example()), network.frozen_encoder)
    batches = DataLoader(examples, BATCH_SIZE, num_workers=int(arguments.loader_process))
    batch_losses = (compute_losses(network, batch) for batch in batches)
    save_outputs = partial(
        save_checkpoint, onnx_path=arguments.output_path, output_names=["type_logits", "mask_logits"]
    )
    optimizer = create_optimizer(network, arguments.learning_rate_scale)
    minimize_losses(network, optimizer, batch_losses, arguments.steps, save_outputs)


if __name__ == "__main__":
    main()
