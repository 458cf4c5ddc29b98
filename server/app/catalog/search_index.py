"""Derives `catalog_book` and `catalog_term` from the imported records."""

from typing import Any

from sqlalchemy import Connection, Select, column, func, insert, select, table, text
from sqlmodel import col

from app.catalog.editions import select_editions
from app.catalog.models import CatalogAuthor, CatalogEdition
from app.catalog.terms import MAX_BOOKS_PER_TERM

# A search locks the tables in this order too, so it cannot deadlock with their replacement.
INDEX_TABLE_NAMES = ["catalog_term", "catalog_book"]

INSERT_TERMS = text("""
    INSERT INTO catalog_term_next (term, book_ids)
    SELECT term COLLATE "C", (array_agg(DISTINCT id ORDER BY id))[1 : :max_books]
    FROM catalog_book_next, unnest(string_to_array(terms, ' ')) AS term
    GROUP BY 1 ORDER BY 1
""")


def select_books() -> Select[*tuple[Any, ...]]:
    """Select one edition for each title and author, numbered from the most published."""
    book_key = [col(CatalogEdition.title_key), col(CatalogAuthor.name_key)]
    isbn = col(CatalogEdition.isbns)[1]
    edition_order = [
        func.length(CatalogEdition.title),
        isbn.is_(None),
        col(CatalogEdition.cover_id).is_(None),
        col(CatalogEdition.id).desc(),
    ]
    editions = select_editions().add_columns(
        isbn.label("isbn"),
        func.concat_ws(" ", CatalogEdition.terms, CatalogAuthor.terms).label("terms"),
        col(CatalogEdition.id),
        func.count().over(partition_by=book_key).label("edition_count"),
        func.row_number().over(partition_by=book_key, order_by=edition_order).label("position"),
    )
    edition = editions.subquery().c
    return select(
        func.row_number().over(order_by=[edition.edition_count.desc(), edition.id]).label("id"),
        edition.title,
        edition.author,
        edition.isbn,
        edition.cover_id,
        edition.terms,
        edition.edition_count,
    ).where(edition.position == 1)


def rebuild_search_index(connection: Connection) -> int:
    """Build new tables, swap them in atomically, and return the number of books."""
    books = select_books()
    column_names = books.selected_columns.keys()
    next_book_table = table("catalog_book_next", *map(column, column_names))
    with connection.begin():
        connection.execute(text("SET LOCAL work_mem = '128MB'"))
        connection.execute(
            text("ANALYZE catalog_author, catalog_work, catalog_edition, catalog_isbn")
        )
        for name in INDEX_TABLE_NAMES:
            connection.execute(text(f"CREATE TABLE {name}_next (LIKE {name} INCLUDING ALL)"))
        connection.execute(insert(next_book_table).from_select(column_names, books))
        connection.execute(INSERT_TERMS, {"max_books": MAX_BOOKS_PER_TERM})
        connection.execute(text("ANALYZE catalog_term_next (term), catalog_book_next (id)"))
        book_count = connection.execute(select(func.count()).select_from(next_book_table))
        for name in INDEX_TABLE_NAMES:
            connection.execute(text(f"DROP TABLE {name}"))
            connection.execute(text(f"ALTER TABLE {name}_next RENAME TO {name}"))
            connection.execute(text(f"ALTER INDEX {name}_next_pkey RENAME TO {name}_pkey"))
        return book_count.scalar_one()
