from fastapi import APIRouter

from pegwise.auth.dependencies import Admin
from pegwise.core.counting import count_rows
from pegwise.core.unit_of_work import Unit
from pegwise.earnings.models import Statement, StatementStatus
from pegwise.operations import area_router, store_router, user_router
from pegwise.operations.schemas import AdminOverview
from pegwise.support.models import Ticket, TicketStatus
from pegwise.topups.models import TopUp

router = APIRouter(prefix="/admin", tags=["operations"])
router.include_router(area_router.router)
router.include_router(store_router.router)
router.include_router(user_router.router)


@router.get("/overview")
async def get_admin_overview(unit: Unit, _: Admin) -> AdminOverview:
    """Count the tickets, statements and late top-ups that wait for an admin."""
    session = unit.session
    is_unpaid = Statement.status == StatementStatus.UNPAID
    return AdminOverview(
        open_ticket_count=await count_rows(session, Ticket.status == TicketStatus.OPEN),
        unpaid_statement_count=await count_rows(session, is_unpaid),
        late_top_up_count=await count_rows(
            session, TopUp.late_success_at.is_not(None), TopUp.refunded_at.is_(None)
        ),
    )
