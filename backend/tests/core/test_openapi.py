from tests.support.application import get_app


def test_every_object_schema_has_properties():
    """APIFlask replaces a model that it cannot describe with an empty object."""
    schemas = get_app().test_client().get("/openapi.json").json["components"]["schemas"]

    empty_names = [
        name
        for name, schema in schemas.items()
        if schema.get("type") == "object" and not schema.get("properties")
    ]

    assert empty_names == []
