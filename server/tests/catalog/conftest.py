import pytest

from app.catalog.importer import import_catalog


@pytest.fixture
def write_file(tmp_path):
    def write_file(content, name="dump.txt"):
        path = tmp_path / name
        path.write_bytes(content)
        return path

    return write_file


@pytest.fixture
def import_files(database_url, engine):
    return lambda *paths: import_catalog(database_url, list(paths))


@pytest.fixture
def import_lines(import_files, write_file):
    return lambda *lines: import_files(write_file("".join(lines).encode()))
