"""Starting a conversation, and the lock that its writers hold."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

from keyhall.core.database import get_session
from keyhall.core.records import acquire_transaction_lock, add_record, get_record
from keyhall.features.accounts.models import Profile
from keyhall.features.messages.errors import (
    ConversationNotFoundError,
    RecipientDeactivatedError,
    SelfConversationError,
)
from keyhall.features.messages.models import Conversation, ConversationMember

IS_OWN_MEMBERSHIP = ConversationMember.profile_id == bindparam("profile_id")

# Built once, because every sent message runs it.
LOCK_CONVERSATION = (
    select(Conversation.last_sequence, Profile.id, Profile.active)
    .join(ConversationMember, ConversationMember.conversation_id == Conversation.id)
    .join(Profile, Profile.id == ConversationMember.peer_id)
    .where(Conversation.id == bindparam("conversation_id"), IS_OWN_MEMBERSHIP)
    .with_for_update(key_share=True, of=Conversation)
)
SELECT_CONVERSATION_ID = select(ConversationMember.conversation_id).where(
    IS_OWN_MEMBERSHIP, ConversationMember.peer_id == bindparam("peer_id")
)


class LockedConversation(NamedTuple):
    last_sequence: int
    peer_id: UUID
    is_peer_active: bool


def lock_conversation(conversation_id: UUID, member: Profile) -> LockedConversation:
    """Lock the conversation until the transaction ends, or raise 404 for a non-member."""
    parameters = {"conversation_id": conversation_id, "profile_id": member.id}
    row = get_session().connection().execute(LOCK_CONVERSATION, parameters).first()
    if row is None:
        raise ConversationNotFoundError(conversation_id)
    return LockedConversation(*row)


def find_conversation_id(profile_id: UUID, peer_id: UUID) -> UUID | None:
    parameters = {"profile_id": profile_id, "peer_id": peer_id}
    return get_session().scalar(SELECT_CONVERSATION_ID, parameters)


def start_conversation(profile: Profile, peer_id: UUID) -> UUID:
    """Return the ID of the pair's one conversation, creating it if they have none."""
    if peer_id == profile.id:
        raise SelfConversationError(f"profile_id={peer_id} cannot message itself")
    if conversation_id := find_conversation_id(profile.id, peer_id):
        return conversation_id
    acquire_transaction_lock(f"conversation:{min(profile.id, peer_id)}:{max(profile.id, peer_id)}")
    # The previous holder of the lock may have created it.
    if conversation_id := find_conversation_id(profile.id, peer_id):
        return conversation_id
    if not get_record(Profile, peer_id).active:
        raise RecipientDeactivatedError(peer_id)
    conversation = add_record(Conversation())
    session = get_session()
    session.add_all(
        ConversationMember(conversation_id=conversation.id, profile_id=own_id, peer_id=other_id)
        for own_id, other_id in ((profile.id, peer_id), (peer_id, profile.id))
    )
    session.flush()
    return conversation.id
