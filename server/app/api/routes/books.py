"""Both routes use POST, which keeps what a reader looks for out of URLs and proxy logs."""

from fastapi import APIRouter, Depends

from app.api.client_limit import ClientLimit
from app.api.dependencies import DatabaseDep, ServicesDep
from app.api.error_handlers import describe_errors
from app.catalog.editions import find_edition
from app.catalog.isbn import InvalidIsbnError, parse_isbn
from app.catalog.schemas import (
    Book,
    BookLookupRequest,
    BookLookupResponse,
    BookSearchRequest,
    BookSearchResponse,
)
from app.catalog.search import search_catalog
from app.config import CoreSettings
from app.errors import ApiError, ErrorCode

router = APIRouter(
    prefix="/books",
    tags=["books"],
    # The app searches as the user types.
    dependencies=[Depends(ClientLimit(multiplier=20))],
    responses=describe_errors(
        ErrorCode.REQUEST_TOO_LARGE,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.RATE_LIMITED,
        ErrorCode.SERVICE_UNAVAILABLE,
    ),
)


def build_cover_url(settings: CoreSettings, cover_id: int | None) -> str | None:
    if settings.cover_host_url is None or cover_id is None:
        return None
    # Without `default=false`, a missing cover is a blank image instead of a 404.
    return f"{settings.cover_host_url.rstrip('/')}/b/id/{cover_id}-M.jpg?default=false"


@router.post("/search")
async def search_books(
    body: BookSearchRequest, database: DatabaseDep, services: ServicesDep
) -> BookSearchResponse:
    """Search titles and authors. The most relevant book is first."""
    books = [
        Book(
            title=book.title,
            author=book.author,
            isbn=book.isbn,
            cover_url=build_cover_url(services.settings, book.cover_id),
        )
        for book in await search_catalog(database, body.query)
    ]
    return BookSearchResponse(books=books)


@router.post("/lookup")
async def look_up_book(
    body: BookLookupRequest, database: DatabaseDep, services: ServicesDep
) -> BookLookupResponse:
    """Find the edition with an ISBN. `book` is null if the catalog lacks it."""
    try:
        isbn = parse_isbn(body.isbn)
    except InvalidIsbnError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, str(error)) from error
    edition = await find_edition(database, isbn)
    if edition is None:
        return BookLookupResponse(book=None)
    cover_url = build_cover_url(services.settings, edition.cover_id)
    return BookLookupResponse(
        book=Book(title=edition.title, author=edition.author, isbn=isbn, cover_url=cover_url)
    )
