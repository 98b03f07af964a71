"""The first 18 blocks of EfficientNet-Lite2, with a decoder that compares pixels with zones of the body."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.context_layers import ENCODER_CHANNELS, build_context_blocks
from training.garments.efficientnet import FrozenEncoder, RenormalizedResidual, Weights, load_imagenet_weights
from training.garments.segmenter_network import DecoderStage, build_convolution
from vision.avatar.parser_network import GUIDE_COUNT, GUIDE_STRIDE, ZONE_COUNT, ParserClass

STRIDES = (4, 8, 16)
DECODER_CHANNELS = (32, 56, 96)
# Of the stride-16 stage.
FROZEN_BLOCK_COUNT = 4
# At strides 16 and 32.
TRAINED_BLOCKS = (range(11, 15), range(15, 18))
DEEPEST_CHANNELS = 208
EMBEDDING_SIZE = 12
# Colour, guides and the similarity to each zone.
ADDED_CHANNELS = 3 + GUIDE_COUNT + ZONE_COUNT
# The colours of the four output pixels that share a feature vector.
DETAIL_CHANNELS = 4 * 3


class ZoneComparison(nn.Module):
    """Appends colour, guides, and each pixel's similarity to the mean of each zone of the same photo.

    A hand is then recognised by its likeness to this person's face, whatever the skin tone and the light.
    """

    def __init__(self, channels: int, stride: int) -> None:
        super().__init__()
        self.stride = stride
        self.feature_projection = nn.Sequential(nn.Conv2d(channels, EMBEDDING_SIZE, 1), nn.BatchNorm2d(EMBEDDING_SIZE))
        self.colour_projection = nn.Conv2d(3, EMBEDDING_SIZE, 1)

    def forward(self, features: Tensor, colours: Tensor, guides: Tensor) -> Tensor:
        colours, guides = (functional.avg_pool2d(each, self.stride // GUIDE_STRIDE) for each in (colours, guides))
        embeddings = (0.3 * self.feature_projection(features) + self.colour_projection(colours)).flatten(2)
        zones = guides[:, :ZONE_COUNT].flatten(2)
        means = zones @ embeddings.transpose(1, 2) / (zones.sum(dim=2, keepdim=True) + 0.01)
        squared_distances = (
            embeddings.square().sum(dim=1, keepdim=True) - 2 * means @ embeddings + means.square().sum(2, keepdim=True)
        )
        similarities = 4 / (1 + squared_distances.reshape_as(guides[:, :ZONE_COUNT]).relu())
        return torch.cat([features, colours, guides, similarities.contiguous(memory_format=torch.channels_last)], dim=1)


class ParserLayers(nn.Module):
    def __init__(self, weights: Weights) -> None:
        super().__init__()
        self.encoder = nn.ModuleList(
            nn.Sequential(*(RenormalizedResidual(weights, index) for index in indices)) for indices in TRAINED_BLOCKS
        )
        self.comparisons = nn.ModuleList(map(ZoneComparison, ENCODER_CHANNELS, STRIDES))
        self.bottleneck = DecoderStage(DEEPEST_CHANNELS, ENCODER_CHANNELS[-1] + ADDED_CHANNELS, DECODER_CHANNELS[-1])
        self.context = nn.Sequential(*build_context_blocks(DECODER_CHANNELS[-1]))
        self.decoder = nn.ModuleList(
            DecoderStage(DECODER_CHANNELS[level + 1], ENCODER_CHANNELS[level] + ADDED_CHANNELS, DECODER_CHANNELS[level])
            for level in (1, 0)
        )
        self.refinement = build_convolution(DECODER_CHANNELS[0] + DETAIL_CHANNELS, DECODER_CHANNELS[0], 3)
        self.head = nn.Sequential(nn.Conv2d(DECODER_CHANNELS[0], 4 * len(ParserClass), 1), nn.PixelShuffle(2))

    def forward(self, feature_maps: list[Tensor], images: Tensor, guides: Tensor) -> Tensor:
        """Return logits, (batch, class count, height / 2, width / 2)."""
        colours = functional.avg_pool2d(images, GUIDE_STRIDE) / 64 - 2
        stride_16 = self.encoder[0](feature_maps[-1])
        stride_32 = self.encoder[1](stride_16)
        # The encoder's features are several times larger than the guides.
        *skips, features = (
            comparison(feature_map / 8, colours, 2 * guides)
            for comparison, feature_map in zip(self.comparisons, (*feature_maps[:-1], stride_16), strict=True)
        )
        features = self.context(self.bottleneck(stride_32 / 8, features))
        for stage, skip in zip(self.decoder, reversed(skips), strict=True):
            features = stage(features, skip)
        detail = functional.pixel_unshuffle(functional.avg_pool2d(images, 2) / 64 - 2, 2)
        detail = detail.contiguous(memory_format=torch.channels_last)
        return self.head(features + self.refinement(torch.cat([features, detail], dim=1)))


class ParserNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        weights = load_imagenet_weights()
        self.frozen_encoder = FrozenEncoder(weights, len(STRIDES))
        del self.frozen_encoder.stages[-1][FROZEN_BLOCK_COUNT:]
        self.trained_layers = ParserLayers(weights)

    def forward(self, images: Tensor, guides: Tensor) -> Tensor:
        return self.trained_layers(self.frozen_encoder(images), images, guides)
