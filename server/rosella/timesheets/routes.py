from apiflask import APIBlueprint

blueprint = APIBlueprint("timesheets", __name__)
