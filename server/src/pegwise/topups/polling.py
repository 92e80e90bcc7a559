"""Calls to the provider. They have a timeout and hold no database connection."""

import asyncio
import logging
from collections.abc import Awaitable
from typing import TypeVar

from pegwise.core.resources import Resources
from pegwise.core.unit_of_work import open_unit_of_work
from pegwise.topups.models import TopUp
from pegwise.topups.service import apply_payment_status
from pegwise.wallet.models import TransactionStatus

logger = logging.getLogger(__name__)

# Two calls in a row stay below the 10 seconds after which the app offers a retry.
PROVIDER_TIMEOUT_SECONDS = 4.0

ResultT = TypeVar("ResultT")


async def call_provider(call: Awaitable[ResultT]) -> ResultT | None:
    """Return None if the call fails or times out; the top-up then stays as it is."""
    try:
        return await asyncio.wait_for(call, PROVIDER_TIMEOUT_SECONDS)
    # The provider is the operator's code, so its exception types are unknown.
    except Exception as error:
        logger.warning("The TopUpProvider call failed with %s.", type(error).__name__)
        return None


async def refresh_top_up(resources: Resources, top_up: TopUp) -> TopUp:
    """Ask the provider about `top_up`, store the answer and return the current row.

    The caller has committed, so that it holds neither a lock nor a pooled connection.
    """
    payment_url = payment_status = None
    if provider := resources.top_up_provider:
        is_payable = (
            top_up.status == TransactionStatus.PENDING and top_up.expires_at > resources.clock()
        )
        if is_payable and top_up.payment_url is None:
            payment_url = await call_provider(provider.create(top_up.id, top_up.amount_paise))
        payment_status = await call_provider(provider.status(top_up.id))

    async with open_unit_of_work(resources) as unit:
        current = await unit.session.get_one(TopUp, top_up.id, with_for_update=True)
        current.payment_url = current.payment_url or payment_url
        await apply_payment_status(unit, current, payment_status)
    return current
