"""Declares who may call a route. A route without a marker needs a session of any role."""

from collections.abc import Callable
from enum import StrEnum
from typing import TypeVar

View = TypeVar("View", bound=Callable[..., object])


class Role(StrEnum):
    AGENT = "agent"
    STAFF = "staff"
    ADMIN = "admin"


ALL_ROLES = frozenset(Role)
STAFF_ROLES = frozenset({Role.STAFF, Role.ADMIN})


def allow_anonymous(view: View) -> View:
    vars(view)["is_public"] = True
    return view


def require_staff(view: View) -> View:
    """Allow staff and admins."""
    vars(view)["allowed_roles"] = STAFF_ROLES
    return view


def require_admin(view: View) -> View:
    vars(view)["allowed_roles"] = frozenset({Role.ADMIN})
    return view


def is_public(view: Callable[..., object]) -> bool:
    return getattr(view, "is_public", False)


def get_allowed_roles(view: Callable[..., object]) -> frozenset[Role]:
    return getattr(view, "allowed_roles", ALL_ROLES)
