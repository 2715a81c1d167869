"""Reading and changing one profile."""

from collections.abc import Mapping, Set
from typing import Any
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import joinedload

from keyhall.core.access import Role
from keyhall.core.audit import FieldChange, apply_changes, record_audit_event
from keyhall.core.database import get_session
from keyhall.core.errors import ConflictError, ForbiddenError, NotFoundError
from keyhall.core.realtime import emit_to_profiles
from keyhall.core.records import acquire_transaction_lock, get_record
from keyhall.features.accounts import signals
from keyhall.features.accounts.models import AuthSession, Office, Profile, Team
from keyhall.features.accounts.service.emails import lock_email_assignments, require_unused_email
from keyhall.features.accounts.service.groups import get_selected_group
from keyhall.features.accounts.service.sessions import revoke_sessions
from keyhall.features.directory.schemas import ProfileChangedEvent
from keyhall.features.media.models import MediaAudience, MediaKind
from keyhall.features.media.service.access import attach_media, withdraw_media

SELF_EDITABLE_FIELDS = frozenset({"name", "title", "phone", "photo_url"})
ACCESS_FIELDS = frozenset({"role", "active"})


class LastAdminError(ConflictError):
    code = "last_admin"


def get_visible_profile(profile_id: UUID, actor: Profile) -> Profile:
    """Staff keep access to deactivated profiles, whose records they show to auditors."""
    profile = get_session().scalar(
        select(Profile)
        .where(Profile.id == profile_id)
        .options(joinedload(Profile.office), joinedload(Profile.team))
    )
    if profile is None or not (profile.active or actor.is_staff):
        raise NotFoundError(f"Profile id={profile_id} does not exist")
    return profile


def can_update_profile(actor: Profile, profile_id: UUID, field_names: Set[str]) -> bool:
    return actor.is_admin or (actor.id == profile_id and field_names <= SELF_EDITABLE_FIELDS)


def require_remaining_admin() -> None:
    """The caller holds the `active_admins` lock."""
    if not get_session().scalar(select(exists().where(Profile.active, Profile.role == Role.ADMIN))):
        raise LastAdminError("The last active admin cannot be demoted or deactivated")


def prepare_email_change(profile: Profile, email: str) -> None:
    """The caller holds the lock of `lock_email_assignments`."""
    require_unused_email(email)
    # The company account that was linked belongs to the previous address.
    profile.auth_subject = None


def replace_photo(profile: Profile, photo_url: str | None, actor: Profile) -> None:
    if photo_url:
        attach_media(photo_url, actor, MediaAudience.EVERYONE, kind=MediaKind.IMAGE)
    withdraw_media(profile.photo_url)


def resolve_groups(values: Mapping[str, Any]) -> dict[str, Any]:
    """Replace `office_id` and `team_id` with `office` and `team`."""
    resolved_values = dict(values)
    if "office_id" in values:
        resolved_values["office"] = get_selected_group(Office, resolved_values.pop("office_id"))
    if "team_id" in values:
        resolved_values["team"] = get_selected_group(Team, resolved_values.pop("team_id"))
    return resolved_values


def get_audit_value(value: object) -> object:
    return value.name if isinstance(value, Office | Team) else value


def get_audit_action(profile: Profile, changes: Mapping[str, FieldChange]) -> str:
    if "active" in changes:
        return "reactivated" if profile.active else "deactivated"
    return "role_changed" if "role" in changes else "updated"


def record_profile_changes(
    profile: Profile, changes: Mapping[str, FieldChange], actor: Profile
) -> None:
    record_audit_event(
        actor.id,
        get_audit_action(profile, changes),
        subject_type="profile",
        subject_id=profile.id,
        subject_label=profile.name,
        changes={
            name: FieldChange(
                before=get_audit_value(change["before"]), after=get_audit_value(change["after"])
            )
            for name, change in changes.items()
        },
    )


def propagate_changes(profile: Profile, field_names: Set[str]) -> None:
    if "active" in field_names and not profile.active:
        revoke_sessions(AuthSession.profile_id == profile.id)
        signals.profile_deactivated.send(profile)
    if "role" in field_names:
        signals.profile_role_changed.send(profile)
    if "office" in field_names:
        signals.profile_office_changed.send(profile)
    if profile.active and field_names & {"active", "team"}:
        signals.profile_joined.send(profile)
    emit_to_profiles("profile:changed", ProfileChangedEvent(), [profile.id])


def update_profile(profile_id: UUID, values: Mapping[str, Any], actor: Profile) -> Profile:
    if not can_update_profile(actor, profile_id, values.keys()):
        raise ForbiddenError(
            f"profile_id={actor.id} cannot set {sorted(values)} on profile_id={profile_id}"
        )
    if values.keys() & ACCESS_FIELDS:
        acquire_transaction_lock("active_admins")
    if "email" in values:
        lock_email_assignments()
    profile = get_record(Profile, profile_id, lock=True)
    if values.get("email", profile.email) != profile.email:
        prepare_email_change(profile, values["email"])
    if values.get("photo_url", profile.photo_url) != profile.photo_url:
        replace_photo(profile, values["photo_url"], actor)

    changes = apply_changes(profile, resolve_groups(values))
    get_session().flush()
    if changes.keys() & ACCESS_FIELDS:
        require_remaining_admin()
    if changes:
        record_profile_changes(profile, changes, actor)
        propagate_changes(profile, changes.keys())
    return profile
