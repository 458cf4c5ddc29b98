"""Expands a search query into the terms that can match it."""

from collections import defaultdict
from collections.abc import Iterable
from string import ascii_lowercase
from typing import NamedTuple

from app.catalog.terms import (
    MAX_TERM_LENGTH,
    TITLE_MARKER,
    build_title_term,
    build_word_term,
    list_title_terms,
    split_words,
)

MAX_QUERY_WORDS = 16
MIN_TYPO_LENGTH = 3

EXACT_QUALITY = 1.0
PREFIX_QUALITY = 0.9
TYPO_QUALITY = 0.75
MAIN_TITLE_QUALITY = 0.7


class TermMatch(NamedTuple):
    """The query words that a term accounts for, and how closely, from 0 to 1."""

    word_indexes: range
    quality: float


def generate_typo_variants(text: str) -> set[str]:
    """Return the terms one deletion, transposition, substitution or insertion from `text`."""
    if len(text) < MIN_TYPO_LENGTH:
        return set()
    variants = []
    for index in range(min(len(text) + 1, MAX_TERM_LENGTH)):
        head, tail = text[:index], text[index:]
        variants += [head + tail[1:], head + tail[1:2] + tail[:1] + tail[2:]]
        variants += [head + letter + tail[1:] for letter in ascii_lowercase]
        variants += [head + letter + tail for letter in ascii_lowercase]
    return set(map(build_word_term, variants)) - {build_word_term(text)}


class SearchQuery:
    """`typo_groups` has the variants of each word, and of the whole query as a title."""

    def __init__(self, text: str) -> None:
        self.words = split_words(text)[:MAX_QUERY_WORDS]
        self.exact_terms: set[str] = set()
        self.typo_groups: list[set[str]] = []
        self.prefixes: dict[str, TermMatch] = {}
        self._matches_by_term: defaultdict[str, list[TermMatch]] = defaultdict(list)
        if self.words:
            self._add_word_terms()
            self._add_title_terms()
            # The query can have a subtitle or a series suffix that the catalog lacks.
            for term in list_title_terms(text):
                self._add_exact_term(term, range(len(self.words)), MAIN_TITLE_QUALITY)

    def has_term(self, term: str) -> bool:
        """Return whether the query contains all of `term`, allowing for a typo."""
        return term in self._matches_by_term

    def match_term(self, term: str) -> list[TermMatch]:
        completions = [match for prefix, match in self.prefixes.items() if term.startswith(prefix)]
        return self._matches_by_term.get(term, []) + completions

    def _add_word_terms(self) -> None:
        for index, word in enumerate(self.words):
            word_indexes = range(index, index + 1)
            self._add_exact_term(build_word_term(word), word_indexes)
            self._add_typo_group(generate_typo_variants(word), word_indexes)
            if index == len(self.words) - 1:
                self.prefixes[build_word_term(word)] = TermMatch(word_indexes, PREFIX_QUALITY)
            else:
                compound_term = build_word_term(word + self.words[index + 1])
                self._add_exact_term(compound_term, range(index, index + 2), TYPO_QUALITY)

    def _add_title_terms(self) -> None:
        word_count = len(self.words)
        term, word_indexes = self._build_title_span(0, word_count)
        self._add_exact_term(term, word_indexes)
        self.prefixes[term] = TermMatch(word_indexes, PREFIX_QUALITY)
        variants = generate_typo_variants("".join(self.words))
        self._add_typo_group({TITLE_MARKER + variant for variant in variants}, word_indexes)
        # The author's name can follow or precede the title.
        for index in range(1, word_count):
            self._add_exact_term(*self._build_title_span(0, index))
            self._add_exact_term(*self._build_title_span(index, word_count))

    def _build_title_span(self, start: int, stop: int) -> tuple[str, range]:
        """Return the title term of `words[start:stop]`, and the words that its length reaches."""
        while len("".join(self.words[start : stop - 1])) >= MAX_TERM_LENGTH:
            stop -= 1
        return build_title_term(self.words[start:stop]), range(start, stop)

    def _add_exact_term(
        self, term: str, word_indexes: range, quality: float = EXACT_QUALITY
    ) -> None:
        self.exact_terms.add(term)
        self._add_match([term], TermMatch(word_indexes, quality))

    def _add_typo_group(self, terms: set[str], word_indexes: range) -> None:
        self.typo_groups.append(terms)
        self._add_match(terms, TermMatch(word_indexes, TYPO_QUALITY))

    def _add_match(self, terms: Iterable[str], match: TermMatch) -> None:
        for term in terms:
            self._matches_by_term[term].append(match)
