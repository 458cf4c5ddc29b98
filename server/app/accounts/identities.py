from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import delete, func
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.changes import publish_account_change
from app.models import Account, AuthProvider


async def get_or_create_account(
    database: AsyncSession, provider: AuthProvider, subject: str, display_name: str | None = None
) -> Account:
    """Upsert the account, so that concurrent first sign-ins resolve to one row."""
    statement = (
        insert(Account)
        .values(auth_provider=provider, subject=subject, display_name=display_name)
        .on_conflict_do_update(
            index_elements=["auth_provider", "subject"],
            # Apple supplies the name on the first authorization only.
            set_={"display_name": func.coalesce(display_name, Account.display_name)},
        )
        .returning(Account)
    )
    account: Account = (await database.exec(statement)).scalar_one()
    return account


async def delete_account(database: AsyncSession, account_id: UUID) -> None:
    """Delete the account. Foreign keys end its sessions and release its purchases and tokens."""
    await database.exec(delete(Account).filter_by(id=account_id))
    await publish_account_change(database, account_id)
    await database.commit()
