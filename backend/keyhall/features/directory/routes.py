from uuid import UUID

from apiflask import APIBlueprint
from flask import request

from keyhall.core.access import require_admin
from keyhall.core.clock import list_time_zone_names
from keyhall.core.pagination import PageQuery
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.accounts.models import Office, Team
from keyhall.features.accounts.schemas import Profile
from keyhall.features.directory import schemas
from keyhall.features.directory.service import counts, groups, profiles, roster, roster_file, search

blueprint = APIBlueprint("directory", __name__)


@blueprint.before_request
def allow_roster_size() -> None:
    if request.endpoint in ("directory.preview_roster", "directory.import_roster"):
        request.max_content_length = roster_file.MAX_FILE_BYTES


@blueprint.get("/profiles")
@blueprint.input(schemas.ProfileQuery, location="query", arg_name="query")
@blueprint.output(schemas.ProfilePage)
def list_profiles(query: schemas.ProfileQuery) -> schemas.ProfilePage:
    return schemas.ProfilePage.model_validate(search.list_profiles(query, get_current_profile()))


@blueprint.get("/profiles/<uuid:id>")
@blueprint.output(Profile)
def get_profile(id: UUID) -> Profile:
    return Profile.from_model(profiles.get_visible_profile(id, get_current_profile()))


@blueprint.patch("/profiles/<uuid:id>")
@blueprint.input(schemas.UpdateProfileRequest, arg_name="body")
@blueprint.output(Profile)
def update_profile(id: UUID, body: schemas.UpdateProfileRequest) -> Profile:
    profile = profiles.update_profile(id, body.get_changes(), get_current_profile())
    return Profile.from_model(profile)


@blueprint.get("/people-counts")
@require_admin
@blueprint.output(schemas.PeopleCounts)
def get_people_counts() -> schemas.PeopleCounts:
    return counts.count_people()


@blueprint.post("/roster/preview")
@require_admin
@blueprint.input(schemas.RosterRequest, location="form_and_files", arg_name="body")
@blueprint.output(schemas.RosterReport)
def preview_roster(body: schemas.RosterRequest) -> schemas.RosterReport:
    return roster.review_roster(body.file.read())


@blueprint.post("/roster/import")
@require_admin
@blueprint.input(schemas.RosterRequest, location="form_and_files", arg_name="body")
@blueprint.output(schemas.RosterReport)
def import_roster(body: schemas.RosterRequest) -> schemas.RosterReport:
    """Invite the `invitees` of the file's preview. Repeating it invites nobody twice."""
    return roster.import_roster(body.file.read(), get_current_profile())


@blueprint.get("/time-zones")
@require_admin
@blueprint.output(schemas.TimeZoneList)
def list_time_zones() -> schemas.TimeZoneList:
    return schemas.TimeZoneList(names=sorted(list_time_zone_names()))


@blueprint.get("/offices")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.OfficePage)
def list_offices(query: PageQuery) -> schemas.OfficePage:
    return schemas.OfficePage.model_validate(groups.list_groups(Office, query))


@blueprint.post("/offices")
@require_admin
@blueprint.input(schemas.CreateOfficeRequest, arg_name="body")
@blueprint.output(schemas.Office, status_code=201)
def create_office(body: schemas.CreateOfficeRequest) -> schemas.Office:
    values = body.model_dump(exclude={"id"})
    office = groups.create_group(Office, body.id, values, get_current_profile())
    return schemas.Office.model_validate(office)


@blueprint.patch("/offices/<uuid:id>")
@require_admin
@blueprint.input(schemas.UpdateOfficeRequest, arg_name="body")
@blueprint.output(schemas.Office)
def update_office(id: UUID, body: schemas.UpdateOfficeRequest) -> schemas.Office:
    office = groups.update_group(Office, id, body.get_changes(), get_current_profile())
    return schemas.Office.model_validate(office)


@blueprint.delete("/offices/<uuid:id>")
@require_admin
@blueprint.output({}, status_code=204)
def delete_office(id: UUID) -> None:
    groups.delete_group(Office, id, get_current_profile())


@blueprint.get("/teams")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.TeamPage)
def list_teams(query: PageQuery) -> schemas.TeamPage:
    return schemas.TeamPage.model_validate(groups.list_groups(Team, query))


@blueprint.post("/teams")
@require_admin
@blueprint.input(schemas.CreateTeamRequest, arg_name="body")
@blueprint.output(schemas.Team, status_code=201)
def create_team(body: schemas.CreateTeamRequest) -> schemas.Team:
    values = body.model_dump(exclude={"id"})
    team = groups.create_group(Team, body.id, values, get_current_profile())
    return schemas.Team.model_validate(team)


@blueprint.patch("/teams/<uuid:id>")
@require_admin
@blueprint.input(schemas.UpdateTeamRequest, arg_name="body")
@blueprint.output(schemas.Team)
def update_team(id: UUID, body: schemas.UpdateTeamRequest) -> schemas.Team:
    team = groups.update_group(Team, id, body.get_changes(), get_current_profile())
    return schemas.Team.model_validate(team)


@blueprint.delete("/teams/<uuid:id>")
@require_admin
@blueprint.output({}, status_code=204)
def delete_team(id: UUID) -> None:
    groups.delete_group(Team, id, get_current_profile())
