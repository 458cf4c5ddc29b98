import psycopg
import pytest

from dev.database import create_temporary_database


def test_drops_a_temporary_database_that_has_an_open_connection():
    with create_temporary_database("foxleaf_test") as database_url:
        connection = psycopg.connect(database_url)
    connection.close()

    with pytest.raises(psycopg.OperationalError, match="does not exist"):
        psycopg.connect(database_url)
