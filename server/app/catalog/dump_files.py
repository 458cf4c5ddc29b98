"""Streams the lines of a dump file."""

import gzip
import io
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TextIO

import rich.markup
import rich.progress

MAX_LINE_LENGTH = 4_000_000


@contextmanager
def open_dump(path: Path) -> Iterator[TextIO]:
    """Open `path` as text, with a progress bar. Invalid UTF-8 fails later, in its own line."""
    with rich.progress.open(path, "rb", description=rich.markup.escape(path.name)) as file:
        content = gzip.GzipFile(fileobj=file) if path.suffix.lower() == ".gz" else file
        with io.TextIOWrapper(content, encoding="utf-8-sig", errors="surrogateescape") as dump:
            yield dump


def read_lines(dump: TextIO) -> Iterator[str]:
    """Yield each line, truncated to `MAX_LINE_LENGTH`, which leaves its JSON invalid."""
    is_line_start = True
    while chunk := dump.readline(MAX_LINE_LENGTH):
        if is_line_start:
            yield chunk
        is_line_start = chunk.endswith("\n")
