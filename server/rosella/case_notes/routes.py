from apiflask import APIBlueprint

blueprint = APIBlueprint("case_notes", __name__)
