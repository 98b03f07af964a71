"""A small U-Net that predicts the end point of a rectified flow: the fold shading of one panel."""

from collections.abc import Sequence

import torch
from torch import Tensor, nn
from torch.nn import functional

from vision.folds.panels import PANEL_ROW_COUNT, STYLE_STRIDE, Panel

# At strides 2, 4 and 8.
CHANNELS = (20, 48, 80)
STYLE_CHANNELS = 12
TIME_CHANNELS = 32


class ResidualBlock(nn.Module):
    def __init__(self, channels: int) -> None:
        super().__init__()
        self.first = nn.Conv2d(channels, channels, 3, padding=1)
        self.second = nn.Conv2d(channels, channels, 3, padding=1)
        self.modulation = nn.Conv2d(TIME_CHANNELS, channels, 1)
        nn.init.zeros_(self.second.weight)

    def forward(self, features: Tensor, time: Tensor) -> Tensor:
        return features + self.second(functional.silu(self.first(features)) * (1 + self.modulation(time)))


class StyleEmbedding(nn.Module):
    """A learned grid of features for each kind of panel, and one for each training example, which is a style."""

    first_indices: Tensor
    example_counts: Tensor

    def __init__(self, example_counts: Sequence[int]) -> None:
        super().__init__()
        counts = torch.tensor(example_counts)
        self.register_buffer("example_counts", counts)
        self.register_buffer("first_indices", counts.cumsum(0) - counts)
        grid_shape = (PANEL_ROW_COUNT // STYLE_STRIDE, Panel.TORSO.shape[1] // STYLE_STRIDE, STYLE_CHANNELS)
        self.panel_grids = nn.Parameter(0.1 * torch.randn(len(Panel), *grid_shape))
        self.example_grids = nn.Parameter(0.1 * torch.randn(sum(example_counts), *grid_shape))

    def forward(self, panels: Tensor, rows: Tensor, styles: Tensor) -> Tensor:
        has_style = (styles >= 0).float()[..., None, None]
        indices = self.first_indices[panels] + (styles.clamp(min=0) * self.example_counts[panels]).long()
        example_features = has_style * self.example_grids[indices, rows]
        flags = has_style.expand_as(example_features[..., :1])
        return torch.cat([self.panel_grids[panels, rows], example_features, flags], dim=3).permute(0, 3, 1, 2)


def build_upsampling(input_channels: int, output_channels: int, kernel_size: int) -> nn.Sequential:
    convolution = nn.Conv2d(input_channels, 4 * output_channels, kernel_size, padding=kernel_size // 2)
    return nn.Sequential(convolution, nn.PixelShuffle(2))


class FoldNetwork(nn.Module):
    def __init__(self, example_counts: Sequence[int]) -> None:
        """`example_counts` has the number of training examples of each Panel."""
        super().__init__()
        fine, middle, coarse = CHANNELS
        self.style_embedding = StyleEmbedding(example_counts)
        self.style_projection = nn.Conv2d(2 * STYLE_CHANNELS + 1, coarse, 3, padding=1)
        self.time_embedding = nn.Sequential(nn.Conv2d(1, TIME_CHANNELS, 1), nn.SiLU())
        self.stem = nn.Conv2d(1, fine, 6, stride=2, padding=2)
        self.middle_downsampling = nn.Conv2d(fine, middle, 2, stride=2)
        self.middle_encoder = ResidualBlock(middle)
        self.coarse_downsampling = nn.Conv2d(middle, coarse, 2, stride=2)
        self.coarse_blocks = nn.ModuleList([ResidualBlock(coarse), ResidualBlock(coarse)])
        self.middle_upsampling = build_upsampling(coarse, middle, 1)
        self.middle_decoder = ResidualBlock(middle)
        self.fine_upsampling = build_upsampling(middle, fine, 1)
        self.fine_decoder = ResidualBlock(fine)
        self.head = build_upsampling(fine, 1, 3)

    def forward(self, state: Tensor, time: Tensor, panels: Tensor, rows: Tensor, styles: Tensor) -> Tensor:
        """`state` is (batch, 1, height, width) and `time` (batch,), from 0 for noise to 1 for shading.

        The others are (batch, height / STYLE_STRIDE): each row's Panel, its index in the embedding, and its style,
        which is in 0..1 or NO_STYLE.
        """
        time = time.reshape(-1, 1, 1, 1)
        time_features = self.time_embedding(4 * time - 2)
        # The least-squares estimate of shading with unit deviation.
        fine = self.stem(state * time / (time**2 + (1 - time) ** 2))
        middle = self.middle_encoder(self.middle_downsampling(fine), time_features)
        coarse = self.coarse_downsampling(middle)
        coarse = coarse + self.style_projection(self.style_embedding(panels, rows, styles)[..., : coarse.shape[3]])
        for block in self.coarse_blocks:
            coarse = block(coarse, time_features)
        middle = self.middle_decoder(middle + self.middle_upsampling(coarse), time_features)
        return self.head(self.fine_decoder(fine + self.fine_upsampling(middle), time_features))
