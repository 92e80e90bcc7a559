"""The API application. `pegwise serve` runs it."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from pegwise.core.body_limit import BodyLimitMiddleware
from pegwise.core.error_handlers import declare_problems, register_error_handlers
from pegwise.core.errors import Problem
from pegwise.core.features import import_feature_modules
from pegwise.core.json_logging import configure_logging
from pegwise.core.request_log import RequestLogMiddleware
from pegwise.core.request_rate_limit import RequestRateLimitMiddleware
from pegwise.core.resources import Resources, create_resources
from pegwise.core.settings import load_settings
from pegwise.events.hub import run_event_hub
from pegwise.events.schemas import declare_event_messages

# Python's default of 700 starts several collections in each request that builds a list.
GC_ALLOCATION_THRESHOLD = 20_000


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    async with run_event_hub(resources.redis) as app.state.event_hub:
        yield
    await resources.close()


def create_api() -> FastAPI:
    """Return the routes without resources, which is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="Pegwise API",
        version=version("pegwise"),
        lifespan=manage_lifespan,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": Problem, "description": "A problem document."}},
        openapi_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    register_error_handlers(app)
    for module in import_feature_modules("router"):
        app.include_router(module.router)
    return app


def create_openapi_document() -> dict[str, object]:
    document = create_api().openapi()
    declare_problems(document)
    declare_event_messages(document)
    return document


def create_app(resources: Resources) -> FastAPI:
    app = create_api()
    app.state.resources = resources
    # The middleware added last sees a request first.
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=1)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        RequestRateLimitMiddleware,
        limit=resources.settings.requests_per_address_per_minute,
        clock=resources.clock,
    )
    app.add_middleware(RequestLogMiddleware)
    return app


def create_production_app() -> FastAPI:
    settings = load_settings()
    configure_logging(settings.log_level)
    app = create_app(create_resources(settings))
    # Routes, models and statements live as long as the process; the collector can skip them.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
