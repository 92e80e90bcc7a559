"""RFC 9457 problem documents. Each subclass of ProblemError declares one stable code."""

from datetime import datetime
from typing import ClassVar, TypedDict, Unpack
from uuid import UUID

from pegwise.core.schemas import ApiModel


class FieldError(ApiModel):
    field: str
    message: str


class ChangedLine(ApiModel):
    """A cart line whose price or stock differs from what the customer saw."""

    product_id: UUID
    price_paise: int | None
    in_stock: bool


class Problem(ApiModel):
    title: str
    status: int
    code: str
    detail: str
    retry_at: datetime | None = None
    amount_paise: int | None = None
    min_age: int | None = None
    remaining_attempts: int | None = None
    reason: str | None = None
    field_errors: list[FieldError] | None = None
    changed_lines: list[ChangedLine] | None = None


class ProblemExtensions(TypedDict, total=False):
    retry_at: datetime | None
    amount_paise: int
    min_age: int
    remaining_attempts: int
    reason: str
    field_errors: list[FieldError]
    changed_lines: list[ChangedLine]


class ProblemError(Exception):
    """A refusal. It rolls the transaction back unless `commits_transaction` is set."""

    status: ClassVar[int]
    code: ClassVar[str]
    # Set on errors that record a failure, such as a wrong code, so that the record survives.
    commits_transaction: ClassVar[bool] = False

    def __init__(self, detail: str, **extensions: Unpack[ProblemExtensions]) -> None:
        super().__init__(detail)
        self.detail = detail
        self.extensions = extensions


class InvalidRequestError(ProblemError):
    status = 422
    code = "invalid_request"


class NotFoundError(ProblemError):
    status = 404
    code = "not_found"


class MethodNotAllowedError(ProblemError):
    status = 405
    code = "method_not_allowed"


class UnauthenticatedError(ProblemError):
    status = 401
    code = "unauthenticated"


class ForbiddenError(ProblemError):
    status = 403
    code = "forbidden"


class RateLimitedError(ProblemError):
    status = 429
    code = "rate_limited"
