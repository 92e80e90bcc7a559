"""The network city: a lookup of the client address in an operator-supplied MMDB file."""

from pathlib import Path
from typing import Any

import maxminddb


class IpLocator:
    def __init__(self, database_path: Path | None) -> None:
        self._reader = maxminddb.open_database(database_path) if database_path else None

    def locate_city(self, address: str) -> tuple[float, float] | None:
        """Return the latitude and longitude of the city of `address`, or None if unknown."""
        if self._reader is None:
            return None
        try:
            record: Any = self._reader.get(address)
        except ValueError:
            return None
        # A record without a city holds the centre of the country.
        if not record or "city" not in record or "latitude" not in record.get("location", {}):
            return None
        return record["location"]["latitude"], record["location"]["longitude"]
