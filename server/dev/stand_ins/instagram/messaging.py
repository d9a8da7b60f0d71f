"""The stand-in's Send API."""

import logging
import threading

import httpx

from dev.instagram_payloads import (
    JsonObject,
    build_echo_entry,
    generate_message_id,
    get_comment_author_id,
    sign_delivery,
)
from dev.stand_ins.instagram.network import Behavior, DeliveredMessage, Network
from dev.stand_ins.instagram.protocol import ErrorKind, GraphError
from leadlight.integrations.instagram.messaging import MAX_MESSAGE_BYTES

logger = logging.getLogger(__name__)
http_client = httpx.Client()

ECHO_DELAY_SECONDS = 0.2


def deliver_message(
    network: Network, account_id: str, body: JsonObject, behavior: Behavior
) -> JsonObject:
    message = parse_message(account_id, body)
    with network.lock:
        if message.comment_id:
            if (account_id, message.comment_id) in network.answered_comments:
                raise GraphError(ErrorKind.ALREADY_ANSWERED)
            network.answered_comments.add((account_id, message.comment_id))
        network.delivered_messages.append(message)

    if behavior.echo == "before_response":
        post_echo(network, message)
    elif behavior.echo == "after_response":
        threading.Timer(ECHO_DELAY_SECONDS, post_echo, (network, message)).start()
    return {"recipient_id": message.recipient_id, "message_id": message.message_id}


def parse_message(account_id: str, body: JsonObject) -> DeliveredMessage:
    recipient = body.get("recipient", {})
    text = body.get("message", {}).get("text", "")
    comment_id = recipient.get("comment_id")
    if not (comment_id or recipient.get("id")) or not 0 < len(text.encode()) <= MAX_MESSAGE_BYTES:
        raise GraphError(ErrorKind.INVALID_PARAMETER)
    return DeliveredMessage(
        account_id=account_id,
        message_id=generate_message_id(),
        recipient_id=get_comment_author_id(comment_id) if comment_id else recipient["id"],
        comment_id=comment_id,
        text=text,
    )


def post_echo(network: Network, message: DeliveredMessage) -> None:
    if not network.webhook_url or not message.recipient_id:
        return
    entry = build_echo_entry(
        message.account_id, message.recipient_id, message.text, message_id=message.message_id
    )
    delivery = sign_delivery(network.app_secret, entry)
    try:
        http_client.post(
            network.webhook_url, content=delivery.body, headers=delivery.headers
        ).raise_for_status()
    except httpx.HTTPError as error:
        logger.warning("Echo to %s failed: %s", network.webhook_url, error)
