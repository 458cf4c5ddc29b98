"""Normalizes whitespace and invisible characters in typed, pasted or imported text."""

import re
import unicodedata


def remove_spacing(text: str) -> str:
    """Fold full-width characters, and drop whitespace and invisible format characters."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKC", text)
        if not character.isspace() and unicodedata.category(character) != "Cf"
    )


def collapse_spacing(text: str) -> str:
    """Collapse whitespace and control characters. PostgreSQL cannot store NUL in text."""
    return re.sub(r"[\s\x00-\x1f\x7f-\x9f]+", " ", text).strip()
