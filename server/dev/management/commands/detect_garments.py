import json
from argparse import ArgumentParser
from pathlib import Path
from typing import Any

import numpy as np
from django.core.management.base import BaseCommand, CommandError

from dev.sample_data.manifests import load_sample_image
from twirl.media.errors import MediaTooLargeError, UnreadableMediaError
from vision.detection.detect import detect_garment

FIELD_NAMES = ("category", "colour", "season", "brand")


class Command(BaseCommand):
    help = "Print one JSON object per photo: file, category, colour, season and brand. An uncertain field is null."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("files", nargs="+", metavar="FILE")
        parser.add_argument("--brand", action="append", default=[], help="a brand to match besides the built-in ones")

    def handle(self, *args: Any, **options: Any) -> None:
        errors = []
        for file in options["files"]:
            try:
                image = load_sample_image(Path(file))
            except (MediaTooLargeError, OSError, UnreadableMediaError, ValueError) as error:
                errors.append(f"{file}: {error}")
                continue
            detection = detect_garment(np.array(image), options["brand"])
            self.stdout.write(json.dumps({"file": file} | {name: getattr(detection, name) for name in FIELD_NAMES}))
        if errors:
            raise CommandError("\n".join(errors))
