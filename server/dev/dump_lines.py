"""Builds lines in the format of Open Library's dumps, for the tests and the benchmarks."""

import json

KEY_FORMATS = {"author": "/authors/OL{}A", "edition": "/books/OL{}M", "work": "/works/OL{}W"}


def build_reference(record_type: str, record_id: int) -> dict[str, str]:
    return {"key": KEY_FORMATS[record_type].format(record_id)}


def build_dump_line(record_type: str, record_id: int, **fields: object) -> str:
    key = build_reference(record_type, record_id)["key"]
    return f"/type/{record_type}\t{key}\t1\t2020-01-01T00:00:00\t{json.dumps(fields)}\n"
