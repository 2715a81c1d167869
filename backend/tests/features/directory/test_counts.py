from tests.features.accounts.factories import create_invitation, create_profile, create_team
from tests.support.database import assert_max_queries


def test_counts_cover_each_status(admin_client):
    create_profile(active=False)
    create_invitation()
    create_invitation()

    counts = admin_client.get("/people-counts").json

    assert (counts["activeCount"], counts["deactivatedCount"], counts["invitedCount"]) == (1, 1, 2)


def test_group_counts_cover_active_members_only(admin_client, office):
    team = create_team()
    create_profile(office_id=office.id, team_id=team.id)
    create_profile(office_id=office.id, team_id=team.id, active=False)

    counts = admin_client.get("/people-counts").json

    assert counts["countsByOfficeId"] == {str(office.id): 2}
    assert counts["countsByTeamId"] == {str(team.id): 1}


def test_group_without_members_is_absent(admin_client):
    create_team()

    assert admin_client.get("/people-counts").json["countsByTeamId"] == {}


def test_counts_query_count(admin_client):
    with assert_max_queries(2):
        assert admin_client.get("/people-counts").status_code == 200
