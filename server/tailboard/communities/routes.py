from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from tailboard.accounts.models import User
from tailboard.accounts.schemas import PublicProfileSchema
from tailboard.api import Blueprint
from tailboard.auth.guard import get_current_user
from tailboard.communities import members, service
from tailboard.communities.members import MemberView
from tailboard.communities.models import CommunityKind
from tailboard.communities.schemas import (
    AdminInputSchema,
    CommunityCreationSchema,
    CommunityInputSchema,
    CommunitySchema,
    JoinCodeInputSchema,
    MemberSchema,
    MembershipInputSchema,
)
from tailboard.communities.service import CommunityView
from tailboard.rate_limits import get_user_key, limiter

blueprint = Blueprint(
    "communities", __name__, url_prefix="/communities", description="Crews, classes and agencies."
)


@blueprint.get("")
@blueprint.response(HTTPStatus.OK, CommunitySchema(many=True))
def list_communities() -> list[CommunityView]:
    """Return the user's communities, by name."""
    return service.list_communities(get_current_user().id)


@blueprint.post("")
@limiter.limit("10/hour", key_func=get_user_key)
@blueprint.arguments(CommunityCreationSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, CommunitySchema)
def create_community(name: str, kind: CommunityKind, idempotency_key: UUID | None) -> CommunityView:
    """Create a community with the user as its admin."""
    return service.create_community(get_current_user().id, name, kind, idempotency_key)


@blueprint.post("/join")
@limiter.limit("10 per 15 minutes", key_func=get_user_key)
# The limit per client admits a whole class that joins from one network.
@limiter.limit("200/hour")
@blueprint.arguments(JoinCodeInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, CommunitySchema)
def join_community(join_code: str) -> CommunityView:
    """Join by code. Case, spaces and dashes are ignored."""
    return members.join_community(get_current_user().id, join_code)


@blueprint.get("/<uuid:community_id>")
@blueprint.response(HTTPStatus.OK, CommunitySchema)
def get_community(community_id: UUID) -> CommunityView:
    """Return one of the user's communities."""
    return service.get_community(get_current_user().id, community_id)


@blueprint.put("/<uuid:community_id>")
@limiter.limit("30/minute", key_func=get_user_key)
@blueprint.arguments(CommunityInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, CommunitySchema)
def update_community(community_id: UUID, name: str, kind: CommunityKind) -> CommunityView:
    """Change the name and kind. Admin only."""
    return service.update_community(get_current_user().id, community_id, name, kind)


@blueprint.delete("/<uuid:community_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_community(community_id: UUID) -> None:
    """Delete the community with its chat and shared calls. Admin only."""
    service.delete_community(get_current_user().id, community_id)


@blueprint.post("/<uuid:community_id>/join-code")
@blueprint.response(HTTPStatus.OK, CommunitySchema)
def rotate_join_code(community_id: UUID) -> CommunityView:
    """Replace the join code. Admin only."""
    return service.rotate_join_code(get_current_user().id, community_id)


@blueprint.put("/<uuid:community_id>/admin")
@blueprint.arguments(AdminInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, CommunitySchema)
def transfer_admin(community_id: UUID, member_id: UUID) -> CommunityView:
    """Make another member the admin. Admin only."""
    return members.transfer_admin(get_current_user().id, community_id, member_id)


@blueprint.put("/<uuid:community_id>/membership")
@blueprint.arguments(MembershipInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, CommunitySchema)
def update_membership(community_id: UUID, is_muted: bool) -> CommunityView:
    """Mute or unmute the community's pushes."""
    return members.set_muted(get_current_user().id, community_id, is_muted)


@blueprint.delete("/<uuid:community_id>/membership")
@blueprint.response(HTTPStatus.NO_CONTENT)
def leave_community(community_id: UUID) -> None:
    """Leave the community. The admin must transfer the role first."""
    members.leave_community(get_current_user().id, community_id)


@blueprint.get("/<uuid:community_id>/members")
@blueprint.response(HTTPStatus.OK, MemberSchema(many=True))
def list_members(community_id: UUID) -> list[MemberView]:
    """Return the admin, then the other members by name."""
    return members.list_members(get_current_user().id, community_id)


@blueprint.delete("/<uuid:community_id>/members/<uuid:member_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def remove_member(community_id: UUID, member_id: UUID) -> None:
    """Remove a member, who then cannot rejoin. Admin only."""
    members.remove_member(get_current_user().id, community_id, member_id)


@blueprint.get("/<uuid:community_id>/removed-members")
@blueprint.response(HTTPStatus.OK, PublicProfileSchema(many=True))
def list_removed_members(community_id: UUID) -> Sequence[User]:
    """Return the users who cannot rejoin. Admin only."""
    return members.list_removed_members(get_current_user().id, community_id)


@blueprint.delete("/<uuid:community_id>/removed-members/<uuid:member_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def allow_removed_member(community_id: UUID, member_id: UUID) -> None:
    """Let a removed member rejoin with the code. Admin only."""
    members.allow_removed_member(get_current_user().id, community_id, member_id)
