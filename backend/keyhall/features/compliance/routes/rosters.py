from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from keyhall.core.access import require_staff
from keyhall.core.downloads import build_csv_response
from keyhall.core.openapi import describe_file_response
from keyhall.core.pagination import PageQuery
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.compliance import schemas
from keyhall.features.compliance.service import license_roster, must_reads

blueprint = APIBlueprint("compliance_rosters", __name__)


@blueprint.get("/must-reads")
@require_staff
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.MustReadPage)
def list_must_reads(query: PageQuery) -> schemas.MustReadPage:
    return must_reads.list_must_reads(query)


@blueprint.get("/must-reads/<uuid:id>")
@require_staff
@blueprint.output(schemas.MustReadReport)
def get_must_read_report(id: UUID) -> schemas.MustReadReport:
    return must_reads.build_report(must_reads.get_requested_must_read(id))


@blueprint.get("/must-reads/<uuid:id>/readers")
@require_staff
@blueprint.input(schemas.MustReadReaderQuery, location="query", arg_name="query")
@blueprint.output(schemas.MustReadReaderPage)
def list_readers(id: UUID, query: schemas.MustReadReaderQuery) -> schemas.MustReadReaderPage:
    return must_reads.list_readers(must_reads.get_requested_must_read(id), query)


@blueprint.get("/must-reads/<uuid:id>/export")
@require_staff
@blueprint.input(schemas.GroupFilter, location="query", arg_name="query")
@blueprint.doc(responses=describe_file_response("text/csv"))
def export_readers(id: UUID, query: schemas.GroupFilter) -> Response:
    rows = must_reads.generate_csv_rows(must_reads.get_requested_must_read(id), query)
    return build_csv_response("Confirmations.csv", must_reads.CSV_HEADER, rows)


@blueprint.post("/must-reads/<uuid:id>/reminders")
@require_staff
@blueprint.input(schemas.GroupFilter, arg_name="body")
@blueprint.output(schemas.RemindedReaders)
def remind_readers(id: UUID, body: schemas.GroupFilter) -> schemas.RemindedReaders:
    reader_count = must_reads.remind_readers(id, get_current_profile(), body)
    return schemas.RemindedReaders(reader_count=reader_count)


@blueprint.get("/license-roster")
@require_staff
@blueprint.input(schemas.LicenseRosterQuery, location="query", arg_name="query")
@blueprint.output(schemas.LicenseHolderPage)
def list_license_holders(query: schemas.LicenseRosterQuery) -> schemas.LicenseHolderPage:
    return license_roster.list_holders(query)


@blueprint.get("/license-roster/counts")
@require_staff
@blueprint.input(schemas.GroupFilter, location="query", arg_name="query")
@blueprint.output(schemas.LicenseRosterCounts)
def count_license_problems(query: schemas.GroupFilter) -> schemas.LicenseRosterCounts:
    return license_roster.count_problems(query)


@blueprint.get("/license-roster/export")
@require_staff
@blueprint.input(schemas.LicenseRosterFilter, location="query", arg_name="query")
@blueprint.doc(responses=describe_file_response("text/csv"))
def export_license_roster(query: schemas.LicenseRosterFilter) -> Response:
    rows = license_roster.generate_csv_rows(query)
    return build_csv_response("License roster.csv", license_roster.CSV_HEADER, rows)
