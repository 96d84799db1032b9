"""Reads an uploaded export, and names the cause when it cannot."""

import json
from typing import Any

from tailboard.errors import ApiError
from tailboard.logbook.enums import RecordType
from tailboard.transfer.errors import (
    DamagedFileError,
    FileTooLargeError,
    NewerVersionError,
    TruncatedFileError,
    WrongFileError,
)
from tailboard.transfer.schemas import EXPORT_FORMAT, EXPORT_VERSION

# Bounds the parser's memory, which the byte limit alone does not: `[{},{},...]` expands over 20 times.
# An export at the byte limit has about 4 million delimiters.
MAX_DELIMITER_COUNT = 6_000_000

# The parser reports an incomplete literal or escape sequence at its start.
MAX_INCOMPLETE_TOKEN_LENGTH = len("\\u0000")


def parse_logbook(content: bytes) -> dict[str, list[Any]]:
    """Return the unvalidated records of an export, by record type."""
    document = _parse_json(content)
    if not isinstance(document, dict) or document.get("format") != EXPORT_FORMAT:
        raise WrongFileError()
    match document:
        case {"version": int(version)} if version > EXPORT_VERSION:
            raise NewerVersionError()
        case {"version": int(version), "logbook": dict(logbook)} if version > 0 and _is_logbook(logbook):
            return logbook
    raise DamagedFileError()


def _is_logbook(logbook: dict[str, object]) -> bool:
    return logbook.keys() == set(RecordType) and all(isinstance(value, list) for value in logbook.values())


def _parse_json(content: bytes) -> object:
    if not content:
        raise TruncatedFileError()
    if sum(content.count(delimiter) for delimiter in b",{[") > MAX_DELIMITER_COUNT:
        raise FileTooLargeError("That file has too many entries to restore.")
    try:
        # Given bytes, json.loads accepts UTF-8, UTF-16 and UTF-32, with or without a byte order mark.
        return json.loads(content)
    except (ValueError, RecursionError) as error:
        raise _classify_parse_error(error, content) from None


def _classify_parse_error(error: Exception, content: bytes) -> ApiError:
    if EXPORT_FORMAT.encode() not in content:
        return WrongFileError()
    if isinstance(error, UnicodeDecodeError):
        if error.end == len(error.object):
            return TruncatedFileError()
        return DamagedFileError(
            "That export was saved in another text encoding. Save it as UTF-8, then retry."
        )
    if isinstance(error, json.JSONDecodeError):
        remaining_length = len(error.doc.rstrip()) - error.pos
        if error.msg.startswith("Unterminated string") or remaining_length <= MAX_INCOMPLETE_TOKEN_LENGTH:
            return TruncatedFileError()
    return DamagedFileError()
