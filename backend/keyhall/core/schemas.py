"""Base classes and field types of request and response bodies."""

from datetime import UTC, date, datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    HttpUrl,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 1970
MAX_YEAR = 2200


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, str_strip_whitespace=True, allow_inf_nan=False
    )


class CreateRequest(RequestModel):
    """A repeated `id` returns the first result: see `records.find_repeated_create`."""

    id: UUID = Field(default_factory=uuid4)


class PatchRequest(RequestModel):
    """Fields default to None. An explicit null clears only those in `nullable_fields`."""

    nullable_fields: ClassVar[frozenset[str]] = frozenset()

    def get_changes(self) -> dict[str, Any]:
        return {
            name: value
            for name, value in self.model_dump(exclude_unset=True).items()
            if value is not None or name in self.nullable_fields
        }


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        validate_by_alias=False,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:
        # APIFlask asks for validation mode, in which defaulted fields are optional. Pydantic's
        # json_schema_mode_override raises KeyError for a model that nests another one twice.
        kwargs["mode"] = "serialization"
        return super().model_json_schema(*args, **kwargs)


class ErrorBody(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


def validate_year(day: date) -> date:
    if not MIN_YEAR <= day.year <= MAX_YEAR:
        raise ValueError(f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.")
    return day


def convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


def normalize_http_url(url: str) -> str:
    try:
        return str(HttpUrl(url))
    except ValueError:
        raise ValueError("Enter a link that starts with http:// or https://.") from None


# The year is bounded so that date arithmetic on a request value cannot overflow.
Day = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
Name = Annotated[str, StringConstraints(min_length=1, max_length=100)]
Title = Annotated[str, StringConstraints(min_length=1, max_length=200)]
SearchText = Annotated[str, StringConstraints(max_length=200)]
WebUrl = Annotated[str, StringConstraints(max_length=2000), AfterValidator(normalize_http_url)]
