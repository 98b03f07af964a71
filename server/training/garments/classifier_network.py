"""EfficientNet-Lite2 with a classification head, fine-tuned from stride 16 onwards."""

from torch import Tensor, nn
from torch.nn import functional

from training.garments.efficientnet import (
    EMBEDDING_SIZE,
    STAGE_BLOCKS,
    FrozenEncoder,
    PretrainedConvolution,
    RenormalizedResidual,
    Weights,
    load_imagenet_weights,
)
from vision.detection.garment_types import GarmentType

FROZEN_STAGE_COUNT = 2


class ClassifierLayers(nn.Module):
    def __init__(self, weights: Weights) -> None:
        super().__init__()
        block_indices = [index for stage in STAGE_BLOCKS[FROZEN_STAGE_COUNT:] for index in stage]
        self.blocks = nn.Sequential(*(RenormalizedResidual(weights, index) for index in block_indices))
        self.embedding = PretrainedConvolution(weights, "_conv_head", "_bn1")
        self.type_head = nn.Sequential(nn.Dropout(0.3), nn.Linear(EMBEDDING_SIZE, len(GarmentType)))

    def forward(self, features: Tensor) -> Tensor:
        """Map features at stride 8 to type logits (batch, type count)."""
        return self.type_head(functional.relu6(self.embedding(self.blocks(features))).mean(dim=(2, 3)))


class ClassifierNetwork(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        weights = load_imagenet_weights()
        self.frozen_encoder = FrozenEncoder(weights, FROZEN_STAGE_COUNT)
        self.trained_layers = ClassifierLayers(weights)

    def forward(self, images: Tensor) -> Tensor:
        return self.trained_layers(self.frozen_encoder(images)[-1])
