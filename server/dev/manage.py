"""Django's command line with the development settings."""

import os

from django.core.management import execute_from_command_line

if __name__ == "__main__":
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")
    # Poetry changes to server/. npm records the caller's directory, against which relative paths must resolve.
    os.chdir(os.environ.get("INIT_CWD", "."))
    execute_from_command_line()
