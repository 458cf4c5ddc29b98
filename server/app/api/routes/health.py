from fastapi import APIRouter, Response

from app.api.schemas import HealthResponse
from app.clock import get_current_time

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(response: Response) -> HealthResponse:
    """Report liveness and the server's time. It does not depend on any other service."""
    response.headers["Cache-Control"] = "no-store"
    return HealthResponse(status="ok", server_time=get_current_time())
