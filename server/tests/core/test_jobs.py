from dev.settings import SERVER_DIRECTORY
from tailboard.jobs import PERIODIC_TASKS, TASK_MODULES


def test_every_tasks_module_is_listed():
    paths = (SERVER_DIRECTORY / "tailboard").glob("*/tasks.py")

    assert {f"tailboard.{path.parent.name}.tasks" for path in paths} == set(TASK_MODULES)


def test_every_periodic_task_is_registered(app):
    celery = app.extensions["celery"]

    celery.loader.import_default_modules()

    assert PERIODIC_TASKS.keys() <= celery.tasks.keys()
