"""Brand recognition: text on a label or logo, matched to known brand names."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from difflib import SequenceMatcher
from functools import cache
from pathlib import Path

BRAND_LIST_PATH = Path(__file__).parent / "brands.txt"
MAX_BRAND_WORD_COUNT = 4
MIN_BRAND_LENGTH = 3
# Accepts one misread character in a name of seven or more, and one missing character in a name of six.
MIN_SIMILARITY = 0.85
MIN_INEXACT_BRAND_LENGTH = 6


@cache
def load_well_known_brands() -> list[str]:
    return BRAND_LIST_PATH.read_text(encoding="utf-8").splitlines()


def normalize_name(text: str) -> str:
    """Remove case, accents, spaces and punctuation other than the ampersand."""
    return re.sub(r"[^\w&]", "", unicodedata.normalize("NFKD", text).casefold())


def list_phrases(lines: Iterable[str]) -> set[str]:
    """Return every run of consecutive words, normalised. A logo often spans two lines."""
    words = " ".join(lines).split()
    return {
        normalize_name("".join(words[start : start + word_count]))
        for start in range(len(words))
        for word_count in range(1, MAX_BRAND_WORD_COUNT + 1)
    }


def compute_similarity(name: str, phrase: str) -> float:
    if name == phrase:
        return 1
    if len(name) < MIN_INEXACT_BRAND_LENGTH or abs(len(name) - len(phrase)) > 1:
        return 0
    return SequenceMatcher(None, name, phrase).ratio()


def match_brand(lines: Iterable[str], known_brands: Sequence[str]) -> str | None:
    """Return the known or well-known brand that `lines` spell most closely, the longest among equals."""
    phrases = list_phrases(lines)
    scores = {}
    for brand in [*known_brands, *load_well_known_brands()]:
        name = normalize_name(brand)
        similarity = max((compute_similarity(name, phrase) for phrase in phrases), default=0)
        if len(name) >= MIN_BRAND_LENGTH and similarity >= MIN_SIMILARITY:
            scores[brand] = (similarity, len(name))
    return max(scores, key=lambda brand: scores[brand], default=None)
