"""Imports dump files in batches, each in its own transaction."""

import sys
import zlib
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import chain, islice
from pathlib import Path

from pydantic import ValidationError
from sqlalchemy import Connection, NullPool, create_engine, func, select

from app.catalog.dump_files import open_dump, read_lines
from app.catalog.records import TableRow, parse_line
from app.catalog.row_writer import write_rows
from app.catalog.search_index import rebuild_search_index
from app.database import CONNECT_TIMEOUT_SECONDS, build_engine_url

BATCH_RECORD_COUNT = 2000
MAX_REPORTED_BAD_LINES = 10
IMPORT_LOCK_KEY = "catalog_import"


class CatalogImportError(Exception):
    """The import cannot continue. The message is shown to the operator."""


@dataclass
class LineCounts:
    imported: int = 0
    ignored: int = 0
    bad: int = 0


def describe_error(error: ValueError) -> str:
    if isinstance(error, ValidationError):
        detail = error.errors()[0]
        return ": ".join([*map(str, detail["loc"]), detail["msg"]])
    return str(error)


def parse_records(path: Path, lines: Iterable[str], counts: LineCounts) -> Iterator[list[TableRow]]:
    """Yield the rows of each record, and count every line that is not blank in `counts`."""
    for line_number, line in enumerate(lines, start=1):
        if line.isspace():
            continue
        try:
            rows = parse_line(line)
        except ValueError as error:
            counts.bad += 1
            if counts.bad <= MAX_REPORTED_BAD_LINES:
                sys.stderr.write(f"{path.name}:{line_number}: {describe_error(error)}\n")
            continue
        if rows:
            counts.imported += 1
            yield rows
        else:
            counts.ignored += 1


def import_dump(connection: Connection, path: Path) -> LineCounts:
    counts = LineCounts()
    try:
        with open_dump(path) as dump:
            records = parse_records(path, read_lines(dump), counts)
            while batch := list(chain.from_iterable(islice(records, BATCH_RECORD_COUNT))):
                write_rows(connection, batch)
    except (OSError, EOFError, zlib.error) as error:
        raise CatalogImportError(f"Cannot read {path}: {error}") from error
    if counts.imported == 0:
        raise CatalogImportError(
            f"{path} has no edition, work or author. Expected an Open Library dump in UTF-8, "
            "with a name that ends in .gz if it is compressed"
        )
    return counts


def open_import_connection(database_url: str) -> Connection:
    """Connect without the statement timeout of the API's connections."""
    engine = create_engine(
        build_engine_url(database_url),
        poolclass=NullPool,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # Otherwise the statement of a killed import runs to its end, and holds the lock.
            "options": "-c client_connection_check_interval=1s",
        },
    )
    return engine.connect()


def acquire_import_lock(connection: Connection) -> None:
    """Exclude other imports until `connection` closes."""
    lock_id = func.hashtextextended(IMPORT_LOCK_KEY, 0)
    with connection.begin():
        if not connection.scalar(select(func.pg_try_advisory_lock(lock_id))):
            raise CatalogImportError("Another catalog import is running on this database")


def import_catalog(database_url: str, paths: list[Path]) -> None:
    for path in paths:
        if not path.is_file():
            raise CatalogImportError(f"{path} is not a file")
    with open_import_connection(database_url) as connection:
        acquire_import_lock(connection)
        for path in paths:
            counts = import_dump(connection, path)
            sys.stdout.write(
                f"{path.name}: {counts.imported:,} imported, {counts.bad:,} skipped as bad, "
                f"{counts.ignored:,} of other types\n"
            )
        sys.stdout.write("Rebuilding the search index\n")
        sys.stdout.write(f"Searchable books: {rebuild_search_index(connection):,}\n")
