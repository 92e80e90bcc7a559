"""The page that stands in for a payment company's checkout."""

from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse
from fastapi.templating import Jinja2Templates

from pegwise.adapters.top_up_provider import PaymentStatus
from pegwise.core.errors import NotFoundError
from pegwise.core.money import format_rupees
from server.tests.support.fake_top_up_provider import FakeTopUpProvider

router = APIRouter()
templates = Jinja2Templates(directory=Path(__file__).parent)


def render_payment_page(
    request: Request, top_up_id: UUID, new_status: PaymentStatus | None
) -> HTMLResponse:
    provider: FakeTopUpProvider = request.app.state.resources.top_up_provider
    payment = provider.find_payment(top_up_id)
    if payment is None:
        raise NotFoundError(f"No payment has id {top_up_id}.")
    # As at a real provider, a settled payment does not change.
    if new_status and payment.status == PaymentStatus.PENDING:
        provider.set_status(top_up_id, new_status)
        payment.status = new_status
    context = {
        "amount": format_rupees(payment.amount_paise),
        "reference": top_up_id.hex[:8].upper(),
        "status": payment.status,
        "has_chosen": new_status is not None,
    }
    return templates.TemplateResponse(request, "payment_page.html.jinja", context)


@router.get("/payments/{top_up_id}")
async def show_payment(request: Request, top_up_id: UUID) -> HTMLResponse:
    return render_payment_page(request, top_up_id, None)


@router.post("/payments/{top_up_id}")
async def settle_payment(
    request: Request, top_up_id: UUID, status: Annotated[PaymentStatus, Form()]
) -> HTMLResponse:
    return render_payment_page(request, top_up_id, status)
