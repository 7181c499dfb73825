from apiflask import APIBlueprint

blueprint = APIBlueprint("public_holidays", __name__)
