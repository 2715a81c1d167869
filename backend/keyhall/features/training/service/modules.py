"""Editing the modules and questions of a course."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import update

from keyhall.core.audit import FieldChange, apply_changes
from keyhall.core.database import get_session
from keyhall.core.errors import NotFoundError
from keyhall.core.records import IdInUseError, add_record, get_record
from keyhall.features.accounts.models import Profile
from keyhall.features.media.models import is_upload_url
from keyhall.features.media.service.attachments import attach_document, attach_video
from keyhall.features.training import schemas
from keyhall.features.training.errors import ModuleLimitError
from keyhall.features.training.models import (
    Course,
    Module,
    ModuleKind,
    ModuleProgress,
    QuizQuestion,
)
from keyhall.features.training.service import courses


def get_module(course_id: UUID, module_id: UUID) -> Module:
    module = get_record(Module, module_id)
    if module.course_id != course_id or module.archived:
        raise NotFoundError(f"Module id={module_id} is not part of course_id={course_id}")
    return module


def add_module(course: Course, module_id: UUID, content: schemas.SaveModuleRequest) -> Module:
    modules = courses.list_modules(course)
    if len(modules) >= schemas.MAX_MODULE_COUNT:
        raise ModuleLimitError(f"module_count exceeds {schemas.MAX_MODULE_COUNT}")
    return add_record(
        Module(
            id=module_id,
            course_id=course.id,
            position=modules[-1].position + 1 if modules else 0,
            kind=content.kind,
            title=content.title,
        )
    )


def replace_media(
    module: Module, content: schemas.SaveModuleRequest, actor: Profile
) -> dict[str, FieldChange]:
    url = content.media_url
    is_upload = url is not None and is_upload_url(url)
    values: dict[str, object] = {"media_url": url, "duration_sec": None, "page_count": None}
    if url == module.media_url and (is_upload or content.duration_sec is None):
        return {}
    if url and module.kind == ModuleKind.DOCUMENT:
        values["page_count"] = attach_document(url, actor)
    elif url and is_upload:
        values["duration_sec"] = attach_video(url, actor)
    elif url:
        values["duration_sec"] = content.duration_sec

    changes = apply_changes(module, values)
    if changes:
        # Seconds and pages of the old file say nothing about the new one; `done_at` stays.
        get_session().execute(
            update(ModuleProgress)
            .where(ModuleProgress.module_id == module.id)
            .values(watched_intervals=[], watched_sec=0, resume_position=0)
        )
    return changes


def describe_questions(
    questions: Sequence[QuizQuestion | schemas.QuizQuestionInput],
) -> list[tuple[str, list[str], int]]:
    return [(question.prompt, question.options, question.correct_index) for question in questions]


def replace_questions(
    module: Module, questions: Sequence[schemas.QuizQuestionInput]
) -> dict[str, FieldChange]:
    if describe_questions(module.questions) == describe_questions(questions):
        return {}
    change = FieldChange(
        before=[format_question(question) for question in module.questions],
        after=[format_question(question) for question in questions],
    )
    module.questions = [
        QuizQuestion(position=position, **question.model_dump())
        for position, question in enumerate(questions)
    ]
    module.question_count = len(questions)
    return {"questions": change}


def format_question(question: QuizQuestion | schemas.QuizQuestionInput) -> str:
    options = " / ".join(question.options)
    return f"{question.prompt} ({options}; correct: {question.options[question.correct_index]})"


def save_module(
    course_id: UUID, module_id: UUID, actor: Profile, content: schemas.SaveModuleRequest
) -> Module:
    """Create the module or replace its content; repeating the request changes nothing."""
    course = courses.lock_course_for_edit(course_id)
    existing_module = get_session().get(Module, module_id)
    module = existing_module or add_module(course, module_id, content)
    if module.archived:
        raise NotFoundError(f"Module id={module_id} was removed")
    if module.course_id != course_id or module.kind != content.kind:
        raise IdInUseError(f"Module id={module_id} has another course or kind")

    if module.kind == ModuleKind.QUIZ:
        content_changes = replace_questions(module, content.questions)
    else:
        content_changes = replace_media(module, content, actor)
    if content_changes and existing_module:
        module.revision += 1
    previous_title = existing_module.title if existing_module else None
    module.title = content.title
    if content_changes or previous_title != module.title:
        changes = {"module": FieldChange(before=previous_title, after=module.title)}
        action = "module_updated" if existing_module else "module_added"
        courses.record_course_event(actor, action, course, changes | content_changes)
    courses.finish_edit(course)
    return module


def archive_module(course_id: UUID, module_id: UUID, actor: Profile) -> None:
    course = courses.lock_course_for_edit(course_id)
    module = get_module(course_id, module_id)
    module.archived = True
    courses.finish_edit(course)
    change = FieldChange(before=module.title, after=None)
    courses.record_course_event(actor, "module_removed", course, {"module": change})


def move_module(course_id: UUID, module_id: UUID, actor: Profile, index: int) -> None:
    course = courses.lock_course(course_id)
    modules = courses.list_modules(course)
    previous_titles = [module.title for module in modules]
    courses.move_record(modules, get_module(course_id, module_id), index)
    titles = [module.title for module in sorted(modules, key=lambda module: module.position)]
    if titles != previous_titles:
        change = FieldChange(before=previous_titles, after=titles)
        courses.record_course_event(actor, "modules_reordered", course, {"modules": change})
