"""A mail outbox. `GET /mail/messages?to=<address>` lists what the server has sent."""

from typing import Any

import httpx
from flask import Blueprint, request
from flask_mail import Message


class FakeMailer:
    def __init__(self, outbox_url: str) -> None:
        self.outbox_url = outbox_url

    def send(self, message: Message) -> None:
        mail = {
            "to": message.recipients,
            "subject": message.subject,
            "text": message.body,
            "html": message.html,
        }
        try:
            httpx.post(self.outbox_url, json=mail).raise_for_status()
        except httpx.HTTPError as error:
            # smtplib reports its failures as OSError too.
            raise OSError(f"The mail outbox at {self.outbox_url} is unreachable") from error


def create_mail_blueprint() -> Blueprint:
    blueprint = Blueprint("mail", __name__)
    outbox: list[dict[str, Any]] = []

    @blueprint.post("/messages")
    def store_mail() -> tuple[str, int]:
        outbox.append(request.get_json())
        return "", 204

    @blueprint.get("/messages")
    def list_mail() -> dict[str, Any]:
        recipient = request.args.get("to")
        return {"items": [mail for mail in outbox if recipient is None or recipient in mail["to"]]}

    return blueprint
