"""Prints the OpenAPI document without a database: `python -m prontia.openapi`."""

import json

from prontia.main import create_app

if __name__ == "__main__":
    print(json.dumps(create_app().openapi(), indent=2))
