from keyhall.core.access import Role
from keyhall.features.toolbox.models import Resource, ResourceKind
from tests.features.accounts.factories import create_profile
from tests.support.database import save


def create_resource(**values):
    if "creator_id" not in values:
        values["creator_id"] = create_profile(name="Cy Creator", role=Role.ADMIN, active=False).id
    defaults = {
        "category": "Listings",
        "kind": ResourceKind.LINK,
        "title": "MLS portal",
        "url": "https://mls.example.com/",
    }
    return save(Resource(**defaults | values))
