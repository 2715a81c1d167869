from keyhall.core.services import get_settings
from keyhall.features.accounts.models import Profile
from keyhall.features.licenses.service import list_license_disclosures


def list_signature_lines(author: Profile) -> list[str]:
    """Return what identifies `author` under every social post and email."""
    lines = [
        author.name,
        get_settings().brokerage_name,
        *list_license_disclosures(author),
        author.phone,
    ]
    return [line for line in lines if line]
