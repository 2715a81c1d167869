"""Recording and verifying licenses and insurance."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Text, func, select
from sqlalchemy.exc import IntegrityError

from keyhall.core.audit import FieldChange, apply_changes, record_audit_event
from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from keyhall.core.pagination import Page, PageQuery, SortColumn, fetch_page
from keyhall.core.records import add_record, find_repeated_create, get_record
from keyhall.features.accounts.models import Profile
from keyhall.features.licenses.models import IS_CURRENT, License, LicenseKind, LicenseStatus
from keyhall.features.media.models import MediaAudience, MediaKind
from keyhall.features.media.service.access import attach_media

PROOF_KINDS = frozenset({MediaKind.IMAGE, MediaKind.PDF})
# By state, with the insurance last.
SORT_COLUMNS: list[SortColumn] = [
    License.state.is_(None),
    func.coalesce(License.state, "", type_=Text),
]


class DuplicateLicenseError(ConflictError):
    code = "duplicate_license"


class LicenseChangedError(ConflictError):
    code = "license_changed"


def select_current_licenses(holder: Profile) -> Select[License]:
    return select(License).where(License.profile_id == holder.id, IS_CURRENT)


def list_licenses(holder: Profile, query: PageQuery) -> Page[License]:
    return fetch_page(select_current_licenses(holder), SORT_COLUMNS, query)


def load_current_licenses(holder: Profile) -> Sequence[License]:
    return get_session().scalars(select_current_licenses(holder).order_by(*SORT_COLUMNS)).all()


def list_license_disclosures(holder: Profile) -> list[str]:
    """Return a line for each unexpired real estate license, as advertising shows it."""
    return [
        f"{entry.state} license #{entry.number}"
        for entry in load_current_licenses(holder)
        if entry.kind == LicenseKind.REAL_ESTATE and entry.status != LicenseStatus.EXPIRED
    ]


def get_readable_license(license_id: UUID, reader: Profile, *, lock: bool = False) -> License:
    entry = get_record(License, license_id, lock=lock)
    if entry.removed_at or not (reader.is_staff or entry.profile_id == reader.id):
        raise NotFoundError(f"License id={license_id} does not exist")
    return entry


def lock_own_license(license_id: UUID, actor: Profile) -> License:
    entry = get_readable_license(license_id, actor, lock=True)
    if entry.profile_id != actor.id:
        raise ForbiddenError(f"profile_id={actor.id} does not hold license_id={license_id}")
    return entry


def record_license_event(
    entry: License, actor: Profile, action: str, changes: Mapping[str, FieldChange]
) -> None:
    record_audit_event(
        actor.id,
        action,
        subject_type="license",
        subject_id=entry.id,
        subject_label=f"{entry.profile.name}: {entry.title}",
        changes=changes,
    )


def validate_issuer(kind: LicenseKind, state: str | None, insurer: str | None) -> None:
    errors = {}
    if kind == LicenseKind.REAL_ESTATE:
        if not state:
            errors["state"] = "Choose the state."
        if insurer:
            errors["insurer"] = "This is for insurance only."
    elif state:
        errors["state"] = "This is for real estate licenses only."
    if errors:
        raise InvalidInputError(f"Invalid fields for kind={kind}: {list(errors)}", fields=errors)


def save_license(entry: License) -> None:
    """Write `entry` now. The unique index also refuses the duplicate of a concurrent request."""
    description = f"profile_id={entry.profile.id} has an entry with state={entry.state}"
    try:
        add_record(entry)
    except IntegrityError:
        raise DuplicateLicenseError(description) from None


def attach_proof(url: str | None, holder: Profile) -> MediaKind | None:
    """A replaced proof stays readable by staff, who may have verified it."""
    if url is None:
        return None
    media = attach_media(url, holder, MediaAudience.STAFF)
    if media.kind not in PROOF_KINDS:
        raise InvalidInputError(
            f"proofUrl has kind={media.kind}, expected an image or a PDF",
            fields={"proofUrl": "Choose a photo or a PDF."},
        )
    return media.kind


def create_license(
    license_id: UUID, holder: Profile, kind: LicenseKind, values: Mapping[str, Any]
) -> License:
    if entry := find_repeated_create(License, license_id, License.profile_id, holder.id):
        return entry
    validate_issuer(kind, values["state"], values["insurer"])
    proof_kind = attach_proof(values["proof_url"], holder)
    entry = License(id=license_id, profile=holder, kind=kind, proof_kind=proof_kind)
    changes = apply_changes(entry, values)
    save_license(entry)
    record_license_event(entry, holder, "added", changes)
    return entry


def set_verifier(entry: License, verifier: Profile | None) -> dict[str, FieldChange]:
    """Return the change for the audit log; empty when the entry is already in that state."""
    was_verified, is_verified = entry.verified_at is not None, verifier is not None
    if was_verified == is_verified:
        return {}
    entry.verifier, entry.verified_at = verifier, get_current_time() if verifier else None
    return {"verified": FieldChange(before=was_verified, after=is_verified)}


def update_license(license_id: UUID, holder: Profile, values: Mapping[str, Any]) -> License:
    entry = lock_own_license(license_id, holder)
    validate_issuer(entry.kind, values.get("state", entry.state), values.get("insurer"))
    if values.get("proof_url", entry.proof_url) != entry.proof_url:
        entry.proof_kind = attach_proof(values["proof_url"], holder)
    changes = apply_changes(entry, values)
    if not changes:
        return entry
    if "expires_on" in changes:
        entry.reminded_day_count = None
    entry.revision += 1
    changes |= set_verifier(entry, None)
    save_license(entry)
    record_license_event(entry, holder, "updated", changes)
    return entry


def remove_license(license_id: UUID, holder: Profile) -> None:
    entry = lock_own_license(license_id, holder)
    entry.removed_at = get_current_time()
    changes = {
        "number": FieldChange(before=entry.number, after=None),
        "expires_on": FieldChange(before=entry.expires_on, after=None),
    }
    record_license_event(entry, holder, "removed", changes)


def verify_license(license_id: UUID, verifier: Profile, revision: int) -> License:
    entry = get_readable_license(license_id, verifier, lock=True)
    # An admin may be the only person who can verify anything.
    if entry.profile_id == verifier.id and not verifier.is_admin:
        raise ForbiddenError(f"role={verifier.role} cannot verify its own license")
    if revision != entry.revision:
        raise LicenseChangedError(f"revision={revision}, expected {entry.revision}")
    if changes := set_verifier(entry, verifier):
        record_license_event(entry, verifier, "verified", changes)
    return entry


def clear_verification(license_id: UUID, actor: Profile) -> License:
    entry = get_readable_license(license_id, actor, lock=True)
    if changes := set_verifier(entry, None):
        record_license_event(entry, actor, "verification_cleared", changes)
    return entry
