"""Every router of the API."""

from prontia.accounts.recovery_router import router as recovery_router
from prontia.accounts.router import router as accounts_router
from prontia.agenda.router import router as agenda_router
from prontia.anamnesis.router import router as anamnesis_router
from prontia.attachments.router import router as attachments_router
from prontia.billing.router import router as billing_router
from prontia.checkin.router import router as checkin_router
from prontia.clinics.router import router as clinics_router
from prontia.documents.router import router as documents_router
from prontia.flow.router import router as flow_router
from prontia.health import router as health_router
from prontia.home.router import router as home_router
from prontia.notifications.router import router as notifications_router
from prontia.patients.router import router as patients_router
from prontia.plans.router import router as plans_router
from prontia.record.router import router as record_router
from prontia.reports.router import router as reports_router
from prontia.scheduling.router import router as scheduling_router
from prontia.timeclock.router import router as timeclock_router
from prontia.waitlist.router import router as waitlist_router

# A request is matched against each route in turn, so the three busiest routers are first.
ROUTERS = [
    scheduling_router,
    patients_router,
    home_router,
    accounts_router,
    agenda_router,
    anamnesis_router,
    attachments_router,
    billing_router,
    checkin_router,
    clinics_router,
    documents_router,
    flow_router,
    health_router,
    notifications_router,
    plans_router,
    record_router,
    recovery_router,
    reports_router,
    timeclock_router,
    waitlist_router,
]
