import gzip
from itertools import permutations

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DataError

from app.catalog import importer
from app.catalog.dump_files import MAX_LINE_LENGTH
from app.catalog.importer import CatalogImportError, acquire_import_lock, open_import_connection
from app.catalog.models import CatalogTerm
from app.catalog.row_writer import write_rows
from app.catalog.terms import MAX_BOOKS_PER_TERM
from dev.dump_lines import build_dump_line
from tests.support.catalog import (
    ISBN,
    build_author_line,
    build_book_lines,
    build_edition_line,
    build_work_line,
    look_up_book,
    search_books,
    search_titles,
)
from tests.support.database import dump_database, fetch_rows

LINES = [build_edition_line(), build_work_line(), build_author_line()]
DUMP = "".join(LINES).encode()
BOOK = {"title": "Pride and Prejudice", "author": "Jane Austen", "isbn": ISBN, "coverUrl": None}


@pytest.mark.parametrize("line_indexes", list(permutations(range(3))), ids=str)
async def test_joins_dumps_imported_in_any_order(client, import_lines, line_indexes):
    for index in line_indexes:
        import_lines(LINES[index])

    assert await search_books(client, "pride austen") == [BOOK]


@pytest.mark.parametrize(
    ("name", "content"),
    [
        pytest.param("dump.txt.gz", gzip.compress(DUMP), id="gzip"),
        pytest.param("dump.txt", DUMP.replace(b"\n", b"\r\n"), id="CRLF"),
        pytest.param("dump.txt", b"\xef\xbb\xbf" + DUMP, id="byte order mark"),
        pytest.param("dump.txt", DUMP.replace(b"\n", b"\n\n"), id="blank lines"),
        pytest.param("dump.txt", DUMP.rstrip(), id="no final newline"),
    ],
)
def test_reads_a_dump_however_it_was_saved(import_files, write_file, capsys, name, content):
    import_files(write_file(content, name))

    assert "3 imported, 0 skipped as bad" in capsys.readouterr().out


@pytest.mark.parametrize(
    "bad_line",
    [
        pytest.param(b"not a dump line\n", id="no columns"),
        pytest.param(LINES[0][:-9].encode() + b"\n", id="truncated JSON"),
        pytest.param(LINES[0].encode().replace(b"Pride", b"\xff"), id="invalid UTF-8"),
        pytest.param(build_edition_line("\ud800").encode(), id="lone surrogate"),
        pytest.param(build_edition_line(" \x00 ").encode(), id="blank title"),
        pytest.param(build_dump_line("edition", 2).encode(), id="no title"),
        pytest.param(build_edition_line(edition_id=2**31).encode(), id="oversized ID"),
        pytest.param(build_edition_line(notes="x" * MAX_LINE_LENGTH).encode(), id="oversized line"),
    ],
)
def test_skips_counts_and_reports_a_bad_line(import_files, write_file, capsys, bad_line):
    import_files(write_file(bad_line + DUMP))

    output = capsys.readouterr()
    assert "3 imported, 1 skipped as bad" in output.out
    assert output.err.startswith("dump.txt:1: ")


def test_reports_only_the_first_ten_bad_lines(import_lines, capsys):
    import_lines(*LINES, "bad\n" * 25)

    assert len(capsys.readouterr().err.splitlines()) == 10


def test_counts_other_record_types_separately(import_lines, capsys):
    import_lines(*LINES, LINES[0].replace("/type/edition", "/type/redirect"))

    assert "3 imported, 0 skipped as bad, 1 of other types" in capsys.readouterr().out


@pytest.mark.parametrize(
    ("fields", "expected_title"),
    [
        pytest.param({"title": " Emma\x00\x1e\tII "}, "Emma II", id="control characters"),
        pytest.param({"title": "\x98The\x9c Trial"}, "The Trial", id="C1 control characters"),
        pytest.param({"title": "Les Mise\u0301rables"}, "Les Misérables", id="decomposed accent"),
        pytest.param({"title": "Emma :", "subtitle": "a novel"}, "Emma: a novel", id="subtitle"),
        pytest.param({"title": "x" * 201}, "x" * 199 + "…", id="too long"),
        pytest.param({"title": 'a\\b "c" %s'}, 'a\\b "c" %s', id="escapes"),
    ],
)
async def test_cleans_a_title(client, import_lines, fields, expected_title):
    import_lines(build_edition_line(**fields))

    assert (await look_up_book(client))["title"] == expected_title


