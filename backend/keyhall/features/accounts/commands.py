import click
from flask.cli import with_appcontext

from keyhall.core.database import commit_transaction
from keyhall.features.accounts.schemas import normalize_email
from keyhall.features.accounts.service.invitations import send_admin_invitation


@click.command("invite-admin")
@click.argument("email", type=normalize_email)
@with_appcontext
def invite_admin(email: str) -> None:
    """Invite EMAIL as an admin, replacing any invitation that it has."""
    if not send_admin_invitation(email):
        raise click.ClickException(f"{email} has an account; change its role in the app")
    commit_transaction()
    click.echo(f'Invited {email} as an admin. Next: tap "Set up your account" in the app.')
