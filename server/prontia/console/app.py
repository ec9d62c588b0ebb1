"""The console is an application of its own, so its errors are pages and it has no OpenAPI file."""

from fastapi import APIRouter, Depends, FastAPI
from starlette.staticfiles import StaticFiles

from prontia.console.dependencies import check_csrf_token, get_clinic_context
from prontia.console.error_pages import register_error_pages
from prontia.console.pages import (
    access,
    accounts,
    anamnesis,
    audit,
    clinic,
    closures,
    document_templates,
    exports,
    issuers,
    letters,
    login,
    memberships,
    overview,
    patient_import,
    patients,
    poster,
    professionals,
    services,
)

CLINIC_ROUTERS = [
    access.router,
    accounts.router,
    anamnesis.router,
    audit.router,
    clinic.router,
    closures.router,
    document_templates.router,
    exports.router,
    issuers.router,
    letters.router,
    memberships.router,
    overview.router,
    patient_import.router,
    patients.router,
    poster.router,
    professionals.router,
    services.router,
]


def create_console() -> FastAPI:
    # The clinic is part of every URL, so a form writes only to the clinic it was opened for.
    clinic_router = APIRouter(
        prefix="/clinics/{clinic_id}",
        dependencies=[Depends(get_clinic_context), Depends(check_csrf_token)],
    )
    for router in CLINIC_ROUTERS:
        clinic_router.include_router(router)
    console = FastAPI(openapi_url=None)
    console.include_router(login.router, dependencies=[Depends(check_csrf_token)])
    console.include_router(clinic_router)
    console.mount("/static/fonts", StaticFiles(packages=[("prontia.pdf", "fonts")]))
    console.mount("/static", StaticFiles(packages=[("prontia.console", "static")]))
    register_error_pages(console)
    return console
