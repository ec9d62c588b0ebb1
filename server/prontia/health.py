from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from prontia.dependencies import Session
from prontia.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: Session) -> HealthRead:
    await session.exec(select(1))
    return HealthRead(status="ok")
