"""Grades and stores quiz attempts.

The caller holds the lock of the assignment, so a retry waits for the first request.
"""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from keyhall.core.database import get_session
from keyhall.core.errors import InvalidInputError
from keyhall.core.pagination import EntityPager, Page, PageQuery
from keyhall.core.records import IdInUseError
from keyhall.features.training import schemas
from keyhall.features.training.grading import calculate_score
from keyhall.features.training.models import (
    Assignment,
    Module,
    QuizAttempt,
    QuizQuestion,
    RecordedAnswer,
)

SELECT_ATTEMPTS = select(QuizAttempt).where(QuizAttempt.assignment_id == bindparam("assignment_id"))
SELECT_ATTEMPT = SELECT_ATTEMPTS.where(QuizAttempt.id == bindparam("attempt_id"))
ATTEMPT_PAGER = EntityPager(
    SELECT_ATTEMPTS, [QuizAttempt.created_at, QuizAttempt.id], descending=True
)
SELECT_ANSWER_KEY = (
    select(QuizQuestion.prompt, QuizQuestion.options, QuizQuestion.correct_index)
    .where(QuizQuestion.module_id == bindparam("module_id"))
    .order_by(QuizQuestion.position)
)
INSERT_ATTEMPT = insert(QuizAttempt).on_conflict_do_nothing().returning(QuizAttempt.created_at)


def list_attempts(assignment: Assignment, query: PageQuery) -> Page[QuizAttempt]:
    return ATTEMPT_PAGER.fetch_page(query, assignment_id=assignment.id)


def find_attempt(assignment: Assignment, attempt_id: UUID) -> schemas.QuizAttempt | None:
    parameters = {"assignment_id": assignment.id, "attempt_id": attempt_id}
    attempt = get_session().scalar(SELECT_ATTEMPT, parameters)
    return schemas.QuizAttempt.model_validate(attempt) if attempt else None


def grade_answers(module: Module, answers: list[int]) -> list[RecordedAnswer]:
    questions = get_session().execute(SELECT_ANSWER_KEY, {"module_id": module.id}).all()
    if len(answers) != len(questions) or not all(
        0 <= answer < len(question.options)
        for question, answer in zip(questions, answers, strict=True)
    ):
        raise InvalidInputError(
            f"answers must hold one option index for each of question_count={len(questions)}",
            fields={"answers": "Answer every question."},
        )
    return [
        RecordedAnswer(
            prompt=question.prompt,
            answer=question.options[answer],
            is_correct=answer == question.correct_index,
        )
        for question, answer in zip(questions, answers, strict=True)
    ]


def record_attempt(
    assignment: Assignment, module: Module, report: schemas.ProgressRequest
) -> schemas.QuizAttempt:
    answers = grade_answers(module, report.answers or [])
    correct_count = sum(answer["is_correct"] for answer in answers)
    score = calculate_score(correct_count, len(answers))
    values = {
        "id": report.attempt_id,
        "assignment_id": assignment.id,
        "module_id": module.id,
        "module_title": module.title,
        "answers": answers,
        "correct_count": correct_count,
        "question_count": len(answers),
        "score": score,
        "pass_mark": assignment.pass_mark,
        "passed": score >= assignment.pass_mark,
    }
    created_at = get_session().connection().scalar(INSERT_ATTEMPT, values)
    if created_at is None:
        raise IdInUseError(f"QuizAttempt id={report.attempt_id} already exists")
    return schemas.QuizAttempt.model_validate({**values, "created_at": created_at})
