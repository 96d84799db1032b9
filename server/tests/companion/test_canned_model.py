from itertools import product

from dev.companion.conversation import SCRIPT
from dev.companion.narrative import build_narrative
from tailboard.companion.reply_guard import contains_clinical_advice
from tailboard.logbook.enums import DispatchType, Disposition
from tailboard.sharing.payload import SharePayloadSchema
from tests.support.communities import build_share_payload
from tests.support.companion import send_ai_message


def test_narrative_uses_call_fields_and_users_sentences(paid_client):
    call = build_share_payload(
        dispatch_type="cardiac_arrest", setting="home", age_band=60, sex="male", disposition="deceased"
    )
    send_ai_message(paid_client, "the family was so quiet")
    send_ai_message(paid_client, "Ask me a question.", intent="question")

    reply = send_ai_message(paid_client, intent="narrative", call=call).json["reply"]

    assert reply["text"] == (
        "We were sent to a cardiac arrest call at a home. The patient was a man in his 60s. "
        "The patient did not survive.\n\nThe family was so quiet."
    )


def test_reply_guard_accepts_every_scripted_reply():
    calls = [
        SharePayloadSchema().load(build_share_payload(dispatch_type=dispatch_type, disposition=disposition))
        for dispatch_type, disposition in product(DispatchType, Disposition)
    ]
    replies = [
        *SCRIPT["call_questions"],
        *SCRIPT["general_questions"],
        *(topic["reply"] for topic in SCRIPT["topics"]),
        *(build_narrative(call, []) for call in calls),
    ]

    assert list(filter(contains_clinical_advice, replies)) == []
