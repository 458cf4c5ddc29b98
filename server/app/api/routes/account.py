from fastapi import APIRouter, Response, status

from app.accounts import identities
from app.accounts.sessions import revoke_session
from app.api.dependencies import CurrentSessionDep, DatabaseDep
from app.api.error_handlers import describe_errors
from app.api.schemas import AccountResponse
from app.errors import ErrorCode

router = APIRouter(
    tags=["account"],
    responses=describe_errors(ErrorCode.INVALID_SESSION, ErrorCode.SERVICE_UNAVAILABLE),
)


@router.get("/account")
async def get_account(session: CurrentSessionDep, response: Response) -> AccountResponse:
    response.headers["Cache-Control"] = "no-store"
    return AccountResponse.model_validate(session.account)


@router.delete("/account", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(session: CurrentSessionDep, database: DatabaseDep) -> None:
    """Delete the account and end all of its sessions. Store billing is not cancelled."""
    await identities.delete_account(database, session.account.id)


@router.post("/auth/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(session: CurrentSessionDep, database: DatabaseDep) -> None:
    """End this session. The account's other sessions stay valid."""
    await revoke_session(database, session)
