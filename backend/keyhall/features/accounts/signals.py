"""Lets other features react to account changes, inside the transaction that makes them.

The sender of a `profile_` signal is the Profile, and that of an `office_` signal the Office.
"""

from blinker import Signal

# At sign-in, and then at most once in `sessions.LAST_SEEN_RESOLUTION` for each device in use.
profile_seen = Signal()
# After a profile is created or reactivated, or its team changes.
profile_joined = Signal()
# After `active` becomes false.
profile_deactivated = Signal()
# After `role` changes.
profile_role_changed = Signal()
# After `office_id` changes.
profile_office_changed = Signal()
# After `time_zone` changes. A receiver refuses the change by raising an ApiError.
office_time_zone_changed = Signal()
