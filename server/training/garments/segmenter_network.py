"""EfficientNet-Lite2 with a U-Net decoder and a classification head, fine-tuned in its last stage."""

from torch import Tensor, nn
from torch.nn import functional

from training.garments.efficientnet import (
    EMBEDDING_SIZE,
    STAGE_BLOCKS,
    STAGE_CHANNELS,
    FrozenEncoder,
    PretrainedConvolution,
    Weights,
    build_stage,
    load_imagenet_weights,
)
from vision.detection.garment_types import GarmentType

FROZEN_STAGE_COUNT = 3
# At strides 4, 8, 16 and 32.
DECODER_CHANNELS = (24, 48, 64, 96)
# Image pixels per mask logit, along each axis.
MASK_STRIDE = 2


class DecoderStage(nn.Module):
    """Doubles the resolution and merges the encoder's features of that resolution."""

    def __init__(self, coarse_channels: int, skip_channels: int, output_channels: int) -> None:
        super().__init__()
        self.coarse_projection = nn.Conv2d(coarse_channels, output_channels, 1)
        self.skip_projection = build_convolution(skip_channels, output_channels, 1)
        self.fusion = build_convolution(output_channels, output_channels, 3)

    def forward(self, coarse: Tensor, skip: Tensor) -> Tensor:
        upsampled = functional.interpolate(self.coarse_projection(coarse), scale_factor=2, mode="bilinear")
        return self.fusion(upsampled + self.skip_projection(skip))


def build_convolution(input_channels: int, output_channels: int, kernel_size: int) -> nn.Sequential:
    return nn.Sequential(
        nn.Conv2d(input_channels, output_channels, kernel_size, padding=kernel_size // 2, bias=False),
        nn.BatchNorm2d(output_channels),
        nn.ReLU(inplace=True),
    )


class SegmenterLayers(nn.Module):
    def __init__(self, weights: Weights) -> None:
        super().__init__()
        self.last_stage = build_stage(weights, STAGE_BLOCKS[-1])
        self.embedding = PretrainedConvolution(weights, "_conv_head", "_bn1")
        self.type_head = nn.Sequential(nn.Dropout(0.3), nn.Linear(EMBEDDING_SIZE, len(GarmentType)))
        self.bottleneck = build_convolution(STAGE_CHANNELS[-1], DECODER_CHANNELS[-1], 1)
        self.decoder = nn.ModuleList(
            DecoderStage(DECODER_CHANNELS[level + 1], STAGE_CHANNELS[level], DECODER_CHANNELS[level])
            for level in reversed(range(FROZEN_STAGE_COUNT))
        )
        self.mask_head = nn.Sequential(nn.Conv2d(DECODER_CHANNELS[0], 4, 3, padding=1), nn.PixelShuffle(2))

    def forward(self, feature_maps: list[Tensor]) -> tuple[Tensor, Tensor]:
        """Return type logits (batch, type count) and mask logits (batch, height / 2, width / 2)."""
        features = self.last_stage(feature_maps[-1])
        type_logits = self.type_head(functional.relu6(self.embedding(features)).mean(dim=(2, 3)))
        decoded = self.bottleneck(features)
        for stage, skip in zip(self.decoder, reversed(feature_maps), strict=True):
            decoded = stage(decoded, skip)
        return type_logits, self.mask_head(decoded)[:, 0]


class SegmenterNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        weights = load_imagenet_weights()
        self.frozen_encoder = FrozenEncoder(weights, FROZEN_STAGE_COUNT)
        self.trained_layers = SegmenterLayers(weights)

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor]:
        return self.trained_layers(self.frozen_encoder(images))
