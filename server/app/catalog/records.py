"""Parses the lines of an Open Library dump into rows of the catalog's tables."""

import re
import unicodedata
from abc import ABC, abstractmethod
from contextlib import suppress
from typing import Annotated, Any, NamedTuple

from pydantic import AfterValidator, BaseModel, BeforeValidator, Field
from sqlmodel import SQLModel

from app.catalog.isbn import InvalidIsbnError, parse_isbn
from app.catalog.models import CatalogAuthor, CatalogEdition, CatalogIsbn, CatalogWork
from app.catalog.terms import build_name_key, build_title_key, list_title_terms, list_word_terms
from app.spacing import collapse_spacing

COLUMN_COUNT = 5
MAX_TEXT_LENGTH = 200
MAX_ID = 2**31 - 1
KEY_PATTERN = re.compile(r"/[a-z]+/OL([0-9]{1,9})[AMW]")


class TableRow(NamedTuple):
    model: type[SQLModel]
    values: dict[str, object]


def parse_reference(reference: Any) -> int | None:
    """Return the ID in a key, in `{"key": key}`, or in `{"author": reference}`."""
    if isinstance(reference, dict):
        return parse_reference(reference.get("author") or reference.get("key"))
    match = KEY_PATTERN.fullmatch(str(reference))
    return int(match[1]) if match else None


def clean_text(text: str) -> str:
    """Compose accents, collapse whitespace and controls, and truncate to `MAX_TEXT_LENGTH`."""
    text = unicodedata.normalize("NFC", collapse_spacing(text))
    return text if len(text) <= MAX_TEXT_LENGTH else text[: MAX_TEXT_LENGTH - 1] + "…"


def find_first_id(ids: list[int | None]) -> int | None:
    """Skip unparsable references, and the -1 and null that stand for a removed cover."""
    for record_id in ids:
        if record_id is not None and 0 < record_id <= MAX_ID:
            return record_id
    return None


RequiredText = Annotated[str, AfterValidator(clean_text), Field(min_length=1)]
Reference = Annotated[int | None, BeforeValidator(parse_reference)]


class Record(BaseModel, ABC):
    @abstractmethod
    def build_rows(self, record_id: int) -> list[TableRow]: ...


class AuthorRecord(Record):
    name: RequiredText

    def build_rows(self, record_id: int) -> list[TableRow]:
        author = {
            "id": record_id,
            "name": self.name,
            "name_key": build_name_key(self.name),
            "terms": " ".join(list_word_terms(self.name)),
        }
        return [TableRow(CatalogAuthor, author)]


class WorkRecord(Record):
    authors: list[Reference] = Field(default_factory=list)
    covers: list[int | None] = Field(default_factory=list)

    def build_rows(self, record_id: int) -> list[TableRow]:
        work: dict[str, object] = {
            "id": record_id,
            "author_id": find_first_id(self.authors),
            "cover_id": find_first_id(self.covers),
        }
        return [TableRow(CatalogWork, work)]


class EditionRecord(Record):
    title: RequiredText
    subtitle: str | None = None
    isbn_13: list[str] = Field(default_factory=list)
    isbn_10: list[str] = Field(default_factory=list)
    works: list[Reference] = Field(default_factory=list)
    authors: list[Reference] = Field(default_factory=list)
    covers: list[int | None] = Field(default_factory=list)

    def list_valid_isbns(self) -> list[str]:
        isbns = []
        for text in self.isbn_13 + self.isbn_10:
            with suppress(InvalidIsbnError):
                # Library records append the binding, as in "0141439513 (pbk.)".
                isbns.append(parse_isbn(text.partition("(")[0]))
        return list(dict.fromkeys(isbns))

    def build_full_title(self) -> str:
        subtitle = clean_text(self.subtitle or "")
        return clean_text(f"{self.title.rstrip(' :')}: {subtitle}") if subtitle else self.title

    def build_rows(self, record_id: int) -> list[TableRow]:
        title = self.build_full_title()
        isbns = self.list_valid_isbns()
        edition: dict[str, object] = {
            "id": record_id,
            "title": title,
            "title_key": build_title_key(title),
            "terms": " ".join(list_title_terms(title) + list_word_terms(title)),
            "isbns": isbns,
            "work_id": find_first_id(self.works),
            "author_id": find_first_id(self.authors),
            "cover_id": find_first_id(self.covers),
        }
        return [
            TableRow(CatalogEdition, edition),
            *(TableRow(CatalogIsbn, {"isbn": isbn, "edition_id": record_id}) for isbn in isbns),
        ]


RECORD_CLASSES: dict[str, type[Record]] = {
    "/type/author": AuthorRecord,
    "/type/work": WorkRecord,
    "/type/edition": EditionRecord,
}


def parse_line(line: str) -> list[TableRow]:
    """Return a line's rows, or none for another record type. Raise ValueError for a bad line."""
    columns = line.strip().split("\t", COLUMN_COUNT - 1)
    if len(columns) != COLUMN_COUNT:
        raise ValueError(f"expected {COLUMN_COUNT} tab-separated columns, got {len(columns)}")
    record_type, key, _revision, _modified_at, record_json = columns
    if record_type not in RECORD_CLASSES:
        return []
    record_id = parse_reference(key)
    if record_id is None:
        raise ValueError(f"expected a key such as /books/OL1M, got {key!r:.60}")
    return RECORD_CLASSES[record_type].model_validate_json(record_json).build_rows(record_id)
