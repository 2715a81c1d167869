"""Points generated requests at the sample data, so that they get past 404."""

import re
import zlib
from uuid import NAMESPACE_URL, uuid5

from sqlalchemy import select, text

from dev.sample_data.brokerage import read_seed_data
from keyhall.features.accounts.models import Profile
from keyhall.features.accounts.service.sessions import start_session

# An admin has none of these records, so the sample agent calls their routes.
AGENT_PATHS = (
    "/assistant/sessions",
    "/assistant/turns",
    "/bookings",
    "/conversations",
    "/drafts",
    "/progress",
    "/assignments/{id}/quizzes",
)
# The rows that a path segment before `{id}`, or a field of that name, refers to.
ROWS_BY_NAME = {
    ("article-revisions",): "article_revisions",
    ("articles", "articleId"): "articles",
    ("assignmentId",): "assignments WHERE user_id = :caller_id",
    ("assignments",): "assignments",
    ("bookings",): "bookings WHERE user_id = :caller_id",
    ("comments",): "comments",
    ("conversations",): (
        "conversations WHERE id IN"
        " (SELECT conversation_id FROM conversation_members WHERE profile_id = :caller_id)"
    ),
    ("courses", "courseId"): "courses",
    ("drafts",): "drafts WHERE user_id = :caller_id",
    ("escalation-assignees", "assigneeId", "assigneeIds"): "profiles WHERE role = 'staff'",
    ("escalation-routes", "routeId"): "escalation_routes",
    ("escalations",): "escalations",
    ("glossary-entries",): "glossary_entries",
    ("invitations",): "invitations",
    ("licenses",): "licenses",
    ("media",): "media",
    ("modules",): "course_modules WHERE course_id = :parent_id",
    ("moduleId",): (
        "course_modules WHERE course_id IN"
        " (SELECT course_id FROM assignments WHERE user_id = :caller_id)"
    ),
    ("quizzes",): (
        "course_modules WHERE kind = 'quiz' AND course_id IN"
        " (SELECT course_id FROM assignments WHERE id = :parent_id)"
    ),
    ("must-reads",): "must_reads",
    ("offices", "officeId"): "offices",
    ("optionId",): "poll_options WHERE post_id = :parent_id",
    ("phrasings",): "article_phrasings",
    ("posts",): "posts WHERE deleted_at IS NULL",
    ("profiles", "records", "profileId", "userIds"): "profiles WHERE email <> ALL(:login_emails)",
    ("resources",): "resources",
    ("sessions",): "assistant_sessions WHERE user_id = :caller_id",
    ("spaces", "rooms", "spaceId"): "spaces",
    ("streams",): "streams",
    ("teams", "teamId", "teamIds"): "teams",
    ("turns",): (
        "assistant_turns WHERE role = 'assistant' AND session_id IN"
        " (SELECT id FROM assistant_sessions WHERE user_id = :caller_id)"
    ),
}
LOGINS = read_seed_data("accounts.json")
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")


def replace_ids(session, parameters, name, value):
    """Return `value` with each generated ID replaced by that of a row, so that it is found."""
    if isinstance(value, dict):
        return {key: replace_ids(session, parameters, key, item) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_ids(session, parameters, name, item) for item in value]
    rows = next((rows for names, rows in ROWS_BY_NAME.items() if name in names), None)
    if rows is None or not isinstance(value, str) or not UUID_PATTERN.fullmatch(value):
        return value
    # The IDs are random, but the order of the stored rows is that of the seeding.
    ids = session.scalars(text(f"SELECT id FROM {rows} ORDER BY ctid"), parameters).all()
    return str(ids[zlib.crc32(value.encode()) % len(ids)]) if ids else value


def get_caller(session, path):
    role = "agent" if path.startswith(AGENT_PATHS) else "admin"
    email = next(login["email"] for login in LOGINS if login["role"] == role)
    return session.scalars(select(Profile).where(Profile.email == email)).one()


def prepare_case(session, case):
    """Point `case` at existing rows and return the token of its caller."""
    caller = get_caller(session, case.path)
    login_emails = [login["email"] for login in LOGINS]
    parameters = {"caller_id": caller.id, "login_emails": login_emails, "parent_id": None}
    for segment, name in re.findall(r"([\w-]+)/\{(\w+)\}", case.path):
        # Flask answers a malformed ID itself, so such a case would test nothing.
        generated_id = str(uuid5(NAMESPACE_URL, ascii(case.path_parameters[name])))
        case.path_parameters[name] = replace_ids(session, parameters, segment, generated_id)
        parameters["parent_id"] = case.path_parameters[name]
    case.query = replace_ids(session, parameters, None, case.query)
    if case.media_type == "application/json":
        case.body = replace_ids(session, parameters, None, case.body)
    return start_session(caller, "Schemathesis")
