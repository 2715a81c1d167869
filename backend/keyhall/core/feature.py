from collections.abc import Callable, Sequence
from dataclasses import dataclass

from apiflask import APIBlueprint
from flask import Flask

from keyhall.core.schemas import ResponseModel
from keyhall.core.tasks import BackgroundTask


@dataclass(frozen=True)
class Feature:
    """What a package under `features/` adds to the app, as `FEATURE` in its registration.py."""

    blueprints: Sequence[APIBlueprint] = ()
    tasks: Sequence[BackgroundTask] = ()
    # Socket payloads, listed so that the OpenAPI file gives the app their types.
    event_schemas: Sequence[type[ResponseModel]] = ()
    # Connects signal receivers, request hooks and socket handlers.
    init_app: Callable[[Flask], None] | None = None
