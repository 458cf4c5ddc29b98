import pytest

from app.catalog.isbn import InvalidIsbnError, parse_isbn


@pytest.mark.parametrize(
    "text",
    [
        "9780141439518",
        "0141439513",
        "978-0-14-143951-8",
        " 9 780141 439518\n",
        "ISBN 0-14-143951-3",
        "isbn-13: 978-0141439518",
        "ISBN-10 \u200f : \u200e 0141439513",
        "978\u20130\u201114\u2013143951\u20138",
        "978.0.14.143951.8",
        "\uff19\uff17\uff180141439518",
    ],
)
def test_accepts_an_isbn_as_typed_or_pasted(text):
    assert parse_isbn(text) == "9780141439518"


@pytest.mark.parametrize("text", ["080442957X", "0-8044-2957-x"])
def test_accepts_x_as_a_check_digit(text):
    assert parse_isbn(text) == "9780804429573"


def test_accepts_the_979_prefix():
    assert parse_isbn("979-10-90636-07-1") == "9791090636071"


def test_does_not_read_leading_digits_as_the_isbn_13_label():
    assert parse_isbn("ISBN 1338099132") == "9781338099133"


@pytest.mark.parametrize("text", ["9780141439519", "0141439514", "014143951X"])
def test_names_a_wrong_check_digit(text):
    with pytest.raises(InvalidIsbnError, match="wrong check digit"):
        parse_isbn(text)


@pytest.mark.parametrize("text", ["", "141439513", "97801414395180", "4006381333931", "Emma"])
def test_rejects_text_that_is_not_an_isbn(text):
    with pytest.raises(InvalidIsbnError, match="must have 10 digits"):
        parse_isbn(text)
