from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Uuid, bindparam, case, select, update
from sqlalchemy.dialects.postgresql import insert

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.realtime import emit_to_everyone
from keyhall.features.accounts.models import Profile
from keyhall.features.feed import schemas
from keyhall.features.feed.errors import PollChangedError, PollClosedError, PollLockedError
from keyhall.features.feed.models import PollOption, PollVote, Post, PostType
from keyhall.features.feed.service.lookup import get_post

# SQLAlchemy would add a parameter that is named like a column to the SET clause, hence the prefix.
POST_ID = bindparam("vote_post_id", type_=Uuid)
VOTER_ID = bindparam("vote_user_id", type_=Uuid)
OPTION_ID = bindparam("vote_option_id", type_=Uuid)
# Has no row for a repeated vote or an option of another poll.
SAVED_VOTE = (
    insert(PollVote)
    .from_select(
        [PollVote.post_id, PollVote.user_id, PollVote.option_id],
        select(POST_ID, VOTER_ID, PollOption.id).where(
            PollOption.post_id == POST_ID, PollOption.id == OPTION_ID
        ),
    )
    .on_conflict_do_update(
        index_elements=[PollVote.post_id, PollVote.user_id],
        set_={PollVote.option_id: OPTION_ID},
        where=PollVote.option_id != OPTION_ID,
    )
    .returning(PollVote.option_id)
    .cte()
)
# A statement reads the rows as they were before its own writes.
PREVIOUS_OPTION_ID = (
    select(PollVote.option_id)
    .where(PollVote.post_id == POST_ID, PollVote.user_id == VOTER_ID)
    .scalar_subquery()
)
RECORD_VOTE = (
    update(PollOption)
    .where(PollOption.id.in_([SAVED_VOTE.c.option_id, PREVIOUS_OPTION_ID]))
    .values(
        vote_count=PollOption.vote_count
        + case((PollOption.id == SAVED_VOTE.c.option_id, 1), else_=-1)
    )
)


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
    parameters = {POST_ID.key: post_id, VOTER_ID.key: voter.id, OPTION_ID.key: option_id}
    # `post.poll_options` loads on first use, so it has the new counts.
    if get_session().connection().execute(RECORD_VOTE, parameters).rowcount:
        publish_poll_update(post)
    elif all(option.id != option_id for option in post.poll_options):
        raise PollChangedError(f"optionId={option_id} is not an option of post_id={post_id}")
    return schemas.VoteState(my_option_id=option_id, **dict(get_results(post)))
