from dataclasses import dataclass
from datetime import timedelta
from ipaddress import AddressValueError, IPv6Address, IPv6Network

from fastapi import Request

from app.api.dependencies import DatabaseDep, ServicesDep
from app.rate_limits import RateLimit

# One IPv6 subscriber controls a whole network of this prefix length.
IPV6_CLIENT_PREFIX_LENGTH = 64


def get_client_network(request: Request) -> str:
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    network = IPv6Network((int(address), IPV6_CLIENT_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


@dataclass(frozen=True)
class ClientLimit:
    """A dependency that counts requests per client and route, including those that then fail."""

    # The hourly limit, as a multiple of `client_requests_per_hour`.
    multiplier: int = 1

    async def __call__(
        self, request: Request, database: DatabaseDep, services: ServicesDep
    ) -> None:
        max_hits = self.multiplier * services.settings.client_requests_per_hour
        limit = RateLimit("requests_per_client", max_hits, timedelta(hours=1))
        client_hash = services.keyring.compute_hash(
            "client", request.scope["route"].name, get_client_network(request)
        )
        await limit.record_hit(database, client_hash)
        await database.commit()
