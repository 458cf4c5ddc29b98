"""Turns titles, names and queries into search terms.

A word term is one normalized word. A title term is a whole title without its spaces, after
`TITLE_MARKER`, so that a title made of common words still has a rare term.
"""

import re
import unicodedata

from anyascii import anyascii

TITLE_MARKER = "="
MAX_TERM_LENGTH = 32
MAX_BOOKS_PER_TERM = 1000
LEADING_ARTICLES = {"a", "an", "the"}

NON_ASCII_PATTERN = re.compile(r"[^\x00-\x7f]")
APOSTROPHE_PATTERN = re.compile(r"['`]")
WORD_PATTERN = re.compile(r"[a-z0-9]+")
SUBTITLE_PATTERN = re.compile(r"(?<=.)([:;(\[\u2014]| [-/\u2013] ).*")
SERIES_SUFFIX_PATTERN = re.compile(r"(?<=.)\([^()]*\)$")
UNNUMBERED_SERIES_SUFFIX_PATTERN = re.compile(r"(?<=.)\([^()0-9]*\)$")


def transliterate_character(match: re.Match[str]) -> str:
    # anyascii would spell out emoji and trademark signs.
    return " " if unicodedata.category(match[0]) == "So" else anyascii(match[0])


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower-case ASCII, without accents or punctuation."""
    ascii_text = NON_ASCII_PATTERN.sub(transliterate_character, unicodedata.normalize("NFC", text))
    plain_text = APOSTROPHE_PATTERN.sub("", ascii_text).replace("&", " and ")
    return WORD_PATTERN.findall(plain_text.lower())


def split_main_title(title: str) -> list[str]:
    """Return the words before any subtitle or series suffix."""
    return split_words(SUBTITLE_PATTERN.sub("", title))


def remove_leading_article(words: list[str]) -> list[str]:
    return words[1:] if len(words) > 1 and words[0] in LEADING_ARTICLES else words


def build_word_term(word: str) -> str:
    return word[:MAX_TERM_LENGTH]


def build_title_term(words: list[str]) -> str:
    return TITLE_MARKER + build_word_term("".join(words))


def list_word_terms(text: str) -> list[str]:
    return [build_word_term(word) for word in split_words(text)]


def list_title_terms(title: str) -> list[str]:
    """Return the title terms with and without the subtitle and the leading article."""
    forms = [split_words(SERIES_SUFFIX_PATTERN.sub("", title)), split_main_title(title)]
    forms += [remove_leading_article(words) for words in forms]
    return sorted({build_title_term(words) for words in forms if words})


def build_name_key(name: str) -> str:
    """Return the value that the spellings of one name share."""
    return "".join(split_words(name))


def build_title_key(title: str) -> str:
    """Return the value that editions share. It omits "(Classics)", and keeps "(Volume 2)"."""
    return build_name_key(UNNUMBERED_SERIES_SUFFIX_PATTERN.sub("", title))
