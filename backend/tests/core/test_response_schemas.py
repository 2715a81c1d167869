from keyhall.core.schemas import ResponseModel


class Person(ResponseModel):
    name: str = ""


class Handover(ResponseModel):
    sender: Person
    recipient: Person


def test_schema_of_model_nested_twice_requires_defaulted_fields():
    assert Handover.model_json_schema()["$defs"]["Person"]["required"] == ["name"]


def test_openapi_has_no_placeholder_schemas(app):
    """APIFlask hides a failure to build a schema behind an object without `properties`."""
    placeholder_names = [
        name
        for name, schema in app.spec["components"]["schemas"].items()
        if schema.get("type") == "object" and "properties" not in schema
    ]

    assert placeholder_names == []
