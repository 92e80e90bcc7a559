import re


def format_rupees(amount_paise: int, symbol: str = "₹") -> str:
    """Return a non-negative amount with Indian grouping, and paise only if there are some."""
    rupees, paise = divmod(amount_paise, 100)
    grouped_rupees = re.sub(r"(\d)(?=(\d\d)*\d{3}$)", r"\1,", str(rupees))
    return f"{symbol}{grouped_rupees}.{paise:02d}" if paise else f"{symbol}{grouped_rupees}"
