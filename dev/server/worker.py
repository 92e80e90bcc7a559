"""The Celery application of the development backend."""

from dev.server.settings import DevSettings, create_dev_resources
from pegwise.core.celery_app import create_celery_app

settings = DevSettings()
app = create_celery_app(settings, lambda _: create_dev_resources(settings))
# A queue per API_PORT keeps backends that share a Redis from running each other's sweeps.
app.conf.update(
    task_default_queue=f"pegwise-dev-{settings.api_port}", worker_enable_remote_control=False
)
