from datetime import timedelta

from fastapi import APIRouter
from sqlalchemy import func, select

from pegwise.auth.dependencies import Admin, Credentials
from pegwise.auth.sessions import authenticate_token
from pegwise.core.client_address import ClientAddress
from pegwise.core.pagination import PageQuery, fetch_page
from pegwise.core.schemas import Page
from pegwise.core.unit_of_work import Unit
from pegwise.feedback.models import Feedback
from pegwise.feedback.schemas import FeedbackRequest, FeedbackSummary, FeedbackView, RequestedCity
from pegwise.rate_limits.service import consume_rate_limit

RATE_LIMIT_WINDOW = timedelta(hours=1)
FEEDBACK_PER_USER = 5
# Mobile networks put many people behind one address.
FEEDBACK_PER_ADDRESS = 20
MAX_CITY_COUNT = 50

router = APIRouter(tags=["feedback"])


# The empty security requirement declares the token optional.
@router.post("/feedback", status_code=204, openapi_extra={"security": [{}]})
async def send_feedback(
    unit: Unit, credentials: Credentials, address: ClientAddress, request: FeedbackRequest
) -> None:
    """Send a rating, a comment or a city to expand to, with or without sign-in."""
    user_id = (await authenticate_token(unit, credentials.credentials)).id if credentials else None
    limit = FEEDBACK_PER_USER if user_id else FEEDBACK_PER_ADDRESS
    await consume_rate_limit(unit, f"feedback:{user_id or address}", limit, RATE_LIMIT_WINDOW)
    unit.session.add(
        Feedback(
            user_id=user_id,
            rating=request.rating,
            text=request.text or "",
            requested_city=" ".join((request.requested_city or "").split()) or None,
            created_at=unit.now,
        )
    )


@router.get("/admin/feedback")
async def list_feedback(unit: Unit, _: Admin, page: PageQuery) -> Page[FeedbackView]:
    """List feedback, newest first."""
    rows, next_cursor = await fetch_page(unit.session, Feedback, select(Feedback), page)
    return Page(items=[FeedbackView.model_validate(row) for row in rows], next_cursor=next_cursor)


@router.get("/admin/feedback/summary")
async def get_feedback_summary(unit: Unit, _: Admin) -> FeedbackSummary:
    """Return the average rating and the cities that people ask for, ignoring letter case."""
    ratings = await unit.session.execute(
        select(func.count(Feedback.rating), func.avg(Feedback.rating))
    )
    rating_count, average_rating = ratings.one()
    name = func.initcap(Feedback.requested_city).label("name")
    request_count = func.count().label("request_count")
    cities = await unit.session.execute(
        select(name, request_count)
        .where(Feedback.requested_city.is_not(None))
        .group_by(name)
        .order_by(request_count.desc(), name)
        .limit(MAX_CITY_COUNT)
    )
    return FeedbackSummary(
        rating_count=rating_count,
        average_rating=average_rating,
        requested_cities=[RequestedCity.model_validate(city) for city in cities],
    )
