"""The production entry point of the Celery worker and of Celery beat."""

from tailboard.wsgi import app as flask_app

celery = flask_app.extensions["celery"]
