"""Create the book catalog."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

BYTE_ORDERED_STRING = sa.String(collation="C")


def upgrade() -> None:
    op.create_table(
        "catalog_author",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("name_key", BYTE_ORDERED_STRING, nullable=False),
        sa.Column("terms", sa.String, nullable=False),
    )
    op.create_table(
        "catalog_work",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("author_id", sa.Integer),
        sa.Column("cover_id", sa.Integer),
    )
    op.create_table(
        "catalog_edition",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("title_key", BYTE_ORDERED_STRING, nullable=False),
        sa.Column("terms", sa.String, nullable=False),
        sa.Column("isbns", sa.ARRAY(sa.String), nullable=False),
        sa.Column("work_id", sa.Integer),
        sa.Column("author_id", sa.Integer),
        sa.Column("cover_id", sa.Integer),
    )
    op.create_table(
        "catalog_isbn",
        sa.Column("isbn", sa.String, primary_key=True),
        sa.Column("edition_id", sa.Integer, primary_key=True),
    )
    op.create_table(
        "catalog_book",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("author", sa.String),
        sa.Column("isbn", sa.String),
        sa.Column("cover_id", sa.Integer),
        sa.Column("terms", sa.String, nullable=False),
        sa.Column("edition_count", sa.Integer, nullable=False),
    )
    op.create_table(
        "catalog_term",
        sa.Column("term", BYTE_ORDERED_STRING, primary_key=True),
        sa.Column("book_ids", sa.ARRAY(sa.Integer), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("catalog_term")
    op.drop_table("catalog_book")
    op.drop_table("catalog_isbn")
    op.drop_table("catalog_edition")
    op.drop_table("catalog_work")
    op.drop_table("catalog_author")
