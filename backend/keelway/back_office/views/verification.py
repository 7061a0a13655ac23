from apiflask import APIBlueprint
from flask import Response, flash, redirect, request, url_for
from flask.typing import ResponseReturnValue

from keelway.back_office import decisions, queues
from keelway.back_office.access import get_reviewer, has_conflict_of_interest
from keelway.back_office.forms import ReasonForm
from keelway.back_office.rendering import fetch_oldest_first, render_form_page
from keelway.core.database import get_entity
from keelway.core.errors import NotFoundError
from keelway.core.html_pages import render_page
from keelway.core.pagination import AnySelect
from keelway.documents import files
from keelway.documents.models import Document, DocumentEntityType
from keelway.documents.views import list_company_documents
from keelway.verification.models import VerificationSubmission
from keelway.verification.submissions import list_submissions

blueprint = APIBlueprint("verification", __name__, url_prefix="/verification", enable_openapi=False)


@blueprint.get("")
def list_pending() -> Response:
    return _render_list(queues.select_pending_submissions(), search_text=None)


@blueprint.get("/verified")
def list_verified() -> Response:
    search_text = request.args.get("search", "").strip()
    return _render_list(queues.select_approved_submissions(search_text), search_text)


@blueprint.get("/<submission_id>")
def show_submission(submission_id: str) -> Response:
    return _render_submission(submission_id, ReasonForm())


@blueprint.post("/<submission_id>/approve")
def approve_submission(submission_id: str) -> ResponseReturnValue:
    decisions.approve_verification(get_reviewer().id, submission_id)
    flash("Verification approved.")
    return redirect(url_for(".list_pending"))


@blueprint.post("/<submission_id>/reject")
def reject_submission(submission_id: str) -> ResponseReturnValue:
    form = ReasonForm()
    if not form.validate():
        return _render_submission(submission_id, form)
    decisions.reject_verification(get_reviewer().id, submission_id, form.reason.data)
    flash("Verification rejected.")
    return redirect(url_for(".list_pending"))


@blueprint.post("/<submission_id>/revoke")
def revoke_submission(submission_id: str) -> ResponseReturnValue:
    form = ReasonForm()
    if not form.validate():
        return _render_submission(submission_id, form)
    decisions.revoke_verification(get_reviewer().id, submission_id, form.reason.data)
    flash("Verification revoked.")
    return redirect(url_for(".list_verified"))


@blueprint.get("/documents/<document_id>/content")
def download_document(document_id: str) -> Response:
    return files.build_content_response(_get_company_document(document_id))


@blueprint.get("/documents/<document_id>/pages/<int:page_number>")
def show_document_page(document_id: str, page_number: int) -> Response:
    return files.build_page_response(_get_company_document(document_id), page_number)


def _get_company_document(document_id: str) -> Document:
    """Reviewers see only the company documents of an organization that has submitted."""
    document = get_entity(Document, document_id)
    is_company_document = document.entity_type == DocumentEntityType.ORGANIZATION
    if not is_company_document or not list_submissions(document.org_id):
        raise NotFoundError
    return document


def _render_list(statement: AnySelect, search_text: str | None) -> Response:
    rows, next_cursor = fetch_oldest_first(statement, VerificationSubmission.id)
    return render_page(
        "back_office/submissions.html",
        submissions=[row.VerificationSubmission for row in rows],
        next_cursor=next_cursor,
        search_text=search_text,
    )


def _render_submission(submission_id: str, form: ReasonForm) -> Response:
    submission = get_entity(VerificationSubmission, submission_id)
    return render_form_page(
        "back_office/submission.html",
        form,
        submission=submission,
        other_submissions=[
            other for other in list_submissions(submission.org_id) if other is not submission
        ],
        documents=list_company_documents(submission.org_id),
        preview_error_messages=files.PREVIEW_ERROR_MESSAGES,
        has_conflict=has_conflict_of_interest(get_reviewer().id, submission.org_id),
    )
