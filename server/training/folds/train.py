"""Train the fold model: python -m training.folds.train --help"""

import argparse
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from training.folds.network import FoldNetwork
from training.folds.patches import PatchSampler, extract_shading
from training.garments.examples import load_pixels
from training.garments.photos import list_home_photos
from training.loop import minimize_losses
from training.onnx_export import export_module, save_half_precision
from vision.arrays import FloatArray
from vision.labels import Category

FABRIC_CATEGORIES = (Category.TOP, Category.BOTTOM, Category.DRESS)
BATCH_SIZE = 32
LEARNING_RATE = 3e-3
# Times are logit-normal and mostly early, when the flow decides where the folds lie.
TIME_LOGIT_MEAN = -0.6
TIME_LOGIT_DEVIATION = 1.2
TRACE_INPUTS = {"state": torch.zeros(1, 1, 16, 16), "orientation": torch.zeros(1, 2, 16, 16), "time": torch.zeros(1)}


def load_shadings(photo_directory: Path, mask_directory: Path) -> list[FloatArray]:
    shadings = []
    for photo in list_home_photos(photo_directory):
        if photo.is_held_out or photo.category not in FABRIC_CATEGORIES:
            continue
        image, mask = load_pixels(photo, mask_directory)
        if mask is not None and (shading := extract_shading(image, mask > 127)) is not None:
            shadings.append(shading)
    return shadings


def compute_flow_loss(network: FoldNetwork, sampler: PatchSampler) -> Tensor:
    """Regress the velocity of the straight path from noise, at time 0, to the patch, at time 1."""
    patches = torch.from_numpy(np.stack([sampler.sample_patch() for _ in range(BATCH_SIZE)]))
    shading, orientation = patches[:, :1], patches[:, 1:]
    noise = torch.randn_like(shading)
    time = torch.sigmoid(TIME_LOGIT_MEAN + TIME_LOGIT_DEVIATION * torch.randn(len(patches)))
    state = torch.lerp(noise, shading, time.reshape(-1, 1, 1, 1))
    return functional.mse_loss(network(state, orientation, time), shading - noise)


def train_network(sampler: PatchSampler, step_count: int, output_path: Path) -> None:
    def save_weights(network: nn.Module) -> None:
        save_half_precision(export_module(network, TRACE_INPUTS, ["velocity"]), output_path)

    network = FoldNetwork().to(memory_format=torch.channels_last)
    optimizer = torch.optim.AdamW(network.parameters(), LEARNING_RATE, betas=(0.9, 0.99), fused=True)
    batch_losses = (compute_flow_loss(network, sampler) for _ in range(step_count))
    minimize_losses(network, optimizer, batch_losses, step_count, save_weights)


def main() -> None:
    parser = argparse.ArgumentParser(description="Train the fold model and write it as an ONNX file.")
    parser.add_argument("photo_directory", type=Path)
    parser.add_argument("mask_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--steps", type=int, required=True)
    arguments = parser.parse_args()

    torch.manual_seed(0)
    shadings = load_shadings(arguments.photo_directory, arguments.mask_directory)
    print(f"training on {len(shadings)} plain garments", flush=True)
    train_network(PatchSampler(shadings, np.random.default_rng(0)), arguments.steps, arguments.output_path)


if __name__ == "__main__":
    main()
