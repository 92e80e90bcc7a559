import struct

import pytest

from pegwise.adapters.ip_locator import IpLocator

CHENNAI_LOCATION = {"latitude": 13.08, "longitude": 80.27}
# Each test database has one record, for 128.0.0.0/1.
COVERED_ADDRESS = "203.0.113.7"


def encode_value(value):
    """Encode a short string, a double or a map as the MaxMind DB format specifies."""
    match value:
        case bytes():
            return value
        case str():
            return bytes([0x40 | len(value)]) + value.encode()
        case float():
            return b"\x68" + struct.pack(">d", value)
        case dict():
            pairs = (encode_value(key) + encode_value(item) for key, item in value.items())
            return bytes([0xE0 | len(value)]) + b"".join(pairs)


@pytest.fixture
def create_locator(tmp_path):
    def create_locator(record):
        # One node: 1 (the node count) means no data, and 17 points to the first record.
        tree = (1).to_bytes(3) + (17).to_bytes(3)
        # Bytes are already encoded: 0xA1 starts a uint16, 0xC1 a uint32, 0x01 0x02 a uint64.
        metadata = {
            "binary_format_major_version": b"\xa1\x02",
            "binary_format_minor_version": b"\xa1\x00",
            "build_epoch": b"\x01\x02\x01",
            "database_type": "City",
            "description": {},
            "ip_version": b"\xa1\x04",
            "languages": b"\x00\x04",
            "node_count": b"\xc1\x01",
            "record_size": b"\xa1\x18",
        }
        sections = [tree, bytes(16), record, b"\xab\xcd\xefMaxMind.com", metadata]
        path = tmp_path / "city.mmdb"
        path.write_bytes(b"".join(map(encode_value, sections)))
        return IpLocator(path)

    return create_locator


def test_address_with_a_city_gives_its_coordinates(create_locator):
    locator = create_locator({"city": {}, "location": CHENNAI_LOCATION})

    assert locator.locate_city(COVERED_ADDRESS) == (13.08, 80.27)


@pytest.mark.parametrize(
    "record",
    [
        {"location": CHENNAI_LOCATION},
        {"city": {}},
        {"city": {}, "location": {"time_zone": "Asia/Kolkata"}},
    ],
)
def test_record_without_city_or_coordinates_is_unknown(create_locator, record):
    assert create_locator(record).locate_city(COVERED_ADDRESS) is None


@pytest.mark.parametrize("address", ["127.0.0.1", "2001:db8::1", "", "not an address"])
def test_address_outside_the_database_is_unknown(create_locator, address):
    locator = create_locator({"city": {}, "location": CHENNAI_LOCATION})

    assert locator.locate_city(address) is None


def test_every_address_is_unknown_without_a_database():
    assert IpLocator(None).locate_city(COVERED_ADDRESS) is None
