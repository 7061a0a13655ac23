from sqlalchemy import NullPool, create_engine, make_url, text


def create_database(database_url: str, *, is_replacing: bool = False) -> None:
    """Create the database that `database_url` names, if it is missing."""
    url = make_url(database_url)
    engine = create_engine(
        url.set(database=""), poolclass=NullPool, connect_args={"connect_timeout": 3}
    )
    name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    with engine.connect() as connection:
        if is_replacing:
            connection.execute(text(f"DROP DATABASE IF EXISTS {name}"))
        connection.execute(text(f"CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4"))
