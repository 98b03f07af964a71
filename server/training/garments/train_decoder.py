"""Replace the segmenter's decoder: python -m training.garments.train_decoder --help"""

import argparse
import random
from collections import deque
from collections.abc import Iterator
from functools import partial
from itertools import cycle
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import compose
from onnx.utils import Extractor
from torch import Tensor, nn
from torch.nn import functional

from training.encoding import Batch
from training.garments.checkpoints import save_checkpoint
from training.garments.efficientnet import STAGE_CHANNELS
from training.garments.mask_decoder import MaskDecoder
from training.garments.muon import Muon
from training.garments.photos import LabelledPhoto, list_training_photos
from training.garments.scenes import SceneSampler
from training.loop import minimize_losses
from training.quantize import quantize_weights
from training.runs import create_argument_parser, initialize_network
from vision.detection.network import SEGMENTER_FILE_NAME
from vision.inference import WEIGHTS_DIRECTORY, create_session
from vision.labels import Category

BATCH_SIZE = 16
BATCH_SHAPES = ((288, 224), (192, 288), (224, 192), (320, 256), (256, 224), (224, 256))
LEARNING_RATE = 8e-3
WEIGHT_DECAY = 0.05
OUTLINE_WEIGHT = 4.0
COARSE_LOSS_WEIGHT = 0.3
REPLAY_CAPACITY_BATCHES = 80
REPLAYS_PER_BATCH = 2

# The decoder's inputs, and the tensors of garments.onnx that feed them.
TENSOR_BY_INPUT = {
    "stride_4": "/frozen_encoder/stages.0/stages.0.3/Add_output_0",
    "stride_8": "/frozen_encoder/stages.1/stages.1.2/Add_output_0",
    "stride_16": "/frozen_encoder/stages.2/stages.2.7/Add_output_0",
    "stride_32": "/trained_layers/last_stage/last_stage.5/layers/layers.4/Conv_output_0",
}
TRACE_INPUTS = {"images": torch.zeros(1, 3, 64, 64)} | {
    name: torch.zeros(1, channel_count, 16 >> level, 16 >> level)
    for level, (name, channel_count) in enumerate(zip(TENSOR_BY_INPUT, STAGE_CHANNELS, strict=True))
}


def extract_graph(model: onnx.ModelProto, input_names: list[str], output_names: list[str]) -> onnx.ModelProto:
    extracted = Extractor(onnx.shape_inference.infer_shapes(model)).extract_model(input_names, output_names)
    del extracted.graph.value_info[:]
    return extracted


def generate_batches(sampler: SceneSampler, segmenter: onnx.ModelProto) -> Iterator[Batch]:
    encoder = create_session(extract_graph(segmenter, ["images"], list(TENSOR_BY_INPUT.values())).SerializeToString())
    for shape in cycle(BATCH_SHAPES):
        images, masks = zip(*(sampler.sample_scene(shape) for _ in range(BATCH_SIZE)), strict=True)
        inputs = np.stack(images).transpose(0, 3, 1, 2).astype(np.float32)
        feature_maps = zip(*(encoder.run(None, {"images": image[None]}) for image in inputs), strict=True)
        arrays = dict(zip(TRACE_INPUTS, [inputs, *map(np.concatenate, feature_maps)], strict=True))
        batch = {name: torch.from_numpy(array).to(memory_format=torch.channels_last) for name, array in arrays.items()}
        yield batch | {"mask": torch.from_numpy(np.stack(masks).astype(np.float32))}


def replay_batches(batches: Iterator[Batch], seed: int) -> Iterator[Batch]:
    """Repeat recent batches, because creating one takes longer than a training step."""
    recent_batches: deque[Batch] = deque(maxlen=REPLAY_CAPACITY_BATCHES)
    generator = random.Random(seed)
    for batch in batches:
        yield batch
        recent_batches.append(batch)
        yield from generator.sample(recent_batches, min(REPLAYS_PER_BATCH, len(recent_batches) // 10))


def compute_losses(decoder: MaskDecoder, batch: Batch) -> Tensor:
    """Return the losses of the mask, which weights the outline more, and of the coarse mask."""
    logits, coarse_logits = decoder(*(batch[name] for name in TRACE_INPUTS))
    mask = batch["mask"]
    local_mean = functional.interpolate(functional.avg_pool2d(mask[:, None], 8), scale_factor=8, mode="bilinear")[:, 0]
    weights = 1 + OUTLINE_WEIGHT * (mask - local_mean).abs()
    coarse_loss = functional.binary_cross_entropy_with_logits(coarse_logits, functional.avg_pool2d(mask, 16))
    return torch.stack(
        [functional.binary_cross_entropy_with_logits(logits, mask, weights), COARSE_LOSS_WEIGHT * coarse_loss]
    )


def save_segmenter(decoder: nn.Module, segmenter: onnx.ModelProto, path: Path) -> None:
    """Write the encoder and the type head of `segmenter`, unchanged, with `decoder`."""
    save_checkpoint(decoder, path, ["mask_logits", "coarse_logits"], TRACE_INPUTS)
    tail = extract_graph(onnx.load(path), list(TRACE_INPUTS), ["mask_logits"])
    quantize_weights(tail.graph)
    tail = compose.add_prefix(tail, "decoder/", rename_inputs=False, rename_outputs=False)
    for node in tail.graph.node:
        node.input[:] = [TENSOR_BY_INPUT.get(name, name) for name in node.input]
    model = extract_graph(segmenter, ["images"], ["type_logits"])
    model.graph.node.extend(tail.graph.node)
    model.graph.initializer.extend(tail.graph.initializer)
    model.graph.output.extend(tail.graph.output)
    onnx.save(model, path)


def parse_arguments() -> argparse.Namespace:
    parser = create_argument_parser(
        {"mask_directory": "the output of training.garments.masks", "shoe_directory": "transparent PNGs of shoes"}
    )
    parser.add_argument("--learning-rate", type=float, default=LEARNING_RATE)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    decoder = initialize_network(MaskDecoder, arguments)
    segmenter = onnx.load(WEIGHTS_DIRECTORY / SEGMENTER_FILE_NAME)
    shoes = [LabelledPhoto(path, Category.SHOES, False) for path in sorted(arguments.shoe_directory.glob("*.png"))]
    photos = list_training_photos(arguments.photo_directory)
    sampler = SceneSampler(photos, shoes, arguments.mask_directory, arguments.seed)
    batches = replay_batches(generate_batches(sampler, segmenter), arguments.seed)
    optimizer = Muon(decoder.parameters(), arguments.learning_rate, WEIGHT_DECAY)
    save_outputs = partial(save_segmenter, segmenter=segmenter, path=arguments.output_path)
    minimize_losses(
        decoder, optimizer, (compute_losses(decoder, batch) for batch in batches), arguments.steps, save_outputs
    )


if __name__ == "__main__":
    main()
