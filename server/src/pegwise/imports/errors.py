"""Refusals of a whole file (ProblemError) and of one row (RowError)."""

from enum import StrEnum

from pegwise.core.errors import ProblemError
from pegwise.core.schemas import ApiModel


class ImportFileTooLargeError(ProblemError):
    status = 413
    code = "import_file_too_large"


class ImportTooManyRowsError(ProblemError):
    status = 413
    code = "import_too_many_rows"


class ImportFileUnreadableError(ProblemError):
    status = 422
    code = "import_file_unreadable"


class ImportHeaderMissingError(ProblemError):
    status = 422
    code = "import_header_missing"


class ImportSheetAmbiguousError(ProblemError):
    status = 422
    code = "import_sheet_ambiguous"


class ImportColumnUnresolvedError(ProblemError):
    status = 422
    code = "import_column_unresolved"


class RejectionReason(StrEnum):
    EXTRA_CELLS = "extra_cells"
    NAME_MISSING = "name_missing"
    NAME_INVALID = "name_invalid"
    VOLUME_MISSING = "volume_missing"
    VOLUME_INVALID = "volume_invalid"
    PRICE_MISSING = "price_missing"
    PRICE_INVALID = "price_invalid"
    PRICE_AMBIGUOUS = "price_ambiguous"
    FLAG_INVALID = "flag_invalid"
    DUPLICATE = "duplicate"
    CONFLICT = "conflict"
    # A row of a store list.
    STORE_INVALID = "store_invalid"


class RowError(Exception):
    def __init__(self, reason: RejectionReason, detail: str) -> None:
        super().__init__(detail)
        self.reason = reason
        self.detail = detail


class RejectedRow(ApiModel):
    line_number: int
    # The drink's name or the store's number, as the file has it.
    name: str
    reason: RejectionReason
    detail: str
