"""Real ids and other valid values, which take a generated request past the first checks."""

from datetime import timedelta

from pegwise.scanpay.qr import format_qr_text
from pegwise.support.models import Ticket, TicketKind
from pegwise.topups.models import TopUp
from tests.support.payments import get_json, post_scan_payment, post_top_up
from tests.support.price_lists import create_csv
from tests.support.shop import PRICE_PAISE
from tests.support.tickets import create_image, open_ticket

AMOUNT_PAISE = 10_000
OTHER_PHONE = "+919123456780"


async def create_known_values(shop, admin, now):
    """Create one of each resource and return values by the name of their parameter or field."""
    client, customer, store = shop.client, shop.customer, shop.store
    order = await shop.place_order()
    gift = await shop.send_gift(admin)
    top_up = await post_top_up(client, customer, AMOUNT_PAISE)
    payment = await post_scan_payment(client, customer, store, AMOUNT_PAISE)
    ticket = await open_ticket(client, customer, [create_image()])
    statements = await get_json(client, shop.staff, f"/stores/{store.id}/statements")
    closure_times = {
        "startsAt": (now + timedelta(days=5)).isoformat(),
        "endsAt": (now + timedelta(days=6)).isoformat(),
    }
    closure = await shop.post(
        f"/admin/areas/{store.area_id}/closures", closure_times | {"reason": "Dry day"}, admin
    )
    return {
        **shop.build_cart(),
        **closure_times,
        "amountPaise": AMOUNT_PAISE,
        "areaId": store.area_id,
        "closureId": closure.json()["closure"]["id"],
        "dob": "1990-08-14",
        "file": create_csv("Name,Volume,Price", "Harbour Dark Rum,750,810"),
        "giftId": gift["id"],
        "lat": store.lat,
        "lng": store.lng,
        "orderId": order["id"],
        "paymentId": payment.json()["id"],
        "phone": OTHER_PHONE,
        "photoId": ticket["photoUrls"][0].rpartition("/")[2],
        "photos": [create_image()],
        "pricePaise": PRICE_PAISE,
        "productId": str(shop.product.id),
        "qrText": format_qr_text(store),
        "recipientPhone": OTHER_PHONE,
        "statementId": statements["items"][0]["id"],
        "ticketId": ticket["id"],
        "topUpId": top_up.json()["id"],
        "userId": str(shop.staff.id),
    }


async def prepare_rare_state(factory, path, known_values):
    """Put a known row in the state without which the operation at `path` answers 404."""
    if path == "/admin/tickets/{ticketId}/payout":
        await factory.update_row(Ticket, known_values["ticketId"], kind=TicketKind.CLOSED_WALLET)
    elif path == "/admin/late-topups/{topUpId}/refund":
        now = factory.resources.clock()
        await factory.update_row(TopUp, known_values["topUpId"], late_success_at=now)
