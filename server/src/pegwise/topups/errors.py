from pegwise.core.errors import ProblemError


class TopUpsUnavailableError(ProblemError):
    status = 503
    code = "top_ups_unavailable"


class BalanceCapExceededError(ProblemError):
    """`amountPaise` is the largest top-up that is possible now."""

    status = 409
    code = "balance_cap_exceeded"


class MonthlyLoadCapExceededError(ProblemError):
    """`amountPaise` is the largest top-up that is possible now; `retryAt` is the next month."""

    status = 409
    code = "monthly_load_cap_exceeded"


class TooManyPendingTopUpsError(ProblemError):
    """`retryAt` is when the oldest pending top-up expires."""

    status = 429
    code = "too_many_pending_top_ups"


class TopUpAlreadyRefundedError(ProblemError):
    status = 409
    code = "top_up_already_refunded"
