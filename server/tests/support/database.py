from sqlmodel import SQLModel, select


async def delete_all_rows(engine):
    async with engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            await connection.execute(table.delete())


async def fetch_rows(services, model):
    async with services.open_database() as database:
        return (await database.exec(select(model))).all()


async def dump_database(services):
    """Return every stored value as one string."""
    async with services.engine.connect() as connection:
        results = [
            await connection.execute(table.select()) for table in SQLModel.metadata.sorted_tables
        ]
        return repr([list(row) for result in results for row in result])
