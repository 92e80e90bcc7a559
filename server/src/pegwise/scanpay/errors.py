from pegwise.core.errors import ProblemError


class UpiQrError(ProblemError):
    status = 422
    code = "qr_upi"


class ForeignQrError(ProblemError):
    status = 422
    code = "qr_foreign"


class UnknownQrError(ProblemError):
    """The token was rotated or never existed."""

    status = 422
    code = "qr_unknown"


class PaymentAlreadyRefundedError(ProblemError):
    status = 409
    code = "payment_already_refunded"


class RefundWindowClosedError(ProblemError):
    status = 409
    code = "refund_window_closed"


class RefundTooLargeError(ProblemError):
    """`amountPaise` is the amount of the payment."""

    status = 422
    code = "refund_exceeds_payment"


class OwnPaymentRefundError(ProblemError):
    status = 403
    code = "own_payment_refund"


class PayerDeletedError(ProblemError):
    status = 409
    code = "payer_account_deleted"
