from apiflask import APIBlueprint
from flask import Response

from keyhall.core.access import require_admin
from keyhall.core.downloads import build_csv_response
from keyhall.core.openapi import describe_file_response
from keyhall.features.accounts.authentication import get_current_profile
from keyhall.features.compliance import schemas
from keyhall.features.compliance.service import audit_log

blueprint = APIBlueprint("audit_log", __name__)


@blueprint.get("/audit-events")
@require_admin
@blueprint.input(schemas.AuditQuery, location="query", arg_name="query")
@blueprint.output(schemas.AuditEntryPage)
def list_audit_events(query: schemas.AuditQuery) -> schemas.AuditEntryPage:
    return audit_log.list_events(query, get_current_profile().time_zone)


@blueprint.get("/audit-events/export")
@require_admin
@blueprint.input(schemas.AuditFilter, location="query", arg_name="query")
@blueprint.doc(responses=describe_file_response("text/csv"))
def export_audit_events(query: schemas.AuditFilter) -> Response:
    rows = audit_log.generate_csv_rows(query, get_current_profile().time_zone)
    return build_csv_response("Audit log.csv", audit_log.CSV_HEADER, rows)
