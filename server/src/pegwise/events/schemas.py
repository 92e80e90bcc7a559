"""The messages of the WebSocket at /events."""

from enum import IntEnum
from typing import Any, Literal

from pydantic import Field, RootModel
from pydantic.json_schema import models_json_schema

from pegwise.core.schemas import ApiModel
from pegwise.events.publisher import Topic


class CloseCode(IntEnum):
    NORMAL = 1000
    # No token arrived in time. Unlike UNAUTHENTICATED, this does not sign the app out.
    TOKEN_TIMEOUT = 4408
    UNAUTHENTICATED = 4401
    # Redis or PostgreSQL is unavailable: the app polls until it can reconnect.
    TRY_AGAIN_LATER = 1013


class EventCredentials(ApiModel):
    """The first and only message from the client."""

    token: str = Field(pattern=r"^[!-~]{1,1000}$")


class ReadyMessage(ApiModel):
    """No event from now on is missed, so the client refetches what it shows."""

    type: Literal["ready"] = "ready"


class TopicMessage(ApiModel):
    type: Literal["event"] = "event"
    topic: Topic


class PingMessage(ApiModel):
    type: Literal["ping"] = "ping"


class EventMessage(RootModel[ReadyMessage | TopicMessage | PingMessage]):
    """A message from the server. Close code 4401 means that the session is not valid."""


def declare_event_messages(document: dict[str, Any]) -> None:
    """Add the messages to the components of the OpenAPI `document`, which has no WebSockets."""
    _, schema = models_json_schema(
        [(EventCredentials, "validation"), (EventMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"].update(schema["$defs"])
