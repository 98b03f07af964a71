"""Reading of a sample directory: people/, products/ and looks/, each with a manifest.csv."""

import csv
import io
from pathlib import Path

from PIL import Image

from dev.sample_files import read_sample_bytes
from twirl.media.images import decode_image

ManifestRow = dict[str, str]


def read_manifest(path: Path) -> list[ManifestRow]:
    with path.open(encoding="utf-8-sig", newline="") as file:
        return list(csv.DictReader(file))


def load_sample_image(path: Path) -> Image.Image:
    return decode_image(io.BytesIO(read_sample_bytes(path)))
