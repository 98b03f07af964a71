"""The lights of each preset. The backdrops, the figure and its shadow all use them."""

from dataclasses import dataclass

import numpy as np

from vision.arrays import FloatArray
from vision.presets import Lighting

LinearRgb = tuple[float, float, float]


@dataclass(frozen=True)
class LightRig:
    # The key light's angle to the left of the camera, and above the floor.
    azimuth_degrees: float
    elevation_degrees: float
    # Angular radius of the key light, which sets the width of its penumbra.
    radius_degrees: float
    # The figure's colour is multiplied by ambient + key * cos(angle of incidence).
    ambient: LinearRgb
    key: LinearRgb
    # Share of the floor's light that remains in the cast shadow.
    shadow: LinearRgb

    @property
    def direction(self) -> FloatArray:
        """Unit vector towards the key light, in world coordinates."""
        azimuth, elevation = np.radians([self.azimuth_degrees, self.elevation_degrees])
        return np.array([-np.sin(azimuth) * np.cos(elevation), np.sin(elevation), np.cos(azimuth) * np.cos(elevation)])


LIGHT_RIGS = {
    Lighting.SOFT: LightRig(
        azimuth_degrees=35,
        elevation_degrees=42,
        radius_degrees=14,
        ambient=(0.95, 0.95, 0.95),
        key=(0.09, 0.09, 0.09),
        shadow=(0.62, 0.62, 0.63),
    ),
    Lighting.DAYLIGHT: LightRig(
        azimuth_degrees=48,
        elevation_degrees=46,
        radius_degrees=0.7,
        ambient=(0.78, 0.81, 0.87),
        key=(0.68, 0.63, 0.53),
        shadow=(0.36, 0.4, 0.48),
    ),
    Lighting.GOLDEN: LightRig(
        azimuth_degrees=56,
        elevation_degrees=19,
        radius_degrees=0.8,
        ambient=(0.74, 0.65, 0.57),
        key=(0.95, 0.54, 0.18),
        shadow=(0.42, 0.48, 0.62),
    ),
    Lighting.DRAMATIC: LightRig(
        azimuth_degrees=62,
        elevation_degrees=32,
        radius_degrees=2.5,
        ambient=(0.27, 0.29, 0.34),
        key=(1.38, 1.32, 1.2),
        shadow=(0.25, 0.28, 0.35),
    ),
}
