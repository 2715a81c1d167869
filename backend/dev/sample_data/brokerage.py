import json
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Any

from keyhall.features.accounts.models import Office, Profile, Team

SEED_DATA_DIRECTORY = Path(__file__).parent.parent / "seed_data"


@dataclass(frozen=True)
class Brokerage:
    """What every feature's sample data refers to. The dictionaries are keyed by name."""

    now: datetime
    offices: dict[str, Office]
    teams: dict[str, Team]
    people: dict[str, Profile]


def read_seed_data(file_name: str) -> list[dict[str, Any]]:
    records: list[dict[str, Any]] = json.loads((SEED_DATA_DIRECTORY / file_name).read_bytes())
    return records
