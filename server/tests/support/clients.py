from contextvars import Context

from flask import current_app
from flask.testing import FlaskClient

from tailboard.auth.sessions import create_session


class ApiClient(FlaskClient):
    def __init__(self, *args, token=None, **kwargs):
        super().__init__(*args, **kwargs)
        self.token = token
        if token:
            self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    def open(self, *args, **kwargs):
        # Flask would otherwise reuse the test's app context, with its database session and bound user.
        return Context().run(super().open, *args, **{**kwargs, "buffered": True})


def create_client(user, device_name=None):
    """Sign `user` in on a new device."""
    with current_app.app_context():
        return current_app.test_client(token=create_session(user.id, device_name).token)
