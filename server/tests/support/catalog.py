"""Fills the catalog through the importer, and reads it through the API."""

from dev.dump_lines import build_dump_line, build_reference

ISBN = "9780141439518"


def build_author_line(name="Jane Austen", author_id=1):
    return build_dump_line("author", author_id, name=name)


def build_work_line(author_id=1, **fields):
    authors = [{"author": build_reference("author", author_id)}]
    return build_dump_line("work", 1, **{"authors": authors} | fields)


def build_edition_line(title="Pride and Prejudice", edition_id=1, **fields):
    defaults = {"isbn_13": [ISBN], "works": [build_reference("work", 1)]}
    return build_dump_line("edition", edition_id, title=title, **defaults | fields)


def build_book_lines(books):
    """Return an author line and an edition line for each (title, author) pair."""
    lines = []
    for record_id, (title, author) in enumerate(books, start=1):
        authors = [build_reference("author", record_id)]
        lines.append(build_author_line(author, record_id))
        lines.append(build_dump_line("edition", record_id, title=title, authors=authors))
    return lines


async def search_books(client, query):
    response = await client.post("/books/search", json={"query": query})
    return response.raise_for_status().json()["books"]


async def search_titles(client, query):
    return [book["title"] for book in await search_books(client, query)]


async def look_up_book(client, isbn=ISBN):
    response = await client.post("/books/lookup", json={"isbn": isbn})
    return response.raise_for_status().json()["book"]
