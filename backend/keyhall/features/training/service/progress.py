"""Records what a learner reports. Each stored value only rises, so requests commute."""

from datetime import datetime

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.errors import ApiError, InvalidInputError, NotFoundError
from keyhall.core.records import mark_response_as_replayed
from keyhall.features.accounts.models import Profile
from keyhall.features.training import grading, schemas
from keyhall.features.training.errors import ModuleChangedError
from keyhall.features.training.grading import MILLISECONDS_PER_SECOND
from keyhall.features.training.models import (
    Assignment,
    Module,
    ModuleKind,
    ModuleProgress,
)
from keyhall.features.training.service import assignments, attempts, completion


def convert_to_milliseconds(seconds: float) -> int:
    return round(seconds * MILLISECONDS_PER_SECOND)


def record_watching(
    progress: ModuleProgress, module: Module, report: schemas.ProgressRequest
) -> bool:
    """Return whether enough of the video has been watched."""
    duration_ms = convert_to_milliseconds(module.duration_sec or 0)
    if report.watched_intervals is None:
        watched_ms = min(convert_to_milliseconds(report.watched_sec or 0), duration_ms)
    else:
        reported_intervals = [
            (convert_to_milliseconds(interval.start), convert_to_milliseconds(interval.end))
            for interval in report.watched_intervals
        ]
        intervals = grading.merge_intervals(
            [*progress.watched_intervals, *reported_intervals], duration_ms
        )
        if len(intervals) > schemas.MAX_INTERVAL_COUNT:
            raise InvalidInputError(f"interval_count exceeds {schemas.MAX_INTERVAL_COUNT}")
        progress.watched_intervals = intervals
        watched_ms = grading.sum_interval_lengths(intervals)
    progress.watched_sec = max(progress.watched_sec, watched_ms // MILLISECONDS_PER_SECOND)
    return duration_ms > 0 and grading.is_video_done(watched_ms, duration_ms)


def record_resume_position(
    progress: ModuleProgress, report: schemas.ProgressRequest, now: datetime
) -> None:
    recorded_at = min(report.recorded_at or now, now)
    is_newest = progress.resume_recorded_at is None or recorded_at >= progress.resume_recorded_at
    if report.resume_position is not None and is_newest:
        progress.resume_position = int(report.resume_position)
        progress.resume_recorded_at = recorded_at


def apply_report(
    progress: ModuleProgress,
    module: Module,
    report: schemas.ProgressRequest,
    attempt: schemas.QuizAttempt | None,
) -> None:
    now = get_current_time()
    if attempt:
        progress.attempts += 1
        progress.score = max(progress.score or 0, attempt.score)
        is_done = attempt.passed
    elif module.kind == ModuleKind.VIDEO:
        is_done = record_watching(progress, module, report)
    else:
        is_done = module.kind == ModuleKind.DOCUMENT and bool(report.done)
    record_resume_position(progress, report, now)
    if is_done and progress.done_at is None:
        progress.done_at = now


def create_progress(assignment: Assignment, module: Module) -> ModuleProgress:
    progress = ModuleProgress(
        assignment_id=assignment.id,
        module_id=module.id,
        watched_intervals=[],
        watched_sec=0,
        resume_position=0,
        attempts=0,
    )
    get_session().add(progress)
    return progress


def build_result(
    assignment: Assignment,
    modules: list[schemas.LearnerModule],
    attempt: schemas.QuizAttempt | None,
) -> schemas.ProgressResult:
    return schemas.ProgressResult(
        assignment=assignments.build_detail(assignment, modules), attempt=attempt
    )


def record_new_report(
    assignment: Assignment, report: schemas.ProgressRequest
) -> schemas.ProgressResult:
    states = {state[0].id: state for state in completion.load_module_states(assignment)}
    # The content of an unpublished course is a draft, also for those who completed it.
    if report.module_id not in states or not assignment.course.published:
        raise NotFoundError(f"Module id={report.module_id} is not part of this assignment")
    module, progress = states[report.module_id]
    if report.revision not in {None, module.revision}:
        raise ModuleChangedError(f"revision={report.revision}, expected {module.revision}")

    is_attempt = module.kind == ModuleKind.QUIZ and report.answers is not None
    attempt = attempts.record_attempt(assignment, module, report) if is_attempt else None
    if assignment.completed_at:
        return build_result(assignment, completion.load_learner_modules(assignment), attempt)

    progress = progress or create_progress(assignment, module)
    apply_report(progress, module, report, attempt)
    states[module.id] = (module, progress)
    completion.refresh_assignment(assignment, list(states.values()))
    modules = [completion.build_learner_module(*state) for state in states.values()]
    return build_result(assignment, modules, attempt)


def record_progress(learner: Profile, report: schemas.ProgressRequest) -> schemas.ProgressResult:
    assignment = assignments.get_visible_assignment(report.assignment_id, learner, lock=True)
    try:
        return record_new_report(assignment, report)
    except ApiError:
        # A repeated attempt is refused before any write: its ID is in use, or its quiz has changed.
        repeated_attempt = attempts.find_attempt(assignment, report.attempt_id)
        if repeated_attempt is None:
            raise
        mark_response_as_replayed()
        modules = completion.load_learner_modules(assignment)
        return build_result(assignment, modules, repeated_attempt)
