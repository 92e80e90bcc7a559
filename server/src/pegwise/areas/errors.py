from pegwise.core.errors import ProblemError


class UnderAgeError(ProblemError):
    status = 403
    code = "under_age"


class AreaInactiveError(ProblemError):
    status = 409
    code = "area_inactive"


class AreaClosedError(ProblemError):
    status = 409
    code = "area_closed"
