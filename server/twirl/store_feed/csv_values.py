"""Conversion of CSV cells, as European and English spreadsheets write them, to the JSON feed's values."""

import re

# Groups of three digits with one kind of separator, then up to two decimals after another. "1.234" is ambiguous.
NUMBER_PATTERN = re.compile(
    r"(?P<units>\d{1,9}|\d{1,3}(?P<group>[.,])\d{3}(?:(?P=group)\d{3})?(?!(?P=group)|$))(?:[.,](?P<decimals>\d{1,2}))?"
)


def parse_hundredths(text: str) -> int:
    match = NUMBER_PATTERN.fullmatch(re.sub(r"[\s']", "", text))
    if match is None:
        raise ValueError(f'"{text}" is not an unambiguous number. Write it as in 1249, 1249.50 or 1249,50.')
    return int(re.sub(r"\D", "", match["units"])) * 100 + int((match["decimals"] or "").ljust(2, "0"))


def parse_price(text: str) -> int:
    """Return a price in euros as cents."""
    return parse_hundredths(re.sub("€|EUR", "", text, flags=re.IGNORECASE).strip())


def parse_stock(text: str) -> int:
    units, remainder = divmod(parse_hundredths(text), 100)
    if remainder:
        raise ValueError(f'"{text}" is not a whole number.')
    return units


def parse_choice(text: str) -> str:
    return re.sub(r"[\s-]+", "_", text.lower())


def parse_urls(text: str) -> list[str]:
    return text.replace("|", " ").split()
