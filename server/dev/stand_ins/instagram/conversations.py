"""The conversations that every account has before it connects."""

from datetime import UTC, datetime, timedelta

from dev.instagram_payloads import JsonObject
from dev.stand_ins.instagram.profiles import generate_profile
from dev.stand_ins.instagram.protocol import format_time

CONVERSATION_ID_PREFIX = "conversation-"
MESSAGE_INTERVAL = timedelta(minutes=7)

# Each script is the age of its last message in hours, then texts that alternate from the user.
SCRIPTS = (
    (3, ("Does the course cover baking without a Dutch oven?",)),
    (
        30,
        (
            "My starter smells like nail polish remover, did I kill it? 😭",
            "Not at all, it's just hungry! Feed it twice a day for three days.",
            "It's bubbling again, thank you!!",
        ),
    ),
    (
        120,
        (
            "Is the starter guide still free?",
            "It is! Send me your email and I'll get it over to you.",
        ),
    ),
)


def list_conversations() -> list[JsonObject]:
    return [{"id": f"{CONVERSATION_ID_PREFIX}{index}"} for index in range(len(SCRIPTS))]


def build_conversation(account_id: str, conversation_id: str) -> JsonObject:
    index = int(conversation_id.removeprefix(CONVERSATION_ID_PREFIX))
    age_hours, texts = SCRIPTS[index]
    user_id = f"90000000000000{index:02d}"
    user = {"id": user_id, "username": generate_profile(user_id).username}
    account = {"id": account_id}
    started_at = datetime.now(UTC) - timedelta(hours=age_hours) - len(texts) * MESSAGE_INTERVAL
    messages = [
        {
            "id": f"backfill-{account_id}-{index}-{message_index}",
            "created_time": format_time(started_at + message_index * MESSAGE_INTERVAL),
            "from": account if message_index % 2 else user,
            "to": {"data": [user if message_index % 2 else account]},
            "message": text,
        }
        for message_index, text in enumerate(texts)
    ]
    return {"id": conversation_id, "messages": {"data": messages[::-1]}}
