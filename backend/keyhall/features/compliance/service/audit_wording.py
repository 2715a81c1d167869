"""Turns a stored audit event into words. A name without a label here is spelled out as it is."""

import re
from datetime import date, datetime
from zoneinfo import ZoneInfo

from keyhall.core.audit import AuditEvent, FieldChange
from keyhall.core.clock import format_day
from keyhall.features.compliance.schemas import AuditChange
from keyhall.features.compliance.service.license_roster import format_number
from keyhall.features.media.models import is_upload_url

SUBJECT_NOUNS = {
    "profile": "Account",
    "assignment": "Course assignment",
    "must_read": "Must-read",
}
# The summaries that are not the subject's noun followed by the action.
ACTION_SUMMARIES = {
    "due_date_extended": "Due date extended",
    "requirement_ended": "Confirmation no longer required",
    "joined": "Account created",
    "reminded": "Reminder sent",
    "requested": "Confirmation requested",
    "requested_again": "Confirmation requested again",
    "role_changed": "Role changed",
}
FIELD_LABELS = {
    "audience": "Assigned to",
    "available": "Takes new questions",
    "due_days": "Days to finish",
    "duration_sec": "Length in seconds",
    "expires_on": "Expiry date",
    "grid_width": "Width on the floor plan",
    "grid_x": "Column on the floor plan",
    "grid_y": "Row on the floor plan",
    "image_url": "Photo",
    "learner_count": "People reminded",
    "live_url": "Live link",
    "media_url": "File",
    "open_from": "Opens",
    "open_to": "Closes",
    "pass_mark": "Pass mark (%)",
    "photo_url": "Photo",
    "poll_closes_at": "Voting closes",
    "proof_url": "Proof",
    "reader_count": "People reminded",
    "recording_url": "Recording",
    "source": "Link or file",
    "team_name": "Team",
    "transcript_line_count": "Lines in the transcript",
}
UPLOAD_LABEL = "Uploaded file"
ENUM_FIELDS = frozenset({"category", "kind", "role", "status", "type"})
DAY_FIELDS = frozenset({"due_date", "expires_on"})
INSTANT_FIELD_PATTERN = re.compile(r"event_(start|end)|.+_at")


def spell_identifier(identifier: str) -> str:
    words = identifier.replace("_", " ")
    return words[:1].upper() + words[1:]


def summarize_event(event: AuditEvent) -> str:
    noun = SUBJECT_NOUNS.get(event.subject_type) or spell_identifier(event.subject_type)
    return ACTION_SUMMARIES.get(event.action) or f"{noun} {event.action.replace('_', ' ')}"


def format_text(field_name: str, text: str, time_zone: ZoneInfo) -> str:
    if field_name in ENUM_FIELDS and text.isidentifier() and text.islower():
        return spell_identifier(text)
    if field_name == "number":
        return format_number(text)
    if field_name in DAY_FIELDS:
        return format_day(date.fromisoformat(text))
    if INSTANT_FIELD_PATTERN.fullmatch(field_name):
        instant = datetime.fromisoformat(text).astimezone(time_zone)
        return f"{format_day(instant)}, {instant:%H:%M %Z}"
    if field_name.endswith("url") and is_upload_url(text):
        return UPLOAD_LABEL
    return text


def format_value(field_name: str, value: object, time_zone: ZoneInfo) -> str | None:
    if value in (None, "", []):
        return None
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if isinstance(value, list):
        return ", ".join(map(str, value))
    return format_text(field_name, str(value), time_zone)


def describe_change(field_name: str, change: FieldChange, time_zone: ZoneInfo) -> AuditChange:
    before = format_value(field_name, change["before"], time_zone)
    after = format_value(field_name, change["after"], time_zone)
    if before == after == UPLOAD_LABEL:
        after = "Another file"
    label = FIELD_LABELS.get(field_name) or spell_identifier(field_name)
    return AuditChange(label=label, before=before, after=after)


def describe_changes(event: AuditEvent, time_zone: ZoneInfo) -> list[AuditChange]:
    changes = (describe_change(name, change, time_zone) for name, change in event.changes.items())
    # A first value that is empty, or that is the subject's name, tells the reader nothing.
    return [
        change
        for change in changes
        if change.before or change.after not in (None, event.subject_label)
    ]
