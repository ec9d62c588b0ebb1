from sqlmodel.ext.asyncio.session import AsyncSession


async def mark_no_shows(session: AsyncSession) -> None:
    pass
