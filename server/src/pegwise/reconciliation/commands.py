import typer

from pegwise.core.command_line import run_in_transaction
from pegwise.reconciliation.service import reconcile_ledger

commands = typer.Typer()


@commands.command("reconcile")
def print_reconciliation() -> None:
    """Check that all topped-up money is accounted for; exit with 1 on a mismatch."""
    report = run_in_transaction(reconcile_ledger)
    for label, amount_paise in {
        "Completed top-ups": report.top_up_paise,
        **report.holdings,
    }.items():
        typer.echo(f"{label:<22}{amount_paise:>16} paise")
    for mismatch in report.mismatches:
        typer.echo(mismatch, err=True)
    if report.mismatches:
        raise typer.Exit(1)
    typer.echo("The totals, every wallet and every statement agree.")
