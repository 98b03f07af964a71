"""Render every backdrop under every lighting: python -m training.backdrops.render --help"""

import argparse
from collections.abc import Sequence
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import cv2
import mitsuba
import numpy as np
import pyoidn
from PIL import Image

from training.backdrops.exteriors import build_beach, build_terrace
from training.backdrops.interiors import build_gallery, build_loft, build_studio
from training.backdrops.meshes import MATTE, Mesh, write_ply
from training.backdrops.sky import create_environment_map
from vision.arrays import FloatArray, RgbImage
from vision.layer import CANVAS, CANVAS_HEIGHT, CANVAS_WIDTH
from vision.presets import Background, Lighting
from vision.raster import blur_image, smoothstep
from vision.scene.camera import CAMERA_DISTANCE_METRES, CAMERA_HEIGHT_METRES, FOCAL_LENGTH_PIXELS, HORIZON_Y
from vision.scene.compose import get_backdrop_path
from vision.scene.srgb import encode_srgb

SCENE_BUILDERS = {
    Background.STUDIO: build_studio,
    Background.GALLERY: build_gallery,
    Background.LOFT: build_loft,
    Background.TERRACE: build_terrace,
    Background.BEACH: build_beach,
}
APERTURE_RADIUS_METRES = 0.02
# Walls block part of the sky.
EXPOSURE_GAINS = {Background.GALLERY: 1.22, Background.LOFT: 1.3}
BLOOM_SIGMA_PIXELS = 24
BLOOM_STRENGTH = 0.06
# Linear values above this level are compressed towards 1.
HIGHLIGHT_KNEE = 0.6
VIGNETTE_RADII_PIXELS = (430, 680)
VIGNETTE_STRENGTHS = {Lighting.SOFT: 0.16, Lighting.DAYLIGHT: 0.14, Lighting.GOLDEN: 0.28, Lighting.DRAMATIC: 0.8}
DEFOCUSED_ROW_RAMP = (860, 640)
DEFOCUS_SIGMA_PIXELS = 1.6
JPEG_QUALITY = 93
# The albedo and normal passes let the denoiser tell texture from noise.
INTEGRATOR = {"type": "aov", "aovs": "albedo:albedo,normal:sh_normal", "radiance": {"type": "path", "max_depth": 4}}


def describe_sensor(scale: float) -> dict[str, Any]:
    """A level camera keeps verticals parallel, and cropping the top of its film raises the horizon to HORIZON_Y."""
    width, height = round(CANVAS_WIDTH * scale), round(CANVAS_HEIGHT * scale)
    film_height = round(2 * (CANVAS_HEIGHT - HORIZON_Y) * scale)
    return {
        "type": "thinlens",
        "fov": float(np.degrees(2 * np.arctan(CANVAS_WIDTH / 2 / FOCAL_LENGTH_PIXELS))),
        "aperture_radius": APERTURE_RADIUS_METRES,
        "focus_distance": CAMERA_DISTANCE_METRES,
        "to_world": mitsuba.ScalarTransform4f().look_at(
            origin=[0, CAMERA_HEIGHT_METRES, CAMERA_DISTANCE_METRES], target=[0, CAMERA_HEIGHT_METRES, 0], up=[0, 1, 0]
        ),
        "sampler": {"type": "multijitter"},
        "film": {
            "type": "hdrfilm",
            "width": width,
            "height": film_height,
            "crop_offset_y": film_height - height,
            "crop_width": width,
            "crop_height": height,
            # The denoiser needs noise that is independent between pixels.
            "filter": {"type": "box"},
        },
    }


def describe_shapes(meshes: Sequence[Mesh], mesh_directory: Path) -> dict[str, Any]:
    """Write one PLY file per roughness to `mesh_directory`."""
    albedo = {"type": "mesh_attribute", "name": "vertex_color"}
    shapes = {}
    for index, roughness in enumerate(sorted({mesh.roughness for mesh in meshes})):
        path = mesh_directory / f"shape_{index}.ply"
        write_ply([mesh for mesh in meshes if mesh.roughness == roughness], path)
        matte = {"type": "diffuse", "reflectance": albedo}
        glossy = {"type": "principled", "base_color": albedo, "roughness": roughness**0.5}
        material = {"type": "twosided", "material": matte if roughness == MATTE else glossy}
        shapes[path.stem] = {"type": "ply", "filename": str(path), "bsdf": material}
    return shapes


def develop_image(passes: FloatArray, background: Background, lighting: Lighting) -> RgbImage:
    """Denoise, enlarge to the canvas, and add a lens's bloom and vignette and a film's highlight roll-off."""
    denoised = pyoidn.denoise(
        passes[..., :3], albedo=passes[..., -6:-3], normal=passes[..., -3:], hdr=True, quality="balanced"
    )
    image = cv2.resize(denoised, (CANVAS_WIDTH, CANVAS_HEIGHT), interpolation=cv2.INTER_CUBIC)
    bloomed = image + BLOOM_STRENGTH * (blur_image(image, BLOOM_SIGMA_PIXELS) - image)
    offsets = (CANVAS.create_grid() - (CANVAS_WIDTH / 2, CANVAS_HEIGHT / 2)) / VIGNETTE_RADII_PIXELS
    falloff = 1 - np.exp(-(offsets**2).sum(axis=-1, keepdims=True))
    exposed = bloomed * EXPOSURE_GAINS.get(background, 1) * (1 - VIGNETTE_STRENGTHS[lighting] * falloff)
    highlights = np.maximum(exposed - HIGHLIGHT_KNEE, 0)
    return encode_srgb(exposed - highlights + (1 - HIGHLIGHT_KNEE) * np.tanh(highlights / (1 - HIGHLIGHT_KNEE)))


def soften_distance(image: RgbImage) -> RgbImage:
    """Blur away the sampling noise of the lens, which the denoiser keeps along defocused edges."""
    weights = smoothstep(*DEFOCUSED_ROW_RAMP, np.arange(CANVAS_HEIGHT))[:, None, None]
    return (image + weights * (blur_image(image, DEFOCUS_SIGMA_PIXELS) - image)).round().astype(np.uint8)


def main() -> None:
    parser = argparse.ArgumentParser(description="Write the images of vision/scene/backdrops.")
    parser.add_argument("--backgrounds", type=Background, nargs="+", default=list(Background))
    parser.add_argument("--lightings", type=Lighting, nargs="+", default=list(Lighting))
    parser.add_argument("--scale", type=float, default=0.625, help="render resolution relative to the canvas")
    parser.add_argument("--samples", type=int, default=9, help="samples per pixel")
    arguments = parser.parse_args()

    mitsuba.set_variant("scalar_rgb")
    settings = {"type": "scene", "integrator": INTEGRATOR, "sensor": describe_sensor(arguments.scale)}
    skies = {
        lighting: {"type": "envmap", "bitmap": mitsuba.Bitmap(create_environment_map(lighting))}
        for lighting in arguments.lightings
    }
    for background in arguments.backgrounds:
        with TemporaryDirectory() as mesh_directory:
            shapes = describe_shapes(SCENE_BUILDERS[background](np.random.default_rng(0)), Path(mesh_directory))
            for lighting, sky in skies.items():
                scene = mitsuba.load_dict(settings | shapes | {"sky": sky})
                image = develop_image(np.array(mitsuba.render(scene, spp=arguments.samples)), background, lighting)
                Image.fromarray(soften_distance(image)).save(
                    get_backdrop_path(background, lighting), quality=JPEG_QUALITY, subsampling=0, optimize=True
                )


if __name__ == "__main__":
    main()
