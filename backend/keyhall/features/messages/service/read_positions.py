from uuid import UUID

from sqlalchemy import func, select

from keyhall.core.database import get_session
from keyhall.core.realtime import emit_to_profiles
from keyhall.features.accounts.models import Profile
from keyhall.features.messages.models import ConversationMember, Message
from keyhall.features.messages.schemas import ReadPosition
from keyhall.features.messages.service.membership import IS_OWN_MEMBERSHIP, lock_conversation

SUM_UNREAD_COUNTS = select(func.coalesce(func.sum(ConversationMember.unread_count), 0)).where(
    IS_OWN_MEMBERSHIP
)


def count_unread_messages(profile: Profile) -> int:
    return get_session().scalars(SUM_UNREAD_COUNTS, {"profile_id": profile.id}).one()


def count_messages_after(conversation_id: UUID, sender_id: UUID, sequence: int) -> int:
    statement = select(func.count()).where(
        Message.conversation_id == conversation_id,
        Message.sender_id == sender_id,
        Message.sequence > sequence,
    )
    return get_session().scalars(statement).one()


def mark_conversation_read(conversation_id: UUID, reader: Profile, sequence: int) -> ReadPosition:
    """Move the read position to `sequence`; it never moves back or past the last message."""
    conversation = lock_conversation(conversation_id, reader)
    member = get_session().get_one(ConversationMember, (conversation_id, reader.id))
    read_sequence = min(sequence, conversation.last_sequence)
    if read_sequence <= member.read_sequence:
        return ReadPosition.model_validate(member)

    member.unread_count = (
        count_messages_after(conversation_id, conversation.peer_id, read_sequence)
        if read_sequence < conversation.last_sequence
        else 0
    )
    member.read_sequence = read_sequence
    position = ReadPosition.model_validate(member)
    emit_to_profiles("message:read", position, [reader.id, conversation.peer_id])
    return position
