from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from keyhall.core.pagination import PageResponse
from keyhall.core.schemas import CreateRequest, Name, PatchRequest, ResponseModel, Title
from keyhall.features.media.models import MediaKind
from keyhall.features.media.schemas import MediaOrWebUrl
from keyhall.features.toolbox.models import ResourceKind

Description = Annotated[str, StringConstraints(max_length=300)]


class CreateResourceRequest(CreateRequest):
    category: Name
    kind: ResourceKind
    title: Title
    description: Description = ""
    url: MediaOrWebUrl


class UpdateResourceRequest(PatchRequest):
    category: Name | None = None
    kind: ResourceKind | None = None
    title: Title | None = None
    description: Description | None = None
    url: MediaOrWebUrl | None = None


class ResourceFile(ResponseModel):
    kind: MediaKind
    content_type: str
    file_name: str
    byte_count: int


class Resource(ResponseModel):
    id: UUID
    category: str
    kind: ResourceKind
    title: str
    description: str
    url: str
    file: ResourceFile | None
    updated_at: datetime


class ResourcePage(PageResponse[Resource]):
    pass