async def test_keeps_an_edition_whose_isbn_is_invalid(client, import_lines):
    import_lines(build_edition_line(isbn_13=["9780141439519"]))

    assert [book["isbn"] for book in await search_books(client, "pride")] == [None]


async def test_reads_irregular_author_references_of_a_work(client, import_lines):
    authors = [{"type": {"key": "/type/author_role"}}, {"author": "/authors/OL1A"}]

    import_lines(build_edition_line(), build_work_line(authors=authors), build_author_line())

    assert await look_up_book(client) == BOOK


async def test_repeated_import_changes_nothing(services, import_lines):
    import_lines(*LINES)
    expected_content = await dump_database(services)

    import_lines(*LINES)

    assert await dump_database(services) == expected_content


async def test_later_import_updates_a_record(client, import_lines):
    import_lines(build_edition_line("Pride"))

    import_lines(build_edition_line("Pride and Prejudice"))

    assert await search_titles(client, "pride") == ["Pride and Prejudice"]


async def test_last_line_wins_for_a_repeated_key(client, import_lines):
    import_lines(build_edition_line("Pride"), build_edition_line("Pride and Prejudice"))

    assert await search_titles(client, "pride") == ["Pride and Prejudice"]


async def test_second_run_completes_an_interrupted_import(client, import_lines, monkeypatch):
    def write_rows_and_interrupt(connection, rows):
        write_rows(connection, rows)
        raise KeyboardInterrupt

    with monkeypatch.context() as patch:
        patch.setattr(importer, "BATCH_RECORD_COUNT", 1)
        patch.setattr(importer, "write_rows", write_rows_and_interrupt)
        with pytest.raises(KeyboardInterrupt):
            import_lines(*LINES)

    import_lines(*LINES)

    assert await search_books(client, "pride") == [BOOK]


async def test_failed_rebuild_keeps_the_previous_index(client, import_lines, monkeypatch):
    import_lines(*LINES)
    monkeypatch.setattr("app.catalog.search_index.INSERT_TERMS", text("SELECT 1 / 0"))

    with pytest.raises(DataError):
        import_lines(build_edition_line("Emma"))

    assert await search_books(client, "pride") == [BOOK]


async def test_limits_the_books_of_a_term(services, import_lines):
    titles = [f"Almanac {number}" for number in range(MAX_BOOKS_PER_TERM + 1)]

    import_lines(*build_book_lines((title, "Anonymous") for title in titles))

    terms = await fetch_rows(services, CatalogTerm)
    assert max(len(term.book_ids) for term in terms) == MAX_BOOKS_PER_TERM


@pytest.mark.parametrize(
    ("name", "content", "expected_message"),
    [
        pytest.param("dump.gz", gzip.compress(DUMP)[:-20], "Cannot read", id="truncated gzip"),
        pytest.param("dump.gz", DUMP, "Not a gzipped file", id="plain text named .gz"),
        pytest.param("dump.txt", gzip.compress(DUMP), "ends in .gz", id="gzip named .txt"),
        pytest.param("books.csv", b"title,author\n", "has no edition", id="another format"),
        pytest.param("dump.txt", b"", "has no edition", id="empty"),
    ],
)
def test_rejects_an_unusable_file(import_files, write_file, name, content, expected_message):
    with pytest.raises(CatalogImportError, match=expected_message):
        import_files(write_file(content, name))


async def test_checks_every_path_before_importing(client, import_files, write_file, tmp_path):
    with pytest.raises(CatalogImportError, match=r"missing\.txt is not a file"):
        import_files(write_file(DUMP), tmp_path / "missing.txt")

    assert await look_up_book(client) is None


def test_rejects_a_concurrent_import(import_lines, database_url):
    with open_import_connection(database_url) as connection:
        acquire_import_lock(connection)

        with pytest.raises(CatalogImportError, match="Another catalog import"):
            import_lines(*LINES)
