from sqlmodel.ext.asyncio.session import AsyncSession


async def notify_due_titles(session: AsyncSession) -> None:
    pass
