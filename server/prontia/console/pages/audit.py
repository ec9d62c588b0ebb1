from fastapi import APIRouter, Response

from prontia.console.audit_details import list_detail_texts
from prontia.console.audit_search import AuditQuery, search_events
from prontia.console.dependencies import Context
from prontia.console.forms import Form

router = APIRouter()


@router.get("/audit")
async def show_audit_log(context: Context) -> Response:
    form = Form(context.request.query_params.multi_items())
    async with form.capture_errors(context.session):
        page = await search_events(context.session, context.scope, form.validate_as(AuditQuery))
        events = [
            (event, list_detail_texts(event.details, context.scope.timezone, context.locale))
            for event in page.rows
        ]
        return context.render_page("audit.html", form, events=events, next_cursor=page.next_cursor)
    return context.render_page("audit.html", form, events=[], next_cursor=None)
