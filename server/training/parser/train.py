"""Train the person parser: python -m training.parser.train --help"""

from functools import partial

import torch
from torch import Tensor
from torch.utils.data import DataLoader

from training.encoding import Batch, EncodedExamples, get_feature_maps
from training.garments.checkpoints import save_checkpoint
from training.loop import minimize_losses
from training.parser.dataset import load_fabrics, load_sources
from training.parser.examples import SHAPE_BY_HEIGHT, ParserExamples
from training.parser.network import ParserLayers, ParserNetwork
from training.runs import create_argument_parser, initialize_network
from vision.avatar.parser_network import CLASS_WEIGHTS, GUIDE_COUNT, ParserClass

# With one thread, PyTorch uses its fast convolution only from this size.
BATCH_SIZE = 16
LEARNING_RATE = 5e-3
FINE_TUNING_LEARNING_RATE = 2e-3
# Of the rate, for the blocks that start from ImageNet weights.
ENCODER_RATE_SHARE = 0.4
WEIGHT_DECAY = 0.05
TRACE_INPUTS = {"images": torch.zeros(1, 3, 64, 64), "guides": torch.zeros(1, GUIDE_COUNT, 16, 16)}
# For each label, whether it allows each class.
ALLOWED_CLASSES = (torch.arange(2 ** len(ParserClass))[:, None] >> torch.arange(len(ParserClass)) & 1).float()
LABEL_WEIGHTS = ALLOWED_CLASSES @ torch.from_numpy(CLASS_WEIGHTS) / ALLOWED_CLASSES.sum(dim=1).clamp(min=1)


def compute_losses(network: ParserNetwork, batch: Batch) -> Tensor:
    """Return the negative log probability of the classes that each pixel's label allows."""
    images, guides = (batch[name].contiguous(memory_format=torch.channels_last) for name in ("images", "guides"))
    probabilities = network.trained_layers(get_feature_maps(batch), images, guides).contiguous().softmax(dim=1)
    labels = batch["labels"].long()
    allowed_probabilities = (probabilities * ALLOWED_CLASSES[labels].permute(0, 3, 1, 2)).sum(dim=1)
    return -(batch["weights"] * LABEL_WEIGHTS[labels] * (allowed_probabilities + 1e-6).log()).mean()[None]


def create_optimizer(layers: ParserLayers, learning_rate: float) -> torch.optim.Optimizer:
    decoder = [parameter for name, parameter in layers.named_parameters() if not name.startswith("encoder.")]
    groups = [{"params": decoder}, {"params": layers.encoder.parameters(), "lr": ENCODER_RATE_SHARE * learning_rate}]
    return torch.optim.AdamW(groups, learning_rate, weight_decay=WEIGHT_DECAY, fused=True)


def main() -> None:
    parser = create_argument_parser({"street_directory": "a clone of the Clothing Co-Parsing dataset"})
    parser.add_argument("--height", type=int, choices=SHAPE_BY_HEIGHT, required=True, help="of an example, in pixels")
    arguments = parser.parse_args()
    sources = load_sources(arguments.photo_directory, arguments.street_directory, arguments.seed)
    fabrics = load_fabrics(arguments.photo_directory)
    examples = ParserExamples(sources, fabrics, SHAPE_BY_HEIGHT[arguments.height], arguments.seed)
    network = initialize_network(ParserNetwork, arguments)
    batches = DataLoader(EncodedExamples(examples.sample_example, network.frozen_encoder), BATCH_SIZE, num_workers=1)
    learning_rate = FINE_TUNING_LEARNING_RATE if arguments.checkpoint else LEARNING_RATE
    optimizer = create_optimizer(network.trained_layers, learning_rate)
    save_network = partial(
        save_checkpoint, onnx_path=arguments.output_path, output_names=["logits"], trace_inputs=TRACE_INPUTS
    )
    batch_losses = (compute_losses(network, batch) for batch in batches)
    minimize_losses(network, optimizer, batch_losses, arguments.steps, save_network)


if __name__ == "__main__":
    main()
