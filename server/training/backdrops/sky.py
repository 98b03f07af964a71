"""Environment maps: a sky with clouds, and the key light of a lighting preset."""

from dataclasses import dataclass

import numpy as np

from training.backdrops.meshes import create_points, mix_colours, parse_colour, sample_gradient, sample_noise
from vision.arrays import FloatArray
from vision.presets import Lighting
from vision.raster import smoothstep
from vision.scene.rigs import LIGHT_RIGS, LinearRgb

MAP_HEIGHT = 768


@dataclass(frozen=True)
class Sky:
    # Hex colours keyed by the sine of the elevation.
    gradient: dict[float, str]
    cloud_colour: str
    # Noise level above which clouds form: lower is cloudier.
    cloud_threshold: float
    key_irradiance: LinearRgb


SKIES = {
    Lighting.SOFT: Sky({0: "#f1f0ec", 0.25: "#c6d9ea", 0.6: "#e6e6e6"}, "#f6f4f1", -0.3, (1.35, 1.3, 1.22)),
    Lighting.DAYLIGHT: Sky(
        {0: "#d9e8f2", 0.1: "#a6cbee", 0.3: "#82aedd", 0.6: "#adbdd6"}, "#fbfaf8", 0.25, (3.1, 2.85, 2.4)
    ),
    Lighting.GOLDEN: Sky(
        {0: "#ffd4a0", 0.1: "#f2c3a4", 0.3: "#a9b0c6", 0.7: "#a6a7b0"}, "#ffcfa8", 0.1, (3.7, 2.6, 1.3)
    ),
    Lighting.DRAMATIC: Sky(
        {0: "#c39c84", 0.07: "#777588", 0.3: "#37445e", 0.7: "#434a5a"}, "#3a3d4b", -0.2, (1.7, 1.6, 1.45)
    ),
}


def create_environment_map(lighting: Lighting) -> FloatArray:
    """Return radiance in Mitsuba's latitude-longitude layout."""
    sky, rig = SKIES[lighting], LIGHT_RIGS[lighting]
    azimuth, polar = np.meshgrid(
        np.linspace(0, 2 * np.pi, 2 * MAP_HEIGHT, endpoint=False), np.linspace(0, np.pi, MAP_HEIGHT)
    )
    directions = create_points(np.sin(polar) * np.sin(azimuth), np.cos(polar), -np.sin(polar) * np.cos(azimuth))
    elevation_sine = np.abs(directions[..., 1])

    cloud_noise = sample_noise(directions / (elevation_sine[..., None] + 0.15), (1.5, 0, 1.7))
    cloud_cover = smoothstep(sky.cloud_threshold, sky.cloud_threshold + 1.1, cloud_noise) * smoothstep(
        0, 0.07, elevation_sine
    )
    radiance = mix_colours(
        sample_gradient(sky.gradient, elevation_sine), parse_colour(sky.cloud_colour), 0.85 * cloud_cover
    )

    key_light = np.exp(2 * (directions @ rig.direction - 1) / np.radians(rig.radius_degrees) ** 2)
    key_light /= (key_light * np.sin(polar)).sum() * (np.pi / MAP_HEIGHT) ** 2
    return (radiance + key_light[..., None] * sky.key_irradiance).astype(np.float32)
