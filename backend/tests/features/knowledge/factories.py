from keyhall.core.access import Role
from keyhall.features.knowledge.models import Article, Phrasing
from tests.features.accounts.factories import create_profile
from tests.support.database import save


def create_article(**values):
    if "author_id" not in values:
        # The author is deactivated so that escalations never fall back to this admin.
        values["author_id"] = create_profile(name="Al Author", role=Role.ADMIN, active=False).id
    defaults = {
        "title": "Commission splits",
        "body": "New agents start on a 70/30 commission split.",
        "topic": "commissions",
        "published": True,
    }
    return save(Article(**defaults | values))


def create_phrasing(article, text):
    return save(Phrasing(article_id=article.id, text=text))
