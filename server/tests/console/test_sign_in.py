from datetime import timedelta

import pytest
import time_machine
from cryptography.hazmat.primitives.asymmetric import ec

from leadlight.accounts.models import Passkey
from leadlight.clock import get_current_time
from tests.support.api_client import create_client
from tests.support.console import PASSWORD, Browser
from tests.support.database import count_rows, load_all


def test_password_and_passkey_sign_in(visitor, owner):
    visitor.sign_in(" Maya@Example.com ", PASSWORD)

    assert visitor.is_signed_in()


def test_password_alone_does_not_sign_in(visitor, owner):
    visitor.post("/sign-in", email=owner.email, password=PASSWORD)

    assert not visitor.is_signed_in()


def test_unregistered_passkey_is_refused(visitor, owner):
    visitor.post("/sign-in", email=owner.email, password=PASSWORD)
    wrong_key = {"private_key": ec.generate_private_key(ec.SECP256R1())}

    response = visitor.post_with_passkey("/sign-in/passkey", wrong_key)

    assert "Passkey not accepted" in response.text
    assert not visitor.is_signed_in()


@pytest.mark.parametrize(
    "credential", ["", "{", "[]", "{}", '{"id": 1, "rawId": [], "response": 2}']
)
def test_malformed_credential_is_refused(visitor, owner, credential):
    visitor.post("/sign-in", email=owner.email, password=PASSWORD)

    assert "Passkey not accepted" in visitor.post("/sign-in/passkey", credential=credential).text


def test_expired_challenge_asks_for_the_password_again(visitor, owner):
    visitor.post("/sign-in", email=owner.email, password=PASSWORD)

    with time_machine.travel(get_current_time() + timedelta(minutes=6)):
        response = visitor.get("/sign-in/passkey", follow_redirects=True)

    assert "Enter your password again" in response.text


def test_wrong_passwords_share_the_rate_limit_of_the_api(visitor, owner, anonymous_client):
    for _ in range(10):
        visitor.post("/sign-in", email=owner.email, password="wrong")

    body = {"email": owner.email, "password": PASSWORD}
    assert anonymous_client.post("/auth/password", json=body).status_code == 429
    assert "Too many attempts" in visitor.post("/sign-in", **body).text


def test_sign_in_returns_to_the_requested_page(visitor, owner):
    visitor.get("/connections")

    assert visitor.sign_in(owner.email, PASSWORD).location == "/console/connections"


def test_sign_out_revokes_a_copy_of_the_cookie(browser, visitor):
    cookie = browser.client.get_cookie("leadlight_console", path="/console")
    visitor.client.set_cookie(cookie.key, cookie.value, path=cookie.path)
    assert visitor.is_signed_in()

    browser.post("/sign-out")

    assert not visitor.is_signed_in()


def test_session_expires_after_12_hours(browser):
    with time_machine.travel(get_current_time() + timedelta(hours=12, seconds=1)):
        assert not browser.is_signed_in()


def test_signing_out_other_devices_keeps_this_one(browser, owner):
    phone, other_browser = create_client(owner), Browser(owner)

    browser.post("/account/sessions/revoke")

    assert phone.get("/me").status_code == 401
    assert (browser.is_signed_in(), other_browser.is_signed_in()) == (True, False)


def test_member_adds_a_passkey_and_removes_the_first(member):
    browser = Browser(member)
    [first] = load_all(Passkey, user_id=member.id)

    browser.post_with_new_passkey("/account")
    browser.post(f"/account/passkeys/{first.id}/remove")

    [remaining] = load_all(Passkey, user_id=member.id)
    assert remaining.id != first.id


def test_last_passkey_cannot_be_removed(browser):
    [passkey] = load_all(Passkey)

    response = browser.post(f"/account/passkeys/{passkey.id}/remove", follow_redirects=True)

    assert "at least one passkey" in response.text
    assert count_rows(Passkey) == 1


def test_passkey_of_another_user_cannot_be_removed(browser, member):
    [passkey] = load_all(Passkey, user_id=member.id)

    assert browser.post(f"/account/passkeys/{passkey.id}/remove").status_code == 404
