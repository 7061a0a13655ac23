from typing import Any

from apiflask.schema_adapters.pydantic import PydanticAdapter
from flask.json.provider import DefaultJSONProvider
from pydantic import BaseModel
from pydantic_core import to_json


class PydanticJsonProvider(DefaultJSONProvider):
    """Encodes with pydantic-core, which is several times faster than `json` on a page."""

    def dumps(self, obj: Any, **_options: Any) -> str:
        return to_json(obj, by_alias=True).decode()


class ModelAdapter(PydanticAdapter):
    """Passes a response model to the JSON provider without first copying it into a dictionary."""

    def serialize_output(self, data: Any, many: bool = False) -> Any:
        return data if isinstance(data, BaseModel) else super().serialize_output(data, many)
