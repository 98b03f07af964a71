"""The first blocks of EfficientNet-Lite2, frozen, with a dilated context module and a narrow U-Net decoder."""

from torch import Tensor, nn

from training.context_decoder import ContextDecoder
from training.context_layers import build_short_encoder
from vision.garment.mannequin import VIEW_SIZE

# At strides 4, 8 and 16.
DECODER_CHANNELS = (16, 32, 56)
INITIAL_LOGIT = -3.0


class MannequinLayers(ContextDecoder):
    def __init__(self) -> None:
        super().__init__(DECODER_CHANNELS, VIEW_SIZE)
        self.mask_head = nn.Sequential(nn.Conv2d(DECODER_CHANNELS[0], 4, 3, padding=1), nn.PixelShuffle(2))

    def forward(self, feature_maps: list[Tensor]) -> Tensor:
        """Return logits (batch, 1, VIEW_SIZE / 2, VIEW_SIZE / 2)."""
        _, features = self.decode_features(feature_maps)
        return self.mask_head(features) + INITIAL_LOGIT


class MannequinNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.frozen_encoder = build_short_encoder()
        self.trained_layers = MannequinLayers()

    def forward(self, images: Tensor) -> Tensor:
        return self.trained_layers(self.frozen_encoder(images))
