from keyhall.features.feed.models import Post, PostType
from tests.support.database import save


def create_post(author, **values):
    defaults = {"type": PostType.UPDATE, "body": "The office closes at noon."}
    return save(Post(author_id=author.id, **defaults | values))
