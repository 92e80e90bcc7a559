from enum import StrEnum
from typing import Annotated

from fastapi import UploadFile
from pydantic import Field

from pegwise.catalogue.models import Genre
from pegwise.core.schemas import ApiModel, InputText
from pegwise.imports.errors import RejectedRow

ChosenTitle = Annotated[InputText, Field(max_length=120)] | None


class PriceListField(StrEnum):
    NAME = "name"
    VOLUME = "volume"
    PRICE = "price"
    GENRE = "genre"
    STOCK = "stock"


class PriceListUpload(ApiModel):
    """A CSV or XLSX file of at most 5 MB. Each column option is one of the preview's titles."""

    file: UploadFile
    name_column: ChosenTitle = None
    volume_column: ChosenTitle = None
    price_column: ChosenTitle = None
    genre_column: ChosenTitle = None
    stock_column: ChosenTitle = None

    @property
    def chosen_titles(self) -> dict[str, str | None]:
        return {field: getattr(self, f"{field}_column") for field in PriceListField}


class ConfirmedPriceListUpload(PriceListUpload):
    catalogue_version: int = Field(ge=0, description="The value that the preview returned.")


class PriceListColumn(ApiModel):
    title: str
    sample: str = Field(description="The column's cell in the first row.")


class PriceListFieldMapping(ApiModel):
    field: PriceListField
    title: str | None = Field(description="The column in use.")
    needs_choice: bool
    suggested_titles: list[str]


class PriceListPreviewRow(ApiModel):
    line_number: int
    name: str
    genre: Genre
    volume_ml: int
    price_paise: int
    in_stock: bool
    previous_price_paise: int | None
    previous_in_stock: bool | None
    is_large_change: bool = Field(description="The price changes by more than 30%.")


class PriceListCounts(ApiModel):
    new_count: int
    changed_count: int
    unchanged_count: int
    rejected_count: int


class PriceListChanges(PriceListCounts):
    """Each list holds its first 300 rows. `changedRows` starts with the large changes."""

    large_change_count: int
    new_rows: list[PriceListPreviewRow]
    changed_rows: list[PriceListPreviewRow]
    unchanged_rows: list[PriceListPreviewRow]
    rejected_rows: list[RejectedRow]


class PriceListPreview(ApiModel):
    columns: list[PriceListColumn]
    mappings: list[PriceListFieldMapping]
    changes: PriceListChanges | None = Field(description="Null while a mapping needs a choice.")
    catalogue_version: int
