from uuid import uuid4

TEXT_PAYLOAD = {
    "text": "Your first loaf 🍞",
    "fontIndex": 4,
    "color": "#FFFFFF",
    "alignment": "center",
    "fontSize": 88,
    "highlight": "none",
}


def build_layer(kind="text", payload=TEXT_PAYLOAD, **overrides):
    transform = {"x": 0.5, "y": 0.25, "scale": 1.75, "rotation": -12.5, "z": 0}
    return {"id": str(uuid4()), "kind": kind, "payload": payload, **transform, **overrides}


def build_photo_layer(media_key):
    return build_layer("photo", {"mediaKey": media_key, "aspectRatio": 0.75})


def build_frame(*layers, **overrides):
    frame = {"id": str(uuid4()), "position": 0, "background": "#5B21B6,#F472B6"}
    return {**frame, "layers": list(layers), **overrides}


def put_story(client, story_id, **overrides):
    body = {"title": "Launch", "version": 0, "frames": [build_frame(build_layer())], **overrides}
    return client.put(f"/stories/{story_id}", json=body)


def create_story(client, **overrides):
    """Return the ID of a new story at version 1."""
    return put_story(client, uuid4(), **overrides).json["id"]
