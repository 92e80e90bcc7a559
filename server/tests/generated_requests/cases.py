"""Schemathesis cases for one operation, and variants of them."""

import json
from base64 import urlsafe_b64encode
from urllib.parse import quote
from uuid import UUID

import requests
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode

SPECIAL_TEXTS = ["a\x00b", "%", "_", "\\", "' --", " ", "😀\u202e", "9" * 30]
SPECIAL_NUMBERS = [0, -1, 2**31, 2**63, 10**30, float("nan"), float("inf")]
SPECIAL_TIMES = [
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-12:00",
]
SPECIAL_CURSORS = [
    urlsafe_b64encode(json.dumps([time, str(UUID(int=0))]).encode()).decode()
    for time in SPECIAL_TIMES[2:]
]
# Only JSON can carry an unpaired surrogate.
UNPAIRED_SURROGATE = "\ud800"


def generate_cases(operation, mode: GenerationMode, case_count):
    cases = []

    @settings(
        max_examples=case_count,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def replace_parts(case, **new_parts):
    parts = {"path_parameters": case.path_parameters, "query": case.query, "body": case.body}
    return case.operation.Case(**(parts | new_parts), media_type=case.media_type)


def insert_known_values(case, known_values, definition, document):
    """Return `case` with every declared parameter and body field that has a known value set."""
    names = {"path": [], "query": [], "header": [], "body": []}
    for parameter in definition.get("parameters", []):
        names[parameter["in"]].append(parameter["name"])
    for content in definition.get("requestBody", {}).get("content", {}).values():
        names["body"] += resolve_schema(content["schema"], document)["properties"]

    def merge_values(values, location):
        known = {name: known_values[name] for name in names[location] if name in known_values}
        return (values or {}) | known if known else values

    return replace_parts(
        case,
        path_parameters=merge_values(case.path_parameters, "path"),
        query=merge_values(case.query, "query"),
        body=merge_values(case.body, "body"),
    )


def select_special_values(field_schema, is_json):
    description = json.dumps(field_schema)
    if field_schema.get("title") == "Cursor":
        return [*SPECIAL_CURSORS, "a\x00b", "😀", "9" * 30, "-1"]
    if '"format": "date' in description:
        return SPECIAL_TIMES
    if '"integer"' in description or '"number"' in description:
        return SPECIAL_NUMBERS
    if '"enum"' in description or '"uuid"' in description or '"string"' not in description:
        return SPECIAL_TEXTS[:1]
    return [*SPECIAL_TEXTS, UNPAIRED_SURROGATE] if is_json else SPECIAL_TEXTS


def resolve_schema(schema, document):
    name = schema.get("$ref", "").rpartition("/")[2]
    return document["components"]["schemas"].get(name, schema)


def vary_object(value, schema, document, is_json):
    """Yield copies of `value` with a special value in one field, at any depth."""
    for name, field_schema in resolve_schema(schema, document).get("properties", {}).items():
        for special_value in select_special_values(field_schema, is_json):
            yield value | {name: special_value}
        if "$ref" in field_schema.get("items", {}) and value.get(name):
            for item in vary_object(value[name][0], field_schema["items"], document, is_json):
                yield value | {name: [item]}


def vary_case(case, definition, document):
    """Yield copies of `case` with a special value in one parameter or body field."""
    for parameter in definition.get("parameters", []):
        name = parameter["name"]
        for value in select_special_values(parameter["schema"], is_json=False):
            if parameter["in"] == "query":
                yield replace_parts(case, query=(case.query or {}) | {name: value})
            elif parameter["in"] == "path":
                path_parameters = case.path_parameters | {name: quote(str(value))}
                yield replace_parts(case, path_parameters=path_parameters)
    for media_type, content in definition.get("requestBody", {}).get("content", {}).items():
        is_json = media_type == "application/json"
        for body in vary_object(case.body, content["schema"], document, is_json):
            yield replace_parts(case, body=body)


async def send_case(client, case, headers):
    options = case.as_transport_kwargs(str(client.base_url), headers)
    if "json" in options:
        # Unlike the requests library, json.dumps writes NaN.
        options["data"] = json.dumps(options.pop("json"))
    request = requests.Request(**options).prepare()
    return await client.request(
        request.method, request.url, headers=dict(request.headers), content=request.body
    )
