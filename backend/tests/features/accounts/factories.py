from functools import cache
from uuid import uuid4

from keyhall.features.accounts.models import Invitation, Office, Profile, Team
from keyhall.features.accounts.service.passwords import hash_password
from tests.support.database import save

PASSWORD = "correct horse battery"


@cache
def get_password_hash():
    return hash_password(PASSWORD)


def create_office(**values):
    defaults = {"name": f"Office {uuid4().hex[:8]}", "time_zone": "America/Chicago"}
    return save(Office(**defaults | values))


def create_team(**values):
    return save(Team(**{"name": f"Team {uuid4().hex[:8]}"} | values))


def create_profile(**values):
    defaults = {
        "name": "Alex Morgan",
        "email": f"{uuid4().hex[:12]}@brokerage.example",
        "password_hash": get_password_hash(),
    }
    return save(Profile(**defaults | values))


def create_invitation(**values):
    return save(Invitation(**{"email": f"{uuid4().hex[:12]}@brokerage.example"} | values))
