"""Writes `openapi.json` from the production routes."""

import json
from pathlib import Path

from dev.cli import app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(app.spec, indent=2, sort_keys=True) + "\n")
