"""A TopUpProvider for tests and development. Its state is in files, so processes share it."""

from pathlib import Path
from uuid import UUID, uuid4

from pydantic import BaseModel

from pegwise.adapters.top_up_provider import PaymentStatus


class FakePayment(BaseModel):
    amount_paise: int
    status: PaymentStatus = PaymentStatus.PENDING


class FakeTopUpProvider:
    """A payment stays pending until `set_status` changes it."""

    def __init__(self, state_directory: Path, base_url: str = "https://payments.test") -> None:
        state_directory.mkdir(parents=True, exist_ok=True)
        self._state_directory = state_directory
        self._outage_path = state_directory / "unreachable"
        self._base_url = base_url

    async def create(self, top_up_id: UUID, amount_paise: int) -> str:
        self._check_reachable()
        if self.find_payment(top_up_id) is None:
            self._write_payment(top_up_id, FakePayment(amount_paise=amount_paise))
        return f"{self._base_url}/dev/payments/{top_up_id}"

    async def status(self, top_up_id: UUID) -> PaymentStatus:
        self._check_reachable()
        payment = self.find_payment(top_up_id)
        return payment.status if payment else PaymentStatus.PENDING

    def find_payment(self, top_up_id: UUID | str) -> FakePayment | None:
        path = self._get_payment_path(top_up_id)
        return FakePayment.model_validate_json(path.read_text()) if path.exists() else None

    def set_status(self, top_up_id: UUID | str, status: PaymentStatus) -> None:
        payment = self.find_payment(top_up_id)
        if payment is None:
            raise KeyError(f"No payment has top_up_id {top_up_id}.")
        payment.status = status
        self._write_payment(top_up_id, payment)

    def set_reachable(self, is_reachable: bool) -> None:
        if is_reachable:
            self._outage_path.unlink(missing_ok=True)
        else:
            self._outage_path.touch()

    def _check_reachable(self) -> None:
        if self._outage_path.exists():
            raise ConnectionError("The fake TopUpProvider is set to be unreachable.")

    def _get_payment_path(self, top_up_id: UUID | str) -> Path:
        return self._state_directory / f"{top_up_id}.json"

    def _write_payment(self, top_up_id: UUID | str, payment: FakePayment) -> None:
        # The rename is atomic, so another process never reads a partial file.
        temporary_path = self._state_directory / f"{uuid4()}.tmp"
        temporary_path.write_text(payment.model_dump_json())
        temporary_path.replace(self._get_payment_path(top_up_id))
