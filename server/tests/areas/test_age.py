from datetime import UTC, date, datetime

from pegwise.areas.age import compute_age, is_of_age


def test_leap_day_birthday_counts_from_first_of_march():
    dob = date(2004, 2, 29)

    assert (compute_age(dob, date(2025, 2, 28)), compute_age(dob, date(2025, 3, 1))) == (20, 21)


def test_birthday_starts_at_midnight_in_india():
    assert is_of_age(date(2006, 1, 12), 21, datetime(2027, 1, 11, 18, 30, tzinfo=UTC))
