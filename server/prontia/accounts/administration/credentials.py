"""A temporary password on its way to its user, by letter or by mail."""

from dataclasses import dataclass, field
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from prontia.accounts.models import User
from prontia.clinics.service import get_clinic
from prontia.i18n import Message, format_instant
from prontia.mail.queue import enqueue_mail
from prontia.scope import Actor

SUBJECT = Message(
    en="Your login for {clinic}", pt="Seu acesso: {clinic}", es="Tu acceso a {clinic}"
)
GREETING = Message(en="Hello, {name}.", pt="Olá, {name}.", es="Hola, {name}.")
INSTRUCTIONS = Message(
    en="Install the Prontia app on your phone and sign in with these details.",
    pt="Instale o aplicativo Prontia no seu celular e entre com estes dados.",
    es="Instala la aplicación Prontia en tu teléfono e inicia sesión con estos datos.",
)
LOGIN = Message(en="Login", pt="Login", es="Usuario")
TEMPORARY_PASSWORD = Message(
    en="Temporary password", pt="Senha provisória", es="Contraseña temporal"
)
EXPIRY = Message(
    en="This password works until {expiry}. When you sign in, you will choose your own.",
    pt="Esta senha vale até {expiry}. Ao entrar, você vai escolher a sua.",
    es="Esta contraseña es válida hasta el {expiry}. Al entrar, elegirás la tuya.",
)


@dataclass(frozen=True)
class IssuedCredentials:
    user: User
    temporary_password: str = field(repr=False)


async def mail_credentials(
    session: AsyncSession, actor: Actor, credentials: IssuedCredentials
) -> None:
    """Queue nothing for a user without an address."""
    user = credentials.user
    if user.email is None or user.password_expires_at is None:
        return
    clinic = await get_clinic(session, actor)
    locale = user.locale or clinic.locale
    expiry = format_instant(user.password_expires_at, ZoneInfo(clinic.timezone), locale)
    paragraphs = [
        GREETING.translate(locale, name=user.display_name),
        INSTRUCTIONS.translate(locale),
        f"{LOGIN.translate(locale)}: {user.login}",
        f"{TEMPORARY_PASSWORD.translate(locale)}: {credentials.temporary_password}",
        EXPIRY.translate(locale, expiry=expiry),
    ]
    subject = SUBJECT.translate(locale, clinic=clinic.name)
    enqueue_mail(session, clinic, user.email, subject, paragraphs)
