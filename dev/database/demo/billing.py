from sqlmodel.ext.asyncio.session import AsyncSession

from dev.database.demo.context import DemoClinic


async def load_titles(session: AsyncSession, demo: DemoClinic) -> None:
    pass
