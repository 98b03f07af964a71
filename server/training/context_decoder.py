"""The trained layers that the landmark and interior networks share, up to their heads."""

import torch
from torch import Tensor, nn

from training.context_layers import ENCODER_CHANNELS, build_context_blocks
from training.garments.segmenter_network import DecoderStage, build_convolution

CONTEXT_STRIDE = 16
FEATURE_DROPOUT = 0.1


class ContextDecoder(nn.Module):
    """Dilated context blocks with a position embedding, and a U-Net decoder. A subclass adds the heads."""

    def __init__(self, decoder_channels: tuple[int, int, int], input_size: int) -> None:
        """`decoder_channels` are at strides 4, 8 and 16. The input is a square of `input_size` pixels."""
        super().__init__()
        channels, grid_size = decoder_channels[-1], input_size // CONTEXT_STRIDE
        self.bottleneck = nn.Sequential(
            nn.Dropout2d(FEATURE_DROPOUT), build_convolution(ENCODER_CHANNELS[-1], channels, 1)
        )
        self.position_embedding = nn.Parameter(torch.zeros(1, channels, grid_size, grid_size))
        self.context = nn.Sequential(*build_context_blocks(channels))
        self.decoder = nn.ModuleList(
            DecoderStage(decoder_channels[level + 1], ENCODER_CHANNELS[level], decoder_channels[level])
            for level in (1, 0)
        )

    def decode_features(self, feature_maps: list[Tensor]) -> tuple[Tensor, Tensor]:
        """Return the context at stride 16 and the decoded features at stride 4."""
        features = context = self.context(self.bottleneck(feature_maps[-1]) + self.position_embedding)
        for stage, skip in zip(self.decoder, reversed(feature_maps[:-1]), strict=True):
            features = stage(features, skip)
        return context, features
