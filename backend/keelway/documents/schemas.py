from datetime import datetime
from typing import Annotated, Literal

from apiflask.fields import UploadFile
from pydantic import AfterValidator, Field

from keelway.accounts.anonymous_user import AuthorName
from keelway.core.pagination import Page, PageQuery
from keelway.core.schemas import EntityId, Name, RequestModel, ResponseModel
from keelway.documents.models import (
    MAX_NAME_LENGTH,
    MAX_TAG_LENGTH,
    DocumentEntityType,
    DocumentMime,
    DocumentPreviewError,
)


def _remove_duplicate_tags(tags: list[str]) -> list[str]:
    tags_by_key: dict[str, str] = {}
    for tag in tags:
        tags_by_key.setdefault(tag.casefold(), tag)
    return list(tags_by_key.values())


DocumentAction = Literal["edit", "delete", "share"]
DocumentName = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
Tag = Annotated[str, Field(min_length=1, max_length=MAX_TAG_LENGTH)]
Tags = Annotated[list[Tag], Field(max_length=10), AfterValidator(_remove_duplicate_tags)]


class DocumentForm(RequestModel):
    file: UploadFile
    entity_type: DocumentEntityType
    entity_id: EntityId
    name: str | None = Field(default=None, description="Defaults to the name of `file`.")
    upload_id: EntityId | None = Field(
        default=None, description="Client-generated. A repeat returns the first document."
    )


class DocumentPatch(RequestModel):
    name: DocumentName | None = None
    tags: Tags | None = None


class DocumentScopeQuery(RequestModel):
    entity_type: DocumentEntityType | None = None
    entity_id: EntityId | None = None


class DocumentQuery(PageQuery, DocumentScopeQuery):
    query: str | None = Field(default=None, max_length=200, description="Searches names and tags.")
    tag: Tag | None = None


class DocumentResponse(ResponseModel):
    id: str
    org_id: str
    org_name: str
    entity_type: DocumentEntityType
    entity_id: str
    entity_name: str
    name: str
    file_name: str = Field(
        default_factory=str, description="`name` as a safe file name with the extension of `mime`."
    )
    mime: DocumentMime
    size_bytes: int
    tags: list[str]
    uploaded_by: str | None = Field(description="Null for another organization's document.")
    uploaded_by_name: AuthorName | None
    uploaded_at: datetime
    page_count: int
    preview_error: DocumentPreviewError | None
    preview_path: str | None = Field(
        default=None,
        description="Append /thumbnail or /pages/{number} for a JPEG. Needs no headers, "
        "is relative to the server's root, and is valid for at least an hour.",
    )
    is_shared: bool
    allowed_actions: list[DocumentAction] = Field(default_factory=list)


class DocumentPage(Page[DocumentResponse]):
    pass


class DocumentSummaryResponse(ResponseModel):
    document_count: int
    tags: list[str] = Field(description="The most frequent tags first.")


class DocumentShareResponse(ResponseModel):
    booking_id: str
    booking_reference: str
    counterparty_name: str
    is_shared: bool


class DocumentSharePage(Page[DocumentShareResponse]):
    pass


class ShareLinkRequest(RequestModel):
    expires_in_days: int = Field(ge=1, le=30, strict=True)
    label: Name | None = None


class ShareLinkResponse(ResponseModel):
    id: str
    document_id: str
    label: str | None
    created_at: datetime
    expires_at: datetime
    revoked: bool


class CreatedShareLinkResponse(ShareLinkResponse):
    url: str = Field(description="Returned only once: the server stores a digest of the token.")


class ShareLinkPage(Page[ShareLinkResponse]):
    pass
