import click
from flask.cli import AppGroup

from keelway.wallet.audit import find_ledger_mismatches

commands = AppGroup("ledger", help="Inspect the ledger.")


@commands.command("audit")
def audit_ledger() -> None:
    """Check wallets, deposits and transactions against the ledger. Exit 1 on a mismatch."""
    if mismatches := find_ledger_mismatches():
        raise click.ClickException("\n".join(["Ledger mismatches:", *mismatches]))
    click.echo("The ledger has no mismatches.")
