from keyhall.core.services import get_settings
from keyhall.features.accounts.models import Profile


def list_signature_lines(author: Profile) -> list[str]:
    """Return what identifies `author` under every social post and email."""
    lines = [author.name, get_settings().brokerage_name, author.phone]
    return [line for line in lines if line]
