"""Reduces typed or pasted sign-in input to one canonical form."""

import re
import unicodedata

from email_validator import EmailNotValidError, validate_email

from app.errors import ApiError, ErrorCode

CODE_LENGTH = 6


def remove_spacing(text: str) -> str:
    """Fold full-width characters, and drop whitespace and invisible format characters."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKC", text)
        if not character.isspace() and unicodedata.category(character) != "Cf"
    )


def normalize_email(email: str) -> str:
    try:
        address = validate_email(
            remove_spacing(email).lower(), check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError as error:
        raise ApiError(ErrorCode.INVALID_EMAIL, f"email is invalid: {error}") from error
    # Mail software decodes an RFC 2047 encoded word, which would change the recipient.
    if "=?" in address.local_part:
        raise ApiError(ErrorCode.INVALID_EMAIL, 'email must not contain "=?"')
    return f"{address.local_part}@{address.ascii_domain}"


def normalize_code(code: str) -> str:
    digits = remove_spacing(code).replace("-", "")
    if not re.fullmatch(f"[0-9]{{{CODE_LENGTH}}}", digits):
        raise ApiError(ErrorCode.INVALID_CODE, f"code must have {CODE_LENGTH} digits")
    return digits


def normalize_display_name(display_name: str | None) -> str | None:
    """Collapse whitespace and control characters. PostgreSQL cannot store NUL in text."""
    return re.sub(r"[\s\x00-\x1f\x7f]+", " ", display_name or "").strip() or None
