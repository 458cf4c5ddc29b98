import pytest

from app.catalog.terms import MAX_BOOKS_PER_TERM
from tests.support.api import get_error
from tests.support.catalog import build_book_lines, search_books, search_titles

BOOKS = [
    ("Pride and Prejudice", "Jane Austen"),
    ("Emma", "Jane Austen"),
    ("Les Misérables", "Victor Hugo"),
    ("Alice\u2019s Adventures in Wonderland", "Lewis Carroll"),
    ("Moby-Dick: or, The Whale", "Herman Melville"),
    ("A Study in Scarlet (Sherlock Holmes, #1)", "Arthur Conan Doyle"),
    ("The Time Machine", "H. G. Wells"),
    ("The Strange Case of Dr. Jekyll and Mr. Hyde and Other Tales", "Robert Louis Stevenson"),
    ("Fear and Trembling", "Søren Kierkegaard"),
    ("Война и мир", "Лев Толстой"),
    ("红楼梦", "曹雪芹"),
    ("1984", "George Orwell"),
    ('100% "Real" <b>Food</b>', "Anonymous"),
]


@pytest.fixture
def import_books(import_lines):
    return lambda books: import_lines(*build_book_lines(books))


@pytest.fixture
def import_titles(import_books):
    return lambda *titles: import_books((title, "Anonymous") for title in titles)


@pytest.mark.parametrize(
    ("query", "expected_title_start"),
    [
        pytest.param("  PRIDE  AND prejudice ", "Pride", id="case and spaces"),
        pytest.param("pride & prejudice", "Pride", id="ampersand"),
        pytest.param("prejudice pride", "Pride", id="word order"),
        pytest.param("les miserables", "Les", id="missing accent"),
        pytest.param("les mise\u0301rables", "Les", id="decomposed accent"),
        pytest.param("soren", "Fear", id="stroked letter"),
        pytest.param("alice's adventures", "Alice", id="straight apostrophe"),
        pytest.param("alice in wonder land", "Alice", id="split word"),
        pytest.param("moby dick", "Moby", id="no subtitle"),
        pytest.param("study in scarlet", "A Study", id="no article or series"),
        pytest.param("Emma: A Novel in Three Volumes", "Emma", id="extra subtitle"),
        pytest.param("emma 📚", "Emma", id="emoji"),
        pytest.param("the time mac", "The Time", id="partial title"),
        pytest.param("jekyll and hy", "The Strange", id="partial last word"),
        pytest.param("emma by jane austen", "Emma", id="title and author"),
        pytest.param("wells time machine", "The Time", id="author and title"),
        pytest.param("melville", "Moby", id="author"),
        pytest.param("ema", "Emma", id="deletion"),
        pytest.param("emmma", "Emma", id="insertion"),
        pytest.param("wmma", "Emma", id="substitution"),
        pytest.param("emam", "Emma", id="transposition"),
        pytest.param("the timemachine", "The Time", id="missing space"),
        pytest.param("jekyl", "The Strange", id="typo in an inner word"),
        pytest.param("melvile", "Moby", id="typo in the author"),
        pytest.param("ВОЙНА И МИР", "Война", id="Cyrillic"),
        pytest.param("红楼梦", "红楼梦", id="Chinese"),
        pytest.param("1984", "1984", id="digits"),
    ],
)
async def test_ranks_the_intended_book_first(client, import_books, query, expected_title_start):
    import_books(BOOKS)

    titles = await search_titles(client, query)

    assert titles[0].startswith(expected_title_start)


async def test_returns_quotes_percent_signs_and_markup_unchanged(client, import_books):
    import_books(BOOKS)

    assert await search_titles(client, '100% "real"') == ['100% "Real" <b>Food</b>']


@pytest.mark.parametrize(
    "query", ["%", "____", "\\", " ", "\x00", "!(x | y):*", "'; DROP TABLE catalog_book; --"]
)
async def test_wildcards_and_operators_match_nothing(client, import_books, query):
    import_books(BOOKS)

    assert await search_books(client, query) == []


async def test_omits_books_that_share_only_minor_words(client, import_books):
    import_books(BOOKS)

    assert await search_books(client, "the origin of species") == []


async def test_empty_catalog_has_no_results(client):
    assert await search_books(client, "emma") == []


async def test_merges_editions_with_the_same_title_and_author(client, import_books):
    import_books(
        [
            ("The Time Machine (Penguin Classics)", "H.G. Wells"),
            ("The Time Machine", "H. G. Wells"),
            ("The time machine.", "H. G. Wells"),
        ]
    )

    assert await search_books(client, "time machine") == [
        {"title": "The Time Machine", "author": "H. G. Wells", "isbn": None, "coverUrl": None}
    ]


async def test_keeps_one_title_by_two_authors_apart(client, import_books):
    import_books([("Poems", "Emily Dickinson"), ("Poems", "John Keats")])

    books = await search_books(client, "poems")

    assert {book["author"] for book in books} == {"Emily Dickinson", "John Keats"}


async def test_ranks_the_named_volume_of_a_long_title_first(client, import_titles):
    title = "The History of the Decline and Fall of the Roman Empire"
    import_titles(f"{title} (Volume 1)", f"{title} (Volume 2)")

    titles = await search_titles(client, f"{title} volume 2")

    assert titles == [f"{title} (Volume 2)", f"{title} (Volume 1)"]


async def test_ranks_the_exact_title_above_longer_and_similar_titles(client, import_titles):
    import_titles("The Jungle Book", "The Jungle Book", "The Jingle", "The Jingle", "The Jungle")

    titles = await search_titles(client, "the jungle")

    assert titles == ["The Jungle", "The Jungle Book", "The Jingle"]


async def test_ranks_equal_matches_by_their_edition_count(client, import_books):
    import_books([("Poems", "Emily Dickinson"), ("Poems", "John Keats"), ("Poems", "John Keats")])

    books = await search_books(client, "poems")

    assert [book["author"] for book in books] == ["John Keats", "Emily Dickinson"]


@pytest.mark.parametrize("query", ["history of art", "histroy of art", "history of ar"])
async def test_finds_a_title_whose_words_are_all_past_the_term_limit(client, import_titles, query):
    other_titles = [f"Art of History {number}" for number in range(MAX_BOOKS_PER_TERM)]
    import_titles(*other_titles, "History of Art")

    assert (await search_titles(client, query))[0] == "History of Art"


async def test_returns_at_most_20_books(client, import_titles):
    import_titles(*(f"Almanac {year}" for year in range(1900, 1925)))

    assert len(await search_books(client, "almanac")) == 20


async def test_finds_a_title_of_200_characters(client, import_titles):
    title = " ".join(f"word{number}" for number in range(30)) + "s"
    import_titles(title)

    assert (len(title), await search_titles(client, title)) == (200, [title])


@pytest.mark.parametrize("length", [0, 201])
async def test_rejects_a_query_outside_the_length_limits(client, length):
    response = await client.post("/books/search", json={"query": "a" * length})

    assert get_error(response) == (422, "invalid_request")
