"""Turns every failure into a rollback and a `{code, message, fields?}` response."""

import logging
from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from keyhall.core import errors
from keyhall.core.database import rollback_transaction

logger = logging.getLogger(__name__)

CODES_BY_STATUS = {
    errors.ApiError.status_code: errors.ApiError.code,
    errors.NotFoundError.status_code: errors.NotFoundError.code,
    errors.PayloadTooLargeError.status_code: errors.PayloadTooLargeError.code,
    errors.RateLimitedError.status_code: errors.RateLimitedError.code,
}


def build_error_response(error: errors.ApiError) -> Response:
    """Serialize `error`. A route that returns this, instead of raising, keeps its writes."""
    body: dict[str, object] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = error.fields
    response = jsonify(body)
    response.status_code = error.status_code
    return response


def handle_api_error(error: errors.ApiError) -> Response:
    rollback_transaction()
    return build_error_response(error)


def handle_validation_error(error: HTTPError) -> Response:
    messages_by_location = error.detail if isinstance(error.detail, dict) else {}
    fields = {
        field: messages[0].removeprefix("Value error, ")
        for messages_by_field in messages_by_location.values()
        for field, messages in messages_by_field.items()
    }
    summary = "; ".join(f"{field}: {message}" for field, message in fields.items())
    return handle_api_error(errors.InvalidInputError(summary, fields=fields))


def handle_http_exception(error: HTTPException) -> Response:
    rollback_transaction()
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    response = jsonify(
        code=CODES_BY_STATUS.get(status, status.name.lower()), message=error.description
    )
    response.status_code = status
    response.headers.update(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def handle_data_error(error: DataError) -> Response:
    logger.warning("Database rejected a value", extra={"error_type": type(error.orig).__name__})
    return handle_api_error(
        errors.InvalidInputError("A value holds a NUL character or is out of range")
    )


def handle_nesting_error(_error: RecursionError) -> Response:
    logger.exception("Recursion limit reached")
    return handle_api_error(errors.InvalidInputError("The request is nested too deeply"))


def handle_database_outage(_error: OperationalError | PoolTimeoutError) -> Response:
    logger.exception("Database unavailable")
    return handle_api_error(errors.ServiceUnavailableError("The database is unavailable; retry"))


def init_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(errors.ApiError, handle_api_error)
    app.register_error_handler(HTTPError, handle_validation_error)
    # Flask logs an unhandled exception and passes it here as InternalServerError.
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(DataError, handle_data_error)
    app.register_error_handler(RecursionError, handle_nesting_error)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
