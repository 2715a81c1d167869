"""Each package here is one feature and declares `FEATURE` in its registration.py."""

from importlib import import_module
from pkgutil import iter_modules

from keyhall.core.feature import Feature
from keyhall.core.tasks import BackgroundTask


def load_features() -> list[Feature]:
    return [
        import_module(f"{__name__}.{package.name}.registration").FEATURE
        for package in iter_modules(__path__)
    ]


def load_tasks() -> dict[str, BackgroundTask]:
    return {task.name: task for feature in load_features() for task in feature.tasks}
