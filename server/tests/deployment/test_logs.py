import json
import logging
from io import StringIO

import pytest

from leadlight.accounts import service
from leadlight.logs import create_json_formatter


@pytest.fixture
def read_entries(app):
    stream = StringIO()
    handler = logging.StreamHandler(stream)
    handler.setFormatter(create_json_formatter())
    app.logger.addHandler(handler)
    app.logger.setLevel(logging.INFO)
    yield lambda: [json.loads(line) for line in stream.getvalue().splitlines()]
    app.logger.setLevel(logging.NOTSET)
    app.logger.removeHandler(handler)


def test_request_is_logged_by_route_without_its_token(anonymous_client, read_entries):
    response = anonymous_client.get("/console/invitation/the-secret?code=the-secret")

    [entry] = read_entries()
    assert (entry["route"], entry["status"]) == ("/console/invitation/<secret>", 410)
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert "the-secret" not in str(entry)


def test_exception_is_logged_without_its_message(client, read_entries, monkeypatch):
    monkeypatch.setattr(service, "get_me", lambda caller: int("a private message"))

    client.get("/me")

    error_entry, request_entry = read_entries()
    assert error_entry["exceptions"][0]["type"] == "builtins.ValueError"
    assert error_entry["request_id"] == request_entry["request_id"]
    assert "private" not in str(error_entry)


@pytest.mark.parametrize(("request_id", "is_kept"), [("0af7651916cd43dd", True), ("a b", False)])
def test_well_formed_request_id_of_the_proxy_is_kept(anonymous_client, request_id, is_kept):
    response = anonymous_client.get("/health", headers={"X-Request-ID": request_id})

    assert (response.headers["X-Request-ID"] == request_id) is is_kept
