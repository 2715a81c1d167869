import io
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request
from werkzeug.wsgi import FileWrapper

from keyhall.core.access import allow_anonymous
from keyhall.core.database import release_connection
from keyhall.core.downloads import set_file_name
from keyhall.core.errors import NotFoundError
from keyhall.core.openapi import describe_file_response
from keyhall.core.services import get_services
from keyhall.features.accounts.authentication import get_current_profile, get_current_session_id
from keyhall.features.accounts.service.sessions import load_identity
from keyhall.features.media import schemas
from keyhall.features.media.cooperative_input import CooperativeInput
from keyhall.features.media.models import Media, MediaKind
from keyhall.features.media.service import access, links, uploads

MULTIPART_OVERHEAD_BYTES = 64 * 1024
CHUNK_BYTES = 256 * 1024
CACHE_SECONDS = 24 * 60 * 60
FILE_RESPONSE = describe_file_response("*/*")

blueprint = APIBlueprint("media", __name__)


@blueprint.before_request
def prepare_upload() -> None:
    if request.endpoint == "media.upload_media":
        request.max_content_length = uploads.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
        request.environ["wsgi.input"] = CooperativeInput(request.input_stream)
        # The body can take minutes on a poor signal.
        release_connection()


def build_file_response(media: Media, storage_key: str) -> Response:
    content = get_services().media_storage.open(storage_key)
    byte_count = content.seek(0, io.SEEK_END)
    content.seek(0)
    response = Response(FileWrapper(content, CHUNK_BYTES), content_type=media.content_type)
    response.content_length = byte_count
    response.cache_control.private = True
    response.cache_control.max_age = CACHE_SECONDS
    response.vary.add("Authorization")
    response.set_etag(storage_key)
    set_file_name(
        response, media.file_name, "attachment" if media.kind == MediaKind.FILE else "inline"
    )
    response.make_conditional(request, accept_ranges=True, complete_length=byte_count)
    return response


@blueprint.post("/media")
@blueprint.input(schemas.UploadRequest, location="form_and_files", arg_name="body")
@blueprint.output(schemas.MediaFile, status_code=201)
def upload_media(body: schemas.UploadRequest) -> schemas.MediaFile:
    media = uploads.store_upload(
        body.id, get_current_profile(), body.file.filename or "", body.file.stream
    )
    return schemas.MediaFile.model_validate(media)


@blueprint.get("/media/<uuid:id>")
@blueprint.doc(responses=FILE_RESPONSE)
def download_media(id: UUID) -> Response:
    media = access.get_readable_media(id, get_current_profile())
    return build_file_response(media, media.storage_key)


@blueprint.get("/media/<uuid:id>/thumbnail")
@blueprint.doc(responses=FILE_RESPONSE)
def download_thumbnail(id: UUID) -> Response:
    media = access.get_readable_media(id, get_current_profile())
    if media.kind != MediaKind.IMAGE:
        raise NotFoundError(f"Media id={id} has kind={media.kind}, which has no thumbnail")
    return build_file_response(media, media.thumbnail_key)


@blueprint.post("/media/<uuid:id>/link")
@blueprint.output(schemas.SignedLink)
def create_signed_link(id: UUID) -> schemas.SignedLink:
    media = access.get_readable_media(id, get_current_profile())
    return links.create_signed_link(media, get_current_session_id())


@blueprint.get("/media/<uuid:id>/content")
@allow_anonymous
@blueprint.input(schemas.SignedLinkQuery, location="query", arg_name="query")
@blueprint.doc(responses=FILE_RESPONSE)
def download_by_signed_link(id: UUID, query: schemas.SignedLinkQuery) -> Response:
    identity = load_identity(links.verify_link_signature(id, query.signature))
    media = access.get_readable_media(id, identity.profile)
    return build_file_response(media, media.storage_key)
