from pathlib import Path

from pydantic import SecretStr

from keyhall.core.clock import TimeZoneName
from keyhall.core.settings import Settings

DATA_DIRECTORY = Path(__file__).parent.parent / ".dev-data"


class DevSettings(Settings):
    database_url: str = "postgresql://localhost/keyhall_dev"
    secret_key: SecretStr = SecretStr("development-only-signing-key-0123456789")
    brokerage_name: str = "Larkspur Ridge Realty"
    default_time_zone: TimeZoneName = "America/Chicago"
    # All interfaces, so that a phone on the same network reaches the API.
    host: str = "0.0.0.0"
    port: int = 8000
    # Where the device reaches the local single sign-on provider; a phone needs the LAN address.
    local_provider_host: str = "localhost"
