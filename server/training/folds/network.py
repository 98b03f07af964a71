"""A small U-Net that predicts the rectified flow's velocity."""

import torch
from torch import Tensor, nn
from torch.nn import functional

# At strides 2, 4 and 8.
CHANNELS = (24, 32, 48)
# The orientation's two components, and the time.
CONDITION_CHANNELS = 3
CONDITION_HIDDEN_CHANNELS = 16


class ResidualBlock(nn.Module):
    """The condition scales the features per pixel, which selects the filters that match the local orientation."""

    def __init__(self, channels: int, stride: int) -> None:
        super().__init__()
        self.first = nn.Conv2d(channels, channels, 3, padding=1)
        self.second = nn.Conv2d(channels, channels, 3, padding=1)
        self.modulation = nn.Sequential(
            nn.AvgPool2d(stride),
            nn.Conv2d(CONDITION_CHANNELS, CONDITION_HIDDEN_CHANNELS, 1),
            nn.ReLU(),
            nn.Conv2d(CONDITION_HIDDEN_CHANNELS, channels, 1),
        )
        nn.init.zeros_(self.second.weight)

    def forward(self, features: Tensor, condition: Tensor) -> Tensor:
        return features + self.second(functional.silu(self.first(features)) * (1 + self.modulation(condition)))


def build_upsampling(input_channels: int, output_channels: int, kernel_size: int) -> nn.Sequential:
    convolution = nn.Conv2d(input_channels, 4 * output_channels, kernel_size, padding=kernel_size // 2)
    return nn.Sequential(convolution, nn.PixelShuffle(2))


class FoldNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        fine, middle, coarse = CHANNELS
        self.downsampling = nn.ModuleList(
            nn.Conv2d(source, target, 2, stride=2) for source, target in ((1, fine), (fine, middle), (middle, coarse))
        )
        self.encoder = nn.ModuleList([ResidualBlock(fine, 2), ResidualBlock(middle, 4), ResidualBlock(coarse, 8)])
        self.upsampling = nn.ModuleList([build_upsampling(coarse, middle, 1), build_upsampling(middle, fine, 1)])
        self.decoder = nn.ModuleList([ResidualBlock(middle, 4), ResidualBlock(fine, 2)])
        self.head = build_upsampling(fine, 1, 3)

    def forward(self, state: Tensor, orientation: Tensor, time: Tensor) -> Tensor:
        """`state` is (batch, 1, height, width), `orientation` has 2 channels, and `time` is (batch,) in 0..1."""
        centred_time = (4 * time - 2).reshape(-1, 1, 1, 1).expand_as(state)
        condition = torch.cat([2 * orientation, centred_time], dim=1)
        features = state
        skips = []
        for downsample, block in zip(self.downsampling, self.encoder, strict=True):
            features = block(downsample(features), condition)
            skips.append(features)
        for upsample, block, skip in zip(self.upsampling, self.decoder, reversed(skips[:-1]), strict=True):
            features = block(upsample(features) + skip, condition)
        return self.head(features) - state
