"""Codes that people read aloud and type."""

import secrets

# Without 0, O, 1, I and L, which are confused with each other.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))
