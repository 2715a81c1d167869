from apiflask import APIBlueprint

from keyhall.core.interfaces.push import DeviceToken
from keyhall.core.pagination import PageQuery
from keyhall.core.services import get_services
from keyhall.features.accounts.authentication import get_current_profile, get_current_session_id
from keyhall.features.notifications import schemas
from keyhall.features.notifications.service import inbox

blueprint = APIBlueprint("notifications", __name__)


@blueprint.get("/notifications")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(schemas.NotificationPage)
def list_notifications(query: PageQuery) -> schemas.NotificationPage:
    page = inbox.list_notifications(get_current_profile(), query)
    return schemas.NotificationPage.model_validate(page)


@blueprint.get("/notifications/unread-count")
@blueprint.output(schemas.UnreadNotificationCount)
def count_unread_notifications() -> schemas.UnreadNotificationCount:
    count = inbox.count_unread_notifications(get_current_profile())
    return schemas.UnreadNotificationCount(count=count)


@blueprint.post("/notifications/read")
@blueprint.input(schemas.MarkNotificationsReadRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def mark_notifications_read(body: schemas.MarkNotificationsReadRequest) -> None:
    inbox.mark_notifications_read(get_current_profile(), notification_ids=body.ids, path=body.path)


@blueprint.put("/me/push-token")
@blueprint.input(schemas.PushTokenRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def register_push_token(body: schemas.PushTokenRequest) -> None:
    token = DeviceToken(body.token, body.platform, get_current_session_id())
    get_services().push_gateway.register(token)
