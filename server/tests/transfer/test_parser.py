import json

import pytest

from tailboard.transfer import errors
from tailboard.transfer.parser import MAX_DELIMITER_COUNT, parse_logbook
from tests.support.records import build_journal_entry, build_logbook


def build_export(*, body="Café", encoding="utf-8", ensure_ascii=False, **overrides):
    logbook = build_logbook() | {"journal_entries": [build_journal_entry(body=body)]}
    document = {"format": "tailboard-export", "version": 1, "logbook": logbook} | overrides
    return json.dumps(document, ensure_ascii=ensure_ascii).encode(encoding)


@pytest.mark.parametrize("ensure_ascii", [False, True])
def test_truncation_at_any_offset_after_format_is_detected(ensure_ascii):
    content = build_export(body="Café\n🚑", ensure_ascii=ensure_ascii)

    for length in [0, *range(content.index(b","), len(content))]:
        with pytest.raises(errors.TruncatedFileError):
            parse_logbook(content[:length])


@pytest.mark.parametrize(
    "content",
    [b"\x89PNG\r\n\x1a\n\x00\xff", b"date,type\n1/2,fall\n", b"[]", b'{"calls": []}', b"[" * 100_000],
    ids=["image", "csv", "array", "other json", "deep nesting"],
)
def test_other_file_is_wrong_file(content):
    with pytest.raises(errors.WrongFileError):
        parse_logbook(content)


def test_newer_version_is_refused_whatever_its_structure():
    with pytest.raises(errors.NewerVersionError):
        parse_logbook(build_export(version=2, logbook=None))


@pytest.mark.parametrize(
    "overrides",
    [
        {"version": "1"},
        {"version": 0},
        {"logbook": []},
        {"logbook": {"calls": []}},
        {"logbook": build_logbook() | {"calls": {}}},
        {"logbook": build_logbook() | {"patients": []}},
    ],
)
def test_export_with_wrong_structure_is_damaged(overrides):
    with pytest.raises(errors.DamagedFileError):
        parse_logbook(build_export(**overrides))


def test_syntax_error_before_end_is_damaged():
    with pytest.raises(errors.DamagedFileError):
        parse_logbook(build_export().replace(b",", b"", 1))


def test_legacy_encoding_gets_message_that_names_utf_8():
    with pytest.raises(errors.DamagedFileError) as raised:
        parse_logbook(build_export(encoding="cp1252"))

    assert "UTF-8" in raised.value.message


def test_file_with_too_many_values_is_refused_before_parsing():
    with pytest.raises(errors.FileTooLargeError):
        parse_logbook(b"[" + b"{}," * (MAX_DELIMITER_COUNT // 2))
