"""The background worker. Run with `celery -A pegwise.worker worker` and `... beat`."""

from pegwise.core.celery_app import create_celery_app
from pegwise.core.resources import create_resources
from pegwise.core.settings import Settings

app = create_celery_app(Settings(), create_resources)
