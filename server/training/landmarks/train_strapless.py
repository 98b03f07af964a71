"""Add the strapless head to a trained landmark model: python -m training.landmarks.train_strapless --help"""

import argparse
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import compose, helper
from onnxruntime import InferenceSession
from torch import Tensor, nn
from torch.nn import functional

from training.context_decoder import CONTEXT_STRIDE
from training.landmarks.labels import LabelledGarment, load_garments
from training.landmarks.strapless_examples import sample_strapless_example
from training.onnx_export import export_module
from vision.garment.landmark_input import (
    ARMPITS,
    CUFFS,
    INPUT_SIZE,
    compute_cell_centres,
    encode_view,
    frame_close_up,
    frame_source,
    render_view,
    transform_points,
)
from vision.inference import create_session

# The inputs of these nodes are the encoder's last feature map and the context, both at CONTEXT_STRIDE.
FEATURE_NODE_PREFIXES = ("/trained_layers/bottleneck/", "/trained_layers/attention/")
OUTPUT_NAME = "strapless_logits"
GRID_SIZE = INPUT_SIZE // CONTEXT_STRIDE
HIDDEN_CHANNELS = 8
FEATURE_DROPOUT = 0.15
# From armpit to cuff, per chest width. Only a garment with shorter sleeves, or none, can be cut or be mistaken.
MAX_SHORT_SLEEVE_LENGTH = 0.5
EXAMPLE_COUNT = 5000
STEP_COUNT = 4000
BATCH_SIZE = 48
LEARNING_RATE = 3e-3
WEIGHT_DECAY = 0.3
LABEL_SMOOTHING = 0.02


class StraplessHead(nn.Module):
    def __init__(self, input_channels: int) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            nn.BatchNorm2d(input_channels),
            nn.Dropout2d(FEATURE_DROPOUT),
            nn.Conv2d(input_channels, HIDDEN_CHANNELS, 1),
            nn.ReLU(),
            nn.Conv2d(HIDDEN_CHANNELS, HIDDEN_CHANNELS, 3, padding=1),
            nn.ReLU(),
            nn.Conv2d(HIDDEN_CHANNELS, 1, GRID_SIZE),
            nn.Flatten(),
        )

    def forward(self, encoded: Tensor, context: Tensor) -> Tensor:
        return self.layers(torch.cat([encoded, context], dim=1))


def find_feature_names(model: onnx.ModelProto) -> list[str]:
    convolutions = [node for node in model.graph.node if node.op_type == "Conv"]
    return [
        next(node.input[0] for node in convolutions if node.name.startswith(prefix)) for prefix in FEATURE_NODE_PREFIXES
    ]


def expose_features(model: onnx.ModelProto) -> onnx.ModelProto:
    """Return a copy of `model` whose last outputs are the inputs of the head."""
    exposed = onnx.load_from_string(model.SerializeToString())
    for name in find_feature_names(model):
        exposed.graph.output.append(helper.make_tensor_value_info(name, onnx.TensorProto.FLOAT, [None] * 4))
    return exposed


def encode_views(session: InferenceSession, source: np.ndarray) -> list[list[np.ndarray]]:
    """Return the head's inputs for the overview, and for the close-up that the network itself chooses."""
    matrix = frame_source(source)
    overview = session.run(None, {"images": encode_view(render_view(source, matrix))[None]})
    peaks = compute_cell_centres()[overview[0][0].argmax(axis=1)]
    points = transform_points(peaks, np.linalg.inv(np.vstack([matrix, (0, 0, 1)]))[:2])
    close_up = session.run(None, {"images": encode_view(render_view(source, frame_close_up(points)))[None]})
    return [outputs[-len(FEATURE_NODE_PREFIXES) :] for outputs in (overview, close_up)]


def has_short_sleeves(garment: LabelledGarment) -> bool:
    left_armpit, right_armpit = garment.points[ARMPITS]
    sleeve_length = np.linalg.norm(garment.points[CUFFS][1] - left_armpit)
    return bool(sleeve_length < MAX_SHORT_SLEEVE_LENGTH * np.linalg.norm(right_armpit - left_armpit))


def create_dataset(model: onnx.ModelProto, garments: list[LabelledGarment]) -> list[Tensor]:
    """Return both inputs of the head, and the targets."""
    session, generator = create_session(expose_features(model).SerializeToString()), np.random.default_rng(0)
    sleeveless = [garment for garment in garments if np.isnan(garment.points).any()]
    groups = [sleeveless, sleeveless, [garment for garment in garments if has_short_sleeves(garment)], garments]
    rows = []
    for index in range(EXAMPLE_COUNT):
        group = groups[index % len(groups)]
        source, is_strapless = sample_strapless_example(group[generator.integers(len(group))], generator)
        source = np.ascontiguousarray(source[:, :: generator.choice([-1, 1])])
        rows += [(*features, np.full((1, 1), is_strapless, np.float32)) for features in encode_views(session, source)]
    return [torch.from_numpy(np.concatenate(column)) for column in zip(*rows, strict=True)]


def train_head(encoded: Tensor, context: Tensor, targets: Tensor) -> StraplessHead:
    torch.manual_seed(0)
    head = StraplessHead(encoded.shape[1] + context.shape[1])
    optimizer = torch.optim.AdamW(head.parameters(), LEARNING_RATE, weight_decay=WEIGHT_DECAY)
    scheduler = torch.optim.lr_scheduler.OneCycleLR(optimizer, LEARNING_RATE, STEP_COUNT)
    targets = targets.clamp(LABEL_SMOOTHING, 1 - LABEL_SMOOTHING)
    for indices in torch.randint(len(targets), (STEP_COUNT, BATCH_SIZE)):
        optimizer.zero_grad()
        logits = head(encoded[indices], context[indices])
        functional.binary_cross_entropy_with_logits(logits, targets[indices]).backward()
        optimizer.step()
        scheduler.step()
    return head.eval()


def attach_head(model: onnx.ModelProto, head: StraplessHead, encoded: Tensor, context: Tensor) -> onnx.ModelProto:
    inputs = {"encoded": encoded[:1], "context": context[:1]}
    head_model = onnx.load_from_string(export_module(head, inputs, [OUTPUT_NAME]))
    head_model = compose.add_prefix(head_model, "strapless/", rename_inputs=False, rename_outputs=False)
    connections = list(zip(find_feature_names(model), inputs, strict=True))
    return compose.merge_models(expose_features(model), head_model, connections)


def main() -> None:
    parser = argparse.ArgumentParser(description=f"Write the network of input_path with the output {OUTPUT_NAME}.")
    for name in ("photo_directory", "input_path", "output_path"):
        parser.add_argument(name, type=Path)
    arguments = parser.parse_args()
    model = onnx.load(arguments.input_path)
    encoded, context, targets = create_dataset(model, load_garments(arguments.photo_directory))
    onnx.save(attach_head(model, train_head(encoded, context, targets), encoded, context), arguments.output_path)


if __name__ == "__main__":
    main()
