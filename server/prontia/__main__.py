"""The entry point of the `prontia` command."""

import gc


def main() -> None:
    # A command is short-lived, and its memory is freed by reference counting. Cycle collection
    # would add a second to the imports and the exit, and more to a large patient file.
    gc.disable()
    from prontia.cli import app

    gc.freeze()
    app()


if __name__ == "__main__":
    main()
