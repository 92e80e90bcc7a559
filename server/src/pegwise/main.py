"""The API. Run with `uvicorn --factory pegwise.main:create_production_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from pegwise.core.error_handlers import declare_problems, register_error_handlers
from pegwise.core.errors import Problem
from pegwise.core.features import import_feature_modules
from pegwise.core.resources import Resources, create_resources
from pegwise.core.settings import Settings


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.resources.close()


def create_api() -> FastAPI:
    """Return the routes without resources, which is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="Pegwise API",
        version=version("pegwise"),
        lifespan=manage_lifespan,
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": Problem, "description": "A problem document."}},
        openapi_url=None,
    )
    register_error_handlers(app)
    for module in import_feature_modules("router"):
        app.include_router(module.router)
    return app


def create_openapi_document() -> dict[str, object]:
    document = create_api().openapi()
    declare_problems(document)
    return document


def create_app(resources: Resources) -> FastAPI:
    app = create_api()
    app.state.resources = resources
    return app


def create_production_app() -> FastAPI:
    return create_app(create_resources(Settings()))
