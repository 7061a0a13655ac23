from typing import Any

from flask.json.provider import DefaultJSONProvider
from pydantic_core import to_json


class PydanticJsonProvider(DefaultJSONProvider):
    """Encodes with pydantic-core, which is several times faster than `json` on a page."""

    def dumps(self, obj: Any, **_options: Any) -> str:
        return to_json(obj).decode()
