"""Train the photo classifier: python -m training.garments.train_classifier --help"""

import argparse
from collections.abc import Iterator, Sequence
from functools import partial
from pathlib import Path

import cv2
import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor
from torch.utils.data import default_collate

from training.garments import augmentation
from training.garments.checkpoints import TRACE_INPUTS, save_checkpoint
from training.garments.classifier_network import ClassifierNetwork
from training.garments.examples import TRAINING_IMAGE_SIDE, compute_sampling_probabilities
from training.garments.label_losses import compute_label_losses, encode_labels
from training.garments.photos import LabelledPhoto, list_training_photos, load_image
from training.loop import minimize_losses
from training.onnx_export import export_module
from vision.arrays import FloatArray, RgbImage
from vision.detection.classifier import flatten_cutout
from vision.inference import create_session
from vision.layer import Box

BATCH_SIZE = 16
# Step count by image shape (height, width). Small images teach silhouettes cheaply; large ones add zips and buttons.
STEP_COUNTS = {(160, 128): 1200, (224, 160): 1500, (288, 224): 500}
PRETRAINED_LEARNING_RATE = 6e-4
HEAD_LEARNING_RATE = 3e-3
FILL_RANGE = (0.95, 1.35)
# Sampling weight of a photo that the network classifies correctly; a wrong answer adds up to 1.
MIN_DIFFICULTY = 0.2


def load_opaque_image(photo: LabelledPhoto) -> RgbImage:
    image = load_image(photo.path, TRAINING_IMAGE_SIDE)
    return flatten_cutout(image) if image.shape[2] == 4 else image


def augment_image(rng: Generator, image: RgbImage, shape: tuple[int, int]) -> FloatArray:
    """Return a network input (1, 3, height, width) in 0..255."""
    placement = augmentation.sample_placement(rng, Box(0, 0, image.shape[1], image.shape[0]), shape, FILL_RANGE)
    placed = augmentation.apply_placement(image.astype(np.float32) / 255, placement, shape, cv2.BORDER_REPLICATE)
    return 255 * augmentation.shift_colours(rng, placed).transpose(2, 0, 1)[None]


def generate_batch_losses(network: ClassifierNetwork, photos: Sequence[LabelledPhoto], seed: int) -> Iterator[Tensor]:
    """Sample each photo in proportion to its latest error, so that few steps go to obvious shoes and trousers."""
    rng = np.random.default_rng(seed)
    # ONNX Runtime is faster than PyTorch on a CPU.
    encoder = create_session(export_module(network.frozen_encoder, TRACE_INPUTS, ["stride_4", "stride_8"]))
    images = [load_opaque_image(photo) for photo in photos]
    base_probabilities = compute_sampling_probabilities(photos)
    category_errors = np.ones(len(photos))
    for shape, step_count in STEP_COUNTS.items():
        for _ in range(step_count):
            weights = base_probabilities * (MIN_DIFFICULTY + category_errors)
            indices = rng.choice(len(photos), BATCH_SIZE, replace=False, p=weights / weights.sum())
            inputs = [augment_image(rng, images[index], shape) for index in indices]
            features = np.concatenate([encoder.run(["stride_8"], {"images": image})[0] for image in inputs])
            labels = default_collate([encode_labels(photos[index]) for index in indices])
            type_logits = network.trained_layers(torch.from_numpy(features).to(memory_format=torch.channels_last))
            category_errors[indices] = (type_logits.detach().softmax(dim=1) * ~labels["category_flags"]).sum(dim=1)
            yield compute_label_losses(type_logits, labels)


def create_optimizer(network: ClassifierNetwork) -> torch.optim.Optimizer:
    layers = network.trained_layers
    rates = dict.fromkeys(layers.children(), PRETRAINED_LEARNING_RATE) | {layers.type_head: HEAD_LEARNING_RATE}
    groups = [{"params": module.parameters(), "lr": rate} for module, rate in rates.items()]
    return torch.optim.AdamW(groups, fused=True)


def main() -> None:
    parser = argparse.ArgumentParser(description="Write the ONNX file output_path, and a checkpoint beside it.")
    parser.add_argument("photo_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--seed", type=int, default=0)
    arguments = parser.parse_args()

    torch.manual_seed(arguments.seed)
    torch.set_flush_denormal(True)
    network = ClassifierNetwork().to(memory_format=torch.channels_last)
    batch_losses = generate_batch_losses(network, list_training_photos(arguments.photo_directory), arguments.seed)
    save_outputs = partial(save_checkpoint, onnx_path=arguments.output_path, output_names=["type_logits"])
    minimize_losses(network, create_optimizer(network), batch_losses, sum(STEP_COUNTS.values()), save_outputs)


if __name__ == "__main__":
    main()
