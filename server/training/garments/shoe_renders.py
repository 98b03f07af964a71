"""Render shoes for the mask decoder's training: python -m training.garments.shoe_renders --help"""

import argparse
from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from training.shoes.materials import paint_solid
from training.shoes.scans import load_scans
from training.shoes.scenes import render_scene
from training.shoes.solids import create_solid
from vision.garment.shoe_network import ShoeStyle

RENDER_COUNT = 1600
# The scans include few heels, sandals and tall boots.
SOLID_STYLES = 17 * (ShoeStyle.OPEN, ShoeStyle.SANDAL, ShoeStyle.BOOT)


def main() -> None:
    parser = argparse.ArgumentParser(description="Write transparent PNGs of single shoes and pairs.")
    parser.add_argument("model_directory", type=Path, help="the models of Google Scanned Objects")
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()

    rng = np.random.default_rng(0)
    clouds = [cloud for cloud in load_scans(arguments.model_directory) if cloud.style != ShoeStyle.UNUSABLE]
    clouds += [paint_solid(create_solid(style, rng), rng) for style in SOLID_STYLES]
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    for index in range(RENDER_COUNT):
        pixels = render_scene(clouds[index % len(clouds)], rng).pixels
        pixels[..., :3] /= np.maximum(pixels[..., 3:], 1e-3)
        Image.fromarray(cv2.convertScaleAbs(pixels, alpha=255)).save(arguments.output_directory / f"shoe_{index}.png")


if __name__ == "__main__":
    main()
