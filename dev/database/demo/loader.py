from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.accounts import load_accounts
from dev.database.demo.anamnesis import load_anamnesis
from dev.database.demo.appointment_history import load_appointment_history
from dev.database.demo.appointments import load_appointments
from dev.database.demo.attachments import load_attachments
from dev.database.demo.billing import load_titles
from dev.database.demo.blocks import load_blocks
from dev.database.demo.clinics import DEFINITIONS, load_clinic
from dev.database.demo.documents import load_documents
from dev.database.demo.family import load_family
from dev.database.demo.notifications import load_notifications
from dev.database.demo.patients import load_patients
from dev.database.demo.payment_history import load_payment_history
from dev.database.demo.plans import load_plans
from dev.database.demo.timeclock import load_clock_entries
from dev.database.demo.waitlist import load_waitlist
from dev.database.demo.working_hours import open_clinic_now

LOADERS = [
    load_patients,
    load_accounts,
    open_clinic_now,
    load_appointments,
    load_appointment_history,
    load_blocks,
    load_family,
    load_clock_entries,
    load_anamnesis,
    load_documents,
    load_titles,
    load_plans,
    load_payment_history,
    load_attachments,
    load_waitlist,
    load_notifications,
]


async def load_demo_data(session: AsyncSession) -> None:
    for definition in DEFINITIONS:
        demo = await load_clinic(session, definition)
        for run_loader in LOADERS:
            await run_loader(session, demo)
            await session.flush()
