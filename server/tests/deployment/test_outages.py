import socket
from smtplib import SMTPRecipientsRefused

import pytest
from flask_mail import Message
from sqlalchemy import create_engine

from leadlight.config import get_settings
from leadlight.database import db
from leadlight.integrations import smtp
from tests.support.api_client import get_error_code


@pytest.fixture
def silent_port():
    """A loopback port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        yield server.getsockname()[1]


@pytest.fixture
def stop_database(app, monkeypatch, tmp_path):
    """Point the engine at a directory that has no PostgreSQL socket."""
    engine = create_engine(f"postgresql+psycopg:///leadlight?host={tmp_path}")
    with monkeypatch.context() as patch:
        yield lambda: patch.setitem(db.engines, None, engine)


@pytest.mark.parametrize("path", ["/health", "/me"])
def test_database_outage_is_a_503_in_the_error_shape(client, stop_database, path):
    stop_database()

    response = client.get(path)

    assert (response.status_code, get_error_code(response)) == (503, "service_unavailable")


def test_database_outage_is_a_page_in_the_console(anonymous_client, stop_database):
    stop_database()

    response = anonymous_client.get("/console/invitation/any")

    assert (response.status_code, response.mimetype) == (503, "text/html")


def test_silent_mail_server_times_out(app, monkeypatch, silent_port):
    monkeypatch.setattr(smtp, "TIMEOUT_SECONDS", 0.1)
    monkeypatch.setattr(get_settings(), "mail_port", silent_port)

    with pytest.raises(OSError, match="timed out"):
        smtp.SmtpMailer().send(Message("Hello", ["maya@example.com"], "Text"))


def test_recipient_that_smtp_cannot_encode_is_refused(app, monkeypatch, silent_port):
    monkeypatch.setattr(get_settings(), "mail_port", silent_port)

    with pytest.raises(SMTPRecipientsRefused):
        smtp.SmtpMailer().send(Message("Hello", ["josé@example.com"], "Text"))
