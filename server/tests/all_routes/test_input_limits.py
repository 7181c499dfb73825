def list_input_schemas(document):
    """Yield (location, schema) for every query parameter and request body."""
    for path, operations in document["paths"].items():
        for operation in operations.values():
            for parameter in operation["parameters"]:
                if parameter["in"] == "query":
                    yield f"{path}?{parameter['name']}", parameter["schema"]
            for content in operation.get("requestBody", {}).get("content", {}).values():
                yield path, content["schema"]


def list_unlimited_fields(document, location, schema):
    if "$ref" in schema:
        schema = document["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    is_unlimited_text = schema.get("type") == "string" and not schema.keys() & {"maxLength", "enum", "format"}
    is_unlimited_list = schema.get("type") == "array" and "maxItems" not in schema
    if is_unlimited_text or is_unlimited_list:
        yield location
    for name, child in schema.get("properties", {}).items():
        yield from list_unlimited_fields(document, f"{location}.{name}", child)
    for child in filter(None, [*schema.get("anyOf", []), schema.get("items")]):
        yield from list_unlimited_fields(document, location, child)


def test_every_text_and_list_input_has_a_stated_limit(app):
    document = app.spec

    unlimited_fields = [
        field
        for location, schema in list_input_schemas(document)
        for field in list_unlimited_fields(document, location, schema)
    ]

    assert unlimited_fields == []
