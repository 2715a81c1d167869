import io
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from itertools import count
from random import Random
from uuid import uuid4

from PIL import Image
from PIL.ImageDraw import ImageDraw
from sqlalchemy import event, select

from dev.sample_data.brokerage import Brokerage
from keyhall.core.audit import AuditEvent
from keyhall.core.database import get_session
from keyhall.core.records import add_record
from keyhall.features.accounts.models import Profile
from keyhall.features.confirmations.models import Confirmation, MustRead, MustReadKind
from keyhall.features.feed.models import Post
from keyhall.features.feed.service.lookup import get_headline
from keyhall.features.knowledge.models import Article
from keyhall.features.licenses.models import License, LicenseKind
from keyhall.features.media.models import MediaAudience
from keyhall.features.media.service.uploads import store_upload

STATES_BY_OFFICE = {"Downtown": "TX", "Foothills": "CO"}
# Days until the license and the insurance expire; None is a missing entry.
DAY_COUNTS_BY_NAME: dict[str, tuple[int | None, int | None]] = {
    "Dana Whitfield": (540, 300),
    "Grant Okafor": (410, 300),
    "Jordan Ellis": (26, 210),
    "Tom Brennan": (-9, 150),
    "Caleb Redhawk": (380, -21),
    "Mei-Ling Zhou": (55, 240),
    "Owen Gallagher": (290, 6),
    "Hannah Feldman": (470, None),
    "Farah Siddiqui": (None, None),
}
UNVERIFIED_NAMES = {"José Álvarez", "Linh Nguyen", "Hannah Feldman"}
# The start of an announcement, and the share of people who confirmed it.
MUST_READ_POSTS = {"The new buyer agreement": 0.6, "Earnest money goes straight": 1.0}
MUST_READ_ARTICLES = {"Fair housing": 1.0, "Record retention": 0.85}
# Age in hours, subject type, action, subject label and (before, after) by field.
AUDIT_HISTORY: list[tuple[int, str, str, str, dict[str, tuple[object, object]]]] = [
    (3, "profile", "role_changed", "Rosa Delgado", {"role": ("agent", "staff")}),
    (
        5,
        "course",
        "updated",
        "Fair housing essentials",
        {"pass_mark": (70, 80), "due_days": (30, 14)},
    ),
    (28, "profile", "updated", "Andre Baptiste", {"office": ("Downtown", "Foothills")}),
    (52, "article", "updated", "Commission splits", {"published": (False, True)}),
    (75, "escalation_route", "updated", "compliance", {"team_name": ("Legal", "Compliance")}),
    (170, "profile", "reactivated", "Tom Brennan", {"active": (False, True)}),
    (900, "profile", "deactivated", "Tom Brennan", {"active": (True, False)}),
]


@contextmanager
def backdate_audit_events(brokerage: Brokerage) -> Iterator[None]:
    """Date the events that seeding itself causes before the sample history."""
    times = (brokerage.now - timedelta(days=120, minutes=-index) for index in count())

    def set_creation_time(_mapper: object, _connection: object, record: AuditEvent) -> None:
        record.created_at = record.created_at or next(times)

    event.listen(AuditEvent, "before_insert", set_creation_time)
    try:
        yield
    finally:
        event.remove(AuditEvent, "before_insert", set_creation_time)


def draw_proof(holder_name: str, number: str) -> io.BytesIO:
    image = Image.new("RGB", (960, 600), "#F7F3E8")
    draw = ImageDraw(image)
    draw.rectangle((24, 24, 936, 576), outline="#1F3A5F", width=8)
    draw.rectangle((42, 42, 918, 558), outline="#B8963E", width=2)
    draw.circle((480, 150), 56, "#B8963E")
    draw.regular_polygon((480, 150, 36), 5, fill="#F7F3E8")
    for text, y, size in [("SAMPLE LICENSE", 270, 34), (holder_name, 360, 60), (number, 450, 34)]:
        draw.text((480, y), text, "#1F3A5F", anchor="mm", font_size=size)
    content = io.BytesIO()
    image.save(content, "JPEG")
    content.seek(0)
    return content


