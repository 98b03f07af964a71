"""The command line and the initial state that the networks' training scripts share."""

from argparse import ArgumentParser, Namespace
from collections.abc import Callable, Mapping
from pathlib import Path
from typing import TypeVar

import torch
from torch import nn

Network = TypeVar("Network", bound=nn.Module)


def create_argument_parser(directories: Mapping[str, str] | None = None) -> ArgumentParser:
    """`directories` maps the name of each positional argument that follows the photo directory to its help text."""
    parser = ArgumentParser(description="Write the ONNX file output_path, and a checkpoint (.pt) beside it.")
    parser.add_argument("photo_directory", type=Path)
    for name, help_text in (directories or {}).items():
        parser.add_argument(name, type=Path, help=help_text)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--checkpoint", type=Path, help="the .pt file of an earlier run, to continue from")
    parser.add_argument("--seed", type=int, default=0)
    return parser


def initialize_network(network_class: Callable[[], Network], arguments: Namespace) -> Network:
    """Seed PyTorch with `arguments.seed`, and return a network with the weights of `arguments.checkpoint`, if any."""
    torch.manual_seed(arguments.seed)
    torch.set_flush_denormal(True)
    network = network_class().to(memory_format=torch.channels_last)
    if arguments.checkpoint:
        network.load_state_dict(torch.load(arguments.checkpoint))
    return network
