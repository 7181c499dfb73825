import io

from openpyxl import Workbook

from rosella.imports.columns import WORKER_COLUMNS
from rosella.imports.rows import WorkerValues, parse_table
from rosella.imports.table import read_table


def encode_content(content):
    return content.encode() if isinstance(content, str) else content


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def parse_workers(content):
    return parse_table(read_table(encode_content(content), WORKER_COLUMNS), WorkerValues)


def list_worker_values(content):
    return [row.values for row in parse_workers(content).rows]


def upload_file(client, path, content):
    return client.post(path, data={"file": (io.BytesIO(encode_content(content)), "people.csv")})
