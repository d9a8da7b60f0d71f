"""The outside systems that an entry point hands to `create_app`."""

from dataclasses import dataclass
from typing import Protocol

from flask import current_app
from flask_mail import Message

from leadlight.config import Settings
from leadlight.integrations.instagram.client import InstagramClient
from leadlight.integrations.vision_model.client import VisionModelClient
from leadlight.integrations.vision_model.writer import FrameWriter


class Mailer(Protocol):
    def send(self, message: Message) -> None: ...


@dataclass(frozen=True)
class Integrations:
    instagram: InstagramClient
    mailer: Mailer
    frame_writer: FrameWriter | None


def create_integrations(settings: Settings, mailer: Mailer) -> Integrations:
    """Create the real clients for the addresses in `settings`."""
    instagram = InstagramClient(
        app_id=settings.instagram_app_id,
        app_secret=settings.instagram_app_secret,
        graph_url=settings.instagram_graph_url,
        api_version=settings.instagram_api_version,
        oauth_url=settings.instagram_oauth_url,
        authorize_url=settings.instagram_authorize_url,
    )
    return Integrations(instagram, mailer, _create_frame_writer(settings))


def _create_frame_writer(settings: Settings) -> FrameWriter | None:
    if settings.vision_model_url is None or settings.vision_model_name is None:
        return None
    return VisionModelClient(
        base_url=settings.vision_model_url,
        model_name=settings.vision_model_name,
        api_key=settings.vision_model_api_key,
    )


def get_integrations() -> Integrations:
    integrations: Integrations = current_app.extensions["integrations"]
    return integrations
