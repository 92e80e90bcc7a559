from tests.support.shop import recipient, shop

__all__ = ["recipient", "shop"]
