"""The dev entry point of the Celery worker."""

import warnings

from celery.exceptions import SecurityWarning

from dev.wsgi import app as flask_app

# Celery warns about running as root, which is usual in development and CI containers.
warnings.filterwarnings("ignore", category=SecurityWarning)

celery = flask_app.extensions["celery"]
