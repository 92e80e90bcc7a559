from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from starlette.websockets import WebSocketState

from pegwise.events.connection import EventConnection

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    """Tell the app what to refetch. `pegwise.events.schemas` has the messages."""
    state = websocket.app.state
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        connection = EventConnection(websocket, state.resources, state.event_hub)
        close_code = await connection.serve_client()
        if websocket.client_state == WebSocketState.CONNECTED:
            await websocket.close(close_code)
