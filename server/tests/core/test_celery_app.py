import asyncio
import json
from types import SimpleNamespace

from pegwise.core import celery_app
from pegwise.core.json_logging import JsonFormatter
from pegwise.core.resources import create_resources
from pegwise.core.sweeps import Sweep


async def test_failed_sweep_is_logged_without_its_message(resources, monkeypatch, caplog):
    async def expire_codes(_resources):
        raise ValueError("K7M4QX")

    module = SimpleNamespace(SWEEPS=[Sweep(expire_codes, interval_seconds=1)])
    monkeypatch.setattr(celery_app, "import_feature_modules", lambda _name: [module])
    app = celery_app.create_celery_app(resources.settings, create_resources)
    caplog.handler.setFormatter(JsonFormatter())

    await asyncio.to_thread(app.tasks[celery_app.SWEEP_TASK_NAME], "expire_codes")

    assert json.loads(caplog.text)["message"] == "Sweep expire_codes failed."
    assert "K7M4QX" not in caplog.text
