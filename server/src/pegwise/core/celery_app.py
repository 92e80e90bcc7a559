"""The Celery application that runs the features' sweeps."""

import asyncio
import logging
import secrets
from collections.abc import Callable

from celery import Celery

from pegwise.core.features import import_feature_modules
from pegwise.core.json_logging import request_id_variable
from pegwise.core.resources import Resources
from pegwise.core.settings import Settings
from pegwise.core.sweeps import Sweep

logger = logging.getLogger(__name__)

SWEEP_TASK_NAME = "pegwise.run_sweep"


def create_celery_app(
    settings: Settings, resources_factory: Callable[[Settings], Resources]
) -> Celery:
    import_feature_modules("models")
    sweeps: dict[str, Sweep] = {
        sweep.function.__name__: sweep
        for module in import_feature_modules("tasks")
        for sweep in module.SWEEPS
    }
    app = Celery("pegwise", broker=str(settings.redis_url))
    app.conf.update(task_ignore_result=True, broker_connection_max_retries=None)

    async def run_with_resources(sweep: Sweep) -> None:
        # Connections belong to one event loop, so each run opens its own.
        resources = resources_factory(settings)
        try:
            await sweep.function(resources)
        finally:
            await resources.close()

    @app.task(name=SWEEP_TASK_NAME)
    def run_sweep(name: str) -> None:
        request_id_variable.set(secrets.token_hex(8))
        try:
            asyncio.run(run_with_resources(sweeps[name]))
        except Exception:
            # Celery's own report would quote the exception's message. The next run is the retry.
            logger.exception("Sweep %s failed.", name)

    for name, sweep in sweeps.items():
        # `expires` drops the runs that queue up while no worker is running.
        app.add_periodic_task(
            sweep.interval_seconds, run_sweep.s(name), name=name, expires=sweep.interval_seconds * 3
        )
    return app
