"""Reduces typed or pasted sign-in input to one canonical form."""

import re

from email_validator import EmailNotValidError, validate_email

from app.errors import ApiError, ErrorCode
from app.spacing import collapse_spacing, remove_spacing

CODE_LENGTH = 6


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
    return collapse_spacing(display_name or "") or None
