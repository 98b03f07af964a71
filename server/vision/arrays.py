"""Array types shared by the vision modules."""

from typing import TypeAlias

import numpy as np
from numpy.typing import NDArray

# (height, width, 3), sRGB.
RgbImage: TypeAlias = NDArray[np.uint8]
# (height, width, 4), sRGB with straight alpha.
RgbaImage: TypeAlias = NDArray[np.uint8]
# (height, width), coverage in 0..1.
Mask: TypeAlias = NDArray[np.float32]
# (..., 2), x and y in pixels.
Points: TypeAlias = NDArray[np.floating]
FloatArray: TypeAlias = NDArray[np.floating]
