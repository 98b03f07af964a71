"""The first blocks of EfficientNet-Lite2, frozen, with a heat-map decoder and classification heads."""

from torch import Tensor, nn

from training.context_decoder import ContextDecoder
from training.context_layers import build_short_encoder
from vision.garment.attributes import Neckline
from vision.garment.landmark_input import INPUT_SIZE, LANDMARK_NAMES

# At strides 4, 8 and 16.
DECODER_CHANNELS = (24, 48, 80)
OUTPUT_NAMES = ("heat_map_logits", "neckline_logits", "sleeve_logits", "turn_logits")


class LandmarkLayers(ContextDecoder):
    def __init__(self) -> None:
        super().__init__(DECODER_CHANNELS, INPUT_SIZE)
        self.heat_map_head = nn.Conv2d(DECODER_CHANNELS[0], len(LANDMARK_NAMES), 1)
        self.attention = nn.Conv2d(DECODER_CHANNELS[-1], 3, 1)
        self.class_heads = nn.ModuleList(nn.Linear(DECODER_CHANNELS[-1], count) for count in (len(Neckline), 2, 4))

    def forward(self, feature_maps: list[Tensor]) -> tuple[Tensor, ...]:
        """Return the outputs of OUTPUT_NAMES. A heat map is flattened."""
        context, features = self.decode_features(feature_maps)
        pooled = self.attention(context).flatten(2).softmax(dim=2) @ context.flatten(2).transpose(1, 2)
        class_logits = [head(pooled[:, index]) for index, head in enumerate(self.class_heads)]
        return self.heat_map_head(features).flatten(2), *class_logits


class LandmarkNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.frozen_encoder = build_short_encoder()
        self.trained_layers = LandmarkLayers()

    def forward(self, images: Tensor) -> tuple[Tensor, ...]:
        return self.trained_layers(self.frozen_encoder(images))
