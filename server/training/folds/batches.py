"""Random crops of the training examples, with the inputs that tell the network where each lies in its panel."""

from collections.abc import Sequence
from typing import NamedTuple

import cv2
import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor

from training.folds.examples import Example
from vision.arrays import FloatArray
from vision.folds.panels import NO_STYLE, PANEL_ROW_COUNT, STYLE_STRIDE
from vision.layer import Box
from vision.raster import sample_image

# In rows of the style embedding.
CROP_ROW_COUNT = 8
UNSTYLED_ROW_COUNT_RANGE = (2, 4)
# The share of crops in which a band of rows has no style, which teaches the model to join two styles.
UNSTYLED_BAND_SHARE = 0.3
# Deviation of a smooth random displacement along x and y, in cells. It leaves the folds' exact course to the noise.
JITTER_CELLS = (0.6, 1.0)
JITTER_GRID_SHAPE = (2, 2)


class Batch(NamedTuple):
    shading: Tensor
    panels: Tensor
    rows: Tensor
    styles: Tensor


class BatchSampler:
    """`examples` are ordered by panel, and have the same width."""

    def __init__(self, examples: Sequence[Example], batch_size: int, rng: Generator) -> None:
        self.examples = examples
        self.batch_size = batch_size
        self.rng = rng
        panels = [example.panel for example in examples]
        self.styles = [(index - panels.index(panel) + 0.5) / panels.count(panel) for index, panel in enumerate(panels)]

    def sample_batch(self) -> Batch:
        crops = [self._sample_crop(index) for index in self.rng.choice(len(self.examples), self.batch_size, False)]
        return Batch(*(torch.from_numpy(np.stack(arrays)) for arrays in zip(*crops, strict=True)))

    def _sample_crop(self, index: int) -> tuple[np.ndarray, ...]:
        example = self.examples[index]
        last_start = PANEL_ROW_COUNT // STYLE_STRIDE - CROP_ROW_COUNT
        # Clipping gives the panel's first and last rows their share of the crops.
        start = int(np.clip(self.rng.integers(-3, last_start + 4), 0, last_start))
        styles = np.full(CROP_ROW_COUNT, self.styles[index], np.float32)
        if self.rng.random() < UNSTYLED_BAND_SHARE:
            band_start = self.rng.integers(CROP_ROW_COUNT)
            styles[band_start : band_start + self.rng.integers(*UNSTYLED_ROW_COUNT_RANGE)] = NO_STYLE
        box = Box(0, STYLE_STRIDE * start, example.shading.shape[1], STYLE_STRIDE * (start + CROP_ROW_COUNT))
        shading = sample_image(example.shading, box.create_grid() + self._sample_jitter(box), cv2.BORDER_REFLECT)
        return shading[None], np.full(CROP_ROW_COUNT, example.panel), start + np.arange(CROP_ROW_COUNT), styles

    def _sample_jitter(self, box: Box) -> FloatArray:
        offsets = self.rng.normal(0, JITTER_CELLS, (*JITTER_GRID_SHAPE, 2))
        return np.asarray(cv2.resize(offsets, box.shape[::-1], interpolation=cv2.INTER_CUBIC), np.float32)
