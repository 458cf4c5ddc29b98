import re

from app.spacing import remove_spacing

SEPARATOR_PATTERN = re.compile(r"[-.:\u2010-\u2015\u2212]")
ISBN_PATTERN = re.compile(r"(?:ISBN(?:10|13)?)?([0-9]{9}[0-9X]|97[89][0-9]{10})")


class InvalidIsbnError(ValueError):
    """The message is sent to the client."""


def compute_isbn10_check_digit(digits: str) -> str:
    checksum = sum(weight * int(digit) for weight, digit in enumerate(digits, start=1))
    return "0123456789X"[checksum % 11]


def compute_isbn13_check_digit(digits: str) -> str:
    checksum = sum(map(int, digits[::2])) + 3 * sum(map(int, digits[1::2]))
    return str(-checksum % 10)


def parse_isbn(text: str) -> str:
    """Return the 13 digits of an ISBN-10 or ISBN-13, as printed, typed or pasted."""
    match = ISBN_PATTERN.fullmatch(SEPARATOR_PATTERN.sub("", remove_spacing(text)).upper())
    if match is None:
        raise InvalidIsbnError("isbn must have 10 digits, or 13 that start with 978 or 979")
    isbn = match[1]
    digits, check_digit = isbn[:-1], isbn[-1]
    if len(isbn) == 13 and check_digit == compute_isbn13_check_digit(digits):
        return isbn
    if len(isbn) == 10 and check_digit == compute_isbn10_check_digit(digits):
        return f"978{digits}" + compute_isbn13_check_digit(f"978{digits}")
    raise InvalidIsbnError(
        f"isbn has a wrong check digit: {check_digit} does not match the other digits"
    )
