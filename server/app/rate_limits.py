"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import get_current_time
from app.errors import ApiError, ErrorCode
from app.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hits: int
    window: timedelta

    async def record_hit(self, database: AsyncSession, subject_hash: str) -> None:
        """Count one hit in the caller's transaction, and raise if it exceeds `max_hits`."""
        now = get_current_time()
        hit_count = col(RateLimitCounter.hit_count)
        expires_at = col(RateLimitCounter.expires_at)
        statement = (
            insert(RateLimitCounter)
            .values(
                name=self.name, subject_hash=subject_hash, hit_count=1, expires_at=now + self.window
            )
            .on_conflict_do_update(
                index_elements=["name", "subject_hash"],
                set_={
                    "hit_count": case((expires_at > now, hit_count + 1), else_=1),
                    "expires_at": case((expires_at > now, expires_at), else_=now + self.window),
                },
            )
            .returning(hit_count, expires_at)
        )
        counter = (await database.exec(statement)).one()
        if counter.hit_count > self.max_hits:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"{self.name} is limited to {self.max_hits} in {self.window.total_seconds():.0f} s",
                retry_after_seconds=math.ceil((counter.expires_at - now).total_seconds()),
            )

    async def reset_counter(self, database: AsyncSession, subject_hash: str) -> None:
        await database.exec(
            delete(RateLimitCounter).filter_by(name=self.name, subject_hash=subject_hash)
        )
