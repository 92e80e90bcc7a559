"""The background worker. Run with `celery -A pegwise.worker worker` and `... beat`."""

from celery.signals import setup_logging

from pegwise.core.celery_app import create_celery_app
from pegwise.core.json_logging import configure_logging
from pegwise.core.resources import create_resources
from pegwise.core.settings import load_settings

settings = load_settings()
app = create_celery_app(settings, create_resources)


@setup_logging.connect
def replace_celery_logging(**_: object) -> None:
    configure_logging(settings.log_level)
