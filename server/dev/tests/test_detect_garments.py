import json

import pytest
from django.core.management import CommandError, call_command
from PIL import Image

from dev.sample_files import SAMPLES_DIRECTORY

JEANS_PATH = str(SAMPLES_DIRECTORY / "products/jeans_blue.svg")


def test_command_prints_one_json_object_per_file(tmp_path, capsys):
    blank_path = str(tmp_path / "blank.png")
    Image.new("RGB", (64, 64), "white").save(blank_path)

    call_command("detect_garments", JEANS_PATH, blank_path)

    assert [json.loads(line) for line in capsys.readouterr().out.splitlines()] == [
        {"file": JEANS_PATH, "category": "bottom", "colour": "blue", "season": "all", "brand": None},
        {"file": blank_path, "category": None, "colour": None, "season": None, "brand": None},
    ]


def test_unreadable_file_is_reported_after_remaining_files(tmp_path, capsys):
    with pytest.raises(CommandError, match=r"missing\.jpg"):
        call_command("detect_garments", str(tmp_path / "missing.jpg"), JEANS_PATH)

    assert json.loads(capsys.readouterr().out)["file"] == JEANS_PATH
