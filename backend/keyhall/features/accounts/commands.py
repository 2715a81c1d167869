import click
from flask.cli import with_appcontext

from keyhall.core.access import Role
from keyhall.core.database import commit_transaction
from keyhall.features.accounts.emails import find_invitation, find_profile, lock_email_assignments
from keyhall.features.accounts.invitations import revoke_invitation, send_invitations
from keyhall.features.accounts.models import Invitation
from keyhall.features.accounts.schemas import normalize_email


@click.command("invite-admin")
@click.argument("email", type=normalize_email)
@with_appcontext
def invite_admin(email: str) -> None:
    """Invite EMAIL as an admin, replacing any invitation that it has."""
    lock_email_assignments()
    if find_profile(email):
        raise click.ClickException(f"{email} has an account; change its role in the app")
    if previous_invitation := find_invitation(email):
        revoke_invitation(previous_invitation.id, actor=None)
    send_invitations([Invitation(email=email, role=Role.ADMIN)], actor=None)
    commit_transaction()
    click.echo(f'Invited {email} as an admin. Next: tap "Set up your account" in the app.')
