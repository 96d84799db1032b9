"""Logging without personal data.

Exception messages quote their input: PostgreSQL's DETAIL line holds the failing row, and an SMTP refusal
holds the address. Logs therefore describe an exception by its type and stack alone.
"""

import logging
import logging.config
import traceback

import psycopg2
from flask import g, has_app_context


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        request_id = g.get("request_id", "-") if has_app_context() else "-"
        prefix = f"{self.formatTime(record)} {record.levelname} {record.name} request_id={request_id}"
        error = record.exc_info[1] if record.exc_info else None
        if error is None:
            return f"{prefix} {record.getMessage()}"
        # With an exception, libraries pass what they were processing, such as a URL or task arguments.
        message = record.getMessage() if record.name.startswith("tailboard.") else record.msg
        return f"{prefix} {message}\n{_format_exception_chain(error)}"


def configure_logging(level: str) -> None:
    """Send every record to stderr through `RedactingFormatter`. `level` applies to Tailboard's loggers."""
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"redacting": {"()": RedactingFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            # Listing a logger removes the handler that its library installed.
            "loggers": {
                "tailboard": {"level": level},
                "engineio.server": {"level": "ERROR"},
                "socketio.server": {"level": "ERROR"},
                # Its warnings quote malformed requests and the client's address.
                "gunicorn.error": {"level": "ERROR", "propagate": True},
                # It quotes exception messages. `tailboard.jobs` logs each task's outcome instead.
                "celery.app.trace": {"level": "CRITICAL"},
            },
        }
    )


def describe_exception(error: BaseException) -> str:
    description = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg2.Error):
        return f"{description} (sqlstate={error.pgcode}, constraint={error.diag.constraint_name})"
    return description


def _format_exception_chain(error: BaseException) -> str:
    chain: list[BaseException] = []
    cause: BaseException | None = error
    while cause is not None and cause not in chain:
        chain.append(cause)
        cause = cause.__cause__ or cause.__context__
    return "\n".join(
        f"Traceback:\n{''.join(traceback.format_tb(link.__traceback__))}{describe_exception(link)}"
        for link in reversed(chain)
    )
