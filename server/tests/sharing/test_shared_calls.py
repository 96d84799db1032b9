from datetime import timedelta
from uuid import uuid4

from sqlalchemy import update

from tailboard.sharing import replies
from tailboard.sharing.models import SharedCall
from tests.support.communities import (
    build_share_payload,
    create_community,
    create_reply,
    get_bodies,
    list_shared_calls,
    remove_member,
    share_call,
)
from tests.support.tables import find_tables_containing


def get_ids(page):
    return [post["id"] for post in page["items"]]


def test_members_see_the_payload_comment_and_author(community, admin, member):
    share_call(member, community, comment="Would you have called the alert?")

    [post] = list_shared_calls(admin, community).json["items"]

    assert post["payload"] == build_share_payload()
    assert post["comment"] == "Would you have called the alert?"
    assert (post["author"]["id"], post["is_own"]) == (member.user_id, False)


def test_author_can_omit_age_sex_and_setting(community, member):
    minimal_payload = {"dispatch_type": "chest_pain", "disposition": "deceased"}

    payload = share_call(member, community, payload=minimal_payload).json["payload"]

    assert (payload["age_band"], payload["sex"], payload["setting"]) == (None, None, None)
    assert payload.keys() == build_share_payload().keys()


def test_call_is_shared_once_per_community(community, admin, member):
    call_id = str(uuid4())
    communities = [community, community, create_community(admin, member)]

    responses = [share_call(member, target, call_id=call_id) for target in communities]

    assert [response.status_code for response in responses] == [201, 409, 201]


def test_only_the_author_finds_the_posts_of_a_call(community, admin, member):
    call_id = str(uuid4())
    post = share_call(member, community, call_id=call_id).json

    shares = member.client.get(f"/calls/{call_id}/shares").json

    assert shares == [
        {"shared_call_id": post["id"], "community_id": community["id"], "community_name": "B Shift"}
    ]
    assert admin.client.get(f"/calls/{call_id}/shares").json == []


def test_feed_lists_the_latest_week_first(community, member, owner_connection):
    newer_id, older_id = sorted(share_call(member, community).json["id"] for _ in range(2))
    earlier_week = SharedCall.week_start - timedelta(weeks=2)
    owner_connection.execute(update(SharedCall).filter_by(id=older_id).values(week_start=earlier_week))

    assert get_ids(list_shared_calls(member, community).json) == [newer_id, older_id]


def test_paging_continues_after_the_cursor_post_is_withdrawn(community, member):
    post_ids = [share_call(member, community).json["id"] for _ in range(3)]
    first_page = list_shared_calls(member, community, limit=2).json
    member.client.delete(f"/shared-calls/{first_page['next_cursor']}")

    second_page = list_shared_calls(member, community, limit=2, cursor=first_page["next_cursor"]).json

    assert sorted(get_ids(first_page) + get_ids(second_page)) == sorted(post_ids)
    assert second_page["next_cursor"] is None


def test_unknown_cursor_is_refused(community, member):
    assert list_shared_calls(member, community, cursor=uuid4()).status_code == 422


def test_removal_erases_the_payload_comment_replies_and_link(community, admin, member, owner_connection):
    call_id = str(uuid4())
    post = share_call(member, community, call_id=call_id, comment="Post comment").json
    create_reply(member, post, "Reply body")

    admin.client.delete(f"/shared-calls/{post['id']}")

    assert list_shared_calls(member, community).json["items"] == []
    for value in ("chest_pain", "Post comment", "Reply body", call_id):
        assert find_tables_containing(owner_connection, value) == []


def test_removed_member_can_still_withdraw_their_post(community, admin, member):
    post = share_call(member, community).json
    remove_member(admin, community, member)

    member.client.delete(f"/shared-calls/{post['id']}")

    assert admin.client.get(f"/shared-calls/{post['id']}").status_code == 404


def test_replies_keep_their_order_after_a_deletion(community, admin, member):
    post = share_call(member, community).json
    first_reply, _ = (create_reply(admin, post, body).json for body in "ab")
    admin.client.delete(f"/shared-calls/{post['id']}/replies/{first_reply['id']}")

    create_reply(member, post, "c")

    assert get_bodies(member.client.get(f"/shared-calls/{post['id']}/replies").json) == ["b", "c"]
    assert member.client.get(f"/shared-calls/{post['id']}").json["reply_count"] == 2


def test_full_discussion_refuses_a_reply(community, member, monkeypatch):
    monkeypatch.setattr(replies, "MAX_REPLY_COUNT", 1)
    post = share_call(member, community).json
    create_reply(member, post)

    assert create_reply(member, post).json["code"] == "too_many_replies"


def test_retried_reply_is_stored_once(community, member):
    post = share_call(member, community).json
    idempotency_key = str(uuid4())
    reply = create_reply(member, post, idempotency_key=idempotency_key).json

    create_reply(member, post, idempotency_key=idempotency_key)

    assert member.client.get(f"/shared-calls/{post['id']}/replies").json == [reply]
