"""Timestamps with the precision and format of JavaScript's `Date`."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return normalize_timestamp(datetime.now(UTC))


def normalize_timestamp(timestamp: datetime) -> datetime:
    """Convert an aware `timestamp` to UTC and truncate it to milliseconds."""
    utc_timestamp = timestamp.astimezone(UTC)
    return utc_timestamp.replace(microsecond=utc_timestamp.microsecond // 1000 * 1000)


def format_timestamp(timestamp: datetime) -> str:
    """Format an aware `timestamp` like `Date.toISOString()`, so that clients can compare the strings."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
