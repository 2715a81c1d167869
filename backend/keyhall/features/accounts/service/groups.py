"""Offices and teams, the two kinds of group that a profile or an invitation refers to."""

from typing import TypeVar
from uuid import UUID

from keyhall.core.database import get_session
from keyhall.core.errors import InvalidInputError
from keyhall.features.accounts.models import Office, Team

Group = TypeVar("Group", Office, Team)


def get_selected_group(model: type[Group], group_id: UUID | None) -> Group | None:
    """Load the group that a request names, locked against deletion, or raise 422."""
    if group_id is None:
        return None
    group = get_session().get(model, group_id, with_for_update={"read": True, "key_share": True})
    if group is None:
        kind = model.__name__.lower()
        raise InvalidInputError(
            f"{model.__name__} id={group_id} does not exist",
            fields={f"{kind}Id": f"This {kind} no longer exists."},
        )
    return group
