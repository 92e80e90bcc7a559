"""One JSON object per log line, with no code, token or phone number in it."""

import logging
import re
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

import orjson

from pegwise.core.outages import get_sqlstate

request_id_variable: ContextVar[str | None] = ContextVar("request_id", default=None)

SENSITIVE_PATTERN = re.compile(
    r"""
    (?P<uuid>\b[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}\b)
    | \?\S*=\S*                 # a query string
    | \beyJ[\w.-]+              # a bearer token
    | \+?\d(?:[ -]?\d){9,}      # a phone number
    | \b\d{6}\b                 # a one-time code
    """,
    re.VERBOSE,
)


def redact_text(text: str) -> str:
    """Protect against messages from libraries; this project's own messages hold only ids."""
    return SENSITIVE_PATTERN.sub(lambda match: match["uuid"] or "[redacted]", text)


def describe_exception(error: BaseException) -> dict[str, object]:
    """Return the type, stack and cause of `error`. Its message can quote any input: omit it."""
    cause = error.__cause__ or (None if error.__suppress_context__ else error.__context__)
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "sqlstate": get_sqlstate(error),
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
        "cause": describe_exception(cause) if cause else None,
    }


class JsonFormatter(logging.Formatter):
    """A record adds keys to its line with `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "message": redact_text(record.getMessage()),
            "requestId": request_id_variable.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = describe_exception(record.exc_info[1])
        return orjson.dumps(entry).decode()


def configure_logging(level: str) -> None:
    """Send every log record of the process to stderr through JsonFormatter."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    # Uvicorn's access log has raw paths and query strings; RequestLogMiddleware replaces it.
    for name, propagate in (("uvicorn", True), ("uvicorn.access", False)):
        logging.getLogger(name).handlers.clear()
        logging.getLogger(name).propagate = propagate
    # At INFO, Celery logs three lines for each run of each sweep.
    logging.getLogger("celery").setLevel(logging.WARNING)
