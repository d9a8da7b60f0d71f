from flask import current_app
from flask.testing import FlaskClient

from leadlight.accounts.sessions import create_session
from leadlight.database import db


class ApiClient(FlaskClient):
    """Runs each request in its own application context and database session, as gunicorn does.

    The test's own session commits first, so a request sees what the test arranged. Read a
    model again with `reload` to see what the request changed.
    """

    token = None

    def open(self, *args, **kwargs):
        db.session.commit()
        with self.application.app_context():
            return super().open(*args, **kwargs)


def create_client(user):
    client = current_app.test_client()
    client.token = create_session(user.id)
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
    db.session.commit()
    return client


def get_error_code(response):
    return response.json["error"]["code"]


def get_item_ids(response):
    return [item["id"] for item in response.json["items"]]
