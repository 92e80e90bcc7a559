"""The production API plus the /dev routes and CORS for the browser preview."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.server import control_panel_routes, fixture_routes, payment_page
from dev.server.inbox import SmsInbox
from pegwise.core.resources import Resources
from pegwise.main import create_app

# The /dev routes need no sign-in, so pages from the internet must not be able to read them.
LOCAL_ORIGIN_PATTERN = r"http://(localhost|(127|10|172|192)(\.\d+){3})(:\d+)?"


def create_dev_app(resources: Resources, inbox: SmsInbox) -> FastAPI:
    app = create_app(resources)
    app.state.inbox = inbox
    for module in (control_panel_routes, fixture_routes, payment_page):
        app.include_router(module.router, prefix="/dev")
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCAL_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Content-Disposition"],
    )
    return app
