from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from keyhall.core.downloads import build_csv_response
from keyhall.core.openapi import describe_file_response
from keyhall.core.pagination import PageQuery
from keyhall.core.pdf import build_pdf_response
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.compliance import schemas
from keyhall.features.compliance.service import license_roster, record_export, records, today

blueprint = APIBlueprint("personal_compliance", __name__)


@blueprint.get("/today")
@blueprint.output(schemas.Today)
def get_today() -> schemas.Today:
    return today.load_today(get_current_profile())


@blueprint.get("/records/<uuid:id>")
@blueprint.output(schemas.LicenseHolder)
def get_personal_record(id: UUID) -> schemas.LicenseHolder:
    return license_roster.load_holder(records.get_record_owner(id, get_current_profile()))


@blueprint.get("/records/<uuid:id>/courses")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.RecordedCoursePage)
def list_recorded_courses(id: UUID, query: PageQuery) -> schemas.RecordedCoursePage:
    return records.list_courses(records.get_record_owner(id, get_current_profile()), query)


@blueprint.get("/records/<uuid:id>/confirmations")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.RecordedConfirmationPage)
def list_recorded_confirmations(id: UUID, query: PageQuery) -> schemas.RecordedConfirmationPage:
    owner = records.get_record_owner(id, get_current_profile())
    return schemas.RecordedConfirmationPage.model_validate(records.list_confirmations(owner, query))


@blueprint.get("/records/<uuid:id>/csv")
@blueprint.doc(responses=describe_file_response("text/csv"))
def export_record_csv(id: UUID) -> Response:
    owner = records.get_record_owner(id, get_current_profile())
    records.mark_overdue_assignments(owner)
    rows = record_export.generate_csv_rows(owner.id)
    return build_csv_response(f"{owner.name} record.csv", record_export.CSV_HEADER, rows)


@blueprint.get("/records/<uuid:id>/pdf")
@blueprint.doc(responses=describe_file_response("application/pdf"))
def export_record_pdf(id: UUID) -> Response:
    reader = get_current_profile()
    owner = records.get_record_owner(id, reader)
    records.mark_overdue_assignments(owner)
    content = record_export.render_record(owner, reader)
    return build_pdf_response(f"{owner.name} record.pdf", content)
