"""The printable QR code that patients scan at reception."""

import qrcode
from fastapi import APIRouter, Response
from qrcode.image.svg import SvgPathImage

from prontia.checkin.qr_payload import build_qr_payload
from prontia.clinics import administration
from prontia.clinics.service import get_clinic
from prontia.console.dependencies import Context
from prontia.console.messages.notices import Notice

router = APIRouter(prefix="/poster")


@router.get("")
async def show_poster(context: Context) -> Response:
    return await context.render_printout("poster.html")


@router.get("/qr.svg")
async def show_qr_code(context: Context) -> Response:
    clinic = await get_clinic(context.session, context.scope)
    image = qrcode.make(build_qr_payload(clinic), image_factory=SvgPathImage)
    return Response(image.to_string(), media_type="image/svg+xml")


@router.post("/replace")
async def replace_qr_code(context: Context) -> Response:
    await administration.replace_check_in_token(context.session, context.scope)
    return context.redirect_to("/poster", Notice.QR_REPLACED)
