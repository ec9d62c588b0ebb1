import json

from typer.testing import CliRunner

from prontia.cli import app


def invoke_command(*arguments, stdin=None):
    arguments = [str(argument) for argument in arguments]
    return CliRunner().invoke(app, arguments, input=stdin, catch_exceptions=False)


def run_command(*arguments, stdin=None):
    result = invoke_command(*arguments, stdin=stdin)
    assert result.exit_code == 0, result.output
    return json.loads(result.stdout)
