import pytest

from tailboard.logbook.definitions import RECORD_DEFINITIONS
from tests.support.records import RECORD_BUILDERS, build_call, build_journal_entry, build_vital_set
from tests.support.sync import sync_records

SPECIAL_CHARACTERS = '\'); DROP TABLE calls; -- %s %(x)s :x \\ "{[,]}" <b>\r\n\t\x01 \u2028 é 🚑 '


@pytest.mark.parametrize(
    ("record_type", "record"),
    [
        *((record_type, build_record()) for record_type, build_record in RECORD_BUILDERS.items()),
        ("calls", build_call(vital_sets=[], skill_entries=[], safety_flags=["weapon", "animal"], sex=None)),
        ("calls", build_call(vital_sets=[build_vital_set(offset_min=50 - index) for index in range(50)])),
        ("journal_entries", build_journal_entry(body=SPECIAL_CHARACTERS)),
    ],
)
def test_json_from_postgresql_equals_output_of_response_schema(owner_client, record_type, record):
    [postgresql_record] = sync_records(owner_client, **{record_type: [record]})["changes"][record_type]

    marshmallow_record = owner_client.get(f"/{record_type.replace('_', '-')}/{record['id']}").json

    assert postgresql_record == marshmallow_record == record
    assert postgresql_record.keys() == RECORD_DEFINITIONS[record_type].schema.fields.keys()
