import asyncio

from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis.stateful import run_state_machine_as_test

from tests.reconciliation.money_machine import MoneyMachine
from tests.support.payments import install_fake_provider

MACHINE_SETTINGS = settings(
    max_examples=8,
    stateful_step_count=25,
    # Shrinking replays hundreds of sequences, which takes minutes; a failure prints its steps.
    phases=[Phase.generate],
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)
RATE_LIMIT_OVERRIDES = {"code_requests_per_phone_per_hour": 100, "gifts_per_sender_per_day": 100}


async def test_no_sequence_of_operations_loses_or_creates_money(
    client, resources, factory, tmp_path
):
    install_fake_provider(resources, tmp_path)
    resources.settings = resources.settings.model_copy(update=RATE_LIMIT_OVERRIDES)
    event_loop = asyncio.get_running_loop()

    @seed(20270111)
    def create_machine():
        return MoneyMachine(event_loop, client, factory)

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=MACHINE_SETTINGS)
