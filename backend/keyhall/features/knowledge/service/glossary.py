"""The brokerage's own groups of equivalent terms."""

from uuid import UUID

from sqlalchemy import Text, func, select

from keyhall.core.audit import FieldChange, record_audit_event
from keyhall.core.database import get_session
from keyhall.core.pagination import Page, PageQuery, fetch_page
from keyhall.core.records import add_record, find_repeated_create
from keyhall.features.accounts.models import Profile
from keyhall.features.knowledge.models import GlossaryEntry


def record_entry_event(
    actor: Profile, action: str, entry: GlossaryEntry, terms_change: FieldChange
) -> None:
    record_audit_event(
        actor.id,
        action,
        subject_type="glossary_entry",
        subject_id=entry.id,
        subject_label=entry.terms[0],
        changes={"terms": terms_change},
    )


def list_entries(query: PageQuery) -> Page[GlossaryEntry]:
    first_term = func.lower(GlossaryEntry.terms[1], type_=Text)
    return fetch_page(select(GlossaryEntry), [first_term, GlossaryEntry.id], query)


def create_entry(entry_id: UUID, author: Profile, terms: list[str]) -> GlossaryEntry:
    if entry := find_repeated_create(GlossaryEntry, entry_id, GlossaryEntry.author_id, author.id):
        return entry
    entry = add_record(GlossaryEntry(id=entry_id, author_id=author.id, terms=terms))
    record_entry_event(author, "created", entry, FieldChange(before=None, after=terms))
    return entry


def update_entry(entry: GlossaryEntry, editor: Profile, terms: list[str]) -> None:
    if terms != entry.terms:
        record_entry_event(editor, "updated", entry, FieldChange(before=entry.terms, after=terms))
        entry.terms = terms


def delete_entry(entry: GlossaryEntry, actor: Profile) -> None:
    record_entry_event(actor, "deleted", entry, FieldChange(before=entry.terms, after=None))
    get_session().delete(entry)
