from argparse import ArgumentParser, ArgumentTypeError
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from PIL import Image

from dev.tryon_inputs import analyze_avatar_file, analyze_garment_file
from twirl.media.errors import MediaTooLargeError, UnreadableMediaError
from vision.errors import RenderCheckError, UnusablePhotoError
from vision.labels import TRYON_CATEGORIES, Category
from vision.presets import Background, Lighting, Pose, RenderOptions
from vision.render.outfit import MAX_GARMENT_COUNT
from vision.render.pipeline import render_tryon

OUTPUT_QUALITY = 95


def parse_garment(value: str) -> tuple[Category, Path]:
    category, _, path = value.partition("=")
    if category not in TRYON_CATEGORIES or not path:
        raise ArgumentTypeError(f"{value!r} is not CATEGORY=FILE with a CATEGORY of {', '.join(TRYON_CATEGORIES)}")
    return Category(category), Path(path)


def parse_seed(value: str) -> int:
    if not value.isdecimal():
        raise ArgumentTypeError(f"{value!r} is not a non-negative integer")
    return int(value)


@contextmanager
def report_file_errors(path: Path) -> Iterator[None]:
    try:
        yield
    except UnusablePhotoError as error:
        raise CommandError(f"{path}: {error.reason}: {error}") from error
    except (MediaTooLargeError, OSError, UnreadableMediaError, ValueError) as error:
        raise CommandError(f"{path}: {error}") from error


class Command(BaseCommand):
    help = "Render garments on a person, from image files to an image file."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        defaults = RenderOptions()
        parser.add_argument("--avatar", required=True, type=Path, metavar="FILE")
        parser.add_argument("--garment", required=True, type=parse_garment, action="append", metavar="CATEGORY=FILE")
        parser.add_argument("--pose", type=Pose, choices=Pose, default=defaults.pose)
        parser.add_argument("--background", type=Background, choices=Background, default=defaults.background)
        parser.add_argument("--lighting", type=Lighting, choices=Lighting, default=defaults.lighting)
        parser.add_argument("--seed", type=parse_seed, default=defaults.seed)
        parser.add_argument("--output", required=True, type=Path, metavar="FILE")

    def handle(self, *args: Any, **options: Any) -> None:
        if len(options["garment"]) > MAX_GARMENT_COUNT:
            raise CommandError(f"{len(options['garment'])} garments exceed MAX_GARMENT_COUNT={MAX_GARMENT_COUNT}")
        with report_file_errors(options["avatar"]):
            avatar = analyze_avatar_file(options["avatar"])
        garments = []
        for category, path in options["garment"]:
            with report_file_errors(path):
                garments.append(analyze_garment_file(path, category))
        render_options = RenderOptions(options["pose"], options["background"], options["lighting"], options["seed"])
        try:
            pixels = render_tryon(avatar, garments, render_options)
        except RenderCheckError as error:
            raise CommandError(str(error)) from error
        with report_file_errors(options["output"]):
            Image.fromarray(pixels).save(options["output"], quality=OUTPUT_QUALITY)
        self.stdout.write(f"Wrote {options['output']}")
