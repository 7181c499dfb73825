from apiflask import APIBlueprint

blueprint = APIBlueprint("cover", __name__)
