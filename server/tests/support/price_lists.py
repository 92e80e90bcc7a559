"""Price list files for tests."""

import io

import openpyxl


def create_csv(*lines):
    return "\n".join(lines).encode()


def create_workbook(*sheets):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
