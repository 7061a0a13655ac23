import click
from flask.cli import AppGroup

from keelway.back_office import reviewers
from keelway.core.errors import ApiError
from keelway.core.i18n import SOURCE_LANGUAGE
from keelway.core.schemas import normalize_email
from keelway.core.transactions import run_in_transaction

commands = AppGroup("reviewers", help="Manage access to the back office.")


@commands.command("grant")
@click.argument("email", type=normalize_email)
def grant_reviewer(email: str) -> None:
    """Let EMAIL sign in to the back office."""
    try:
        run_in_transaction(lambda: reviewers.grant_reviewer(email))
    except ApiError as error:
        raise click.ClickException(error.message.render(SOURCE_LANGUAGE)) from error
    click.echo(f"{email} is a reviewer.")


@commands.command("revoke")
@click.argument("email", type=normalize_email)
def revoke_reviewer(email: str) -> None:
    """Remove the access of EMAIL and end its sessions."""
    reviewer = reviewers.find_reviewer_by_email(email)
    if reviewer is None:
        raise click.ClickException(f"{email} is not a reviewer.")
    run_in_transaction(lambda: reviewers.revoke_reviewer(reviewer.id))
    click.echo(f"{email} is no longer a reviewer.")


@commands.command("list")
def list_reviewers() -> None:
    """Print each reviewer's address."""
    for reviewer in reviewers.list_reviewers():
        click.echo(reviewer.email)
