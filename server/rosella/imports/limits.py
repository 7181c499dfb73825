"""Limits on an imported file."""

BYTES_PER_MEGABYTE = 1024 * 1024
MAX_FILE_MEGABYTES = 5
MAX_UNPACKED_MEGABYTES = 50
MAX_ROW_COUNT = 10_000
# Spreadsheets also save empty rows that were only formatted.
MAX_ROW_NUMBER = 100_000
MAX_COLUMN_COUNT = 100
MAX_HEADER_ROW_NUMBER = 50
