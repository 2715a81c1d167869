from datetime import timedelta
from uuid import uuid4

from dev.sample_data.brokerage import Brokerage, read_seed_data
from dev.sample_data.portraits import draw_portrait
from keyhall.core.access import Role
from keyhall.core.clock import get_current_time
from keyhall.core.records import add_record
from keyhall.features.accounts.models import Invitation, Office, Profile, Team
from keyhall.features.accounts.service.passwords import hash_password
from keyhall.features.media.models import MediaAudience
from keyhall.features.media.service.uploads import store_upload

TIME_ZONES_BY_OFFICE = {"Downtown": "America/Chicago", "Foothills": "America/Denver"}
# Name, email, role, office, team and age in days.
INVITATIONS = [
    ("Elena Petrova", "elena.petrova@larkspur.example", Role.AGENT, "Downtown", "Residential", 1),
    ("Kwame Mensah", "kwame.mensah@larkspur.example", Role.AGENT, "Foothills", "Residential", 3),
    ("Beth Ostrowski", "beth.ostrowski@larkspur.example", Role.STAFF, "Downtown", "Marketing", 6),
    ("", "t.iverson@larkspur.example", Role.AGENT, "Foothills", "Residential", 12),
]


def seed_people(*, with_sample_data: bool) -> Brokerage:
    passwords = {login["email"]: login["password"] for login in read_seed_data("accounts.json")}
    people = [
        person
        for person in read_seed_data("people.json")
        if with_sample_data or person["email"] in passwords
    ]
    offices = {
        name: add_record(Office(name=name, time_zone=TIME_ZONES_BY_OFFICE[name]))
        for name in sorted({person["office"] for person in people})
    }
    team_names = {person["team"] for person in people} if with_sample_data else set()
    teams = {name: add_record(Team(name=name)) for name in sorted(team_names)}

    brokerage = Brokerage(get_current_time(), offices, teams, people={})
    for index, person in enumerate(people):
        password = passwords.get(person["email"])
        brokerage.people[person["name"]] = add_record(
            Profile(
                name=person["name"],
                email=person["email"],
                password_hash=hash_password(password) if password else None,
                title=person["title"],
                phone=person["phone"],
                role=Role(person["role"]),
                office=offices[person["office"]],
                team=teams.get(person["team"]),
                created_at=brokerage.now - timedelta(days=400 - 12 * index),
            )
        )
    if with_sample_data:
        seed_portraits(brokerage)
        seed_invitations(brokerage)
    return brokerage


def seed_portraits(brokerage: Brokerage) -> None:
    # Every third person keeps the initials that stand in for a missing photo.
    profiles = [profile for index, profile in enumerate(brokerage.people.values()) if index % 3 < 2]
    for index, profile in enumerate(profiles):
        media = store_upload(uuid4(), profile, "portrait.jpg", draw_portrait(index))
        media.audience = MediaAudience.EVERYONE
        profile.photo_url = media.url


def seed_invitations(brokerage: Brokerage) -> None:
    for name, email, role, office, team, age_days in INVITATIONS:
        sent_at = brokerage.now - timedelta(days=age_days)
        add_record(
            Invitation(
                name=name,
                email=email,
                role=role,
                office=brokerage.offices[office],
                team=brokerage.teams[team],
                inviter_id=brokerage.people["Dana Whitfield"].id,
                created_at=sent_at,
                sent_at=sent_at,
            )
        )
