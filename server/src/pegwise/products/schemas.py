from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from pegwise.catalogue.models import Genre
from pegwise.core.pagination import MAX_PAGE_SIZE
from pegwise.core.schemas import ApiModel, InputText
from pegwise.products.keys import compute_compact_name

MAX_NAME_LENGTH = 120
MIN_VOLUME_ML = 50
MAX_VOLUME_ML = 50_000


class ProductRecord(ApiModel):
    id: UUID
    name: str
    genre: Genre
    volume_ml: int


class ProductInput(ApiModel):
    name: Annotated[InputText, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
    genre: Genre
    volume_ml: int = Field(strict=True, ge=MIN_VOLUME_ML, le=MAX_VOLUME_ML)

    @field_validator("name")
    @classmethod
    def validate_name(cls, name: str) -> str:
        if not compute_compact_name(name):
            raise ValueError("name has no letter or digit")
        return " ".join(name.split())


class ProductFilter(ApiModel):
    q: Annotated[InputText, Field(max_length=100)] = ""
    genre: Genre | None = None
    cursor: UUID | None = None
    limit: int = Field(default=50, ge=1, le=MAX_PAGE_SIZE)
