from datetime import time, timedelta
from functools import partial

from sqlalchemy import delete

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session, run_after_commit
from keyhall.core.services import get_services
from keyhall.core.tasks import BackgroundTask
from keyhall.features.media.models import Media, MediaAudience

# An unsent draft on a phone may still name the upload for this long.
UNATTACHED_RETENTION_PERIOD = timedelta(days=90)


def delete_unattached_media() -> None:
    cutoff = get_current_time() - UNATTACHED_RETENTION_PERIOD
    deleted_media = get_session().scalars(
        delete(Media)
        .where(Media.audience == MediaAudience.UNATTACHED, Media.created_at < cutoff)
        .returning(Media)
    )
    storage = get_services().media_storage
    for media in deleted_media:
        run_after_commit(partial(storage.delete, media.storage_key))
        run_after_commit(partial(storage.delete, media.thumbnail_key))


TASKS = [BackgroundTask("media.delete_unattached", delete_unattached_media, time(3, 20))]
