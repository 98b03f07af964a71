import unicodedata


def normalize_text(text: str) -> str:
    """Make values that look the same compare equal, or a pasted size would become a second variant."""
    return unicodedata.normalize("NFC", text).replace("\N{NO-BREAK SPACE}", " ")
