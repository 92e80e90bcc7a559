from datetime import timedelta

import pytest

from pegwise.areas.models import Closure
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.stores.summary import load_store_summaries


async def load_summary(resources, store, point=None):
    async with open_unit_of_work(resources) as unit:
        return (await load_store_summaries(unit, [store.id], point))[store.id]


@pytest.mark.parametrize(
    ("point", "expected_meters"),
    [((13.0418, 80.2341), 0), ((13.0518, 80.2341), 1112), ((-13.0418, -99.7659), 20_015_087)],
)
async def test_distance_is_the_great_circle_distance(resources, factory, point, expected_meters):
    store = await factory.create_store(lat=13.0418, lng=80.2341)

    assert (await load_summary(resources, store, point)).distance_meters == expected_meters


async def test_distance_is_null_without_a_point(resources, factory):
    assert (await load_summary(resources, await factory.create_store())).distance_meters is None


async def test_open_intervals_cover_the_next_four_days(resources, factory, clock):
    summary = await load_summary(resources, await factory.create_store())

    assert summary.open_intervals[0].opens_at == clock.now
    assert summary.open_intervals[-1].closes_at == clock.now + timedelta(days=4)


@pytest.mark.parametrize("scope", ["area_id", "store_id"])
async def test_closure_is_removed_from_open_intervals(resources, factory, clock, scope):
    store = await factory.create_store()
    ends_at = clock.now + timedelta(hours=2)
    scope_value = store.id if scope == "store_id" else store.area_id
    await factory.add_row(
        Closure(starts_at=clock.now, ends_at=ends_at, reason="Dry day", **{scope: scope_value})
    )

    assert (await load_summary(resources, store)).open_intervals[0].opens_at == ends_at
