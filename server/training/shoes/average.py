"""Average two checkpoints of the shoe network: python -m training.shoes.average --help"""

import argparse
from pathlib import Path

import torch

from training.garments.checkpoints import save_checkpoint
from training.shoes.network import ShoeNetwork
from training.shoes.train import OUTPUT_NAMES, TRACE_INPUTS

FINE_TUNED_SHARE = 0.7


def main() -> None:
    parser = argparse.ArgumentParser(description="Write their weighted mean as the ONNX file output_path.")
    parser.add_argument("initial_path", type=Path, help="a .pt file")
    parser.add_argument("fine_tuned_path", type=Path, help="a .pt file")
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()
    initial, fine_tuned = torch.load(arguments.initial_path), torch.load(arguments.fine_tuned_path)
    network = ShoeNetwork()
    network.load_state_dict(
        {name: value + FINE_TUNED_SHARE * (fine_tuned[name] - value) for name, value in initial.items()}
    )
    save_checkpoint(network, arguments.output_path, OUTPUT_NAMES, TRACE_INPUTS)


if __name__ == "__main__":
    main()
