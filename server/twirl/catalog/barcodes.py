from stdnum import ean

GTIN_LENGTH = 14


def normalize_barcode(code: str) -> str | None:
    """Return an EAN-8, UPC-A, EAN-13 or GTIN-14 `code` as 14 digits, or None if it is invalid."""
    digits = ean.compact(code).zfill(GTIN_LENGTH)
    return digits if digits.strip("0") and ean.is_valid(digits) else None
