"""A minimal Socket.IO client. It starts no thread, so events keep their order of arrival."""

import json

import websocket

from dev.instagram_payloads import JsonObject

# Engine.IO and Socket.IO packet prefixes.
PING = "2"
PONG = "3"
CONNECT = "40"
EVENT = "42"

# Browsers and Android offer this. The server declines it, so this client cannot decompress.
COMPRESSION_OFFER = "Sec-WebSocket-Extensions: permessage-deflate"


class SocketClient:
    def __init__(self, api_url: str, token: str, timeout_seconds: float = 60) -> None:
        url = f"{api_url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket"
        self.connection = websocket.create_connection(
            url, timeout=timeout_seconds, header=[COMPRESSION_OFFER], skip_utf8_validation=True
        )
        self.connection.recv()
        self.connection.send(CONNECT + json.dumps({"token": token}))

    def receive_event(self) -> tuple[str, JsonObject]:
        """Return the next event's name and payload, answering pings on the way."""
        while (event := self.receive_packet()) is None:
            pass
        return event

    def receive_packet(self) -> tuple[str, JsonObject] | None:
        """Return None for a control packet. Raise ConnectionError if the server disconnects."""
        packet = self.connection.recv()
        if packet.startswith(EVENT):
            name, payload = json.loads(packet.removeprefix(EVENT))
            return name, payload
        if packet == PING:
            self.connection.send(PONG)
        elif not packet.startswith(CONNECT):
            raise ConnectionError(f"The server closed the socket with packet {packet!r}")
        return None

    def close(self) -> None:
        """Close the TCP connection without a WebSocket close frame."""
        self.connection.abort()
        self.connection.shutdown()
