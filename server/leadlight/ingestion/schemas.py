from typing import Literal

from pydantic import BaseModel, Field


class HandshakeQuery(BaseModel):
    mode: Literal["subscribe"] = Field(alias="hub.mode")
    verify_token: str = Field(alias="hub.verify_token")
    challenge: str = Field(alias="hub.challenge", max_length=200)
