"""The ASGI application: `uvicorn prontia.main:create_app --factory`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI

from prontia.body_limit import BodyLimitMiddleware
from prontia.config import get_settings
from prontia.console.app import mount_console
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
        with run_scheduler(session_factory):
            yield {"session_factory": session_factory, "broadcaster": broadcaster}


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
    app.add_middleware(RequestLoggingMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    mount_console(app)
    return app
