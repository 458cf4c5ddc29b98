"""Route dependencies. Each is a coroutine, because FastAPI runs plain functions in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.changes import AccountChangeListener
from app.accounts.sessions import AuthenticatedSession, authenticate_session
from app.errors import ApiError, ErrorCode
from app.services import Services

bearer_scheme = HTTPBearer(scheme_name="sessionToken", auto_error=False)


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


ServicesDep = Annotated[Services, Depends(get_services)]


async def get_change_listener(connection: HTTPConnection) -> AccountChangeListener:
    change_listener: AccountChangeListener = connection.app.state.change_listener
    return change_listener


ChangeListenerDep = Annotated[AccountChangeListener, Depends(get_change_listener)]


async def open_database(services: ServicesDep) -> AsyncIterator[AsyncSession]:
    async with services.open_database() as database:
        yield database


DatabaseDep = Annotated[AsyncSession, Depends(open_database, scope="function")]


async def get_current_session(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    database: DatabaseDep,
    services: ServicesDep,
) -> AuthenticatedSession:
    if credentials is None:
        raise ApiError(ErrorCode.INVALID_SESSION, "The Authorization header has no bearer token")
    return await authenticate_session(database, services.keyring, credentials.credentials)


CurrentSessionDep = Annotated[AuthenticatedSession, Depends(get_current_session)]
