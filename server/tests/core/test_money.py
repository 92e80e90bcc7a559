import pytest

from pegwise.core.money import format_rupees


@pytest.mark.parametrize(
    ("amount_paise", "expected_text"),
    [(0, "₹0"), (84_000, "₹840"), (125_005, "₹1,250.05"), (12_000_000, "₹1,20,000")],
)
def test_amount_uses_indian_grouping(amount_paise, expected_text):
    assert format_rupees(amount_paise) == expected_text
