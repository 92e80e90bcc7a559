from pydantic import Field, computed_field

from pegwise.core.schemas import ApiModel, InputText


class ProfileChange(ApiModel):
    name: InputText = Field(min_length=1, max_length=60)


class DeletionStatus(ApiModel):
    open_order_count: int
    sent_gift_count: int = Field(description="Sent and not yet redeemed or refunded.")
    received_gift_count: int = Field(description="The user can redeem or decline these.")
    has_pending_top_up: bool
    balance_paise: int = Field(description="It does not block; support returns it to its source.")

    @computed_field  # type: ignore[prop-decorator]  # mypy rejects decorators on a property.
    @property
    def can_delete(self) -> bool:
        return not (
            self.open_order_count
            or self.sent_gift_count
            or self.received_gift_count
            or self.has_pending_top_up
        )
