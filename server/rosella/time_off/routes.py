from apiflask import APIBlueprint

blueprint = APIBlueprint("time_off", __name__)
