import re

from stdnum import ean

GTIN_LENGTH = 14
UPC_E_PATTERN = re.compile(r"[01][0-9]{7}")


def parse_barcode(code: str) -> list[str]:
    """Return each valid reading of an EAN, UPC or GTIN-14 `code`, as 14 digits.

    Eight digits can be valid both as an EAN-8, which comes first, and as a UPC-E.
    """
    digits = ean.compact(code)
    readings = [digits, _expand_upc_e(digits)] if UPC_E_PATTERN.fullmatch(digits) else [digits]
    gtins = [reading.zfill(GTIN_LENGTH) for reading in readings]
    return [gtin for gtin in gtins if gtin.strip("0") and ean.is_valid(gtin)]


def _expand_upc_e(digits: str) -> str:
    """Return the UPC-A. The digit before the check digit says where zeros were removed."""
    prefix, mode, check_digit = digits[:6], digits[6], digits[7]
    if mode in "012":
        return f"{prefix[:3]}{mode}0000{prefix[3:]}{check_digit}"
    if mode == "3":
        return f"{prefix[:4]}00000{prefix[4:]}{check_digit}"
    if mode == "4":
        return f"{prefix[:5]}00000{prefix[5:]}{check_digit}"
    return f"{prefix}0000{mode}{check_digit}"
