import pytest

from dev.workspaces import create_user
from leadlight.accounts.models import Role
from tests.support.console import Browser


@pytest.fixture
def owner(workspace):
    """Unlike the API tests' owner, this one has a password and a passkey."""
    return create_user("maya@example.com", "Maya Santos", Role.OWNER, workspace.id)


@pytest.fixture
def member(workspace):
    return create_user("jonas@example.com", "Jonas Weber", Role.MEMBER, workspace.id)


@pytest.fixture
def browser(owner):
    return Browser(owner)


@pytest.fixture
def visitor(app):
    return Browser()


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["accounts", *arguments])


@pytest.fixture
def failing_mailer(mailer, monkeypatch):
    def refuse_connection(message):
        raise ConnectionRefusedError

    monkeypatch.setattr(mailer, "send", refuse_connection)
