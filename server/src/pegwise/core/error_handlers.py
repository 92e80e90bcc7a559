"""Conversion of exceptions to problem documents, and their declaration in the OpenAPI file."""

from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from pegwise.core.errors import (
    FieldError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    Problem,
    ProblemError,
)

PROBLEM_MEDIA_TYPE = "application/problem+json"


class BodyTooLargeError(ProblemError):
    status = 413
    code = "body_too_large"


def create_problem_response(error: ProblemError) -> Response:
    problem = Problem(
        title=HTTPStatus(error.status).phrase,
        status=error.status,
        code=error.code,
        detail=error.detail,
        **error.extensions,
    )
    return Response(problem.model_dump_json(), error.status, media_type=PROBLEM_MEDIA_TYPE)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ProblemError)
    async def handle_problem(_: Request, error: ProblemError) -> Response:
        return create_problem_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        field_errors = [
            FieldError(field=".".join(map(str, item["loc"][1:])), message=item["msg"])
            for item in error.errors()
        ]
        detail = "; ".join(f"{item.field}: {item.message}" for item in field_errors)
        return create_problem_response(InvalidRequestError(detail, field_errors=field_errors))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> Response:
        error_classes = {404: NotFoundError, 405: MethodNotAllowedError, 413: BodyTooLargeError}
        error_class = error_classes.get(error.status_code, InvalidRequestError)
        response = create_problem_response(error_class(error.detail))
        response.headers.update(error.headers or {})
        return response


def declare_problems(document: dict[str, Any]) -> None:
    """List every problem code in the OpenAPI `document` and set the media type of errors."""
    schemas = document["components"]["schemas"]
    codes = sorted(error_class.code for error_class in ProblemError.__subclasses__())
    schemas["Problem"]["properties"]["code"]["enum"] = codes
    for path_item in document["paths"].values():
        for operation in path_item.values():
            operation["responses"]["default"]["content"] = {
                PROBLEM_MEDIA_TYPE: {"schema": {"$ref": "#/components/schemas/Problem"}}
            }
