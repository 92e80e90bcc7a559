from pegwise.core.errors import ProblemError


class CartChangedError(ProblemError):
    status = 409
    code = "cart_changed"


class StoreNotOpeningError(ProblemError):
    """The store does not open before an order placed now would expire."""

    status = 409
    code = "store_not_opening"


class OrderReadyError(ProblemError):
    status = 409
    code = "order_ready"


# The next three are raised before any change to the order. They commit, because at the counter
# they are failed code entries, whose count must survive.


class OrderCollectedError(ProblemError):
    status = 409
    code = "order_collected"
    commits_transaction = True


class OrderCancelledError(ProblemError):
    status = 409
    code = "order_cancelled"
    commits_transaction = True


class OrderExpiredError(ProblemError):
    status = 409
    code = "order_expired"
    commits_transaction = True
