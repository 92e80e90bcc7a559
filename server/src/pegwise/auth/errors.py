from pegwise.core.errors import ProblemError


class WrongCodeError(ProblemError):
    status = 400
    code = "code_wrong"
    commits_transaction = True


class CodeExpiredError(ProblemError):
    status = 400
    code = "code_expired"


class CodeLockedError(ProblemError):
    status = 429
    code = "code_locked"
    commits_transaction = True


class ResendTooSoonError(ProblemError):
    status = 429
    code = "resend_too_soon"


class AgeBlockedError(ProblemError):
    status = 403
    code = "age_blocked"
    commits_transaction = True
