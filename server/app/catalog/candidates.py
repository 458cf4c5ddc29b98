"""Selects the candidate books for ranking. The constants bound the work for any catalog size."""

from collections import defaultdict

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.catalog.query import SearchQuery
from app.catalog.terms import MAX_BOOKS_PER_TERM, TITLE_MARKER

MAX_CANDIDATES = 200
MAX_SCANNED_COMPLETIONS = 500
MAX_ALTERNATIVES = 10
MAX_BOOKS_PER_ALTERNATIVE = 100

COMMON_WORD_WEIGHT = 0.25
TITLE_TERM_WEIGHT = 1.1

# An alternative is a typo variant or a completion. Those of the highest-ranked books are kept.
SELECT_POSTINGS = text("""
    SELECT term, book_ids FROM catalog_term WHERE term = ANY(:exact_terms)
    UNION ALL
    SELECT term, book_ids[1 : :max_books]
    FROM unnest(CAST(:typo_groups AS text[])) AS typo_group, LATERAL (
        SELECT term, book_ids
        FROM unnest(string_to_array(typo_group, ' ')) AS variant
        JOIN catalog_term ON term = variant
        ORDER BY book_ids[1], term LIMIT :max_alternatives
    ) AS corrections
    WHERE term <> ALL(:exact_terms)
    UNION ALL
    SELECT term, book_ids[1 : :max_books]
    FROM unnest(CAST(:prefixes AS text[])) AS prefix, LATERAL (
        SELECT term, book_ids
        FROM (
            SELECT term, book_ids FROM catalog_term
            WHERE term > prefix AND term < prefix || '~'
            ORDER BY term LIMIT :max_scanned_completions
        ) AS scanned
        ORDER BY book_ids[1], term LIMIT :max_alternatives
    ) AS completions
    WHERE term <> ALL(:exact_terms)
""")

# The book IDs of each term.
Postings = dict[str, list[int]]


async def fetch_postings(database: AsyncSession, query: SearchQuery) -> Postings:
    connection = await database.connection()
    rows = await connection.execute(
        SELECT_POSTINGS,
        {
            "exact_terms": list(query.exact_terms),
            "typo_groups": [" ".join(terms) for terms in query.typo_groups],
            "prefixes": list(query.prefixes),
            "max_books": MAX_BOOKS_PER_ALTERNATIVE,
            "max_alternatives": MAX_ALTERNATIVES,
            "max_scanned_completions": MAX_SCANNED_COMPLETIONS,
        },
    )
    return {row.term: row.book_ids for row in rows}


def estimate_word_scores(
    query: SearchQuery, postings: Postings, word_index: int
) -> dict[int, float]:
    """Return the score of each book's best match for one query word."""
    scored_terms = sorted(
        (match.quality * (TITLE_TERM_WEIGHT if term.startswith(TITLE_MARKER) else 1), term)
        for term in postings
        for match in query.match_term(term)
        if word_index in match.word_indexes
    )
    return {book_id: score for score, term in scored_terms for book_id in postings[term]}


def select_candidate_ids(query: SearchQuery, postings: Postings) -> list[int]:
    scores: defaultdict[int, float] = defaultdict(float)
    for word_index, word in enumerate(query.words):
        # A common word's list is truncated, so a book that is absent from it may still match.
        is_common = len(postings.get(word, [])) == MAX_BOOKS_PER_TERM
        weight = COMMON_WORD_WEIGHT if is_common else 1
        for book_id, score in estimate_word_scores(query, postings, word_index).items():
            scores[book_id] += weight * score
    # The sort is stable, so equal scores stay in the order of their IDs.
    return sorted(sorted(scores), key=lambda book_id: -scores[book_id])[:MAX_CANDIDATES]
