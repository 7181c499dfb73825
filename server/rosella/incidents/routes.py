from apiflask import APIBlueprint

blueprint = APIBlueprint("incidents", __name__)
