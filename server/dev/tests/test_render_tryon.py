import pytest
from django.core.management import CommandError, call_command
from PIL import Image

from dev.sample_files import SAMPLES_DIRECTORY

AVATAR_ARGUMENT = f"--avatar={SAMPLES_DIRECTORY}/people/figure_1.svg"
GARMENT_ARGUMENT = f"--garment=top={SAMPLES_DIRECTORY}/products/tshirt_white.svg"


def test_command_writes_the_result(tmp_path):
    call_command("render_tryon", AVATAR_ARGUMENT, GARMENT_ARGUMENT, "--pose=relaxed", f"--output={tmp_path}/result.jpg")

    assert Image.open(tmp_path / "result.jpg").size == (768, 1024)


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["--avatar=missing.jpg", GARMENT_ARGUMENT], "missing.jpg"),
        ([f"--avatar={SAMPLES_DIRECTORY}/people/manifest.csv", GARMENT_ARGUMENT], "couldn't read this photo"),
        ([AVATAR_ARGUMENT, "--garment=bag=tote.jpg"], "CATEGORY=FILE"),
        ([AVATAR_ARGUMENT, *[GARMENT_ARGUMENT] * 5], "MAX_GARMENT_COUNT"),
        ([AVATAR_ARGUMENT, GARMENT_ARGUMENT, "--seed=-1"], "non-negative"),
    ],
)
def test_bad_argument_is_named_in_the_error(tmp_path, arguments, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        call_command("render_tryon", *arguments, f"--output={tmp_path}/result.jpg")
