"""Orders candidate books by their relevance to a query."""

import math
from collections.abc import Iterable

from app.catalog.models import CatalogBook
from app.catalog.query import SearchQuery
from app.catalog.terms import TITLE_MARKER, remove_leading_article, split_main_title, split_words

MIN_QUERY_COVERAGE = 0.6
QUERY_COVERAGE_WEIGHT = 4
POPULARITY_WEIGHT = 0.08
# A title's words in another order, or an author's name, count for less than the title itself.
WORD_COVERAGE_WEIGHT = 0.8


def compute_query_coverage(query: SearchQuery, book: CatalogBook) -> float:
    """Return the fraction of the query's letters that `book` matches, weighted by quality."""
    qualities = [0.0] * len(query.words)
    for term in book.terms.split():
        for match in query.match_term(term):
            for index in match.word_indexes:
                qualities[index] = max(qualities[index], match.quality)
    return compute_letter_fraction(query.words, qualities)


def compute_letter_fraction(words: list[str], weights: Iterable[float]) -> float:
    matched_length = sum(len(word) * weight for word, weight in zip(words, weights, strict=True))
    return matched_length / len("".join(words)) if words else 0


def compute_book_coverage(query: SearchQuery, book: CatalogBook) -> float:
    """Return the fraction of the main title, or of the author's name, that `query` contains."""
    if any(term.startswith(TITLE_MARKER) and query.has_term(term) for term in book.terms.split()):
        return 1
    fields = [remove_leading_article(split_main_title(book.title)), split_words(book.author or "")]
    return WORD_COVERAGE_WEIGHT * max(
        compute_letter_fraction(words, [bool(query.match_term(word)) for word in words])
        for words in fields
    )


def rank_books(query: SearchQuery, books: Iterable[CatalogBook]) -> list[CatalogBook]:
    """Return the books that match enough of `query`, the most relevant first."""
    scored_books = []
    for book in books:
        query_coverage = compute_query_coverage(query, book)
        if query_coverage >= MIN_QUERY_COVERAGE:
            score = (
                QUERY_COVERAGE_WEIGHT * query_coverage
                + compute_book_coverage(query, book)
                + POPULARITY_WEIGHT * math.log(book.edition_count)
            )
            scored_books.append((-score, book.id, book))
    return [book for _, _, book in sorted(scored_books)]
