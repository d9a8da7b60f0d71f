import pytest

from leadlight.accounts.models import Role, SingleUseToken, User
from leadlight.extensions import socketio
from tests.factories.accounts import UserFactory, WorkspaceFactory
from tests.support.api_client import create_client
from tests.support.console import NEW_PASSWORD, PASSWORD, Browser, get_link_path
from tests.support.database import count_rows, load_all, reload
from tests.support.sockets import get_payloads


@pytest.fixture
def invite(browser, mailer):
    def send_invitation(email):
        browser.post("/workspace/invitations", email=email)
        return get_link_path(mailer.messages[-1].body)

    return send_invitation


def test_invited_person_joins_as_a_member(invite, visitor, workspace):
    visitor.post_with_new_passkey(invite("Sam@example.com"), name="Sam", password=NEW_PASSWORD)

    [user] = load_all(User, email="sam@example.com")
    assert (user.workspace_id, user.role) == (workspace.id, Role.MEMBER)


def test_second_invitation_replaces_the_first(invite, visitor):
    paths = [invite("sam@example.com"), invite("sam@example.com")]

    assert [visitor.get(path).status_code for path in paths] == [410, 200]


def test_cancelled_invitation_stops_working(invite, browser, visitor):
    path = invite("sam@example.com")
    [token] = load_all(SingleUseToken)

    browser.post(f"/workspace/invitations/{token.id}/cancel")

    assert visitor.get(path).status_code == 410


def test_user_of_another_workspace_cannot_be_invited(browser):
    user = UserFactory(workspace_id=WorkspaceFactory().id)

    response = browser.post("/workspace/invitations", email=user.email)

    assert "already belongs to a workspace" in response.text


def test_failed_email_is_reported_and_leaves_no_invitation(browser, failing_mailer):
    response = browser.post("/workspace/invitations", email="sam@example.com")

    assert "couldn’t be sent" in response.text
    assert count_rows(SingleUseToken) == 0


def test_workspace_name_stays_text_in_the_email(invite, workspace, mailer):
    workspace.name = "<b>Bakes</b>\r\nBcc: other@example.com"

    invite("sam@example.com")

    assert not mailer.messages[0].has_bad_headers()
    assert "<b>" not in mailer.messages[0].html


def test_removal_ends_the_session_the_socket_and_the_console(app, browser, member):
    phone, member_browser = create_client(member), Browser(member)
    socket = socketio.test_client(app, auth={"token": phone.token})
    assert socket.is_connected()

    browser.post(f"/workspace/members/{member.id}/remove")

    assert phone.get("/me").status_code == 401
    assert not socket.is_connected()
    assert not member_browser.is_signed_in()


def test_removed_member_cannot_create_a_workspace(browser, member, visitor):
    browser.post(f"/workspace/members/{member.id}/remove")
    visitor.sign_in(member.email, PASSWORD)

    response = visitor.post("/welcome", name="Mine", time_zone="UTC", currency="USD")

    assert response.status_code == 403


def test_removed_member_can_be_invited_again(browser, invite, member, visitor, workspace):
    browser.post(f"/workspace/members/{member.id}/remove")

    visitor.post_with_new_passkey(invite(member.email), name="Jonas", password=NEW_PASSWORD)

    assert reload(member).workspace_id == workspace.id


def test_owner_cannot_be_removed(browser, owner):
    assert browser.post(f"/workspace/members/{owner.id}/remove").status_code == 404


def test_member_of_another_workspace_cannot_be_removed(browser):
    user = UserFactory(workspace_id=WorkspaceFactory().id, role=Role.MEMBER)

    assert browser.post(f"/workspace/members/{user.id}/remove").status_code == 404


def test_rename_reaches_the_app(browser, emitted_events):
    browser.post("/workspace", name=" Maya Teaches ")

    [payload] = get_payloads(emitted_events, "workspace.updated")
    assert payload["item"]["name"] == "Maya Teaches"
