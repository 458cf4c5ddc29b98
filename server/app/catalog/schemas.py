from pydantic import Field

from app.camel_model import CamelModel
from app.catalog.records import MAX_TEXT_LENGTH
from app.catalog.search import MAX_RESULTS


class Book(CamelModel):
    title: str = Field(max_length=MAX_TEXT_LENGTH)
    author: str | None = Field(max_length=MAX_TEXT_LENGTH)
    isbn: str | None = Field(pattern=r"^[0-9]{13}$")
    cover_url: str | None


class BookSearchRequest(CamelModel):
    query: str = Field(min_length=1, max_length=MAX_TEXT_LENGTH)


class BookSearchResponse(CamelModel):
    books: list[Book] = Field(max_length=MAX_RESULTS)


class BookLookupRequest(CamelModel):
    isbn: str = Field(max_length=64, description="An ISBN-10 or ISBN-13, as printed or typed.")


class BookLookupResponse(CamelModel):
    book: Book | None
