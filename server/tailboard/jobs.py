"""The Celery application and its periodic schedule."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

from tailboard.config import Config
from tailboard.redis_client import REDIS_TIMEOUT_OPTIONS

TASK_MODULES = (
    "tailboard.accounts.tasks",
    "tailboard.auth.tasks",
    "tailboard.mail.tasks",
)

# Task name -> interval. Each task is idempotent and queries for whatever is due.
PERIODIC_TASKS = {
    "tailboard.accounts.tasks.purge_deleted_accounts": timedelta(hours=1),
    "tailboard.auth.tasks.delete_expired_credentials": timedelta(hours=1),
}


def init_celery(app: Flask, config: Config) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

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
