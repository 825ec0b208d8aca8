"""The operations of the OpenAPI file, and a valid request for each."""

import json
from dataclasses import dataclass
from typing import Any
from urllib.parse import quote, urlencode

import httpx2

from hayani.core.settings import SERVER_DIRECTORY

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))

# {"path": {...}, "query": {...}, "body" or "form": {...}}
RequestParts = dict[str, Any]


def resolve_schema(schema: dict[str, Any]) -> dict[str, Any]:
    if "$ref" in schema:
        return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_value(name: str, schema: dict[str, Any], samples: dict[str, Any]) -> Any:
    """Return samples[name], or else a small value that satisfies schema."""
    if name in samples:
        return samples[name]
    match resolve_schema(schema):
        case {"const": value} | {"enum": [value, *_]}:
            return value
        case {"properties": properties}:
            return {key: build_value(key, each, samples) for key, each in properties.items()}
        case {"items": item_schema} as array:
            return [build_value("", item_schema, samples) for _ in range(array.get("minItems", 1))]
        case {"type": "integer" | "number"} as number:
            return int(number.get("default") or number.get("minimum", 1))
        case {"type": "boolean"}:
            return False
        case {"type": "string", "format": format_name}:
            return samples[f"format:{format_name}"]
        case _:
            return "sample"


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict[str, Any]

    def __str__(self) -> str:
        return self.definition["operationId"]

    def get_body_schema(self, content_type: str) -> dict[str, Any] | None:
        contents = self.definition.get("requestBody", {}).get("content", {})
        return contents.get(content_type, {}).get("schema")

    def build_parts(self, samples: dict[str, Any]) -> RequestParts:
        """samples maps field names to values, and operation ids to overrides of those."""
        samples = samples | samples.get(str(self), {})
        parts: RequestParts = {"path": {}, "query": {}}
        for parameter in self.definition.get("parameters", []):
            name = parameter["name"]
            is_omitted = not parameter["required"]
            value = None if is_omitted else build_value(name, parameter["schema"], samples)
            parts[parameter["in"]][name] = value
        if body_schema := self.get_body_schema("application/json"):
            parts["body"] = build_value("", body_schema, samples)
        if form_schema := self.get_body_schema("multipart/form-data"):
            parts["form"] = build_value("", form_schema, samples)
        return parts

    def build_url(self, parts: RequestParts) -> str:
        path_values = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in parts["path"].items()
        }
        query = {name: value for name, value in parts["query"].items() if value is not None}
        query_string = urlencode(query, doseq=True, errors="surrogatepass")
        return f"{self.path.format(**path_values)}?{query_string}"

    async def send_request(
        self, client: httpx2.AsyncClient, parts: RequestParts, headers: dict[str, str]
    ) -> httpx2.Response:
        url = self.build_url(parts)
        if "form" in parts:
            # A part without a file name is a plain form field.
            files = {
                name: (
                    "sample" if name == "file" else None,
                    str(value).encode(errors="surrogatepass"),
                )
                for name, value in parts["form"].items()
            }
            return await client.post(url, files=files, headers=headers)
        # json.dumps, unlike the client's encoder, writes NaN and lone surrogates.
        content = json.dumps(parts["body"]) if "body" in parts else None
        headers = headers | {"Content-Type": "application/json"}
        return await client.request(self.method, url, content=content, headers=headers)

    @property
    def owner_login(self) -> str:
        """The test login for whom this operation is meant, and whose rows the samples name."""
        if self.path.startswith("/admin/"):
            return "admin"
        return "recruiter" if self.path.startswith(("/clinic", "/applicants")) else "seeker"


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
]
