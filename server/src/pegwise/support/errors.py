from pegwise.core.errors import ProblemError


class TooManyPhotosError(ProblemError):
    status = 422
    code = "too_many_photos"


class PhotoTooLargeError(ProblemError):
    status = 413
    code = "photo_too_large"


class PhotoNotAnImageError(ProblemError):
    status = 422
    code = "photo_not_an_image"


class OrderNotCollectedError(ProblemError):
    status = 409
    code = "order_not_collected"


class TicketClosedError(ProblemError):
    status = 409
    code = "ticket_closed"


class PayoutPendingError(ProblemError):
    """`amountPaise` is the balance that has to be returned first."""

    status = 409
    code = "payout_pending"


class PayoutAmountChangedError(ProblemError):
    """`amountPaise` is the current balance."""

    status = 409
    code = "payout_amount_changed"
