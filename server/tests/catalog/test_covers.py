import pytest

from app.config import ProductionSettings, load_settings
from tests.support.catalog import build_edition_line, build_work_line, look_up_book, search_books

COVER_URL = "https://covers.example.com/b/id/42-M.jpg?default=false"


@pytest.fixture
def cover_host(settings):
    settings.cover_host_url = "https://covers.example.com/"


async def test_cover_url_is_null_without_a_cover_host(client, import_lines):
    import_lines(build_edition_line(covers=[42]))

    assert (await look_up_book(client))["coverUrl"] is None


@pytest.mark.usefixtures("cover_host")
@pytest.mark.parametrize(
    ("edition_covers", "work_covers", "expected_url"),
    [
        pytest.param([42], [7], COVER_URL, id="edition's cover"),
        pytest.param([], [42], COVER_URL, id="work's cover"),
        pytest.param([-1, None, 2**31, 42], [], COVER_URL, id="unusable IDs first"),
        pytest.param([-1], [], None, id="no cover"),
    ],
)
async def test_lookup_links_the_first_usable_cover(
    client, import_lines, edition_covers, work_covers, expected_url
):
    import_lines(build_edition_line(covers=edition_covers), build_work_line(covers=work_covers))

    assert (await look_up_book(client))["coverUrl"] == expected_url


@pytest.mark.usefixtures("cover_host")
async def test_search_prefers_an_edition_with_a_cover(client, import_lines):
    import_lines(build_edition_line(edition_id=1, covers=[42]), build_edition_line(edition_id=2))

    [book] = await search_books(client, "pride")

    assert book["coverUrl"] == COVER_URL


@pytest.mark.usefixtures("environment")
def test_rejects_a_cover_host_without_https(monkeypatch):
    monkeypatch.setenv("COVER_HOST_URL", "http://covers.example.com")

    with pytest.raises(SystemExit, match="COVER_HOST_URL"):
        load_settings(ProductionSettings)
