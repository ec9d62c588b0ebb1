from uuid import UUID

from starlette import status
from starlette.responses import RedirectResponse

CONSOLE_PATH = "/admin"
HOME_PATH = f"{CONSOLE_PATH}/"
LOGIN_PATH = f"{CONSOLE_PATH}/login"
LOGOUT_PATH = f"{CONSOLE_PATH}/logout"
PASSWORD_PATH = f"{CONSOLE_PATH}/password"
STATIC_PATH = f"{CONSOLE_PATH}/static"


def build_clinic_path(clinic_id: UUID) -> str:
    return f"{CONSOLE_PATH}/clinics/{clinic_id}"


def redirect_to(url: str) -> RedirectResponse:
    return RedirectResponse(url, status.HTTP_303_SEE_OTHER)
