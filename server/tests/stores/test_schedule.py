from datetime import datetime

from pegwise.core.clock import INDIA_TIME_ZONE
from pegwise.stores.schedule import Interval, compute_open_intervals


def create_time(day, hour):
    return datetime(2027, 1, day, hour, tzinfo=INDIA_TIME_ZONE)


MONDAY = Interval(create_time(11, 0), create_time(12, 0))


def test_hours_of_the_previous_day_continue_past_midnight():
    hours = [{"day": 6, "opens": "18:00", "closes": "02:00"}]

    assert compute_open_intervals(hours, [], MONDAY) == [(create_time(11, 0), create_time(11, 2))]


def test_consecutive_full_days_merge_into_one_interval():
    hours = [{"day": day, "opens": "06:00", "closes": "06:00"} for day in range(7)]

    assert compute_open_intervals(hours, [], MONDAY) == [MONDAY]


def test_closure_splits_an_interval():
    hours = [{"day": 0, "opens": "12:00", "closes": "22:00"}]
    closure = Interval(create_time(11, 14), create_time(11, 16))

    assert compute_open_intervals(hours, [closure], MONDAY) == [
        (create_time(11, 12), create_time(11, 14)),
        (create_time(11, 16), create_time(11, 22)),
    ]
