"""Import of a CSV feed: its rows are grouped into the JSON feed's shape, and errors are mapped back to cells."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any

from rest_framework.exceptions import ValidationError

from twirl.catalog.models import Store
from twirl.core.errors import flatten_messages
from twirl.store_feed.csv_table import KEY_COLUMN, Row, read_rows
from twirl.store_feed.csv_values import parse_choice, parse_price, parse_stock, parse_urls
from twirl.store_feed.importing import ImportSummary, import_feed
from vision.garment.attributes import OVERRIDE_CHOICES

MAX_REPORTED_ERROR_COUNT = 100
VARIANT_COLUMNS = ["size", "stock"]
PARSER_BY_COLUMN: dict[str, Callable[[str], Any]] = {
    **dict.fromkeys(["sku", "title", "description", "brand", "barcode", "size", "is_active", "drop_starts_at"], str),
    **dict.fromkeys(["category", "gender", "season", "colour", *OVERRIDE_CHOICES], parse_choice),
    "price": parse_price,
    "stock": parse_stock,
    "image_urls": parse_urls,
}
COLUMN_BY_FIELD = {"price_minor": "price", "variants": "size"}


@dataclass(frozen=True, order=True)
class CellError:
    row_number: int
    column: str
    message: str


@dataclass
class CsvProduct:
    """The rows of one SKU. A product value can stand in any of them."""

    values: dict[str, Any] = field(default_factory=dict)
    row_number_by_column: dict[str, int] = field(default_factory=dict)
    row_number_by_size: dict[str, int] = field(default_factory=dict)
    variant_by_row_number: dict[int, dict[str, Any]] = field(default_factory=dict)

    def add_value(self, row_number: int, column: str, value: Any) -> None:
        first_row_number = self.row_number_by_column.setdefault(column, row_number)
        if column == "size" and self.row_number_by_size.setdefault(value, row_number) != row_number:
            raise ValueError(f"Row {self.row_number_by_size[value]} has the same sku and size.")
        if column in VARIANT_COLUMNS:
            self.variant_by_row_number.setdefault(row_number, {})[column] = value
        elif self.values.setdefault(column, value) != value:
            raise ValueError(f"Row {first_row_number} has the same sku and a different value.")

    def build_entry(self) -> dict[str, Any]:
        entry = self.values | {"variants": list(self.variant_by_row_number.values())}
        if "price" in entry:
            entry["price_minor"] = entry.pop("price")
        if overrides := {name: entry.pop(name) for name in OVERRIDE_CHOICES if name in entry}:
            entry["tryon_overrides"] = overrides
        return entry

    def locate_error(self, path: list[str], message: str) -> CellError:
        """Return the cell of the field at `path` in `build_entry`'s result."""
        match path:
            case ["variants", index, column]:
                return CellError(list(self.variant_by_row_number)[int(index)], column, message)
        column = COLUMN_BY_FIELD.get(path[0], path[0])
        row_number = self.row_number_by_column.get(column, min(self.row_number_by_column.values()))
        return CellError(row_number, column, message)


def import_csv_feed(*, store: Store, content: bytes) -> ImportSummary:
    products = _group_rows(read_rows(content))
    try:
        return import_feed(store=store, feed={"products": [product.build_entry() for product in products]})
    except ValidationError as error:
        cell_errors = []
        for dotted_path, message in flatten_messages(error.detail):
            _, index, *path = dotted_path.split(".")
            cell_errors.append(products[int(index)].locate_error(path, message))
        raise _build_validation_error(cell_errors) from error


def _group_rows(rows: list[Row]) -> list[CsvProduct]:
    products: dict[str | int, CsvProduct] = defaultdict(CsvProduct)
    cell_errors = []
    for row in rows:
        # A row without a SKU forms its own product, which validation then reports.
        product = products[row.cells.get(KEY_COLUMN, row.number)]
        for column, text in row.cells.items():
            try:
                product.add_value(row.number, column, _parse_cell(column, text))
            except ValueError as error:
                cell_errors.append(CellError(row.number, column, str(error)))
    if cell_errors:
        raise _build_validation_error(cell_errors)
    return list(products.values())


def _parse_cell(column: str, text: str) -> Any:
    if column not in PARSER_BY_COLUMN:
        raise ValueError(f"The column is unknown. The columns are {', '.join(PARSER_BY_COLUMN)}.")
    return PARSER_BY_COLUMN[column](text)


def _build_validation_error(cell_errors: list[CellError]) -> ValidationError:
    return ValidationError(
        {
            f"{error.row_number}.{error.column}": f"Row {error.row_number}, column {error.column}: {error.message}"
            for error in sorted(cell_errors)[:MAX_REPORTED_ERROR_COUNT]
        }
    )
