"""Prints the OpenAPI document: `python -m hayani.openapi`."""

import json

from hayani.main import app

if __name__ == "__main__":
    print(json.dumps(app.openapi(), ensure_ascii=False, indent=2))
