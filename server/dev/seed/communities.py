"""Sample communities with chat, shared calls and replies."""

from uuid import UUID, uuid4

from dev.seed.samples import Sample, UserIdsByName, load_samples, rewind_clock, seed_messages
from tailboard.communities.members import join_community
from tailboard.communities.models import Community, CommunityKind
from tailboard.communities.service import create_community
from tailboard.database import db
from tailboard.row_security import bind_user
from tailboard.sharing.payload import SharePayloadSchema
from tailboard.sharing.replies import create_reply
from tailboard.sharing.service import share_call

COMMUNITY_AGE_HOURS = 120 * 24


def seed_communities(user_ids: UserIdsByName) -> None:
    for sample in load_samples("communities.toml")["communities"]:
        with rewind_clock(COMMUNITY_AGE_HOURS):
            community_id = _seed_community(sample, user_ids)
        seed_messages(community_id, sample["messages"], user_ids)
        for post in sample["posts"]:
            with rewind_clock(post["hours_ago"]):
                _seed_post(community_id, post, user_ids)


def _seed_community(sample: Sample, user_ids: UserIdsByName) -> UUID:
    community = create_community(user_ids[sample["admin"]], sample["name"], CommunityKind(sample["kind"]))
    db.session.get_one(Community, community.id).join_code = sample["join_code"]
    for name in sample["members"]:
        join_community(user_ids[name], sample["join_code"])
    return community.id


def _seed_post(community_id: UUID, sample: Sample, user_ids: UserIdsByName) -> None:
    author_id = user_ids[sample["author"]]
    bind_user(author_id)
    payload = SharePayloadSchema().load(sample["payload"])
    post = share_call(author_id, community_id, uuid4(), payload, sample["comment"])
    for reply in sample["replies"]:
        create_reply(user_ids[reply["author"]], post.id, reply["body"])
