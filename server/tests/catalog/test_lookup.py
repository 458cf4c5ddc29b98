import pytest

from dev.dump_lines import build_reference
from tests.support.api import get_error
from tests.support.catalog import (
    ISBN,
    build_author_line,
    build_edition_line,
    build_work_line,
    look_up_book,
)

OTHER_ISBN = "9780804429573"


async def test_finds_an_edition_by_a_typed_isbn_10(client, import_lines):
    import_lines(build_edition_line(), build_work_line(), build_author_line())

    assert await look_up_book(client, "ISBN 0-14-143951-3") == {
        "title": "Pride and Prejudice",
        "author": "Jane Austen",
        "isbn": ISBN,
        "coverUrl": None,
    }


async def test_finds_an_edition_by_its_second_isbn(client, import_lines):
    import_lines(build_edition_line(isbn_10=["0-8044-2957-X (pbk.)"]))

    assert (await look_up_book(client, OTHER_ISBN))["isbn"] == OTHER_ISBN


async def test_returns_null_for_an_unknown_isbn(client, import_lines):
    import_lines(build_edition_line())

    assert await look_up_book(client, OTHER_ISBN) is None


async def test_returns_null_for_an_isbn_that_a_later_import_removed(client, import_lines):
    import_lines(build_edition_line())

    import_lines(build_edition_line(isbn_13=[OTHER_ISBN]))

    assert await look_up_book(client, ISBN) is None


async def test_wrong_check_digit_gets_a_422_that_names_it(client):
    response = await client.post("/books/lookup", json={"isbn": "9780141439519"})

    assert get_error(response) == (422, "invalid_request")
    assert "wrong check digit" in response.json()["message"]


@pytest.mark.parametrize(
    ("work_line", "expected_author"),
    [
        pytest.param(build_work_line(author_id=1), "Jane Austen", id="work has an author"),
        pytest.param(build_work_line(author_id=9), "Penguin Books", id="work's author is absent"),
        pytest.param("", "Penguin Books", id="work is absent"),
    ],
)
async def test_prefers_the_author_of_the_work(client, import_lines, work_line, expected_author):
    import_lines(
        build_author_line("Jane Austen", author_id=1),
        build_author_line("Penguin Books", author_id=2),
        build_edition_line(authors=[build_reference("author", 2)]),
        work_line,
    )

    assert (await look_up_book(client))["author"] == expected_author


async def test_author_is_null_without_an_author_record(client, import_lines):
    import_lines(build_edition_line(), build_work_line())

    assert (await look_up_book(client))["author"] is None
