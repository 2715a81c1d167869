from uuid import UUID

from apiflask import APIBlueprint

from keyhall.core.access import require_staff
from keyhall.core.pagination import PageQuery
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.licenses import schemas, service

blueprint = APIBlueprint("licenses", __name__)


@blueprint.get("/licenses")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.LicensePage)
def list_licenses(query: PageQuery) -> schemas.LicensePage:
    return schemas.LicensePage.model_validate(service.list_licenses(get_current_profile(), query))


@blueprint.post("/licenses")
@blueprint.input(schemas.CreateLicenseRequest, arg_name="body")
@blueprint.output(schemas.License, status_code=201)
def create_license(body: schemas.CreateLicenseRequest) -> schemas.License:
    values = body.model_dump(exclude={"id", "kind"})
    entry = service.create_license(body.id, get_current_profile(), body.kind, values)
    return schemas.License.model_validate(entry)


@blueprint.get("/licenses/<uuid:id>")
@blueprint.output(schemas.License)
def get_license(id: UUID) -> schemas.License:
    return schemas.License.model_validate(service.get_readable_license(id, get_current_profile()))


@blueprint.patch("/licenses/<uuid:id>")
@blueprint.input(schemas.UpdateLicenseRequest, arg_name="body")
@blueprint.output(schemas.License)
def update_license(id: UUID, body: schemas.UpdateLicenseRequest) -> schemas.License:
    entry = service.update_license(id, get_current_profile(), body.get_changes())
    return schemas.License.model_validate(entry)


@blueprint.delete("/licenses/<uuid:id>")
@blueprint.output({}, status_code=204)
def remove_license(id: UUID) -> None:
    service.remove_license(id, get_current_profile())


@blueprint.put("/licenses/<uuid:id>/verification")
@require_staff
@blueprint.input(schemas.VerifyLicenseRequest, arg_name="body")
@blueprint.output(schemas.License)
def verify_license(id: UUID, body: schemas.VerifyLicenseRequest) -> schemas.License:
    entry = service.verify_license(id, get_current_profile(), body.revision)
    return schemas.License.model_validate(entry)


@blueprint.delete("/licenses/<uuid:id>/verification")
@require_staff
@blueprint.output(schemas.License)
def clear_verification(id: UUID) -> schemas.License:
    return schemas.License.model_validate(service.clear_verification(id, get_current_profile()))
