from sqlmodel import any_, col, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.catalog.candidates import fetch_postings, select_candidate_ids
from app.catalog.models import CatalogBook
from app.catalog.query import SearchQuery
from app.catalog.ranking import rank_books

MAX_RESULTS = 20


async def search_catalog(database: AsyncSession, query_text: str) -> list[CatalogBook]:
    query = SearchQuery(query_text)
    candidate_ids = select_candidate_ids(query, await fetch_postings(database, query))
    candidates = await database.exec(
        select(CatalogBook).where(col(CatalogBook.id) == any_(literal(candidate_ids)))
    )
    return rank_books(query, candidates)[:MAX_RESULTS]
