from typing import Any

from flask import Request


class JsonRequest(Request):
    """Reads an absent body as `{}`, so that a route whose fields are all optional needs none."""

    def on_json_loading_failed(self, e: ValueError | None) -> Any:
        return super().on_json_loading_failed(e) if self.get_data() else {}
