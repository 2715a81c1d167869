"""Reading conversations and messages. Each query starts from the caller's own memberships."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Row, bindparam, case, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Bundle, aliased

from keyhall.core.database import get_session
from keyhall.core.json_rows import JsonLoader, JsonPager, nest_row
from keyhall.core.pagination import PAGE_ROW_COUNT, Page, PageQuery, decode_cursor, fetch_row_page
from keyhall.core.text_search import contains_words, matches_prefixes, normalize_text
from keyhall.features.accounts.models import PERSON_SUMMARY_COLUMNS, Profile
from keyhall.features.messages import schemas
from keyhall.features.messages.errors import ConversationNotFoundError
from keyhall.features.messages.models import Conversation, ConversationMember, Message
from keyhall.features.messages.service.membership import IS_OWN_MEMBERSHIP

PeerMember = aliased(ConversationMember)
Recipient = aliased(ConversationMember)

READER_IDS = case(
    (Recipient.read_sequence >= Message.sequence, array([Message.sender_id, Recipient.profile_id])),
    else_=array([Message.sender_id]),
)
SELECT_MESSAGES = select(
    Message.id,
    Message.conversation_id,
    Message.sequence,
    Message.sender_id,
    Message.text,
    Message.image_url,
    Message.created_at,
    READER_IDS.label("read_by"),
).join(
    Recipient,
    (Recipient.conversation_id == Message.conversation_id)
    & (Recipient.peer_id == Message.sender_id),
)
SELECT_LAST_MESSAGE = SELECT_MESSAGES.where(
    Message.conversation_id == Conversation.id, Message.sequence == Conversation.last_sequence
).correlate(Conversation)
SELECT_CONVERSATIONS = (
    select(
        ConversationMember.conversation_id.label("id"),
        array([ConversationMember.profile_id, ConversationMember.peer_id]).label("member_ids"),
        nest_row(select(*PERSON_SUMMARY_COLUMNS).correlate(Profile)).label("peer"),
        nest_row(SELECT_LAST_MESSAGE).label("last_message"),
        ConversationMember.last_message_at,
        ConversationMember.unread_count,
        ConversationMember.read_sequence,
        PeerMember.read_sequence.label("peer_read_sequence"),
    )
    .select_from(ConversationMember)
    .join(Conversation, Conversation.id == ConversationMember.conversation_id)
    .join(Profile, Profile.id == ConversationMember.peer_id)
    .join(
        PeerMember,
        (PeerMember.conversation_id == Conversation.id) & (PeerMember.profile_id == Profile.id),
    )
    .where(IS_OWN_MEMBERSHIP)
)

CONVERSATION_ID = bindparam("conversation_id", type_=Conversation.id.type)
SELECT_LAST_SEQUENCE = (
    select(Conversation.last_sequence)
    .join(ConversationMember, ConversationMember.conversation_id == Conversation.id)
    .where(Conversation.id == CONVERSATION_ID, IS_OWN_MEMBERSHIP)
)
CONVERSATION_LOADER = JsonLoader(
    schemas.Conversation, SELECT_CONVERSATIONS.where(Conversation.id == CONVERSATION_ID)
)
SELECT_THREAD = SELECT_MESSAGES.where(Message.conversation_id == CONVERSATION_ID)
# Sequences have no gaps, so a page is a known range. Without its lower bound PostgreSQL, which
# expects a short thread, reads and sorts all of a long one.
IS_ON_PAGE = Message.sequence >= bindparam("end_sequence", type_=Integer) - PAGE_ROW_COUNT
MESSAGE_PAGER = JsonPager(
    schemas.Message, SELECT_THREAD.where(IS_ON_PAGE), ["sequence"], descending=True
)
MESSAGE_LOADER = JsonLoader(
    schemas.Message, SELECT_THREAD.where(Message.id == bindparam("message_id"))
)


def build_conversation_pager(*conditions: ColumnElement[bool]) -> JsonPager[schemas.Conversation]:
    statement = SELECT_CONVERSATIONS.where(
        ConversationMember.last_message_at.is_not(None), *conditions
    )
    return JsonPager(schemas.Conversation, statement, ["last_message_at", "id"], descending=True)


CONVERSATION_PAGER = build_conversation_pager()


def get_conversation(conversation_id: UUID, profile: Profile) -> schemas.Conversation:
    conversation = CONVERSATION_LOADER.find_item(
        conversation_id=conversation_id, profile_id=profile.id
    )
    if conversation is None:
        raise ConversationNotFoundError(conversation_id)
    return conversation


def list_conversations(
    profile: Profile, query: schemas.ConversationQuery
) -> Page[schemas.Conversation]:
    """List the conversations that have a message, the most recent first."""
    pager = CONVERSATION_PAGER
    if query.query:
        pager = build_conversation_pager(contains_words(normalize_text(Profile.name), query.query))
    return pager.fetch_page(query, profile_id=profile.id)


def find_message(conversation_id: UUID, message_id: UUID) -> schemas.Message | None:
    return MESSAGE_LOADER.find_item(conversation_id=conversation_id, message_id=message_id)


def list_messages(
    conversation_id: UUID, profile: Profile, query: PageQuery
) -> Page[schemas.Message]:
    parameters = {"conversation_id": conversation_id, "profile_id": profile.id}
    last_sequence = get_session().scalar(SELECT_LAST_SEQUENCE, parameters)
    if last_sequence is None:
        raise ConversationNotFoundError(conversation_id)
    end_sequence = (
        decode_cursor(query.cursor, [Message.sequence])[0] if query.cursor else last_sequence + 1
    )
    return MESSAGE_PAGER.fetch_page(
        query, conversation_id=conversation_id, end_sequence=end_sequence
    )


def search_messages(
    profile: Profile, query: schemas.MessageSearchQuery
) -> Page[Row[*tuple[Any, ...]]]:
    statement = (
        select(
            Message.id,
            Message.conversation_id,
            Message.sequence,
            Message.sender_id,
            Message.text,
            Message.created_at,
            Bundle[Any]("peer", *PERSON_SUMMARY_COLUMNS),
        )
        .join(ConversationMember, ConversationMember.conversation_id == Message.conversation_id)
        .join(Profile, Profile.id == ConversationMember.peer_id)
        .where(
            ConversationMember.profile_id == profile.id,
            matches_prefixes(Message.search_vector, query.query),
        )
    )
    return fetch_row_page(statement, [Message.created_at, Message.id], query, descending=True)
