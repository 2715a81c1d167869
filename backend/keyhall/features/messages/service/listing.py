"""Reading conversations and messages. Each query starts from the caller's own memberships."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.orm import Bundle, aliased

from keyhall.core.database import get_session
from keyhall.core.pagination import Page, PageQuery, RowPager, fetch_row_page
from keyhall.core.text_search import contains_words, matches_prefixes, normalize_text
from keyhall.features.accounts.models import PERSON_SUMMARY_COLUMNS, Profile
from keyhall.features.accounts.schemas import PersonSummary
from keyhall.features.messages import schemas
from keyhall.features.messages.errors import ConversationNotFoundError
from keyhall.features.messages.models import Conversation, ConversationMember, Message
from keyhall.features.messages.service.membership import IS_OWN_MEMBERSHIP

ResultRow = Row[*tuple[Any, ...]]

PeerMember = aliased(ConversationMember)
PEER = Bundle[Any]("peer", *PERSON_SUMMARY_COLUMNS)
MESSAGE_COLUMNS = (
    Message.id,
    Message.conversation_id,
    Message.sequence,
    Message.sender_id,
    Message.text,
    Message.image_url,
    Message.created_at,
)

SELECT_CONVERSATIONS = (
    select(
        ConversationMember.conversation_id,
        ConversationMember.read_sequence,
        ConversationMember.unread_count,
        PeerMember.read_sequence.label("peer_read_sequence"),
        PEER,
        Bundle[Any]("last_message", *MESSAGE_COLUMNS),
    )
    .select_from(ConversationMember)
    .join(Conversation, Conversation.id == ConversationMember.conversation_id)
    .join(Profile, Profile.id == ConversationMember.peer_id)
    .join(
        PeerMember,
        (PeerMember.conversation_id == Conversation.id) & (PeerMember.profile_id == Profile.id),
    )
    .outerjoin(
        Message,
        (Message.conversation_id == Conversation.id)
        & (Message.sequence == Conversation.last_sequence),
    )
)

IS_REQUESTED_CONVERSATION = ConversationMember.conversation_id == bindparam("conversation_id")
SELECT_CONVERSATION = SELECT_CONVERSATIONS.where(IS_REQUESTED_CONVERSATION, IS_OWN_MEMBERSHIP)
SELECT_STARTED_CONVERSATIONS = SELECT_CONVERSATIONS.where(
    IS_OWN_MEMBERSHIP, ConversationMember.last_message_at.is_not(None)
)
RECENCY_COLUMNS = [ConversationMember.last_message_at, ConversationMember.conversation_id]
CONVERSATION_PAGER = RowPager(SELECT_STARTED_CONVERSATIONS, RECENCY_COLUMNS, descending=True)
SELECT_READ_SEQUENCES = select(
    ConversationMember.profile_id, ConversationMember.read_sequence
).where(IS_REQUESTED_CONVERSATION)
MESSAGE_PAGER = RowPager(
    select(*MESSAGE_COLUMNS).where(Message.conversation_id == bindparam("conversation_id")),
    [Message.sequence],
    descending=True,
)


def build_message(
    message: Message | ResultRow, read_sequences: Mapping[UUID, int]
) -> schemas.Message:
    """`read_sequences` maps a member's profile ID to their read position."""
    sender_id, sequence = message.sender_id, message.sequence
    reader_ids = [
        profile_id
        for profile_id, read_sequence in read_sequences.items()
        if read_sequence >= sequence and profile_id != sender_id
    ]
    return schemas.Message(
        id=message.id,
        conversation_id=message.conversation_id,
        sequence=sequence,
        sender_id=sender_id,
        text=message.text,
        image_url=message.image_url,
        created_at=message.created_at,
        read_by=[sender_id, *reader_ids],
    )


def build_conversation(row: ResultRow, profile_id: UUID) -> schemas.Conversation:
    peer = PersonSummary.model_validate(row.peer)
    read_sequences = {profile_id: row.read_sequence, peer.id: row.peer_read_sequence}
    last_message = build_message(row.last_message, read_sequences) if row.last_message.id else None
    return schemas.Conversation(
        id=row.conversation_id,
        member_ids=[profile_id, peer.id],
        peer=peer,
        last_message=last_message,
        last_message_at=last_message.created_at if last_message else None,
        unread_count=row.unread_count,
        read_sequence=row.read_sequence,
        peer_read_sequence=row.peer_read_sequence,
    )


def get_conversation(conversation_id: UUID, profile: Profile) -> schemas.Conversation:
    parameters = {"conversation_id": conversation_id, "profile_id": profile.id}
    row = get_session().execute(SELECT_CONVERSATION, parameters).first()
    if row is None:
        raise ConversationNotFoundError(conversation_id)
    return build_conversation(row, profile.id)


def list_conversations(
    profile: Profile, query: schemas.ConversationQuery
) -> Page[schemas.Conversation]:
    """List the conversations that have a message, the most recent first."""
    pager = CONVERSATION_PAGER
    if query.query:
        is_match = contains_words(normalize_text(Profile.name), query.query)
        pager = RowPager(
            SELECT_STARTED_CONVERSATIONS.where(is_match), RECENCY_COLUMNS, descending=True
        )
    page = pager.fetch_page(query, profile_id=profile.id)
    return Page([build_conversation(row, profile.id) for row in page.items], page.next_cursor)


def list_messages(
    conversation_id: UUID, profile: Profile, query: PageQuery
) -> Page[schemas.Message]:
    members = get_session().execute(SELECT_READ_SEQUENCES, {"conversation_id": conversation_id})
    read_sequences = dict(members.all())
    if profile.id not in read_sequences:
        raise ConversationNotFoundError(conversation_id)
    page = MESSAGE_PAGER.fetch_page(query, conversation_id=conversation_id)
    return Page([build_message(row, read_sequences) for row in page.items], page.next_cursor)


def search_messages(profile: Profile, query: schemas.MessageSearchQuery) -> Page[ResultRow]:
    statement = (
        select(*MESSAGE_COLUMNS, PEER)
        .join(ConversationMember, ConversationMember.conversation_id == Message.conversation_id)
        .join(Profile, Profile.id == ConversationMember.peer_id)
        .where(
            ConversationMember.profile_id == profile.id,
            matches_prefixes(Message.search_vector, query.query),
        )
    )
    return fetch_row_page(statement, [Message.created_at, Message.id], query, descending=True)
