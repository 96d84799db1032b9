from sqlalchemy import text

from tailboard.database import Base


def find_tables_containing(owner_connection, value):
    """Return the names of the tables in which any column of any row contains `value`."""
    query = "SELECT EXISTS (SELECT FROM {} AS record WHERE strpos(record::text, :value) > 0)"
    return [
        table_name
        for table_name in sorted(Base.metadata.tables)
        if owner_connection.scalar(text(query.format(table_name)), {"value": str(value)})
    ]
