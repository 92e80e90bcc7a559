from pegwise.core.errors import ProblemError


class SelfGiftError(ProblemError):
    status = 422
    code = "gift_to_self"


class GiftPriceChangedError(ProblemError):
    """`amountPaise` is the current price."""

    status = 409
    code = "gift_price_changed"


class GiftNotStockedError(ProblemError):
    status = 409
    code = "gift_not_stocked"


class GiftWrongAreaError(ProblemError):
    """`reason` is the name of the gift's area."""

    status = 409
    code = "gift_wrong_area"


class GiftLimitError(ProblemError):
    status = 429
    code = "gift_daily_limit"


# The next three are raised before any change to the gift. They commit, because at the counter
# they are failed code entries, whose count must survive.


class GiftRedeemedError(ProblemError):
    status = 409
    code = "gift_redeemed"
    commits_transaction = True


class GiftDeclinedError(ProblemError):
    status = 409
    code = "gift_declined"
    commits_transaction = True


class GiftExpiredError(ProblemError):
    status = 409
    code = "gift_expired"
    commits_transaction = True
