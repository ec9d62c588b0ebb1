"""The text of a plan's documents, in the clinic's language."""

from collections.abc import Sequence
from datetime import date

from prontia.i18n import Locale, Message, format_long_date, format_money
from prontia.plans.models import PlanItem, TreatmentPlan

DEFAULT_TITLE = Message(en="Treatment plan", pt="Plano de tratamento", es="Plan de tratamiento")
QUOTE_TITLE = Message(en="Quote: {title}", pt="Orçamento: {title}", es="Presupuesto: {title}")
EDITED_REASON = Message(en="The plan was edited", pt="O plano foi editado", es="Se editó el plan")
DECLINED_REASON = Message(
    en="Declined by the patient", pt="Recusado pelo paciente", es="Rechazado por el paciente"
)
CANCELLED_REASON = Message(
    en="The plan was cancelled", pt="O plano foi cancelado", es="Se canceló el plan"
)

_TOOTH = Message(en="tooth {teeth}", pt="dente {teeth}", es="diente {teeth}")
_TEETH = Message(en="teeth {teeth}", pt="dentes {teeth}", es="dientes {teeth}")
_QUOTE_BODY = Message(
    en="# Procedures\n{items}\n\n# Total: {total}",
    pt="# Procedimentos\n{items}\n\n# Total: {total}",
    es="# Procedimientos\n{items}\n\n# Total: {total}",
)
_PROCEDURE_BODY = Message(
    en="Performed on {date}, as part of the plan “{title}”.\n- {item}\n- Quantity: {qty}",
    pt="Realizado em {date}, como parte do plano “{title}”.\n- {item}\n- Quantidade: {qty}",
    es="Realizado el {date}, como parte del plan “{title}”.\n- {item}\n- Cantidad: {qty}",
)


def format_item_list(items: Sequence[PlanItem], locale: Locale) -> str:
    return "\n".join(
        f"- {_describe_item(item, locale)}: {_format_price(item, locale)}" for item in items
    )


def format_quote_body(plan: TreatmentPlan, items: Sequence[PlanItem], locale: Locale) -> str:
    return _QUOTE_BODY.translate(
        locale, items=format_item_list(items, locale), total=format_money(plan.total, locale)
    )


def format_procedure_body(
    plan: TreatmentPlan, item: PlanItem, completion_date: date, locale: Locale
) -> str:
    return _PROCEDURE_BODY.translate(
        locale,
        date=format_long_date(completion_date, locale),
        title=plan.title,
        item=_describe_item(item, locale),
        qty=item.qty,
    )


def _describe_item(item: PlanItem, locale: Locale) -> str:
    text = item.procedure
    if item.teeth:
        message = _TOOTH if len(item.teeth) == 1 else _TEETH
        text += f", {message.translate(locale, teeth=', '.join(map(str, item.teeth)))}"
    if item.description:
        text += f" ({item.description})"
    # After a line break, the user's text could start a heading or a list item.
    return " ".join(text.split())


def _format_price(item: PlanItem, locale: Locale) -> str:
    subtotal = format_money(item.subtotal, locale)
    if item.qty == 1:
        return subtotal
    unit_price = format_money(item.unit_price, locale)
    return f"{item.qty} \N{MULTIPLICATION SIGN} {unit_price} = {subtotal}"
