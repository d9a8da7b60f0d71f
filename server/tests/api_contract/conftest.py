import pytest

from leadlight.accounts.models import SignInChallenge
from leadlight.accounts.sessions import encode_token
from leadlight.accounts.sign_in import CHALLENGE_LIFETIME
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.integrations.vision_model.writer import FrameText
from tests.api_contract.rows import create_rows
from tests.factories.accounts import SocialConnectionFactory


class FakeFrameWriter:
    def write_frames(self, request):
        return [FrameText("Headline", "Body", "Tap the link", "top") for _ in request.jpeg_photos]


@pytest.fixture
def social_connection(workspace):
    return SocialConnectionFactory(workspace_id=workspace.id)


@pytest.fixture
def ids(client, workspace, social_connection, replace_integrations):
    """The IDs of one row of every kind in the workspace of `client`."""
    replace_integrations(frame_writer=FakeFrameWriter())
    return create_rows(client, workspace.id)


@pytest.fixture
def challenge_headers(owner):
    challenge = SignInChallenge(
        user_id=owner.id, challenge=bytes(32), expires_at=get_current_time() + CHALLENGE_LIFETIME
    )
    db.session.add(challenge)
    db.session.commit()
    return {
        "Authorization": f"Bearer {encode_token('challenge', challenge.id, CHALLENGE_LIFETIME)}"
    }
