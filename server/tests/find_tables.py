"""Print the tables of a running server that have a row matching a regular expression.

The Playwright tests use it. They identify the server's temporary database by its PGAPPNAME.
"""

import sys

import psycopg
from psycopg import sql

from dev.databases import connect_to_maintenance_database, get_database_url, replace_database_name


def find_database_url(application_name):
    with connect_to_maintenance_database(get_database_url()) as connection:
        query = "SELECT DISTINCT datname FROM pg_stat_activity WHERE application_name = %s"
        [(database_name,)] = connection.execute(query, [application_name])
    return replace_database_name(get_database_url(), database_name)


def print_matching_tables(application_name, pattern):
    with psycopg.connect(find_database_url(application_name)) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        for (table_name,) in tables:
            query = sql.SQL("SELECT FROM {} AS record WHERE record::text ~ %s")
            if connection.execute(query.format(sql.Identifier(table_name)), [pattern]).rowcount:
                print(table_name)


if __name__ == "__main__":
    print_matching_tables(*sys.argv[1:])
