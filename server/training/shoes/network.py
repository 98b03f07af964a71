"""The first 15 blocks of EfficientNet-Lite2, 12 of them frozen, with a dilated context module and a U-Net decoder."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.context_layers import ENCODER_CHANNELS, build_context_blocks, build_short_encoder
from training.garments.efficientnet import RenormalizedResidual, load_imagenet_weights
from training.garments.segmenter_network import DecoderStage, build_convolution
from vision.garment.shoe_network import ShoeStyle, ShoeView

# At strides 4, 8 and 16.
DECODER_CHANNELS = (16, 40, 80)
TRAINED_BLOCKS = range(12, 15)
# The shoe's logit, the opening's logit, and the x and y of the direction.
MAP_COUNT = 4


class ShoeLayers(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        channels, weights = DECODER_CHANNELS[-1], load_imagenet_weights()
        self.encoder = nn.Sequential(*(RenormalizedResidual(weights, index) for index in TRAINED_BLOCKS))
        self.context = nn.Sequential(
            nn.Dropout2d(0.03),
            build_convolution(2 * ENCODER_CHANNELS[-1] + 1, channels, 1),
            *build_context_blocks(channels),
            *build_context_blocks(channels),
        )
        self.decoder = nn.ModuleList(
            DecoderStage(DECODER_CHANNELS[level + 1], ENCODER_CHANNELS[level] + 1, DECODER_CHANNELS[level])
            for level in (1, 0)
        )
        self.map_head = nn.Sequential(nn.Conv2d(DECODER_CHANNELS[0], 4 * MAP_COUNT, 1), nn.PixelShuffle(2))
        self.view_head = nn.Linear(channels, len(ShoeView))
        self.style_head = nn.Linear(channels, len(ShoeStyle))

    def forward(self, feature_maps: list[Tensor], images: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Return maps (batch, MAP_COUNT, height / 2, width / 2), view logits and style logits."""
        alpha = images[:, 3:] / 32 - 4
        *skips, features = (
            torch.cat([feature_map, functional.avg_pool2d(alpha, stride)], dim=1)
            for feature_map, stride in zip(feature_maps, (4, 8, 16), strict=True)
        )
        features = self.context(torch.cat([features, self.encoder(feature_maps[-1])], dim=1))
        embedding = functional.dropout(features.mean(dim=(2, 3)), 0.15, self.training)
        for stage, skip in zip(self.decoder, reversed(skips), strict=True):
            features = stage(features, skip)
        return self.map_head(features), self.view_head(embedding), self.style_head(embedding)


class ShoeNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.frozen_encoder = build_short_encoder()
        self.trained_layers = ShoeLayers()

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        return self.trained_layers(self.frozen_encoder(images[:, :3]), images)
