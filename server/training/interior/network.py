"""The first blocks of EfficientNet-Lite2, frozen, with a dilated context module and a U-Net decoder."""

import torch
from torch import Tensor, nn

from training.context_layers import ENCODER_CHANNELS, build_context_blocks, build_short_encoder
from training.garments.segmenter_network import DecoderStage, build_convolution
from vision.garment.interior_views import VIEW_SIZE

# At strides 4, 8 and 16.
DECODER_CHANNELS = (24, 48, 72)
CONTEXT_GRID_SIZE = VIEW_SIZE // 16
FEATURE_DROPOUT = 0.1
# The interior, and hang tags.
MASK_COUNT = 2
INITIAL_LOGIT = -3.0


class InteriorLayers(nn.Module):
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
        self.mask_head = nn.Sequential(nn.Conv2d(DECODER_CHANNELS[0], 4 * MASK_COUNT, 3, padding=1), nn.PixelShuffle(2))

    def forward(self, feature_maps: list[Tensor]) -> Tensor:
        """Return logits (batch, MASK_COUNT, VIEW_SIZE / 2, VIEW_SIZE / 2)."""
        features = self.context(self.bottleneck(feature_maps[-1]) + self.position_embedding)
        for stage, skip in zip(self.decoder, reversed(feature_maps[:-1]), strict=True):
            features = stage(features, skip)
        return self.mask_head(features) + INITIAL_LOGIT


class InteriorNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.frozen_encoder = build_short_encoder()
        self.trained_layers = InteriorLayers()

    def forward(self, images: Tensor) -> Tensor:
        return self.trained_layers(self.frozen_encoder(images))
