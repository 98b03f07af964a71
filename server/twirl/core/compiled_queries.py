"""Querysets that are compiled to SQL once per process, for the most frequent requests.

Building and compiling a queryset with subqueries takes Django several times longer than PostgreSQL takes to run it.
"""

from functools import cached_property
from typing import Any, Generic, TypeVar

from django.contrib.postgres.fields import ArrayField
from django.db import connection
from django.db.models import Expression, Field, Lookup, Model, QuerySet, TextField, UUIDField

ModelT = TypeVar("ModelT", bound=Model)

TEXT_TYPE: Field = TextField()
ID_TYPE: Field = UUIDField()
ID_LIST_TYPE: Field = ArrayField(UUIDField())


class Parameter(Expression):
    """A placeholder for the keyword argument `name` of CompiledQuery's fetch methods."""

    def __init__(self, name: str, output_field: Field) -> None:
        super().__init__(output_field)
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        return f"%s::{self.output_field.db_type(connection)}", [self]

    def get_group_by_cols(self) -> list[Any]:
        return []


class EqualsAny(Lookup):
    """`__in` for an array, whose SQL does not depend on the number of values."""

    operator = "="

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        value_sql, value_parameters = self.process_lhs(compiler, connection)
        array_sql, array_parameters = self.process_rhs(compiler, connection)
        return f"{value_sql} {self.operator} ANY({array_sql})", [*value_parameters, *array_parameters]


class CompiledQuery(Generic[ModelT]):
    """Keeps the SQL of `queryset`, never its rows. As with `raw()`, `select_related` is not available."""

    def __init__(self, queryset: QuerySet[ModelT, Any]) -> None:
        self.queryset = queryset

    def fetch_objects(self, **arguments: Any) -> list[ModelT]:
        return list(self.queryset.raw(*self._bind_arguments(arguments)))

    def fetch_rows(self, **arguments: Any) -> list[tuple[Any, ...]]:
        """Return the tuples of a `values_list` queryset."""
        with connection.cursor() as cursor:
            cursor.execute(*self._bind_arguments(arguments))
            return cursor.fetchall()

    @cached_property
    def _statement(self) -> tuple[str, tuple[Any, ...]]:
        return self.queryset.all().query.sql_with_params()

    def _bind_arguments(self, arguments: dict[str, Any]) -> tuple[str, list[Any]]:
        sql, values = self._statement
        return sql, [arguments[value.name] if isinstance(value, Parameter) else value for value in values]
