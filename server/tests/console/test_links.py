import json
from datetime import timedelta

import pytest
import time_machine
from cryptography.hazmat.primitives.asymmetric import ec

from leadlight.accounts.models import Passkey, Role, SingleUseToken, User, Workspace
from leadlight.accounts.passwords import verify_password
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.pipeline.models import Stage
from tests.support.api_client import create_client
from tests.support.console import NEW_PASSWORD, PASSWORD, Browser, create_attestation, get_link_path
from tests.support.database import count_rows, load_all, reload, run_concurrently

WORKSPACE_FIELDS = {"name": "Priya Prints", "time_zone": "Asia/Kolkata", "currency": "INR"}


@pytest.fixture
def invitation(run_command, mailer):
    run_command("invite-owner", " Priya@Example.com")
    return get_link_path(mailer.messages[-1].body)


@pytest.fixture
def recovery(run_command, mailer, owner):
    run_command("recover", owner.email)
    return get_link_path(mailer.messages[-1].body)


@pytest.fixture
def reset(visitor, owner, mailer, task_queue):
    visitor.post("/reset-password", email=owner.email)
    task_queue.run_all()
    return get_link_path(mailer.messages[-1].body)


def accept(browser, path, password=NEW_PASSWORD):
    return browser.post_with_new_passkey(path, name="Priya Nair", password=password)


@pytest.mark.parametrize(
    ("link_name", "lifetime"),
    [
        ("invitation", timedelta(days=7)),
        ("recovery", timedelta(hours=24)),
        ("reset", timedelta(hours=1)),
    ],
)
def test_link_expires(request, visitor, link_name, lifetime):
    path = request.getfixturevalue(link_name)
    expires_at = get_current_time() + lifetime

    with time_machine.travel(expires_at - timedelta(minutes=1)):
        assert visitor.get(path).status_code == 200
    with time_machine.travel(expires_at):
        assert visitor.post(path).status_code == 410


@pytest.mark.parametrize("link_name", ["invitation", "recovery"])
def test_enrolment_link_survives_a_scanner_and_works_once(request, visitor, link_name):
    path = request.getfixturevalue(link_name)
    Browser().get(path)

    assert accept(visitor, path).status_code == 303
    assert Browser().post(path).status_code == 410


def test_reset_link_survives_a_scanner_and_works_once(visitor, reset):
    Browser().get(reset)

    assert visitor.post_with_passkey(reset, password=NEW_PASSWORD).status_code == 303
    assert Browser().post(reset).status_code == 410


def test_concurrent_submissions_accept_an_invitation_once(visitor, invitation):
    credential = json.dumps(create_attestation(visitor.read_passkey_options(invitation)))
    fields = {"name": "Priya", "password": NEW_PASSWORD, "credential": credential}

    responses = run_concurrently([lambda: Browser().post(invitation, **fields)] * 2)

    assert sorted(response.status_code for response in responses) == [303, 410]


def test_reset_token_does_not_open_the_recovery_page(visitor, reset):
    assert visitor.get(reset.replace("reset-password", "recovery")).status_code == 410


def test_database_does_not_hold_the_secret(invitation):
    [token] = load_all(SingleUseToken)

    assert invitation.rpartition("/")[2] not in repr(vars(token))


def test_email_has_the_link_as_text_and_html(invitation, mailer):
    [message] = mailer.messages

    assert message.recipients == ["priya@example.com"]
    assert invitation in message.html


def test_invited_owner_can_sign_in_again(visitor, invitation):
    accept(visitor, invitation)
    other_browser = Browser()

    other_browser.sign_in("priya@example.com", NEW_PASSWORD)

    assert other_browser.is_signed_in()


def test_short_password_keeps_the_name_and_the_invitation(visitor, invitation):
    response = accept(visitor, invitation, password="short")

    assert "Use at least 12 characters." in response.text
    assert 'value="Priya Nair"' in response.text
    assert visitor.get(invitation).status_code == 200


def test_passkey_from_another_origin_creates_no_user(visitor, invitation):
    attestation = create_attestation(
        visitor.read_passkey_options(invitation), "https://example.org"
    )

    response = visitor.post(
        invitation, name="Priya", password=NEW_PASSWORD, credential=json.dumps(attestation)
    )

    assert "Passkey not accepted" in response.text
    assert count_rows(User) == 0


def test_owner_creates_one_workspace_with_the_system_stages(visitor, invitation):
    accept(visitor, invitation)

    visitor.post("/welcome", **WORKSPACE_FIELDS)
    visitor.post("/welcome", **WORKSPACE_FIELDS)

    [workspace] = load_all(Workspace, **WORKSPACE_FIELDS)
    assert count_rows(User, workspace_id=workspace.id, role=Role.OWNER) == 1
    assert count_rows(Stage, workspace_id=workspace.id) == 4


@pytest.mark.parametrize("field", [{"name": " "}, {"time_zone": "Mars/Base"}, {"currency": "DEM"}])
def test_invalid_workspace_is_refused(visitor, invitation, field):
    accept(visitor, invitation)

    assert visitor.post("/welcome", **WORKSPACE_FIELDS | field).status_code == 422


def test_reset_changes_the_password_and_revokes_other_sessions(visitor, reset, owner):
    phone, other_browser = create_client(owner), Browser(owner)

    visitor.post_with_passkey(reset, password=NEW_PASSWORD)

    assert verify_password(reload(owner).password_hash, NEW_PASSWORD)
    assert phone.get("/me").status_code == 401
    assert not other_browser.is_signed_in()


def test_reset_without_the_passkey_keeps_the_password(visitor, reset, owner):
    wrong_key = {"private_key": ec.generate_private_key(ec.SECP256R1())}

    visitor.post_with_passkey(reset, wrong_key, password=NEW_PASSWORD)

    assert verify_password(reload(owner).password_hash, PASSWORD)
    assert not visitor.is_signed_in()


def test_reset_for_an_unknown_email_looks_the_same_and_sends_nothing(visitor, mailer, task_queue):
    response = visitor.post("/reset-password", email="nobody@example.com")
    task_queue.run_all()

    assert "Check your email" in response.text
    assert mailer.messages == []


def test_reset_requests_are_rate_limited(visitor):
    responses = [visitor.post("/reset-password", email="maya@example.com") for _ in range(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]


def test_recovery_replaces_the_passkeys_and_revokes_sessions(visitor, recovery, owner):
    [lost_passkey] = load_all(Passkey)
    phone = create_client(owner)

    accept(visitor, recovery)

    [passkey] = load_all(Passkey)
    assert passkey.id != lost_passkey.id
    assert phone.get("/me").status_code == 401


@pytest.mark.parametrize(
    ("command", "email", "message"),
    [
        ("recover", "nobody@example.com", "No user has the email nobody@example.com"),
        ("invite-owner", "maya@example.com", "already belongs to a workspace"),
        ("invite-owner", "maya", "Invalid value for 'EMAIL'"),
    ],
)
def test_command_names_the_problem(run_command, owner, command, email, message):
    db.session.commit()

    result = run_command(command, email)

    assert result.exit_code != 0
    assert message in result.output


def test_command_prints_a_link_without_a_mail_server(run_command, visitor, failing_mailer):
    assert "--print-link" in run_command("invite-owner", "priya@example.com").output

    result = run_command("invite-owner", "priya@example.com", "--print-link")

    assert visitor.get(get_link_path(result.output)).status_code == 200
