import re
from typing import Any

import structlog
from structlog.typing import EventDict

# Twirl's own records hold none of these, but the text of a library's exception can quote them.
SENSITIVE_TEXT_PATTERN = re.compile(
    r"""
    (?<=DETAIL:\ \ ).*                                   # the row or key in a PostgreSQL error
    | (?<=Bearer\ )[\w-]+                                # a token
    | (?<=/invites/)[\w-]+                               # an invite code
    | (?<=/exports/)[\w.-]+                              # the signed link to a data export
    | [\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+                  # an email address
    | \b[A-Z]{2}\d{2}(?:\ ?[A-Z\d]){11,30}\b             # an IBAN
    """,
    re.VERBOSE,
)


def redact_sensitive_text(logger: Any, method_name: str, record: EventDict) -> EventDict:
    for key in record.keys() & {"event", "exception"}:
        record[key] = SENSITIVE_TEXT_PATTERN.sub("[redacted]", str(record[key]))
    return record


def build_logging_config(*, as_json: bool) -> dict[str, Any]:
    """Return a LOGGING setting that adds the request id and `extra` values to standard-library records."""
    renderer = (
        structlog.processors.JSONRenderer()
        if as_json
        else structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
    )
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {
            "structured": {
                "()": structlog.stdlib.ProcessorFormatter,
                "processors": [
                    structlog.contextvars.merge_contextvars,
                    structlog.stdlib.add_log_level,
                    structlog.stdlib.add_logger_name,
                    structlog.stdlib.ExtraAdder(
                        ["method", "route", "status", "duration_ms", "query_count", "query_ms"]
                    ),
                    structlog.processors.TimeStamper(fmt="iso"),
                    structlog.processors.format_exc_info,
                    redact_sensitive_text,
                    structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                    renderer,
                ],
            }
        },
        "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "structured"}},
        "root": {"handlers": ["console"], "level": "WARNING"},
        "loggers": {
            "django": {"handlers": []},
            # Its warnings repeat each 4xx with the full path, which can contain an invite code.
            "django.request": {"level": "ERROR"},
            "twirl": {"level": "INFO" if as_json else "WARNING"},
        },
    }
