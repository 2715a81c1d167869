from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    lowest_role: str
    is_shared: bool

    def __str__(self):
        return f"{self.method} {self.path}"


def read_routes():
    lines = (Path(__file__).parent / "routes.txt").read_text().splitlines()
    rows = [line.split() for line in lines if not line.startswith("#")]
    return [Route(method, path, role, flags == ["shared"]) for method, path, role, *flags in rows]


ROUTES = read_routes()
