from contextvars import Context

from flask import current_app


def run_command(*arguments):
    """Run a `flask` command in its own app context."""
    return Context().run(current_app.test_cli_runner().invoke, args=arguments, catch_exceptions=False)
