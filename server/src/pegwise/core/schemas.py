"""The base model and the field types that requests and responses share."""

from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_AMOUNT_PAISE = 1_000_000_000

# PostgreSQL cannot store NUL, so every string that reaches a query has this base type.
InputText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Paise = Annotated[int, Field(strict=True, ge=1, le=MAX_AMOUNT_PAISE)]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
AreaId = Annotated[str, Field(pattern=r"^[a-z-]{1,40}$")]

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON and in query strings."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None
