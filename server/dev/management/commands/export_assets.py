from io import BytesIO
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from PIL import Image

from dev.sample_files import rasterize_svg

ASSETS_DIRECTORY = Path(__file__).resolve().parents[4] / "assets"
# Expo requires PNG for icons and the splash screen. WebP is smaller for the pictures.
PNG_NAMES = {"adaptive-icon", "icon", "logo", "notification-icon", "splash"}
WEBP_QUALITY = 86


class Command(BaseCommand):
    help = "Rasterise each SVG under assets/source to the same relative path under assets."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--assets-directory", type=Path, default=ASSETS_DIRECTORY)

    def handle(self, *args: Any, assets_directory: Path, **options: Any) -> None:
        source_directory = assets_directory / "source"
        for source_path in sorted(source_directory.rglob("*.svg")):
            suffix = ".png" if source_path.stem in PNG_NAMES else ".webp"
            relative_path = source_path.relative_to(source_directory).with_suffix(suffix)
            export_asset(source_path, assets_directory / relative_path)
            self.stdout.write(str(relative_path))


def export_asset(source_path: Path, output_path: Path) -> None:
    output_path.parent.mkdir(parents=True, exist_ok=True)
    Image.open(BytesIO(rasterize_svg(source_path))).save(output_path, optimize=True, quality=WEBP_QUALITY)
