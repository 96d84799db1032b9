"""`flask reports`: the operator's queue of reported content."""

import json
from uuid import UUID

import click
from flask.cli import AppGroup

from tailboard.database import db
from tailboard.moderation import reports
from tailboard.moderation.models import Report

report_commands = AppGroup("reports", help="Review reported content.")


@report_commands.command("list")
def list_reports() -> None:
    """Print each unresolved report as one line of JSON, oldest first."""
    for report in reports.list_reports():
        summary = {
            "id": str(report.id),
            "reason": report.reason,
            "details": report.details,
            "channel_id": str(report.channel_id),
            "content_type": report.content_type,
            "author_email": report.author.email if report.author else None,
            "text": report.text,
        }
        # JSON escapes control characters, so reported text cannot inject terminal escape sequences.
        click.echo(json.dumps(summary))


@report_commands.command("resolve")
@click.argument("report_id", type=click.UUID)
@click.option("--erase-content", is_flag=True, help="Also erase the reported content.")
def resolve_report(report_id: UUID, erase_content: bool) -> None:
    """Delete the report REPORT_ID."""
    report = db.session.get(Report, report_id)
    if report is None:
        raise click.ClickException(f"No unresolved report has report_id={report_id}")
    reports.resolve_report(report, should_erase_content=erase_content)
    click.echo(f"Resolved report {report_id}")
