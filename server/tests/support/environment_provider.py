"""A TopUpProvider that a process loads through its TOP_UP_PROVIDER setting."""

import os
from pathlib import Path

from tests.support.fake_top_up_provider import FakeTopUpProvider


def create_provider():
    return FakeTopUpProvider(Path(os.environ["PAYMENT_STATE_DIRECTORY"]))
