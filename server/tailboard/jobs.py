"""The Celery application and its periodic schedule."""

import logging
from datetime import timedelta
from typing import Any

from celery import Celery, Task, signals
from celery.exceptions import Retry
from flask import Flask, g

from tailboard.config import Config
from tailboard.logs import describe_exception
from tailboard.redis_client import REDIS_TIMEOUT_OPTIONS

logger = logging.getLogger(__name__)

TASK_MODULES = (
    "tailboard.accounts.tasks",
    "tailboard.auth.tasks",
    "tailboard.mail.tasks",
    "tailboard.push.tasks",
    "tailboard.recaps.tasks",
    "tailboard.support.tasks",
)

# Task name -> interval. Each task is idempotent and queries for whatever is due.
PERIODIC_TASKS = {
    "tailboard.accounts.tasks.purge_deleted_accounts": timedelta(hours=1),
    "tailboard.auth.tasks.delete_expired_credentials": timedelta(hours=1),
    "tailboard.recaps.tasks.generate_weekly_recaps": timedelta(minutes=5),
    "tailboard.support.tasks.send_support_reminders": timedelta(minutes=5),
}


class LoggedTask(Task):  # type: ignore[type-arg]
    """Logs its outcome without its arguments."""

    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        try:
            result = self.run(*args, **kwargs)
        except Retry as retry:
            logger.warning(
                "task=%s outcome=retry cause=%s", self.name, describe_exception(retry.exc or retry)
            )
            raise
        except Exception:
            logger.exception("task=%s outcome=failure", self.name)
            raise
        logger.info("task=%s outcome=success", self.name)
        return result


@signals.setup_logging.connect
def _keep_logging_configuration(**_kwargs: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""


def init_celery(app: Flask, config: Config) -> None:
    class AppContextTask(LoggedTask):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                g.request_id = self.request.id
                return super().__call__(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    celery.conf.update(
        broker_url=config.redis_url,
        broker_transport_options={"global_keyprefix": config.redis_key_prefix, **REDIS_TIMEOUT_OPTIONS},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        beat_schedule={
            # A run expires when the next is due, so that runs do not accumulate while no worker is up.
            name: {"task": name, "schedule": interval, "options": {"expires": interval.total_seconds()}}
            for name, interval in PERIODIC_TASKS.items()
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
