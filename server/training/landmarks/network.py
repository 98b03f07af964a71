"""The first blocks of EfficientNet-Lite2, frozen, with a heat-map decoder and classification heads."""

import torch
from torch import Tensor, nn

from training.context_layers import ENCODER_CHANNELS, build_context_blocks, build_short_encoder
from training.garments.segmenter_network import DecoderStage, build_convolution
from vision.garment.attributes import Neckline
from vision.garment.landmark_input import INPUT_SIZE, LANDMARK_NAMES

# At strides 4, 8 and 16.
DECODER_CHANNELS = (24, 48, 80)
CONTEXT_GRID_SIZE = INPUT_SIZE // 16
FEATURE_DROPOUT = 0.1
OUTPUT_NAMES = ("heat_map_logits", "neckline_logits", "sleeve_logits", "turn_logits")


class LandmarkLayers(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        channels = DECODER_CHANNELS[-1]
        self.bottleneck = nn.Sequential(
            nn.Dropout2d(FEATURE_DROPOUT), build_convolution(ENCODER_CHANNELS[-1], channels, 1)
        )
        self.position_embedding = nn.Parameter(torch.zeros(1, channels, CONTEXT_GRID_SIZE, CONTEXT_GRID_SIZE))
        self.context = nn.Sequential(*build_context_blocks(channels))
        self.decoder = nn.ModuleList(
            DecoderStage(DECODER_CHANNELS[level + 1], ENCODER_CHANNELS[level], DECODER_CHANNELS[level])
            for level in (1, 0)
        )
        self.heat_map_head = nn.Conv2d(DECODER_CHANNELS[0], len(LANDMARK_NAMES), 1)
        self.attention = nn.Conv2d(channels, 3, 1)
        self.class_heads = nn.ModuleList(nn.Linear(channels, count) for count in (len(Neckline), 2, 4))

    def forward(self, feature_maps: list[Tensor]) -> tuple[Tensor, ...]:
        """Return the outputs of OUTPUT_NAMES. A heat map is flattened."""
        features = self.context(self.bottleneck(feature_maps[-1]) + self.position_embedding)
        pooled = self.attention(features).flatten(2).softmax(dim=2) @ features.flatten(2).transpose(1, 2)
        class_logits = [head(pooled[:, index]) for index, head in enumerate(self.class_heads)]
        for stage, skip in zip(self.decoder, reversed(feature_maps[:-1]), strict=True):
            features = stage(features, skip)
        return self.heat_map_head(features).flatten(2), *class_logits


class LandmarkNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.frozen_encoder = build_short_encoder()
        self.trained_layers = LandmarkLayers()

    def forward(self, images: Tensor) -> tuple[Tensor, ...]:
        return self.trained_layers(self.frozen_encoder(images))
