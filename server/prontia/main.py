"""The ASGI application: `uvicorn prontia.main:create_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cache
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from starlette.types import ASGIApp, Receive, Scope, Send

from prontia.body_limit import BodyLimitMiddleware
from prontia.cache_control import NoStoreMiddleware
from prontia.config import get_settings
from prontia.console.security_headers import SecurityHeadersMiddleware
from prontia.console.urls import CONSOLE_PATH
from prontia.database import create_session_factory, open_engine
from prontia.error_handlers import ErrorResponse, register_error_handlers
from prontia.errors import ERROR_CODES
from prontia.flow.listener import run_listener
from prontia.jobs import run_scheduler
from prontia.request_logging import RequestLoggingMiddleware, configure_logging
from prontia.routes import ROUTERS


class ProntiaApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Publish the codes of all domains' errors as one enum."""
        document = super().openapi()
        schemas = document["components"]["schemas"]
        schemas["ErrorCode"] = {"type": "string", "enum": sorted(ERROR_CODES)}
        schemas["ErrorResponse"]["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}
        return document


@asynccontextmanager
async def lifespan(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
    configure_logging(get_settings().log_level)
    async with open_engine() as engine, run_listener() as broadcaster:
        session_factory = create_session_factory(engine)
        autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
        # Otherwise each full collection traverses every imported module, and pauses the worker.
        gc.collect()
        gc.freeze()
        with run_scheduler(session_factory):
            yield {
                "session_factory": session_factory,
                "autocommit_session_factory": create_session_factory(autocommit_engine),
                "broadcaster": broadcaster,
            }


@cache
def load_console() -> ASGIApp:
    # Imported on first use, because the console and its spreadsheet library take 12 MB.
    from prontia.console.app import create_console

    return SecurityHeadersMiddleware(create_console())


async def serve_console(scope: Scope, receive: Receive, send: Send) -> None:
    await load_console()(scope, receive, send)


def create_app() -> FastAPI:
    app = ProntiaApi(
        title="Prontia",
        version=version("prontia"),
        lifespan=lifespan,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        # The interactive pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount(CONSOLE_PATH, serve_console)
    return app
