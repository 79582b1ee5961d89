import pytest


@pytest.fixture
def operations(app):
    paths = app.openapi()["paths"].values()
    return [operation for path_item in paths for operation in path_item.values()]


def test_every_operation_documents_the_error_shape(operations):
    schema_references = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operation in operations
        for response in (operation["responses"]["4XX"], operation["responses"]["5XX"])
    }

    assert schema_references == {"#/components/schemas/ErrorResponse"}


def test_operation_id_is_the_handler_name(app):
    assert app.openapi()["paths"]["/contacts"]["post"]["operationId"] == "create_contact"


def test_operation_ids_are_unique(operations):
    assert len({operation["operationId"] for operation in operations}) == len(operations)
