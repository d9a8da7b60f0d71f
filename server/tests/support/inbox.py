from uuid import uuid4


def get_only_conversation(client):
    [conversation] = client.get("/conversations").json["items"]
    return conversation


def list_messages(client):
    """Return the messages of the only conversation, oldest first."""
    conversation_id = get_only_conversation(client)["id"]
    return client.get(f"/conversations/{conversation_id}/messages").json["items"][::-1]


def list_timeline(client):
    """Return the timeline of the only conversation's contact, oldest first."""
    contact_id = get_only_conversation(client)["contactId"]
    return client.get(f"/contacts/{contact_id}/timeline").json["items"][::-1]


def update_conversation(client, **changes):
    return client.patch(f"/conversations/{get_only_conversation(client)['id']}", json=changes)


def post_reply(client, text="On its way!", **fields):
    path = f"/conversations/{get_only_conversation(client)['id']}/messages"
    return client.post(path, json={"id": str(uuid4()), "text": text, **fields})


def retry_message(client, message):
    return client.post(f"/messages/{message['id']}/retry", json={})
