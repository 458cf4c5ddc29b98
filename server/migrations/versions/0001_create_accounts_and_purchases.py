"""Create accounts, sign-in state and purchases."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)
AUTH_PROVIDER = sa.Enum("APPLE", "GOOGLE", "EMAIL", name="authprovider")
STORE = sa.Enum("APP_STORE", "PLAY_STORE", name="store")


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("auth_provider", AUTH_PROVIDER, nullable=False),
        sa.Column("subject", sa.String, nullable=False),
        sa.Column("display_name", sa.String),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("premium_expires_at", TIMESTAMP),
        sa.UniqueConstraint("auth_provider", "subject"),
    )
    op.create_table(
        "account_session",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("account_id", sa.Uuid, nullable=False, index=True),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "apple_refresh_token",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("account_id", sa.Uuid),
        sa.Column("client_id", sa.String, nullable=False),
        sa.Column("encrypted_token", sa.LargeBinary, nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], ondelete="SET NULL"),
        sa.UniqueConstraint("account_id", "client_id"),
    )
    op.create_table(
        "email_challenge",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email_hash", sa.String, nullable=False, unique=True),
        sa.Column("encrypted_email", sa.LargeBinary),
        sa.Column("code_hash", sa.String),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("name", sa.String, primary_key=True),
        sa.Column("subject_hash", sa.String, primary_key=True),
        sa.Column("hit_count", sa.Integer, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
    )
    op.create_table(
        "purchase",
        sa.Column("store", STORE, primary_key=True),
        sa.Column("purchase_id", sa.String, primary_key=True),
        sa.Column("account_id", sa.Uuid, index=True),
        sa.Column("period_started_at", TIMESTAMP, nullable=False),
        sa.Column("reported_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
        sa.Column("grants_access", sa.Boolean, nullable=False),
        sa.Column("grace_period_expires_at", TIMESTAMP),
        sa.Column("renewal_reported_at", TIMESTAMP),
        sa.Column("is_superseded", sa.Boolean, nullable=False),
        sa.Column("encrypted_token", sa.LargeBinary),
        sa.Column("next_check_at", TIMESTAMP, index=True),
        sa.ForeignKeyConstraint(["account_id"], ["account.id"], ondelete="SET NULL"),
    )


def downgrade() -> None:
    op.drop_table("purchase")
    op.drop_table("rate_limit_counter")
    op.drop_table("email_challenge")
    op.drop_table("apple_refresh_token")
    op.drop_table("account_session")
    op.drop_table("account")
    STORE.drop(op.get_bind())
    AUTH_PROVIDER.drop(op.get_bind())
