from pegwise.core.errors import ProblemError


class UnknownCodeError(ProblemError):
    status = 404
    code = "handover_code_unknown"
    commits_transaction = True


class CodeEntryLockedError(ProblemError):
    status = 429
    code = "handover_locked"
    commits_transaction = True


class OwnHandoverError(ProblemError):
    """Staff cannot hand over or refund their own order or gift."""

    status = 403
    code = "handover_own_purchase"
