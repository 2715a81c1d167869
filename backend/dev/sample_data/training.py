import io
from datetime import datetime, timedelta
from random import Random
from typing import Any
from uuid import uuid4

from fpdf import FPDF

from dev.sample_data.brokerage import SEED_DATA_DIRECTORY, Brokerage, read_seed_data
from keyhall.core.database import get_session
from keyhall.features.accounts.models import Profile
from keyhall.features.media.service.uploads import store_upload
from keyhall.features.training.grading import calculate_score
from keyhall.features.training.models import (
    Assignment,
    AssignmentStatus,
    Course,
    Module,
    ModuleKind,
    ModuleProgress,
    QuizAttempt,
    RecordedAnswer,
    ReminderStage,
)
from keyhall.features.training.schemas import CreateCourseRequest, SaveModuleRequest
from keyhall.features.training.service import completion, courses, enrollment, modules

VIDEO_PATH = SEED_DATA_DIRECTORY / "lesson.mp4"
WORKING_HOURS = range(9, 18)


def render_handout(title: str, pages: list[list[str]]) -> bytes:
    document = FPDF(unit="pt", format="letter")
    document.set_margins(64, 72)
    for heading, *paragraphs in pages:
        document.add_page()
        blocks = [(title.upper(), "B", 14, "#A8862A"), (heading, "B", 36, "#0F1826")]
        blocks += [(paragraph, "", 22, "#344054") for paragraph in paragraphs]
        for text, style, size, color in blocks:
            document.set_font("helvetica", style, size)
            document.set_text_color(color)
            document.multi_cell(0, size * 1.45, text, align="L")
            document.ln(20)
    return bytes(document.output())


def upload_module_file(module: dict[str, Any], author: Profile) -> str | None:
    if module["kind"] == ModuleKind.QUIZ:
        return None
    if module["kind"] == ModuleKind.VIDEO:
        file_name, content = VIDEO_PATH.name, VIDEO_PATH.read_bytes()
    else:
        file_name, content = "handout.pdf", render_handout(module["title"], module["pages"])
    return store_upload(uuid4(), author, file_name, io.BytesIO(content)).url


def build_attempt(
    assignment: Assignment, quiz: Module, correct_count: int, created_at: datetime
) -> QuizAttempt:
    score = calculate_score(correct_count, quiz.question_count)
    return QuizAttempt(
        assignment_id=assignment.id,
        module_id=quiz.id,
        module_title=quiz.title,
        answers=[
            RecordedAnswer(
                prompt=question.prompt,
                answer=question.options[question.correct_index - (index >= correct_count)],
                is_correct=index < correct_count,
            )
            for index, question in enumerate(quiz.questions)
        ],
        correct_count=correct_count,
        question_count=quiz.question_count,
        score=score,
        pass_mark=assignment.pass_mark,
        passed=score >= assignment.pass_mark,
        created_at=created_at,
    )


def finish_module(
    assignment: Assignment, module: Module, done_at: datetime, random: Random
) -> ModuleProgress:
    attempts = []
    if module.kind == ModuleKind.QUIZ:
        if random.random() < 0.4:
            correct_count = module.question_count - 1
            attempts.append(build_attempt(assignment, module, correct_count, done_at))
        if not any(attempt.passed for attempt in attempts):
            done_at += timedelta(minutes=6)
            attempts.append(build_attempt(assignment, module, module.question_count, done_at))
    progress = ModuleProgress(
        assignment_id=assignment.id,
        module_id=module.id,
        watched_intervals=[(0, module.duration_sec * 1000)] if module.duration_sec else [],
        watched_sec=module.duration_sec or 0,
        resume_position=0,
        done_at=done_at,
        score=attempts[-1].score if attempts else None,
        attempts=len(attempts),
    )
    get_session().add_all([progress, *attempts])
    return progress


def move_to_working_hours(instant: datetime, learner: Profile) -> datetime:
    """Never move `instant` later, so that it stays in the past."""
    local_time = instant.astimezone(learner.time_zone)
    while local_time.hour not in WORKING_HOURS:
        local_time -= timedelta(hours=len(WORKING_HOURS))
    return local_time


def seed_assignments(
    brokerage: Brokerage, course: Course, record: dict[str, Any], random: Random
) -> None:
    age = timedelta(days=record["assignedDaysAgo"])
    assigned_at = brokerage.now - age
    assignments = [
        Assignment(
            id=uuid4(),
            course_id=course.id,
            user=learner,
            assigned_at=assigned_at,
            course_title=course.title,
            pass_mark=course.pass_mark,
            module_count=course.module_count,
            **enrollment.build_deadline(
                assigned_at.astimezone(learner.time_zone).date() + timedelta(course.due_days),
                learner.time_zone,
            ),
        )
        for learner in brokerage.people.values()
        if course.assigned_to_everyone or learner.team in course.teams
    ]
    course_modules = courses.list_modules(course)
    get_session().add_all(assignments)
    get_session().flush()

    finished_share = min(0.9, 0.7 * age.days / course.due_days)
    working_period = min(age, timedelta(course.due_days + 4))
    for assignment in assignments:
        is_finished = random.random() < finished_share
        default_count = (
            course.module_count if is_finished else random.randrange(course.module_count)
        )
        done_count = record["loginProgress"].get(assignment.user.name, default_count)
        done_at = move_to_working_hours(
            assigned_at + working_period * random.uniform(0.4, 0.95), assignment.user
        )
        states = [
            (module, finish_module(assignment, module, done_at, random))
            if index < done_count
            else (module, None)
            for index, module in enumerate(course_modules)
        ]
        completion.refresh_assignment(assignment, states)
        if assignment.status == AssignmentStatus.OVERDUE:
            assignment.reminder_stage = ReminderStage.OVERDUE


def seed_training(brokerage: Brokerage) -> None:
    author = brokerage.people["Dana Whitfield"]
    random = Random(7)
    for record in reversed(read_seed_data("courses.json")):
        values = CreateCourseRequest.model_validate(record).model_dump(exclude={"id"})
        course = courses.create_course(uuid4(), author, values)
        for module in record["modules"]:
            content = {**module, "mediaUrl": upload_module_file(module, author)}
            modules.save_module(
                course.id, uuid4(), author, SaveModuleRequest.model_validate(content)
            )
        if record["assignedDaysAgo"] is not None:
            course.published = True
            course.assigned_to_everyone = record["teams"] is None
            course.teams = [brokerage.teams[name] for name in record["teams"] or []]
            seed_assignments(brokerage, course, record, random)
