"""Train the garment network: python -m training.garments.train --help"""

import argparse
from collections.abc import Iterator
from functools import partial
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional
from torch.utils.data import DataLoader, IterableDataset

from dev.sample_files import SAMPLES_DIRECTORY
from training.garments.examples import Example, ExampleSampler
from training.garments.network import MASK_STRIDE, GarmentNetwork
from training.garments.photos import LabelledPhoto, list_home_photos, list_products
from training.loop import minimize_losses
from training.onnx_export import export_module, save_half_precision
from vision.detection.garment_types import CATEGORY_BY_TYPE, GarmentType
from vision.inference import create_session

BATCH_SIZE = 16
PRETRAINED_LEARNING_RATE = 4e-4
HEAD_LEARNING_RATE = 3e-3
LABEL_SMOOTHING = 0.05
MASK_LOSS_WEIGHT = 3.0
OUTLINE_WEIGHT = 4.0
FEATURE_NAMES = ("stride_4", "stride_8", "stride_16")
TRACE_INPUTS = {"images": torch.zeros(1, 3, 64, 64)}

Batch = dict[str, Tensor]


def encode_targets(example: Example) -> dict[str, np.ndarray]:
    """Return the mask, and one flag per GarmentType for the photo's category and for its type."""
    category = example.photo.category if example.photo else None
    garment_type = example.photo.garment_type if example.photo else None
    return {
        "mask": np.zeros(example.image.shape[:2], np.float32) if example.mask is None else example.mask,
        "has_mask": np.array(example.mask is not None),
        "category_flags": np.array([CATEGORY_BY_TYPE[candidate] == category for candidate in GarmentType]),
        "type_flags": np.array([candidate == garment_type for candidate in GarmentType]),
    }


class EncodedExamples(IterableDataset):
    """Runs the frozen encoder in the loader's process, with ONNX Runtime, which is faster than PyTorch on a CPU."""

    def __init__(self, sampler: ExampleSampler, serialized_encoder: bytes) -> None:
        self.sampler = sampler
        self.serialized_encoder = serialized_encoder

    def __iter__(self) -> Iterator[dict[str, np.ndarray]]:
        encoder = create_session(self.serialized_encoder)
        while True:
            example = self.sampler.sample_example()
            outputs = encoder.run(FEATURE_NAMES, {"images": 255 * example.image.transpose(2, 0, 1)[None]})
            features = {name: output[0] for name, output in zip(FEATURE_NAMES, outputs, strict=True)}
            yield features | encode_targets(example)


def compute_label_loss(type_logits: Tensor, flags: Tensor) -> Tensor:
    """Cross-entropy of the summed probability of the flagged types. Rows without a flag are ignored."""
    is_labelled = flags.any(dim=1)
    log_probabilities = type_logits[is_labelled].log_softmax(dim=1)
    log_likelihood = log_probabilities.masked_fill(~flags[is_labelled], -torch.inf).logsumexp(dim=1)
    return -torch.lerp(log_likelihood, log_probabilities.mean(dim=1), LABEL_SMOOTHING).sum() / len(flags)


def compute_mask_loss(mask_logits: Tensor, batch: Batch) -> Tensor:
    targets = functional.avg_pool2d(batch["mask"], MASK_STRIDE)
    local_mean = functional.avg_pool2d(targets, 7, stride=1, padding=3, count_include_pad=False)
    weights = (1 + OUTLINE_WEIGHT * (targets - local_mean).abs()) * batch["has_mask"][:, None, None]
    return functional.binary_cross_entropy_with_logits(mask_logits, targets, weights)


def compute_losses(network: GarmentNetwork, batch: Batch) -> Tensor:
    """Return the type, category and mask losses."""
    feature_maps = [batch[name].contiguous(memory_format=torch.channels_last) for name in FEATURE_NAMES]
    type_logits, mask_logits = network.trained_layers(feature_maps)
    type_loss = compute_label_loss(type_logits, batch["type_flags"])
    category_loss = compute_label_loss(type_logits, batch["category_flags"])
    return torch.stack([type_loss / 2, category_loss / 2, MASK_LOSS_WEIGHT * compute_mask_loss(mask_logits, batch)])


def create_optimizer(network: GarmentNetwork, learning_rate_scale: float) -> torch.optim.Optimizer:
    layers = network.trained_layers
    rates = dict.fromkeys(layers.children(), HEAD_LEARNING_RATE)
    rates[layers.last_stage] = rates[layers.embedding] = PRETRAINED_LEARNING_RATE
    groups = [{"params": module.parameters(), "lr": learning_rate_scale * rate} for module, rate in rates.items()]
    return torch.optim.AdamW(groups, fused=True)


def save_outputs(network: nn.Module, output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    torch.save(network.state_dict(), output_directory / "checkpoint.pt")
    serialized_model = export_module(network, TRACE_INPUTS, ["type_logits", "mask_logits"])
    save_half_precision(serialized_model, output_directory / "garments.onnx")


def list_training_photos(photo_directory: Path) -> list[LabelledPhoto]:
    photos = list_home_photos(photo_directory) + list_products(photo_directory) + list_products(SAMPLES_DIRECTORY)
    return [photo for photo in photos if not photo.is_held_out]


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description="Write checkpoint.pt and garments.onnx to output_directory.")
    parser.add_argument("photo_directory", type=Path)
    parser.add_argument("mask_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--shape", type=int, nargs=2, required=True, metavar=("HEIGHT", "WIDTH"))
    parser.add_argument("--checkpoint", type=Path, help="initial weights; the default is ImageNet's")
    parser.add_argument("--learning-rate-scale", type=float, default=1)
    parser.add_argument("--seed", type=int, default=0)
    parser.add_argument("--loader-process", action="store_true", help="prepare examples on a second core")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    torch.manual_seed(arguments.seed)
    torch.set_flush_denormal(True)
    network = GarmentNetwork().to(memory_format=torch.channels_last)
    if arguments.checkpoint:
        network.load_state_dict(torch.load(arguments.checkpoint))
    photos = list_training_photos(arguments.photo_directory)
    sampler = ExampleSampler(photos, arguments.mask_directory, tuple(arguments.shape), arguments.seed)
    examples = EncodedExamples(sampler, export_module(network.frozen_encoder, TRACE_INPUTS, FEATURE_NAMES))
    batches = DataLoader(examples, BATCH_SIZE, num_workers=int(arguments.loader_process))
    batch_losses = (compute_losses(network, batch) for batch in batches)
    save_checkpoint = partial(save_outputs, output_directory=arguments.output_directory)
    optimizer = create_optimizer(network, arguments.learning_rate_scale)
    minimize_losses(network, optimizer, batch_losses, arguments.steps, save_checkpoint)


if __name__ == "__main__":
    main()
