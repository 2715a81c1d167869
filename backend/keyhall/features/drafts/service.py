from uuid import UUID

from sqlalchemy import select

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.errors import NotFoundError
from keyhall.core.interfaces.assistant import CopyKind
from keyhall.core.pagination import Page, PageQuery, fetch_page
from keyhall.core.records import add_record, find_repeated_create, get_record
from keyhall.features.accounts.models import Profile
from keyhall.features.drafts.models import Draft
from keyhall.features.drafts.wording import check_wording


def list_drafts(owner: Profile, query: PageQuery) -> Page[Draft]:
    statement = select(Draft).where(Draft.user_id == owner.id)
    return fetch_page(statement, [Draft.updated_at, Draft.id], query, descending=True)


def get_own_draft(draft_id: UUID, owner: Profile, *, lock: bool = False) -> Draft:
    draft = get_record(Draft, draft_id, lock=lock)
    if draft.user_id != owner.id:
        raise NotFoundError(f"Draft id={draft_id} does not exist")
    return draft


def create_draft(draft_id: UUID, owner: Profile, kind: CopyKind, text: str) -> Draft:
    if draft := find_repeated_create(Draft, draft_id, Draft.user_id, owner.id):
        return draft
    flag_count = len(check_wording(text))
    return add_record(
        Draft(id=draft_id, user_id=owner.id, kind=kind, text=text, flag_count=flag_count)
    )


def update_draft(draft_id: UUID, owner: Profile, text: str) -> Draft:
    draft = get_own_draft(draft_id, owner, lock=True)
    draft.text = text
    draft.flag_count = len(check_wording(text))
    draft.updated_at = get_current_time()
    return draft


def delete_draft(draft_id: UUID, owner: Profile) -> None:
    get_session().delete(get_own_draft(draft_id, owner, lock=True))
