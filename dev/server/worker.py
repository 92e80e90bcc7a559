"""The Celery application of the development backend."""

import asyncio

from dev.server.settings import DevSettings, create_dev_resources
from pegwise.core.celery_app import SWEEP_TASK_NAME, create_celery_app
from pegwise.core.sweeps import SweepFunction

settings = DevSettings()
app = create_celery_app(settings, lambda _: create_dev_resources(settings))
# A queue per API_PORT keeps backends that share a Redis from running each other's sweeps.
app.conf.update(
    task_default_queue=f"pegwise-dev-{settings.api_port}", worker_enable_remote_control=False
)


async def request_sweep(function: SweepFunction) -> None:
    """Queue a run of the sweep `function` ahead of its schedule."""
    await asyncio.to_thread(app.tasks[SWEEP_TASK_NAME].delay, function.__name__)
