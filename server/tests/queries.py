from sqlalchemy import event


def count_queries(engine, function):
    """Return the number of statements that engine executes during a call of function."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    function()
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)
