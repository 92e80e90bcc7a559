from pegwise.core.errors import ProblemError


class PinOutsideAreaError(ProblemError):
    status = 422
    code = "pin_outside_area"


class LicenceNumberTakenError(ProblemError):
    status = 409
    code = "licence_number_taken"


class UserIsAdminError(ProblemError):
    status = 409
    code = "user_is_admin"
