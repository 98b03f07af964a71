"""Train the mannequin model: python -m training.mannequin.train --help"""

from functools import partial

import torch
from torch.utils.data import DataLoader

from training.encoding import EncodedExamples
from training.garments.checkpoints import save_checkpoint
from training.interior.train import BATCH_SIZE, LEARNING_RATE, WEIGHT_DECAY, compute_losses, replay_batches
from training.loop import minimize_losses
from training.mannequin.examples import ExampleSampler
from training.mannequin.network import MannequinNetwork
from training.mannequin.sources import load_garments, load_people
from training.runs import create_argument_parser, initialize_network
from vision.garment.mannequin import VIEW_SIZE

DICE_WEIGHTS = torch.ones(1)
TRACE_INPUTS = {"images": torch.zeros(1, 3, VIEW_SIZE, VIEW_SIZE)}


def main() -> None:
    arguments = create_argument_parser().parse_args()
    network = initialize_network(MannequinNetwork, arguments)
    directory = arguments.photo_directory
    sampler = ExampleSampler(load_garments(directory), load_people(directory), arguments.seed)
    batches = DataLoader(EncodedExamples(sampler.sample_example, network.frozen_encoder), BATCH_SIZE)
    optimizer = torch.optim.AdamW(
        network.trained_layers.parameters(), LEARNING_RATE, weight_decay=WEIGHT_DECAY, fused=True
    )
    save_outputs = partial(
        save_checkpoint, onnx_path=arguments.output_path, output_names=["mask_logits"], trace_inputs=TRACE_INPUTS
    )
    batch_losses = (compute_losses(network.trained_layers, batch, DICE_WEIGHTS) for batch in replay_batches(batches))
    minimize_losses(network, optimizer, batch_losses, arguments.steps, save_outputs)


if __name__ == "__main__":
    main()
