from datetime import date, datetime

from pegwise.areas.errors import UnderAgeError
from pegwise.core.clock import get_local_date


def compute_age(dob: date, today: date) -> int:
    """Return completed years. A birthday on 29 February counts from 1 March in a common year."""
    return today.year - dob.year - ((today.month, today.day) < (dob.month, dob.day))


def is_of_age(dob: date | None, min_age: int, now: datetime) -> bool:
    return dob is not None and compute_age(dob, get_local_date(now)) >= min_age


def check_age(dob: date | None, min_age: int, now: datetime) -> None:
    if not is_of_age(dob, min_age, now):
        raise UnderAgeError(f"The user is below the area's minAge of {min_age}.", min_age=min_age)
