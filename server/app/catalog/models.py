"""The catalog's tables. An imported record's `id` is the number in its Open Library key.

There are no foreign keys, because dumps arrive in any order and refer to absent records.
Each `terms` column holds space-separated search terms.
"""

from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Column, Field, Integer, SQLModel, String


class CatalogRow(SQLModel):
    id: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})


class CatalogAuthor(CatalogRow, table=True):
    __tablename__ = "catalog_author"

    name: str
    name_key: str = Field(sa_column=Column(String(collation="C"), nullable=False))
    terms: str


class CatalogWork(CatalogRow, table=True):
    __tablename__ = "catalog_work"

    author_id: int | None
    cover_id: int | None


class CatalogEdition(CatalogRow, table=True):
    __tablename__ = "catalog_edition"

    title: str
    title_key: str = Field(sa_column=Column(String(collation="C"), nullable=False))
    terms: str
    isbns: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))
    work_id: int | None
    author_id: int | None
    cover_id: int | None


class CatalogIsbn(SQLModel, table=True):
    """Every ISBN that an edition has had in any import."""

    __tablename__ = "catalog_isbn"

    isbn: str = Field(primary_key=True)
    edition_id: int = Field(primary_key=True)


class CatalogBook(CatalogRow, table=True):
    """The editions that share a title and an author. `id` is the rank by `edition_count`."""

    __tablename__ = "catalog_book"

    title: str
    author: str | None
    isbn: str | None
    cover_id: int | None
    terms: str
    edition_count: int


class CatalogTerm(SQLModel, table=True):
    """The inverted index: the lowest `MAX_BOOKS_PER_TERM` book IDs of each term, ascending."""

    __tablename__ = "catalog_term"

    # The C collation makes the terms with a given prefix one range of the primary key.
    term: str = Field(sa_column=Column(String(collation="C"), primary_key=True))
    book_ids: list[int] = Field(sa_column=Column(ARRAY(Integer), nullable=False))
