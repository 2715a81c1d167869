from datetime import timedelta

from dev.sample_data.brokerage import Brokerage, read_seed_data
from keyhall.core.access import Role
from keyhall.core.clock import get_current_time
from keyhall.core.records import add_record
from keyhall.features.accounts.models import Office, Profile, Team
from keyhall.features.accounts.passwords import hash_password

TIME_ZONES_BY_OFFICE = {"Downtown": "America/Chicago", "Foothills": "America/Denver"}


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
    return brokerage
