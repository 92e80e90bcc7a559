def get_refusal(response):
    """The status and problem code of an error response, for comparison as one pair."""
    return response.status_code, response.json().get("code")
