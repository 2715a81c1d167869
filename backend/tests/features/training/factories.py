from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from fpdf import FPDF

from keyhall.core.clock import get_current_time
from keyhall.features.notifications.models import Notification
from keyhall.features.training.models import Assignment, Course, Module, ModuleKind, QuizQuestion
from tests.support.database import list_records, save

VIDEO_CONTENT = (Path(__file__).parent / "four_seconds.mp4").read_bytes()


def build_video(duration_sec=100):
    return Module(
        kind=ModuleKind.VIDEO,
        title="Lesson",
        media_url="https://videos.example/lesson.mp4",
        duration_sec=duration_sec,
    )


def build_document():
    return Module(
        kind=ModuleKind.DOCUMENT, title="Handout", media_url=f"/media/{uuid4()}", page_count=3
    )


def build_quiz(question_count=5):
    """The first option of each question is correct."""
    questions = [
        QuizQuestion(position=index, prompt=f"Q{index}", options=["Yes", "No"], correct_index=0)
        for index in range(question_count)
    ]
    return Module(
        kind=ModuleKind.QUIZ, title="Check", questions=questions, question_count=question_count
    )


def build_pdf(page_count):
    document = FPDF()
    for _ in range(page_count):
        document.add_page()
    return bytes(document.output())


def create_course(author, modules, **values):
    defaults = {"title": "Fair housing", "due_days": 14, "pass_mark": 80, "published": True}
    course = save(Course(author_id=author.id, module_count=len(modules), **defaults | values))
    for position, module in enumerate(modules):
        module.course_id, module.position = course.id, position
        save(module)
    return course


def create_assignment(course, learner, **values):
    due_at = values.pop("due_at", get_current_time() + timedelta(days=course.due_days))
    defaults = {
        "due_at": due_at,
        "due_date": due_at.date(),
        "course_title": course.title,
        "pass_mark": course.pass_mark,
        "module_count": course.module_count,
    }
    return save(Assignment(course_id=course.id, user_id=learner.id, **defaults | values))


def assign_course(client, course, **audience):
    return client.post(f"/courses/{course.id}/assignments", json=audience)


def list_assignments(learner):
    return list_records(Assignment, Assignment.user_id == learner.id)


def list_notification_titles(learner):
    notifications = list_records(Notification, Notification.profile_id == learner.id)
    return [item.title for item in sorted(notifications, key=lambda item: item.created_at)]


def put_progress(client, assignment, module, **fields):
    body = {"assignmentId": str(assignment.id), "moduleId": str(module.id), **fields}
    return client.put("/progress", json=body)


def watch_video(client, assignment, module, *intervals, **fields):
    watched_intervals = [{"start": start, "end": end} for start, end in intervals]
    return put_progress(client, assignment, module, watchedIntervals=watched_intervals, **fields)


def answer_quiz(client, assignment, quiz, correct_count, **fields):
    answers = [0] * correct_count + [1] * (quiz.question_count - correct_count)
    return put_progress(client, assignment, quiz, answers=answers, **fields)
