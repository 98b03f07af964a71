"""Reading of a CSV file as a spreadsheet saves it: any common delimiter, title rows and empty rows."""

import csv
import io
import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice, zip_longest

from rest_framework.exceptions import ValidationError

from twirl.store_feed.errors import MAX_ROW_COUNT, FeedTooLargeError
from twirl.store_feed.text import normalize_text

DELIMITERS = ",;\t"
KEY_COLUMN = "sku"
MAX_HEADER_ROW_NUMBER = 20


@dataclass(frozen=True)
class Row:
    # As a spreadsheet numbers it, from 1.
    number: int
    # The non-empty cells, by normalised column name.
    cells: dict[str, str]


def read_rows(content: bytes) -> list[Row]:
    try:
        text = normalize_text(content.decode("utf-8-sig"))
        rows = list(islice(_iterate_rows(text, *_find_header(text)), MAX_ROW_COUNT + 1))
    except UnicodeDecodeError as error:
        line_number = content.count(b"\n", 0, error.start) + 1
        raise ValidationError(f'Row {line_number} is not UTF-8 text. Save the file as "CSV UTF-8".') from error
    except csv.Error as error:
        raise ValidationError(f"The file is not valid CSV ({error}). Check its quotation marks.") from error
    if len(rows) > MAX_ROW_COUNT:
        raise FeedTooLargeError
    if not rows:
        raise ValidationError("The file has no rows below its header.")
    return rows


def _normalize_column_name(name: str) -> str:
    """Return "Image URLs", "imageUrls" and "IMAGE_URLS" as "image_urls"."""
    return re.sub(r"[\s_-]+|(?<=[a-z])(?=[A-Z])", "_", name.strip()).lower()


def _find_header(text: str) -> tuple[str, int]:
    """Return the delimiter, and the index of the first row that has a KEY_COLUMN cell."""
    for delimiter in DELIMITERS:
        records = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
        for index, record in enumerate(islice(records, MAX_HEADER_ROW_NUMBER)):
            if KEY_COLUMN in map(_normalize_column_name, record):
                return delimiter, index
    raise ValidationError(
        f'No header with the column "{KEY_COLUMN}" is in the first {MAX_HEADER_ROW_NUMBER} rows. '
        "Separate the columns with commas, semicolons or tabs."
    )


def _iterate_rows(text: str, delimiter: str, header_index: int) -> Iterator[Row]:
    records = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True)
    columns = [_normalize_column_name(name) for name in next(islice(records, header_index, None))]
    if duplicates := [name for name, count in Counter(columns).items() if name and count > 1]:
        raise ValidationError(f"Row {header_index + 1}, column {duplicates[0]}: The column occurs more than once.")

    for number, record in enumerate(records, start=header_index + 2):
        cells = {name: cell.strip() for name, cell in zip_longest(columns, record, fillvalue="") if cell.strip()}
        if "" in cells:
            raise ValidationError(f'Row {number} has a value under no column. Quote values that contain "{delimiter}".')
        if cells:
            yield Row(number, cells)
