"""Writes openapi.json from the routes."""

import json
from pathlib import Path

from dev.app import create_app

if __name__ == "__main__":
    app = create_app()
    with app.app_context():
        document = json.dumps(app.spec, indent=2, sort_keys=True)
    (Path(__file__).parent.parent / "openapi.json").write_text(document + "\n", encoding="utf-8")
