"""Uploads, edits and deletes documents."""

from typing import BinaryIO

from sqlalchemy import select

from keelway.core.database import db, insert_entity, lock_entity
from keelway.documents.access import check_attachable, lock_document_for_action
from keelway.documents.files import enqueue_file_deletion, store_content
from keelway.documents.inspection import inspect_file, measure_size
from keelway.documents.models import Document, DocumentEntityType, DocumentReader, DocumentTag
from keelway.documents.names import normalize_name
from keelway.documents.schemas import DocumentPatch
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization


def create_document(
    actor: Actor,
    entity_type: DocumentEntityType,
    entity_id: str,
    *,
    name: str,
    content: BinaryIO,
    upload_id: str | None = None,
) -> Document:
    check_attachable(actor, entity_type, entity_id)
    file = inspect_file(content)
    if upload_id and (previous := _lock_and_find_upload(actor, upload_id)):
        return previous
    size_bytes = measure_size(file.content)
    document = insert_entity(
        Document(
            org_id=actor.org_id,
            entity_type=entity_type,
            entity_id=entity_id,
            name=normalize_name(name),
            mime=file.mime,
            size_bytes=size_bytes,
            storage_key=store_content(file.content),
            page_count=file.page_count,
            preview_error=file.preview_error,
            upload_id=upload_id,
            uploaded_by=actor.user_id,
        )
    )
    db.session.add(DocumentReader(org_id=actor.org_id, document_id=document.id))
    return document


def update_document(actor: Actor, document_id: str, patch: DocumentPatch) -> Document:
    document = lock_document_for_action(actor, document_id, "edit")
    if patch.name is not None:
        document.name = normalize_name(patch.name)
    if patch.tags is not None:
        document.tags = [
            DocumentTag(position=position, name=tag) for position, tag in enumerate(patch.tags)
        ]
    return document


def delete_document(document: Document) -> None:
    """Delete the row with its tags, shares and links. The files are deleted after the commit."""
    enqueue_file_deletion(document)
    db.session.delete(document)


def _lock_and_find_upload(actor: Actor, upload_id: str) -> Document | None:
    # The lock serializes a retry with a first attempt that is still running.
    lock_entity(Organization, actor.org_id)
    return db.session.scalar(select(Document).filter_by(org_id=actor.org_id, upload_id=upload_id))
