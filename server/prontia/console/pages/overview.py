from fastapi import APIRouter, Response

from prontia.console.dependencies import Context
from prontia.console.setup_status import build_checklist, count_people

router = APIRouter()


@router.get("/")
async def show_overview(context: Context) -> Response:
    counts = await count_people(context.session, context.scope)
    checklist = await build_checklist(context.session, context.scope, counts)
    return context.render_page("overview.html", counts=counts, checklist=checklist)
