"""One fixed text per message: Indian operators deliver only registered (DLT) templates.

Every text is GSM-7. A code message is at most 140 bytes and ends with the Android app hash.
"""


def format_sign_in_code_sms(code: str, app_hash: str) -> str:
    return f"{code} is your Pegwise sign-in code. Valid for 10 minutes. Do not share it. {app_hash}"


def format_order_code_sms(code: str, app_hash: str) -> str:
    return f"{code} confirms your Pegwise order. Valid for 10 minutes. Do not share it. {app_hash}"
