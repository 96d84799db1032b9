from unittest.mock import Mock

from dev.billing import SandboxReceiptVerifier
from dev.companion.model import CannedCompanionModel
from tailboard import create_app
from tailboard.rate_limits import limiter
from tailboard.services import Services
from tests.support.clients import ApiClient
from tests.support.push import RecordingPushSender


def create_test_services():
    return Services(
        companion_model=Mock(wraps=CannedCompanionModel(delay_seconds=0)),
        push_sender=RecordingPushSender(),
        receipt_verifier=SandboxReceiptVerifier(),
    )


def create_test_app(config):
    """Build an app that runs each Celery task inside the call that enqueues it, and never uses SMTP."""
    app = create_app(config, create_test_services())
    app.test_client_class = ApiClient
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    app.extensions["mail"].suppress = True
    activate_app(app)
    return app


def activate_app(app):
    """Reset the process-wide state that another app or test may have changed."""
    app.extensions["celery"].set_current()
    app.extensions["celery"].set_default()
    limiter.enabled = False
