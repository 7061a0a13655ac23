from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated, Any

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from keelway.core.i18n import Message
from keelway.core.schemas import ErrorResponse, RequestModel, ResponseModel
from keelway.core.validation_messages import get_field_messages
from keelway.sof.schemas import SofEntryRequest
from keelway.tally.schemas import TallyEntryRequest
from keelway.tracking.schemas import PositionEntryRequest

MAX_BATCH_SIZE = 500

EntryRequest = SofEntryRequest | TallyEntryRequest | PositionEntryRequest


@dataclass(frozen=True)
class InvalidEntry:
    """Stands in for an item that failed validation, so that it does not fail the whole batch."""

    id: str
    fields: dict[str, Message]


def _validate_entry(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError as error:
        if not (isinstance(value, dict) and isinstance(value.get("id"), str)):
            raise
        # Each path starts with the union's tag, as in "position.lat".
        fields = {
            path.partition(".")[2] or "kind": message
            for path, message in get_field_messages(error).items()
        }
        return InvalidEntry(value["id"], fields)


class EntryBatchRequest(RequestModel):
    items: list[
        Annotated[EntryRequest, Field(discriminator="kind"), WrapValidator(_validate_entry)]
    ] = Field(max_length=MAX_BATCH_SIZE)


class EntryStatus(StrEnum):
    CREATED = "created"
    DUPLICATE = "duplicate"
    REJECTED = "rejected"


class EntryResult(ResponseModel):
    id: str
    status: EntryStatus
    error: ErrorResponse | None = None


class EntryBatchResponse(ResponseModel):
    results: list[EntryResult]
