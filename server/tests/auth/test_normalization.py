import pytest

from app.auth.normalization import normalize_code, normalize_display_name, normalize_email
from app.errors import ApiError


@pytest.mark.parametrize(
    "email",
    [
        "Reader@Example.COM",
        "  reader@example.com\n",
        "reader @example. com",
        "\u202areader@example.com\u202c\u00a0",
        "reader\uff20example.com",
    ],
)
def test_typed_variants_of_an_address_are_equal(email):
    assert normalize_email(email) == "reader@example.com"


def test_keeps_dots_tags_and_apostrophes_in_an_address():
    assert normalize_email("o'neil.r+books@example.com") == "o'neil.r+books@example.com"


def test_encodes_an_international_domain_in_ascii():
    assert normalize_email("reader@Bücher.example.com") == "reader@xn--bcher-kva.example.com"


@pytest.mark.parametrize(
    "email",
    [
        "",
        "reader",
        "reader@example",
        "a@example.com,b@example.com",
        "Reader <reader@example.com>",
        "reader@example.com\r\nBcc: other@example.com",
        "reader\x00@example.com",
        "=?utf-8?q?other?=@example.com",
        "r" * 250 + "@example.com",
    ],
)
def test_rejects_anything_but_one_plain_address(email):
    with pytest.raises(ApiError, check=lambda error: error.code == "invalid_email"):
        normalize_email(email)


@pytest.mark.parametrize(
    "code", [" 012 345\n", "012-345", "012\u200b345", "\uff10\uff11\uff12\uff13\uff14\uff15"]
)
def test_pasted_variants_of_a_code_are_equal(code):
    assert normalize_code(code) == "012345"


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12345a"])
def test_rejects_a_code_that_is_not_six_digits(code):
    with pytest.raises(ApiError, check=lambda error: error.code == "invalid_code"):
        normalize_code(code)


@pytest.mark.parametrize(
    ("display_name", "expected"),
    [(" Test \n Reader ", "Test Reader"), ("Reader\x00", "Reader"), (" ", None), (None, None)],
)
def test_collapses_spacing_in_a_display_name(display_name, expected):
    assert normalize_display_name(display_name) == expected
