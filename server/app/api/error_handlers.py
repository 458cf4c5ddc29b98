"""Turns every failure into an `ErrorResponse`."""

import logging
from collections import defaultdict
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from app.api.schemas import ErrorResponse
from app.database import DATABASE_OUTAGE_ERRORS
from app.errors import ApiError, ErrorCode, UpstreamError

STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_EMAIL: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_CODE: HTTPStatus.BAD_REQUEST,
    ErrorCode.CODE_EXPIRED: HTTPStatus.BAD_REQUEST,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INVALID_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_SESSION: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_RECEIPT: HTTPStatus.BAD_REQUEST,
    ErrorCode.PURCHASE_OWNED_BY_ANOTHER_ACCOUNT: HTTPStatus.CONFLICT,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
}
CODE_BY_FRAMEWORK_STATUS: dict[int, ErrorCode] = {
    STATUS_BY_CODE[code]: code
    for code in (ErrorCode.NOT_FOUND, ErrorCode.METHOD_NOT_ALLOWED, ErrorCode.REQUEST_TOO_LARGE)
}

logger = logging.getLogger(__name__)


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument, which documents `codes` in the OpenAPI file."""
    codes_by_status = defaultdict(list)
    for code in codes:
        codes_by_status[STATUS_BY_CODE[code].value].append(code)
    return {
        status: {"model": ErrorResponse, "description": ", ".join(status_codes)}
        for status, status_codes in codes_by_status.items()
    }


def build_error_response(
    code: ErrorCode, message: str, retry_after_seconds: int | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, retry_after_seconds=retry_after_seconds)
    response = JSONResponse(body.model_dump(by_alias=True, exclude_none=True), STATUS_BY_CODE[code])
    if retry_after_seconds is not None:
        response.headers["Retry-After"] = str(retry_after_seconds)
    if response.status_code == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error.code, error.message, error.retry_after_seconds)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    # The rejected values are left out, because they can be codes or tokens.
    message = "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
    )
    return build_error_response(ErrorCode.INVALID_REQUEST, message)


async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
    code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    response = build_error_response(code, error.detail)
    response.headers.update(error.headers or {})
    return response


async def handle_outage(request: Request, error: Exception) -> JSONResponse:
    logger.error("%s %s failed: %s", request.method, request.scope["route"].name, error)
    return build_error_response(
        ErrorCode.SERVICE_UNAVAILABLE, "A required service is unavailable; retry the request"
    )


async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    return build_error_response(ErrorCode.INTERNAL_ERROR, "The server failed unexpectedly")


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_framework_error)
    for error_class in (UpstreamError, *DATABASE_OUTAGE_ERRORS):
        app.exception_handler(error_class)(handle_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
