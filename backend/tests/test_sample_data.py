import pytest

from dev.sample_data import seed_database
from dev.sample_data.brokerage import read_seed_data
from keyhall.core.database import open_transaction
from keyhall.features.accounts.models import Office, Profile
from tests.support.database import list_records


def run_seed(app, *, with_sample_data):
    with open_transaction(app):
        seed_database(with_sample_data=with_sample_data)


def test_seeding_twice_adds_sample_data_once(app):
    run_seed(app, with_sample_data=True)
    run_seed(app, with_sample_data=True)

    assert len(list_records(Profile)) == len(read_seed_data("people.json"))


def test_seeding_without_sample_data_creates_one_office(app):
    run_seed(app, with_sample_data=False)

    assert len(list_records(Office)) == 1


@pytest.mark.parametrize("login", read_seed_data("accounts.json"), ids=lambda login: login["email"])
def test_login_signs_in_with_its_role(app, anonymous_client, login):
    run_seed(app, with_sample_data=False)

    response = anonymous_client.post("/auth/sign-in", json=login)

    assert response.json["profile"]["role"] == login["role"]
