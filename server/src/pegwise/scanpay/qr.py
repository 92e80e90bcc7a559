"""The text of a store's payment QR."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.scanpay.errors import ForeignQrError, UnknownQrError, UpiQrError
from pegwise.stores.models import Store

QR_PREFIX = "pegwise-pay:"
# A UPI link, and the payload format field that starts an EMV merchant QR such as Bharat QR.
UPI_PREFIXES = ("upi://", "000201")


def format_qr_text(store: Store) -> str:
    return QR_PREFIX + store.qr_token


async def load_store_id_by_qr(session: AsyncSession, qr_text: str) -> UUID:
    if qr_text.lower().startswith(UPI_PREFIXES):
        raise UpiQrError("qrText is a UPI payment code, which the wallet cannot pay.")
    if not qr_text.startswith(QR_PREFIX):
        raise ForeignQrError("qrText is not a Pegwise payment code.")
    qr_token = qr_text.removeprefix(QR_PREFIX)
    store_id = await session.scalar(select(Store.id).where(Store.qr_token == qr_token))
    if store_id is None:
        raise UnknownQrError("The token in qrText was rotated or belongs to no store.")
    return store_id
