"""The page behind the link in a gift SMS. It reads no gift, so it can reveal nothing of one."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from pegwise.core.unit_of_work import Unit

router = APIRouter()

templates = Environment(loader=PackageLoader("pegwise.gifts"), autoescape=True)

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}


@router.get("/g/{giftId}", response_class=HTMLResponse)
async def show_gift_landing_page(
    unit: Unit, gift_id: Annotated[UUID, Path(alias="giftId")]
) -> HTMLResponse:
    """Show the public page that opens a gift in the app or says how to install it."""
    settings = unit.resources.settings
    page = templates.get_template("landing_page.html").render(
        app_link=f"pegwise://gift/{gift_id}",
        android_install_url=settings.android_install_url,
        ios_install_url=settings.ios_install_url,
    )
    return HTMLResponse(page, headers=PAGE_HEADERS)