def build_license(holder: Profile, kind: LicenseKind, day_count: int, random: Random) -> License:
    entry = License(
        profile=holder, kind=kind, expires_on=holder.current_date + timedelta(day_count)
    )
    if kind == LicenseKind.INSURANCE:
        entry.insurer, entry.number = "Harbor Mutual", f"EO-{random.randrange(10**6):06}"
        return entry
    entry.state = STATES_BY_OFFICE[holder.office.name if holder.office else "Downtown"]
    entry.number = f"0{random.randrange(10**6):06}"
    if holder.name in {"Jordan Ellis", "Sofia Navarro", "Linh Nguyen"}:
        media = store_upload(uuid4(), holder, "license.jpg", draw_proof(holder.name, entry.number))
        media.audience = MediaAudience.STAFF
        entry.proof_url, entry.proof_kind = media.url, media.kind
    return entry


def seed_licenses(brokerage: Brokerage, random: Random) -> None:
    verifier = brokerage.people["Priya Raman"]
    for name, holder in brokerage.people.items():
        if holder.is_staff and name not in DAY_COUNTS_BY_NAME:
            continue
        day_counts = DAY_COUNTS_BY_NAME.get(name, (random.randint(120, 700), 210))
        for kind, day_count in zip(LicenseKind, day_counts, strict=True):
            if day_count is None:
                continue
            entry = add_record(build_license(holder, kind, day_count, random))
            if name not in UNVERIFIED_NAMES:
                verified_at = brokerage.now - timedelta(minutes=random.randint(2000, 120_000))
                entry.verifier, entry.verified_at = verifier, verified_at
                get_session().add(
                    AuditEvent(
                        actor_id=verifier.id,
                        subject_type="license",
                        subject_id=entry.id,
                        subject_label=f"{name}: {entry.title}",
                        action="verified",
                        changes={"verified": {"before": False, "after": True}},
                        created_at=verified_at,
                    )
                )


def seed_must_read(
    brokerage: Brokerage, subject: Post | Article, confirmed_share: float, random: Random
) -> None:
    requested_at = max(subject.created_at, brokerage.now - timedelta(days=random.randint(9, 40)))
    must_read = MustRead(
        id=subject.id,
        kind=MustReadKind.POST if isinstance(subject, Post) else MustReadKind.ARTICLE,
        title=get_headline(subject) if isinstance(subject, Post) else subject.title,
        author_id=subject.author_id,
        requester_id=subject.author_id,
        revision=subject.revision,
        required_revision=subject.revision,
        is_required=True,
        is_active=True,
        requested_at=requested_at,
    )
    get_session().add(must_read)
    for reader in brokerage.people.values():
        # The first agent login is left with a post to confirm.
        is_reserved = reader.name == "Jordan Ellis" and must_read.kind == MustReadKind.POST
        has_confirmed = confirmed_share == 1 or (
            not is_reserved and random.random() < confirmed_share
        )
        if has_confirmed and reader.id != subject.author_id:
            get_session().add(
                Confirmation(
                    must_read=must_read,
                    profile_id=reader.id,
                    revision=subject.revision,
                    title=must_read.title,
                    confirmed_at=requested_at + (brokerage.now - requested_at) * random.random(),
                )
            )


def seed_audit_history(brokerage: Brokerage) -> None:
    get_session().add_all(
        AuditEvent(
            actor_id=brokerage.people["Dana Whitfield"].id,
            subject_type=subject_type,
            subject_id=uuid4(),
            subject_label=label,
            action=action,
            changes={name: {"before": pair[0], "after": pair[1]} for name, pair in changes.items()},
            created_at=brokerage.now - timedelta(hours=age_hours),
        )
        for age_hours, subject_type, action, label, changes in AUDIT_HISTORY
    )


def seed_compliance(brokerage: Brokerage) -> None:
    session = get_session()
    random = Random(9)
    seed_licenses(brokerage, random)
    for text, confirmed_share in MUST_READ_POSTS.items():
        post = session.scalars(select(Post).where(Post.body.startswith(text))).one()
        seed_must_read(brokerage, post, confirmed_share, random)
    for title, confirmed_share in MUST_READ_ARTICLES.items():
        article = session.scalars(select(Article).where(Article.title == title)).one()
        seed_must_read(brokerage, article, confirmed_share, random)
    seed_audit_history(brokerage)
