from datetime import timedelta
from zoneinfo import ZoneInfo

from keyhall.core.clock import get_current_time
from keyhall.features.licenses.models import License, LicenseKind
from tests.support.database import save


def get_future_day(day_count):
    return get_current_time().astimezone(ZoneInfo("America/Chicago")).date() + timedelta(day_count)


def create_license(holder, day_count=365, **values):
    defaults = {"kind": LicenseKind.REAL_ESTATE, "state": "TX", "number": "0012345"}
    expires_on = get_future_day(day_count)
    return save(License(profile_id=holder.id, expires_on=expires_on, **defaults | values))


def create_insurance(holder, day_count=365):
    return create_license(holder, day_count, kind=LicenseKind.INSURANCE, state=None, number="EO-1")


def post_license(client, **fields):
    body = {"state": "TX", "number": "0012345", "expiresOn": get_future_day(365).isoformat()}
    return client.post("/licenses", json=body | fields)


def verify_license(client, entry, revision=1):
    return client.put(f"/licenses/{entry.id}/verification", json={"revision": revision})
