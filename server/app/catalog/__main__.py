"""The import command: `python -m app.catalog FILE...`."""

from argparse import ArgumentParser
from pathlib import Path

from sqlalchemy.exc import DBAPIError

from app.catalog.importer import CatalogImportError, import_catalog
from app.config import DatabaseSettings, load_settings

if __name__ == "__main__":
    parser = ArgumentParser(
        prog="python -m app.catalog",
        description="Import Open Library dumps into the book catalog at DATABASE_URL.",
    )
    parser.add_argument(
        "paths",
        metavar="FILE",
        nargs="+",
        type=Path,
        help="a dump of editions, works or authors, plain or .gz, in any order",
    )
    paths = parser.parse_args().paths
    try:
        import_catalog(load_settings(DatabaseSettings).database_url, paths)
    except CatalogImportError as error:
        raise SystemExit(str(error)) from None
    except DBAPIError as error:
        raise SystemExit(
            f"PostgreSQL failed: {str(error.orig).splitlines()[0]}\n"
            "DATABASE_URL must name a running database, migrated with `alembic upgrade head`"
        ) from None
    except KeyboardInterrupt:
        raise SystemExit("Interrupted. Run the command again to finish the import") from None
