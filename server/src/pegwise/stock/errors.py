from pegwise.core.errors import ProblemError


class StockVersionStaleError(ProblemError):
    status = 409
    code = "stock_version_stale"


class PriceChangeUnconfirmedError(ProblemError):
    status = 409
    code = "price_change_unconfirmed"
