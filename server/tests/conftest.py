"""Each test process migrates its own PostgreSQL database, and each test starts with it empty."""

import secrets
from dataclasses import replace

import flask_migrate
import pytest
from socketio import Manager
from sqlalchemy import make_url, text

from dev.database import create_database, drop_database
from dev.settings import DATABASE_URL, create_dev_settings
from leadlight.accounts.models import Role
from leadlight.app import create_app
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.extensions import limiter, socketio
from leadlight.integrations.container import create_integrations
from leadlight.jobs import AppContextTask
from tests.factories.accounts import SocialConnectionFactory, UserFactory, WorkspaceFactory
from tests.support.api_client import ApiClient, create_client
from tests.support.fakes import RecordingMailer, TaskQueue
from tests.support.instagram import FakeInstagram
from tests.support.sockets import RecordedEvent


@pytest.fixture(scope="session")
def migrated_app(tmp_path_factory):
    database_name = f"leadlight_test_{secrets.token_hex(4)}"
    url = make_url(DATABASE_URL).set(database=database_name).render_as_string(hide_password=False)
    create_database(url)
    settings = create_dev_settings(url)
    settings.media_directory = tmp_path_factory.mktemp("media")
    app = create_app(settings, create_integrations(settings, RecordingMailer()))
    app.test_client_class = ApiClient
    # Flask-SocketIO's test client needs an in-process manager in place of Redis.
    socketio.server.manager = Manager()
    socketio.server.manager.set_server(socketio.server)
    with app.app_context():
        flask_migrate.upgrade()
        db.session.execute(text(f"ALTER DATABASE {database_name} SET synchronous_commit = off"))
        db.session.commit()
        db.engine.dispose()
    yield app
    drop_database(url)


@pytest.fixture
def app(migrated_app, task_queue):
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()
        limiter.reset()


@pytest.fixture
def task_queue(monkeypatch):
    """Collects enqueued Celery tasks. `task_queue.run_all()` plays the worker."""
    queue = TaskQueue()
    monkeypatch.setattr(
        AppContextTask,
        "apply_async",
        lambda task, args, countdown: queue.add(task, args, countdown),
    )
    return queue


@pytest.fixture
def replace_integrations(app, monkeypatch):
    """Swap `instagram`, `mailer` or `frame_writer` for the rest of the test."""

    def replace_fields(**fields):
        integrations = replace(app.extensions["integrations"], **fields)
        monkeypatch.setitem(app.extensions, "integrations", integrations)

    return replace_fields


@pytest.fixture
def mailer(replace_integrations):
    recording_mailer = RecordingMailer()
    replace_integrations(mailer=recording_mailer)
    return recording_mailer


@pytest.fixture
def emitted_events(monkeypatch):
    """Every Socket.IO event that the server emits from now on."""
    events = []
    monkeypatch.setattr(
        socketio, "emit", lambda name, payload, to: events.append(RecordedEvent(name, payload, to))
    )
    return events


@pytest.fixture
def shift_time(time_machine):
    """Move the clock by a timedelta. It keeps running afterwards."""
    return lambda duration: time_machine.move_to(get_current_time() + duration, tick=True)


@pytest.fixture
def workspace(app):
    return WorkspaceFactory()


@pytest.fixture
def owner(workspace):
    return UserFactory(workspace_id=workspace.id)


@pytest.fixture
def client(owner):
    """An API client signed in as the owner of `workspace`."""
    return create_client(owner)


@pytest.fixture
def member_client(workspace):
    return create_client(UserFactory(workspace_id=workspace.id, role=Role.MEMBER))


@pytest.fixture
def other_client(app):
    """An API client signed in to a different workspace."""
    return create_client(UserFactory(workspace_id=WorkspaceFactory().id))


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def instagram(workspace, anonymous_client, task_queue, replace_integrations):
    """Connects `workspace` to a fake Instagram, which posts webhooks and receives sends."""
    connection = SocialConnectionFactory(workspace_id=workspace.id)
    fake_instagram = FakeInstagram(connection, anonymous_client, task_queue)
    replace_integrations(instagram=fake_instagram)
    return fake_instagram
