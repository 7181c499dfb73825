from apiflask import APIBlueprint

blueprint = APIBlueprint("shift_series", __name__)
