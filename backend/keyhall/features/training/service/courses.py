"""Creating, listing and editing courses."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select

from keyhall.core.audit import FieldChange, apply_changes, record_audit_event
from keyhall.core.database import get_session
from keyhall.core.pagination import EntityPager
from keyhall.core.records import add_record, find_repeated_create, get_record
from keyhall.features.accounts.models import Profile
from keyhall.features.training import schemas
from keyhall.features.training.errors import CourseIncompleteError
from keyhall.features.training.models import IS_OPEN, Assignment, Course, Module, ModuleKind
from keyhall.features.training.service import completion, enrollment
from keyhall.features.training.service.overdue import CURRENT_STATUS

Ordered = TypeVar("Ordered", Course, Module)

COURSE_PAGER = EntityPager(
    select(Course).where(Course.archived == bindparam("archived")), [Course.position, Course.id]
)
SELECT_MODULES = (
    select(Module)
    .where(Module.course_id == bindparam("course_id"), ~Module.archived)
    .order_by(Module.position)
)
COUNT_BY_STATUS = (
    select(Assignment.course_id, CURRENT_STATUS.label("current_status"), func.count())
    .join(Assignment.user)
    .where(Assignment.course_id == any_(bindparam("course_ids", type_=ARRAY(Uuid))))
    .where(Assignment.is_current, Profile.active)
    .group_by(Assignment.course_id, "current_status")
)


def record_course_event(
    actor: Profile, action: str, course: Course, changes: Mapping[str, FieldChange] | None = None
) -> None:
    record_audit_event(
        actor.id,
        action,
        subject_type="course",
        subject_id=course.id,
        subject_label=course.title,
        changes=changes,
    )


def lock_course(course_id: UUID) -> Course:
    enrollment.lock_catalog()
    return get_record(Course, course_id)


def lock_course_for_edit(course_id: UUID) -> Course:
    """Also lock the open assignments, so that no progress is judged by a half-applied edit."""
    course = lock_course(course_id)
    get_session().execute(
        select(Assignment.id)
        .where(IS_OPEN, Assignment.course_id == course_id)
        .with_for_update(key_share=True)
    )
    return course


def list_modules(course: Course) -> list[Module]:
    return list(get_session().scalars(SELECT_MODULES, {"course_id": course.id}))


def find_publish_problem(modules: Sequence[Module]) -> str | None:
    if not modules:
        return "A course needs at least one module to be published."
    for module in modules:
        if module.kind == ModuleKind.QUIZ and not module.question_count:
            return f"“{module.title}” needs at least one question."
        if module.kind != ModuleKind.QUIZ and not module.media_url:
            return f"“{module.title}” needs a {module.kind}."
        if module.kind == ModuleKind.VIDEO and not module.duration_sec:
            return f"The length of “{module.title}” is unknown. Choose its video again."
    return None


def finish_edit(course: Course) -> None:
    """Keep a published course complete, and its open assignments in step with it."""
    modules = list_modules(course)
    course.module_count = len(modules)
    if not course.published:
        return
    if problem := find_publish_problem(modules):
        raise CourseIncompleteError(problem)
    completion.synchronize_open_assignments(course)


def move_record(records: Sequence[Ordered], moved_record: Ordered, index: int) -> None:
    reordered_records = [record for record in records if record is not moved_record]
    reordered_records.insert(index, moved_record)
    for position, record in enumerate(reordered_records):
        record.position = position


def count_assignments(course_ids: list[UUID]) -> defaultdict[UUID, schemas.AssignmentCounts]:
    """Count the current assignments of active people by status."""
    rows = get_session().execute(COUNT_BY_STATUS, {"course_ids": course_ids})
    counts: defaultdict[UUID, schemas.AssignmentCounts] = defaultdict(schemas.AssignmentCounts)
    for course_id, status, assignment_count in rows:
        setattr(counts[course_id], status, assignment_count)
    return counts


def list_courses(query: schemas.CourseQuery) -> schemas.CoursePage:
    page = schemas.CoursePage.model_validate(
        COURSE_PAGER.fetch_page(query, archived=query.archived)
    )
    counts = count_assignments([course.id for course in page.items])
    for course in page.items:
        course.counts = counts[course.id]
    return page


def load_detail(course: Course) -> schemas.Course:
    modules = list_modules(course)
    detail = schemas.Course.model_validate(course)
    detail.modules = list(map(schemas.ModuleSummary.model_validate, modules))
    detail.publish_problem = find_publish_problem(modules)
    detail.counts = count_assignments([course.id])[course.id]
    return detail


def create_course(course_id: UUID, author: Profile, values: Mapping[str, Any]) -> Course:
    if course := find_repeated_create(Course, course_id, Course.author_id, author.id):
        return course
    first_position = get_session().scalar(select(func.min(Course.position))) or 0
    course = Course(id=course_id, author_id=author.id, position=first_position - 1)
    changes = apply_changes(course, values)
    record_course_event(author, "created", add_record(course), changes)
    return course


def get_audit_action(course: Course, changes: Mapping[str, FieldChange]) -> str:
    if "archived" in changes:
        return "archived" if course.archived else "restored"
    if "published" in changes:
        return "published" if course.published else "unpublished"
    return "updated"


def update_course(course_id: UUID, actor: Profile, values: Mapping[str, Any]) -> Course:
    course = lock_course_for_edit(course_id)
    if values.get("archived"):
        values = {**values, "published": False}
    elif values.get("published"):
        values = {**values, "archived": False}
    changes = apply_changes(course, values)
    if not changes:
        return course
    finish_edit(course)
    if "published" in changes and course.published:
        enrollment.enroll_profiles(course, enrollment.is_in_audience(course))
    record_course_event(actor, get_audit_action(course, changes), course, changes)
    return course


def move_course(course_id: UUID, index: int) -> None:
    course = lock_course(course_id)
    courses = get_session().scalars(
        select(Course)
        .where(Course.archived == course.archived)
        .order_by(Course.position, Course.id)
    )
    move_record(courses.all(), course, index)
