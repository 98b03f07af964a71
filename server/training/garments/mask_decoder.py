"""The decoder that turns the feature maps of the segmenter's frozen encoder into a mask at the image's resolution."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from training.garments.efficientnet import STAGE_CHANNELS
from training.garments.segmenter_network import DecoderStage, build_convolution

# In 8-bit levels: the local contrast at which the detail input is half saturated.
FAINT_CONTRAST = 6
APPEARANCE_CHANNELS = 16


class ResidualBlock(nn.Module):
    def __init__(self, channel_count: int) -> None:
        super().__init__()
        self.convolution = build_convolution(channel_count, channel_count, 3)

    def forward(self, features: Tensor) -> Tensor:
        return features + self.convolution(features)


class AppearanceComparison(nn.Module):
    """Compares each cell with the mean appearance of the garment and of the background in this image."""

    def __init__(self, input_channels: int, output_channels: int) -> None:
        super().__init__()
        self.embedding = nn.Sequential(
            nn.Conv2d(input_channels, APPEARANCE_CHANNELS, 1, bias=False), nn.BatchNorm2d(APPEARANCE_CHANNELS)
        )
        self.projection = build_convolution(2 * APPEARANCE_CHANNELS, output_channels, 1)

    def forward(self, features: Tensor, probabilities: Tensor) -> Tensor:
        appearance = self.embedding(features)
        differences = []
        for weights in (probabilities, 1 - probabilities):
            mean = (appearance * weights).mean((2, 3), keepdim=True) / (weights.mean((2, 3), keepdim=True) + 1e-3)
            differences.append((appearance - mean).abs())
        return self.projection(torch.cat(differences, dim=1))


def compute_details(images: Tensor) -> Tensor:
    """Return the colours, and their local contrast on a scale that shows a white edge on white."""
    local_mean = functional.interpolate(functional.avg_pool2d(images, 4), scale_factor=4, mode="bilinear")
    contrast = (images - local_mean).mean(dim=1, keepdim=True)
    return torch.cat([images / 127.5 - 1, contrast / (contrast.abs() + FAINT_CONTRAST)], dim=1)


class MaskDecoder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.stage_32 = nn.Sequential(build_convolution(STAGE_CHANNELS[3], 80, 1), ResidualBlock(80))
        self.stage_16 = DecoderStage(80, STAGE_CHANNELS[2], 64)
        self.context_16 = nn.Sequential(ResidualBlock(64), ResidualBlock(64))
        self.coarse_head = nn.Conv2d(64, 1, 1)
        self.comparison = AppearanceComparison(STAGE_CHANNELS[1], 40)
        self.stage_8 = DecoderStage(64, STAGE_CHANNELS[1], 40)
        self.context_8 = nn.Sequential(ResidualBlock(40), ResidualBlock(40))
        self.detail_4 = nn.Sequential(nn.Conv2d(4, 16, 6, 4, 1, bias=False), nn.BatchNorm2d(16), nn.ReLU(inplace=True))
        self.stage_4 = DecoderStage(40, STAGE_CHANNELS[0] + 16, 24)
        self.context_4 = ResidualBlock(24)
        self.upsampling_2 = nn.Conv2d(24, 16, 1)
        self.detail_2 = nn.Conv2d(4, 16, 4, 2, 1, bias=False)
        self.mask_head = nn.Sequential(nn.ReLU(inplace=True), nn.Conv2d(16, 4, 3, padding=1), nn.PixelShuffle(2))

    def forward(
        self, images: Tensor, stride_4: Tensor, stride_8: Tensor, stride_16: Tensor, stride_32: Tensor
    ) -> tuple[Tensor, Tensor]:
        """Return mask logits (batch, height, width), and coarse ones at stride 16, which only training uses."""
        details = compute_details(images)
        features = self.context_16(self.stage_16(self.stage_32(stride_32), stride_16))
        coarse_logits = self.coarse_head(features)
        probabilities = functional.interpolate(coarse_logits.detach(), scale_factor=2, mode="bilinear").sigmoid()
        features = self.context_8(self.stage_8(features, stride_8) + self.comparison(stride_8, probabilities))
        features = self.context_4(self.stage_4(features, torch.cat([stride_4, self.detail_4(details)], dim=1)))
        features = functional.interpolate(self.upsampling_2(features), scale_factor=2, mode="bilinear")
        return self.mask_head(features + self.detail_2(details))[:, 0], coarse_logits[:, 0]
