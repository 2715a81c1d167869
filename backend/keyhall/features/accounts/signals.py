"""Lets other features react to account changes, inside the transaction that makes them.

The sender of each signal is the Profile.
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
