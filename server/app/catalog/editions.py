"""Joins editions to their works and authors."""

from typing import Any

from sqlalchemy import Row, Select, any_, func, select
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from app.catalog.models import CatalogAuthor, CatalogEdition, CatalogIsbn, CatalogWork


def select_editions() -> Select[*tuple[Any, ...]]:
    """Select `title`, `author` and `cover_id`. The work's author overrides the edition's."""
    work_author = aliased(CatalogAuthor)
    author_id = func.coalesce(work_author.id, CatalogEdition.author_id)
    return (
        select(
            col(CatalogEdition.title),
            col(CatalogAuthor.name).label("author"),
            func.coalesce(CatalogEdition.cover_id, CatalogWork.cover_id).label("cover_id"),
        )
        .select_from(CatalogEdition)
        .outerjoin(CatalogWork, col(CatalogWork.id) == CatalogEdition.work_id)
        .outerjoin(work_author, col(work_author.id) == CatalogWork.author_id)
        .outerjoin(CatalogAuthor, col(CatalogAuthor.id) == author_id)
    )


async def find_edition(database: AsyncSession, isbn: str) -> Row[*tuple[Any, ...]] | None:
    statement = (
        select_editions()
        .join(CatalogIsbn, col(CatalogIsbn.edition_id) == CatalogEdition.id)
        .where(col(CatalogIsbn.isbn) == isbn)
        # A later import can have removed the ISBN from the edition.
        .where(col(CatalogIsbn.isbn) == any_(col(CatalogEdition.isbns)))
        .order_by(col(CatalogIsbn.edition_id))
        .limit(1)
    )
    connection = await database.connection()
    return (await connection.execute(statement)).first()
