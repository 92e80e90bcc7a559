from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from pegwise.core.schemas import ApiModel, InputText


class FeedbackRequest(ApiModel):
    """`rating` may be left out only with a `requestedCity`."""

    rating: Annotated[int, Field(strict=True, ge=1, le=5)] | None = None
    text: Annotated[InputText, Field(max_length=2000)] | None = None
    requested_city: Annotated[InputText, Field(max_length=80)] | None = None

    @model_validator(mode="after")
    def check_not_empty(self) -> Self:
        if self.rating is None and not self.requested_city:
            raise ValueError("rating or requestedCity is required.")
        return self


class FeedbackView(ApiModel):
    id: UUID
    user_id: UUID | None
    rating: int | None
    text: str
    requested_city: str | None
    created_at: datetime


class RequestedCity(ApiModel):
    name: str
    request_count: int


class FeedbackSummary(ApiModel):
    rating_count: int
    average_rating: float | None
    requested_cities: list[RequestedCity] = Field(description="The 50 most requested, in order.")
