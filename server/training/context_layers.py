"""The layers that the landmark and shoe networks share: a short frozen encoder, and dilated context blocks."""

from torch import Tensor, nn
from torch.nn import functional

from training.garments.efficientnet import STAGE_CHANNELS, FrozenEncoder, load_imagenet_weights

# At strides 4, 8 and 16.
ENCODER_CHANNELS = STAGE_CHANNELS[:3]
# The later blocks of the stride-16 stage would double the size of the weights.
LAST_STAGE_BLOCK_COUNT = 5
CONTEXT_DILATIONS = (1, 2, 3, 1)


class ContextBlock(nn.Module):
    """A residual dilated convolution that also sees the mean of the whole feature map."""

    def __init__(self, channels: int, dilation: int) -> None:
        super().__init__()
        self.convolution = nn.Conv2d(channels, channels, 3, padding=dilation, dilation=dilation, bias=False)
        self.mean_projection = nn.Conv2d(channels, channels, 1, bias=False)
        self.norm = nn.BatchNorm2d(channels)

    def forward(self, features: Tensor) -> Tensor:
        context = self.convolution(features) + self.mean_projection(features.mean(dim=(2, 3), keepdim=True))
        return features + functional.relu(self.norm(context))


def build_context_blocks(channels: int) -> list[ContextBlock]:
    return [ContextBlock(channels, dilation) for dilation in CONTEXT_DILATIONS]


def build_short_encoder() -> FrozenEncoder:
    """Return the first 12 blocks of EfficientNet-Lite2."""
    encoder = FrozenEncoder(load_imagenet_weights(), len(ENCODER_CHANNELS))
    del encoder.stages[-1][LAST_STAGE_BLOCK_COUNT:]
    return encoder
