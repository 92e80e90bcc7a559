"""The client's address. `pegwise serve` reads X-Forwarded-For only from TRUSTED_PROXIES."""

from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from starlette.types import Scope

# One subscriber holds a whole /64 and can use any address in it.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def read_client_address(scope: Scope) -> str:
    """Return the IPv4 address, or the first address of the IPv6 subscriber's network."""
    host: str = scope["client"][0] if scope.get("client") else ""
    if ":" not in host:
        return host
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network.network_address)


async def get_client_address(request: Request) -> str:
    return read_client_address(request.scope)


ClientAddress = Annotated[str, Depends(get_client_address)]
