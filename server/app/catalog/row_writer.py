from collections import defaultdict
from typing import Any

from sqlalchemy import Connection, Table, column, func, inspect, literal, select, tuple_
from sqlalchemy.dialects.postgresql import JSON, Insert, insert
from sqlmodel import SQLModel

from app.catalog.records import TableRow


def build_upsert(table: Table, rows: list[dict[str, Any]]) -> Insert:
    """Build one statement for all `rows`. It skips unchanged rows, to avoid table bloat."""
    key_names = table.primary_key.columns.keys()
    # PostgreSQL rejects a statement that updates a row twice.
    rows_by_key = {tuple(row[name] for name in key_names): row for row in rows}
    source = (
        func.json_to_recordset(literal(list(rows_by_key.values()), JSON))
        .table_valued(*(column(target.name, target.type) for target in table.columns))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(table.columns.keys(), select(source))
    return statement.on_conflict_do_update(
        index_elements=key_names,
        set_=statement.excluded,
        where=tuple_(*table.columns).is_distinct_from(tuple_(*statement.excluded)),
    )


def write_rows(connection: Connection, rows: list[TableRow]) -> None:
    """Insert or update `rows` in one transaction."""
    values_by_model: defaultdict[type[SQLModel], list[dict[str, Any]]] = defaultdict(list)
    for model, values in rows:
        values_by_model[model].append(values)
    with connection.begin():
        for model, model_values in values_by_model.items():
            connection.execute(build_upsert(inspect(model).tables[0], model_values))
