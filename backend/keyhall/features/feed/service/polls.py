from collections.abc import Collection
from uuid import UUID

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.realtime import emit_to_everyone
from keyhall.features.accounts.models import Profile
from keyhall.features.feed import schemas
from keyhall.features.feed.errors import PollChangedError, PollClosedError, PollLockedError
from keyhall.features.feed.models import PollVote, Post, PostType
from keyhall.features.feed.service.lookup import get_post


def check_poll_open(post: Post) -> None:
    if post.poll_closes_at is not None and post.poll_closes_at <= get_current_time():
        raise PollClosedError(f"post_id={post.id} closed at {post.poll_closes_at.isoformat()}")


def check_poll_edit(post: Post, changed_names: Collection[str]) -> None:
    check_poll_open(post)
    has_votes = any(option.vote_count for option in post.poll_options)
    if has_votes and ("body" in changed_names or "poll_options" in changed_names):
        raise PollLockedError(f"post_id={post.id} has votes, so body and pollOptions are locked")


def get_results(post: Post) -> schemas.PollResults:
    return schemas.PollResults.model_validate(post)


def publish_poll_update(post: Post) -> None:
    """Send the totals, and never a voter, to everyone."""
    post.poll_version += 1
    emit_to_everyone("poll:update", schemas.PollUpdate(post_id=post.id, **dict(get_results(post))))


def cast_vote(post_id: UUID, voter: Profile, option_id: UUID) -> schemas.VoteState:
    post = get_post(post_id, PostType.POLL, lock=True)
    check_poll_open(post)
    options_by_id = {option.id: option for option in post.poll_options}
    if option_id not in options_by_id:
        raise PollChangedError(f"optionId={option_id} is not an option of post_id={post_id}")

    session = get_session()
    vote = session.get(PollVote, (post_id, voter.id))
    if vote is None or vote.option_id != option_id:
        if vote is None:
            session.add(PollVote(post_id=post_id, user_id=voter.id, option_id=option_id))
        else:
            options_by_id[vote.option_id].vote_count -= 1
            vote.option_id = option_id
        options_by_id[option_id].vote_count += 1
        publish_poll_update(post)
    return schemas.VoteState(my_option_id=option_id, **dict(get_results(post)))
