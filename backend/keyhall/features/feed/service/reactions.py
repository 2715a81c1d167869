from uuid import UUID

from keyhall.core.database import get_session
from keyhall.features.accounts.models import Profile
from keyhall.features.feed import schemas
from keyhall.features.feed.models import Reaction
from keyhall.features.feed.service.lookup import get_post


def set_reaction(post_id: UUID, user: Profile, *, has_reacted: bool) -> schemas.ReactionState:
    post = get_post(post_id, lock=True)
    session = get_session()
    reaction = session.get(Reaction, (post_id, user.id))
    if has_reacted and reaction is None:
        session.add(Reaction(post_id=post_id, user_id=user.id))
        post.reaction_count += 1
    elif not has_reacted and reaction is not None:
        session.delete(reaction)
        post.reaction_count -= 1
    return schemas.ReactionState(has_reacted=has_reacted, reaction_count=post.reaction_count)
